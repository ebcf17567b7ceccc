import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_FILE_BYTES } from '@haulworthy/domain';
import { HttpError } from '../httpError.js';
import {
  deleteUnreferencedFiles,
  insertFile,
  listStoredFileIds,
  sumFileBytes,
} from '../repositories/files.js';
import { findSharedFile } from '../repositories/fleetDefects.js';

const MAX_GIGABYTES_PER_USER = 10;

export const getFilePath = (config, userId, id) => join(config.filesDirectory, userId, id);

async function checkFileSize(pool, userId, byteCount) {
  if (Number.isNaN(byteCount)) throw new HttpError(411, 'The Content-Length header is required.');
  if (byteCount === 0) throw new HttpError(400, 'The file is empty.');
  if (byteCount > MAX_FILE_BYTES) {
    throw new HttpError(413, `The file has ${byteCount} bytes; the limit is ${MAX_FILE_BYTES}.`);
  }
  if ((await sumFileBytes(pool, userId)) + byteCount > MAX_GIGABYTES_PER_USER * 1024 ** 3) {
    const message = `Your account has used its ${MAX_GIGABYTES_PER_USER} GB for photos and files.`;
    throw new HttpError(413, message);
  }
}

/** Stores `stream` under `id`. A stored file is never replaced, and a cut upload leaves nothing. */
export async function storeFile({ pool, config }, { userId, id, stream, byteCount }) {
  await checkFileSize(pool, userId, byteCount);
  const path = getFilePath(config, userId, id);
  const temporaryPath = `${path}.${randomUUID()}.partial`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await pipeline(stream, createWriteStream(temporaryPath, { flush: true }));
    await insertFile(pool, { userId, id, byteCount });
    if (!existsSync(path)) await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** A file counts as stored when it has both its row and its content; a backup can lack either. */
export async function listMissingFileIds({ pool, config }, userId, ids) {
  const storedIds = new Set(await listStoredFileIds(pool, userId, ids));
  return ids.filter((id) => !storedIds.has(id) || !existsSync(getFilePath(config, userId, id)));
}

/** Sends the file `id` of the user `userId`. The caller has checked the right to read it. */
export function sendStoredFile({ config }, response, { userId, id }) {
  const path = getFilePath(config, userId, id);
  if (!existsSync(path)) throw new HttpError(404, 'This file has not been uploaded yet.');
  // Photos are already compressed. `no-transform` keeps the gzip middleware from buffering them.
  response.set('Cache-Control', 'no-store, no-transform');
  response.type('application/octet-stream').sendFile(path, { dotfiles: 'allow' });
}

/** Sends the viewer's own file, or a defect's photo or signature that their fleet shares. */
export async function sendVisibleFile({ pool, config }, response, viewerId, id) {
  const isOwn = existsSync(getFilePath(config, viewerId, id));
  const sharedFile = isOwn ? undefined : await findSharedFile(pool, viewerId, id);
  sendStoredFile({ config }, response, sharedFile ?? { userId: viewerId, id });
}

export const removeUserFiles = ({ config }, { userId }) =>
  rm(join(config.filesDirectory, userId), { recursive: true, force: true, maxRetries: 3 });

export async function removeUnreferencedFiles({ pool, config }) {
  for (const { userId, id } of await deleteUnreferencedFiles(pool)) {
    await rm(getFilePath(config, userId, id), { force: true });
  }
}
