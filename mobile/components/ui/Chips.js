import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './layout.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, isSelected, role = 'radio', onPress }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.inputBorder };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      {isSelected && <Icon name="checkmark" size={18} color="onSolid" />}
      <AppText variant="label" color={isSelected ? 'onSolid' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A choice of one of `options`, each `{ value, label }`. They wrap, or scroll if `scrolls`. */
export function Chips({ label, options, value, onChange, scrolls }) {
  const chips = (
    <Row wrap={!scrolls} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
