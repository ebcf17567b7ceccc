import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '../components/modal/Dialog.js';
import { Button } from '../components/ui/index.js';
import { useTheme } from '../styles/theme.js';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time is shown on a fixed day without a clock change, on which every time exists.
const TIME_PICKER_DATE = '2001-01-15';

const parseValue = (mode, value) =>
  DateTime.fromISO(mode === 'time' ? `${TIME_PICKER_DATE}T${value}` : `${value}T12:00`).toJSDate();

/** Shown while mounted. `value` is "2027-01-31" for the `mode` "date", and "18:45" for "time". */
export function DatePicker({ title, mode, value, onConfirm, onCancel }) {
  const { scheme } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));
  const confirmDate = (pickedDate) =>
    onConfirm(DateTime.fromJSDate(pickedDate).toFormat(VALUE_FORMATS[mode], { locale: 'en-US' }));

  // Android shows its own dialog; on iOS the picker is an inline view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={date}
        onValueChange={(_event, pickedDate) => confirmDate(pickedDate)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={scheme}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button label="Done" onPress={() => confirmDate(date)} />
    </Dialog>
  );
}
