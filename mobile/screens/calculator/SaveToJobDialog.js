import { formatJobRoute, joinDetails } from '@haulworthy/domain';
import { Dialog } from '../../components/modal/Dialog.js';
import { Button, ListRow } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';

const describeJob = (job) =>
  joinDetails([
    job.state === 'active' ? 'Active' : 'Planned',
    job.ref,
    job.costSheet && 'Replaces its cost sheet',
  ]);

export function SaveToJobDialog({ jobs, onSelectJob, onNewJob, onClose }) {
  const { run: selectJob } = useAction(onSelectJob);
  return (
    <Dialog title="Save to which job?" onClose={onClose}>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          icon="cube-outline"
          title={formatJobRoute(job)}
          subtitle={describeJob(job)}
          onPress={() => selectJob(job)}
        />
      ))}
      <Button label="New job" icon="add" onPress={onNewJob} />
    </Dialog>
  );
}
