import { findDocumentType, getDocumentTitle } from '@haulworthy/domain';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import {
  Button,
  Card,
  DetailRow,
  EmptyState,
  ListRow,
  Row,
  Screen,
  SyncBadge,
} from '../../components/ui/index.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useDocumentFiles } from '../../hooks/useDocumentFiles.js';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { DocumentCopy } from './DocumentCopy.js';
import { DocumentStatusBadge } from './DocumentRow.js';

export function DocumentScreen({ navigation, route }) {
  const { documentId } = route.params;
  const { findDocument, deleteDocument } = useDocuments();
  const { shareDocument } = useDocumentFiles();
  const { findVehicle } = useVehicles();
  const { settings } = useSettings();
  const today = useToday();
  const deadline = useDeadlines().deadlines.find(({ docId }) => docId === documentId);
  const document = findDocument(documentId);
  if (!document) {
    return (
      <Screen>
        <EmptyState
          icon="folder-outline"
          title="This document has been deleted"
          actionLabel="Open Vault"
          onAction={() => navigation.popTo('Vault')}
        />
      </Screen>
    );
  }

  async function deleteAndLeave() {
    await deleteDocument(document);
    navigation.goBack();
  }

  return (
    <Screen
      footer={<Button label="Share" icon="share-outline" onPress={() => shareDocument(document)} />}
    >
      <Card title={getDocumentTitle(document)}>
        <Row wrap>
          <DocumentStatusBadge document={document} today={today} settings={settings} />
          <SyncBadge syncState={document.syncState} />
        </Row>
        <DetailRow label="Type" value={document.title && findDocumentType(document.type).label} />
        <DetailRow label="Vehicle" value={findVehicle(document.vehicleId)?.reg} />
      </Card>
      <DocumentCopy document={document} />
      <Card>
        <ListRow
          icon="swap-horizontal"
          title="Replace with a new copy"
          onPress={() => navigation.navigate('DocumentForm', { documentId, isReplacing: true })}
        />
        <ListRow
          icon="create-outline"
          title="Edit details"
          onPress={() => navigation.navigate('DocumentForm', { documentId })}
        />
        {deadline && (
          <ListRow
            icon="calendar-outline"
            title="View deadline"
            onPress={() =>
              navigation.navigate('Deadline', { deadlineId: deadline.id }, { pop: true })
            }
          />
        )}
      </Card>
      <ConfirmButton
        label="Delete document"
        variant="danger"
        confirmation={{
          title: 'Delete this document?',
          message: `It is removed from all your phones${deadline ? ', with its deadline' : ''}.`,
          confirmLabel: 'Delete',
          isDestructive: true,
        }}
        onConfirm={deleteAndLeave}
      />
    </Screen>
  );
}
