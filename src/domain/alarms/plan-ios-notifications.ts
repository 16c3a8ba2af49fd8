import { getLocalDate, getTimeOfDay } from '../time/local-time';
import { type Instant, MINUTE_MS, SECOND_MS } from '../time/units';
import type { AlarmNotification } from './alarm-notification';
import { isRepeating, listOccurrences } from './alarm-schedule';
import { createNotification } from './create-notification';
import { getNextOccurrence } from './next-occurrence';
import { type AlarmSources, listRings, type Ring } from './ring';
import { getSoundDelayMs, SECOND_SOUND_DELAY_MS, type SoundSettings } from './ring-sound';

export const MAX_IOS_PENDING_COUNT = 64;
/** A session, a test alarm and 31 days of one daily alarm. The other notifications are follow-ups. */
const MAX_RING_COUNT = 33;
const SESSION_FOLLOW_UP_COUNT = 19;
const ALARM_FOLLOW_UP_COUNT = 9;
/** iOS plays at most 30 s of a notification's sound. */
const FOLLOW_UP_INTERVAL_MS = 30 * SECOND_MS;

const REFILL_MESSAGE = 'Open the app to keep your alarms running.';

/** One notification for each of the soonest rings, and follow-ups for the first few of them. */
export function planIosNotifications(
  sources: AlarmSources,
  settings: SoundSettings,
): AlarmNotification[] {
  const allRings = listRings(sources, (alarm) => listOccurrences(alarm, MAX_RING_COUNT));
  const rings = [
    ...allRings.filter((ring) => ring.session),
    ...allRings.filter((ring) => !ring.session),
  ].slice(0, MAX_RING_COUNT);
  const lastRepeatingRing = sources.alarms.some((alarm) => alarm.isEnabled && isRepeating(alarm))
    ? rings.at(-1)
    : undefined;

  let spareCount = MAX_IOS_PENDING_COUNT - rings.length;
  return rings.flatMap((ring) => {
    const followUpCount = Math.min(
      spareCount,
      ring.session ? SESSION_FOLLOW_UP_COUNT : ALARM_FOLLOW_UP_COUNT,
    );
    spareCount -= followUpCount;
    const series = planSeries(ring, followUpCount, settings);
    return ring === lastRepeatingRing
      ? series.map((notification) => ({ ...notification, body: REFILL_MESSAGE }))
      : series;
  });
}

function planSeries(
  ring: Ring,
  followUpCount: number,
  settings: SoundSettings,
): AlarmNotification[] {
  const followsLocalTime = !ring.session && !ring.isTest;
  // A ring without follow-ups has one chance to be heard, so it starts at full volume.
  const hasRamp = settings.rampSec > 0 && followUpCount > 0;
  return Array.from({ length: followUpCount + 1 }, (_, index) => {
    const offsetMs = index * FOLLOW_UP_INTERVAL_MS;
    const notification = createNotification(ring, index, offsetMs, settings);
    return {
      ...notification,
      trigger: followsLocalTime && !isInRepeatedHour(notification.fireAt) ? 'localTime' : 'instant',
      tone: hasRamp && index === 0 ? 'fadeIn' : 'full',
      isMutedInForeground: offsetMs < getSoundDelayMs(settings) + SECOND_SOUND_DELAY_MS,
    };
  });
}

/** True in the second pass of a repeated hour, whose local time denotes the first pass. */
function isInRepeatedHour(instant: Instant): boolean {
  const rule = { ...getTimeOfDay(instant), date: getLocalDate(instant), repeatDays: [] };
  return getNextOccurrence(rule, instant - MINUTE_MS) === null;
}
