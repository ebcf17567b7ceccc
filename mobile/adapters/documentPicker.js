import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /** Resolves to `{ uri, name, mimeType, byteCount }` in the cache directory, or to `{}`. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return {};
    // A file provider can leave out the size and the type.
    const [{ uri, name, mimeType }] = assets;
    return {
      uri,
      name,
      mimeType: mimeType ?? 'application/octet-stream',
      byteCount: new File(uri).size,
    };
  },
};
