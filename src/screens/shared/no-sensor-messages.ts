import type { SessionType } from '../../domain/sessions/session';

export const NO_SENSOR_MESSAGES: Record<SessionType, string> = {
  nap: 'No motion sensor, so this nap is a plain timer from Start.',
  night: "No motion sensor, so this night's sleep isn't measured.",
};
