import type { NotificationEvent } from '../ports/alarm-scheduler';

export type NotificationEventHandler = (event: NotificationEvent) => Promise<void>;

interface NotificationAction {
  /** The event that pressing the action reports. */
  id: NotificationEvent;
  title: string;
}

const STOP_ACTION: NotificationAction = { id: 'stopPressed', title: 'Stop' };
const SNOOZE_ACTION: NotificationAction = { id: 'snoozePressed', title: 'Snooze 5 min' };

export function listActions(isSnoozeOffered: boolean): NotificationAction[] {
  return isSnoozeOffered ? [STOP_ACTION, SNOOZE_ACTION] : [STOP_ACTION];
}

/** Any `actionId` other than those of the actions is a tap on the notification's body. */
export function getPressEvent(actionId: string | undefined): NotificationEvent {
  return [STOP_ACTION, SNOOZE_ACTION].find(({ id }) => id === actionId)?.id ?? 'opened';
}
