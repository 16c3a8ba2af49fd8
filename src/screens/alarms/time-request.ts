import { getTimeOfDay, type TimeOfDay } from '../../domain/time/local-time';
import type { PickerRequest } from '../shared/use-date-time-picker';

/** `time` on a day with no daylight saving change, on which a picker can show every time. */
export function createPickerDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2025, 0, 15, hour, minute);
}

export function createTimeRequest(
  initialTime: TimeOfDay,
  onPick: (time: TimeOfDay) => void,
): PickerRequest {
  return {
    title: 'Alarm time',
    mode: 'time',
    initialAt: createPickerDate(initialTime).getTime(),
    onPick: (pickedAt) => onPick(getTimeOfDay(pickedAt)),
  };
}
