import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import type { Proposal } from './proposals.js';

const BOOKING_QUESTION = compilePhrases(
  '(?:book|schedule|reserve|finali[sz]e|take|pencil) (?:it|that|this|you)',
);
const APPROVAL_QUESTION = compilePhrases(`
  (?:that|this|it|either) (?:\\w+ )?(?:work|suit|okay|all right|correct|right|sound|do|good|fine|possible),
  how (?:is|does|about) that, can you (?:make|be|do|come), any good, ^(?:okay|right|correct|yes)$, confirm
`);

/** Questions to which "no" does not refuse the proposal. */
const INVERTED_QUESTION = compilePhrases(`
  or (?:should|would|do|shall), anything else, (?:do|would) you mind, too (?:late|early|soon), a problem,
  any changes?, (?:not|never) \\w+ (?:are|is|do|can) (?:you|it|there)$
`);

const APPROVAL = compilePhrases(
  '(?<!not )(?:fine|good|great|perfect|works|okay|right|correct|lovely)',
);
const OBJECTION = compilePrefixes('no good, no (?:\\w+ ){0,3}not');

/** True when `clause` is in the turn that answers `proposal`, and not some other question. */
export function isReplyTo(proposal: Proposal, clause: Clause, clauses: Clause[]): boolean {
  const { lastClause } = proposal;
  const questions = selectTurns(clauses, clause, -1, -1).filter(({ isQuestion }) => isQuestion);
  if (lastClause.turnIndex === clause.turnIndex) return false;
  if (lastClause.turnIndex < clause.turnIndex - 1)
    return containsPhrase(questions, BOOKING_QUESTION);
  const laterQuestions = questions.filter(({ index }) => index > lastClause.index);
  return (
    laterQuestions.length === 0 ||
    containsPhrase(laterQuestions, BOOKING_QUESTION) ||
    containsPhrase(laterQuestions, APPROVAL_QUESTION)
  );
}

/** False for the "no" of "No, that's fine", and for a "no" to "Is that too late?". */
export function isSincereRefusal(clause: Clause, clauses: Clause[]): boolean {
  const turn = selectTurns(clauses, clause, 0, 0);
  const position = turn.indexOf(clause);
  if (position > 1) return false;
  const replyText = turn
    .slice(position, position + 2)
    .map(({ text }) => text)
    .join(' ');
  if (OBJECTION.test(replyText)) return true;
  if (/thank|(?:am|are) (?:all )?(?:good|okay|fine|right)/.test(replyText))
    return !containsPhrase(selectTurns(clauses, clause, -1, -1), INVERTED_QUESTION);
  return (
    !APPROVAL.test(replyText) &&
    !containsPhrase(selectTurns(clauses, clause, -1, -1), INVERTED_QUESTION)
  );
}
