import { MAX_FILE_BYTES } from '../sync/limits.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a size over the limit never reads as the limit itself. */
export function formatFileSize(byteCount) {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  return `${Math.ceil((byteCount * 10) / MEGABYTE) / 10} MB`;
}

export function findFileSizeError(byteCount) {
  if (byteCount === 0) return 'This file is empty. Choose another.';
  if (byteCount <= MAX_FILE_BYTES) return undefined;
  return `This file is ${formatFileSize(byteCount)}. The limit is ${formatFileSize(MAX_FILE_BYTES)}.`;
}
