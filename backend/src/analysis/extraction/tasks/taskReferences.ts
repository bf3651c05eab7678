import type { SlotMention } from '../mentions/slotMentions.js';
import type { Clause } from '../text/clauses.js';
import { compilePrefixes, findMatches, type Span } from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { ERRAND_VERBS } from '../text/vocabulary.js';
import { findAntecedent } from './antecedents.js';
import { createWord, getVerb, isAskedFor, type Task } from './task.js';
import { isBounded } from './taskDeadlines.js';
import { selectTitleTokens } from './taskTitles.js';
import { SELF_CONTAINED, TRANSFER_VERBS } from './taskVocabulary.js';

const PHRASE_END = '(?=$| (?:up|in|out|off|back|down|over|to|with|for|on|from|at|into|through))';

/** Objects that stand for something named earlier. */
const SUBSTITUTE = compilePrefixes(`
  it, them, (?:that|this|those|these|some|another|one|both)${PHRASE_END},
  (?:the|an?) (?:\\w+ )?(?:one|ones|set|(?<=best |other )\\d+)${PHRASE_END}
`);

/** Objects that need a complement: "a copy" of what? */
const RELATIONAL = compilePrefixes('(?:a|another) (?:copy|picture|photo|scan|list)$');
const SINGULAR_SUBSTITUTE = /^(?:it|that|this)$/;
const PLURAL_SUBSTITUTE = /^(?:them|those|these|both)$/;

/** With a pronoun, these verbs refer to the appointment or to the whole request. */
const NON_REFERRING_VERB = compilePrefixes(`
  book, take, make, leave, move, pull, look, find, cancel, change, pop, add, confirm, amend, bring,
  cross, call, put it (?:in|down|back|on hold), (?:check|sort|do|fix|put)(?! .* (?:up|on|in))
`);

/** With a deadline, these verbs refer to a piece of work: "I'll do it tonight". */
const GENERAL_VERB = compilePrefixes('do, put, fix, sort');

const MIN_ANTECEDENT_SCORE = { clearTask: -1.5, other: 0, automatic: 0.5 };

/** A task with this support needs confirmation. */
const DOUBTFUL_SUPPORT = 0.5;

function canRefer({ titleTokens, dueDate, isCallback }: Task): boolean {
  const text = joinTokens(titleTokens);
  if (isCallback) return false;
  return !NON_REFERRING_VERB.test(text) || (dueDate !== undefined && GENERAL_VERB.test(text));
}

function getPlurality(substitute: string): boolean | undefined {
  if (PLURAL_SUBSTITUTE.test(substitute)) return true;
  return SINGULAR_SUBSTITUTE.test(substitute) ? false : undefined;
}

/** In "I'll email the lease. Please sign it", the second task acts on the result of the first. */
function isNextStep(previous: Task, task: Task): boolean {
  return (
    previous.phrase.force === 'promise' &&
    isAskedFor(task.phrase) &&
    !TRANSFER_VERBS.has(getVerb(task))
  );
}

function insertAntecedent(
  titleTokens: Token[],
  substitute: Span | undefined,
  antecedent: Token[],
): Token[] {
  if (substitute) return titleTokens.toSpliced(1, substitute.end, ...antecedent);
  const words = titleTokens.map((token) => ({ ...token, punctuation: '' }));
  return [
    ...words,
    ...antecedent.slice(0, 1).map((token) => createWord('of', token)),
    ...antecedent,
  ];
}

/** Replaces the pronoun of "I'll send it" with the thing that was named before. */
export function resolveReference(
  task: Task,
  previous: Task | undefined,
  mentions: SlotMention[],
  clauses: Clause[],
): Task {
  const { titleTokens, phrase, dueDate } = task;
  const objectText = joinTokens(titleTokens.slice(1));
  const [substitute] = findMatches(objectText, SUBSTITUTE);
  if (!(substitute || RELATIONAL.test(objectText)) || !canRefer(task)) return task;

  const withoutObject = { ...task, titleTokens: titleTokens.slice(0, 1) };
  if (SELF_CONTAINED.test(getVerb(task))) return withoutObject;

  const antecedent = findAntecedent(
    phrase.clause,
    phrase.start,
    getPlurality(substitute?.text ?? ''),
    clauses,
  );
  const isClearTask = ERRAND_VERBS.has(getVerb(task)) || dueDate !== undefined;
  if (!antecedent || antecedent.score < MIN_ANTECEDENT_SCORE[isClearTask ? 'clearTask' : 'other'])
    return task;

  // Without its object, the task merges with the previous one, which has named it already.
  const repeatsPrevious =
    previous &&
    antecedent.clause.index <= previous.phrase.clause.index &&
    !isNextStep(previous, task);
  if (repeatsPrevious) return substitute ? withoutObject : task;

  const deadline = mentions.find(
    (mention) => mention.clause === antecedent.clause && isBounded(mention),
  );
  return {
    ...task,
    titleTokens: selectTitleTokens(insertAntecedent(titleTokens, substitute, antecedent.tokens)),
    hasInferredObject: true,
    support:
      antecedent.score < MIN_ANTECEDENT_SCORE.automatic
        ? Math.min(task.support, DOUBTFUL_SUPPORT)
        : task.support,
    dueDate: dueDate ?? deadline?.day?.date,
  };
}
