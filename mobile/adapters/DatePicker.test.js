import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="spinner" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});
beforeEach(() => jest.clearAllMocks());

const getPickerOptions = () =>
  Platform.OS === 'ios'
    ? screen.getByTestId('spinner').props
    : DateTimePickerAndroid.open.mock.lastCall[0];

function pickDate(date) {
  if (Platform.OS === 'android') return getPickerOptions().onValueChange({}, date);
  fireEvent(screen.getByTestId('spinner'), 'valueChange', {}, date);
  return fireEvent.press(screen.getByLabelText('Done'));
}

test("a date opens at noon in the phone's zone", () => {
  render(<DatePicker mode="date" value="2027-01-31" />);
  expect(getPickerOptions().value).toEqual(new Date(2027, 0, 31, 12));
});

test.each([
  ['date', '2027-01-31', '2027-03-05'],
  ['time', '08:00', '23:45'],
])('a picked %s is confirmed as text', (mode, value, expected) => {
  const onConfirm = jest.fn();
  render(<DatePicker mode={mode} value={value} onConfirm={onConfirm} />);
  pickDate(new Date(2027, 2, 5, 23, 45));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

if (Platform.OS === 'android') {
  test('a render of the parent does not reopen the system dialog', () => {
    render(<DatePicker mode="time" value="08:00" onConfirm={jest.fn()} />);
    screen.rerender(<DatePicker mode="time" value="08:01" onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
