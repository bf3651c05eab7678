import { describe, expect, test, vi } from 'vitest';
import { memoize, memoizePair } from './memoize.js';

describe('memoize', () => {
  test('computes once for a key, even when the result is undefined', () => {
    const compute = vi.fn<(key: object) => undefined>();
    const getResult = memoize(compute);
    const key = {};

    getResult(key);
    getResult(key);

    expect(compute).toHaveBeenCalledOnce();
  });

  test('keeps a result for each key', () => {
    const getLength = memoize((words: string[]) => words.length);

    expect([['a'], ['a', 'b']].map((words) => getLength(words))).toEqual([1, 2]);
  });
});

describe('memoizePair', () => {
  const [left, right] = [['a'], ['b']];

  test('returns the same object for the same pair', () => {
    const joinLists = memoizePair((first: string[], second) => [...first, ...second]);

    expect(joinLists(left, right)).toBe(joinLists(left, right));
  });

  test('distinguishes the order of a pair', () => {
    const joinLists = memoizePair((first: string[], second) => [...first, ...second]);

    joinLists(left, right);

    expect(joinLists(right, left)).toEqual(['b', 'a']);
  });
});
