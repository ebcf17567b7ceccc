import { uniqBy } from 'es-toolkit';
import { formatCsv } from '../../values/csv.js';
import { MINUTE_MS, toDateTime } from '../../values/time.js';
import { formatDutyRemarks, formatDutyStatus } from '../vocabulary.js';
import { isBefore } from './corrections.js';
import { overlapsSpan } from './entries.js';

const HEADERS = [
  'Date',
  'Record',
  'Status or rule',
  'Start',
  'End',
  'Time zone',
  'Minutes',
  'Remarks',
  'Correction reason',
];

function listDayRows(day, now) {
  const { date, timeZone } = day;
  const formatLocal = (instant) => toDateTime(instant, timeZone).toFormat('yyyy-MM-dd HH:mm');

  // An entry is cut at the edges of the day, so that the minutes of a day add up.
  function toRow(kind, entry, reason) {
    const start = isBefore(entry.start, day.start) ? day.start : entry.start;
    const end = isBefore(entry.end ?? now, day.end) ? (entry.end ?? now) : day.end;
    const minutes =
      Math.floor(Date.parse(end) / MINUTE_MS) - Math.floor(Date.parse(start) / MINUTE_MS);
    return [
      date,
      kind,
      formatDutyStatus(entry),
      formatLocal(start),
      formatLocal(end),
      timeZone,
      minutes,
      formatDutyRemarks(entry),
      reason,
    ];
  }

  const originals = uniqBy(day.corrections, ({ entryId }) => entryId).filter(
    ({ before }) => before && overlapsSpan(before, day),
  );
  return [
    ...day.entries.map((entry) => toRow('Entry', entry, entry.editedReason)),
    ...originals.map(({ before, reason }) => toRow('Replaced original', before, reason)),
    ...day.infringements.map(({ title, at, excessMinutes, explanation, citation }) => {
      return [
        date,
        'Infringement',
        title,
        formatLocal(at),
        '',
        timeZone,
        excessMinutes,
        `${explanation} ${citation}`,
        '',
      ];
    }),
  ];
}

/** `days` come from `attachDayRecords`. */
export const formatHoursCsv = (days, now) =>
  formatCsv(
    HEADERS,
    days.flatMap((day) => listDayRows(day, now)),
  );
