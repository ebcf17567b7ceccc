import { getFileBytes } from './files.js';

/** Resolves to `{ formatVersion, builtAt, placeCount }`, or to null before the first import. */
export const getPlaceFileSummary = async (api, region) =>
  (await api.get(`/place-files/${region}`)).data.file;

export const getPlaceFileBytes = (api, region) =>
  getFileBytes(api, `/place-files/${region}/content`);
