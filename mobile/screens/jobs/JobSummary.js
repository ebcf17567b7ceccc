import {
  calculateJobProfit,
  calculateProfitPerHour,
  formatCurrencyTotals,
  formatDate,
  formatJobBroker,
  formatJobRoute,
  joinDetails,
  sumPaidClaims,
} from '@haulworthy/domain';
import { MoneyRow, ProfitFigure } from '../../components/figures.js';
import { AppText, Card, DetailRow, Stack } from '../../components/ui/index.js';
import { JobBadges } from './JobBadges.js';

function getProfitLabel(job, costs) {
  if (!costs) return 'Before costs';
  return job.state === 'closed' ? 'Profit' : 'Expected profit';
}

/** What a job is and what it pays. `sessions` are its detention sessions. */
export function JobSummary({ job, vehicle, sessions, onDutyMinutes, settings }) {
  const { currency } = job;
  const { revenue, costs, profit } = calculateJobProfit(job);
  const details = joinDetails([job.ref, formatJobBroker(job), vehicle?.reg]);
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="heading" role="heading">
          {formatJobRoute(job)}
        </AppText>
        {details ? (
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        ) : null}
      </Stack>
      <JobBadges job={job} />
      {profit ? (
        <ProfitFigure label={getProfitLabel(job, costs)} profit={profit} currency={currency} />
      ) : (
        <AppText color="muted">Without a rate, this job is left out of your totals.</AppText>
      )}
      {job.state === 'closed' && (
        <MoneyRow
          label="Per hour on duty"
          amount={calculateProfitPerHour(profit, onDutyMinutes)}
          currency={currency}
        />
      )}
      <DetailRow
        label="Detention paid on top"
        value={formatCurrencyTotals(sumPaidClaims(sessions))}
        color="success"
      />
      <MoneyRow
        label={job.isCancelled ? 'Cancellation fee' : 'Rate'}
        amount={revenue}
        currency={currency}
      />
      <MoneyRow label="Costs" amount={costs} currency={currency} />
      <DetailRow label="Paid on" value={job.paidOn && formatDate(job.paidOn, settings)} />
    </Card>
  );
}
