import { type ReactElement, useState } from 'react';

import { type Alarm, type AlarmDraft, MAX_ALARM_COUNT } from '../../domain/alarms/alarm';
import { createAlarmDraft } from '../../domain/alarms/alarm-draft';
import type { TimeOfDay } from '../../domain/time/local-time';
import { showErrorToast } from '../../hooks/show-toast';
import { useServices } from '../../hooks/use-services';
import { useDateTimePicker } from '../shared/use-date-time-picker';
import { ALARM_LIMIT_MESSAGE } from './alarm-messages';
import { AlarmSheet } from './alarm-sheet';
import { createTimeRequest } from './time-request';
import type { AlarmCommands } from './use-alarm-commands';

const DEFAULT_TIME: TimeOfDay = { hour: 7, minute: 0 };

interface EditTarget {
  initialDraft: AlarmDraft;
  /** Undefined for a new alarm. */
  alarm?: Alarm;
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
  const alarm = target?.alarm;

  function openNewAlarm(time: TimeOfDay): void {
    setTarget({ initialDraft: createAlarmDraft(time) });
  }

  /** An inline picker is part of the sheet. A dialog comes before it. */
  function addAlarm(): void {
    if (alarms.length >= MAX_ALARM_COUNT) showErrorToast(ALARM_LIMIT_MESSAGE);
    else if (dateTimePicker.presentation === 'inline') openNewAlarm(DEFAULT_TIME);
    else openPicker(createTimeRequest(DEFAULT_TIME, openNewAlarm));
  }

  async function closeIfSaved(command: Promise<boolean>): Promise<void> {
    if (await command) setTarget(null);
  }

  return {
    addAlarm,
    editAlarm: (editedAlarm) => setTarget({ initialDraft: editedAlarm, alarm: editedAlarm }),
    editorSheet: target && (
      <AlarmSheet
        initialDraft={target.initialDraft}
        onSave={(draft) => closeIfSaved(commands.saveAlarm(draft, alarm?.id))}
        onDelete={alarm && (() => closeIfSaved(commands.deleteAlarm(alarm)))}
        onClose={() => setTarget(null)}
      />
    ),
  };
}
