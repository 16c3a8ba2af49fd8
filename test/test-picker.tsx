import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { AlarmPlatform } from '../src/domain/alarms/alarm-notification';
import type {
  DateTimePicker,
  DateTimePickerOptions,
  InlinePickerProps,
} from '../src/ports/date-time-picker';

/** The platform's form of the picker, with controls for the user's side of it. */
export interface TestPicker {
  port: DateTimePicker;
  /** The options of the open picker. Throws when none is open. */
  getOptions(): DateTimePickerOptions;
  /** Confirms `value`, or dismisses the picker when it is null. */
  close(value: Date | null): void;
}

export function createTestPicker(platform: AlarmPlatform): TestPicker {
  return platform === 'ios' ? createInlinePicker() : createDialogPicker();
}

function InlinePicker(props: InlinePickerProps) {
  return <View testID="inline-picker" {...props} />;
}

function createInlinePicker(): TestPicker {
  return {
    port: { presentation: 'inline', View: InlinePicker },
    getOptions: () => screen.getByTestId('inline-picker').props as InlinePickerProps,
    close(value) {
      if (value) fireEvent(screen.getByTestId('inline-picker'), 'change', value);
      fireEvent.press(screen.getByRole('button', { name: value ? 'Done' : 'Close' }));
    },
  };
}

function createDialogPicker(): TestPicker {
  let dialog: { options: DateTimePickerOptions; resolve(value: Date | null): void } | null = null;

  function getDialog() {
    if (!dialog) throw new Error('No picker dialog is open.');
    return dialog;
  }

  return {
    port: {
      presentation: 'dialog',
      open: (options) => new Promise((resolve) => (dialog = { options, resolve })),
    },
    getOptions: () => getDialog().options,
    close(value) {
      getDialog().resolve(value);
      dialog = null;
    },
  };
}
