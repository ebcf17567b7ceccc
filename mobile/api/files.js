import { REQUEST_TIMEOUT_MS } from './client.js';

// A transfer gets more time than other requests: enough for 10 kB a second.
const MIN_BYTES_PER_MS = 10;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export const findMissingFileIds = async (api, ids) =>
  (await api.post('/files/missing', { ids })).data.ids;

export const putFile = (api, fileId, bytes) =>
  // axios sends the whole buffer behind a view, so the bytes are copied into one of their own.
  api.put(`/files/${fileId}`, new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: REQUEST_TIMEOUT_MS + Math.ceil(bytes.length / MIN_BYTES_PER_MS),
  });

export async function getFileBytes(api, path) {
  const options = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS };
  return new Uint8Array((await api.get(path, options)).data);
}
