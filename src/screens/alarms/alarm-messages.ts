import { MAX_ALARM_COUNT } from '../../domain/alarms/alarm';

export const PAST_DATE_MESSAGE = 'That time has passed. Pick a later time or date.';
export const ALARM_LIMIT_MESSAGE = `You can have up to ${MAX_ALARM_COUNT} alarms. Delete one first.`;
