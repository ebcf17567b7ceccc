import { getDocumentStatus } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { Button, Card, EmptyState, ListScreen } from '../../components/ui/index.js';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { StoredDocumentRow } from './DocumentRow.js';

const STATUS_RANKS = { expired: 0, expiring: 1, undated: 2, valid: 2 };

export function VaultScreen({ navigation }) {
  const { documents } = useDocuments();
  const { terms } = useSettings();
  const today = useToday();
  return (
    <ListScreen
      items={sortBy(documents, [(document) => STATUS_RANKS[getDocumentStatus(document, today)]])}
      renderItem={(document) => (
        <Card>
          <StoredDocumentRow
            document={document}
            today={today}
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="folder-outline"
          title="Your vault is empty"
          message={`Add your ${terms.licence}, insurance and certificates. They open without signal, and you get a reminder before they expire.`}
        />
      }
      footer={
        <Button
          label="Add document"
          icon="add"
          onPress={() => navigation.navigate('DocumentForm')}
        />
      }
    />
  );
}
