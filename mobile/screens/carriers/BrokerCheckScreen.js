import { brokerLookupSchema } from '@haulworthy/domain';
import { orderBy, uniqBy } from 'es-toolkit';
import { FormProvider } from 'react-hook-form';
import { submitForm, TextField, useSchemaForm } from '../../components/form/index.js';
import { AppText, Button, Card, ListRow, QueryScreen, Screen } from '../../components/ui/index.js';
import { useBroker } from '../../hooks/useBroker.js';
import { useJobs } from '../../hooks/useJobs.js';
import { BrokerReport } from './BrokerReport.js';

const RECENT_BROKER_COUNT = 5;

function RecentBrokers({ onSelect }) {
  const { jobs } = useJobs();
  const brokeredJobs = orderBy(
    jobs.filter(({ brokerMc }) => brokerMc),
    ['createdAt'],
    ['desc'],
  );
  const recentJobs = uniqBy(brokeredJobs, ({ brokerMc }) => brokerMc).slice(0, RECENT_BROKER_COUNT);
  if (recentJobs.length === 0) return null;
  return (
    <Card title="From your jobs">
      {recentJobs.map(({ brokerMc, brokerName }) => (
        <ListRow
          key={brokerMc}
          title={brokerName ?? `MC ${brokerMc}`}
          subtitle={brokerName && `MC ${brokerMc}`}
          onPress={() => onSelect(brokerMc)}
        />
      ))}
    </Card>
  );
}

function BrokerSearch({ onSearch }) {
  const form = useSchemaForm(brokerLookupSchema, { number: '' });
  const submitSearch = () => submitForm(form, ({ number }) => onSearch(number));
  return (
    <FormProvider {...form}>
      <Screen footer={<Button label="Check broker" icon="search" onPress={submitSearch} />}>
        <Card title="Check before you book">
          <AppText color="muted">
            A US broker’s authority, bond and warning signs, and how fast it pays.
          </AppText>
          <TextField
            name="number"
            label="MC number"
            hint="For a USDOT number, type USDOT first."
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="search"
            onSubmitEditing={submitSearch}
          />
        </Card>
        <RecentBrokers onSelect={onSearch} />
      </Screen>
    </FormProvider>
  );
}

function BrokerResult({ number }) {
  const query = useBroker(number);
  if (query.data) return <BrokerReport broker={query.data} query={query} />;
  return <QueryScreen query={query} />;
}

/** Shows the broker of the param `mc`, or else a search that opens this screen again with one. */
export function BrokerCheckScreen({ navigation, route }) {
  const number = route.params?.mc;

  function openBroker(mc) {
    // The second tap of a double tap finds this screen already covered.
    if (navigation.isFocused()) navigation.push('BrokerCheck', { mc });
  }

  return number ? (
    <BrokerResult key={number} number={number} />
  ) : (
    <BrokerSearch onSearch={openBroker} />
  );
}
