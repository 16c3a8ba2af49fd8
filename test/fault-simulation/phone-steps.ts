import { MOVING, NO_SAMPLES, STILL } from '../../dev/fakes/motion-sources';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { expectZoneUndetected } from './expected-alarms';
import { checkInvariants } from './invariants';
import { injectKill, openApp, runLaunch } from './run-app';
import type { Simulation } from './simulation';

export const TIME_ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Asia/Kolkata'];

/** Timers and samples stop in the background, unless Android's foreground service runs. */
function isExecuting({ phone, process }: Simulation): boolean {
  const hasService = phone.scheduler.platform === 'android' && phone.foregroundService.isRunning;
  return process.isAlive && (phone.lifecycle.isInForeground() || hasService);
}

async function advanceTo(simulation: Simulation, limitAt: number): Promise<void> {
  const { phone } = simulation;
  const { clock, scheduler } = phone;
  while (clock.getNow() < limitAt) {
    const deliveryAt = simulation.hasDeliveryEvents
      ? (scheduler.listPending()[0]?.fireAt ?? Infinity)
      : Infinity;
    const stepEndAt = Math.min(limitAt, deliveryAt);
    if (isExecuting(simulation)) {
      const durationMs = Math.min(stepEndAt - clock.getNow(), 10 * MINUTE_MS);
      await injectKill(simulation, () => phone.advance(durationMs));
    } else {
      clock.setNow(stepEndAt);
    }
    const isDelivered = scheduler.listDelivered().length > simulation.checkedDeliveryCount;
    checkInvariants(simulation);
    if (isDelivered && simulation.hasDeliveryEvents) {
      await runLaunch(simulation, (services) => services.handleNotificationEvent('delivered'));
    }
  }
}

export async function waitMinutes(simulation: Simulation): Promise<void> {
  const durationMs = Math.ceil(simulation.random.drawFraction() ** 2 * 30 * 60) * SECOND_MS;
  await advanceTo(simulation, simulation.phone.clock.getNow() + durationMs);
}

/** Lands around the next notification: just before it, in its ring, or after its ring. */
export async function waitForRing(simulation: Simulation): Promise<void> {
  const { phone, random } = simulation;
  const fireAt = phone.scheduler.listPending()[0]?.fireAt;
  if (fireAt === undefined) return;
  if (fireAt - phone.clock.getNow() > 2 * HOUR_MS) await leaveApp(simulation);
  await advanceTo(
    simulation,
    fireAt + random.drawItem([-5, 0, 0, 10, 45, 200, 890, 910]) * SECOND_MS,
  );
}

/** Lies still until onset is confirmed, then moves, which can trigger Gentle wake. */
export async function sleepThenStir(simulation: Simulation): Promise<void> {
  const { clock, motionSensor } = simulation.phone;
  motionSensor.source = STILL;
  await advanceTo(simulation, clock.getNow() + 6 * MINUTE_MS);
  motionSensor.source = MOVING;
  await advanceTo(simulation, clock.getNow() + MINUTE_MS);
}

export async function waitDays(simulation: Simulation): Promise<void> {
  // Monitoring for days would only repeat the same epoch.
  if (simulation.expected.session) simulation.process.kill();
  await leaveApp(simulation);
  const dayCount = simulation.random.drawItem([
    0.3,
    0.7,
    1,
    1,
    2,
    9,
    simulation.hasDeliveryEvents ? 3 : 35,
  ]);
  await advanceTo(simulation, simulation.phone.clock.getNow() + Math.round(dayCount * DAY_MS));
}

export async function leaveApp({ phone }: Simulation): Promise<void> {
  phone.lifecycle.setInForeground(false);
  phone.motionSensor.interrupt();
  await phone.settle();
}

export async function killApp(simulation: Simulation): Promise<void> {
  simulation.process.kill();
  await leaveApp(simulation);
}

export async function rebootPhone(simulation: Simulation): Promise<void> {
  const { scheduler } = simulation.phone;
  await killApp(simulation);
  for (const id of await scheduler.listDisplayedIds()) await scheduler.dismiss(id);
}

export async function runBackgroundTask(simulation: Simulation): Promise<void> {
  await leaveApp(simulation);
  await runLaunch(simulation, (services) => services.runBackgroundTask());
}

export async function changeMotion({ phone, random }: Simulation): Promise<void> {
  phone.motionSensor.source = random.drawItem([STILL, STILL, MOVING, MOVING, NO_SAMPLES]);
}

export async function changeWriteFailures({ phone, random }: Simulation): Promise<void> {
  phone.sqlite.failingWriteCount = random.drawItem([0, 0, 0, 1, 2, 5, Infinity]);
}

export async function changeTimeZone(simulation: Simulation): Promise<void> {
  const { expected, phone, random } = simulation;
  await openApp(simulation);
  await leaveApp(simulation);
  const timeZone = random.drawItem(TIME_ZONES);
  simulation.trace.push(`  ${timeZone}`);
  expected.alarms = expected.alarms.map((alarm) =>
    expectZoneUndetected(alarm, phone.clock.getNow()),
  );
  simulation.isZoneUndetected = true;
  phone.scheduler.followZoneChange(() => simulation.setTimeZone(timeZone));
  if (isExecuting(simulation)) await runBackgroundTask(simulation);
}
