import { formatDateTime, getCollection } from '@haulworthy/domain';
import { countBy } from 'es-toolkit';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailRow,
  ListRow,
  ListScreen,
  ProgressBar,
} from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSync } from '../../hooks/useSync.js';
import { describeSync } from './describeSync.js';

const getLabel = ({ collectionName }) => getCollection(collectionName).label;

function PendingCard({ sync }) {
  const { doneCount, totalCount } = sync.fileProgress;
  const rows = Object.entries({
    ...countBy(sync.pendingEntries, getLabel),
    'Records from your backup': sync.hasUnpulledRecords && 'More to come',
    'Vault files to download': sync.downloadCount,
    'Vault files still on another phone': sync.unavailableFileCount,
  }).filter(([, value]) => value);
  return (
    <Card title="Waiting to sync">
      {rows.length === 0 && <AppText color="muted">Nothing is waiting.</AppText>}
      {rows.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {doneCount < totalCount && (
        <>
          <DetailRow label="Records with files uploaded" value={`${doneCount} of ${totalCount}`} />
          <ProgressBar label="Upload progress" fraction={doneCount / totalCount} />
        </>
      )}
    </Card>
  );
}

function UnreadableCard({ onDismiss }) {
  return (
    <Card title="Damaged data on this phone">
      <AppText>
        Some stored data could not be read and has been set aside. Synced records come back from
        your backup. Check anything you entered without signal.
      </AppText>
      <Button label="I have checked" variant="secondary" onPress={onDismiss} />
    </Card>
  );
}

export function SyncScreen() {
  const { settings } = useSettings();
  const sync = useSync();
  const { label, ...banner } = describeSync(sync);

  const header = (
    <>
      <Banner title={label} {...banner} />
      <Card>
        <DetailRow
          label="Last synced"
          value={sync.syncedAt ? formatDateTime(sync.syncedAt, settings) : 'Not yet'}
        />
      </Card>
      {sync.unreadableValueCount > 0 && <UnreadableCard onDismiss={sync.dismissUnreadableNotice} />}
      <PendingCard sync={sync} />
      {sync.rejectedEntries.length > 0 && (
        <Card title="Not accepted by the server">
          <AppText color="muted">These records stay on this phone.</AppText>
          <Button label="Send them again" variant="secondary" onPress={sync.retryRejected} />
        </Card>
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      items={sync.rejectedEntries}
      keyExtractor={({ collectionName, record }) => `${collectionName}/${record.id}`}
      renderItem={(entry) => (
        <Card>
          <ListRow
            icon="alert-circle"
            iconColor="danger"
            title={getLabel(entry)}
            subtitle={`Saved ${formatDateTime(entry.record.updatedAt, settings)}`}
          >
            <AppText>{entry.record.syncMessage}</AppText>
          </ListRow>
        </Card>
      )}
      footer={<Button label="Sync now" icon="sync" onPress={sync.syncNow} />}
    />
  );
}
