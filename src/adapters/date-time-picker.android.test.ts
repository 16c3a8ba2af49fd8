import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { androidDateTimePicker } from './date-time-picker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date('2027-01-18T07:00');

function openDialog() {
  const result = androidDateTimePicker.open({ mode: 'time', value, uses24HourClock: false });
  return { result, props: DateTimePickerAndroid.open.mock.lastCall[0] };
}

test('the dialog receives the mode, the value and the hour cycle', () => {
  expect(openDialog().props).toMatchObject({ mode: 'time', value, is24Hour: false });
});

test('open resolves to the picked value', async () => {
  const { result, props } = openDialog();
  const pickedValue = new Date('2027-01-18T08:30');

  props.onValueChange({}, pickedValue);

  expect(await result).toBe(pickedValue);
});

test('open resolves to null when the dialog is dismissed', async () => {
  const { result, props } = openDialog();

  props.onDismiss();

  expect(await result).toBeNull();
});

test('open rejects when the dialog cannot be shown', async () => {
  const { result, props } = openDialog();

  props.onError(new Error('No activity'));

  await expect(result).rejects.toThrow('No activity');
});
