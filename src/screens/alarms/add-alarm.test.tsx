import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import {
  getFirstFireAt,
  listAlarms,
  openNewAlarm,
  renderAlarmsTab,
} from '../../../test/alarms-tab';
import { DAY_MS } from '../../domain/time/units';

const US_PREFERENCES = { uses24HourClock: false, firstWeekday: 0 };
const GB_PREFERENCES = { uses24HourClock: true, firstWeekday: 1 };

function renderWithLocale(preferences, now?) {
  return renderAlarmsTab({ now, configure: (phone) => (phone.locale.preferences = preferences) });
}

async function openMoreOptions(time = '07:00', app?) {
  app ??= await renderAlarmsTab();
  await openNewAlarm(app, time);
  await app.press(/^More/);
  return app;
}

async function pickDate(app, date) {
  await app.press(/^Date/);
  await app.pickDate(date);
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

test('acceptance check 9: a labelled alarm for tomorrow is listed and rings once', async () => {
  const app = await openMoreOptions('07:00', await renderAlarmsTab({ now: '2027-01-12T23:00' }));
  await app.fill('Label', 'Gym');
  await pickDate(app, '2027-01-13');
  await app.press('Save');
  expect(screen.getByRole('button', { name: '07:00, Gym, Tomorrow' })).toBeOnTheScreen();

  await app.advanceMinutes(8 * 60 - 1);
  expect(app.getPathname()).toBe('/alarms');
  await app.advanceMinutes(1);
  expect(app.getPathname()).toBe('/ringing');
  expect(screen.getByText('Gym')).toBeOnTheScreen();

  await app.press('Stop');
  await app.perform(() => app.phone.advance(2 * DAY_MS));
  expect(app.phone.scheduler.listDelivered()).toMatchObject([
    { title: 'Gym', fireAt: Date.parse('2027-01-13T07:00') },
  ]);
  expect(screen.getByRole('switch', { name: '07:00, Gym' })).not.toBeChecked();
});

test("the add button opens the platform's time picker", async () => {
  const app = await renderAlarmsTab();

  await app.press('Add alarm');

  expect(app.picker.getOptions()).toMatchObject({ mode: 'time', uses24HourClock: true });
});

test('dismissing the picker adds no alarm', async () => {
  const app = await renderAlarmsTab();
  await app.press('Add alarm');

  await app.perform(() => app.picker.close(null));

  expect(screen.getByText('No alarms.')).toBeOnTheScreen();
});

test('saving shows the time until the alarm', async () => {
  const app = await renderAlarmsTab();
  await openNewAlarm(app, '20:20');

  await app.press('Save');

  expect(screen.getByText('Rings in 7 h 20 min')).toBeOnTheScreen();
});

test('a double tap on Save adds one alarm', async () => {
  const app = await renderAlarmsTab();
  await openNewAlarm(app, '07:00');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await app.perform(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listAlarms(app)).toHaveLength(1);
});

test('12:30 AM picked at 23:50 is hour 0 of the next day', async () => {
  const app = await renderWithLocale(US_PREFERENCES, '2027-01-18T23:50');
  await openNewAlarm(app, '00:30');

  await app.press('Save');

  expect(screen.getByRole('button', { name: '12:30 AM, Tomorrow' })).toBeOnTheScreen();
  expect(listAlarms(app)).toMatchObject([{ hour: 0, minute: 30 }]);
  expect(getFirstFireAt(app)).toBe(Date.parse('2027-01-19T00:30'));
});

describe.each([
  ['Sunday', US_PREFERENCES],
  ['Monday', GB_PREFERENCES],
])('in a week that starts on %s', (firstDayName, preferences) => {
  test('the repeat days start on that day', async () => {
    await openMoreOptions('06:00', await renderWithLocale(preferences));

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(firstDayName);
  });

  test('Thursday is repeat day 4', async () => {
    const app = await renderWithLocale(preferences, '2027-01-18T12:00');
    await openMoreOptions('06:00', app);

    await app.press('Thursday', 'checkbox');
    await app.press('Save');

    expect(listAlarms(app)).toMatchObject([{ repeatDays: [4] }]);
    expect(getFirstFireAt(app)).toBe(Date.parse('2027-01-21T06:00'));
  });
});

test('a time that has passed on the chosen date is refused', async () => {
  const app = await openMoreOptions();

  await pickDate(app, '2027-01-12');

  expect(screen.getByText('That time has passed. Pick a later time or date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a date can be cleared', async () => {
  const app = await openMoreOptions();
  await pickDate(app, '2027-01-20');

  await app.press('Clear date');

  expect(screen.getByRole('button', { name: 'Date, None' })).toBeOnTheScreen();
});

test('a label of 41 characters is refused', async () => {
  const app = await openMoreOptions();

  await app.fill('Label', 'a'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the alarm is scheduled with the chosen sound', async () => {
  const app = await openMoreOptions();
  await app.press(/^Sound/);
  await app.press(/^Beacon/, 'radio');
  await app.press('Done');

  await app.press('Save');

  expect(app.phone.scheduler.listPending()[0].soundId).toBe('beacon');
});

test('a failed save shows an error and keeps the form', async () => {
  const app = await openMoreOptions();
  await app.fill('Label', 'Gym');
  app.phone.sqlite.failingWriteCount = Infinity;

  await app.press('Save');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
});

test('closing the form asks before discarding a typed label', async () => {
  const app = await openMoreOptions();
  await app.fill('Label', 'Gym');

  await app.press('Close');
  await app.press('Keep editing');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
});

test('closing the form asks before discarding a picked time', async () => {
  const app = await renderAlarmsTab();
  await openNewAlarm(app, '06:45');

  await app.press('Close');

  expect(screen.getByText('This alarm has not been set yet.')).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
  const queryTimeField = () =>
    screen.queryByTestId('inline-picker') ?? screen.queryByRole('button', { name: /^Time/ });

  test('the time is hidden while the label has the focus', async () => {
    const app = await openMoreOptions();
    await app.perform(() => fireEvent(screen.getByLabelText('Label'), 'focus'));

    await app.perform(showKeyboard);

    expect(queryTimeField()).toBeNull();
  });

  test('the time stays when the keyboard belongs to the time picker', async () => {
    const app = await openMoreOptions();

    await app.perform(showKeyboard);

    expect(queryTimeField()).toBeOnTheScreen();
  });
});

test('the 31st alarm is refused before the picker opens', async () => {
  const alarms = Array.from({ length: 30 }, (_, minute) => ({ hour: 6, minute }));
  const app = await renderAlarmsTab({ seed: { alarms } });

  await app.press('Add alarm');

  expect(screen.getByText('You can have up to 30 alarms. Delete one first.')).toBeOnTheScreen();
  expect(() => app.picker.getOptions()).toThrow();
});

test('only the iPhone form mentions the silent switch', async () => {
  await openNewAlarm(await renderAlarmsTab(), '07:00');

  expect(screen.queryAllByText(/silent switch/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
