import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Dialog } from '../components/modal/Dialog.js';
import { Button } from '../components/ui/index.js';
import { useTheme } from '../styles/theme.js';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time is shown on a fixed day without a clock change, on which every time exists.
const TIME_PICKER_DATE = '2001-01-15';

const parseValue = (mode, value) =>
  DateTime.fromISO(mode === 'time' ? `${TIME_PICKER_DATE}T${value}` : `${value}T12:00`).toJSDate();

const formatValue = (mode, date) =>
  DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode], { locale: 'en-US' });

// The library's component reopens the system dialog, and so resets the selection, whenever a
// callback prop changes. This opens it once.
function AndroidDatePicker({ mode, value, onConfirm, onCancel }) {
  const [initialDate] = useState(() => parseValue(mode, value));
  const confirmDate = useEffectEvent((date) => onConfirm(formatValue(mode, date)));
  const cancelPicker = useEffectEvent(() => onCancel());
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialDate]);
  return null;
}

function IosDatePicker({ title, mode, value, onConfirm, onCancel }) {
  const { scheme } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));
  return (
    <Dialog title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={scheme}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.spinner}
      />
      <Button label="Done" onPress={() => onConfirm(formatValue(mode, date))} />
    </Dialog>
  );
}

/** Shown while mounted. `value` is "2027-01-31" for the `mode` "date", and "18:45" for "time". */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
