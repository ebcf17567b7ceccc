import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PaymentDateDialog } from '../../components/form/PaymentDateDialog.js';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { Button, Card, ListRow, Stack } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useJobs } from '../../hooks/useJobs.js';
import { CancelJobDialog } from './CancelJobDialog.js';

/** The next step of a planned, active or unpaid job. */
export function MainJobAction({ job, inspection, onClosed }) {
  const { startJob, closeJob, updateJob } = useJobs();
  const [isPaying, setIsPaying] = useState(false);

  async function closeActiveJob() {
    await closeJob(job, { inspectionId: inspection?.id });
    onClosed();
  }

  if (job.state === 'planned') return <Button label="Start job" onPress={() => startJob(job)} />;
  if (job.state === 'active')
    return (
      <ConfirmButton
        label="Close job"
        confirmation={{
          title: 'Close this job?',
          message: 'Its hours stop counting. You can still add costs and photos.',
          confirmLabel: 'Yes, close it',
          cancelLabel: 'Not yet',
        }}
        onConfirm={closeActiveJob}
      />
    );
  return (
    <>
      <Button label="Mark as paid" onPress={() => setIsPaying(true)} />
      {isPaying && (
        <PaymentDateDialog
          onSubmit={(payment) => updateJob(job, () => payment)}
          onClose={() => setIsPaying(false)}
        />
      )}
    </>
  );
}

export function SecondaryJobActions({ job }) {
  const navigation = useNavigation();
  const { updateJob, deleteJob } = useJobs();
  const [isCancelling, setIsCancelling] = useState(false);
  const { run: markUnpaid } = useAction(() => updateJob(job, () => ({ paidOn: null })));

  async function deleteAndLeave() {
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
      <ConfirmButton
        label="Delete job"
        variant="danger"
        confirmation={{
          title: 'Delete this job?',
          message:
            'Its costs, photos and detention claims go too. Your hours and inspections stay.',
          confirmLabel: 'Delete',
          isDestructive: true,
        }}
        onConfirm={deleteAndLeave}
      />
      {isCancelling && <CancelJobDialog job={job} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
