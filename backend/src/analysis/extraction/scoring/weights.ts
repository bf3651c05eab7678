import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { FeatureList } from './features.js';

/** The weight of each feature, by its name and then its value. An absent feature weighs nothing. */
export type Weights = Map<string, Map<string, number>>;

/** In backend/models, from both backend/src and backend/dist. A line is a name, a value and a weight. */
export const WEIGHTS_PATH = fileURLToPath(
  new URL('../../../../models/outcome-weights.tsv', import.meta.url),
);

export function addWeight(weights: Weights, name: string, value: string, amount: number): number {
  const valueWeights = weights.get(name) ?? new Map<string, number>();
  const weight = (valueWeights.get(value) ?? 0) + amount;
  weights.set(name, valueWeights.set(value, weight));
  return weight;
}

export function sumWeights(features: FeatureList, weights: Weights): number {
  let sum = 0;
  for (const { name, values } of features) {
    const valueWeights = weights.get(name);
    if (!valueWeights) continue;
    for (const value of values) sum += valueWeights.get(value) ?? 0;
  }
  return sum;
}

function readWeights(): Weights {
  const weights: Weights = new Map();
  for (const line of readFileSync(WEIGHTS_PATH, 'utf8').trimEnd().split('\n')) {
    const [name = '', value = '', weight] = line.split('\t');
    addWeight(weights, name, value, Number(weight));
  }
  return weights;
}

export const TRAINED_WEIGHTS = readWeights();
