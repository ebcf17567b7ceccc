import { keyBy, orderBy } from 'es-toolkit';
import { CHECKLISTS, isDefectItem } from './checklists.js';

const sortNewestFirst = (records) => orderBy(records, [({ at }) => Date.parse(at)], ['desc']);

// `keyBy` keeps the last match, so when two phones sign for one defect the first signature counts.
const indexByDefectId = (records) => keyBy(sortNewestFirst(records), ({ defectId }) => defectId);

/** Returns a defect record, without an id, for each vehicle of each failed item of `inspection`. */
export const createDefects = (inspection) =>
  inspection.items
    .filter(isDefectItem)
    .flatMap((item) =>
      inspection.vehicles
        .filter(({ id }) => item.vehicleIds.includes(id))
        .map((vehicle) => ({
          inspectionId: inspection.id,
          region: inspection.region,
          vehicleId: vehicle.id,
          vehicleReg: vehicle.reg,
          itemCode: item.code,
          itemLabel: item.label,
          note: item.note,
          photos: item.photos,
          isSafeToDrive: item.isSafeToDrive,
          reporterName: inspection.driverName,
          reportedTo: inspection.reportedTo,
          at: inspection.at,
        })),
    );

/**
 * Returns `defects`, newest first, each with its `repair` and `review` if it has them. The other
 * functions of this module take defects in this form.
 */
export function joinDefectRecords({ defects, repairs, repairReviews }) {
  const repairsByDefectId = indexByDefectId(repairs);
  const reviewsByDefectId = indexByDefectId(repairReviews);
  return sortNewestFirst(defects).map((defect) => ({
    ...defect,
    repair: repairsByDefectId[defect.id],
    review: reviewsByDefectId[defect.id],
  }));
}

export const isDefectOpen = (defect) => !defect.repair;

export const needsRepairReview = ({ region, repair, review }) =>
  CHECKLISTS[region].requiresRepairReview && Boolean(repair) && !review;

export function summarizeDefects(defects) {
  const openDefects = defects.filter(isDefectOpen);
  return {
    openDefects,
    unreviewedDefects: defects.filter(needsRepairReview),
    isOffRoad: openDefects.some((defect) => !defect.isSafeToDrive),
  };
}

export const getVehicleCondition = (defects, vehicleId) =>
  summarizeDefects(defects.filter((defect) => defect.vehicleId === vehicleId));

/** Returns the defects of `inspection`. One whose record has not synced yet is open and has no id. */
export function listReportDefects(inspection, defects) {
  return createDefects(inspection).map(
    (reported) =>
      defects.find(
        ({ inspectionId, itemCode, vehicleId }) =>
          inspectionId === inspection.id &&
          itemCode === reported.itemCode &&
          vehicleId === reported.vehicleId,
      ) ?? reported,
  );
}
