import { Dialog } from '@haulworthy/mobile/components/modal/Dialog.js';
import { AppText } from '@haulworthy/mobile/components/ui/index.js';
import { decodeDataUri } from './fileSystem.js';

export function FakeFileViewer({ file, onClose }) {
  return (
    <Dialog title={file.fileName} onClose={onClose}>
      <AppText>
        A phone shows the file here: {file.mimeType}, {decodeDataUri(file.uri).length} bytes.
      </AppText>
    </Dialog>
  );
}
