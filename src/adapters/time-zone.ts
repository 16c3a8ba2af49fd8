import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { TimeZone } from '../ports/time-zone';

/** Call at module scope, so that it reads the zone that Hermes has cached. */
export function createTimeZone(): TimeZone {
  const initialZoneId = getZoneId();
  return {
    isStale: () => getZoneId() !== initialZoneId,
    reloadApp: () => reloadAppAsync('The time zone has changed.'),
  };
}

function getZoneId(): string | null {
  return getCalendars()[0].timeZone;
}
