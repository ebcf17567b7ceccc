import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button, Card, ListRow, Stack } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useJobs } from '../../hooks/useJobs.js';
import { CancelJobDialog } from './CancelJobDialog.js';
import { PaymentDialog } from './PaymentDialog.js';

/** The next step of a planned, active or unpaid job. */
export function MainJobAction({ job, inspection, onClosed }) {
  const confirm = useConfirm();
  const { startJob, closeJob } = useJobs();
  const [isPaying, setIsPaying] = useState(false);

  async function confirmClose() {
    const isConfirmed = await confirm({
      title: 'Close this job?',
      message: 'Its hours stop counting. You can still add costs and photos.',
      confirmLabel: 'Yes, close it',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    await closeJob(job, { inspectionId: inspection?.id });
    onClosed();
  }

  if (job.state === 'planned') return <Button label="Start job" onPress={() => startJob(job)} />;
  if (job.state === 'active') return <Button label="Close job" onPress={confirmClose} />;
  return (
    <>
      <Button label="Mark as paid" onPress={() => setIsPaying(true)} />
      {isPaying && <PaymentDialog job={job} onClose={() => setIsPaying(false)} />}
    </>
  );
}

export function SecondaryJobActions({ job }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { updateJob, deleteJob } = useJobs();
  const [isCancelling, setIsCancelling] = useState(false);
  const { run: markUnpaid } = useAction(() => updateJob(job, () => ({ paidOn: null })));

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this job?',
      message: 'Its costs, photos and detention claims go too. Your hours and inspections stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteJob(job);
    navigation.goBack();
  }

  return (
    <>
      <Card>
        <Stack gap="none">
          <ListRow
            icon="create-outline"
            title="Edit job"
            onPress={() => navigation.navigate('EditJob', { jobId: job.id })}
          />
          {job.brokerMc ? (
            <ListRow
              icon="search-outline"
              title="Check this broker"
              onPress={() => navigation.navigate('BrokerCheck', { mc: job.brokerMc })}
            />
          ) : null}
          {job.state !== 'closed' && (
            <ListRow
              icon="close-circle-outline"
              title="Cancel job"
              onPress={() => setIsCancelling(true)}
            />
          )}
          {job.paidOn ? (
            <ListRow icon="arrow-undo-outline" title="Mark as unpaid" onPress={markUnpaid} />
          ) : null}
        </Stack>
      </Card>
      <Button label="Delete job" variant="danger" onPress={confirmDelete} />
      {isCancelling && <CancelJobDialog job={job} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
