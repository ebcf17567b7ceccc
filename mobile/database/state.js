// The in-memory state that screens read. The modules beside this one write it, after storage.
import { configureStore, createSlice } from '@reduxjs/toolkit';

// state.records[collectionName][partitionName] is an array of records, tombstones included.
const recordsSlice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    setPartitions(state, { payload: partitions }) {
      for (const { collectionName, name, records } of partitions) {
        state[collectionName] ??= {};
        // Immer does not traverse a frozen array.
        state[collectionName][name] = Object.freeze(records);
      }
    },
  },
});

const createMergingSlice = (name, initialState) =>
  createSlice({
    name,
    initialState,
    reducers: { merge: (state, { payload }) => ({ ...state, ...payload }) },
  });

const localValuesSlice = createMergingSlice('localValues', {});

// `records` and `files` are each `{ isRunning, errorMessage, isNoSignal }`. `absentFileIds` are
// the prefetched files that are not on this phone, and `unavailableFileIds` those the server lacks.
const syncSlice = createMergingSlice('sync', {
  records: {},
  files: {},
  fileProgress: { doneCount: 0, totalCount: 0 },
  absentFileIds: undefined,
  unavailableFileIds: [],
});

export const { setPartitions } = recordsSlice.actions;
export const { merge: mergeLocalValues } = localValuesSlice.actions;
export const { merge: mergeSyncStatus } = syncSlice.actions;

export const createStore = () =>
  configureStore({
    reducer: {
      records: recordsSlice.reducer,
      localValues: localValuesSlice.reducer,
      sync: syncSlice.reducer,
    },
    // The default checks traverse every record on each action.
    middleware: () => [],
  });
