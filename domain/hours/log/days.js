import { isEqual, keyBy, maxBy, sortBy, sumBy } from 'es-toolkit';
import { MINUTE_MS, toInstant } from '../../values/time.js';
import { toDate } from '../calendar.js';
import { getOverlap, listOverlapping } from '../spans.js';
import { listSegmentEntries } from '../timeline.js';
import { QUALIFIERS, RULE_SETS } from '../vocabulary.js';
import { overlapsSpan, sumSegmentMinutes } from './entries.js';

const EU_ROW_LABELS = { drive: 'Drive', other: 'Work', available: 'Available', rest: 'Rest' };
// 49 CFR 395.8(g).
const US_ROW_LABELS = {
  rest: 'Off Duty',
  sleeper: 'Sleeper Berth',
  drive: 'Driving',
  other: 'On Duty (Not Driving)',
};

function getUsRow({ status, statusQualifier }) {
  if (status === 'rest' && statusQualifier === 'sleeper') return 'sleeper';
  return status === 'available' ? 'other' : status;
}

/** Names the status of `entry` as the US grid does. */
export function formatUsDutyStatus(entry) {
  const row = getUsRow(entry);
  const qualifier = row !== 'sleeper' && QUALIFIERS[entry.statusQualifier];
  return qualifier ? `${US_ROW_LABELS[row]}: ${qualifier.label.toLowerCase()}` : US_ROW_LABELS[row];
}

/** `rows` and `lines` are the day's graph. A line's minutes count from the start of the day. */
export function describeDay(log, { infringements }, dayIndex) {
  const { start, end } = log.calendar.getDay(dayIndex);
  const { ruleSet, timeZone } = log.getRulesAt(Math.min(end - 1, log.now));
  const isUs = RULE_SETS[ruleSet].family === 'us';
  const segments = listOverlapping(log.segments, start, end);
  const lines = segments.map((segment) => ({
    row: isUs ? getUsRow(segment.entry) : segment.entry.status,
    startMinute: Math.floor((Math.max(segment.start, start) - start) / MINUTE_MS),
    endMinute: Math.floor((Math.min(segment.end, end) - start) / MINUTE_MS),
  }));
  const rows = Object.entries(isUs ? US_ROW_LABELS : EU_ROW_LABELS).map(([key, label]) => {
    const minutes = sumBy(lines, (line) =>
      line.row === key ? line.endMinute - line.startMinute : 0,
    );
    return { key, label, minutes };
  });
  const gaps = listOverlapping(log.gaps, start, end);
  const [startInstant, endInstant] = [toInstant(start), toInstant(end)];
  return {
    date: toDate(dayIndex),
    start: startInstant,
    end: endInstant,
    ruleSet,
    timeZone,
    isUs,
    rows,
    lines,
    totals: sumSegmentMinutes(segments, start, end),
    unloggedMinutes: sumBy(gaps, (gap) => getOverlap(gap, start, end)) / MINUTE_MS,
    entries: listSegmentEntries(segments, start, end),
    infringements: infringements.filter(({ at }) => at >= startInstant && at < endInstant),
  };
}

function clipToDay(entry, day) {
  if (!entry || !overlapsSpan(entry, day)) return undefined;
  const { status, statusQualifier, details } = entry;
  const start = Math.max(Date.parse(entry.start), Date.parse(day.start));
  const end = Math.min(Date.parse(entry.end ?? day.end), Date.parse(day.end));
  return { status, statusQualifier, details, start, end };
}

const changesDay = ({ before, after }, day) =>
  !isEqual(clipToDay(before, day), clipToDay(after, day));

/** Adds to each of `days` its towns, its `corrections`, and the `sheet` that was signed last. */
export function attachDayRecords(days, { corrections, dutyLocations, dailySheets }) {
  const locations = keyBy(sortBy(dutyLocations, ['at']), (record) => record.entryId);
  const addLocation = (entry) => ({
    ...entry,
    details: { location: locations[entry.id]?.location, ...entry.details },
  });
  return days.map((day) => {
    const dayCorrections = corrections.filter((correction) => changesDay(correction, day));
    const sheet = maxBy(
      dailySheets.filter(({ date }) => date === day.date),
      ({ signedAt }) => Date.parse(signedAt),
    );
    const changeTimes = [
      ...dayCorrections.map(({ at }) => at),
      ...day.entries.map(({ start }) => start),
    ];
    return {
      ...day,
      entries: day.entries.map(addLocation),
      corrections: dayCorrections,
      sheet,
      // A signature certifies the entries as they stood, so a later change needs a new one.
      isCertified:
        Boolean(sheet) && changeTimes.every((at) => Date.parse(at) <= Date.parse(sheet.signedAt)),
    };
  });
}
