import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';

const MIN_FIELD_WIDTH = 135;

/** Short fields side by side. They stack when the text is too large for that. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
