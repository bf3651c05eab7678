import type { Clause } from '../text/clauses.js';
import { findRunEnd, getStem, isContentWord } from '../text/nounPhrases.js';
import { canBeVerb } from '../text/partsOfSpeech.js';
import {
  compilePhrases,
  compilePrefixes,
  compileSuffixes,
  joinPhrases,
  type Span,
} from '../text/phrases.js';
import { joinTokens, replaceText, type Token } from '../text/tokens.js';
import { DETERMINERS, ERRAND_VERBS, HONORIFIC, isFunctionWord } from '../text/vocabulary.js';
import {
  CALLBACK,
  DELIVERABLE,
  LIGHT_VERBS,
  LIST_VERBS,
  NON_TASK_PHRASE,
  NON_TASK_VERBS,
  SCHEDULING_VERBS,
} from './taskVocabulary.js';

export type TaskForce = 'promise' | 'request' | 'offer' | 'obligation' | 'imperative';

/** A verb phrase that someone undertakes or is asked to do. `start` is the verb's index. */
export interface TaskPhrase extends Span {
  clause: Clause;
  force: TaskForce;
  /** The phrase's tokens, with the verb in its base form. */
  tokens: Token[];
}

const ADVERB = joinPhrases(`
  just, also, definitely, then, please, quickly, probably, certainly, still, really, maybe,
  possibly, kindly, personally, at least, go and, go ahead and, try and, try to, make sure to,
  be sure to, be able to, go, now, first, all
`);

function compileLeadIns(phraseList: string): RegExp {
  return compileSuffixes(`${joinPhrases(phraseList)}(?: ${ADVERB})*`);
}

/** The words that directly precede the verb of a task. */
const LEAD_INS: [TaskForce, RegExp][] = [
  [
    'promise',
    compileLeadIns(`
    (?:i|we) (?:will|shall|must|promise to), (?:i|we) (?:am|are) going to,
    (?:i|we) will (?:have|need) to, (?:i|we) (?:will|can) (?:get|have|ask) (?:\\w+ ){1,2}to,
    will have (?:someone|somebody|my \\w+), make sure (?:i|we), (?:i|we) (?:had|would) better,
    remind me to, note to self, ^will
  `),
  ],
  [
    'request',
    compileLeadIns(`
    (?:can|could|would|will) you, (?:would|do) you mind, (?<!yes )please, are you able to, ^do,
    (?:if|chance|think) you (?:can|could|would), (?:need|want|like|ask|get) you to, you must,
    (?<!do |did |if )you (?:\\w+ )?(?:need|have|have got) to,
    you (?:will|might|may) (?:\\w+ )?(?:need|want|have) to,
    (?:do not forget|remember|make sure|be sure) to, make sure (?:that )?you,
    (?:someone|somebody) (?:needs|has) to
  `),
  ],
  [
    'offer',
    compileLeadIns(`
    (?:i|we) (?:can|could), let me, (?:shall|can|should|will) i, (?:want|like) (?:me|us) to,
    (?:happy|glad) to, why do not i
  `),
  ],
  [
    'obligation',
    compileLeadIns(`
    (?:i|we) (?:\\w+ )?(?:need|have|have got|have still got|got) to, (?:i|we|you) should,
    ^(?:need|got|have) to, ^must
  `),
  ],
];

/** Promises of delivery without a verb of sending: "you'll have it", "it'll be with you". */
const IMPLIED_DELIVERY = compilePrefixes(`
  you will (?:have|get) (?:it|them|that), you will have .* by,
  (?:it|that|they) will (?:be|go) (?:with you|out|in the (?:post|mail)|in your inbox)
`);

const HYPOTHESIS = compilePrefixes(
  '(?:(?:and|but|so|or) )?(?:if(?! you (?:can|could|would) )|unless|when|otherwise|in case|whether|maybe)',
);
const HABIT = compilePhrases(`
  always, usually, normally, never, sometimes, every (?:day|week|month|time), any ?time, one day,
  someday, these days
`);

