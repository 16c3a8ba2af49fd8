/** Runs `task` after every task enqueued before it has settled. */
export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(
      () => task(),
      () => task(),
    );
    lastTask = result;
    return result;
  };
}

/** Shares one call of `task` among all callers. After a rejection, the next caller starts another. */
export function cacheSuccess(task: () => Promise<void>): () => Promise<void> {
  let result: Promise<void> | null = null;
  return () =>
    (result ??= task().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}
