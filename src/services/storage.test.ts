import { createAlarmDraft } from '../../test/fixtures/alarms';
import { createNapSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { readLatestSession } from '../../test/stored-rows';

async function startNapWithFailingWrites() {
  const app = await launchApp();
  await app.services.session.start(createNapSetup());
  app.phone.sqlite.failingWriteCount = Infinity;
  return app;
}

test('a write that fails once succeeds on the retry', async () => {
  const { phone, services } = await launchApp();
  phone.sqlite.failingWriteCount = 1;
  expect(await services.session.start(createNapSetup())).toBe('started');
});

test('a start that fails twice is refused and leaves no notification', async () => {
  const { phone, services } = await launchApp();
  phone.sqlite.failingWriteCount = 2;
  await expect(services.session.start(createNapSetup())).rejects.toThrow('SQLITE_FULL');
  expect(phone.scheduler.listPending()).toEqual([]);
});

test('onset moves the notification although it cannot be saved', async () => {
  const { phone } = await startNapWithFailingWrites();
  await phone.advanceMinutes(6);
  expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('13:20'));
});

test('consecutive failures are reported once', async () => {
  const { phone, services } = await startNapWithFailingWrites();
  const listener = jest.fn();
  services.runtime.subscribeToSaveFailures(listener);
  await phone.advanceMinutes(6);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the next successful write stores the epochs that failed', async () => {
  const { phone } = await startNapWithFailingWrites();
  await phone.advanceMinutes(6);
  phone.sqlite.failingWriteCount = 0;
  await phone.advanceMinutes(0.6);
  expect(phone.database.prepare('select count(*) from epoch').pluck().get()).toBe(13);
});

test('an alarm stopped while writes fail stays stopped after a restart', async () => {
  const { phone, services } = await startNapWithFailingWrites();
  await phone.advanceMinutes(20);
  await services.ringing.stop();
  expect((await phone.launch()).runtime.getState()).toMatchObject({ ring: null, session: null });
});

test('a session that ended while writes failed is stored whole at a later launch', async () => {
  const { phone, services } = await startNapWithFailingWrites();
  await phone.advanceMinutes(20);
  await services.ringing.stop();
  phone.sqlite.failingWriteCount = 0;
  expect(await readLatestSession(await phone.launch())).toMatchObject({
    state: 'completed',
    asleepMin: 20,
  });
});

test('Stop survives a kill while the database is busy', async () => {
  const { phone, services } = await launchApp();
  await services.alarms.save(createAlarmDraft({ hour: 13, minute: 1 }));
  await phone.advanceMinutes(1);
  phone.sqlite.gate = new Promise(() => {});
  void services.ringing.stop();
  await phone.settle();
  phone.sqlite.gate = null;
  expect((await phone.launch()).runtime.getState().ring).toBeNull();
});

test('the journal is empty once the database has every change', async () => {
  const { phone } = await startNapWithFailingWrites();
  await phone.advanceMinutes(1);
  phone.sqlite.failingWriteCount = 0;
  await phone.advanceMinutes(1);
  expect(phone.journal.text).toBeNull();
});

test('an unreadable journal does not prevent a launch', async () => {
  const { phone } = await startNapWithFailingWrites();
  phone.journal.text = '{"session":';
  expect((await phone.launch()).runtime.getState().session.state).toBe('settling');
});

test('epochs do not notify the subscribers of lists and insights', async () => {
  const { phone, services } = await launchApp();
  await services.session.start(createNapSetup());
  const listener = jest.fn();
  services.storage.subscribe(listener);
  await phone.advanceMinutes(10);
  expect(listener).not.toHaveBeenCalled();
});

test('a database from a newer release is refused', async () => {
  const { phone } = await launchApp();
  phone.database.pragma('user_version = 99');
  await expect(phone.launch()).rejects.toThrow('Database version 99 is newer');
});

test('foreign keys are enforced', async () => {
  const { services } = await launchApp();
  const write = services.storage.write((transaction) =>
    transaction
      .insertInto('sessionTag')
      .values({ sessionId: 'missing', tagId: 'missing' })
      .execute(),
  );
  await expect(write).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});
