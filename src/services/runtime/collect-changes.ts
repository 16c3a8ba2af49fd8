import { ONSET_WINDOW_EPOCH_COUNT } from '../../domain/detection/detect-onset';
import type { RunningSession } from '../../domain/sessions/running-session';
import type { DeviceState } from '../../domain/settings/device-state';
import type { Instant } from '../../domain/time/units';
import type { UnsavedChanges } from '../unsaved-changes';
import type { RuntimeState } from './runtime-state';

export interface RuntimeSnapshot {
  state: RuntimeState;
  running: RunningSession | null;
}

/** What must be stored to get from `previous` to `next`, or null if nothing. */
export function collectChanges(
  previous: RuntimeSnapshot,
  next: RuntimeSnapshot,
  now: Instant,
): UnsavedChanges | null {
  const { state, running } = next;
  const hasSessionChanged =
    running !== null &&
    (running.session !== previous.running?.session || running.epochs !== previous.running.epochs);
  const alarms = state.alarms.filter((alarm) => !previous.state.alarms.includes(alarm));
  const hasDeviceStateChanged =
    state.testAlarmAt !== previous.state.testAlarmAt ||
    state.unratedSessionId !== previous.state.unratedSessionId;
  if (!hasSessionChanged && !hasDeviceStateChanged && alarms.length === 0) return null;

  const deviceState = getDeviceState(state, now);
  if (!hasSessionChanged) return { alarms, deviceState };
  // Only the epochs in the onset window can have been classified again.
  const previousEpochs = previous.running?.epochs ?? [];
  const firstIndex = Math.max(0, previousEpochs.length - ONSET_WINDOW_EPOCH_COUNT);
  const epochs = running.epochs
    .slice(firstIndex)
    .filter((epoch, index) => epoch !== previousEpochs[firstIndex + index]);
  return { alarms, deviceState, session: running.session, epochs };
}

export function getDeviceState(
  { session, unratedSessionId, testAlarmAt }: RuntimeState,
  now: Instant,
): DeviceState {
  return {
    activeSessionId: session?.id ?? null,
    lastHeartbeatAt: session ? now : null,
    unratedSessionId,
    testAlarmAt,
  };
}

/** Whether the OS's notifications can differ between the two states. */
export function haveAlarmSourcesChanged(previous: RuntimeState, next: RuntimeState): boolean {
  const fields = ['session', 'alarms', 'settings', 'testAlarmAt', 'ring'] as const;
  return fields.some((field) => previous[field] !== next[field]);
}
