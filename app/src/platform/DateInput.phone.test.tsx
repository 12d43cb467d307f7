import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './DateInput';

function openPicker(props) {
  const opened = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  render(<DateInput label="Valid until" earliest="2027-01-06" {...props} />);
  fireEvent.press(screen.getByRole('button'));
  return Platform.OS === 'android' ? opened.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('the picker opens on the stored day and gives back the day picked, late at night too', () => {
  const onChange = jest.fn();
  const picker = openPicker({ value: '2027-01-21', onChange });
  expect(screen.getByRole('button', { name: 'Valid until, 21 Jan 2027' })).toBeTruthy();
  expect([picker.value.getDate(), picker.minimumDate.getDate()]).toEqual([21, 6]);
  act(() => picker.onValueChange({}, new Date(2027, 1, 28, 23, 59)));
  expect(onChange.mock.calls).toEqual([['2027-02-28']]);
});

test('a date that has passed opens on the earliest allowed', () => {
  expect(openPicker({ value: '2026-12-01', onChange: jest.fn() }).value.getDate()).toBe(6);
});
