import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DateTimePicker } from '../ports/date-time-picker';

/** The dialogs take their dark colors from plugins/with-dark-pickers.js. */
export const androidDateTimePicker: DateTimePicker = {
  presentation: 'dialog',
  open: ({ uses24HourClock, ...options }) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        ...options,
        is24Hour: uses24HourClock,
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
