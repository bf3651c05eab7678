import seedrandom from 'seedrandom';
import { isWordFeature, type FeatureList } from '../../src/analysis/extraction/scoring/features.js';
import {
  getProbabilities,
  listInterpretations,
  SHORTLIST_LENGTH,
  sumValues,
  type Interpretation,
} from '../../src/analysis/extraction/scoring/interpretations.js';
import { Scorer } from '../../src/analysis/extraction/scoring/scorer.js';
import { addWeight, type Weights } from '../../src/analysis/extraction/scoring/weights.js';
import type { Example } from './examples.js';

/** Few epochs keep the probabilities honest: more make them extreme, without finding more. */
const EPOCH_COUNT = 3;

/** Words are many and each is rare, so their weights move more slowly. */
const LEARNING_RATES = { words: 0.04, other: 0.1 };

/** Gradients smaller than this change nothing, and most interpretations have one. */
const MIN_GRADIENT = 1e-3;

function isCorrect({ candidates }: Interpretation, { matches }: Example): boolean {
  return (
    candidates.length === matches.length &&
    matches.every((options) => candidates.some((candidate) => options.includes(candidate)))
  );
}

/** The gradient of the log probability that the example's interpretation is a correct one. */
function computeGradients(example: Example, weights: Weights): Weights {
  const scorer = new Scorer(example.discussion, weights);
  const shortlist = new Set([
    ...example.matches.flat(),
    ...scorer.selectBest(example.candidates, SHORTLIST_LENGTH),
  ]);
  const interpretations = listInterpretations([...shortlist], scorer);
  const probabilities = getProbabilities(interpretations);
  const correctProbabilities = interpretations.map((interpretation, index) =>
    isCorrect(interpretation, example) ? probabilities[index]! : 0,
  );
  const correctTotal = sumValues(correctProbabilities);
  if (correctTotal === 0) return new Map();

  const listGradients = new Map<FeatureList, number>();
  interpretations.forEach(({ candidates, pairFeatureLists }, index) => {
    const gradient = correctProbabilities[index]! / correctTotal - probabilities[index]!;
    for (const features of [
      ...candidates.flatMap(({ featureLists }) => featureLists),
      ...pairFeatureLists,
    ]) {
      listGradients.set(features, (listGradients.get(features) ?? 0) + gradient);
    }
  });
  const gradients: Weights = new Map();
  for (const [features, gradient] of listGradients) {
    if (Math.abs(gradient) < MIN_GRADIENT) continue;
    for (const { name, values } of features) {
      for (const value of values) addWeight(gradients, name, value, gradient);
    }
  }
  return gradients;
}

function runEpoch(
  examples: Example[],
  weights: Weights,
  squaredGradients: Weights,
  vocabulary: ReadonlySet<string>,
): void {
  for (const example of examples) {
    for (const [name, gradients] of computeGradients(example, weights)) {
      const hasWords = isWordFeature(name);
      const rate = hasWords ? LEARNING_RATES.words : LEARNING_RATES.other;
      for (const [value, gradient] of gradients) {
        if (hasWords && !vocabulary.has(value)) continue;
        const squaredSum = addWeight(squaredGradients, name, value, gradient ** 2);
        addWeight(weights, name, value, (rate * gradient) / Math.sqrt(1 + squaredSum));
      }
    }
  }
}

/**
 * Maximizes the likelihood of the labels with AdaGrad, and averages the weights that the epochs end
 * with, since each depends on the order of the examples. Only words of `vocabulary` get weights.
 */
export function trainWeights(examples: Example[], vocabulary: ReadonlySet<string>): Weights {
  const weights: Weights = new Map();
  const squaredGradients: Weights = new Map();
  const meanWeights: Weights = new Map();
  const random = seedrandom('outcomes');
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const shuffledExamples = examples
      .map((example) => ({ example, key: random() }))
      .sort((left, right) => left.key - right.key)
      .map(({ example }) => example);
    runEpoch(shuffledExamples, weights, squaredGradients, vocabulary);
    for (const [name, valueWeights] of weights) {
      for (const [value, weight] of valueWeights)
        addWeight(meanWeights, name, value, weight / EPOCH_COUNT);
    }
  }
  return meanWeights;
}
