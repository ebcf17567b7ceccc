import { compact } from 'es-toolkit';
import { formatNumber } from './money.js';

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Converts `{ value: label }` to the `options` of a choice control. */
export const toOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** Joins the non-empty `details` into one line. */
export const joinDetails = (details) => compact(details).join(' · ');
