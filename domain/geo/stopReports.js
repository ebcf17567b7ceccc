import { object } from 'yup';
import { defineChoice, defineHeight, defineLatitude, defineLongitude } from '../values/fields.js';
import { formatCount } from '../values/text.js';
import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS, toInstant } from '../values/time.js';

const LIFETIMES_MS = { parking: 4 * HOUR_MS, weighbridge: 4 * HOUR_MS, low_bridge: 30 * DAY_MS };

export const STOP_REPORT_VALUE_LABELS = {
  parking: { full: 'Full', some: 'Some spaces', plenty: 'Plenty of spaces' },
  weighbridge: { open: 'Open', closed: 'Closed' },
};
export const STOP_REPORT_DENIAL_LIMIT = 3;
export const MAX_STOP_REPORT_RADIUS_KM = 800;

export const bridgeHeightSchema = object({
  heightM: defineHeight('Height').required('Enter the height on the sign.'),
});

/** A low bridge has `heightM`, and the other kinds have `value`. */
export const stopReportSchema = object({
  kind: defineChoice('Kind', Object.keys(LIFETIMES_MS)).required(),
  lat: defineLatitude().required(),
  lng: defineLongitude().required(),
  value: defineChoice('Value', []).when('kind', ([kind], schema) =>
    STOP_REPORT_VALUE_LABELS[kind]
      ? schema.oneOf(Object.keys(STOP_REPORT_VALUE_LABELS[kind])).required()
      : schema.strip(),
  ),
  heightM: bridgeHeightSchema.fields.heightM.when('kind', ([kind], schema) =>
    kind === 'low_bridge' ? schema : schema.notRequired().strip(),
  ),
});

export const stopReportVoteSchema = object({
  vote: defineChoice('Vote', ['confirm', 'deny']).required(),
});

export const getStopReportExpiry = (kind, at) => toInstant(Date.parse(at) + LIFETIMES_MS[kind]);

export const isStopReportCurrent = ({ expiresAt }, now) => Date.parse(expiresAt) > Date.parse(now);

export function formatReportAge(at, now) {
  const ageMs = Date.parse(now) - Date.parse(at);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < DAY_MS) return `${formatDuration(ageMs / MINUTE_MS)} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
