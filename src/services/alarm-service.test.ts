import { createAlarmDraft, EVERY_DAY } from '../../test/fixtures/alarms';
import { createNapSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { readLatestSession } from '../../test/stored-rows';
import { listRingNames } from '../domain/alarms/ring';
import { DAY_MS } from '../domain/time/units';

async function saveAlarm(draft, options) {
  const app = await launchApp(options);
  const { alarm } = await app.services.alarms.save(createAlarmDraft(draft));
  return { ...app, alarm };
}

function countRingingDays(phone) {
  return new Set(
    phone.scheduler.listDelivered().map(({ fireAt }) => new Date(fireAt).toDateString()),
  ).size;
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    ['disabling it', (services, id) => services.alarms.setEnabled(id, false)],
    ['deleting it', (services, id) => services.alarms.delete(id)],
    ['deleting all data', (services) => services.bulkWrites.deleteAllData()],
  ])('an alarm has no notification after %s', async (_name, remove) => {
    const { phone, services, alarm } = await saveAlarm({ repeatDays: EVERY_DAY }, { platform });
    await remove(services, alarm.id);
    expect(phone.scheduler.listPending()).toEqual([]);
  });

  test('"Skip next" removes one occurrence', async () => {
    const { phone, services, alarm } = await saveAlarm({ repeatDays: EVERY_DAY }, { platform });
    await services.alarms.setSkipped(alarm.id, true);
    expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('2027-01-14T07:00'));
  });

  test('a one-off alarm that rang while the app was killed is off', async () => {
    const { phone } = await saveAlarm({}, { platform });
    phone.kill();
    await phone.advance(DAY_MS);
    expect((await phone.launch()).runtime.getState().alarms[0].isEnabled).toBe(false);
  });

  test('an alarm missed by hours does not ring at launch', async () => {
    const { phone } = await saveAlarm(
      { hour: 6, repeatDays: EVERY_DAY },
      { platform, now: '2027-01-12T05:50' },
    );
    phone.clock.setNow(parseInstant('22:05'));
    expect((await phone.launch()).runtime.getState()).toMatchObject({
      ring: null,
      alarms: [{ nextOccurrenceAt: parseInstant('2027-01-13T06:00') }],
    });
  });

  describe('an alarm and a nap deadline in the same minute', () => {
    async function ringBoth() {
      const app = await saveAlarm({ hour: 14, label: 'Lecture' }, { platform });
      await app.services.session.start(
        createNapSetup({ plannedSleepMin: 90, deadlineAt: parseInstant('14:00') }),
      );
      await app.phone.advanceMinutes(60);
      return app;
    }

    test('share one notification that names both', async () => {
      const { phone } = await ringBoth();
      expect(phone.scheduler.listDelivered().map(({ title }) => title)).toEqual(['Nap · Lecture']);
    });

    test('end with one Stop', async () => {
      const { phone, services } = await ringBoth();
      await services.ringing.stop();
      expect(phone.scheduler.listPending()).toEqual([]);
      expect(await readLatestSession(services)).toMatchObject({
        state: 'completed',
        alarmReason: 'deadline',
      });
    });
  });
});

test.each([
  ['android', 400],
  ['ios', 30],
])('on %s, a daily alarm rings on each of %i days without a launch', async (platform, dayCount) => {
  const { phone } = await saveAlarm({ repeatDays: EVERY_DAY }, { platform });
  phone.kill();
  await phone.advance(dayCount * DAY_MS);
  expect(countRingingDays(phone)).toBe(dayCount);
});

test('an alarm created just after its time does not ring today', async () => {
  const { alarm } = await saveAlarm({}, { now: '2027-01-12T07:05' });
  expect(alarm.nextOccurrenceAt).toBe(parseInstant('2027-01-13T07:00'));
});

test('a past date is refused', async () => {
  const { services } = await launchApp();
  expect(await services.alarms.save(createAlarmDraft({ date: '2027-01-12' }))).toEqual({
    status: 'pastDate',
  });
});

test('a date together with repeat days is refused', async () => {
  await expect(saveAlarm({ date: '2027-02-01', repeatDays: [1] })).rejects.toThrow('not both');
});

test('the 31st alarm is refused', async () => {
  const { services } = await launchApp();
  for (let minute = 0; minute < 30; minute += 1)
    await services.alarms.save(createAlarmDraft({ minute }));
  expect(await services.alarms.save(createAlarmDraft())).toEqual({ status: 'limitReached' });
});

test('switching on an alarm whose date has passed sets it for its next occurrence', async () => {
  const { phone, services, alarm } = await saveAlarm({ date: '2027-01-13' });
  phone.clock.setNow(parseInstant('2027-01-20T12:00'));
  expect(await services.alarms.setEnabled(alarm.id, true)).toMatchObject({
    date: null,
    nextOccurrenceAt: parseInstant('2027-01-21T07:00'),
  });
});

test('undoing a delete schedules the alarm again', async () => {
  const { phone, services, alarm } = await saveAlarm({});
  await services.alarms.delete(alarm.id);
  await services.alarms.restore(alarm);
  expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('2027-01-13T07:00'));
});

test('an edit that cannot be saved leaves the previous notifications', async () => {
  const { phone, services, alarm } = await saveAlarm({});
  const pendingNotifications = phone.scheduler.listPending();
  phone.sqlite.failingWriteCount = 2;
  await expect(services.alarms.save(createAlarmDraft({ hour: 5 }), alarm.id)).rejects.toThrow();
  expect(phone.scheduler.listPending()).toEqual(pendingNotifications);
});

test('a refused notification keeps the ring that it was to replace', async () => {
  const { phone, services, alarm } = await saveAlarm({});
  phone.scheduler.isFailing = true;
  await services.alarms.save(createAlarmDraft({ hour: 8 }), alarm.id);
  expect(phone.scheduler.listPending().map(({ fireAt }) => fireAt)).toEqual([
    parseInstant('2027-01-13T07:00'),
  ]);
});

test('a refused notification is scheduled again within a minute', async () => {
  const { phone, services } = await launchApp();
  phone.scheduler.isFailing = true;
  await services.alarms.save(createAlarmDraft());
  phone.scheduler.isFailing = false;
  await phone.advanceMinutes(1);
  expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('2027-01-13T07:00'));
});

describe('an alarm during a session', () => {
  async function ringDuringNap() {
    const app = await saveAlarm({ hour: 13, minute: 10 });
    await app.services.session.start(createNapSetup());
    await app.phone.advanceMinutes(12);
    return app;
  }

  test('rings by itself', async () => {
    const { services } = await ringDuringNap();
    expect(listRingNames(services.runtime.getState().ring)).toEqual(['Alarm']);
  });

  test('leaves the session running when it is stopped', async () => {
    const { services } = await ringDuringNap();
    await services.ringing.stop();
    expect(services.runtime.getState()).toMatchObject({ ring: null, session: { state: 'asleep' } });
  });

  test('makes the epochs during which it rang unknown', async () => {
    const { phone, services } = await ringDuringNap();
    await services.ringing.stop();
    await phone.advanceMinutes(8);
    await services.ringing.stop();
    expect((await readLatestSession(services)).asleepMin).toBe(18);
  });
});
