import { isGenericNoun } from '../text/genericNouns.js';
import { isCapitalized, isPlural, takeName } from '../text/nounPhrases.js';
import {
  findBaseVerb,
  isKnownWord,
  isOrganizationName,
  isPersonName,
  isPlaceName,
} from '../text/partsOfSpeech.js';
import type { Token } from '../text/tokens.js';
import { isCalendarWord } from '../text/vocabulary.js';

const ORDINAL = /^(?:\d+(?:st|nd|rd|th)|first|second)$/;

export function isOrdinal({ text }: Token): boolean {
  return ORDINAL.test(text);
}

/** Without capitals, a name is a word that the lexicon lacks or lists as a name. */
export function canBeName(text: string): boolean {
  const word = text.replace(/'s$/, '');
  if (isPlaceName(word) || isOrganizationName(word) || (word !== text && isPersonName(word)))
    return true;
  return (
    !isKnownWord(word) &&
    word.length > 3 &&
    !isGenericNoun(word) &&
    !isPlural(word) &&
    !findBaseVerb(word) &&
    !/(?:ly|less|ment|tion|able|ful|ous)$/.test(word)
  );
}

/** Returns the capitalized name that `tokens` start with, such as "Fifth and Main" or "Time Out". */
export function takePlaceName(tokens: Token[]): Token[] {
  const [first] = tokens;
  if (!first || !(isCapitalized(first) || isOrdinal(first))) return [];
  return takeName(
    tokens,
    ({ text, source }) => /^\p{Lu}/u.test(source) && text !== 'i' && !isCalendarWord(text),
  );
}
