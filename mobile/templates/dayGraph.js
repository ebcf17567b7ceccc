// The 24-hour grid of one day, as SVG markup for both the screen and the PDF.
import { formatClockDuration, HOUR_MS, toDateTime } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import { html } from './html.js';

const COMPACT_LABELS = {
  'Off Duty': 'Off',
  'Sleeper Berth': 'SB',
  Driving: 'Drive',
  'On Duty (Not Driving)': 'On',
  Available: 'POA',
};
const LAYOUTS = {
  compact: {
    width: 320,
    left: 38,
    right: 282,
    rowHeight: 24,
    fontSize: 13,
    hourStep: 6,
    tickMinutes: [],
  },
  full: {
    width: 720,
    left: 112,
    right: 680,
    rowHeight: 26,
    fontSize: 10,
    hourStep: 1,
    tickMinutes: [15, 30, 45],
  },
};
const TOP = 20;

function formatHour(hour, isUs) {
  if (!isUs) return String(hour).padStart(2, '0');
  // "Midnight" is as wide as three hours' labels.
  return { 23: '', 0: 'Midnight', 1: '', 12: 'Noon' }[hour] ?? String(hour % 12);
}

/** A day with a clock change has 23 or 25 hours, so its hours are read from the time zone. */
function listClockHours({ start, end, timeZone }) {
  const hourCount = (Date.parse(end) - Date.parse(start)) / HOUR_MS;
  const first = toDateTime(start, timeZone);
  return range(hourCount + 1).map((hours) =>
    hourCount === 24 ? (first.hour + hours) % 24 : first.plus({ hours }).hour,
  );
}

/** `day` comes from `summarizeDays`; `size` is compact or full; `colors` is `{ text, grid, line }`. */
export function renderDayGraph(day, { size, colors, fontFamily }) {
  const { width, left, right, rowHeight, fontSize, hourStep, tickMinutes } = LAYOUTS[size];
  const hours = listClockHours(day);
  const bottom = TOP + day.rows.length * rowHeight;
  const toX = (minute) => (left + ((right - left) * minute) / (60 * (hours.length - 1))).toFixed(1);
  const toY = (rowKey) => TOP + (day.rows.findIndex(({ key }) => key === rowKey) + 0.5) * rowHeight;
  const renderText = (x, y, anchor, text) =>
    // prettier-ignore
    html`<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${fontSize}" font-family="${fontFamily}" fill="${colors.text}">${text}</text>`;

  const rowTops = range(TOP, bottom, rowHeight);
  const ticks = range(hours.length - 1).flatMap((hour) =>
    tickMinutes.flatMap((minute) =>
      rowTops.map((y) => `M${toX(hour * 60 + minute)} ${y}v${minute === 30 ? 9 : 5}`),
    ),
  );
  const gridPath = [
    ...[...rowTops, bottom].map((y) => `M${left} ${y}H${right}`),
    ...hours.map((_, index) => `M${toX(index * 60)} ${TOP}V${bottom}`),
    ...ticks,
  ].join('');
  const linePath = day.lines
    .map(({ row, startMinute, endMinute }, index) => {
      const isJoined = day.lines[index - 1]?.endMinute === startMinute;
      return `${isJoined ? 'L' : 'M'}${toX(startMinute)} ${toY(row)}H${toX(endMinute)}`;
    })
    .join('');
  const hourLabels = hours.map(
    (hour, index) =>
      index % hourStep === 0 &&
      renderText(toX(index * 60), TOP - 6, 'middle', formatHour(hour, day.isUs)),
  );
  const rowLabels = day.rows.map(({ key, label, minutes }) => {
    const y = toY(key) + fontSize / 3;
    const name = size === 'compact' ? (COMPACT_LABELS[label] ?? label) : label;
    return [
      renderText(0, y, 'start', name),
      renderText(width, y, 'end', formatClockDuration(minutes)),
    ];
  });

  const markup = html`<svg viewBox="0 0 ${width} ${bottom + 2}">
    <path d="${gridPath}" fill="none" stroke="${colors.grid}" stroke-width="0.7" />
    ${day.lines.length > 0 && html`<path d="${linePath}" fill="none" stroke="${colors.line}" stroke-width="2.2" />`}
    ${hourLabels} ${rowLabels}
  </svg>`;
  return { markup, aspectRatio: width / (bottom + 2) };
}
