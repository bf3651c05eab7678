import {
  SENTENCE_END,
  SENTENCE_START,
} from '../../../src/analysis/transcription/pocketsphinx/lattice.js';

export const MODEL_ORDER = 3;

export interface NgramEntry {
  /** Of the last word, given the words before it. */
  probability: number;
  /** Scales the next lower order for words that were not seen after this n-gram. */
  backoffWeight: number;
}

/** A backoff trigram model. The keys are n-grams of 1 to 3 words, joined by spaces. */
export type NgramModel = Map<string, NgramEntry>;

export const getOrder = (ngram: string) => ngram.split(' ').length;
export const dropFirstWord = (ngram: string) => ngram.slice(ngram.indexOf(' ') + 1);
/** The history of a unigram is the empty string. */
export const getHistory = (ngram: string) => ngram.slice(0, Math.max(0, ngram.lastIndexOf(' ')));

export function addCount(counts: Map<string, number>, key: string, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

function getProbability(model: NgramModel, ngram: string): number {
  const entry = model.get(ngram);
  if (entry) return entry.probability;
  return ngram.includes(' ') ? getBackoffProbability(model, ngram) : 0;
}

function getBackoffProbability(model: NgramModel, ngram: string): number {
  const backoffWeight = model.get(getHistory(ngram))?.backoffWeight ?? 1;
  return backoffWeight * getProbability(model, dropFirstWord(ngram));
}

function listNgrams(model: NgramModel, order: number): string[] {
  return [...model.keys()].filter((ngram) => getOrder(ngram) === order);
}

/** Sets the backoff weights so that the probabilities after each history sum to 1. */
export function normalizeBackoffWeights(model: NgramModel): void {
  for (const entry of model.values()) entry.backoffWeight = 1;
  for (let order = 2; order <= MODEL_ORDER; order++) {
    const explicitMass = new Map<string, number>();
    const lowerOrderMass = new Map<string, number>();
    for (const ngram of listNgrams(model, order)) {
      addCount(explicitMass, getHistory(ngram), getProbability(model, ngram));
      addCount(lowerOrderMass, getHistory(ngram), getProbability(model, dropFirstWord(ngram)));
    }
    for (const [history, mass] of explicitMass) {
      model.get(history)!.backoffWeight =
        Math.max(1e-6, 1 - mass) / Math.max(1e-6, 1 - lowerOrderMass.get(history)!);
    }
  }
}

export interface WeightedModel {
  model: NgramModel;
  weight: number;
}

export function getMixtureProbability(components: WeightedModel[], ngram: string): number {
  return components.reduce(
    (sum, { model, weight }) => sum + weight * getProbability(model, ngram),
    0,
  );
}

/** Linear interpolation over the union of the components' n-grams that lie within `vocabulary`. */
export function interpolateModels(
  components: WeightedModel[],
  vocabulary: Set<string>,
): NgramModel {
  const mixture: NgramModel = new Map();
  const addNgram = (ngram: string) => {
    if (ngram === '' || mixture.has(ngram)) return;
    mixture.set(ngram, { probability: getMixtureProbability(components, ngram), backoffWeight: 1 });
    addNgram(getHistory(ngram));
    addNgram(dropFirstWord(ngram));
  };
  for (const { model } of components) {
    for (const ngram of model.keys()) {
      if (ngram.split(' ').every((word) => vocabulary.has(word))) addNgram(ngram);
    }
  }
  normalizeBackoffWeights(mixture);
  return mixture;
}

/** Removes each n-gram whose share of the relative entropy to the backoff estimate is below `threshold`. */
export function pruneModel(model: NgramModel, threshold: number): void {
  const requiredNgrams = new Set<string>();
  for (let order = MODEL_ORDER; order >= 2; order--) {
    for (const ngram of listNgrams(model, order)) {
      const logRatio = Math.log(getProbability(model, ngram) / getBackoffProbability(model, ngram));
      const entropyShare = getJointProbability(model, ngram) * Math.abs(logRatio);
      if (entropyShare >= threshold || requiredNgrams.has(ngram)) {
        requiredNgrams.add(getHistory(ngram)).add(dropFirstWord(ngram));
      } else {
        model.delete(ngram);
      }
    }
  }
  normalizeBackoffWeights(model);
}

function getJointProbability(model: NgramModel, ngram: string): number {
  if (ngram === '') return 1;
  // A sentence starts as often as one ends, but the model never predicts the start marker.
  if (ngram === SENTENCE_START) return getProbability(model, SENTENCE_END);
  return getJointProbability(model, getHistory(ngram)) * getProbability(model, ngram);
}

/** Serializes to the ARPA text format. */
export function formatArpa(model: NgramModel): string {
  const formatLog = (value: number) => Math.max(-99, Math.log10(value)).toFixed(4);
  const sections = [1, 2, 3].map((order) =>
    listNgrams(model, order)
      .sort()
      .map((ngram) => {
        const { probability, backoffWeight } = model.get(ngram)!;
        const backoff = order < MODEL_ORDER ? ` ${formatLog(backoffWeight)}` : '';
        return `${formatLog(probability)} ${ngram}${backoff}`;
      }),
  );
  return [
    '\\data\\',
    ...sections.map((lines, index) => `ngram ${index + 1}=${lines.length}`),
    ...sections.map((lines, index) => `\n\\${index + 1}-grams:\n${lines.join('\n')}`),
    '\n\\end\\\n',
  ].join('\n');
}
