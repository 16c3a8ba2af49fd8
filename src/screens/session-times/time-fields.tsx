import type { ReactElement } from 'react';

import { Card, Divider } from '../../components/card';
import { SwitchRow } from '../../components/switch-row';
import {
  setEndDate,
  setStartDate,
  setTimeOfDay,
  suggestOnset,
} from '../../domain/history/edit-session-times';
import type { SessionTimes, SessionTimesError } from '../../domain/history/session-times';
import { getLocalDate, getTimeOfDay } from '../../domain/time/local-time';
import { type SessionZone, shiftToDeviceZone } from '../../domain/time/session-zone';
import type { Instant } from '../../domain/time/units';
import { useSessionClock } from '../../hooks/use-session-clock';
import type { Accent } from '../../theme';
import { useDateTimePicker } from '../shared/use-date-time-picker';
import { type PickerButton, TimeRow } from './time-row';

type Field = keyof SessionTimes;

const ERRORS: Record<SessionTimesError, { field: Field; message: string }> = {
  endNotAfterStart: { field: 'endedAt', message: 'The end must be after the start.' },
  tooLong: { field: 'endedAt', message: 'A session can last 24 hours at most.' },
  endInFuture: { field: 'endedAt', message: "The end can't be in the future." },
  onsetBeforeStart: { field: 'onsetAt', message: "You can't fall asleep before the start." },
  onsetNotBeforeEnd: { field: 'onsetAt', message: 'You must fall asleep before the end.' },
};

interface TimeFieldsProps {
  times: SessionTimes;
  onChange: (times: SessionTimes) => void;
  /** The onset that the switch restores. */
  recordedOnsetAt: Instant | null;
  zone: SessionZone;
  accent: Accent;
  error: SessionTimesError | null;
}

export function TimeFields({
  times,
  onChange,
  recordedOnsetAt,
  zone,
  accent,
  error,
}: TimeFieldsProps): ReactElement {
  const { formatDate, formatTime } = useSessionClock(zone);
  const { openPicker, pickerSheet } = useDateTimePicker();
  const { startedAt, onsetAt, endedAt } = times;

  function createButton(
    name: string,
    mode: 'date' | 'time',
    instant: Instant,
    applyPick: (pickedAt: Instant) => SessionTimes,
  ): PickerButton {
    // The platform's picker works in the device's zone, whichever zone the session is in.
    const initialAt = shiftToDeviceZone(instant, zone);
    const onPick = (pickedAt: Instant): void => onChange(applyPick(pickedAt));
    return {
      name,
      value: mode === 'date' ? formatDate(instant) : formatTime(instant),
      onPress: () => openPicker({ title: name, mode, initialAt, accent, onPick }),
    };
  }

  function createTimeButton(name: string, field: Field, instant: Instant): PickerButton {
    return createButton(name, 'time', instant, (pickedAt) =>
      setTimeOfDay(times, field, getTimeOfDay(pickedAt), zone),
    );
  }

  function createDateButton(
    name: string,
    setDate: typeof setStartDate,
    instant: Instant,
  ): PickerButton {
    return createButton(name, 'date', instant, (pickedAt) =>
      setDate(times, getLocalDate(pickedAt), zone),
    );
  }

  function getError(field: Field): string | null {
    return error && ERRORS[error].field === field ? ERRORS[error].message : null;
  }

  return (
    <>
      <Card isList>
        <TimeRow
          label="Start"
          buttons={[
            createDateButton('Start date', setStartDate, startedAt),
            createTimeButton('Start time', 'startedAt', startedAt),
          ]}
          error={getError('startedAt')}
        />
        <Divider />
        <TimeRow
          label="End"
          buttons={[
            createDateButton('End date', setEndDate, endedAt),
            createTimeButton('End time', 'endedAt', endedAt),
          ]}
          error={getError('endedAt')}
        />
      </Card>
      <Card isList>
        <SwitchRow
          title="Fell asleep"
          subtitle="For time asleep and efficiency"
          accent={accent}
          isOn={onsetAt !== null}
          onChange={(isOn) =>
            onChange({ ...times, onsetAt: isOn ? (recordedOnsetAt ?? suggestOnset(times)) : null })
          }
        />
        {onsetAt !== null && (
          <>
            <Divider />
            <TimeRow
              label="At about"
              buttons={[createTimeButton('Fell asleep at', 'onsetAt', onsetAt)]}
              error={getError('onsetAt')}
            />
          </>
        )}
      </Card>
      {pickerSheet}
    </>
  );
}
