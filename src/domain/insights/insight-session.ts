import type { CompletedSession } from '../sessions/session';

/** The fields of a completed session that the statistics read. */
export interface InsightSession extends Pick<
  CompletedSession,
  | 'type'
  | 'source'
  | 'utcOffsetMin'
  | 'startedAt'
  | 'onsetAt'
  | 'wokeAt'
  | 'endedAt'
  | 'plannedSleepMin'
  | 'latencyMin'
  | 'asleepMin'
  | 'efficiency'
  | 'mood'
> {
  tagIds: string[];
}

export type Metric = 'latencyMin' | 'asleepMin' | 'efficiency' | 'mood';