const OBJECT_OPENING = compilePrefixes(`
  (?:up |off |out |over |in |back |through )?(?:\\d+|more|the|an?|my|your|our|his|her|their|some|those|these|me|us|him|them|${HONORIFIC})
`);
const IMPERATIVE_INTRODUCTION = compileSuffixes(
  '^(?:(?:and|so|then|just|also|oh|okay|yes|now|first|well|right|but|great|perfect) ?)*, favou?r and',
);
const DEADLINE = compilePhrases(
  'by, before, today, tomorrow, tonight, (?:on|this|next) \\w+day, this (?:morning|afternoon|evening|week), in \\d+ (?:days|weeks)',
);

/** A task even without a lead-in, after "and", "just" or words that were not heard. */
const SENDING = compilePrefixes(
  '(?:send|email|text|forward) (?:me|us|you|the) \\w+, get (?:me|us) (?:the|your)',
);
const MIN_LEAD_IN_CONFIDENCE = 0.7;
const TAG_QUESTION = compileSuffixes('(?:would|will|could|can) you, okay, yes, please, all right');
const COPULA = compilePhrases('is, are, was, were');
const STANDALONE_LIGHT_VERB = compilePrefixes(
  'book, check, confirm, cancel, grab, tell, follow, circulate, add, get (?:me|us)',
);

/** Marks a light verb's phrase as handing something over: "get you a quote", "have it done". */
const HANDOVER = compilePhrases(
  '^\\w+ (?:you|me|us) \\w+, (?:to|for) you, over, across, out, sent, done, ready, \\w+ed',
);
const HANDOVER_VERB = compilePrefixes(
  'get, have, put, pop, run, pull, draw, work, take, look, check, find',
);

/** As requests, these are usually answered within the call. */
const VAGUE_REQUEST = compilePrefixes(
  'look, confirm, give, make, find, check, get(?! (?:me|us)), change, move, set, tell me',
);

/** An obligation with these verbs is an excuse: "I have to pick up the kids". */
const EXCUSE_VERB = compilePrefixes('pick, drop, collect, finish, feed, fix');

function isClauseInitial(tokens: Token[], index: number): boolean {
  const pauseIndex = tokens
    .slice(0, index)
    .findLastIndex(({ punctuation }) => /[,:]/.test(punctuation));
  return IMPERATIVE_INTRODUCTION.test(joinTokens(tokens.slice(pauseIndex + 1, index)));
}

function isImperative({ tokens, text, isQuestion }: Clause, index: number): boolean {
  const verb = tokens[index];
  if (!verb || verb.punctuation !== '' || (isQuestion && !TAG_QUESTION.test(text))) return false;
  const isErrand = ERRAND_VERBS.has(verb.text);
  if (!(isErrand || LIGHT_VERBS.has(verb.text)) || !isClauseInitial(tokens, index)) return false;

  const objectText = joinTokens(tokens.slice(index + 1));
  const hasDeadline = DEADLINE.test(objectText);
  if (OBJECT_OPENING.test(objectText))
    return isErrand || hasDeadline || STANDALONE_LIGHT_VERB.test(`${verb.text} ${objectText}`);
  if (isErrand && /^(?:it|that) /.test(objectText)) return true;
  const hasBareObject =
    findRunEnd(tokens, index + 1) > index + 1 || objectText.startsWith('up with ');
  return (
    hasBareObject &&
    !COPULA.test(objectText) &&
    (LIST_VERBS.has(verb.text) || (isErrand && hasDeadline))
  );
}

function findForce(clause: Clause, index: number, previous?: TaskPhrase): TaskForce | undefined {
  const { tokens } = clause;
  const precedingText = joinTokens(tokens.slice(Math.max(index - 9, 0), index));
  const [force] = LEAD_INS.find(([, pattern]) => pattern.test(precedingText)) ?? [];
  if (force) return force;
  if (previous && /(?:^| )(?:and|then)$/.test(precedingText)) {
    const objectText = joinTokens(tokens.slice(index + 1, index + 3));
    const hasObject = OBJECT_OPENING.test(objectText) || /^(?:it|you)\b/.test(objectText);
    const hasName =
      LIST_VERBS.has(tokens[index]?.text ?? '') && /^\p{Lu}/u.test(tokens[index + 1]?.source ?? '');
    if (hasObject || hasName) return previous.force;
  }
  const hasUnclearLeadIn = tokens
    .slice(Math.max(index - 2, 0), index)
    .some(({ confidence }) => confidence < MIN_LEAD_IN_CONFIDENCE);
  if (
    (hasUnclearLeadIn || /(?:^| )(?:and|just)$/.test(precedingText)) &&
    SENDING.test(joinTokens(tokens.slice(index, index + 3)))
  )
    return 'imperative';
  return isImperative(clause, index) ? 'imperative' : undefined;
}

