import type { SampleRandom } from '../../dev/sample-data/sample-random';
import type { Instant } from '../../src/domain/time/units';
import type { TestPhone } from '../test-phone';
import type { ExpectedAlarm } from './expected-alarms';
import type { SimulatedProcess } from './simulated-process';

export interface ExpectedSession {
  id: string;
  /** It must not ring earlier. */
  earliestAt: Instant;
  /** "Rings by": it must have rung by then. For a night without an alarm, its duration limit. */
  latestAt: Instant;
  /** The earlier time that the screen showed after onset, if any. */
  displayedAlarmAt: Instant | null;
  hasAlarm: boolean;
  hasRung: boolean;
}

/** What the user has asked for and been shown. */
export interface Expectations {
  alarms: ExpectedAlarm[];
  session: ExpectedSession | null;
  /** The sessions that must end up in History. */
  savedSessionIds: string[];
}

export interface Simulation {
  phone: TestPhone;
  random: SampleRandom;
  setTimeZone(timeZone: string): void;
  process: SimulatedProcess;
  /** Whether the process has shown its UI, unlike one that a notification or the background task started. */
  isOpened: boolean;
  /** Whether Android runs the app's code when it delivers a notification. */
  hasDeliveryEvents: boolean;

  expected: Expectations;
  /**
   * The expectations before and after each command that a kill interrupted. The user saw no result,
   * so until the app runs again, whatever either of them allows may ring.
   */
  interrupted: Expectations[];
  isZoneUndetected: boolean;
  backup: { text: string; expected: Expectations } | null;

  checkedAt: Instant;
  checkedDeliveryCount: number;
  /** The rings that iOS has delivered since the app last refilled its 64 notifications. */
  ringCountSinceRefill: number;
  labelCount: number;
  /** The steps so far, for the failure report. */
  trace: string[];
}
