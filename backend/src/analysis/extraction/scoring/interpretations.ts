import type { Candidate } from './candidates.js';
import type { FeatureList } from './features.js';
import { areCompatible } from './pairFeatures.js';
import { MAX_SCORE_GAP, type Scorer } from './scorer.js';

/** One account of a discussion: it had these outcomes, and no others. */
export interface Interpretation {
  candidates: Candidate[];
  /** The features of each two of `candidates`. */
  pairFeatureLists: FeatureList[];
  score: number;
}

/** The interpretations are the subsets of this many best candidates. */
export const SHORTLIST_LENGTH = 12;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Lists the plausible sets of candidates that can occur together, the empty set included. */
export function listInterpretations(shortlist: Candidate[], scorer: Scorer): Interpretation[] {
  const interpretations: Interpretation[] = [{ candidates: [], pairFeatureLists: [], score: 0 }];
  for (const candidate of shortlist) {
    const ownScore = scorer.getScore(candidate);
    const minScore = Math.max(...interpretations.map(({ score }) => score)) - MAX_SCORE_GAP;
    const bases = interpretations.filter(
      ({ candidates, score }) =>
        (candidates.length === 0 || Math.min(score, score + ownScore) > minScore) &&
        candidates.every((other) => areCompatible(other, candidate)),
    );
    for (const base of bases) {
      const featureLists = base.candidates.flatMap((other) =>
        scorer.getPairFeatureLists(other, candidate),
      );
      interpretations.push({
        candidates: [...base.candidates, candidate],
        pairFeatureLists: [...base.pairFeatureLists, ...featureLists],
        score: base.score + ownScore + scorer.getScore({ featureLists }),
      });
    }
  }
  return interpretations;
}

/** The softmax of the interpretations' scores. */
export function getProbabilities(interpretations: Interpretation[]): number[] {
  const maxScore = Math.max(...interpretations.map(({ score }) => score));
  const odds = interpretations.map(({ score }) => Math.exp(score - maxScore));
  const totalOdds = sumValues(odds);
  return odds.map((value) => value / totalOdds);
}
