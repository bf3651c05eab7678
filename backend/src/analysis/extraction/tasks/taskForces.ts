import type { Clause } from '../text/clauses.js';
import { findRunEnd, isCapitalized } from '../text/nounPhrases.js';
import { compilePhrases, compilePrefixes, compileSuffixes, joinPhrases } from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { ERRAND_VERBS, HONORIFIC } from '../text/vocabulary.js';
import type { TaskForce } from './task.js';
import { DEADLINE, isListedVerb, LIST_VERBS } from './taskVocabulary.js';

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
    will have (?:someone|somebody|(?:my|the|our) \\w+), make sure (?:i|we),
    (?:i|we) (?:had|would) better, remind me to, note to self, ^will
  `),
  ],
  [
    'request',
    compileLeadIns(`
    (?:can|could|would|will) you, (?:would|do) you mind, (?<!yes )please, are you able to,
    ^(?:and |but |so )?do,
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
    (?<!(?:i|we|you|they|no|not|will|would|may|might|do) )need to, ^(?:got|have) to, ^must
  `),
  ],
];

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
const SENDING_INTRODUCTION = compileSuffixes('and, just, if you, you can');
const COORDINATION = compileSuffixes('and, then');
const MAX_LEAD_IN_TOKENS = 9;
const MIN_LEAD_IN_CONFIDENCE = 0.7;
const TAG_QUESTION = compileSuffixes('(?:would|will|could|can) you, okay, yes, please, all right');
const COPULA = compilePhrases('is, are, was, were');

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
  const isRealQuestion = isQuestion && !TAG_QUESTION.test(text) && !SENDING.test(text);
  if (verb?.punctuation !== '' || isRealQuestion) return false;
  if (!isListedVerb(verb.text) || !isClauseInitial(tokens, index)) return false;

  const isErrand = ERRAND_VERBS.has(verb.text);
  const objectText = joinTokens(tokens.slice(index + 1));
  if (OBJECT_OPENING.test(objectText)) return isErrand || !COPULA.test(objectText);
  if (isErrand && /^(?:it|them|for) /.test(objectText)) return true;
  const hasBareObject =
    findRunEnd(tokens, index + 1) > index + 1 || objectText.startsWith('up with ');
  return (
    hasBareObject &&
    !COPULA.test(objectText) &&
    (LIST_VERBS.has(verb.text) || (isErrand && DEADLINE.test(objectText)))
  );
}

/** True for the "call the council" of "I'll print the plans and call the council". */
function isCoordinated([verb, ...object]: Token[], precedingText: string): boolean {
  if (!verb || !object[0] || !COORDINATION.test(precedingText)) return false;
  const objectText = joinTokens(object.slice(0, 2));
  const hasName = LIST_VERBS.has(verb.text) && isCapitalized(object[0]);
  return hasName || OBJECT_OPENING.test(objectText) || /^(?:it|you|one)\b/.test(objectText);
}

/**
 * Says how the verb at `index` is put forward, if it is at all. `previousForce` is that of the
 * clause's previous verb, which "and" carries over.
 */
export function findForce(
  clause: Clause,
  index: number,
  previousForce?: TaskForce,
): TaskForce | undefined {
  const precedingTokens = clause.tokens.slice(Math.max(index - MAX_LEAD_IN_TOKENS, 0), index);
  const precedingText = joinTokens(precedingTokens);
  const [force] = LEAD_INS.find(([, pattern]) => pattern.test(precedingText)) ?? [];
  if (force) return force;

  const opening = clause.tokens.slice(index, index + 3);
  if (previousForce && isCoordinated(opening, precedingText)) return previousForce;
  const hasUnclearLeadIn = precedingTokens
    .slice(-2)
    .some(({ confidence }) => confidence < MIN_LEAD_IN_CONFIDENCE);
  const isSending =
    (hasUnclearLeadIn || SENDING_INTRODUCTION.test(precedingText)) &&
    SENDING.test(joinTokens(opening));
  return isSending || isImperative(clause, index) ? 'imperative' : undefined;
}
