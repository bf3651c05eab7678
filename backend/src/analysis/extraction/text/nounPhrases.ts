import { memoize } from '../memoize.js';
import type { Clause } from './clauses.js';
import {
  canBeAdjective,
  canBeNoun,
  canBeVerb,
  findBaseVerb,
  isListedNoun,
  isParticiple,
  isPhrasalVerb,
  isProperNoun,
} from './partsOfSpeech.js';
import { createWordSet, findMatches, type Span } from './phrases.js';
import type { Token } from './tokens.js';
import { DETERMINERS, isCalendarWord, isFunctionWord } from './vocabulary.js';

const MAX_PHRASE_WORDS = 4;
const QUANTIFIERS = createWordSet('any another each every both all');
const OBJECT_OPENERS = createWordSet('my your our me us');
const VERB_COMPLEMENTS = createWordSet(
  'on off out up my your our me us i we it the a an like very really',
);
const POSITION_MODIFIERS = createWordSet('back outside inside right');
const NUMERIC_MODIFIER = /^(?:\d+(?:st|nd|rd|th)?|percent|first|second)$/;
const NAME_JOINER = /^(?:and|&|of)$/;
const SMALL_COUNT = /^(?:[2-9]|1\d)$/;

/** After a noun, these words begin its predicate or an adverbial, although they can be nouns. */
const PREDICATE_WORDS = createWordSet(`
  need needs want wants keep keeps say says said go goes come comes get gets got look looks seem
  seems sound sounds feel feels smell smells take takes make makes cost costs stay stays start starts
  think thinks like likes know knows run runs mean means suit suits quit put left broke ago saying working
  upstairs downstairs online overnight alone itself
`);

/** Plural nouns that modify another noun. Any other plural ends its phrase. */
const PLURAL_MODIFIERS = createWordSet(`
  sales sports savings accounts arts maths news kids parts goods customs operations communications
  systems benefits claims admissions drinks lettings works earnings returns dollars pounds euros
`);

/** True for a word that can be part of a name for something. */
export function isContentWord({ text }: Pick<Token, 'text'>): boolean {
  return !isFunctionWord(text) && !isCalendarWord(text) && text !== "let's" && /^\p{L}/u.test(text);
}

export function isCapitalized(token: Token): boolean {
  return /^\p{Lu}/u.test(token.source) && isContentWord(token);
}

export function isPossessive({ text }: Token): boolean {
  return text.endsWith("'s") && text !== "let's" && isContentWord({ text: text.slice(0, -2) });
}

