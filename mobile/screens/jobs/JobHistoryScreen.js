import {
  calculateJobTotals,
  formatCount,
  formatCurrencyTotals,
  formatDate,
  getJobPeriod,
  listClosedJobs,
  toDateTime,
  toOptions,
} from '@haulworthy/domain';
import { useState } from 'react';
import { ProfitFigure } from '../../components/figures.js';
import {
  Banner,
  Button,
  Card,
  Chips,
  DetailRow,
  EmptyState,
  ListScreen,
  PeriodStepper,
  QueryState,
  Row,
} from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useJobHistoryQuery } from '../../hooks/useJobHistoryQuery.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useJobsExport } from '../../hooks/useJobsExport.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { JobRow } from './JobRow.js';

const UNIT_OPTIONS = toOptions({ week: 'Week', month: 'Month' });

const formatPeriod = (unit, { from }, settings) =>
  unit === 'week'
    ? `Week of ${formatDate(from, settings)}`
    : toDateTime(from, settings.timeZone).toFormat('LLLL yyyy');

function TotalsCard({ jobs, sessions }) {
  const totals = calculateJobTotals(jobs, sessions);
  return (
    <Card>
      {totals.profit.map(({ amount, currency }) => (
        <ProfitFigure key={currency} profit={amount} currency={currency} />
      ))}
      <DetailRow label="Jobs" value={jobs.length} />
      <DetailRow label="Revenue" value={formatCurrencyTotals(totals.revenue)} />
      <DetailRow label="Costs" value={formatCurrencyTotals(totals.costs)} />
      <DetailRow label="Detention paid on top" value={formatCurrencyTotals(totals.paidClaims)} />
      {totals.unpricedCount > 0 && (
        <Banner
          tone="warning"
          message={`Leaves out ${formatCount(totals.unpricedCount, 'job')} with no rate.`}
        />
      )}
      {totals.uncostedCount > 0 && (
        <Banner
          tone="warning"
          message={`Includes ${formatCount(totals.uncostedCount, 'job')} with no costs entered.`}
        />
      )}
    </Card>
  );
}

export function JobHistoryScreen({ navigation }) {
  const { settings } = useSettings();
  const { jobs } = useJobs();
  const { sessions } = useDetentionSessions();
  const exportJobs = useJobsExport();
  // A job is stored under the month of its creation, and can close in any later one.
  const query = useJobHistoryQuery();
  const [{ unit, offset }, setSelection] = useState({ unit: 'week', offset: 0 });
  const period = getJobPeriod({ unit, offset, now: useToday(), timeZone: settings.timeZone });
  const periodName = formatPeriod(unit, period, settings);
  const periodJobs = query.isSuccess ? listClosedJobs(jobs, period) : [];

  const header = (
    <>
      <Row spread wrap>
        <Chips
          label="Period"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(nextUnit) => setSelection({ unit: nextUnit, offset: 0 })}
        />
        <Button label="Export all" variant="text" onPress={() => exportJobs('All jobs')} />
      </Row>
      <PeriodStepper
        title={periodName}
        unit={unit}
        offset={offset}
        onChange={(nextOffset) => setSelection({ unit, offset: nextOffset })}
      />
      {periodJobs.length > 0 && <TotalsCard jobs={periodJobs} sessions={sessions} />}
    </>
  );
  return (
    <ListScreen
      items={periodJobs}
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
        !query.isSuccess ? (
          <QueryState query={query} />
        ) : (
          <EmptyState
            icon="stats-chart-outline"
            title={`No jobs closed in this ${unit}`}
            message="A job counts here once you close it."
          />
        )
      }
      footer={
        <Button
          label={`Export ${unit} as CSV`}
          icon="share-outline"
          disabled={periodJobs.length === 0}
          onPress={() => exportJobs(`Jobs ${periodName}`, period)}
        />
      }
    />
  );
}
