// Paths are relative to the document directory, whose absolute path changes when iOS updates the app.
import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

/** Writes through a temporary file, so that a crash leaves no partial content at `path`. */
async function writeAtomically(path, writeContent) {
  const temporaryFile = getFile(`${path}.partial`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  await writeContent(temporaryFile);
  await temporaryFile.move(getFile(path), { overwrite: true });
}

async function removeIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

export const fileSystem = {
  exists: async (path) => getFile(path).exists,
  getUri: (path) => getFile(path).uri,
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  writeBytes: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
  writeBase64: (path, base64) =>
    writeAtomically(path, (file) => file.write(base64, { encoding: 'base64' })),
  copyFromUri: (path, uri) =>
    writeAtomically(path, (file) => new File(uri).copy(file, { overwrite: true })),
  removeFile: (path) => removeIfPresent(getFile(path)),
  removeDirectory: (path) => removeIfPresent(new Directory(Paths.document, path)),
};
