import { assessBroker } from '@haulworthy/domain';
import { useRef, useState } from 'react';
import {
  AppText,
  Badge,
  Button,
  Card,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui/index.js';
import { useClockResult } from '../../hooks/useClockSelector.js';
import { ContactCard } from './ContactCard.js';
import { FactList } from './FactList.js';
import { FirmSummary } from './FirmSummary.js';
import { FmcsaLink } from './FmcsaLink.js';
import { BrokerOfferCard, BrokerOfferDialog } from './OfferCheck.js';
import { PayScoreCard } from './PayScoreCard.js';

const SOUND_MESSAGE =
  'FMCSA’s record cannot tell who contacted you. Compare the offer before you book.';
const SEVERITY_BADGES = {
  high: { tone: 'danger', label: 'Serious' },
  medium: { tone: 'warning', label: 'Check' },
};

function SignalCard({ signal: { severity, title, fact, advice } }) {
  return (
    <Card accessible>
      <Stack gap="xs">
        <Badge {...SEVERITY_BADGES[severity]} />
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="muted">
          {fact}
        </AppText>
        <AppText>{advice}</AppText>
      </Stack>
    </Card>
  );
}

export function BrokerReport({ broker, query }) {
  const { mc, snapshot, payScore } = broker;
  const scrollRef = useRef();
  const [offer, setOffer] = useState();
  const [isEditingOffer, setIsEditingOffer] = useState(false);
  const { verdict, tone, title, signals, facts } = useClockResult((now) =>
    assessBroker(broker, { now, offer }),
  );
  const message = verdict === 'sound' && !offer ? SOUND_MESSAGE : undefined;

  function showComparison(values) {
    setOffer(values);
    scrollRef.current.scrollTo({ y: 0 });
  }

  const footer = snapshot && (
    <Button label="Compare an offer" onPress={() => setIsEditingOffer(true)} />
  );
  return (
    <Screen footer={footer} scrollRef={scrollRef}>
      <QueryState query={query} />
      <FirmSummary
        record={broker}
        summary={{ tone, title, message }}
        numbers={snapshot ? [`MC ${mc}`, `USDOT ${snapshot.dotNumber}`] : [`MC ${mc}`]}
      />
      {offer && <BrokerOfferCard offer={offer} snapshot={snapshot} />}
      {signals.map((signal) => (
        <SignalCard key={signal.fact} signal={signal} />
      ))}
      <PayScoreCard payScore={payScore} />
      {facts.length > 0 && (
        <Card title="On file with FMCSA">
          <FactList facts={facts} snapshotDate={snapshot.asOf} />
        </Card>
      )}
      {snapshot && <ContactCard registration={snapshot.registration} />}
      <FmcsaLink kind="mc" digits={mc} />
      {isEditingOffer && (
        <BrokerOfferDialog
          offer={offer}
          onSubmit={showComparison}
          onClose={() => setIsEditingOffer(false)}
        />
      )}
    </Screen>
  );
}
