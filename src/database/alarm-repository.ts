import type { Alarm } from '../domain/alarms/alarm';
import type { Database } from './schema';

export async function listAlarms(database: Database): Promise<Alarm[]> {
  const rows = await database.selectFrom('alarm').selectAll().orderBy('id').execute();
  return rows.map((row) => ({
    ...row,
    isEnabled: row.isEnabled === 1,
    repeatDays: JSON.parse(row.repeatDays),
  }));
}

export async function saveAlarm(database: Database, alarm: Alarm): Promise<void> {
  await database
    .replaceInto('alarm')
    .values({
      ...alarm,
      isEnabled: Number(alarm.isEnabled),
      repeatDays: JSON.stringify(alarm.repeatDays),
    })
    .execute();
}

/** Stores the fields that change as time passes. Does nothing if the alarm has been deleted. */
export async function updateAlarmSchedule(database: Database, alarm: Alarm): Promise<void> {
  const { id, isEnabled, nextOccurrenceAt, skippedDate } = alarm;
  await database
    .updateTable('alarm')
    .set({ isEnabled: Number(isEnabled), nextOccurrenceAt, skippedDate })
    .where('id', '=', id)
    .execute();
}

export async function deleteAlarm(database: Database, id: string): Promise<void> {
  await database.deleteFrom('alarm').where('id', '=', id).execute();
}
