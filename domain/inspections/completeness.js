// What a report needs before it is signed. The Sign button and the server apply the same rules.
import { REGION_TERMS } from '../accounts/regions.js';
import { isTruck } from '../vehicles/index.js';
import { isDefectItem, listChecklistItems } from './checklists.js';

function findItemError(checklistItem, item) {
  const isAllowed = item?.result !== 'not_applicable' || checklistItem.allowsNotApplicable;
  if (!item?.result || !isAllowed) return 'not checked';
  if (!isDefectItem(item)) return undefined;

  const isCovered = (vehicleId) => checklistItem.vehicles.some(({ id }) => id === vehicleId);
  if (!item.vehicleIds?.length || !item.vehicleIds.every(isCovered)) return 'say which vehicle';
  if (!item.note?.trim()) return 'describe the defect';
  if (!item.photos?.length) return 'add a photo';
  return typeof item.isSafeToDrive === 'boolean' ? undefined : 'say if it is safe to drive';
}

function listItemErrors({ region, vehicles, items }) {
  return listChecklistItems(region, vehicles, items).flatMap((checklistItem) => {
    const item = items.find(({ code }) => code === checklistItem.code);
    const error = findItemError(checklistItem, item);
    return error
      ? [{ field: checklistItem.code, message: `${checklistItem.label}: ${error}` }]
      : [];
  });
}

/**
 * Returns `{ field, message }` for each missing part of `report`, in the order of the form.
 * `field` is an item code or a field name.
 */
export function listReportErrors(report) {
  const { region, vehicles, items, odometer, driverName, operator, reportedTo } = report;
  if (vehicles.length === 0) return [{ field: 'vehicles', message: 'Choose a vehicle' }];
  const fieldChecks = [
    ['odometer', 'Enter the odometer', !vehicles.some(isTruck) || Number.isFinite(odometer)],
    ['driverName', 'Enter your name', driverName?.trim()],
    ['operator', `Enter the ${REGION_TERMS[region].operator}`, operator?.trim()],
    [
      'reportedTo',
      'Say who you told of the defects',
      !items.some(isDefectItem) || reportedTo?.trim(),
    ],
  ];
  const fieldErrors = fieldChecks
    .filter(([, , isComplete]) => !isComplete)
    .map(([field, message]) => ({ field, message }));
  return [...listItemErrors(report), ...fieldErrors];
}
