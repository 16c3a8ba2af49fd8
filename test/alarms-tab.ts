import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'date-fns/parse';
import { Platform } from 'react-native';

import { renderApp, type TestApp } from './render-app';

export function renderAlarmsTab(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ path: '/alarms', ...options });
}

/** Sets `HH:mm` in the open picker. On iOS it is part of the alarm sheet, with no Done button. */
export function setAlarmTime(app: TestApp, time: string) {
  if (Platform.OS !== 'ios') return app.pickTime(time);
  const value = parse(time, 'HH:mm', app.picker.getOptions().value);
  return app.perform(() => fireEvent(screen.getByTestId('inline-picker'), 'change', value));
}

/** Leaves the sheet of a new alarm open, at `time`. */
export async function openNewAlarm(app: TestApp, time: string) {
  await app.press('Add alarm');
  await setAlarmTime(app, time);
}

export function listAlarms(app: TestApp) {
  return app.services.runtime.getState().alarms;
}

/** The time of the first notification that the OS will deliver. */
export function getFirstFireAt(app: TestApp) {
  return app.phone.scheduler.listPending()[0]?.fireAt;
}
