import { formatDate, formatDuration } from '@haulworthy/domain';

const STATUS_TEXTS = {
  drive: 'Driving',
  rest: 'Resting',
  other: 'Other work',
  available: 'Available',
};

/** A stale row has no drive time, because the driver may have done anything since. */
export function formatDriverStatus({ dutyStatus, driveMinutes, isStale }) {
  if (!dutyStatus) return 'No duty status';
  if (isStale) return `Last known: ${STATUS_TEXTS[dutyStatus].toLowerCase()}`;
  return `${STATUS_TEXTS[dutyStatus]} · ${formatDuration(driveMinutes)} to drive`;
}

export const formatMembershipDates = ({ startedAt, endedAt }, settings) =>
  endedAt
    ? `${formatDate(startedAt, settings)} to ${formatDate(endedAt, settings)}`
    : `Member since ${formatDate(startedAt, settings)}`;
