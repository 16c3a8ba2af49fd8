import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Numeral } from '../../components/numeral';
import { Touchable } from '../../components/touchable';
import { getTimeOfDay, type TimeOfDay } from '../../domain/time/local-time';
import { useServices } from '../../hooks/use-services';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, radii, spacing } from '../../theme';
import { useDateTimePicker } from '../shared/use-date-time-picker';
import { createTimeRequest, createPickerDate } from './time-request';

interface AlarmTimeFieldProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** The platform's time picker, or a button that opens it where it is a dialog. */
export function AlarmTimeField({ time, onChange }: AlarmTimeFieldProps): ReactElement {
  const { dateTimePicker } = useServices();
  const { uses24HourClock, formatTimeOfDay } = useTimeFormat();
  const { openPicker } = useDateTimePicker();

  if (dateTimePicker.presentation === 'inline') {
    return (
      <dateTimePicker.View
        mode="time"
        value={createPickerDate(time)}
        uses24HourClock={uses24HourClock}
        onChange={(date) => onChange(getTimeOfDay(date.getTime()))}
      />
    );
  }
  return (
    <Touchable
      aria-label={`Time, ${formatTimeOfDay(time)}`}
      onPress={() => openPicker(createTimeRequest(time, onChange))}
      style={styles.button}
    >
      <Numeral text={formatTimeOfDay(time)} size={72} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
