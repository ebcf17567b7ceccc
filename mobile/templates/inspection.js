import {
  CHECKLISTS,
  describeReportResult,
  formatDate,
  formatDateTime,
  formatInspectionName,
  formatRegistrations,
  formatTimeZone,
  getDriverDeclaration,
  isDefectItem,
  ITEM_RESULT_LABELS,
  listDefectFacts,
  listInspectionFacts,
  listPhotoFileIds,
  REPAIR_DECLARATIONS,
  REPAIR_OUTCOME_LABELS,
  REVIEW_DECLARATION,
  summarizeDefects,
} from '@haulworthy/domain';
import { chunk, compact, zip } from 'es-toolkit';
import { renderDocument, renderFacts, renderPhotos } from './document.js';
import { html } from './html.js';

export const listDefectImageIds = ({ photos, repair, review }) =>
  compact([...listPhotoFileIds(photos), repair?.signatureFileId, review?.signatureFileId]);

export const listInspectionImageIds = (inspection, defects) => [
  inspection.signatureFileId,
  ...defects.flatMap(listDefectImageIds),
];

const renderWarning = (text) => html`<span class="danger">${text}</span>`;

const renderLines = (text) => text.split('\n').map((line) => html`<div>${line}</div>`);

const renderSignatureImage = (base64) =>
  html`<img
    src="data:image/png;base64,${base64}"
    alt=""
    style="max-height: 38pt; max-width: 180pt"
  />`;

const renderSignature = ({ signatureFileId, at }, { name, declaration, images, settings }) =>
  html`<div>${declaration}</div>
    ${signatureFileId && renderSignatureImage(images[signatureFileId])}
    <div><b>${name}</b>, ${formatDateTime(at, settings)}</div>`;

function renderChecklist(items) {
  const cells = items.map((item, index) => {
    const result = ITEM_RESULT_LABELS[item.result];
    return html`<td>${index + 1}. ${item.label}</td>
      <td>${isDefectItem(item) ? renderWarning(result) : result}</td>`;
  });
  const rows = zip(...chunk(cells, Math.ceil(cells.length / 2)));
  const headerCells = html`<th style="width: 40%">Item</th>
    <th style="width: 10%">Result</th>`;
  return html`<table>
    <tr>
      ${headerCells}${headerCells}
    </tr>
    ${rows.map(
      (row) =>
        html`<tr>
          ${row}
        </tr>`,
    )}
  </table>`;
}

function listRepairFacts({ region, repair }, context) {
  const { closedDefectTerm } = CHECKLISTS[region];
  if (!repair) return [['Repair certified by', renderWarning(`Not ${closedDefectTerm} yet`)]];
  const declaration = REPAIR_DECLARATIONS[repair.outcome];
  return [
    [REPAIR_OUTCOME_LABELS[repair.outcome], renderLines(repair.description)],
    ['Completed', formatDateTime(repair.repairedAt, context.settings)],
    [
      'Repair certified by',
      renderSignature(repair, { name: repair.repairerName, declaration, ...context }),
    ],
  ];
}

function listReviewFacts({ region, review }, context) {
  if (!CHECKLISTS[region].requiresRepairReview) return [];
  const signature =
    review &&
    renderSignature(review, {
      name: review.driverName,
      declaration: REVIEW_DECLARATION,
      ...context,
    });
  return [['Reviewing driver', signature ?? 'Not signed yet']];
}

/** `context` is `{ images, settings }`, and `images` holds the files of `listDefectImageIds`. */
export const renderDefect = (defect, context) =>
  html`<section class="unbroken">
    <h2>Defect on ${defect.vehicleReg}: ${defect.itemLabel}</h2>
    ${renderFacts([
      ['Details', renderLines(defect.note)],
      ...listDefectFacts(defect, context.settings),
      ...listRepairFacts(defect, context),
      ...listReviewFacts(defect, context),
    ])}
    ${renderPhotos(defect.photos, context.images, context.settings)}
  </section>`;

function renderResult(defects) {
  const { label, tone } = describeReportResult(defects);
  if (tone === 'success') return html`<b>${label}</b>`;
  return renderWarning(summarizeDefects(defects).isOffRoad ? `${label}, not safe to drive` : label);
}

function listSignatureFacts(inspection, defects, context) {
  const declaration = getDriverDeclaration(defects.length > 0);
  const hasUnusedSignatures =
    CHECKLISTS[inspection.region].requiresRepairReview && defects.length === 0;
  const unusedText = hasUnusedSignatures && 'Not required: no defects';
  return [
    [
      'Reporting driver',
      renderSignature(inspection, { name: inspection.driverName, declaration, ...context }),
    ],
    ['Repair certified by', unusedText],
    ['Reviewing driver', unusedText],
  ];
}

/** `defects` is the result of `listReportDefects`, and `images` holds `listInspectionImageIds`. */
export function renderInspection({ inspection, defects, images, settings }) {
  const context = { images, settings };
  const { source, retentionMonthCount } = CHECKLISTS[inspection.region];
  return html`<div style="word-break: break-word">
    ${renderFacts([
      ['Report', formatInspectionName(inspection)],
      ['Result', renderResult(defects)],
      ...listInspectionFacts(inspection, settings),
    ])}
    <section class="unbroken">
      <h2>Checklist</h2>
      ${renderChecklist(inspection.items)}
    </section>
    <section class="unbroken">
      <h2>Declaration</h2>
      ${renderFacts(listSignatureFacts(inspection, defects, context))}
      <p class="muted">
        ${formatRegistrations(inspection.vehicles)}, ${formatDate(inspection.at, settings)}.
        ${source}. Times are in ${formatTimeZone(settings.timeZone)}. Keep for
        ${retentionMonthCount} months.
      </p>
    </section>
    ${defects.map((defect) => renderDefect(defect, context))}
  </div>`;
}

export function renderInspectionDocument(report) {
  const { region } = report.inspection;
  return renderDocument({
    title: CHECKLISTS[region].title,
    region,
    body: renderInspection(report),
  });
}
