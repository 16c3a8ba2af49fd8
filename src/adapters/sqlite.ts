import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../ports/sqlite';

const DATABASE_NAME = 'nap-timer-alarm.db';

export const sqlite: Sqlite = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return { execute: (sql, parameters) => database.getAllAsync(sql, [...parameters]) };
  },
};
