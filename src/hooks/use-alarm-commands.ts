import { type Alarm, type AlarmDraft, MAX_ALARM_COUNT } from '../domain/alarms/alarm';
import { formatTimeUntil } from '../domain/time/format-duration';
import type { SaveAlarmResult } from '../services/alarm-service';
import { showErrorToast, showToast } from './show-toast';
import { useServices } from './use-services';

export const REFUSAL_MESSAGES = {
  pastDate: 'That time has passed. Pick a later time or date.',
  limitReached: `You can have up to ${MAX_ALARM_COUNT} alarms. Delete one first.`,
};

/** Each command reports its outcome to the user, and resolves to whether the change was saved. */
export interface AlarmCommands {
  saveAlarm(draft: AlarmDraft, id?: string): Promise<boolean>;
  setEnabled(alarm: Alarm, isEnabled: boolean): Promise<boolean>;
  setSkipped(alarm: Alarm, isSkipped: boolean): Promise<boolean>;
  deleteAlarm(alarm: Alarm): Promise<boolean>;
}

/** `onBlocked` is called when an alarm was switched on but cannot ring while the app is closed. */
export function useAlarmCommands(onBlocked: () => void): AlarmCommands {
  const { alarms, clock, readiness, runtime } = useServices();

  function showNextOccurrence({ nextOccurrenceAt }: Alarm): void {
    if (nextOccurrenceAt === null) return;
    showToast(`Rings in ${formatTimeUntil(nextOccurrenceAt, clock.getNow())}`);
  }

  function reportResult(result: SaveAlarmResult): boolean {
    if (result.status === 'saved') showNextOccurrence(result.alarm);
    else showErrorToast(REFUSAL_MESSAGES[result.status]);
    return result.status === 'saved';
  }

  /** Asks for the permission first, because iOS refuses to schedule without it. */
  async function writeWithPermission(write: () => Promise<SaveAlarmResult>): Promise<boolean> {
    const isPermissionGranted = await readiness.requestPermission();
    const result = await write();
    const isBlocked = !isPermissionGranted || runtime.getState().hasSchedulingFailed;
    if (result.status !== 'saved' || !isBlocked) return reportResult(result);
    onBlocked();
    return true;
  }

  return {
    saveAlarm: (draft, id) => runCommand(() => writeWithPermission(() => alarms.save(draft, id))),
    setEnabled: ({ id }, isEnabled) =>
      runCommand(async () => {
        if (isEnabled) {
          return writeWithPermission(async () => ({
            status: 'saved',
            alarm: await alarms.setEnabled(id, true),
          }));
        }
        await alarms.setEnabled(id, false);
        return true;
      }),
    setSkipped: ({ id }, isSkipped) =>
      runCommand(async () => {
        showNextOccurrence(await alarms.setSkipped(id, isSkipped));
        return true;
      }),
    deleteAlarm: (alarm) =>
      runCommand(async () => {
        await alarms.delete(alarm.id);
        showToast('Alarm deleted', {
          onUndo: () => void runCommand(async () => reportResult(await alarms.restore(alarm))),
        });
        return true;
      }),
  };
}

/** Unlike `useSave`, it accepts a call while another is pending: the service queues them. */
function runCommand(command: () => Promise<boolean>): Promise<boolean> {
  return command().catch(() => {
    showErrorToast();
    return false;
  });
}
