import { joinDefectRecords, mergeFleetDefects } from '@haulworthy/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from './selectors.js';

/** `selectDefects(state, fleetRecords)` joins the defects of all years once for all its readers. */
export const selectDefects = createSelector(
  [
    (state) => selectRecords(state, 'defects'),
    (state) => selectRecords(state, 'repairs'),
    (state) => selectRecords(state, 'repairReviews'),
    (_state, fleetRecords) => fleetRecords,
  ],
  (defects, repairs, repairReviews, fleetRecords) =>
    joinDefectRecords({
      defects: mergeFleetDefects(defects, fleetRecords.defects),
      repairs: [...fleetRecords.repairs, ...repairs],
      repairReviews: [...fleetRecords.repairReviews, ...repairReviews],
    }),
);
