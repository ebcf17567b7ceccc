import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../styles/theme.js';

export function ProgressBar({ label, fraction, tone = 'primary' }) {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.mutedSurface }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 10, borderRadius: RADIUS.round } });
