import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { iosDateTimePicker } from './date-time-picker.ios';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const value = new Date('2027-01-18T07:00');

function renderAndGetNativeProps(onChange = jest.fn()) {
  const { View } = iosDateTimePicker;
  render(
    <View mode="date" value={value} minimumDate={value} uses24HourClock onChange={onChange} />,
  );
  return NativeDateTimePicker.mock.lastCall[0];
}

test('the picker is a dark wheel with the given range', () => {
  expect(renderAndGetNativeProps()).toMatchObject({
    mode: 'date',
    value,
    minimumDate: value,
    display: 'spinner',
    themeVariant: 'dark',
  });
});

test('onChange receives the picked value', () => {
  const onChange = jest.fn();
  const pickedValue = new Date('2027-01-19T07:00');

  renderAndGetNativeProps(onChange).onValueChange({}, pickedValue);

  expect(onChange).toHaveBeenCalledWith(pickedValue);
});
