import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText, Stack } from '../ui/index.js';

/** A bold label above an input, and the input's error or hint below it. */
export function Field({ label, hint, error, children }) {
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

export function useInputStyle(error) {
  const { colors } = useTheme();
  const borderColor = error ? colors.danger : colors.inputBorder;
  return [styles.input, { backgroundColor: colors.card, borderColor }];
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});
