import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';

/** Children in a column. `gap` is a key of SPACING; `fill` takes the free space of the parent. */
export function Stack({ gap = 'md', fill, style, ...props }) {
  return <View style={[{ gap: SPACING[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
