import { formatDayTime } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { AppText, Stack } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { CARD_SHADOW, RADIUS, SPACING, useTheme } from '../../styles/theme.js';

export function MessageBubble({ message: { body, sentAt, isOwn }, otherName }) {
  const { colors } = useTheme();
  const { settings } = useSettings();
  const time = formatDayTime(sentAt, settings);
  const sideStyle = isOwn
    ? { alignSelf: 'flex-end', backgroundColor: colors.primarySurface }
    : { alignSelf: 'flex-start', backgroundColor: colors.card };
  return (
    <Stack
      gap="xs"
      accessible
      aria-label={`${isOwn ? 'You' : otherName}, ${time}: ${body}`}
      style={[styles.bubble, sideStyle]}
    >
      <AppText selectable>{body}</AppText>
      <AppText variant="caption" color="muted">
        {time}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
});
