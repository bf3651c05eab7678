import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { DialogueAct } from './dialogueActs.js';
import { isContradiction, type Proposal, type ProposalStatus } from './proposals.js';

const BOOKING_QUESTION = compilePhrases(
  '(?:book|schedule|reserve|finali[sz]e|take|pencil) (?:it|that|this|you)',
);
const APPROVAL_QUESTION = compilePhrases(`
  (?:that|this|it|either) (?:\\w+ )?(?:work|suit|okay|all right|correct|right|sound|do|good|fine|possible),
  how (?:is|does|about) that, can you (?:make|be|do|come), any good, ^(?:okay|right|correct|yes)$,
  confirm
`);

/** Questions to which "no" does not refuse the proposal. */
const INVERTED_QUESTION = compilePhrases(`
  or (?:should|would|do|shall), anything else, (?:do|would) you mind, too (?:late|early|soon),
  a problem, any changes?, (?:not|never) \\w+ (?:are|is|do|can) (?:you|it|there)$
`);

const APPROVAL = compilePhrases(
  '(?<!not )(?:fine|good|great|perfect|works|okay|right|correct|lovely)',
);
const POLITE_REFUSAL = compilePhrases(
  'no good, not, thanks?, (?:am|are) (?:all )?(?:good|okay|fine|right)',
);

const OPTION_REFERENCES: [index: number, pattern: RegExp][] = [
  [
    0,
    compilePhrases(
      'the (?:first|earlier|early|earliest|sooner|former|morning$), (?:first|earlier|early|morning) one, sooner the better',
    ),
  ],
  [1, compilePhrases('the second, (?:second|middle) one, the middle')],
  [-1, compilePhrases('the (?:later|late|latter|last|afternoon$), (?:later|last|afternoon) one')],
];
const OTHER_OPTION = compilePhrases('(?:the other|other one)(?: one)?(?: then| please)?$');
const MAX_CHOICE_TURNS = 2;
const OPTION_EXCLUSION = compilePhrases('not the, in the (?:morning|afternoon)');

/** True when `clause` is in the turn that answers `proposal`, and not some other question. */
function isReplyTo(proposal: Proposal, clause: Clause, clauses: Clause[]): boolean {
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
function isSincereRefusal(clause: Clause, clauses: Clause[]): boolean {
  const turn = selectTurns(clauses, clause, 0, 0);
  const position = turn.indexOf(clause);
  const replyText = turn
    .slice(position, position + 2)
    .map(({ text }) => text)
    .join(' ');
  if (position > 1 || containsPhrase(selectTurns(clauses, clause, -1, -1), INVERTED_QUESTION))
    return false;
  return POLITE_REFUSAL.test(replyText) || !APPROVAL.test(replyText);
}

/** Returns the status that `proposal` has after the dialogue act of `clause`. */
export function getStatusAfterAct(
  proposal: Proposal,
  act: DialogueAct,
  clause: Clause,
  clauses: Clause[],
): ProposalStatus {
  const { status, lastClause } = proposal;
  if (act === 'book') return 'confirmed';
  if (act === 'fail') return 'refused';
  if (status === 'confirmed' || status === 'refused') return status;
  switch (act) {
    case 'confirm':
      return 'confirmed';
    case 'withdraw':
      return 'refused';
    case 'object':
      return clause.turnIndex - lastClause.turnIndex <= 1 ? 'refused' : status;
    case 'excuse':
      return status === 'open' && isReplyTo(proposal, clause, clauses) ? 'refused' : status;
    case 'accept':
      return isReplyTo(proposal, clause, clauses) ? 'accepted' : status;
    case 'decline':
      return isReplyTo(proposal, clause, clauses) && isSincereRefusal(clause, clauses)
        ? 'refused'
        : status;
  }
}

/** Resolves "the first one" and "the later one" among the options of a recent turn. */
export function findChosenOption(
  options: Proposal[],
  current: Proposal,
  clause: Clause,
): Proposal | undefined {
  const turnDistance = clause.turnIndex - (options[0]?.mentions[0]?.clause.turnIndex ?? -Infinity);
  if (turnDistance < 1 || turnDistance > MAX_CHOICE_TURNS || clause.isQuestion) return undefined;
  if (OTHER_OPTION.test(clause.text) && options.length === 2) {
    const isDiscussed = current.lastClause.turnIndex > clause.turnIndex - turnDistance;
    if (isDiscussed) return options.find((option) => isContradiction(option, current));
    return current.alternatives.length === 0 ? current : undefined;
  }
  const [index] = OPTION_REFERENCES.find(([, pattern]) => pattern.test(clause.text)) ?? [];
  const option = index === undefined ? undefined : options.at(index);
  if (!option || !OPTION_EXCLUSION.test(clause.text)) return option;
  return clause.text.includes('not the') && options.length === 2
    ? options.find((other) => other !== option)
    : undefined;
}
