import { describe, expect, test } from 'vitest';
import { readCallSets, removePunctuation } from './labelledCalls.js';
import { scoreCalls } from './scoreCalls.js';

const calls = [...readCallSets().values()].flat();

describe.each([
  { form: 'punctuated', scores: scoreCalls(calls) },
  { form: 'unpunctuated', scores: scoreCalls(calls.map(removePunctuation)) },
])('on all $form calls', ({ scores }) => {
  test.each([
    ['startF1', 0.9],
    ['automaticPrecision', 0.95],
    ['automaticRecall', 0.6],
    ['changeF1', 0.88],
    ['taskF1', 0.8],
    ['locationRecall', 0.75],
    ['summaryRecall', 0.75],
  ] as const)('%s is at least %d', (metric, minimum) => {
    expect(scores[metric]).toBeGreaterThanOrEqual(minimum);
  });
});
