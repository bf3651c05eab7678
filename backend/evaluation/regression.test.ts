import { describe, expect, test } from 'vitest';
import { readCallSets, removePunctuation } from './labelledCalls.js';
import { scoreCalls } from './scoreCalls.js';

const SETS = [
  {
    name: 'everyday',
    minimums: [
      ['startF1', 0.94],
      ['automaticPrecision', 0.97],
      ['automaticRecall', 0.8],
      ['changeF1', 0.9],
      ['taskF1', 0.85],
      ['locationRecall', 0.75],
      ['summaryRecall', 0.75],
    ],
  },
  {
    name: 'difficult',
    minimums: [
      ['startF1', 0.78],
      ['automaticPrecision', 0.95],
      ['changeF1', 0.75],
      ['taskF1', 0.8],
    ],
  },
] as const;

const callSets = readCallSets('held-out');

describe.each(SETS)('on held-out $name calls', ({ name, minimums }) => {
  const calls = callSets.get(name) ?? [];

  describe.each([
    { form: 'with punctuation', scores: scoreCalls(calls) },
    { form: 'without punctuation', scores: scoreCalls(calls.map(removePunctuation)) },
  ])('$form', ({ scores }) => {
    test.for(minimums)('%s is at least %d', ([metric, minimum]) => {
      expect(scores[metric]).toBeGreaterThanOrEqual(minimum);
    });
  });
});
