import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('open always uses the same database file', async () => {
  await sqlite.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith('nap-timer-alarm.db');
});

test('execute binds the parameters and returns the rows', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([{ id: 'a' }]);
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await sqlite.open();

  const rows = await connection.execute('select ?, ?', ['a', null]);

  expect(getAllAsync).toHaveBeenCalledWith('select ?, ?', ['a', null]);
  expect(rows).toEqual([{ id: 'a' }]);
});
