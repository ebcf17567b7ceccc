// Sentences that the screens and the PDF share. `format` is `{ region, timeZone }`.
import { formatDay, formatDuration, formatTime } from '../../values/time.js';
import { formatDutyRemarks, formatDutyStatus } from '../vocabulary.js';
import { isBefore } from './corrections.js';

export const HOURS_DISCLAIMER =
  'Haulworthy is a log that you keep yourself. It is neither an ELD nor a tachograph.';
export const LOG_CERTIFICATION = 'I certify that these entries are true and correct.';

const BAND_LABELS = {
  MI: 'EU category: minor.',
  SI: 'EU category: serious.',
  VSI: 'EU category: very serious.',
  MSI: 'EU category: most serious.',
  nominal: 'FMCSA category: nominal.',
  egregious: 'FMCSA category: egregious.',
};
const SHORTFALL_RULES = ['eu_daily_rest', 'eu_weekly_rest_compensation', 'wt_break_total'];

function formatSeverity({ severity, isProvisional }) {
  if (isProvisional) return 'Provisional';
  return severity === 'serious' ? 'Serious' : 'Minor';
}

/** Returns, for example, "Serious: break after 4.5 h". */
export const formatInfringementHeading = (infringement) =>
  `${formatSeverity(infringement)}: ${infringement.title.toLowerCase()}`;

/** Returns, for example, "1 min over. EU category: minor." */
export function formatInfringementGrade({ rule, at, to, excessMinutes, officialBand }) {
  // A weekly rest is either late, or too short as judged when its two weeks end.
  const isShortfall = SHORTFALL_RULES.includes(rule) || (rule === 'eu_weekly_rest' && at === to);
  const excess = `${formatDuration(excessMinutes)} ${isShortfall ? 'short' : 'over'}.`;
  return officialBand ? `${excess} ${BAND_LABELS[officialBand]}` : excess;
}

/** Formats the start and end of `entry`. A time outside `day`, or without one, has its date. */
export function formatEntryTimes({ start, end }, day, format) {
  const formatWithDay = (instant) => `${formatDay(instant, format)} ${formatTime(instant, format)}`;
  const isInDay = (instant) => !isBefore(instant, day.start) && isBefore(instant, day.end);
  const startText = day && isInDay(start) ? formatTime(start, format) : formatWithDay(start);
  if (!end) return `${startText} – now`;
  const isEndPlain = day ? isInDay(end) : formatDay(end, format) === formatDay(start, format);
  return `${startText} – ${isEndPlain ? formatTime(end, format) : formatWithDay(end)}`;
}

/** Returns one line for the entry before the correction, and one for after it. */
export function describeCorrection({ before, after }, day, format) {
  const describeEntry = (entry) =>
    [formatDutyStatus(entry), formatEntryTimes(entry, day, format), formatDutyRemarks(entry)]
      .filter(Boolean)
      .join(', ');
  return [
    `Was: ${before ? describeEntry(before) : 'no entry'}`,
    `Now: ${after ? describeEntry(after) : 'removed'}`,
  ];
}

/** Returns the longer drive time that depends on completing a sleeper pair, if there is one. */
export function describePairedDriveTime({ driveMinutes, pairedDriveMinutes, allowances }) {
  if (!(pairedDriveMinutes > driveMinutes)) return undefined;
  return `${formatDuration(pairedDriveMinutes)} if you then rest ${formatDuration(allowances.pairRestMinutes)} to finish your sleeper pair`;
}
