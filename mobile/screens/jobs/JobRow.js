import {
  calculateJobProfit,
  formatCurrencyTotals,
  formatDay,
  formatJobRoute,
  formatMoney,
  joinDetails,
  sumPaidClaims,
} from '@haulworthy/domain';
import { View } from 'react-native';
import { getProfitColor } from '../../components/figures.js';
import { AppText, Badge, Card, ListRow } from '../../components/ui/index.js';
import { JobBadges } from './JobBadges.js';

function formatJobDay(job, settings) {
  if (job.closedAt) return formatDay(job.closedAt, settings);
  return job.pickupAt && formatDay(job.pickupAt, { ...settings, timeZone: job.pickupTimeZone });
}

function JobAmount({ job }) {
  const { profit, costs } = calculateJobProfit(job);
  if (!profit) return null;
  const profitLabel = job.state === 'closed' ? 'profit' : 'expected';
  return (
    <View>
      <AppText variant="label" align="right" color={costs ? getProfitColor(profit) : 'text'}>
        {formatMoney(profit, job.currency)}
      </AppText>
      <AppText variant="caption" align="right" color="muted">
        {costs ? profitLabel : 'before costs'}
      </AppText>
    </View>
  );
}

/** `sessions` can include the detention sessions of other jobs. */
export function JobRow({ job, sessions, settings, onPress }) {
  const paidClaims = sumPaidClaims(sessions.filter((session) => session.jobId === job.id));
  const details = [formatJobDay(job, settings), job.brokerName ?? job.ref];
  return (
    <Card onPress={onPress}>
      <ListRow
        title={formatJobRoute(job)}
        subtitle={joinDetails(details)}
        trailing={<JobAmount job={job} />}
      />
      <JobBadges job={job}>
        {paidClaims.length > 0 && (
          <Badge
            label={`+ ${formatCurrencyTotals(paidClaims)} detention`}
            tone="success"
            icon="hourglass"
          />
        )}
      </JobBadges>
    </Card>
  );
}
