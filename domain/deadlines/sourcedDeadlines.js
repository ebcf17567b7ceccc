import { isEqual, sortBy } from 'es-toolkit';
import { toTombstone } from '../sync/tombstone.js';
import { DEFAULT_REMIND_DAYS } from './schema.js';

/**
 * Returns the records to write so that exactly one deadline has `sourceKey` and `fields`, or none
 * without `fields`. When two phones each added one, both keep the lowest id.
 */
export function planSourcedDeadline(deadlines, sourceKey, fields) {
  const matches = sortBy(
    deadlines.filter((deadline) => deadline.sourceKey === sourceKey),
    ['id'],
  );
  if (!fields) return matches.map(toTombstone);

  const [stored, ...duplicates] = matches;
  const isCurrent =
    stored && Object.keys(fields).every((name) => isEqual(stored[name], fields[name]));
  const edits = isCurrent
    ? []
    : [{ remindDays: DEFAULT_REMIND_DAYS, ...stored, ...fields, sourceKey }];
  return [...edits, ...duplicates.map(toTombstone)];
}
