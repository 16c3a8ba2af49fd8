import { type ActorRefFrom, createActor, fromTransition } from 'xstate';

import type { Alarm } from '../../domain/alarms/alarm';
import type { Ring } from '../../domain/alarms/ring';
import type { Session } from '../../domain/sessions/session';
import { type DeviceState, INITIAL_DEVICE_STATE } from '../../domain/settings/device-state';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';

/** Everything that ringing depends on. It is held in memory, so no query can delay an alarm. */
export interface RuntimeState extends Pick<DeviceState, 'unratedSessionId' | 'testAlarmAt'> {
  /** The running session. */
  session: Session | null;
  /** Progress toward onset, from 0 to `ONSET_STILL_EPOCH_COUNT`. */
  stillEpochCount: number;
  alarms: readonly Alarm[];
  settings: Settings;
  /** What is ringing now. */
  ring: Ring | null;
  /** True while the OS has refused a notification that an alarm needs. */
  hasSchedulingFailed: boolean;
}

export const INITIAL_RUNTIME_STATE: RuntimeState = {
  session: null,
  stillEpochCount: 0,
  alarms: [],
  settings: DEFAULT_SETTINGS,
  ring: null,
  hasSchedulingFailed: false,
  unratedSessionId: INITIAL_DEVICE_STATE.unratedSessionId,
  testAlarmAt: INITIAL_DEVICE_STATE.testAlarmAt,
};

const stateLogic = fromTransition(
  (_previous: RuntimeState, event: { type: 'state.published'; state: RuntimeState }) => event.state,
  INITIAL_RUNTIME_STATE,
);

/** Its context is the state after the latest complete update. */
export type StateActor = ActorRefFrom<typeof stateLogic>;

export function startStateActor(): StateActor {
  return createActor(stateLogic).start();
}
