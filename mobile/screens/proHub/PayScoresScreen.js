import { describePayScore, formatCount, joinDetails } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Badge, Button, Card, EmptyState, ListRow } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { usePayScores } from '../../hooks/usePayScores.js';
import { FleetGate } from '../fleet/FleetGate.js';

function BrokerCard({ broker: { mc, name, jobCount, payScore } }) {
  const navigation = useNavigation();
  const { score, averageDaysToPay } = payScore;
  const hasScore = score !== undefined;
  const facts = [
    formatCount(jobCount, 'job'),
    averageDaysToPay !== undefined && `Pays in ${formatCount(averageDaysToPay, 'day')}`,
  ];
  return (
    <Card onPress={() => navigation.navigate('BrokerCheck', { mc })}>
      <ListRow
        title={name ?? `MC ${mc}`}
        subtitle={joinDetails(facts)}
        trailing={
          hasScore && (
            <AppText variant="title">
              {score}
              <AppText color="muted">/100</AppText>
            </AppText>
          )
        }
      >
        {hasScore ? <Badge {...describePayScore(score)} /> : <Badge label="Too few ratings" />}
      </ListRow>
    </Card>
  );
}

function BrokerList() {
  const navigation = useNavigation();
  const { query, items } = usePayScores();
  return (
    <PagedListScreen
      query={query}
      items={items}
      keyExtractor={({ mc }) => mc}
      renderItem={(broker) => <BrokerCard broker={broker} />}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title="No brokers to score"
          message="Scores cover US brokers. One appears here when a fleet job has its MC number."
        />
      }
      footer={
        <Button
          label="Check a broker"
          icon="search"
          onPress={() => navigation.navigate('BrokerCheck')}
        />
      }
    />
  );
}

export function PayScoresScreen() {
  return (
    <FleetGate>
      <BrokerList />
    </FleetGate>
  );
}
