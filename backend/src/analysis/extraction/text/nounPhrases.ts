import type { Clause } from './clauses.js';
import { canBeVerb, flagNouns } from './partsOfSpeech.js';
import { createWordSet, type Span } from './phrases.js';
import type { Token } from './tokens.js';
import { DETERMINERS, isCalendarWord, isFunctionWord } from './vocabulary.js';

const MAX_PHRASE_WORDS = 4;
const QUANTIFIERS = createWordSet('any another each every both all');
const OBJECT_OPENERS = createWordSet('my your our me us');
const VERB_COMPLEMENTS = createWordSet('on off out up my your our me us i we it');
const NUMERIC_MODIFIER = /^(?:\d+|percent)$/;
const SMALL_COUNT = /^[2-9]$/;

/** After a noun's "'s", these words show that it stands for "is" or "has". */
const PARTICIPLE = /(?:ed|ing|en)$|^(?:broke|wrong)$/;

/** True for a word that can be part of a name for something. */
export function isContentWord({ text }: Pick<Token, 'text'>): boolean {
  return /^\p{L}/u.test(text) && !isFunctionWord(text) && !isCalendarWord(text) && text !== "let's";
}

export function isCapitalized(token: Token): boolean {
  return /^\p{Lu}/u.test(token.source) && isContentWord(token);
}

export function isPossessive({ text }: Token): boolean {
  return text.endsWith("'s") && text !== "let's" && isContentWord({ text: text.slice(0, -2) });
}

/** Returns the end of the run of content words at `start`; punctuation ends the run. */
export function findRunEnd(tokens: Token[], start: number): number {
  let end = start;
  for (const token of tokens.slice(start)) {
    const isHyphenated = end > start && tokens[end - 1]?.punctuation === '-';
    if (!isContentWord(token) && !isHyphenated) break;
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
  if (previous && (isDeterminer(previous) || isContentWord(previous))) return false;
  const isPlural = tokens[findRunEnd(tokens, index + 1) - 1]?.text.endsWith('s') ?? false;
  return isPossessive(token) || (SMALL_COUNT.test(token.text) && isPlural);
}

/** True for the "hit" of "a rock hit my car" and the "saying" of "a notice saying I owe". */
function isFollowedByObject(tokens: Token[], index: number): boolean {
  const [word, next] = tokens.slice(index);
  if (!word || !next || word.punctuation !== '') return false;
  const isInflected = /(?:s|ing)$/.test(word.text) && canBeVerb(getStem(word.text));
  return (
    (isInflected && VERB_COMPLEMENTS.has(next.text)) ||
    (canBeVerb(word.text) && OBJECT_OPENERS.has(next.text))
  );
}

/** Returns the index after the last noun of the phrase that `start` opens, or `start`. */
function findPhraseEnd(tokens: Token[], start: number): number {
  let runStart = start + 1;
  while (NUMERIC_MODIFIER.test(tokens[runStart]?.text ?? '')) runStart += 1;
  const words = tokens.slice(start, findRunEnd(tokens, runStart));
  const nounFlags = flagNouns(words.map(({ text }) => text));

  // In "is the shower working", the phrase ends before the participle.
  const isInverted = /^(?:is|are)$/.test(tokens[start - 1]?.text ?? '');
  let length = 0;
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    if (!previous || start + index < runStart) continue;
    const isNoun = nounFlags[index] || previous.punctuation === '-';
    const isVerb =
      !isNoun ||
      (isInverted && word.text.endsWith('ing')) ||
      isFollowedByObject(tokens, start + index);
    const isPredicate = isPossessive(previous) ? PARTICIPLE.test(word.text) : length > 0 && isVerb;
    if (isPredicate) break;
    if (isNoun) length = index + 1;
  }
  return start + length;
}

/** Finds the phrases of the form determiner, owner or count, then modifiers, then noun. */
export function findNounPhrases({ tokens }: Clause): Span[] {
  return tokens
    .flatMap((token, start) =>
      opensNounPhrase(token, start, tokens) ? { start, end: findPhraseEnd(tokens, start) } : [],
    )
    .filter(({ start, end }) => end > start && end - start - 1 <= MAX_PHRASE_WORDS);
}

/** Reduces a word to a prefix that its inflections share, for comparing words. */
export function getStem(word: string): string {
  return word.replace(/'s$/, '').replace(/(?<=\w{3})(?:ing|ed|es|s|e)$/, '');
}

export function getContentStems(tokens: Token[]): string[] {
  return tokens.filter(isContentWord).map(({ text }) => getStem(text));
}
