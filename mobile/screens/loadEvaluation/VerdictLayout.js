import { formatMoney } from '@haulworthy/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Icon, Row, Stack } from '../../components/ui/index.js';
import { SPACING, useTheme } from '../../styles/theme.js';
import { getVerdictTone } from './tones.js';

// The header does not scroll, so from this scale on it uses smaller text styles.
const LARGE_FONT_SCALE = 1.4;

const VERDICTS = {
  take: { title: 'Take it', icon: 'thumbs-up' },
  negotiate: { title: 'Negotiate', icon: 'chatbubbles' },
  decline: { title: 'Decline', icon: 'thumbs-down' },
};

const DECLINE_MESSAGES = {
  broker: 'The broker has serious warning signs.',
  hours: 'The trip does not fit your hours.',
  pay: 'The rate is far too low.',
};

function formatAdvice({ verdict, askRate, needsCheck, answers }, currency) {
  if (verdict === 'negotiate') {
    const rate = formatMoney(askRate, currency, 0);
    return needsCheck ? `Ask for at least ${rate}, and check the warnings.` : `Ask for ${rate}.`;
  }
  if (verdict === 'take') {
    return needsCheck ? 'Check the warnings first.' : 'It pays, and you can make it legally.';
  }
  return Object.entries(DECLINE_MESSAGES).find(([name]) => answers[name]?.verdict === verdict)[1];
}

/** Keeps the verdict in view above the screen in `children`, so that each edit shows its effect. */
export function VerdictLayout({ evaluation, currency, isPlanning, children }) {
  const { colors } = useTheme();
  const { title, icon } = VERDICTS[evaluation.verdict];
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const tone = getVerdictTone(evaluation);
  return (
    <Stack gap="none" fill>
      <Row
        gap="lg"
        accessible
        aria-live="polite"
        style={[styles.header, { backgroundColor: colors[`${tone}Surface`] }]}
      >
        <Icon name={icon} size={40} color={tone} />
        <Stack gap="none" fill>
          <AppText variant={isTextLarge ? 'title' : 'display'} color={tone}>
            {title}
          </AppText>
          <AppText variant={isTextLarge ? 'badge' : 'label'}>
            {isPlanning ? 'Updating…' : formatAdvice(evaluation, currency)}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
