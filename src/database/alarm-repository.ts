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

export async function deleteAlarm(database: Database, id: string): Promise<void> {
  await database.deleteFrom('alarm').where('id', '=', id).execute();
}
