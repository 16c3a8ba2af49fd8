import { screen } from '@testing-library/react-native';

import { listAlarms, openNewAlarm, renderAlarmsTab } from '../../../test/alarms-tab';

const ALARM = { hour: 7, minute: 0 };

function renderWithScheduler(schedulerState, alarms = []) {
  return renderAlarmsTab({
    seed: { alarms },
    configure: (phone) => Object.assign(phone.scheduler, schedulerState),
  });
}

async function addAlarm(app) {
  await openNewAlarm(app, '07:00');
  await app.press('Save');
}

function queryNotice() {
  return screen.queryByRole('button', { name: 'Open settings' });
}

function queryWarning() {
  return screen.queryByRole('button', { name: /^Allow notifications/ });
}

test('the first alarm asks for the permission', async () => {
  const app = await renderWithScheduler({ permission: 'undetermined', promptAnswer: 'granted' });

  await addAlarm(app);

  expect(app.phone.scheduler.permission).toBe('granted');
  expect([queryNotice(), queryWarning()]).toEqual([null, null]);
});

test.each([
  ['the permission is denied', { permission: 'denied' }],
  ['scheduling fails', { isFailing: true }],
])('when %s, the alarm is saved and the notice is shown', async (_condition, schedulerState) => {
  const app = await renderWithScheduler(schedulerState);

  await addAlarm(app);

  expect(listAlarms(app)).toHaveLength(1);
  expect(queryNotice()).toBeOnTheScreen();
});

test('switching an alarm on without the permission shows the notice', async () => {
  const app = await renderWithScheduler({ permission: 'denied' }, [{ ...ALARM, isEnabled: false }]);

  await app.press('07:00', 'switch');

  expect(queryNotice()).toBeOnTheScreen();
});

test('a warning remains after the notice is dismissed', async () => {
  const app = await renderWithScheduler({ permission: 'denied' });
  await addAlarm(app);

  await app.press('Continue with the app open');

  expect(queryWarning()).toBeOnTheScreen();
});

test('the warning disappears when the user returns with the permission', async () => {
  const app = await renderWithScheduler({ permission: 'denied' }, [ALARM]);
  await app.setInForeground(false);
  app.phone.scheduler.permission = 'granted';

  await app.setInForeground(true);

  expect(queryWarning()).toBeNull();
});

test('the warning asks for a permission that was never requested', async () => {
  const schedulerState = { permission: 'undetermined', promptAnswer: 'granted' };
  const app = await renderWithScheduler(schedulerState, [ALARM]);

  await app.press(/^Allow notifications/);

  expect([queryNotice(), queryWarning()]).toEqual([null, null]);
});

test('missing exact-alarm access is shown above the list', async () => {
  await renderWithScheduler({ restrictions: ['inexactAlarms'] }, [ALARM]);

  expect(screen.getByRole('button', { name: /exact alarms/ })).toBeOnTheScreen();
});
