import { FAULT_URGENCY_LABELS, joinDetails } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Badge, Button, Card, Row, Stack } from '../../components/ui/index.js';
import { URGENCY_TONES } from './describeHealth.js';

export function FaultCard({ fault: { code, system, meaning, urgency, part }, isStale }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="heading">{meaning}</AppText>
        <AppText variant="caption" color="muted" selectable>
          {joinDetails([code, system, isStale && 'Out of date'])}
        </AppText>
      </Stack>
      <Row wrap spread>
        <Stack>
          <Badge label={FAULT_URGENCY_LABELS[urgency]} tone={URGENCY_TONES[urgency]} />
        </Stack>
        <Button
          label="Find parts"
          aria-label={`Find parts for ${code}`}
          icon="construct-outline"
          variant="secondary"
          onPress={() => navigation.navigate('PartsFinder', { term: part })}
        />
      </Row>
    </Card>
  );
}
