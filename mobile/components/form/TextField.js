import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { FONTS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText, IconButton, Row } from '../ui/index.js';
import { Field, useInputStyle } from './Field.js';

/** A labelled input outside a form, such as a search box. Other props go to TextInput. */
export function TextBox({ label, hint, error, unit, trailing, ...inputProps }) {
  const { colors, scheme } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <Row style={useInputStyle(error)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {unit ? <AppText color="muted">{unit}</AppText> : trailing}
      </Row>
    </Field>
  );
}

export function TextField({ name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextBox
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Holds the text as typed. The schema's `defineNumber` or `defineMoney` field reads it. */
export function NumberField(props) {
  return <TextField keyboardType="decimal-pad" {...props} />;
}

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide password' : 'Show password'}
      color="muted"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
  multiline: { minHeight: 92, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
