import { Directory, File, FileMode, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const SHARE_DIRECTORY_NAME = 'shared';
// The Expo modules of these names leave their own copies of photos and PDFs in the cache.
const MODULE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

const getShareDirectory = () => new Directory(Paths.cache, SHARE_DIRECTORY_NAME);

async function clearSharedFiles() {
  for (const name of [SHARE_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Copies the file at `uri`, or `content` (text or bytes), to a cached File named `fileName`. */
export async function createNamedCopy({ fileName, uri, content }) {
  const file = new File(getShareDirectory(), fileName);
  if (file.uri === uri) return file;
  file.create({ intermediates: true, overwrite: true });
  if (uri) await new File(uri).copy(file, { overwrite: true });
  else file.write(content);
  return file;
}

/** Creates an empty cached file to write in pieces. `shareFile` shares it without a copy. */
function createOutputFile(fileName) {
  const file = new File(getShareDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return {
    getUri: () => file.uri,
    remove: () => file.delete(),
    appendBytes(bytes) {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
  };
}

export const sharing = {
  /** Shares a copy, named `fileName`, of the file at `uri` or of `content` (text or bytes). */
  async shareFile({ fileName, mimeType, uri, content }) {
    const file = await createNamedCopy({ fileName, uri, content });
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  shareText: (message) => Share.share({ message }),

  createOutputFile,
  clearSharedFiles,
};
