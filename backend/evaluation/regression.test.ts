import { describe, expect, test } from 'vitest';
import { readCallSets, removePunctuation } from './labelledCalls.js';
import { scoreCalls } from './scoreCalls.js';

const GROUPS = [
  {
    name: 'typical',
    setNames: ['changes', 'difficult', 'errands', 'everyday', 'mixed', 'services', 'trades'],
    minimums: [
      ['startF1', 0.9],
      ['automaticPrecision', 0.95],
      ['automaticRecall', 0.6],
      ['changeF1', 0.88],
      ['taskF1', 0.8],
      ['locationRecall', 0.75],
      ['summaryRecall', 0.75],
    ],
  },
  {
    name: 'indirect',
    setNames: ['business', 'indirect'],
    minimums: [
      ['startF1', 0.48],
      ['automaticPrecision', 0.75],
      ['changeF1', 0.5],
      ['taskF1', 0.8],
    ],
  },
] as const;

const callSets = readCallSets();

describe.each(GROUPS)('on $name calls', ({ setNames, minimums }) => {
  const calls = setNames.flatMap((setName) => callSets.get(setName) ?? []);

  describe.each([
    { form: 'with punctuation', scores: scoreCalls(calls) },
    { form: 'without punctuation', scores: scoreCalls(calls.map(removePunctuation)) },
  ])('$form', ({ scores }) => {
    test.for(minimums)('%s is at least %d', ([metric, minimum]) => {
      expect(scores[metric]).toBeGreaterThanOrEqual(minimum);
    });
  });
});
