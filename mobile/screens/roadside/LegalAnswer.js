import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Stack, Touchable } from '../../components/ui/index.js';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';

const QUESTION = 'Am I legal to drive today?';

export const LEGAL_APPEARANCES = {
  failing: { tone: 'danger', icon: 'close-circle', checkLabel: 'Fix before you drive' },
  unconfirmed: { tone: 'warning', icon: 'help-circle', checkLabel: 'To confirm' },
  legal: { tone: 'success', icon: 'checkmark-circle', checkLabel: 'In order' },
};

/** Returns the props of LegalAnswer for the result of `checkLegalStatus`. */
export function describeLegalStatus({ status, checks }) {
  const count = checks.filter((check) => check.status === status).length;
  const answers = {
    failing: `No: ${count} to fix`,
    unconfirmed: `Unconfirmed: ${count} to check`,
    legal: 'Yes, by your records',
  };
  const { tone, icon } = LEGAL_APPEARANCES[status];
  return { answer: answers[status], tone, icon };
}

export function LegalAnswer({ answer, tone, icon, onPress, style }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${QUESTION} ${answer}`}
      onPress={onPress}
      style={[styles.answer, { backgroundColor: colors[`${tone}Surface`] }, style]}
    >
      <Icon name={icon} size={26} color={tone} />
      <Stack gap="none" fill>
        <AppText variant="caption">{QUESTION}</AppText>
        <AppText variant="heading" color={tone}>
          {answer}
        </AppText>
      </Stack>
      {onPress && <Icon name="chevron-forward" size={20} color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
