import { expect, it } from 'vitest';
import type { LatticeNode } from './lattice.js';
import { rescoreLattice } from './rescoreLattice.js';

const WORDS = ['<s>', '</s>', 'see', 'you', 'monday', 'sunday'];
const PAUSE = undefined;

/** Every trigram is equally likely, except that `likelyTrigram` is 9 times as likely. */
function createModel(likelyTrigram = '') {
  return {
    wordIds: new Map(WORDS.map((word, id) => [word, id])),
    getLogProbability: (...ids: number[]) =>
      Math.log(ids.map((id) => WORDS[id]).join(' ') === likelyTrigram ? 0.9 : 0.1),
  };
}

/** Each column holds the alternatives of one second, which all sound equally good. */
function createLattice(...columns: (string | undefined)[][]): LatticeNode[] {
  const layers = [['<s>'], ...columns, ['</s>']].map((words, timeSec) =>
    words.map((word): LatticeNode => ({ word, timeSec, links: [] })),
  );
  for (const node of layers.flat()) {
    node.links = (layers[node.timeSec + 1] ?? []).map((target) => ({ target, acousticScore: -50 }));
  }
  return layers.flat();
}

it('chooses a word by the two before it, across a pause', () => {
  const lattice = createLattice(['see'], ['you'], [PAUSE], ['monday', 'sunday']);

  const words = rescoreLattice(lattice, createModel('see you sunday'));

  expect(words.map(({ text }) => text)).toEqual(['see', 'you', 'sunday']);
});

it('prefers the word that fits the audio better', () => {
  const lattice = createLattice(['monday', 'sunday']);
  lattice[2]!.links[0]!.acousticScore = -10;

  expect(rescoreLattice(lattice, createModel())).toMatchObject([{ text: 'sunday' }]);
});

it('gives a word the square of its posterior as confidence', () => {
  const lattice = createLattice(['see'], ['you'], ['monday', 'sunday']);

  const words = rescoreLattice(lattice, createModel('see you sunday'));

  expect(words.at(-1)?.confidence).toBeCloseTo(0.9 ** 2);
});

it('adds up the pronunciations of one word', () => {
  const words = rescoreLattice(createLattice(['monday', 'monday']), createModel());

  expect(words).toEqual([{ text: 'monday', confidence: expect.closeTo(1) }]);
});

it('finds no words in an empty lattice', () => {
  expect(rescoreLattice([], createModel())).toEqual([]);
});
