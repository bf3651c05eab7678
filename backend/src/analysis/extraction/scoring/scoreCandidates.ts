import { findCandidates, type Candidate } from './candidates.js';
import type { Discussion } from './discussions.js';
import {
  getProbabilities,
  listInterpretations,
  SHORTLIST_LENGTH,
  sumValues,
} from './interpretations.js';
import { Scorer } from './scorer.js';
import type { Weights } from './weights.js';

export type ScoredCandidate = Candidate & {
  /** That the outcome is right in full: its kind, its event and its start. */
  probability: number;
};

/** An interpretation, reduced to its probability and the keys of its candidates. */
interface Account {
  probability: number;
  keys: Set<string | undefined>;
}

/** Below this probability, given the likelier outcomes, a start or a cancellation is not suggested. */
const MIN_SUGGESTED_PROBABILITY = { ruleOutcome: 0.2, other: 0.4 };

/** The date and the minute of the day. What was not said is taken from the event or the call. */
export function getStartKey({ slot, event }: Candidate, { call }: Discussion): string {
  if (!slot) return `cancelled ${event.id}`;
  const date = slot.day?.value ?? event?.date ?? call.start.date;
  return `${date} ${slot.minuteOfDay ?? event?.minuteOfDay ?? 'allDay'}`;
}

/** Candidates with one key change the calendar in the same way. */
function getOutcomeKey(candidate: Candidate, discussion: Discussion): string {
  return `${candidate.kind} ${candidate.event?.id} ${getStartKey(candidate, discussion)}`;
}

function selectAccounts(accounts: Account[], key: string): Account[] {
  return accounts.filter(({ keys }) => keys.has(key));
}

function sumProbabilities(accounts: Account[]): number {
  return sumValues(accounts.map(({ probability }) => probability));
}

/** Returns the candidates that are likely together, the likeliest first. */
export function findLikelyCandidates(discussion: Discussion, weights: Weights): ScoredCandidate[] {
  const scorer = new Scorer(discussion, weights);
  const shortlist = scorer.selectBest(
    findCandidates(discussion, scorer.selectBest),
    SHORTLIST_LENGTH,
  );
  const interpretations = listInterpretations(shortlist, scorer);
  const probabilities = getProbabilities(interpretations);
  const keysByCandidate = new Map(
    shortlist.map((candidate) => [
      candidate,
      [getStartKey(candidate, discussion), getOutcomeKey(candidate, discussion)],
    ]),
  );
  const accounts = interpretations.map(({ candidates }, index) => ({
    probability: probabilities[index] ?? 0,
    keys: new Set(candidates.flatMap((candidate) => keysByCandidate.get(candidate))),
  }));
  const scoredCandidates = shortlist
    .map((candidate) => ({
      probability: sumProbabilities(selectAccounts(accounts, getOutcomeKey(candidate, discussion))),
      ...candidate,
    }))
    // Of equivalent candidates, the rules' one has the negotiation's history.
    .sort(
      (left, right) =>
        right.probability - left.probability ||
        Number(!left.ruleOutcome) - Number(!right.ruleOutcome),
    );

  let remainingAccounts = accounts;
  return scoredCandidates.filter((candidate) => {
    const ownAccounts = selectAccounts(remainingAccounts, getStartKey(candidate, discussion));
    const minProbability =
      MIN_SUGGESTED_PROBABILITY[candidate.ruleOutcome ? 'ruleOutcome' : 'other'];
    const isLikely =
      sumProbabilities(ownAccounts) >= minProbability * sumProbabilities(remainingAccounts);
    if (isLikely) remainingAccounts = ownAccounts;
    return isLikely;
  });
}
