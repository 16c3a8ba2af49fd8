/**
 * A long computation that yields its progress, from 0 to 1, after each short step, so that the
 * caller can return to the event loop between steps.
 */
export type IncrementalTask<Result> = Generator<number, Result, void>;

/** Runs every step of `task` synchronously. */
export function completeTask<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
