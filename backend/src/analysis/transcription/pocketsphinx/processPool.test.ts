import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createProcessPool } from './processPool.js';

it('returns the results in input order', async () => {
  const results = await createProcessPool(2).map([1, 2, 3], (value) => setImmediate(value * 10));

  expect(results).toEqual([10, 20, 30]);
});

it('limits the running tasks across calls to its size', async () => {
  const pool = createProcessPool(2);
  let runningCount = 0;
  let peakCount = 0;
  const task = async () => {
    peakCount = Math.max(peakCount, ++runningCount);
    await setImmediate();
    runningCount--;
  };

  await Promise.all([pool.map([1, 2, 3], task), pool.map([4, 5, 6], task)]);

  expect(peakCount).toBe(2);
});

it('starts a short call after one round of a long call', async () => {
  const pool = createProcessPool(2);
  const startOrder: string[] = [];
  const task = (name: string) => setImmediate(startOrder.push(name));

  await Promise.all([pool.map(Array(100).fill('long'), task), pool.map(['short'], task)]);

  expect(startOrder.indexOf('short')).toBe(2);
});

it('throws the first failure after the other running tasks have stopped', async () => {
  const stoppedTasks: string[] = [];

  const results = createProcessPool(2).map(['slow', 'failing'], async (name, signal) => {
    if (name === 'failing') throw new Error('Decoder crashed');
    await once(signal, 'abort');
    await setImmediate();
    stoppedTasks.push(name);
  });

  await expect(results).rejects.toThrow('Decoder crashed');
  expect(stoppedTasks).toEqual(['slow']);
});

it('starts no further task after an abort', async () => {
  const controller = new AbortController();
  const startedTasks: number[] = [];
  const task = async (value: number) => {
    startedTasks.push(value);
    controller.abort(new Error('Shutting down'));
  };

  const results = createProcessPool(1).map([1, 2, 3], task, controller.signal);

  await expect(results).rejects.toThrow('Shutting down');
  expect(startedTasks).toEqual([1]);
});
