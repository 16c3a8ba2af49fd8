import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { buildTrackedNap } from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';

async function openRating(fields = {}) {
  const app = await renderApp({
    path: '/sessions/nap',
    seed: { sessions: [buildTrackedNap(fields)] },
  });
  await app.press(/^(Rate this session|Edit mood, tags and note)$/);
  return app;
}

async function runNapUntilAlarm(app) {
  await app.press('Start');
  await app.advanceMinutes(21);
}

async function readSession(app) {
  return (await app.services.history.getDetail('nap')).session;
}

test('acceptance check 6: Session Detail shows the mood and tag given after Stop', async () => {
  const app = await renderApp();
  await runNapUntilAlarm(app);
  await app.press('Stop');
  await app.press('Good', 'radio');
  await app.press('New tag');
  await app.fill('Tag name', 'coffee');
  await app.press('Add tag');
  await app.press('Save');

  expect(app.getPathname()).toMatch(/^\/sessions\//);
  expect(screen.getByRole('heading', { name: 'Felt good' })).toBeOnTheScreen();
  expect(screen.getByText('coffee')).toBeOnTheScreen();
  expect(app.phone.database.prepare('select mood from session').all()).toEqual([{ mood: 4 }]);
});

test('the tags chosen at setup are preselected', async () => {
  const app = await renderApp({ seed: { tagNames: ['coffee', 'sofa'] } });
  await app.press('sofa', 'checkbox');
  await runNapUntilAlarm(app);
  await app.press('Stop');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('sofa');
});

test('a session whose end the database refused can be rated once writes succeed', async () => {
  const app = await renderApp();
  await runNapUntilAlarm(app);
  app.phone.sqlite.failingWriteCount = Infinity;
  await app.press('Stop');
  await app.press('Great', 'radio');
  app.phone.sqlite.failingWriteCount = 0;
  await app.press('Save');
  expect(screen.getByRole('heading', { name: 'Felt great' })).toBeOnTheScreen();
});

test.each([
  ['10:30', 'How do you feel?', '20 min nap · asleep in 9 min'],
  ['13:00', 'How did you feel?', 'Today · 20 min nap · asleep in 9 min'],
])('at %s, a nap that ended at 10:29 asks %p', async (time, question, summary) => {
  const seed = { sessions: [buildTrackedNap()] };
  await renderApp({ path: '/rate/nap', now: `2027-01-12T${time}`, seed });
  expect(screen.getByRole('heading', { name: question })).toBeOnTheScreen();
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

test('Skip leaves the mood null', async () => {
  const app = await openRating();
  await app.press('Good', 'radio');
  await app.press('Skip');
  expect((await readSession(app)).mood).toBeNull();
});

test('pressing the selected mood again clears it', async () => {
  const app = await openRating({ mood: 2 });
  await app.press('Groggy', 'radio');
  await app.press('Save');
  expect((await readSession(app)).mood).toBeNull();
});

test('an edited note appears in Session Detail', async () => {
  const app = await openRating({ mood: 3, note: 'Too warm' });
  await app.fill('Note', 'Too cold');
  await app.press('Save');
  expect(screen.getByText('Too cold')).toBeOnTheScreen();
});

test('Save returns to the open Session Detail instead of stacking another', async () => {
  const app = await openRating();
  await app.press('Save');
  await app.press('Back');
  expect(app.getPathname()).toBe('/');
});

test('a note of 281 characters shows an error and disables Save', async () => {
  const app = await openRating();
  await app.fill('Note', 'a'.repeat(281));
  expect(screen.getByRole('alert')).toHaveTextContent('Use 280 characters or fewer.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the keyboard scrolls the focused note into view', async () => {
  const app = await openRating();
  fireEvent(screen.getByLabelText('Note'), 'focus');
  const event = { endCoordinates: { screenY: 500, height: 344 } };
  await app.perform(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  await app.perform(() => DeviceEventEmitter.emit('keyboardDidHide', event));
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a failed save shows a toast and keeps the note', async () => {
  const app = await openRating();
  await app.fill('Note', 'Too warm');
  app.phone.sqlite.failingWriteCount = Infinity;
  await app.press('Save');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too warm');
});

test('a double tap on Save writes once', async () => {
  const app = await openRating();
  const { commitCount } = app.phone.sqlite;
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await app.perform(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(app.phone.sqlite.commitCount).toBe(commitCount + 1);
});

describe('Skip with an unsaved note', () => {
  let app;

  beforeEach(async () => {
    app = await openRating();
    await app.fill('Note', 'Too warm');
    await app.press('Skip');
  });

  test('keeps the note after "Keep editing"', async () => {
    await app.press('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too warm');
  });

  test('closes the screen after "Discard"', async () => {
    await app.press('Discard');
    expect(app.getPathname()).toBe('/sessions/nap');
  });
});

describe('an alarm that rings while a note is unsaved', () => {
  let app;

  beforeEach(async () => {
    const seed = { sessions: [buildTrackedNap()], alarms: [{ hour: 13, minute: 1 }] };
    app = await renderApp({ path: '/rate/nap', seed });
    await app.fill('Note', 'Too warm');
    await app.advanceMinutes(1);
  });

  test('shows the ringing screen', () => {
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('returns to the note after Stop', async () => {
    await app.press('Stop');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too warm');
  });
});
