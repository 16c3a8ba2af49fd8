import { listAlarms } from '../../database/alarm-repository';
import { listEpochs } from '../../database/epoch-repository';
import { readProperties } from '../../database/property-repository';
import { findSession } from '../../database/session-repository';
import type { Alarm } from '../../domain/alarms/alarm';
import type { RunningSession } from '../../domain/sessions/running-session';
import { type DeviceState, INITIAL_DEVICE_STATE } from '../../domain/settings/device-state';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import type { Storage } from '../storage';
import { mergeByKey } from '../unsaved-changes';

export interface StoredState {
  settings: Settings;
  deviceState: DeviceState;
  alarms: Alarm[];
  running: Pick<RunningSession, 'session' | 'epochs'> | null;
}

/** Reads what a launch needs, none of which grows with history. The journal overrides the rows. */
export function loadStoredState(storage: Storage): Promise<StoredState> {
  return storage.read(async (database) => {
    const unsaved = storage.getUnsavedChanges() ?? {};
    const settings = { ...DEFAULT_SETTINGS, ...(await readProperties(database, 'setting')) };
    const deviceState = {
      ...INITIAL_DEVICE_STATE,
      ...(unsaved.deviceState ?? (await readProperties(database, 'deviceState'))),
    };
    const alarms = (await listAlarms(database)).map(
      (alarm) => unsaved.alarms?.find(({ id }) => id === alarm.id) ?? alarm,
    );

    const sessionId = deviceState.activeSessionId;
    const session =
      sessionId === null ? null : (unsaved.session ?? (await findSession(database, sessionId)));
    if (!session) return { settings, deviceState, alarms, running: null };
    const epochs = mergeByKey(
      await listEpochs(database, session.id),
      unsaved.epochs,
      (epoch) => epoch.startedAt,
    );
    return { settings, deviceState, alarms, running: { session, epochs } };
  });
}
