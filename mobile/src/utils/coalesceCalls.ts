/**
 * Returns a function that runs `task` without overlap. All calls that arrive during a run share
 * the next run, so each caller awaits a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;

  return () => {
    if (!nextRun) {
      nextRun = previousRun.then(() => {
        nextRun = null;
        return task();
      });
      previousRun = nextRun.catch(() => {});
    }
    return nextRun;
  };
}
