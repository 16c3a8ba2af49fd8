import type { TaggedSession } from '../sessions/session';

/** The fields of a completed session that the statistics read. */
export type InsightSession = Pick<
  TaggedSession,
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
  | 'tagIds'
>;

export type Metric = 'latencyMin' | 'asleepMin' | 'efficiency' | 'mood';
