import {
  CHECKLISTS,
  formatCount,
  formatDate,
  formatDateTime,
  formatInspectionName,
  formatRegistrations,
  formatTimeZone,
  getDocumentTitle,
  isDefectOpen,
  listDocumentFileIds,
  REGION_TERMS,
} from '@haulworthy/domain';
import { differenceBy, upperFirst } from 'es-toolkit';
import { renderDocument, renderFacts, renderHeader } from './document.js';
import { listHoursImageIds, renderHoursBody } from './hoursLog.js';
import { html } from './html.js';
import {
  listDefectImageIds,
  listInspectionImageIds,
  renderDefect,
  renderInspection,
} from './inspection.js';
import { renderVaultDocumentBody } from './vaultDocument.js';

export const listRoadsideImageIds = ({ reports, defects, days, documents }) => [
  ...reports.flatMap((report) => listInspectionImageIds(report.inspection, report.defects)),
  ...defects.flatMap(listDefectImageIds),
  ...listHoursImageIds(days),
  ...documents.filter(({ file }) => !file).flatMap(listDocumentFileIds),
];

const renderPart = (title, body) =>
  html`<div class="new-page">${renderHeader(title)} ${body}</div>`;

const renderList = (lines, emptyText) =>
  lines.length > 0 ? lines.map((line) => html`<div>${line}</div>`) : emptyText;

function formatDefectCounts({ vehicles, defects }, region) {
  if (vehicles.length === 0) return 'No vehicle chosen';
  const openCount = defects.filter(isDefectOpen).length;
  return `${openCount} open, ${defects.length - openCount} ${CHECKLISTS[region].closedDefectTerm}`;
}

function renderSummary(records, { settings, now, findVehicle, attachedDocuments, missingCount }) {
  const terms = REGION_TERMS[settings.region];
  const describeReport = ({ inspection }) =>
    `${formatInspectionName(inspection)}, ${formatRegistrations(inspection.vehicles)}, ${formatDateTime(inspection.at, settings)}`;
  const describeDocument = (document) =>
    [
      getDocumentTitle(document),
      findVehicle(document.vehicleId)?.reg,
      document.expiry && `expiry ${formatDate(document.expiry, settings)}`,
      document.file && (attachedDocuments.includes(document) ? 'in a separate file' : 'left out'),
    ]
      .filter(Boolean)
      .join(', ');
  const missingSubject = formatCount(missingCount, 'picture or file', 'pictures or files');
  return renderFacts([
    ['Driver', settings.name],
    [upperFirst(terms.operator), records.reports[0]?.inspection.operator ?? settings.company],
    ['Vehicles', formatRegistrations(records.vehicles)],
    ['Produced', `${formatDateTime(now, settings)}, ${formatTimeZone(settings.timeZone)}`],
    [
      upperFirst(terms.inspection),
      renderList(records.reports.map(describeReport), 'None recorded today'),
    ],
    ['Defects', formatDefectCounts(records, settings.region)],
    ['Hours', `Today and the previous ${records.pastDayCount} days`],
    ['Documents', renderList(records.documents.map(describeDocument), 'None included')],
    ['Left out', missingCount > 0 && `${missingSubject} not on the phone`],
  ]);
}

/**
 * `records` is the result of `selectRoadsideRecords`, with the `days` of its period. `context` is
 * `{ images, settings, now, findVehicle, attachedDocuments, missingCount }`.
 */
export function renderRoadsideDocument(records, context) {
  const { images, settings, findVehicle } = context;
  const reportDefects = records.reports.flatMap((report) => report.defects);
  const earlierDefects = differenceBy(records.defects, reportDefects, ({ id }) => id);
  // An officer asks for the log. The app's own assessment of it is not part of that record.
  const days = records.days.map((day) => ({ ...day, infringements: [] }));

  const renderReport = (report) =>
    renderPart(
      CHECKLISTS[report.inspection.region].title,
      renderInspection({ ...report, images, settings }),
    );
  const renderPages = (document) =>
    renderPart(
      getDocumentTitle(document),
      renderVaultDocumentBody({
        document,
        vehicle: findVehicle(document.vehicleId),
        images,
        settings,
      }),
    );
  const body = [
    renderSummary(records, context),
    records.reports.map(renderReport),
    earlierDefects.length > 0 &&
      renderPart(
        'Defects and repairs',
        earlierDefects.map((defect) => renderDefect(defect, context)),
      ),
    renderPart(
      settings.region === 'US' ? 'Record of duty status' : 'Record of hours',
      renderHoursBody({ days, settings, images }),
    ),
    records.documents.filter(({ file }) => !file).map(renderPages),
  ];
  return renderDocument({ title: 'Roadside records', region: settings.region, body });
}
