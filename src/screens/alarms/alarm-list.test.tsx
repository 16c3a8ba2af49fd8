import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  getFirstFireAt,
  listAlarms,
  renderAlarmsTab,
  setAlarmTime,
} from '../../../test/alarms-tab';

const GYM_ALARM = { hour: 7, minute: 0, label: 'Gym' };
const WEEKDAY_ALARM = { hour: 6, minute: 15, repeatDays: [1, 2, 3, 4, 5] };

function renderAlarms(...alarms) {
  return renderAlarmsTab({ seed: { alarms } });
}

async function deleteGymAlarm(app) {
  await app.press(/^07:00, Gym/);
  await app.press('Delete alarm');
}

test('an empty list shows the empty state', async () => {
  await renderAlarms();

  expect(screen.getByText('No alarms.')).toBeOnTheScreen();
});

test('alarms are listed by time of day', async () => {
  await renderAlarms(GYM_ALARM, WEEKDAY_ALARM);

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^\d\d:\d\d, / });

  expect(firstRow).toHaveAccessibleName('06:15, Weekdays');
  expect(secondRow).toHaveAccessibleName('07:00, Gym, Tomorrow');
});

test('the time until the next alarm counts down', async () => {
  const app = await renderAlarms(GYM_ALARM, WEEKDAY_ALARM);

  await app.advanceMinutes(1);

  expect(screen.getByText('Next alarm in 17 h 14 min')).toBeOnTheScreen();
});

describe('the switch', () => {
  test('switching an alarm off cancels its notifications', async () => {
    const app = await renderAlarms(GYM_ALARM);

    await app.press('07:00, Gym', 'switch');

    expect(screen.getByText('All alarms are off')).toBeOnTheScreen();
    expect(app.phone.scheduler.listPending()).toEqual([]);
  });

  test('switching an alarm on shows when it rings', async () => {
    const app = await renderAlarms({ ...GYM_ALARM, isEnabled: false });

    await app.press('07:00, Gym', 'switch');

    expect(screen.getByText('Rings in 18 h')).toBeOnTheScreen();
  });

  test('a failed write returns the switch to its stored position', async () => {
    const app = await renderAlarms({ ...GYM_ALARM, isEnabled: false });
    app.phone.sqlite.failingWriteCount = Infinity;

    await app.press('07:00, Gym', 'switch');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: '07:00, Gym' })).not.toBeChecked();
  });

  test('two switches flipped together are both saved', async () => {
    const app = await renderAlarms(GYM_ALARM, WEEKDAY_ALARM);

    await app.perform(() => {
      for (const control of screen.getAllByRole('switch')) fireEvent(control, 'valueChange', false);
    });

    expect(listAlarms(app)).toMatchObject([{ isEnabled: false }, { isEnabled: false }]);
  });
});

describe('editing', () => {
  test('a new time replaces the old one', async () => {
    const app = await renderAlarms(GYM_ALARM);
    await app.press(/^07:00, Gym/);
    if (Platform.OS === 'android') await app.press('Time, 07:00');

    await setAlarmTime(app, '08:30');
    await app.press('Save');

    expect(listAlarms(app)).toMatchObject([{ hour: 8, minute: 30, label: 'Gym' }]);
    expect(getFirstFireAt(app)).toBe(Date.parse('2027-01-13T08:30'));
  });

  test('discarding leaves the alarm unchanged', async () => {
    const app = await renderAlarms(GYM_ALARM);
    await app.press(/^07:00, Gym/);
    await app.fill('Label', 'Swim');

    await app.press('Close');
    await app.press('Discard');

    expect(screen.getByRole('button', { name: '07:00, Gym, Tomorrow' })).toBeOnTheScreen();
  });
});

describe('Skip next', () => {
  test('it moves a repeating alarm to its following occurrence', async () => {
    const app = await renderAlarms(WEEKDAY_ALARM);

    await app.press('Skip next, 06:15');

    expect(screen.getByText('Tomorrow is skipped')).toBeOnTheScreen();
    expect(getFirstFireAt(app)).toBe(Date.parse('2027-01-14T06:15'));
  });

  test('it can be undone', async () => {
    const app = await renderAlarms(WEEKDAY_ALARM);
    await app.press('Skip next, 06:15');

    await app.press('Undo skip, 06:15');

    expect(getFirstFireAt(app)).toBe(Date.parse('2027-01-13T06:15'));
  });

  test('it is not offered for an alarm that rings once', async () => {
    await renderAlarms(GYM_ALARM);

    expect(screen.queryByRole('button', { name: /^Skip next/ })).toBeNull();
  });
});

describe('deleting', () => {
  test('the button that a swipe reveals deletes the alarm', async () => {
    const app = await renderAlarms(GYM_ALARM);
    const row = screen.getByRole('button', { name: /^07:00, Gym/ });
    await app.perform(() => fireEvent(row, 'swipeableOpenStartDrag'));

    await app.press('Delete');

    expect(screen.getByText('No alarms.')).toBeOnTheScreen();
  });

  test("the form's button deletes the alarm and its notifications", async () => {
    const app = await renderAlarms(GYM_ALARM);

    await deleteGymAlarm(app);

    expect(screen.getByText('No alarms.')).toBeOnTheScreen();
    expect(app.phone.scheduler.listPending()).toEqual([]);
  });

  test("a screen reader's action deletes the alarm", async () => {
    const app = await renderAlarms(GYM_ALARM);
    const row = screen.getByRole('button', { name: /^07:00, Gym/ });

    await app.perform(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );

    expect(screen.getByText('No alarms.')).toBeOnTheScreen();
  });

  test('Undo restores and schedules the alarm', async () => {
    const app = await renderAlarms(GYM_ALARM);
    await deleteGymAlarm(app);

    await app.press('Undo');

    expect(screen.getByRole('switch', { name: '07:00, Gym' })).toBeChecked();
    expect(getFirstFireAt(app)).toBe(Date.parse('2027-01-13T07:00'));
  });
});
