import { formatFileSize, hasDocumentImages, listDocumentFileIds } from '@haulworthy/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '../../components/media/StoredImage.js';
import { Button, Card, ListRow, Touchable } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { showToast } from '../../hooks/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useDocumentFiles } from '../../hooks/useDocumentFiles.js';

/** Shows the pages or the file of `document`. Each opens full screen. */
export function DocumentCopy({ document }) {
  const { FileViewer } = useAdapters();
  const { locateFile } = useDocumentFiles();
  const [viewedFile, setViewedFile] = useState();
  const { run: viewFile } = useAction(async (fileId) =>
    setViewedFile(await locateFile(document, fileId)),
  );
  const { file } = document;

  function reportViewerError() {
    setViewedFile(undefined);
    showToast('This phone could not open the file. Try sharing it to another app.', 'danger');
  }

  return (
    <Card>
      {hasDocumentImages(document) ? (
        listDocumentFileIds(document).map((fileId, index) => (
          <Touchable
            key={fileId}
            aria-label={`Enlarge page ${index + 1}`}
            onPress={() => viewFile(fileId)}
          >
            <StoredImage
              fileId={fileId}
              label={`Page ${index + 1}`}
              contentFit="contain"
              style={styles.page}
            />
          </Touchable>
        ))
      ) : (
        <>
          <ListRow
            icon="document-text-outline"
            title={file.name}
            subtitle={formatFileSize(file.byteCount)}
          />
          <Button label="Open file" variant="secondary" onPress={() => viewFile(file.fileId)} />
        </>
      )}
      {viewedFile && (
        <FileViewer
          file={viewedFile}
          onError={reportViewerError}
          onClose={() => setViewedFile(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ page: { width: '100%', aspectRatio: 1 } });
