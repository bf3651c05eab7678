import { memoizePair } from '../memoize.js';
import type { Candidate } from './candidates.js';
import type { Discussion } from './discussions.js';
import type { FeatureList } from './features.js';
import { listKindPairFeatures, listSlotPairFeatures } from './pairFeatures.js';
import type { Slot } from './slotFeatures.js';
import { sumWeights, type Weights } from './weights.js';

/** Anything that features speak for or against: a day, a time, a slot or a candidate. */
export interface Evidenced {
  /** Many candidates share the list of one day, time or event. */
  featureLists: FeatureList[];
}

/** Narrows `items` to at most `count`. */
export type Selector = <Item extends Evidenced>(items: Item[], count: number) => Item[];

/** Whatever scores this far below the best of its kind is too unlikely to consider. */
export const MAX_SCORE_GAP = 7;

/** Scores within one discussion, computing each shared list and each pair only once. */
export class Scorer {
  private readonly scores = new Map<FeatureList, number>();
  private readonly getKindPairFeatures = memoizePair(listKindPairFeatures);
  private readonly getSlotPairFeatures = memoizePair((left: Slot, right: Slot) =>
    listSlotPairFeatures(left, right, this.discussion),
  );

  constructor(
    private readonly discussion: Discussion,
    private readonly weights: Weights,
  ) {}

  getScore({ featureLists }: Evidenced): number {
    let sum = 0;
    for (const features of featureLists) {
      let score = this.scores.get(features);
      if (score === undefined) {
        score = sumWeights(features, this.weights);
        this.scores.set(features, score);
      }
      sum += score;
    }
    return sum;
  }

  getPairFeatureLists(left: Candidate, right: Candidate): FeatureList[] {
    const kindFeatures = this.getKindPairFeatures(left, right);
    return left.slot && right.slot
      ? [kindFeatures, this.getSlotPairFeatures(left.slot, right.slot)]
      : [kindFeatures];
  }

  readonly selectBest: Selector = (items, count) => {
    const scoredItems = items
      .map((item) => ({ item, score: this.getScore(item) }))
      .sort((left, right) => right.score - left.score);
    const minScore = (scoredItems[0]?.score ?? 0) - MAX_SCORE_GAP;
    return scoredItems
      .slice(0, count)
      .filter(({ score }) => score > minScore)
      .map(({ item }) => item);
  };
}
