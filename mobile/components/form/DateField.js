import { formatDate, formatTime, toDateTime, toInstant, toPlainDate } from '@haulworthy/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../context/adapters.js';
import { useSettings } from '../../hooks/useSettings.js';
import { SPACING } from '../../styles/theme.js';
import { AppText, Icon, IconButton, Row, Touchable } from '../ui/index.js';
import { Field, useInputStyle } from './Field.js';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' };

function PickerButton({ label, mode, text, pickerValue, error, onPick }) {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value) {
    setIsOpen(false);
    onPick(value);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={() => setIsOpen(true)}
        style={[useInputStyle(error), styles.button]}
      >
        <Icon name={MODE_ICONS[mode]} size={20} color="muted" />
        <AppText color={text ? 'text' : 'muted'}>{text ?? `Choose ${mode}`}</AppText>
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={pickerValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ClearButton({ label, onChange }) {
  return (
    <IconButton
      icon="close-circle-outline"
      label={`Clear ${label}`}
      color="muted"
      onPress={() => onChange(null)}
    />
  );
}

/** A labelled plain date outside a form, such as a filter. */
export function DateBox({ label, hint, error, value, onChange, isClearable }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        <PickerButton
          label={label}
          mode="date"
          text={value ? formatDate(value, settings) : undefined}
          pickerValue={value ?? toPlainDate(clock.getNow(), settings.timeZone)}
          error={error}
          onPick={onChange}
        />
        {isClearable && value ? <ClearButton label={label} onChange={onChange} /> : null}
      </Row>
    </Field>
  );
}

export function DateField({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <DateBox
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Holds an instant, picked as a date and a time in `timeZone` (by default the home-base zone). */
export function DateTimeField({ name, label, hint, timeZone, isClearable }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  const error = fieldState.error?.message;
  const format = { region: settings.region, timeZone: timeZone ?? settings.timeZone };
  const dateTime = toDateTime(value ?? clock.getNow(), format.timeZone);
  const date = dateTime.toISODate();
  const time = dateTime.toFormat('HH:mm');
  const setLocalTime = (text) => onChange(toInstant(toDateTime(text, format.timeZone).toMillis()));
  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        <Row wrap style={styles.pickers}>
          <PickerButton
            label={`${label} date`}
            mode="date"
            text={value ? formatDate(value, format) : undefined}
            pickerValue={date}
            error={error}
            onPick={(pickedDate) => setLocalTime(`${pickedDate}T${time}`)}
          />
          <PickerButton
            label={`${label} time`}
            mode="time"
            text={value ? formatTime(value, format) : undefined}
            pickerValue={time}
            error={error}
            onPick={(pickedTime) => setLocalTime(`${date}T${pickedTime}`)}
          />
        </Row>
        {isClearable && value ? <ClearButton label={label} onChange={onChange} /> : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pickers: { flex: 1 },
  button: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
