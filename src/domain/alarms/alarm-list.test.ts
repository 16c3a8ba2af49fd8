import { getNextAlarmAt, sortAlarms } from './alarm-list';

test('alarms are sorted by time of day, then by id', () => {
  const alarms = [
    { id: 'a', hour: 13, minute: 0 },
    { id: 'c', hour: 6, minute: 30 },
    { id: 'b', hour: 6, minute: 30 },
    { id: 'd', hour: 6, minute: 15 },
  ];

  expect(sortAlarms(alarms).map(({ id }) => id)).toEqual(['d', 'b', 'c', 'a']);
});

test('the next alarm is the earliest occurrence', () => {
  const alarms = [200, null, 100].map((nextOccurrenceAt) => ({ nextOccurrenceAt }));

  expect(getNextAlarmAt(alarms)).toBe(100);
});

test('there is no next alarm when every alarm is off', () => {
  expect(getNextAlarmAt([{ nextOccurrenceAt: null }])).toBeNull();
});
