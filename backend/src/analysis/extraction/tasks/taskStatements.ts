import type { Clause } from '../text/clauses.js';
import { findNominalEnd } from '../text/nounPhrases.js';
import { findBaseVerb, isParticiple } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, findMatches, type PhraseMatch } from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { DETERMINERS, ERRAND_VERBS } from '../text/vocabulary.js';
import { createWord, type TaskPhrase } from './task.js';
import { DEADLINE, DELIVERABLE, PAYMENT } from './taskVocabulary.js';

type Reading = Pick<TaskPhrase, 'force' | 'tokens' | 'hasImpliedVerb'>;

const BOUNDED_DEADLINE = compilePhrases('(?:by|before|no later than|back) \\w+');
const LEADING_WORDS = /^(?:and|but|so|then|also|yes|okay|well|oh|now|just)$/;

/** In the present tense, these verbs give the reason for the call or an excuse. */
const OTHER_BUSINESS = compilePrefixes(
  'call, ring, phone, ask, return, chase, pick, drop, bring, collect, finish, deliver',
);

/** These participles describe the appointment or its price, and not something to do first. */
const NON_TASK_PARTICIPLE = compilePrefixes(
  'booked, scheduled, moved, delivered, looked, included, confirmed, involved, closed, based, used',
);

/** Makes "send the form" or "pay the deposit" from the thing that is needed. */
function implyVerb(object: Token[], force: TaskPhrase['force']): Reading | undefined {
  const [first] = object;
  if (!first) return undefined;
  const head = object.slice(0, findObjectEnd(object)).at(-1);
  const verb = force === 'request' && PAYMENT.test(head?.text ?? '') ? 'pay' : 'send';
  return { force, tokens: [createWord(verb, first), ...object], hasImpliedVerb: true };
}

/** Returns the index after the noun phrase or pronoun that `tokens` start with. */
function findObjectEnd(tokens: Token[]): number {
  const start = tokens.findIndex(
    ({ text }) => !DETERMINERS.has(text) && !/^(?:it|them|last)$/.test(text),
  );
  if (start < 0) return tokens.length;
  const end =
    isParticiple(tokens[start]?.text ?? '') &&
    start > 0 &&
    !/^(?:the|an?|my|your|our)$/.test(tokens[start - 1]?.text ?? '')
      ? start
      : findNominalEnd(tokens, start);
  return end > 0 && tokens[end]?.text === 'of'
    ? end + 1 + findObjectEnd(tokens.slice(end + 1))
    : end;
}

/** Reads "the garage cleared out by Friday" as "clear the garage out by Friday". */
export function readCausative(tokens: Token[]): Token[] | undefined {
  const objectEnd = findObjectEnd(tokens);
  const participle = tokens[objectEnd];
  if (objectEnd === 0 || !participle || tokens[objectEnd - 1]?.punctuation !== '') return undefined;
  const isAction = isParticiple(participle.text) && !NON_TASK_PARTICIPLE.test(participle.text);
  const verb = isAction ? (findBaseVerb(participle.text) ?? participle.text) : '';
  if (verb === '' || verb.endsWith('ed')) return undefined;
  const object = tokens.slice(0, objectEnd);
  return [
    createWord(verb === 'do' ? 'finish' : verb, participle),
    ...object,
    ...tokens.slice(objectEnd + 1),
  ];
}

function readNeed({ tokens }: Clause, match: PhraseMatch): Reading | undefined {
  const object = tokens.slice(match.end);
  const text = joinTokens(object);
  const isEmphatic = / (?:will|would|do|just|also|still) /.test(match.text);
  const isOwned = /\byour\b/.test(text);
  if (!/^(?:i|we) /.test(match.text) && !isOwned) return undefined;
  const causative = readCausative(object);
  if (causative) return DEADLINE.test(text) ? { force: 'request', tokens: causative } : undefined;
  const objectText = joinTokens(object.slice(0, findObjectEnd(object)));
  const isDeliverable = DELIVERABLE.test(objectText);
  if (/^(?:it|them|that|those|)$/.test(objectText) && !/^\w+ back/.test(text)) return undefined;
  const isNeeded =
    BOUNDED_DEADLINE.test(text) ||
    (isDeliverable && (isEmphatic || DEADLINE.test(text))) ||
    isOwned;
  return isNeeded ? implyVerb(object, 'request') : undefined;
}