function hasObject([verb, next]: Token[]): boolean {
  if (!verb || !next) return false;
  const isClosedClassObject = /^(?:you|me|us|it|them|up|out|over|off|to|with|into)$/.test(
    next.text,
  );
  return (
    DETERMINERS.has(next.text) ||
    isClosedClassObject ||
    (canBeVerb(verb.text) && isContentWord(next))
  );
}

/** The weaker the force, the more clearly the verb has to name a task. */
function namesTask({ tokens, force }: TaskPhrase): boolean {
  const verb = tokens[0]?.text ?? '';
  const text = joinTokens(tokens);
  if (CALLBACK.test(text)) return true;
  if (NON_TASK_VERBS.has(verb) || NON_TASK_PHRASE.test(text)) return false;
  if (force === 'obligation' && EXCUSE_VERB.test(text)) return DELIVERABLE.test(text);
  if (ERRAND_VERBS.has(verb) || force === 'imperative') return true;

  const hasDeadline = DEADLINE.test(text);
  const isOpenClassVerb = !isFunctionWord(verb) && hasObject(tokens);
  switch (force) {
    case 'promise':
      if (verb === 'have') return HANDOVER.test(text) || text.startsWith('have a look at ');
      return verb === 'do' ? hasObject(tokens) : LIGHT_VERBS.has(verb) || isOpenClassVerb;
    case 'request':
      if (VAGUE_REQUEST.test(text)) return hasDeadline || DELIVERABLE.test(text);
      return LIGHT_VERBS.has(verb) || (isOpenClassVerb && (hasDeadline || DELIVERABLE.test(text)));
    case 'offer':
      return (
        HANDOVER_VERB.test(text) && (HANDOVER.test(text) || (hasDeadline && DELIVERABLE.test(text)))
      );
    case 'obligation':
      return LIGHT_VERBS.has(verb) && !SCHEDULING_VERBS.has(verb) && hasDeadline;
  }
}

/** Turns the "sending" of "would you mind sending" into "send". */
function toBaseForm(verb: Token): Token {
  if (!verb.text.endsWith('ing') || ERRAND_VERBS.has(verb.text)) return verb;
  const stem = getStem(verb.text);
  const isKnownVerb = (word: string) => ERRAND_VERBS.has(word) || LIGHT_VERBS.has(word);
  return replaceText(verb, [stem, `${stem}e`, stem.slice(0, -1)].find(isKnownVerb) ?? 'be');
}

function findImpliedDelivery(clause: Clause): TaskPhrase[] {
  const [subject, , verb] = clause.tokens;
  if (!subject || !verb || !IMPLIED_DELIVERY.test(clause.text)) return [];
  const objectTokens =
    subject.text === 'you' ? clause.tokens.slice(3) : [replaceText(subject, 'it')];
  const tokens = [replaceText(verb, 'send'), ...objectTokens];
  return [{ clause, force: 'promise', start: 2, end: clause.tokens.length, tokens }];
}

/** Finds the promises, offers, requests and imperatives of `clause`, in order. */
export function findTaskPhrases(clause: Clause): TaskPhrase[] {
  if (HYPOTHESIS.test(clause.text) || HABIT.test(clause.text)) return [];
  const phrases: TaskPhrase[] = [];
  clause.tokens.forEach((verb, start) => {
    const previous = phrases.at(-1);
    const force = findForce(clause, start, previous);
    if (!force) return;
    const tokens = [toBaseForm(verb), ...clause.tokens.slice(start + 1)];
    const phrase = { clause, force, start, end: clause.tokens.length, tokens };
    if (!namesTask(phrase)) return;
    if (previous)
      Object.assign(previous, {
        end: start,
        tokens: previous.tokens.slice(0, start - previous.start),
      });
    phrases.push(phrase);
  });
  return phrases.length > 0 ? phrases : findImpliedDelivery(clause);
}
