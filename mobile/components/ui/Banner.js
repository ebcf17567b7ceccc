import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Stack } from './layout.js';
import { TONE_ICONS } from './toneIcons.js';
import { Touchable } from './Touchable.js';

/** A message on a tinted surface. With `onPress`, it leads to what the message is about. */
export function Banner({ title, message, tone = 'primary', icon = TONE_ICONS[tone], onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Icon name={icon} color={tone} />
      <Stack gap="none" fill>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </Stack>
      {onPress && <Icon name="chevron-forward" size={20} color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
