import {
  formatCount,
  formatCurrencyTotals,
  formatJobRoute,
  formatMoney,
  isClaimUnsent,
  listBrokerDebts,
  listReceivables,
  omitDuplicateSessions,
  sumByCurrency,
} from '@haulworthy/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Figure } from '../../components/figures.js';
import {
  AppText,
  Badge,
  Banner,
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  QueryScreen,
  Row,
} from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useJobHistoryQuery } from '../../hooks/useJobHistoryQuery.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { SPACING } from '../../styles/theme.js';

// Most freight is paid on 30-day terms.
const LATE_AGE_DAYS = 30;

function BrokerHeading({ debt }) {
  const name = debt.brokerName ?? (debt.brokerMc ? `MC ${debt.brokerMc}` : 'No broker named');
  const total = formatCurrencyTotals(debt.totals);
  return (
    <Row
      spread
      wrap
      accessible
      role="heading"
      aria-label={`${name}: ${total}`}
      style={styles.heading}
    >
      <AppText variant="heading" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="heading">{total}</AppText>
    </Row>
  );
}

function ReceivableRow({ receivable, onPress }) {
  const { job, session, amount, currency, ageDays } = receivable;
  const isLate = ageDays > LATE_AGE_DAYS;
  return (
    <Card onPress={onPress}>
      <ListRow
        title={session ? `Detention at ${session.facility}` : formatJobRoute(job)}
        subtitle={job?.ref}
        trailing={<AppText variant="label">{formatMoney(amount, currency)}</AppText>}
      >
        <Badge
          label={ageDays === 0 ? 'Owed since today' : `Owed for ${formatCount(ageDays, 'day')}`}
          tone={isLate ? 'danger' : 'muted'}
          icon={isLate ? 'alert-circle' : 'time-outline'}
        />
      </ListRow>
    </Card>
  );
}

function DebtList({ navigation }) {
  const { timeZone } = useSettings().settings;
  const { jobs } = useJobs();
  const { sessions } = useDetentionSessions();
  const today = useToday();
  const receivables = useMemo(() => listReceivables(jobs, sessions), [jobs, sessions]);
  const rows = useMemo(
    () =>
      listBrokerDebts(receivables, { today, timeZone }).flatMap((debt) => [
        debt,
        ...debt.receivables,
      ]),
    [receivables, today, timeZone],
  );
  const unsentClaimCount = omitDuplicateSessions(sessions).filter(isClaimUnsent).length;

  const openReceivable = ({ id, kind }) =>
    kind === 'claim'
      ? navigation.navigate('DetentionSession', { sessionId: id })
      : navigation.navigate('Job', { jobId: id });

  const header = (
    <>
      {receivables.length > 0 && (
        <Card>
          <Figure label="Owed to you" value={formatCurrencyTotals(sumByCurrency(receivables))} />
        </Card>
      )}
      {unsentClaimCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unsentClaimCount, 'detention claim')} not sent yet`}
          onPress={() => navigation.navigate('Detention')}
        />
      )}
    </>
  );
  return (
    <ListScreen
      items={rows}
      header={header}
      getItemType={(row) => (row.receivables ? 'broker' : 'receivable')}
      renderItem={(row) =>
        row.receivables ? (
          <BrokerHeading debt={row} />
        ) : (
          <ReceivableRow receivable={row} onPress={() => openReceivable(row)} />
        )
      }
      empty={
        <EmptyState
          icon="cash-outline"
          title="Nothing owed to you"
          message="Closed jobs and sent claims stay here until you mark them paid."
        />
      }
    />
  );
}

export function MoneyOwedScreen({ navigation }) {
  const query = useJobHistoryQuery();
  if (query.isSuccess) return <DebtList navigation={navigation} />;
  return <QueryScreen query={query} />;
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm }, name: { flexShrink: 1 } });
