import type { CompletedSession } from '../../domain/sessions/session';
import { convertToWallClock, getSessionZone } from '../../domain/time/session-zone';
import { HOUR_MS, type Instant, MINUTE_MS } from '../../domain/time/units';

const HOURLY_LABELS_MIN_DURATION_MS = 4 * HOUR_MS;

export interface TimeLabel {
  instant: Instant;
  left: number;
  align: 'left' | 'center' | 'right';
}

/** Lays out up to 4 labels that do not overlap: start, wake time, then onset and round times. */
export function layOutTimeLabels(
  session: CompletedSession,
  chartWidth: number,
  labelWidth: number,
): TimeLabel[] {
  const { startedAt, wokeAt, onsetAt } = session;
  const labels: TimeLabel[] = [
    { instant: startedAt, left: 0, align: 'left' },
    { instant: wokeAt, left: chartWidth - labelWidth, align: 'right' },
  ];

  /** Returns whether the label fitted. */
  function addLabel(instant: Instant): boolean {
    const left = ((instant - startedAt) / (wokeAt - startedAt)) * chartWidth - labelWidth / 2;
    const hasRoom =
      left > 0 &&
      left < chartWidth - labelWidth &&
      labels.every((label) => Math.abs(label.left - left) >= labelWidth);
    if (!hasRoom) return false;
    labels.push({ instant, left, align: 'center' });
    return true;
  }

  const hasOnsetLabel = onsetAt !== null && addLabel(onsetAt);
  if (!hasOnsetLabel)
    [1 / 3, 2 / 3].forEach((fraction) => addLabel(getRoundTime(session, fraction)));
  if (labels.length === 2) addLabel(getRoundTime(session, 1 / 2));
  return labels;
}

/** The whole hour, or in a short session the multiple of 5 min, nearest `fraction` of the way. */
function getRoundTime(session: CompletedSession, fraction: number): Instant {
  const durationMs = session.wokeAt - session.startedAt;
  const stepMs = durationMs >= HOURLY_LABELS_MIN_DURATION_MS ? HOUR_MS : 5 * MINUTE_MS;
  const instant = session.startedAt + Math.round(durationMs * fraction);
  const wallClockMs = convertToWallClock(instant, getSessionZone(session));
  return instant + Math.round(wallClockMs / stepMs) * stepMs - wallClockMs;
}
