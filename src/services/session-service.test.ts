import { MOVING, NO_SAMPLES, STILL } from '../../dev/fakes/motion-sources';
import { createNapSetup, createNightSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { readLatestSession } from '../../test/stored-rows';

async function startSession(setup, source = STILL) {
  const app = await launchApp();
  app.phone.motionSensor.source = source;
  await app.services.session.start(setup);
  return { ...app, getSession: () => app.services.runtime.getState().session };
}

describe('starting', () => {
  test('two simultaneous starts create one session', async () => {
    const { services } = await launchApp();
    const results = await Promise.all([
      services.session.start(createNapSetup()),
      services.session.start(createNapSetup()),
    ]);
    expect(results).toEqual(['started', 'alreadyRunning']);
  });

  test('the deadline is checked again', async () => {
    const { services } = await launchApp();
    expect(
      await services.session.start(createNapSetup({ deadlineAt: parseInstant('13:03') })),
    ).toBe('tooSoon');
  });

  test('a denied permission blocks the start', async () => {
    const { phone, services } = await launchApp();
    phone.scheduler.permission = 'denied';
    expect(await services.session.start(createNapSetup())).toBe('blocked');
  });

  test('a failed scheduling call blocks the start and stores nothing', async () => {
    const { phone, services } = await launchApp();
    phone.scheduler.isFailing = true;
    expect(await services.session.start(createNapSetup())).toBe('blocked');
    expect(await readLatestSession(services)).toBeNull();
  });

  test('a night without an alarm needs no permission', async () => {
    const { phone, services } = await launchApp();
    phone.scheduler.permission = 'denied';
    expect(await services.session.start(createNightSetup())).toBe('started');
  });

  test('the duration is remembered after a restart', async () => {
    const { phone } = await startSession(createNapSetup({ plannedSleepMin: 40 }));
    expect((await phone.launch()).runtime.getState().settings.napDurationMin).toBe(40);
  });

  test('without a sensor, a nap is a plain timer', async () => {
    const { phone, services } = await launchApp();
    phone.motionSensor.isPresent = false;
    await services.session.start(createNapSetup());
    expect(await readLatestSession(services)).toMatchObject({
      source: 'timer',
      alarmAt: parseInstant('13:20'),
    });
  });
});

describe('a nap', () => {
  test('is stored with its metrics when the alarm is stopped', async () => {
    const { phone, services } = await startSession(createNapSetup(), MOVING);
    await phone.advanceMinutes(5);
    phone.motionSensor.source = STILL;
    await phone.advanceMinutes(21);
    await services.ringing.stop();
    expect(await readLatestSession(services)).toMatchObject({
      state: 'completed',
      alarmReason: 'duration',
      wokeAt: parseInstant('13:25'),
      endedAt: parseInstant('13:26'),
      latencyMin: 5,
      asleepMin: 20,
      efficiency: 0.8,
    });
  });

  test('rings at the safety cap when the user never lies still', async () => {
    const { phone, getSession } = await startSession(createNapSetup(), MOVING);
    await phone.advanceMinutes(110);
    expect(getSession()).toMatchObject({
      alarmReason: 'safetyCap',
      alarmFiredAt: parseInstant('14:50'),
    });
  });

  test('rings at the fallback when samples stop', async () => {
    const { phone, getSession } = await startSession(createNapSetup(), MOVING);
    await phone.advanceMinutes(7);
    phone.motionSensor.source = NO_SAMPLES;
    await phone.advanceMinutes(33);
    expect(getSession()).toMatchObject({
      alarmReason: 'sensorTimeout',
      alarmFiredAt: parseInstant('13:40'),
    });
  });

  test('keeps counting down through movement', async () => {
    const { phone, getSession } = await startSession(createNapSetup());
    await phone.advanceMinutes(6);
    phone.motionSensor.source = MOVING;
    await phone.advanceMinutes(14);
    expect(getSession().alarmFiredAt).toBe(parseInstant('13:20'));
  });

  test('counts from a new onset after "I’m awake"', async () => {
    const { phone, services, getSession } = await startSession(createNapSetup());
    await phone.advanceMinutes(8.2);
    await services.session.restartDetection();
    await phone.advanceMinutes(6);
    expect(getSession()).toMatchObject({
      onsetAt: parseInstant('13:08:30'),
      alarmAt: parseInstant('13:28:30'),
    });
  });

  test.each(['end', 'cancel'])('leaves no notification after %s', async (method) => {
    const { phone, services } = await startSession(createNapSetup());
    await services.session[method]();
    expect(phone.scheduler.listPending()).toEqual([]);
  });

  test('is offered for rating when it is ended', async () => {
    const { services, getSession } = await startSession(createNapSetup());
    const { id } = getSession();
    await services.session.end();
    expect(services.runtime.getState().unratedSessionId).toBe(id);
  });

  test('is not offered for rating when it is cancelled', async () => {
    const { services } = await startSession(createNapSetup());
    await services.session.cancel();
    expect(services.runtime.getState().unratedSessionId).toBeNull();
  });

  test('cannot be snoozed', async () => {
    const { phone, services, getSession } = await startSession(createNapSetup());
    await phone.advanceMinutes(20);
    await services.ringing.snooze();
    expect(getSession().state).toBe('ringing');
  });

  test('completes at its alarm time after ringing for 15 min', async () => {
    const { phone, services } = await startSession(createNapSetup());
    await phone.advanceMinutes(35);
    expect(await readLatestSession(services)).toMatchObject({
      state: 'completed',
      endedAt: parseInstant('13:20'),
    });
  });

  test('stores each epoch in one transaction', async () => {
    const { phone } = await startSession(createNapSetup());
    const initialCommitCount = phone.sqlite.commitCount;
    await phone.advanceMinutes(10.1);
    expect(phone.sqlite.commitCount - initialCommitCount).toBe(20);
  });
});

describe('a night', () => {
  const wakeTargetAt = parseInstant('14:00');

  async function snoozeNight() {
    const app = await startSession(createNightSetup({ wakeTargetAt }));
    await app.phone.advanceMinutes(61);
    await app.services.ringing.snooze();
    return app;
  }

  test('rings again 5 min after a snooze, also across a restart', async () => {
    const { phone } = await snoozeNight();
    const services = await phone.launch();
    await phone.advanceMinutes(5);
    expect(services.runtime.getState().ring.dueAt).toBe(parseInstant('14:06'));
  });

  test('can be snoozed only once', async () => {
    const { phone, services, getSession } = await snoozeNight();
    await phone.advanceMinutes(5);
    await services.ringing.snooze();
    expect(getSession().state).toBe('ringing');
  });

  test('does not count a snooze as time in bed', async () => {
    const { phone, services } = await snoozeNight();
    await phone.advanceMinutes(5);
    await services.ringing.stop();
    expect(await readLatestSession(services)).toMatchObject({
      wokeAt: wakeTargetAt,
      efficiency: 1,
    });
  });

  test.each([
    [true, 40, '13:40:30', 'gentleWake'],
    [true, 29, '14:00', 'wakeTarget'],
    [false, 40, '14:00', 'wakeTarget'],
  ])(
    'with Gentle wake %s and movement after %i min, rings at %s',
    async (isGentleWakeEnabled, stillMin, time, alarmReason) => {
      const { phone, getSession } = await startSession(
        createNightSetup({ wakeTargetAt, isGentleWakeEnabled }),
      );
      await phone.advanceMinutes(stillMin);
      phone.motionSensor.source = MOVING;
      await phone.advanceMinutes(0.5);
      phone.motionSensor.source = STILL;
      while (getSession().state !== 'ringing') await phone.advanceMinutes(1);
      expect(getSession().alarmReason).toBe(alarmReason);
      // The fake sensor delivers in batches of 2 s.
      expect(
        Math.abs(phone.scheduler.listDelivered()[0].fireAt - parseInstant(time)),
      ).toBeLessThanOrEqual(2000);
    },
  );

  test('with Gentle wake, movement before onset does not ring', async () => {
    const { phone, getSession } = await startSession(
      createNightSetup({ wakeTargetAt, isGentleWakeEnabled: true }),
      MOVING,
    );
    await phone.advanceMinutes(59);
    expect(getSession().state).toBe('settling');
  });

  test('without an alarm, ends by itself after 16 h', async () => {
    const { phone, services } = await startSession(createNightSetup(), NO_SAMPLES);
    await phone.advanceMinutes(16 * 60);
    expect(await readLatestSession(services)).toMatchObject({
      endedAt: parseInstant('2027-01-13T05:00'),
      isEndUnconfirmed: true,
    });
  });
});
