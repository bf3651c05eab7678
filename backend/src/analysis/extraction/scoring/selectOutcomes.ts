import type { Outcome } from '../conversation/outcomes.js';
import type { Clause } from '../text/clauses.js';
import { createOutcome } from './createOutcome.js';
import type { Discussion } from './discussions.js';
import { areCompatible } from './pairFeatures.js';
import { findLikelyCandidates, getStartKey, type ScoredCandidate } from './scoreCandidates.js';
import type { Weights } from './weights.js';

interface Selection {
  candidate: ScoredCandidate;
  discussion: Discussion;
}

function isRedundant({ candidate, discussion }: Selection, other: Selection): boolean {
  return (
    getStartKey(candidate, discussion) === getStartKey(other.candidate, other.discussion) ||
    !areCompatible(candidate, other.candidate)
  );
}

/** Returns the likely candidates, without those that repeat or contradict a likelier one. */
function selectCandidates(discussions: Discussion[], weights: Weights): Selection[] {
  const options = discussions
    .flatMap((discussion) =>
      findLikelyCandidates(discussion, weights).map((candidate) => ({ candidate, discussion })),
    )
    .sort((left, right) => right.candidate.probability - left.candidate.probability);
  const selections: Selection[] = [];
  for (const option of options) {
    if (!selections.some((other) => isRedundant(option, other))) selections.push(option);
  }
  return selections;
}

/** The clause and the token at which the outcome's time, or else the outcome, first comes up. */
function getPosition(outcome: Outcome): { clause?: Clause; start: number } {
  if (outcome.kind === 'cancellation') return { clause: outcome.clause, start: 0 };
  const { mentions } = outcome.agreement;
  return mentions.find(({ time }) => time) ?? mentions[0] ?? { start: 0 };
}

function compareOutcomes(left: Outcome, right: Outcome): number {
  const [first, second] = [getPosition(left), getPosition(right)];
  return (first.clause?.index ?? 0) - (second.clause?.index ?? 0) || first.start - second.start;
}

/** Decides what the call means for the calendar. The outcomes are in the order of the call. */
export function selectOutcomes(discussions: Discussion[], weights: Weights): Outcome[] {
  return selectCandidates(discussions, weights)
    .flatMap(({ candidate, discussion }) => createOutcome(candidate, discussion) ?? [])
    .sort(compareOutcomes);
}
