import { expect, it } from 'vitest';
import { parseLattice } from './lattice.js';

const nodes = parseLattice(
  [
    'N=4\tL=2',
    'I=0\tt=1.00\tW=!SENT_END\tv=1',
    'I=1\tt=0.80\tW=!NULL\tv=1',
    'I=2\tt=0.20\tW=friday\tv=2',
    'I=3\tt=0.00\tW=!SENT_START\tv=1',
    'J=0\tS=2\tE=1\ta=-104.2\tp=0.5',
    'J=1\tS=2\tE=0\ta=-110.6\tp=1e-01',
  ].join('\n'),
);

it("lists the nodes by time, with the language model's markers and no word for a pause", () => {
  expect(nodes.map(({ word }) => word)).toEqual(['<s>', 'friday', undefined, '</s>']);
});

it('links a word to each node that can follow it', () => {
  expect(nodes[1]?.links).toMatchObject([
    { target: { timeSec: 0.8 }, acousticScore: -104.2 },
    { target: { timeSec: 1 }, acousticScore: -110.6 },
  ]);
});
