import { MINUTE_MS, SECOND_MS } from '../time/units';
import type { Alarm } from './alarm';
import type { AlarmNotification, NotificationTone } from './alarm-notification';
import { isRepeating, listOccurrences } from './alarm-schedule';
import { createNotification } from './create-notification';
import { type AlarmSources, listRings, type Ring } from './ring';
import { getSoundDelayMs, type SoundSettings } from './ring-sound';

/**
 * When the full-volume loop starts, after the ramp. Opening the notification shade ends a loop, and
 * so does the sound of any other notification; each follow-up starts it again.
 */
const LOOP_OFFSETS_MIN = [0, 1, 2, 3, 6, 10];

/**
 * A one-off series for the next ring of each source, and repeating triggers for every later
 * occurrence. At most 14 per alarm, which keeps 30 alarms below Android's limit of 500.
 */
export function planAndroidNotifications(
  sources: AlarmSources,
  settings: SoundSettings,
): AlarmNotification[] {
  return [
    ...listRings(sources).flatMap((ring) => planSeries(ring, settings)),
    ...sources.alarms.filter(isRepeating).flatMap((alarm) => planRepeats(alarm, settings)),
  ];
}

function planSeries(ring: Ring, settings: SoundSettings): AlarmNotification[] {
  const soundOffsetMs = getSoundDelayMs(settings);
  const loopOffsetMs = soundOffsetMs + settings.rampSec * SECOND_MS;
  const steps: { offsetMs: number; tone: NotificationTone }[] = [];
  if (soundOffsetMs > 0) steps.push({ offsetMs: 0, tone: 'vibration' });
  if (settings.rampSec > 0) steps.push({ offsetMs: soundOffsetMs, tone: 'fadeIn' });
  for (const offsetMin of LOOP_OFFSETS_MIN) {
    steps.push({ offsetMs: loopOffsetMs + offsetMin * MINUTE_MS, tone: 'full' });
  }
  return steps.map(({ offsetMs, tone }, index) => ({
    ...createNotification(ring, index, offsetMs, settings),
    tone,
  }));
}

/** These ring only if the app has not run since the previous occurrence, so they have no ramp. */
function planRepeats(alarm: Alarm, settings: SoundSettings): AlarmNotification[] {
  const isDaily = alarm.repeatDays.length === 7;
  const triggerCount = isDaily ? 1 : alarm.repeatDays.length;
  return listOccurrences(alarm, triggerCount + 1)
    .slice(1)
    .map((dueAt) => ({
      ...createNotification(
        { dueAt, session: null, alarms: [alarm], isTest: false },
        0,
        0,
        settings,
      ),
      id: `repeat-${alarm.id}-${isDaily ? 'daily' : new Date(dueAt).getDay()}`,
      trigger: isDaily ? 'daily' : 'weekly',
    }));
}
