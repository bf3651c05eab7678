import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createLanguageModel } from './languageModel.js';
import { MODEL_PATHS } from './modelPaths.js';
import { parseTrie } from './trieFile.js';

const model = createLanguageModel(parseTrie(readFileSync(MODEL_PATHS.languageModel)));

function getProbability(first: string, second: string, third: string): number {
  const getId = (word: string) => model.wordIds.get(word)!;
  return Math.exp(model.getLogProbability(getId(first), getId(second), getId(third)));
}

it.each([
  ['a common history', 'see', 'you'],
  ['a history that it backs off from', 'kitchen', 'hello'],
])('has probabilities that sum to about 1 after %s', (_, first, second) => {
  const words = [...model.wordIds.keys()];

  const sum = words.reduce((total, word) => total + getProbability(first, second, word), 0);

  // The words that were cut from the vocabulary had about 2%.
  expect(sum).toBeCloseTo(1, 1);
});

it('conditions a word on both words before it', () => {
  expect(getProbability('thank', 'you', 'very')).toBeGreaterThan(
    10 * getProbability('can', 'you', 'very'),
  );
});

it('refuses a file in another format', () => {
  expect(() => parseTrie(Buffer.from('\\data\\'))).toThrow('not a binary trigram model');
});
