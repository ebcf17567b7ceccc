import { hasDocumentImages, listDocumentFileIds } from '@haulworthy/domain';
import { Platform, StyleSheet } from 'react-native';
import { StoredImage } from '../../components/media/StoredImage.js';
import { Card, Screen } from '../../components/ui/index.js';
import { useRoadsideLock } from '../../hooks/useRoadsideLock.js';
import { useRoadsideRecords } from '../../hooks/useRoadsideRecords.js';
import { DocumentCopy } from '../vault/DocumentCopy.js';
import { StoredDocumentRow } from '../vault/DocumentRow.js';
import { RemovedRecord } from './RemovedRecord.js';

function DocumentPages({ document }) {
  return listDocumentFileIds(document).map((fileId, index) => (
    <StoredImage
      key={fileId}
      fileId={fileId}
      label={`Page ${index + 1}`}
      contentFit="contain"
      style={styles.page}
    />
  ));
}

export function RoadsideDocumentScreen({ route }) {
  const { isLocked } = useRoadsideLock();
  const { documents, to } = useRoadsideRecords();
  const document = documents.find(({ id }) => id === route.params.documentId);
  if (!document) {
    return (
      <Screen>
        <RemovedRecord />
      </Screen>
    );
  }

  // On Android, DocumentCopy enlarges a page in the gallery app, next to the driver's own photos.
  const avoidsGallery = isLocked && Platform.OS === 'android' && hasDocumentImages(document);
  return (
    <Screen>
      <Card>
        <StoredDocumentRow document={document} today={to} />
      </Card>
      {avoidsGallery ? <DocumentPages document={document} /> : <DocumentCopy document={document} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { width: '100%', aspectRatio: 3 / 4 } });
