import type { ComponentType } from 'react';

export interface DateTimePickerOptions {
  mode: 'time' | 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  uses24HourClock: boolean;
}

export interface InlinePickerProps extends DateTimePickerOptions {
  onChange: (value: Date) => void;
}

/** The platform's picker: a view that the app embeds (iOS), or a system dialog (Android). */
export type DateTimePicker =
  | { presentation: 'inline'; View: ComponentType<InlinePickerProps> }
  | {
      presentation: 'dialog';
      /** Resolves to null when the user dismisses the dialog. */
      open(options: DateTimePickerOptions): Promise<Date | null>;
    };
