import { assertEvent, assign, setup } from 'xstate';

import { hasRingExpired } from '../../domain/alarms/ring';
import type { Epoch } from '../../domain/detection/epoch';
import type { SampledEpoch } from '../../domain/detection/epoch-accumulator';
import {
  applyEpoch,
  cancelSession,
  endSession,
  endUnattendedSession,
  restartDetection,
  ringSession,
  type RunningSession,
  snoozeSession,
} from '../../domain/sessions/running-session';
import type { Session, SessionState } from '../../domain/sessions/session';
import { canSnooze, getNightLimitAt } from '../../domain/sessions/session-alarm';
import type { Instant } from '../../domain/time/units';

export type SessionEvent =
  | { type: 'clock.advanced' }
  | { type: 'epoch.closed'; epoch: SampledEpoch }
  | { type: 'detection.restarted' }
  | { type: 'session.ended' }
  | { type: 'session.cancelled' }
  | { type: 'alarm.stopped' }
  | { type: 'alarm.snoozed' };

/** One session, from its start or its recovery to its end. Every event carries the current time. */
export const sessionMachine = setup({
  types: {
    input: {} as { session: Session; epochs: readonly Epoch[] },
    context: {} as RunningSession,
    events: {} as SessionEvent & { now: Instant },
  },
  guards: {
    isInState: ({ context }, state: SessionState) => context.session.state === state,
    canSnooze: ({ context }) => canSnooze(context.session),
    isAlarmDue: ({ context: { session }, event }) =>
      session.alarmAt !== null && session.alarmAt <= event.now,
    hasRingExpired: ({ context: { session }, event }) =>
      session.alarmAt !== null && hasRingExpired(session.alarmAt, event.now),
    hasReachedNightLimit: ({ context, event }) =>
      event.now >= (getNightLimitAt(context.session) ?? Infinity),
  },
  actions: {
    applyEpoch: assign(({ context, event }) => {
      assertEvent(event, 'epoch.closed');
      return applyEpoch(context, event.epoch, event.now);
    }),
    restartDetection: assign(({ context, event }) => restartDetection(context, event.now)),
    ring: assign({ session: ({ context }) => ringSession(context.session) }),
    snooze: assign({ session: ({ context, event }) => snoozeSession(context.session, event.now) }),
    end: assign({ session: ({ context, event }) => endSession(context, event.now) }),
    endUnattended: assign({ session: ({ context }) => endUnattendedSession(context) }),
    cancel: assign({ session: ({ context, event }) => cancelSession(context.session, event.now) }),
  },
}).createMachine({
  id: 'session',
  context: ({ input }) => ({ ...input, stillEpochCount: 0 }),
  initial: 'opening',
  on: {
    'session.ended': { actions: 'end', target: '.completed' },
    'session.cancelled': { actions: 'cancel', target: '.cancelled' },
  },
  states: {
    opening: {
      description: 'Enters the stored state without repeating the actions that led to it.',
      always: [
        { guard: { type: 'isInState', params: 'ringing' }, target: 'ringing' },
        { guard: { type: 'isInState', params: 'snoozed' }, target: 'waiting.snoozed' },
        { target: 'waiting.monitoring' },
      ],
    },
    waiting: {
      description: 'The alarm is not due yet.',
      initial: 'monitoring',
      on: {
        'clock.advanced': [
          { guard: 'hasRingExpired', actions: ['ring', 'endUnattended'], target: 'completed' },
          { guard: 'isAlarmDue', actions: 'ring', target: 'ringing' },
          { guard: 'hasReachedNightLimit', actions: 'endUnattended', target: 'completed' },
        ],
      },
      states: {
        monitoring: {
          initial: 'settling',
          on: {
            'epoch.closed': { actions: 'applyEpoch' },
            'detection.restarted': { actions: 'restartDetection', target: '.settling' },
          },
          states: {
            settling: {
              always: { guard: { type: 'isInState', params: 'asleep' }, target: 'asleep' },
            },
            asleep: {},
          },
        },
        snoozed: {},
      },
    },
    ringing: {
      on: {
        'clock.advanced': {
          guard: 'hasRingExpired',
          actions: 'endUnattended',
          target: 'completed',
        },
        'alarm.stopped': { actions: 'end', target: 'completed' },
        'alarm.snoozed': { guard: 'canSnooze', actions: 'snooze', target: 'waiting.snoozed' },
      },
    },
    completed: { type: 'final' },
    cancelled: { type: 'final' },
  },
});