/** Returns the leading tokens that satisfy `isPart`, up to the first punctuation. */
export function takeLeading(
  tokens: Token[],
  isPart: (token: Token, index: number) => boolean,
): Token[] {
  const end = tokens.findIndex(
    (token, index) => !isPart(token, index) || (tokens[index - 1]?.punctuation ?? '') !== '',
  );
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** Returns the capitalized name that `tokens` start with, such as "Rose and Crown". */
export function takeName(tokens: Token[], isNameWord = isCapitalized): Token[] {
  return takeLeading(tokens, (token, index) => {
    const next = tokens[index + 1];
    const isJoiner = index > 0 && NAME_JOINER.test(token.text) && next && isNameWord(next);
    return isJoiner || isNameWord(token);
  });
}

/** True for the "back" of "the back door". */
function isPositionModifier(tokens: Token[], index: number): boolean {
  const [previous, word, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!previous || !word || !next || !POSITION_MODIFIERS.has(word.text)) return false;
  return isDeterminer(previous) && word.punctuation === '' && isContentWord(next);
}

/** Returns the end of the run of content words at `start`; punctuation ends the run. */
export function findRunEnd(tokens: Token[], start: number): number {
  let end = start;
  for (let token = tokens[end]; token; token = tokens[end]) {
    const isHyphenated = end > start && tokens[end - 1]?.punctuation === '-';
    if (!isContentWord(token) && !isHyphenated && !isPositionModifier(tokens, end)) break;
    end += 1;
    if (token.punctuation !== '' && token.punctuation !== '-') break;
  }
  return end;
}

function isDeterminer({ text }: Token): boolean {
  return DETERMINERS.has(text) && !QUANTIFIERS.has(text);
}

function opensNounPhrase(token: Token, index: number, tokens: Token[]): boolean {
  if (isDeterminer(token)) return true;
  const previous = tokens[index - 1];
  if (
    previous &&
    (isDeterminer(previous) || (isContentWord(previous) && !canBeVerb(previous.text)))
  )
    return false;
  if (!SMALL_COUNT.test(token.text)) return isPossessive(token);
  return isPlural(tokens[findRunEnd(tokens, index + 1) - 1]?.text ?? '');
}

export function isPlural(word: string): boolean {
  return /\w[^sui']s$/.test(word) && word !== 'gas';
}

/** True for the "hit" of "a rock hit my car" and the "saying" of "a notice saying I owe". */
function isFollowedByObject(word: Token, next: Token | undefined): boolean {
  if (!next || word.punctuation !== '') return false;
  const isInflected = /(?:s|ing)$/.test(word.text) && findBaseVerb(word.text) !== undefined;
  return (
    (isInflected && VERB_COMPLEMENTS.has(next.text)) ||
    (canBeVerb(word.text) && OBJECT_OPENERS.has(next.text))
  );
}

/** True when `word` cannot continue a phrase whose last noun so far is `noun`. */
function endsPhrase(noun: Token, word: Token, next: Token | undefined): boolean {
  if (noun.punctuation === '-') return false;
  if (isPossessive(noun))
    return isParticiple(word.text) || /ing$|^(?:wrong|ready)$/.test(word.text);
  return (
    (isPlural(noun.text) &&
      !PLURAL_MODIFIERS.has(noun.text) &&
      ![noun, word].some(isCapitalized)) ||
    PREDICATE_WORDS.has(word.text) ||
    (isProperNoun(word.text) && !isCapitalized(word)) ||
    !(
      canBeNoun(word.text) ||
      isCapitalized(word) ||
      (canBeAdjective(noun.text) && !isParticiple(word.text))
    ) ||
    (word.text.endsWith('ing') && !isListedNoun(word.text) && !!findBaseVerb(word.text)) ||
    isFollowedByObject(word, next)
  );
}

/** Skips the numbers of "a 20 foot truck", and the "walk in" of an unhyphenated "a walk in shower". */
function skipModifiers(tokens: Token[], start: number): number {
  const [first, second, third] = tokens.slice(start, start + 3);
  if (first?.punctuation === '' && second && NUMERIC_MODIFIER.test(first.text))
    return skipModifiers(tokens, start + 1);
  const isCompound =
    first?.punctuation === '' &&
    !POSITION_MODIFIERS.has(first.text) &&
    second?.punctuation === '' &&
    isPhrasalVerb(first.text, second.text) &&
    /^(?:in|up|out)$/.test(second.text) &&
    third !== undefined &&
    isContentWord(third);
  return isCompound ? start + 2 : start;
}

/** Returns the index after the last noun of the modifiers and nouns at `start`, or `start`. */
export function findNominalEnd(tokens: Token[], start: number): number {
  const runStart = skipModifiers(tokens, start);
  // In "is the shower working", the phrase ends before the participle.
  const isInverted = /^(?:is|are)$/.test(tokens[start - 2]?.text ?? '');
  let end = start;
  for (const [offset, word] of tokens.slice(runStart, findRunEnd(tokens, runStart)).entries()) {
    const index = runStart + offset;
    const noun = end > start ? tokens[end - 1] : undefined;
    if (noun && endsPhrase(noun, word, tokens[index + 1])) break;
    if (noun && isInverted && word.text.endsWith('ing')) break;
    if (canBeNoun(word.text) || isCapitalized(word) || tokens[index - 1]?.punctuation === '-')
      end = index + 1;
  }
  return end;
}

function findPhraseEnd(tokens: Token[], start: number): number {
  const opener = tokens[start];
  if (!opener || opener.punctuation !== '') return start;
  const end = findNominalEnd(tokens, isPossessive(opener) ? start : start + 1);
  return end > start + 1 ? end : start;
}

/** Finds the phrases of the form determiner, owner or count, then modifiers, then noun. */
export function findNounPhrases({ tokens }: Clause): Span[] {
  return tokens
    .flatMap((token, start) =>
      opensNounPhrase(token, start, tokens) ? { start, end: findPhraseEnd(tokens, start) } : [],
    )
    .filter(({ start, end }) => end > start && end - start - 1 <= MAX_PHRASE_WORDS);
}

/** Finds the phrases without a determiner that directly follow a match of `introduction`. */
export function findBareNounPhrases({ text, tokens }: Clause, introduction: RegExp): Span[] {
  return findMatches(text, introduction)
    .filter(({ end }) => tokens[end - 1]?.punctuation === '')
    .map(({ end }) => ({ start: end, end: findNominalEnd(tokens, end) }))
    .filter(({ start, end }) => end > start);
}

/** Reduces a word to a prefix that its inflections share, for comparing words. */
export function getStem(word: string): string {
  return word.replace(/'s$/, '').replace(/(?<=\w{3})(?:ing|ed|es|s|e)$/, '');
}

/** Several stages compare the same clauses and titles many times. */
export const getContentStems = memoize((tokens: Token[]) =>
  tokens.filter(isContentWord).map(({ text }) => getStem(text)),
);
