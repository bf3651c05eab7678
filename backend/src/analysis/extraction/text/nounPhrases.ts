import type { Clause } from './clauses.js';
import { tagWords } from './partsOfSpeech.js';
import { createWordSet, type Span } from './phrases.js';
import type { Token } from './tokens.js';
import { DETERMINERS, isCalendarWord, isFunctionWord } from './vocabulary.js';

const POSSESSIVE = /'s$/;
const MAX_PHRASE_WORDS = 4;
const QUANTIFIERS = createWordSet('any another each every both all');

/** True for a word that can be part of a name for something. */
export function isContentWord({ text }: Pick<Token, 'text'>): boolean {
  return /^\p{L}/u.test(text) && !isFunctionWord(text) && !isCalendarWord(text) && text !== "let's";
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

function opensNounPhrase({ text }: Token): boolean {
  return DETERMINERS.has(text) && !QUANTIFIERS.has(text);
}

/** Finds the phrases of the form determiner or possessive, modifiers, noun. */
export function findNounPhrases({ tokens }: Clause): Span[] {
  const starts = tokens.flatMap((token, index) => {
    const previous = tokens[index - 1];
    const isOwner = POSSESSIVE.test(token.text) && isContentWord(token);
    const continuesPhrase = previous && (opensNounPhrase(previous) || isContentWord(previous));
    const isCount =
      /^[2-9]$/.test(token.text) &&
      /s$/.test(tokens[findRunEnd(tokens, index + 1) - 1]?.text ?? '');
    return opensNounPhrase(token) || ((isOwner || isCount) && !continuesPhrase) ? [index] : [];
  });
  if (starts.length === 0) return [];

  const tags = tagWords(tokens.map(({ text }) => text));
  return starts.flatMap((start) => {
    let end = start + 1;
    while (/^(?:\d+|percent)$/.test(tokens[end]?.text ?? '')) end += 1;
    const runEnd = findRunEnd(tokens, end);
    let nounEnd = start + 1;
    for (; end < runEnd; end += 1) {
      const isNoun = tags[end]?.has('Noun') || tokens[end - 1]?.punctuation === '-';
      const hasHead = nounEnd > start + 1 && !POSSESSIVE.test(tokens[end - 1]?.text ?? '');
      const isPredicate =
        POSSESSIVE.test(tokens[end - 1]?.text ?? '') &&
        /(?:ed|ing|en)$|^(?:due|got|gone|broke)$/.test(tokens[end]?.text ?? '') &&
        end > start + 1;
      if ((hasHead && !isNoun) || isPredicate) break;
      if (isNoun) nounEnd = end + 1;
    }
    const wordCount = nounEnd - start - 1;
    return wordCount > 0 && wordCount <= MAX_PHRASE_WORDS ? [{ start, end: nounEnd }] : [];
  });
}

/** Reduces a word to a prefix that its inflections share, for comparing words. */
export function getStem(word: string): string {
  return word.replace(/'s$/, '').replace(/(?<=\w{3})(?:ing|ed|es|s|e)$/, '');
}

export function getContentStems(tokens: Token[]): string[] {
  return tokens.filter(isContentWord).map(({ text }) => getStem(text));
}
