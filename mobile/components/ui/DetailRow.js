import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';
import { AppText } from './AppText.js';

/** A label and its value. Renders nothing without a value. */
export function DetailRow({ label, value, color }) {
  if (!value && value !== 0) return null;
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="muted" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="label" color={color} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
