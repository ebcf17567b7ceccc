import { WARNING_LAMPS } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Icon, Row, Stack } from '../../components/ui/index.js';
import { TONE_ICONS } from '../../components/ui/toneIcons.js';
import { URGENCY_TONES } from './describeHealth.js';

function LampBadges({ lamps }) {
  if (lamps.length === 0) return <Badge label="No warning lamps" icon="bulb-outline" />;
  return (
    <Row wrap>
      {Object.entries(WARNING_LAMPS)
        .filter(([lamp]) => lamps.includes(lamp))
        .map(([lamp, { label, urgency }]) => (
          <Badge key={lamp} label={`${label} lamp`} tone={URGENCY_TONES[urgency]} icon="bulb" />
        ))}
    </Row>
  );
}

/** `health` is a result of `describeHealth`. `lamps` is undefined if the vehicle reported none. */
export function VerdictCard({ health: { title, tone, message }, lamps }) {
  return (
    <Card>
      <Stack gap="xs" accessible aria-live="polite" aria-label={`${title}. ${message}`}>
        <Row>
          <Icon name={TONE_ICONS[tone]} size={34} color={tone} />
          <AppText variant="display" color={tone} style={styles.title}>
            {title}
          </AppText>
        </Row>
        <AppText>{message}</AppText>
      </Stack>
      {lamps && <LampBadges lamps={lamps} />}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
