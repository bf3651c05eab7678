import type { Clause } from '../text/clauses.js';
import { findNominalEnd } from '../text/nounPhrases.js';
import { findBaseVerb, isParticiple } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, findMatches, type PhraseMatch } from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { DETERMINERS, ERRAND_VERBS } from '../text/vocabulary.js';
import { createWord, type TaskForce, type TaskPhrase } from './task.js';
import { DEADLINE, DELIVERABLE, PAYMENT } from './taskVocabulary.js';

type Reading = Pick<TaskPhrase, 'force' | 'tokens' | 'hasImpliedVerb'>;

const BOUNDED_DEADLINE = compilePhrases('(?:by|before|no later than|back) \\w+');
const PRONOUN = /^(?:it|them|that|those)$/;
const LEADING_WORDS = /^(?:and|but|so|then|also|yes|okay|well|oh|now|just)$/;

/** In the present tense, these verbs give the reason for the call or an excuse. */
const OTHER_BUSINESS = compilePrefixes(
  'call, ring, phone, ask, return, chase, pick, drop, bring, collect, finish, deliver',
);

/** These participles describe the appointment or its price, and not something to do first. */
const NON_TASK_PARTICIPLE = compilePrefixes(
  'booked, scheduled, moved, delivered, looked, included, confirmed, involved, closed, based, used',
);

/** Returns the index after the noun phrase or pronoun that `tokens` start with. */
function findObjectEnd(tokens: Token[]): number {
  const [first, second] = tokens;
  if (first && PRONOUN.test(first.text) && (!second || isParticiple(second.text))) return 1;
  const start = tokens.findIndex(
    ({ text }) => !DETERMINERS.has(text) && !PRONOUN.test(text) && text !== 'last',
  );
  const end = start < 0 ? tokens.length : findNominalEnd(tokens, start);
  const hasComplement = end > 0 && tokens[end]?.text === 'of';
  return hasComplement ? end + 1 + findObjectEnd(tokens.slice(end + 1)) : end;
}

function selectNeedVerb(phrase: Token[]): string {
  const objectEnd = findObjectEnd(phrase);
  const nextWord = phrase[objectEnd]?.text ?? '';
  if (PAYMENT.test(phrase[objectEnd - 1]?.text ?? '')) return 'pay';
  if (nextWord === 'back' || DELIVERABLE.test(joinTokens(phrase.slice(0, objectEnd))))
    return 'send';
  return /^(?:out|off|up|down|ready)$/.test(nextWord) ? 'get' : 'provide';
}

/** Makes "send the form" or "pay the deposit" from the thing that is needed or promised. */
function implyVerb(phrase: Token[], force: TaskForce): Reading | undefined {
  const [first] = phrase;
  if (!first) return undefined;
  const verb = force === 'promise' ? 'send' : selectNeedVerb(phrase);
  return { force, tokens: [createWord(verb, first), ...phrase], hasImpliedVerb: true };
}

/** Turns "cleared" into "clear", if that can be a task. */
function findTaskVerb(participle: Token): Token | undefined {
  const { text } = participle;
  const verb = isParticiple(text) && !NON_TASK_PARTICIPLE.test(text) && findBaseVerb(text);
  return verb ? createWord(verb === 'do' ? 'finish' : verb, participle) : undefined;
}

/** Reads "the garage cleared out by Friday" as "clear the garage out by Friday". */
export function readCausative(tokens: Token[]): Token[] | undefined {
  const objectEnd = findObjectEnd(tokens);
  const participle = tokens[objectEnd];
  if (objectEnd === 0 || !participle || tokens[objectEnd - 1]?.punctuation !== '') return undefined;
  const verb = findTaskVerb(participle);
  return verb && [verb, ...tokens.toSpliced(objectEnd, 1)];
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
  // "I need it by Friday" only gives an earlier task its deadline.
  if ((objectText === '' || PRONOUN.test(objectText)) && !/^\w+ back/.test(text)) return undefined;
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
  const subjectStart = subject.findIndex(({ text }) => !LEADING_WORDS.test(text));
  return subjectStart < 0 ? [] : subject.slice(subjectStart);
}

function readPassive(clause: Clause, match: PhraseMatch): Reading | undefined {
  const [participle, ...rest] = clause.tokens.slice(match.end);
  const verb = participle && findTaskVerb(participle);
  return verb && { force: 'obligation', tokens: [verb, ...getSubject(clause, match), ...rest] };
}

function readDue(clause: Clause, match: PhraseMatch): Reading | undefined {
  const subject = getSubject(clause, match);
  const rest = clause.tokens.slice(match.end);
  const isOwed = PAYMENT.test(subject.at(-1)?.text ?? '') && DEADLINE.test(joinTokens(rest));
  return isOwed ? implyVerb([...subject, ...rest], 'request') : undefined;
}

/** Reads "I'm ordering it today" and "I order it today". */
function readPlan({ tokens }: Clause, match: PhraseMatch): Reading | undefined {
  const [word, ...rest] = tokens.slice(match.end);
  if (!word || /^(?:me|us)$/.test(rest[0]?.text ?? '')) return undefined;
  const verb = word.text.endsWith('ing') ? (findBaseVerb(word.text) ?? word.text) : word.text;
  const isErrand = ERRAND_VERBS.has(verb) || ERRAND_VERBS.has(verb.replace(/^re/, ''));
  return isErrand && !OTHER_BUSINESS.test(verb) && DEADLINE.test(joinTokens(rest))
    ? { force: 'promise', tokens: [createWord(verb, word), ...rest] }
    : undefined;
}

function readDelivery({ tokens }: Clause, match: PhraseMatch): Reading | undefined {
  const object = tokens.slice(match.end);
  const text = joinTokens(object);
  const isPromised =
    /^(?:it|them|that)(?! back)\b/.test(text) || (DELIVERABLE.test(text) && DEADLINE.test(text));
  return isPromised ? implyVerb(object, 'promise') : undefined;
}

function readDispatch(clause: Clause, match: PhraseMatch): Reading | undefined {
  const object = getSubject(clause, match).map((token) =>
    token.text === 'they' ? createWord('them', token) : token,
  );
  return implyVerb(object, 'promise');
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
  [compilePhrases('(?:i am|we are)(?: just| also)?(?= \\w+ing )'), readPlan],
  [compilePhrases('(?:i|we)(?= .* (?:today|tonight|tomorrow))'), readPlan],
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
