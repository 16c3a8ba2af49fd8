import { getInBedMin } from '../sessions/session';
import { convertToWallClock, getSessionZone } from '../time/session-zone';
import { type Instant, MINUTE_MS } from '../time/units';
import type { InsightSession } from './insight-session';
import { findTypicalMinuteOfDay, getMinuteOfDay, wrapMinuteOfDay } from './minute-of-day';
import { computeMean, MIN_SESSION_COUNT } from './statistics';

export const RECENT_NIGHT_COUNT = 7;

const AXIS_INTERVAL_COUNT = 2;

/**
 * Positions are minutes on one wall-clock axis that starts at a midnight, so they can exceed 1440:
 * a night from 23:00 to 07:00 runs from 1380 to 1860.
 */
export interface NightBar {
  endedAt: Instant;
  utcOffsetMin: number;
  bedtimePositionMin: number;
  /** Null if onset is unknown. */
  onsetPositionMin: number | null;
  wakePositionMin: number;
  inBedMin: number;
}

export interface SleepSchedule {
  /** Oldest first. */
  bars: NightBar[];
  /** Three evenly spaced whole hours; the first and the last enclose every bar. */
  tickPositionsMin: number[];
  meanInBedMin: number;
  /** Null if the bedtimes or the wake times are scattered. */
  typicalTimes: { bedtimeMinuteOfDay: number; wakeMinuteOfDay: number } | null;
}

/** Lays out the last 7 of `nights`, which are oldest first. Null for fewer than 3. */
export function computeSleepSchedule(nights: readonly InsightSession[]): SleepSchedule | null {
  if (nights.length < MIN_SESSION_COUNT) return null;
  const recentNights = nights.slice(-RECENT_NIGHT_COUNT);
  // Of the axes that start at one of the bedtimes, the shortest suits night and day sleepers alike.
  const bars = recentNights
    .map((firstNight) => recentNights.map((night) => createBar(night, getBedtime(firstNight))))
    .reduce((best, layout) => (getSpanMin(layout) < getSpanMin(best) ? layout : best));
  const bedtimeMinuteOfDay = findTypicalMinuteOfDay(bars.map((bar) => bar.bedtimePositionMin));
  const wakeMinuteOfDay = findTypicalMinuteOfDay(bars.map((bar) => bar.wakePositionMin));
  return {
    bars,
    tickPositionsMin: listTickPositions(bars),
    meanInBedMin: computeMean(bars.map((bar) => bar.inBedMin)),
    typicalTimes:
      bedtimeMinuteOfDay === null || wakeMinuteOfDay === null
        ? null
        : { bedtimeMinuteOfDay, wakeMinuteOfDay },
  };
}

function getBedtime(night: InsightSession): number {
  return getMinuteOfDay(night.startedAt, getSessionZone(night));
}

function createBar(night: InsightSession, axisStartMin: number): NightBar {
  const { startedAt, onsetAt, wokeAt, endedAt, utcOffsetMin } = night;
  const zone = getSessionZone(night);
  const bedtimePositionMin = axisStartMin + wrapMinuteOfDay(getBedtime(night) - axisStartMin);

  function getPositionMin(instant: Instant): number {
    const wallClockMs = convertToWallClock(instant, zone) - convertToWallClock(startedAt, zone);
    return bedtimePositionMin + Math.max(0, wallClockMs / MINUTE_MS);
  }

  return {
    endedAt,
    utcOffsetMin,
    bedtimePositionMin,
    onsetPositionMin: onsetAt === null ? null : getPositionMin(onsetAt),
    wakePositionMin: getPositionMin(wokeAt),
    inBedMin: getInBedMin(night),
  };
}

function getExtent(bars: readonly NightBar[]): { startMin: number; endMin: number } {
  return {
    startMin: Math.min(...bars.map((bar) => bar.bedtimePositionMin)),
    endMin: Math.max(...bars.map((bar) => bar.wakePositionMin)),
  };
}

function getSpanMin(bars: readonly NightBar[]): number {
  const { startMin, endMin } = getExtent(bars);
  return endMin - startMin;
}

function listTickPositions(bars: readonly NightBar[]): number[] {
  const { startMin, endMin } = getExtent(bars);
  const startHour = Math.floor(startMin / 60);
  const intervalHourCount = Math.ceil((endMin / 60 - startHour) / AXIS_INTERVAL_COUNT);
  return Array.from(
    { length: AXIS_INTERVAL_COUNT + 1 },
    (_, index) => 60 * (startHour + index * intervalHourCount),
  );
}
