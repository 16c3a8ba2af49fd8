import type { DeviceState } from '../domain/settings/device-state';
import type { Settings } from '../domain/settings/settings';
import type { Database } from './schema';

interface PropertiesByTable {
  setting: Settings;
  deviceState: DeviceState;
}

/** Returns the properties that have been saved; the caller supplies the defaults. */
export async function readProperties<Table extends keyof PropertiesByTable>(
  database: Database,
  table: Table,
): Promise<Partial<PropertiesByTable[Table]>> {
  const rows = await database.selectFrom<keyof PropertiesByTable>(table).selectAll().execute();
  const entries = rows.map(({ name, value }) => [name, JSON.parse(value)]);
  return Object.fromEntries(entries);
}

export async function saveProperties<Table extends keyof PropertiesByTable>(
  database: Database,
  table: Table,
  properties: Partial<PropertiesByTable[Table]>,
): Promise<void> {
  const rows = Object.entries(properties).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  if (rows.length > 0)
    await database.replaceInto<keyof PropertiesByTable>(table).values(rows).execute();
}
