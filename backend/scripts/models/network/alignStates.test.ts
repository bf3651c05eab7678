import { expect, it } from 'vitest';
import { alignStates } from './alignStates.js';

it('changes state where the scores do', () => {
  const scores = [
    [0, -9],
    [0, -9],
    [-9, 0],
  ];

  expect(alignStates(scores.flat(), 2)).toEqual([0, 0, 1]);
});

it('gives a frame to a state that fits none', () => {
  const scores = [
    [0, -9, -9],
    [0, -5, -9],
    [-9, -9, 0],
    [-9, -9, 0],
  ];

  expect(alignStates(scores.flat(), 3)).toEqual([0, 1, 2, 2]);
});