function getSubject({ tokens }: Clause, { start }: PhraseMatch): Token[] {
  const precedingTokens = tokens.slice(0, start);
  const phraseStart = precedingTokens.findLastIndex(({ punctuation }) => punctuation === ',') + 1;
  const subject = precedingTokens.slice(phraseStart);
  return subject.slice(
    Math.max(
      subject.findIndex(({ text }) => !LEADING_WORDS.test(text)),
      0,
    ),
  );
}

function readPassive(clause: Clause, match: PhraseMatch): Reading | undefined {
  const [participle, ...rest] = clause.tokens.slice(match.end);
  const verb = participle && isParticiple(participle.text) && findBaseVerb(participle.text);
  if (!verb || NON_TASK_PARTICIPLE.test(participle.text)) return undefined;
  const tokens = [createWord(verb, participle), ...getSubject(clause, match), ...rest];
  return { force: 'obligation', tokens };
}

function readDue(clause: Clause, match: PhraseMatch): Reading | undefined {
  const subject = getSubject(clause, match);
  const rest = clause.tokens.slice(match.end);
  const isOwed = PAYMENT.test(subject.at(-1)?.text ?? '') && DEADLINE.test(joinTokens(rest));
  return isOwed ? implyVerb([...subject, ...rest], 'request') : undefined;
}

function readProgressive({ tokens }: Clause, match: PhraseMatch): Reading | undefined {
  const [gerund, ...rest] = tokens.slice(match.end);
  const verb = gerund && findBaseVerb(gerund.text);
  const isErrand = verb && [verb, verb.replace(/^re/, '')].some((word) => ERRAND_VERBS.has(word));

  return isErrand && !OTHER_BUSINESS.test(verb) && DEADLINE.test(joinTokens(rest))
    ? { force: 'promise', tokens: [createWord(verb, gerund), ...rest] }
    : undefined;
}

function readPresent({ tokens }: Clause, match: PhraseMatch): Reading | undefined {
  const phrase = tokens.slice(match.end);
  const isErrand =
    ERRAND_VERBS.has(phrase[0]?.text ?? '') && !OTHER_BUSINESS.test(phrase[0]?.text ?? '');
  return isErrand ? { force: 'promise', tokens: phrase } : undefined;
}

function readDelivery({ tokens }: Clause, match: PhraseMatch): Reading | undefined {
  const object = tokens.slice(match.end);
  const text = joinTokens(object);
  const isPromised =
    /^(?:it|them|that)(?! back)\b/.test(text) || (DELIVERABLE.test(text) && DEADLINE.test(text));
  return isPromised ? implyVerb(object, 'promise') : undefined;
}

function readDispatch(clause: Clause, match: PhraseMatch): Reading | undefined {
  return implyVerb(getSubject(clause, match), 'promise');
}

/** Statements that set a task without asking for it or promising it in so many words. */
const STATEMENTS: [RegExp, (clause: Clause, match: PhraseMatch) => Reading | undefined][] = [
  [
    compilePhrases(`
      (?:i|we|they|he|she)(?: will| would| do)?(?: just| also| still| really)? (?:need|want|(?<=would )like)s?(?! to | you | me )(?: is)?
    `),
    readNeed,
  ],
  [compilePhrases('(?:has|have|needs?)(?: got)? to be'), readPassive],
  [compilePhrases('(?:is|are) due'), readDue],
  [compilePhrases('(?:i am|we are)(?: just| also)?(?= \\w+ing )'), readProgressive],
  [compilePhrases('(?:i|we)(?= .* (?:today|tonight|tomorrow))'), readPresent],
  [compilePhrases('you (?:will|would|should) (?:have|get)'), readDelivery],
  [
    compilePhrases(
      'will (?:go out|be (?:with you|in the (?:post|mail)|in your inbox))(?<!(?:i|we|he|she) will .*)',
    ),
    readDispatch,
  ],
];

/** Finds a task that `clause` states indirectly, as in "I need the form by Friday". */
export function findTaskStatement(clause: Clause): TaskPhrase | undefined {
  if (clause.isQuestion) return undefined;
  for (const [pattern, read] of STATEMENTS) {
    const [match] = findMatches(clause.text, pattern);
    const reading = match && read(clause, match);
    if (reading) return { ...reading, clause, start: match.start, end: clause.tokens.length };
  }
  return undefined;
}
