import { updateAlarmSchedule } from '../database/alarm-repository';
import { saveEpochs } from '../database/epoch-repository';
import { saveProperties } from '../database/property-repository';
import type { Database } from '../database/schema';
import { saveSession } from '../database/session-repository';
import type { Alarm } from '../domain/alarms/alarm';
import type { Epoch } from '../domain/detection/epoch';
import type { Session } from '../domain/sessions/session';
import type { DeviceState } from '../domain/settings/device-state';

/** Changes that have taken effect in memory and that the database does not hold yet. */
export interface UnsavedChanges {
  /** The latest session. A new one cannot start until its predecessor has been saved. */
  session?: Session;
  /** Epochs of `session`, oldest first. */
  epochs?: readonly Epoch[];
  alarms?: readonly Alarm[];
  deviceState?: DeviceState;
}

export function mergeChanges(older: UnsavedChanges | null, newer: UnsavedChanges): UnsavedChanges {
  if (!older) return newer;
  return {
    session: newer.session ?? older.session,
    epochs: mergeByKey(older.epochs, newer.epochs, (epoch) => epoch.startedAt),
    alarms: mergeByKey(older.alarms, newer.alarms, (alarm) => alarm.id),
    deviceState: newer.deviceState ?? older.deviceState,
  };
}

/** An item of `newer` replaces the item of `older` with the same key, or is appended. */
export function mergeByKey<Item>(
  older: readonly Item[] = [],
  newer: readonly Item[] = [],
  getKey: (item: Item) => string | number,
): Item[] {
  return [...new Map([...older, ...newer].map((item) => [getKey(item), item])).values()];
}

export async function saveChanges(database: Database, changes: UnsavedChanges): Promise<void> {
  const { session, epochs = [], alarms = [], deviceState } = changes;
  if (session) await saveSession(database, session);
  if (session && epochs.length > 0) await saveEpochs(database, session.id, epochs);
  for (const alarm of alarms) await updateAlarmSchedule(database, alarm);
  if (deviceState) await saveProperties(database, 'deviceState', deviceState);
}
