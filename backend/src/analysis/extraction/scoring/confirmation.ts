import { refersToEvent } from '../call.js';
import { hasStatedDoubt } from '../conversation/doubts.js';
import { isOffered } from '../conversation/mentionRoles.js';
import { isShort, type Discussion } from './discussions.js';
import type { ScoredCandidate } from './scoreCandidates.js';
import { hasEvenMeridiems } from './values.js';

type Condition = (candidate: ScoredCandidate, discussion: Discussion) => boolean;

const isCertainByRules: Condition = ({ ruleOutcome }) => ruleOutcome?.isDoubtful === false;

/** The speakers also offered another day or time, or left the half of the day open. */
const isContested: Condition = ({ slot, event }, { mentions }) =>
  (slot?.time !== undefined && hasEvenMeridiems(slot.time)) ||
  mentions.some(
    (mention) =>
      isOffered(mention) &&
      !slot?.mentions.includes(mention) &&
      !(event && refersToEvent(mention, event)),
  );

/** The day and the time were said together, after each had been said before. */
const isReadBack: Condition = ({ slot }) =>
  [slot?.day, slot?.time].every(
    (value) => value && value.mentions.length > 1 && value.last === slot?.mentions.at(-1),
  );

/** The labels record what was agreed and not how firmly, so the model cannot learn these doubts. */
const hasSpokenDoubt: Condition = ({ slot }, { call }) =>
  !slot?.time ||
  slot.mentions.slice(-1).some(({ clause }) => hasStatedDoubt(clause, call)) ||
  Boolean(slot.day?.mentions.every(({ day }) => day?.isAmbiguous));

/** The request to move can be misheard, but one contact seldom has two appointments in a day. */
const isMisheardSameDayMove: Condition = (candidate, discussion) =>
  discussion.call.hasWordErrors &&
  candidate.kind === 'move' &&
  candidate.slot.day?.value === candidate.event.date &&
  isReadBack(candidate, discussion) &&
  !isContested(candidate, discussion);

/** The first condition that holds gives the probability from which an outcome is automatic. */
const RULE_OUTCOME_THRESHOLDS: [minProbability: number, applies: Condition][] = [
  [0.6, (candidate, discussion) => isShort(discussion) && !isContested(candidate, discussion)],
  [0.6, isMisheardSameDayMove],
  [0.9, (candidate, discussion) => !isContested(candidate, discussion)],
  [0.9, isReadBack],
];
const CONTESTED_THRESHOLD = 0.95;

/** For a timed start that the rules doubt or did not find. */
const MODEL_ONLY_THRESHOLD = 0.97;

/** Word errors hide the cues that the rules look for, so the model's probability decides. */
const WORD_ERROR_THRESHOLD = 0.85;

const isLikelyDespiteWordErrors: Condition = (candidate, discussion) =>
  discussion.call.hasWordErrors &&
  candidate.kind === 'booking' &&
  candidate.probability >= WORD_ERROR_THRESHOLD &&
  !hasSpokenDoubt(candidate, discussion);

export function needsConfirmation(candidate: ScoredCandidate, discussion: Discussion): boolean {
  if (isLikelyDespiteWordErrors(candidate, discussion)) return false;
  if (!isCertainByRules(candidate, discussion)) {
    return hasSpokenDoubt(candidate, discussion) || candidate.probability < MODEL_ONLY_THRESHOLD;
  }
  const [minProbability] = RULE_OUTCOME_THRESHOLDS.find(([, applies]) =>
    applies(candidate, discussion),
  ) ?? [CONTESTED_THRESHOLD];
  return candidate.probability < minProbability;
}
