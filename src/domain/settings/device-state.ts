import type { Instant } from '../time/units';

/** State that survives a restart but belongs to this phone, so a backup leaves it out. */
export interface DeviceState {
  /** The session that recovery resumes. */
  activeSessionId: string | null;
  /** When the running session was last monitored. */
  lastHeartbeatAt: Instant | null;
  /** A session that has ended and for which Rate Session has not been offered yet. */
  unratedSessionId: string | null;
  testAlarmAt: Instant | null;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  activeSessionId: null,
  lastHeartbeatAt: null,
  unratedSessionId: null,
  testAlarmAt: null,
};
