import { UserError } from '@haulworthy/domain';
import { v4 as createUuid } from 'uuid';
import { getFileBytes } from '../api/files.js';
import { createStorageError } from './userStorage.js';

const throwStorageError = (error) => {
  throw createStorageError(error);
};

/** The user's photos, signatures and documents. Records hold a file's id, never its path. */
export function createFiles({ fileSystem, api, localValues, userId }) {
  const getPath = (fileId) => `${userId}/${fileId}`;
  const downloads = new Map();

  const isOnPhone = (fileId) => fileSystem.exists(getPath(fileId));

  /** The next start removes the file, unless one of the user's records refers to it. */
  const markTemporary = (fileId) =>
    localValues.updateValue('addedFileIds', (fileIds = []) => [...fileIds, fileId]);

  async function addFile(writeFile) {
    const fileId = createUuid();
    await markTemporary(fileId);
    await writeFile(getPath(fileId)).catch(throwStorageError);
    return fileId;
  }

  async function downloadFile(fileId, apiPath) {
    try {
      const bytes = await getFileBytes(api, apiPath ?? `/files/${fileId}`);
      if (apiPath) await markTemporary(fileId);
      await fileSystem.writeBytes(getPath(fileId), bytes).catch(throwStorageError);
    } catch (error) {
      if (error.status !== 404) throw error;
      throw new UserError('This file is still on the phone that added it.', { cause: error });
    } finally {
      downloads.delete(fileId);
    }
  }

  /** Returns the file's local path, after any download. Another user's file has an `apiPath`. */
  async function fetchFile(fileId, apiPath) {
    if (!(await isOnPhone(fileId))) {
      if (!downloads.has(fileId)) downloads.set(fileId, downloadFile(fileId, apiPath));
      await downloads.get(fileId);
    }
    return getPath(fileId);
  }

  return {
    isOnPhone,
    fetchFile,
    // Pickers return files in the cache directory, which the system may clear, so they are copied.
    addFromUri: (uri) => addFile((path) => fileSystem.copyFromUri(path, uri)),
    addFromBase64: (base64) => addFile((path) => fileSystem.writeBase64(path, base64)),
    getUri: async (fileId, apiPath) => fileSystem.getUri(await fetchFile(fileId, apiPath)),
    readBytes: async (fileId, apiPath) => fileSystem.readBytes(await fetchFile(fileId, apiPath)),
    readBase64: async (fileId, apiPath) => fileSystem.readBase64(await fetchFile(fileId, apiPath)),
    remove: (fileId) => fileSystem.removeFile(getPath(fileId)),
    erase: () => fileSystem.removeDirectory(userId),
  };
}
