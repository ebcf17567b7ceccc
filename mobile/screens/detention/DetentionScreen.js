import { formatDate, formatJobRoute, joinDetails } from '@haulworthy/domain';
import { orderBy } from 'es-toolkit';
import {
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  QueryState,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useRecordRange } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeSession } from './describeSession.js';
import { DetentionButton, DetentionClockLink } from './DetentionControl.js';

function SessionRow({ session, region, onPress }) {
  if (!session.departAt) {
    return (
      <Card>
        <DetentionClockLink session={session} />
      </Card>
    );
  }
  const { badge, amount, duration } = describeSession(session);
  const date = formatDate(session.arriveAt, { region, timeZone: session.timeZone });
  return (
    <Card onPress={onPress}>
      <ListRow
        title={session.facility}
        subtitle={joinDetails([date, duration])}
        trailing={<AppText variant="label">{amount}</AppText>}
      >
        <Badge {...badge} />
      </ListRow>
    </Card>
  );
}

export function DetentionScreen({ navigation }) {
  const { region } = useSettings().settings;
  const { activeJob } = useJobs();
  // Without Pro, a new job would not get a clock.
  const showsJob = useEntitlement().hasTier('pro') || Boolean(activeJob);
  const { sessions } = useDetentionSessions();
  const query = useRecordRange('detentionSessions');

  const header = (
    <>
      <UpgradeBanner tier="pro" />
      {showsJob && (
        <ListRow
          icon="cube-outline"
          iconColor="muted"
          title={activeJob ? formatJobRoute(activeJob) : 'No active job'}
          subtitle={activeJob ? 'Active job' : 'Start one to use the clock.'}
        />
      )}
    </>
  );
  const footer = activeJob ? (
    <DetentionButton job={activeJob} startVariant="primary" />
  ) : (
    <Button label="Start a job" onPress={() => navigation.navigate('NewJob')} />
  );
  return (
    <ListScreen
      items={orderBy(sessions, ['arriveAt'], ['desc'])}
      header={header}
      renderItem={(session) => (
        <SessionRow
          session={session}
          region={region}
          onPress={() => navigation.navigate('DetentionSession', { sessionId: session.id })}
        />
      )}
      empty={
        query.isSuccess ? (
          <EmptyState
            icon="hourglass-outline"
            title="Get paid for waiting"
            message="Start the clock when you arrive. Your time and position become the proof for a claim."
          />
        ) : null
      }
      ListFooterComponent={<QueryState query={query} />}
      footer={showsJob && footer}
    />
  );
}
