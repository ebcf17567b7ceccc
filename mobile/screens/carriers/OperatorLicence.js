import { formatDate } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  DetailRow,
  ListRow,
  Screen,
} from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useOperatorLicence } from '../../hooks/useOperatorLicence.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';

const REGISTERS = [
  {
    title: 'UK operator register',
    subtitle: 'Look up a licence on GOV.UK',
    url: 'https://www.gov.uk/find-vehicle-operators',
  },
  {
    title: 'EU national registers',
    subtitle: 'Each country keeps its own',
    url: 'https://ec.europa.eu/transport/modes/road/rules-governing-access-profession/european-register-road-transport-undertakings-erru_en',
  },
];

function LicenceDetails({ licence: { number, continuationDate } }) {
  const { settings } = useSettings();
  const isOverdue = continuationDate < useToday();
  return (
    <>
      <AppText variant="display" selectable>
        {number}
      </AppText>
      <DetailRow label="Continuation date" value={formatDate(continuationDate, settings)} />
      {isOverdue ? (
        <Badge tone="danger" label="Continuation is overdue" />
      ) : (
        <Badge tone="success" icon="calendar-outline" label="In your calendar" />
      )}
    </>
  );
}

export function OperatorLicence() {
  const navigation = useNavigation();
  const { licence } = useOperatorLicence();
  const { openUrl } = useLinks();
  const footer = (
    <Button
      label={licence ? 'Edit licence' : 'Add licence'}
      onPress={() => navigation.navigate('OperatorLicenceForm')}
    />
  );
  return (
    <Screen footer={footer}>
      <Card title="Operator licence">
        {licence ? (
          <LicenceDetails licence={licence} />
        ) : (
          <AppText color="muted">
            Keep your O-licence number to hand, and get a reminder before it must be continued.
          </AppText>
        )}
      </Card>
      <Card title="Check the official register">
        <Banner message="Live checks and change alerts cover the US only." />
        {REGISTERS.map(({ url, ...text }) => (
          <ListRow key={url} {...text} icon="open-outline" onPress={() => openUrl(url)} />
        ))}
      </Card>
    </Screen>
  );
}
