import { expect, it } from 'vitest';
import { findBestPath } from './findBestPath.js';
import { createLexicon } from './lexicon.js';
import { createStateGraph, UNKNOWN_SENONE } from './stateGraph.js';

const [SIL, AH, EY, T, UW, UW_BEFORE_EY] = [0, 1, 2, 3, 4, 5] as const;
const LEXICON = createLexicon(
  ['a AH', 'a(2) EY', 'two T UW'],
  Object.entries({ SIL, AH, EY, T, UW, 'UW T EY e': UW_BEFORE_EY }).map(([name, senone]) => ({
    name,
    senones: [senone],
  })),
);

/** Each frame costs nothing for its senone in `spokenSenones`, and 1 for any other. */
function alignFrames(transcript: string, spokenSenones: number[]) {
  const graph = createStateGraph(transcript.split(' ').filter(Boolean), LEXICON);
  const getCost = (frame: number, senone: number) => Number(senone !== spokenSenones[frame]);
  const path = findBestPath(graph, spokenSenones.length, getCost);
  return path && [...path];
}

it.each([
  ['the duration of each phone', 'two', [T, UW, UW, UW]],
  ['pauses around words', 'two a', [SIL, T, UW, SIL, SIL, AH, SIL]],
  ['the pronunciation that was spoken', 'a', [EY, EY]],
  ['the triphone for the next word', 'two a', [T, UW_BEFORE_EY, EY]],
  ['the frames of an unknown word', 'a zzyzx a', [AH, UNKNOWN_SENONE, UNKNOWN_SENONE, EY]],
  ['only silence in an empty transcript', '', [SIL, SIL]],
])('finds %s', (_, transcript, spokenSenones) => {
  expect(alignFrames(transcript, spokenSenones)).toEqual(spokenSenones);
});

it('does not use a triphone before another phone than its context', () => {
  expect(alignFrames('two a', [T, UW, UW_BEFORE_EY, AH])).not.toContain(UW_BEFORE_EY);
});

it('finds no path with fewer frames than phones', () => {
  expect(alignFrames('two a', [T, UW])).toBeUndefined();
});
