import { listEffectiveEntries } from '@haulworthy/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from './selectors.js';

const selectCollection = (collectionName) => (state) => selectRecords(state, collectionName);

export const selectDutyEntries = createSelector(
  [selectCollection('dutyEntries'), selectCollection('dutyRevisions')],
  listEffectiveEntries,
);
