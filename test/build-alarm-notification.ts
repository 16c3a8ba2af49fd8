import type { AlarmNotification } from '../src/domain/alarms/alarm-notification';

export function buildAlarmNotification(overrides: Partial<AlarmNotification> = {}) {
  return {
    id: 'alarm-1',
    fireAt: Date.parse('2027-01-18T06:00:00Z'),
    trigger: 'instant',
    title: 'Gym',
    body: 'Time to get up',
    soundId: 'chimes',
    tone: 'full',
    timeoutMs: 900_000,
    isSnoozeOffered: false,
    isMutedInForeground: false,
    ...overrides,
  };
}
