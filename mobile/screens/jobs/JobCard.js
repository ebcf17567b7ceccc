import { formatJobRoute, joinDetails, listPlannedJobs } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, ListRow } from '../../components/ui/index.js';
import { useJobs } from '../../hooks/useJobs.js';
import { DetentionControl } from '../detention/DetentionControl.js';

export function JobCard() {
  const navigation = useNavigation();
  const { jobs, activeJob, startJob } = useJobs();
  const job = activeJob ?? listPlannedJobs(jobs)[0];
  if (!job) {
    return (
      <Card>
        <ListRow icon="cube-outline" title="No active job" />
        <Button
          label="Start a job"
          variant="secondary"
          onPress={() => navigation.navigate('NewJob')}
        />
      </Card>
    );
  }
  const openJob = () => navigation.navigate('Job', { jobId: job.id });
  return (
    <Card>
      <ListRow
        icon="cube-outline"
        title={formatJobRoute(job)}
        subtitle={joinDetails([activeJob ? 'Active job' : 'Next job', job.ref])}
        onPress={openJob}
      />
      {activeJob ? (
        <DetentionControl job={job} />
      ) : (
        <Button
          label="Start this job"
          variant="secondary"
          onPress={() => startJob(job).then(openJob)}
        />
      )}
    </Card>
  );
}
