import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, Stack } from '../../components/ui/index.js';
import { useLegalStatus } from '../../hooks/useLegalStatus.js';
import { SPACING } from '../../styles/theme.js';
import { describeLegalStatus, LegalAnswer } from './LegalAnswer.js';
import { LegalCheckRow } from './LegalCheckRow.js';
import { SetupSteps } from './SetupSteps.js';
import { useSetupSteps } from './useSetupSteps.js';

// Few enough to keep the duty status buttons on the first screen of a small phone.
const MAX_ROW_COUNTS = { failing: 2, unconfirmed: 1, legal: 0 };
const SETUP_ANSWER = { answer: 'Let’s find out', tone: 'primary', icon: 'flag' };

/** Home's answer to "Am I legal to drive today?", and its way into roadside mode. */
export function LegalCard() {
  const navigation = useNavigation();
  const { status, checks } = useLegalStatus();
  const { steps, isNewAccount } = useSetupSteps();
  const needsSetup = isNewAccount && status !== 'failing';
  const rows = checks
    .filter((check) => check.status === status)
    .slice(0, MAX_ROW_COUNTS[status])
    .map((check) => <LegalCheckRow key={check.id} check={check} />);
  return (
    <Card style={styles.card}>
      <LegalAnswer
        {...(needsSetup ? SETUP_ANSWER : describeLegalStatus({ status, checks }))}
        onPress={() => navigation.navigate('LegalStatus')}
        style={styles.answer}
      />
      <Stack gap="sm" style={styles.body}>
        {needsSetup ? <SetupSteps steps={steps} /> : rows}
        <Button
          label="Roadside mode"
          icon="shield-checkmark-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Roadside')}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  answer: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
