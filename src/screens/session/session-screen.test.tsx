import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { MOVING, STILL } from '../../../dev/fakes/motion-sources';
import { parseInstant } from '../../../test/parse-instant';
import { renderApp, type TestApp } from '../../../test/render-app';
import { SECOND_MS } from '../../domain/time/units';
import { FADE_DELAY_MS, SCREEN_READER_FADE_DELAY_MS } from './fade-delay';

/** A 20 min nap from 13:00, with movement until 13:04. Resolves at 13:10, on the faded screen. */
async function startNapAndFallAsleep() {
  const app = await renderApp();
  app.phone.motionSensor.source = MOVING;
  await app.press('Start');
  await app.advanceMinutes(4);
  app.phone.motionSensor.source = STILL;
  await app.advanceMinutes(6);
  return app;
}

async function startNap() {
  const app = await renderApp();
  await app.press('Start');
  return app;
}

async function startNightAndSleep(minutes: number) {
  const app = await renderApp({ path: '/night', now: '2027-01-12T23:00' });
  await app.press('Start night');
  await app.advanceMinutes(minutes);
  await app.press(/Show controls/);
  return app;
}

const getSession = (app: TestApp) => app.services.runtime.getState().session;

describe('a nap', () => {
  test('acceptance check 1: rings 20 min after an onset 4 min from Start', async () => {
    const app = await startNapAndFallAsleep();
    await app.press(/Show controls/);
    expect(screen.getByText('Since 13:04 · 10 min in bed')).toBeOnTheScreen();

    await app.advance(14 * 60 * SECOND_MS - SECOND_MS);
    expect(app.getPathname()).toBe('/session');
    await app.advance(SECOND_MS);
    expect(screen.getByText('You slept about 20 minutes')).toBeOnTheScreen();
  });

  test('acceptance check 2: rings at the deadline while movement continues', async () => {
    const app = await renderApp();
    app.phone.motionSensor.source = MOVING;
    await app.press('Wake me by', 'switch');
    await app.press(/change time/);
    await app.pickTime('13:15');
    await app.press('Start');
    await app.advanceMinutes(15);
    await app.press('Stop');

    const session = await app.services.storage.read((database) =>
      database.selectFrom('session').selectAll().executeTakeFirst(),
    );
    expect(session).toMatchObject({
      alarmFiredAt: parseInstant('13:15'),
      alarmReason: 'deadline',
      latencyMin: null,
    });
  });

  test('acceptance check 4: resumes the countdown after a force quit', async () => {
    const app = await startNapAndFallAsleep();
    app.kill();
    await app.advanceMinutes(2);
    await app.relaunch();
    expect(screen.getByText('Session resumed')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '12:00 left · alarm at 13:24' })).toBeOnTheScreen();
  });

  test('acceptance check 5: the OS rings by the latest time shown when the app stays killed', async () => {
    const app = await startNap();
    expect(screen.getByText('Rings by 14:50 at the latest')).toBeOnTheScreen();
    app.kill();
    await app.advanceMinutes(110);
    expect(app.phone.scheduler.listDelivered()[0].fireAt).toBeLessThanOrEqual(
      parseInstant('14:50'),
    );
  });

  test('shows the elapsed time while settling', async () => {
    const app = await startNap();
    await app.advance(7 * SECOND_MS);
    expect(screen.getByRole('timer', { name: '0:07 since you lay down' })).toBeOnTheScreen();
  });

  test('reports movement', async () => {
    const app = await startNap();
    app.phone.motionSensor.source = MOVING;
    await app.advance(2 * SECOND_MS);
    expect(screen.getByRole('img', { name: 'Movement: Moving' })).toBeOnTheScreen();
  });

  test('announces onset', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await startNapAndFallAsleep();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Asleep');
  });

  test('says that it is a plain timer without a motion sensor', async () => {
    const app = await renderApp({ configure: (phone) => (phone.motionSensor.isPresent = false) });
    await app.press('Start');
    expect(screen.getByText(/No motion sensor, so this nap is a plain timer/)).toBeOnTheScreen();
  });

  test('shows "Couldn\'t save" when an epoch cannot be stored', async () => {
    const app = await startNap();
    app.phone.sqlite.failingWriteCount = Infinity;
    await app.advance(31 * SECOND_MS);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });
});

describe('"I\'m awake"', () => {
  test('returns a sleeping nap to Settling', async () => {
    const app = await startNapAndFallAsleep();
    await app.press(/Show controls/);
    await app.press("I'm awake");
    expect(screen.getByRole('heading', { name: 'Settling' })).toBeOnTheScreen();
  });

  test("keeps a long stretch of a night's sleep until confirmed", async () => {
    const app = await startNightAndSleep(30);
    await app.press("I'm awake");
    await app.press('Keep my sleep');
    expect(getSession(app)?.state).toBe('asleep');
  });

  test("discards a long stretch of a night's sleep once confirmed", async () => {
    const app = await startNightAndSleep(30);
    await app.press("I'm awake");
    await app.press("I haven't slept yet");
    expect(screen.getByRole('heading', { name: 'Settling' })).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('keeps running when Cancel is not confirmed', async () => {
    const app = await startNap();
    await app.press('Cancel');
    await app.press('Keep sleeping');
    expect(getSession(app)?.state).toBe('settling');
  });

  test('returns to the Nap tab, without a rating, after Cancel', async () => {
    const app = await startNap();
    await app.press('Cancel');
    await app.press('Cancel nap');
    expect(app.getPathname()).toBe('/');
  });

  test('returns to the Night tab after a cancelled night', async () => {
    const app = await startNightAndSleep(1);
    await app.press('Cancel');
    await app.press('Cancel night');
    expect(app.getPathname()).toBe('/night');
  });

  test('opens Rate Session after a confirmed "End nap"', async () => {
    const app = await startNap();
    await app.press('End nap');
    await app.press('End nap');
    expect(screen.getByRole('heading', { name: 'How do you feel?' })).toBeOnTheScreen();
  });
});

describe('fading', () => {
  test('leaves only the state and the minutes', async () => {
    await startNapAndFallAsleep();
    expect(screen.getByRole('button')).toHaveAccessibleName('Asleep, 14 min left. Show controls');
  });

  test('shows the clock during a night', async () => {
    const app = await startNightAndSleep(6);
    await app.advance(FADE_DELAY_MS);
    expect(screen.getByText('23:06')).toBeOnTheScreen();
  });

  test('waits for the whole delay after a touch', async () => {
    const app = await startNap();
    await app.advance(FADE_DELAY_MS - SECOND_MS);
    await app.perform(() =>
      fireEvent(screen.getByText('Settling'), 'startShouldSetResponderCapture'),
    );
    await app.advance(FADE_DELAY_MS - SECOND_MS);
    expect(screen.getByRole('button', { name: 'End nap' })).toBeOnTheScreen();
  });

  test('waits longer after a screen reader has restored the controls', async () => {
    const app = await startNapAndFallAsleep();
    const eventName = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
    await app.perform(() => fireEvent(screen.getByRole('button'), eventName));
    await app.advance(SCREEN_READER_FADE_DELAY_MS - SECOND_MS);
    expect(screen.getByRole('button', { name: 'End nap' })).toBeOnTheScreen();
  });

  test('closes an unanswered confirmation', async () => {
    const app = await startNap();
    await app.press('Cancel');
    await app.advance(FADE_DELAY_MS);
    expect(screen.queryByRole('button', { name: 'Cancel nap' })).toBeNull();
  });
});
