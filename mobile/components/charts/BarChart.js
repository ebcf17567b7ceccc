import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../styles/theme.js';
import { AppText, Row, Stack } from '../ui/index.js';

/** Returns the range that the bars of one chart share. It always includes zero. */
export const getBarScale = (values) => ({
  min: Math.min(0, ...values),
  max: Math.max(0, ...values),
});

/** A labelled bar from zero to `value`. `text` is the value as the user reads it. */
export function Bar({ label, value, text, scale, tone = value < 0 ? 'danger' : 'primary' }) {
  const { colors } = useTheme();
  const toPercent = (length) => `${(100 * length) / (scale.max - scale.min || 1)}%`;
  const barStyle = {
    left: toPercent(Math.min(value, 0) - scale.min),
    width: toPercent(Math.abs(value)),
    backgroundColor: colors[tone],
  };
  return (
    <Stack gap="xs" accessible aria-label={`${label}: ${text}`}>
      <Row wrap spread gap="xs">
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="label">{text}</AppText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.mutedSurface }]}>
        <View style={[styles.bar, barStyle]} />
      </View>
    </Stack>
  );
}

/** Horizontal bars, which keep their labels readable at any text size. `bars` are props of Bar. */
export function BarChart({ bars }) {
  const scale = getBarScale(bars.map(({ value }) => value));
  return (
    <Stack>
      {bars.map((bar, index) => (
        <Bar key={index} scale={scale} {...bar} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  bar: { height: SPACING.md, borderRadius: SPACING.xs },
});
