import {
  describeCorrection,
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
  formatDutyRemarks,
  formatDutyStatus,
  formatEntryTimes,
  formatInfringementGrade,
  formatInfringementHeading,
  formatTime,
  formatTimeZone,
  formatUsDutyStatus,
  HOURS_DISCLAIMER,
  joinDetails,
  LOG_CERTIFICATION,
  RULE_SETS,
} from '@haulworthy/domain';
import { sumBy } from 'es-toolkit';
import { PALETTES } from '../styles/palettes.js';
import { renderDayGraph } from './dayGraph.js';
import { renderDocument, renderFacts } from './document.js';
import { html } from './html.js';

const GRAPH_OPTIONS = {
  size: 'full',
  colors: {
    text: PALETTES.light.brand,
    grid: PALETTES.light.inputBorder,
    line: PALETTES.light.primary,
  },
  fontFamily: 'Helvetica, Arial, sans-serif',
};
// A field without a value keeps its row, so that it can be filled in by hand.
const BLANK = ' ';

function renderEntries(day, format) {
  if (day.entries.length === 0) return html`<p class="muted">Nothing logged.</p>`;
  const rows = day.entries.map(
    (entry) =>
      html`<tr>
        <td style="white-space: nowrap">${formatEntryTimes(entry, day, format)}</td>
        <td>${day.isUs ? formatUsDutyStatus(entry) : formatDutyStatus(entry)}</td>
        <td>${formatDutyRemarks(entry)}</td>
      </tr>`,
  );
  return html`<table>
    <tr>
      <th style="width: 26%">Time</th>
      <th style="width: 24%">Status</th>
      <th>Remarks</th>
    </tr>
    ${rows}
  </table>`;
}

const renderInfringement = (infringement, format) =>
  html`<p>
    <span class="danger"
      >${formatInfringementHeading(infringement)}, ${formatTime(infringement.at, format)}.</span
    >
    ${formatInfringementGrade(infringement)} ${infringement.explanation}
    <span class="muted">${infringement.citation}</span>
  </p>`;

const renderCorrection = (correction, day, format) =>
  html`<p class="muted">
    Corrected ${formatDateTime(correction.at, format)} (${correction.reason}).
    ${describeCorrection(correction, day, format).join('. ')}.
  </p>`;

/** The fields of 49 CFR 395.8(d). */
const renderSheetFields = ({ sheet = {}, rows, start }, settings, format) =>
  renderFacts([
    ['Driver', sheet.driverName ?? settings.name ?? BLANK],
    ['Total miles driving today', sheet.miles ?? BLANK],
    ['Truck and trailer numbers', sheet.vehicleNumbers ?? BLANK],
    ['Carrier', sheet.carrier ?? settings.company ?? BLANK],
    ['Main office address', sheet.officeAddress ?? BLANK],
    ['24-hour period starts', `${formatTime(start, format)}, ${formatTimeZone(format.timeZone)}`],
    ['Co-driver', sheet.coDriver ?? BLANK],
    ['Shipping documents', sheet.shipment ?? BLANK],
    ['Total hours', formatDuration(sumBy(rows, (row) => row.minutes))],
  ]);

function renderCertification({ sheet, isCertified }, images, format) {
  const signature = isCertified
    ? html`<img src="data:image/png;base64,${images[sheet.signatureFileId]}" alt="" height="48" />
        <p class="muted">${sheet.driverName}, signed ${formatDateTime(sheet.signedAt, format)}</p>`
    : html`<p style="margin-top: 22pt">Driver’s signature: ______________________________</p>
        <p class="danger">${sheet ? 'Changed after signing.' : 'Not signed.'}</p>`;
  return html`<div class="unbroken">
    <h3>${LOG_CERTIFICATION}</h3>
    ${signature}
  </div>`;
}

function renderDay(day, index, { settings, images }) {
  const format = { region: settings.region, timeZone: day.timeZone };
  const heading = day.isUs
    ? `Driver’s daily log: ${formatDate(day.date, format)}`
    : formatDay(day.date, format);
  return html`<section class="${day.isUs && index > 0 && 'new-page'} ${!day.isUs && 'unbroken'}">
    <h2>${heading}</h2>
    <p class="muted">${RULE_SETS[day.ruleSet].label} · ${formatTimeZone(day.timeZone)}</p>
    ${day.isUs && renderSheetFields(day, settings, format)}
    <p>${renderDayGraph(day, GRAPH_OPTIONS).markup}</p>
    ${renderEntries(day, format)}
    ${day.unloggedMinutes >= 1 && html`<p class="danger">${formatDuration(day.unloggedMinutes)} not logged.</p>`}
    ${day.infringements.map((infringement) => renderInfringement(infringement, format))}
    ${day.corrections.map((correction) => renderCorrection(correction, day, format))}
    ${day.isUs && renderCertification(day, images, format)}
  </section>`;
}

export const listHoursImageIds = (days) =>
  days.filter((day) => day.isCertified).map((day) => day.sheet.signatureFileId);

/** `days` come from `attachDayRecords`, and `images` maps `listHoursImageIds` to base64. */
export function renderHoursBody({ days, settings, images }) {
  const period = `${formatDate(days[0].date, settings)} to ${formatDate(days.at(-1).date, settings)}`;
  return html`<p>${joinDetails([settings.name, settings.company, period])}</p>
    <p class="muted">${HOURS_DISCLAIMER}</p>
    ${days.map((day, index) => renderDay(day, index, { settings, images }))}`;
}

export const renderHoursLog = (content) =>
  renderDocument({
    title: content.settings.region === 'US' ? 'Record of duty status' : 'Record of hours',
    region: content.settings.region,
    body: renderHoursBody(content),
  });
