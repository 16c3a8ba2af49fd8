import type { InsightSession } from '../src/domain/insights/insight-session';
import type { SessionType } from '../src/domain/sessions/session';
import { getUtcOffsetMin } from '../src/domain/time/local-time';
import { MINUTE_MS } from '../src/domain/time/units';

type Fields = Partial<InsightSession>;

/** `startTime` is an ISO date and time, local unless it has an offset. */
export function buildNap(startTime: string, fields: Fields = {}): InsightSession {
  return buildInsightSession('nap', startTime, 30, fields);
}

export function buildNight(startTime: string, inBedMin = 480, fields: Fields = {}): InsightSession {
  return buildInsightSession('night', startTime, inBedMin, fields);
}

/** Every metric is null unless `fields` sets it. */
function buildInsightSession(
  type: SessionType,
  startTime: string,
  inBedMin: number,
  fields: Fields,
): InsightSession {
  const startedAt = Date.parse(startTime);
  const endedAt = startedAt + inBedMin * MINUTE_MS;
  return {
    type,
    source: 'sensor',
    utcOffsetMin: getUtcOffsetMin(endedAt),
    startedAt,
    onsetAt: null,
    wokeAt: endedAt,
    endedAt,
    plannedSleepMin: null,
    latencyMin: null,
    asleepMin: null,
    efficiency: null,
    mood: null,
    tagIds: [],
    ...fields,
  };
}
