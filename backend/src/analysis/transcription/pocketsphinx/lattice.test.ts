import { expect, it } from 'vitest';
import { parseLattice, sumPosteriors } from './lattice.js';

const arcs = parseLattice(
  [
    'N=4\tL=3',
    'I=0\tt=1.00\tW=!SENT_END\tv=1',
    'I=1\tt=0.20\tW=friday\tv=1',
    'I=2\tt=0.24\tW=friday\tv=2',
    'I=3\tt=0.20\tW=saturday\tv=1',
    'J=0\tS=1\tE=0\ta=-104.2\tp=0.5',
    'J=1\tS=2\tE=0\ta=-110.6\tp=0.4',
    'J=2\tS=3\tE=0\ta=-111.0\tp=1e-01',
  ].join('\n'),
);

it('adds the hypotheses of a word that differ in start time or pronunciation', () => {
  expect(sumPosteriors(arcs, 'friday', 0.6)).toBeCloseTo(0.9);
});

it('leaves out hypotheses that do not cover the time', () => {
  expect(sumPosteriors(arcs, 'friday', 0.22)).toBeCloseTo(0.5);
});
