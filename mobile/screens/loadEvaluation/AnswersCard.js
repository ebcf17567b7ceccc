import { getErrorMessage } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../components/ui/index.js';
import { TONE_ICONS } from '../../components/ui/toneIcons.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useSettings } from '../../hooks/useSettings.js';
import { getVerdictTone } from './tones.js';

const BROKER_QUESTION = 'Is the broker sound?';

function AnswerRow({ answer, onPress }) {
  const tone = getVerdictTone(answer);
  return (
    <ListRow
      icon={TONE_ICONS[tone]}
      iconColor={tone}
      title={answer.title}
      subtitle={answer.message}
      onPress={onPress}
    />
  );
}

function BrokerRow({ mc, answer, query, onEdit }) {
  const navigation = useNavigation();
  const { hasTier } = useEntitlement();
  if (answer) {
    return <AnswerRow answer={answer} onPress={() => navigation.navigate('BrokerCheck', { mc })} />;
  }
  if (!hasTier('pro')) {
    return (
      <ListRow
        icon="lock-closed"
        iconColor={mc ? 'warning' : 'muted'}
        title={BROKER_QUESTION}
        subtitle="Pro checks its authority, bond and pay record."
        onPress={() => navigation.navigate('Paywall', { tier: 'pro' })}
      />
    );
  }
  if (!mc) {
    return (
      <ListRow
        icon="help-circle"
        iconColor="muted"
        title={BROKER_QUESTION}
        subtitle="Add the MC number to check."
        onPress={onEdit}
      />
    );
  }
  if (!query.isError) {
    return <ListRow icon="hourglass-outline" iconColor="muted" title="Checking the broker…" />;
  }
  return (
    <ListRow
      icon={TONE_ICONS.warning}
      iconColor="warning"
      title="Broker not checked"
      subtitle={getErrorMessage(query.error)}
      onPress={() => query.refetch()}
    />
  );
}

/** The reasons for the verdict. Each leads to what would change it. */
export function AnswersCard({ offer, answers, brokerQuery, onEdit }) {
  const navigation = useNavigation();
  const { region } = useSettings().settings;
  const editPay = () =>
    answers.pay.needsCheck ? navigation.navigate('CostProfile') : onEdit('rate');
  return (
    <Card>
      <AnswerRow answer={answers.pay} onPress={editPay} />
      <AnswerRow answer={answers.hours} onPress={() => onEdit('drop')} />
      {region === 'US' && (
        <BrokerRow
          mc={offer.brokerMc}
          answer={answers.broker}
          query={brokerQuery}
          onEdit={() => onEdit('broker')}
        />
      )}
    </Card>
  );
}
