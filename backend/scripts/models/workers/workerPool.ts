import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type * as tasks from './tasks.js';

type Tasks = typeof tasks;

const pool = new Piscina({
  filename: new URL('tasks.ts', import.meta.url).href,
  // On Node.js 20 a worker does not inherit the TypeScript loader.
  execArgv: ['--import', new URL('registerLoader.mjs', import.meta.url).href],
  minThreads: availableParallelism(),
  maxThreads: availableParallelism(),
});

/** Runs an export of tasks.ts in a worker thread. Shared memory in `argument` is not copied. */
export function runTask<Name extends keyof Tasks>(
  name: Name,
  argument: Parameters<Tasks[Name]>[0],
): Promise<ReturnType<Tasks[Name]>> {
  return pool.run(argument, { name });
}
