import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimePicker, InlinePickerProps } from '../ports/date-time-picker';
import { colors } from '../theme/colors';

/** The wheel follows the system's 12 or 24 h setting by itself. */
function WheelPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: InlinePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      display="spinner"
      themeVariant="dark"
      textColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const iosDateTimePicker: DateTimePicker = { presentation: 'inline', View: WheelPicker };
