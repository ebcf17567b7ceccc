import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onSolid' },
  secondary: { background: 'primarySurface', foreground: 'primary' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  text: { foreground: 'primary' },
  disabled: { background: 'mutedSurface', foreground: 'muted' },
};

/** While an async `onPress` runs, the button ignores presses. If it rejects, a toast says why. */
export function Button({ label, icon, variant = 'primary', disabled, onPress, style, ...props }) {
  const { colors } = useTheme();
  const { run, isRunning } = useAction(onPress);
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={() => run()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isRunning && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isRunning && !isLargeText ? (
        <Icon name={icon} size={22} color={foreground} />
      ) : null}
      <AppText variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
