import { expect, it } from 'vitest';
import {
  getMixtureProbability,
  interpolateModels,
  pruneModel,
  type NgramModel,
} from './ngramModel.js';
import { trainKneserNey } from './trainKneserNey.js';

const VOCABULARY = new Set('<s> </s> see thank you then friday'.split(' '));
const farewells = trainKneserNey(['see you friday', 'see you friday', 'see you then'], 1);
const thanks = trainKneserNey(['thank you', 'thank you then'], 1);
const components = [farewells, thanks].map((model) => ({ model, weight: 0.5 }));

function sumProbabilities(model: NgramModel, history: string) {
  return [...VOCABULARY]
    .map((word) => getMixtureProbability([{ model, weight: 1 }], `${history} ${word}`))
    .reduce((sum, probability) => sum + probability);
}

it.each(['<s>', 'see you', 'then you'])('trains a distribution after "%s"', (history) => {
  expect(sumProbabilities(farewells, history)).toBeCloseTo(1);
});

it('interpolates to a distribution', () => {
  expect(sumProbabilities(interpolateModels(components, VOCABULARY), 'see you')).toBeCloseTo(1);
});

it('prunes to a smaller distribution', () => {
  const model = interpolateModels(components, VOCABULARY);
  const sizeBeforePruning = model.size;

  pruneModel(model, 0.02);

  expect(model.size).toBeLessThan(sizeBeforePruning);
  expect(sumProbabilities(model, 'see you')).toBeCloseTo(1);
});
