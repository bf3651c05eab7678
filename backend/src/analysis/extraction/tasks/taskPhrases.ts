import type { Clause } from '../text/clauses.js';
import { findRunEnd, isContentWord, isPlural } from '../text/nounPhrases.js';
import { canBeVerb, findBaseVerb, canBeNoun } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, compileSuffixes, joinPhrases } from '../text/phrases.js';
import { joinTokens, replaceText, type Token } from '../text/tokens.js';
import { DETERMINERS, ERRAND_VERBS, HONORIFIC, isFunctionWord } from '../text/vocabulary.js';
import { isAskedFor, type TaskForce, type TaskPhrase } from './task.js';
import { findTaskStatement, readCausative } from './taskStatements.js';
import {
  CALLBACK,
  DEADLINE,
  DELIVERABLE,
  LIGHT_VERBS,
  LIST_VERBS,
  NON_TASK_PHRASE,
  NON_TASK_VERBS,
  SCHEDULING_VERBS,
} from './taskVocabulary.js';

const ADVERB = joinPhrases(`
  just, also, definitely, then, please, quickly, probably, certainly, still, really, maybe,
  possibly, kindly, personally, at least, go and, go ahead and, try and, try to, make sure to,
  be sure to, be able to, ever, go, now, first, all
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
    will have (?:someone|somebody|(?:my|the|our) \\w+), make sure (?:i|we), (?:i|we) (?:had|would) better,
    remind me to, note to self, ^will
  `),
  ],
  [
    'request',
    compileLeadIns(`
    (?:can|could|would|will) you, (?:would|do) you mind, (?<!yes )please, are you able to, ^(?:and |but |so )?do,
    (?:if|chance|think) you (?:can|could|would),  (?:need|want|like|ask|get) you to, you must,
    (?<!do |did |if )you (?:\\w+ )?(?:need|have|have got) to,
    you (?:will|might|may) (?:\\w+ )?(?:need|want|have) to,
    (?:do not forget|remember|make sure|be sure) to, make sure (?:that )?you,
    (?:someone|somebody) (?:needs|has) 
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

const HYPOTHESIS = compilePrefixes(
  '(?:(?:and|but|so|or) )?(?:if(?! you (?:can|could|would|(?:get|have) a|send|email|text) )|unless|otherwise|in case|whether|maybe)',
);
const HABIT = compilePhrases(`
  always, usually, normally, never, sometimes, every (?:day|week|month|time), any ?time, one day,
  someday, these days
`);

const OBJECT_OPENING = compilePrefixes(`
  (?:up |off |out |over |in |back |through )?(?:\\d+ (?:\\w+ ){0,2}\\w+s|more|the|an?|my|your|our|his|her|their|some|all|that \\w+|those|these|me|us|him|them|${HONORIFIC})
`);
const IMPERATIVE_INTRODUCTION = compileSuffixes(
  '^(?:(?:and|so|then|just|also|oh|okay|yes|now|first|well|right|but|great|perfect|go) ?)*, favou?r and',
);

/** Without punctuation, "just" opens an imperative unless it follows a subject or an auxiliary. */
const RUN_ON_INTRODUCTION = compileSuffixes(
  '(?<!(?:i|we|you|he|she|they|it|will|can|could|would|is|are|am|have|has|to|not) )just, (?:okay|yes|thanks|great) and',
);

/** A task even without a lead-in, after "and", "just" or words that were not heard. */
const SENDING = compilePrefixes(
  '(?:send|email|text|forward|mail|post) (?:me|us|you|the) \\w+, get (?:me|us) (?:the|your)',
);
const MIN_LEAD_IN_CONFIDENCE = 0.7;
const TAG_QUESTION = compileSuffixes('(?:would|will|could|can) you, okay, yes, please, all right');
const COPULA = compilePhrases('is, are, was, were');

/** Marks a light verb's phrase as handing something over: "get you a quote", "have it done". */
const HANDOVER = compilePhrases(
  '^\\w+ (?:you|me|us) \\w+, (?:to|for) (?:you|him|her|them), in by, over, across, out, sent, done, ready, \\w+ed',
);
const HANDOVER_VERB = compilePrefixes(
  'get, have, put, pop, run, pull, draw, work, take, look, check, find',
);

/** As requests, these are usually answered within the call. */
const VAGUE_REQUEST = compilePrefixes(
  'look, confirm, give, make, find, check, get(?! (?:me|us|some)), change, move, set, tell me, take',
);

const REVIEW = compilePrefixes('go (?:through|over) (?:the|your|my|our), have a look at');

/** An obligation with these verbs is an excuse: "I have to pick up the kids". */
const EXCUSE_VERB = compilePrefixes('pick, drop, collect, finish, feed, fix');

function isClauseInitial(tokens: Token[], index: number): boolean {
  const pauseIndex = tokens
    .slice(0, index)
    .findLastIndex(({ punctuation }) => /[,:]/.test(punctuation));
  const lead = joinTokens(tokens.slice(pauseIndex + 1, index));
  const isPunctuated = tokens.at(-1)?.punctuation !== '';
  return IMPERATIVE_INTRODUCTION.test(lead) || (!isPunctuated && RUN_ON_INTRODUCTION.test(lead));
}

function isImperative({ tokens, text, isQuestion }: Clause, index: number): boolean {
  const verb = tokens[index];
  if (
    !verb ||
    verb.punctuation !== '' ||
    (isQuestion && !TAG_QUESTION.test(text) && !SENDING.test(text))
  )
    return false;
  const isErrand = ERRAND_VERBS.has(verb.text);
  const isVerb =
    isErrand || LIGHT_VERBS.has(verb.text) || canBeVerb(verb.text) || verb.text === 'have';
  if (!isVerb || !isClauseInitial(tokens, index)) return false;

  const objectText = joinTokens(tokens.slice(index + 1));
  if (OBJECT_OPENING.test(objectText)) return !COPULA.test(objectText) || isErrand;
  if (isErrand && /^(?:it|them|for) /.test(objectText)) return true;
  const hasBareObject =
    findRunEnd(tokens, index + 1) > index + 1 || objectText.startsWith('up with ');
  return (
    hasBareObject &&
    !COPULA.test(objectText) &&
    (LIST_VERBS.has(verb.text) || (isErrand && DEADLINE.test(objectText)))
  );
}

function findForce(
  clause: Clause,
  index: number,
  previousForce?: TaskForce,
): TaskForce | undefined {
  const { tokens } = clause;
  const precedingText = joinTokens(tokens.slice(Math.max(index - 9, 0), index));
  const [force] = LEAD_INS.find(([, pattern]) => pattern.test(precedingText)) ?? [];
  if (force) return force;
  if (previousForce && /(?:^| )(?:and|then)$/.test(precedingText)) {
    const objectText = joinTokens(tokens.slice(index + 1, index + 3));
    const hasObject = OBJECT_OPENING.test(objectText) || /^(?:it|you|one)\b/.test(objectText);
    const hasName =
      LIST_VERBS.has(tokens[index]?.text ?? '') && /^\p{Lu}/u.test(tokens[index + 1]?.source ?? '');
    if (hasObject || hasName) return previousForce;
  }
  const hasUnclearLeadIn = tokens
    .slice(Math.max(index - 2, 0), index)
    .some(({ confidence }) => confidence < MIN_LEAD_IN_CONFIDENCE);
  if (
    (hasUnclearLeadIn || /(?:^| )(?:and|just|if you|you can)$/.test(precedingText)) &&
    SENDING.test(joinTokens(tokens.slice(index, index + 3)))
  )
    return 'imperative';
  return isImperative(clause, index) ? 'imperative' : undefined;
}

function hasObject([verb, next]: Token[]): boolean {
  if (!verb || !next) return false;
  const isClosedClassObject = /^(?:you|me|us|it|them|up|out|over|off|to|with|into|through)$/.test(
    next.text,
  );
  return (
    DETERMINERS.has(next.text) ||
    isClosedClassObject ||
    (canBeVerb(verb.text) && isContentWord(next))
  );
}

/** True for "have it with you" and "have a quote by Friday". */
function isDelivery(text: string): boolean {
  return HANDOVER.test(text) || (DELIVERABLE.test(text) && DEADLINE.test(text));
}

/** The weaker the force, the more clearly the verb has to name a task. */
function canNameTask(phrase: TaskPhrase): boolean {
  const { tokens, force } = phrase;
  const verb = tokens[0]?.text ?? '';
  const text = joinTokens(tokens);
  if (CALLBACK.test(text)) return true;
  if (NON_TASK_PHRASE.test(text) || (NON_TASK_VERBS.has(verb) && !REVIEW.test(text))) return false;
  if (force === 'obligation' && EXCUSE_VERB.test(text)) return DELIVERABLE.test(text);
  if (ERRAND_VERBS.has(verb)) return true;
  if (verb === 'have')
    return !isAskedFor(phrase) && force !== 'obligation' && (isDelivery(text) || REVIEW.test(text));
  if (verb === 'do')
    return (
      force !== 'imperative' &&
      !isContentWord(tokens[1] ?? { text: '' }) &&
      hasObject(tokens) &&
      (force === 'promise' || DEADLINE.test(text))
    );
  if (!LIGHT_VERBS.has(verb) && (isFunctionWord(verb) || !hasObject(tokens))) return false;

  switch (force) {
    case 'promise':
      return true;
    case 'request':
    case 'imperative':
      return !VAGUE_REQUEST.test(text) || DEADLINE.test(text) || DELIVERABLE.test(text);
    case 'offer':
      return HANDOVER_VERB.test(text) && (HANDOVER.test(text) || DELIVERABLE.test(text));
    case 'obligation':
      return !SCHEDULING_VERBS.has(verb);
  }
}

/** Puts the action first in its base form: "sending it" and "get it sent" become "send it". */
function normalizeVerb([verb, ...rest]: Token[]): Token[] {
  if (!verb) return [];
  const causative = /^(?:get|have)$/.test(verb.text) ? readCausative(rest) : undefined;
  if (causative) return causative;
  if (!verb.text.endsWith('ing') || ERRAND_VERBS.has(verb.text)) return [verb, ...rest];
  return [replaceText(verb, findBaseVerb(verb.text) ?? 'be'), ...rest];
}

/** Rules out most tokens before the slower search for a lead-in. */
function canBeTaskVerb({ text }: Token, previous: Token | undefined): boolean {
  if (
    previous &&
    DETERMINERS.has(previous.text) &&
    previous.text !== 'all' &&
    previous.punctuation === ''
  )
    return false;
  if (isPlural(text)) return false;
  if (
    text === 'have' ||
    text === 'do' ||
    canBeVerb(text) ||
    ERRAND_VERBS.has(text) ||
    LIGHT_VERBS.has(text)
  )
    return true;
  return isContentWord({ text }) && canBeNoun(text);
}

/** Finds the promises, offers, requests and imperatives of `clause`, in order. */
export function findTaskPhrases(clause: Clause): TaskPhrase[] {
  if (HYPOTHESIS.test(clause.text) || HABIT.test(clause.text)) return [];
  const phrases: TaskPhrase[] = [];
  let previousForce: TaskForce | undefined;
  clause.tokens.forEach((verb, start) => {
    const previous = phrases.at(-1);
    const force =
      canBeTaskVerb(verb, clause.tokens[start - 1]) && findForce(clause, start, previousForce);
    if (!force) return;
    previousForce = force;
    const spokenTokens = clause.tokens.slice(start);
    if (NON_TASK_PHRASE.test(joinTokens(spokenTokens)) && !CALLBACK.test(joinTokens(spokenTokens)))
      return;
    const phrase = {
      clause,
      force,
      start,
      end: clause.tokens.length,
      tokens: normalizeVerb(spokenTokens),
    };
    if (!canNameTask(phrase)) return;
    if (previous)
      Object.assign(previous, {
        end: start,
        tokens: normalizeVerb(clause.tokens.slice(previous.start, start)),
      });
    phrases.push(phrase);
  });
  const statement = phrases.length === 0 ? findTaskStatement(clause) : undefined;
  return statement ? [statement] : phrases;
}
