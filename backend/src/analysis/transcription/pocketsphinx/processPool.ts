import pLimit from 'p-limit';

export interface ProcessPool {
  /**
   * Runs `task` for each input, and returns the results in input order. The first failure aborts
   * the signal that the other tasks received, and is thrown after they have all ended.
   */
  map<Input, Result>(
    inputs: Input[],
    task: (input: Input, signal: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result[]>;
}

/**
 * Runs at most `size` tasks at once. Each `map` call keeps at most `size` tasks in the shared FIFO
 * queue, so concurrent calls take turns and a short one does not wait for a long one to finish.
 */
export function createProcessPool(size: number): ProcessPool {
  const limitPool = pLimit(size);
  return {
    async map(inputs, task, callerSignal) {
      const failure = new AbortController();
      const signal = AbortSignal.any([failure.signal, ...(callerSignal ? [callerSignal] : [])]);
      const limitCall = pLimit(size);

      const results = inputs.map((input) =>
        limitCall(async () => {
          signal.throwIfAborted();
          try {
            return await limitPool(() => task(input, signal));
          } catch (error) {
            failure.abort(error);
            throw error;
          }
        }),
      );
      await Promise.allSettled(results);
      signal.throwIfAborted();
      return Promise.all(results);
    },
  };
}
