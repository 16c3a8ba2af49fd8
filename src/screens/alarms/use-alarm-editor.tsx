import { type ReactElement, useState } from 'react';

import { type Alarm, type AlarmDraft, MAX_ALARM_COUNT } from '../../domain/alarms/alarm';
import { createAlarmDraft } from '../../domain/alarms/alarm-draft';
import type { TimeOfDay } from '../../domain/time/local-time';
import { showErrorToast } from '../../hooks/show-toast';
import { type AlarmCommands, REFUSAL_MESSAGES } from '../../hooks/use-alarm-commands';
import { useServices } from '../../hooks/use-services';
import { useDateTimePicker } from '../shared/use-date-time-picker';
import { AlarmSheet } from './alarm-sheet';
import { createTimeRequest } from './time-request';

const DEFAULT_TIME: TimeOfDay = { hour: 7, minute: 0 };

interface EditTarget {
  initialDraft: AlarmDraft;
  /** Undefined for a new alarm. */
  alarmId?: string;
}

interface AlarmEditor {
  addAlarm: () => void;
  editAlarm: (alarm: Alarm) => void;
  editorSheet: ReactElement | null;
}

export function useAlarmEditor(alarms: readonly Alarm[], commands: AlarmCommands): AlarmEditor {
  const { dateTimePicker } = useServices();
  const { openPicker } = useDateTimePicker();
  const [target, setTarget] = useState<EditTarget | null>(null);
  const alarm = alarms.find(({ id }) => id === target?.alarmId);
  const isPickerInline = dateTimePicker.presentation === 'inline';

  function openNewAlarm(time: TimeOfDay): void {
    setTarget({ initialDraft: createAlarmDraft(time) });
  }

  /** An inline picker is part of the sheet. A dialog comes before it. */
  function addAlarm(): void {
    if (alarms.length >= MAX_ALARM_COUNT) showErrorToast(REFUSAL_MESSAGES.limitReached);
    else if (isPickerInline) openNewAlarm(DEFAULT_TIME);
    else openPicker(createTimeRequest(DEFAULT_TIME, openNewAlarm));
  }

  async function closeIfSaved(command: Promise<boolean>): Promise<void> {
    if (await command) setTarget(null);
  }

  return {
    addAlarm,
    editAlarm: (editedAlarm) => setTarget({ initialDraft: editedAlarm, alarmId: editedAlarm.id }),
    editorSheet: target && (
      <AlarmSheet
        initialDraft={target.initialDraft}
        hasInitialChanges={!alarm && !isPickerInline}
        onSave={(draft) => closeIfSaved(commands.saveAlarm(draft, alarm?.id))}
        onDelete={alarm && (() => closeIfSaved(commands.deleteAlarm(alarm)))}
        onClose={() => setTarget(null)}
      />
    ),
  };
}
