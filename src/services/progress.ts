import type { IncrementalTask } from '../domain/incremental-task';
import type { Clock } from '../ports/clock';

/** How long a task may run before touches and rendering get a turn. */
const TIME_SLICE_MS = 50;

/** `progress` is from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/**
 * Returns a function for a long task to await after each step. Once per time slice it calls
 * `onProgress` and returns to the event loop.
 */
export function createProgressReporter(
  clock: Clock,
  onProgress?: ProgressListener,
): (progress: number) => Promise<void> {
  let sliceStartedAt = clock.getNow();
  return async (progress) => {
    if (clock.getNow() - sliceStartedAt < TIME_SLICE_MS) return;
    onProgress?.(progress);
    await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
    sliceStartedAt = clock.getNow();
  };
}

export async function runIncrementally<Result>(
  task: IncrementalTask<Result>,
  clock: Clock,
  onProgress?: ProgressListener,
): Promise<Result> {
  const reportProgress = createProgressReporter(clock, onProgress);
  let step = task.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = task.next();
  }
  return step.value;
}
