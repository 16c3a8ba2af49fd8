// Metro resolves this module to platform-adapters.android.ts or platform-adapters.ios.ts.
import type { Adapters } from '../ports/adapters';
import type { Clock } from '../ports/clock';
import type { NotificationEventHandler } from './notification-actions';

export type PlatformAdapters = Pick<
  Adapters,
  'dateTimePicker' | 'display' | 'foregroundService' | 'scheduler'
>;

export function createPlatformAdapters(clock: Clock): PlatformAdapters;

/** Call once, at module scope: an action can be pressed while no view is mounted. */
export function registerNotificationHandler(handleEvent: NotificationEventHandler): void;
