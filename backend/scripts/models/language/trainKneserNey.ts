import {
  SENTENCE_END,
  SENTENCE_START,
} from '../../../src/analysis/transcription/pocketsphinx/lattice.js';
import {
  addCount,
  dropFirstWord,
  getHistory,
  getOrder,
  MODEL_ORDER,
  normalizeBackoffWeights,
  type NgramModel,
} from './ngramModel.js';

const DISCOUNT = 0.75;

/**
 * Trains an interpolated Kneser-Ney trigram. `sentences` holds `variantCount` random variants of
 * each source sentence, so each counts as a fraction: whole counts would make every n-gram look
 * well attested, and leave no probability for unseen ones.
 */
export function trainKneserNey(sentences: string[], variantCount: number): NgramModel {
  const counts = countNgrams(sentences, 1 / variantCount);

  const totals = new Map<string, number>();
  const discountTotals = new Map<string, number>();
  for (const [ngram, count] of counts) {
    addCount(totals, getHistory(ngram), count);
    addCount(discountTotals, getHistory(ngram), getDiscount(count));
  }

  const model: NgramModel = new Map([[SENTENCE_START, { probability: 0, backoffWeight: 1 }]]);
  for (let order = 1; order <= MODEL_ORDER; order++) {
    for (const [ngram, count] of counts) {
      if (getOrder(ngram) !== order) continue;
      const history = getHistory(ngram);
      const smoothedCount =
        order === 1
          ? count
          : count -
            getDiscount(count) +
            discountTotals.get(history)! * model.get(dropFirstWord(ngram))!.probability;
      model.set(ngram, { probability: smoothedCount / totals.get(history)!, backoffWeight: 1 });
    }
  }
  normalizeBackoffWeights(model);
  return model;
}

function getDiscount(count: number): number {
  return DISCOUNT * Math.min(1, count);
}

/** Occurrence counts for the longest n-grams, and continuation counts for their suffixes. */
function countNgrams(sentences: string[], sentenceWeight: number): Map<string, number> {
  const counts = new Map<string, number>();
  for (const sentence of sentences) {
    const words = [SENTENCE_START, ...sentence.split(' '), SENTENCE_END];
    for (let end = 2; end <= words.length; end++) {
      addCount(counts, words.slice(Math.max(0, end - MODEL_ORDER), end).join(' '), sentenceWeight);
    }
  }
  for (let order = MODEL_ORDER; order >= 2; order--) {
    for (const [ngram, count] of [...counts]) {
      if (getOrder(ngram) === order) addCount(counts, dropFirstWord(ngram), Math.min(1, count));
    }
  }
  return counts;
}
