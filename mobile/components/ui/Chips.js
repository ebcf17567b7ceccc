import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './layout.js';
import { Touchable } from './Touchable.js';

// How much of the previous chip stays visible beside the selected one.
const SCROLL_MARGIN = 80;

export function Chip({ label, isSelected, role = 'radio', onPress, onLayout }) {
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
      onLayout={onLayout}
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
  const scrollViewRef = useRef();

  // A chip is laid out at the start, and again when its tick appears.
  function revealIfSelected(option, { x }) {
    if (option.value === value)
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x - SCROLL_MARGIN) });
  }

  const chips = (
    <Row wrap={!scrolls} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => revealIfSelected(option, nativeEvent.layout)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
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
