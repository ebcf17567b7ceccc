import {
  formatCurrencyTotals,
  listClosedJobs,
  listPlannedJobs,
  listReceivables,
  sumByCurrency,
} from '@haulworthy/domain';
import { useMemo } from 'react';
import { Button, Card, EmptyState, ListRow, ListScreen } from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useJobHistoryQuery } from '../../hooks/useJobHistoryQuery.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useSettings } from '../../hooks/useSettings.js';
import { JobRow } from './JobRow.js';

const RECENT_JOB_COUNT = 20;

export function JobsScreen({ navigation }) {
  const { settings } = useSettings();
  const { jobs, activeJob } = useJobs();
  const { sessions } = useDetentionSessions();
  const query = useJobHistoryQuery();
  const listedJobs = useMemo(
    () =>
      [
        activeJob,
        ...listPlannedJobs(jobs),
        ...listClosedJobs(jobs).slice(0, RECENT_JOB_COUNT),
      ].filter(Boolean),
    [activeJob, jobs],
  );
  const amountOwed = formatCurrencyTotals(sumByCurrency(listReceivables(jobs, sessions)));
  const owedTitle = amountOwed ? `${amountOwed} owed to you` : 'Nothing owed to you';

  const header = jobs.length > 0 && (
    <Card>
      <ListRow
        icon="cash-outline"
        title={query.isSuccess ? owedTitle : 'Money owed'}
        onPress={() => navigation.navigate('MoneyOwed')}
      />
      <ListRow
        icon="stats-chart-outline"
        title="History and totals"
        onPress={() => navigation.navigate('JobHistory')}
      />
    </Card>
  );
  return (
    <ListScreen
      items={listedJobs}
      header={header}
      renderItem={(job) => (
        <JobRow
          job={job}
          sessions={sessions}
          settings={settings}
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
        />
      )}
      empty={
        <EmptyState
          icon="cube-outline"
          title="No jobs yet"
          message="A job keeps a load’s paperwork, hours and costs together, and shows what it paid."
        />
      }
      footer={
        <Button
          label={activeJob ? 'Plan a job' : 'Start a job'}
          icon="add"
          onPress={() => navigation.navigate('NewJob')}
        />
      }
    />
  );
}
