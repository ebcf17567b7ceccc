import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TEXT_VARIANTS, useTheme } from '../../styles/theme.js';
import { AppText, Icon, Row } from '../ui/index.js';
import { Field, useInputStyle } from './Field.js';

const renderOption = (option, isSelected) => (
  <Row
    accessible
    role="menuitem"
    aria-label={option.label}
    aria-selected={isSelected}
    style={styles.option}
  >
    <AppText style={styles.optionLabel}>{option.label}</AppText>
    {isSelected && <Icon name="checkmark" color="primary" />}
  </Row>
);

/** A labelled dropdown outside a form, such as a filter. `options` are `{ value, label }`. */
export function SelectBox({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder = 'Choose',
}) {
  const { colors } = useTheme();
  const dropdownRef = useRef();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      {/* The dropdown takes no role, so this view is what a screen reader operates. */}
      <View
        accessible
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedLabel}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => dropdownRef.current.open()}
      >
        <Dropdown
          ref={dropdownRef}
          data={options}
          labelField="label"
          valueField="value"
          value={value}
          placeholder={placeholder}
          onChange={(option) => onChange(option.value)}
          autoScroll={false}
          inverted={false}
          flatListProps={{ initialNumToRender: 30 }}
          renderItem={renderOption}
          renderRightIcon={() => <Icon name="chevron-down" size={20} color="muted" />}
          activeColor={colors.primarySurface}
          style={useInputStyle(error)}
          containerStyle={[
            styles.list,
            { backgroundColor: colors.card, borderColor: colors.inputBorder },
          ]}
          selectedTextStyle={[TEXT_VARIANTS.body, { color: colors.text }]}
          placeholderStyle={[TEXT_VARIANTS.body, { color: colors.muted }]}
        />
      </View>
    </Field>
  );
}

export function SelectField({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <SelectBox
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderWidth: 1, borderRadius: RADIUS.input, overflow: 'hidden' },
  option: { minHeight: MIN_TARGET_SIZE, padding: SPACING.md },
  optionLabel: { flex: 1 },
});
