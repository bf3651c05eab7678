import type { Clause } from '../text/clauses.js';
import { isCapitalized, isContentWord } from '../text/nounPhrases.js';
import { parseNumber } from '../text/numberWords.js';
import { isPastTenseVerb } from '../text/partsOfSpeech.js';
import { compilePhrases, compileSuffixes, createWordSet, findMatches } from '../text/phrases.js';
import { formatName } from '../text/spelling.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { STREET_TYPE } from '../text/vocabulary.js';

export interface Address {
  name: string;
  tokens: Token[];
  hasHouseNumber: boolean;
}

const STREET = compilePhrases(STREET_TYPE);
const STREET_INTRODUCTION = compileSuffixes('at, on, in, to, is');
const HOUSE_NUMBER = compileSuffixes(
  '(?:(?:\\d+|(?<!(?:other|the|that) )one|hundred|thousand) ?)+',
);
const SHORT_ADDRESS = compilePhrases(
  '(?<=^|(?:at|it is|address is) )(?!19\\d\\d|20\\d\\d)\\d{3,5} [a-z]+',
);
const NUMBERED_STREET = /^\d+(?:st|nd|rd|th)$/;

/** Street types that are also common words, and so need a house number or a capital letter. */
const AMBIGUOUS_STREET_TYPES = createWordSet(
  'drive court close place way row square circle trail parade',
);

const MAX_NAME_WORDS = { capitalized: 3, lowerCase: 2 };
const SCALES = new Map([
  ['hundred', 100],
  ['thousand', 1000],
]);

/** Joins spoken digit groups: "4 18" and "4 hundred 18" are both 418. */
function formatHouseNumber(words: string[]): string {
  if (!words.some((word) => SCALES.has(word))) return words.map(parseNumber).join('');
  const values = words.map(
    (word, index) => (parseNumber(word) || 0) * (SCALES.get(words[index + 1] ?? '') ?? 1),
  );
  return String(values.reduce((sum, value) => sum + value, 0));
}

/** Returns the trailing tokens that satisfy `isPart` and have no punctuation between them. */
function takeTrailing(tokens: Token[], isPart: (token: Token) => boolean): Token[] {
  return tokens.slice(
    tokens.findLastIndex((token) => token.punctuation !== '' || !isPart(token)) + 1,
  );
}

function findStreetName(precedingTokens: Token[], streetType: Token): Token[] {
  const isNumbered = ({ text }: Token) => NUMBERED_STREET.test(text);
  return isCapitalized(streetType)
    ? takeTrailing(precedingTokens, (token) => isCapitalized(token) || isNumbered(token)).slice(
        -MAX_NAME_WORDS.capitalized,
      )
    : takeTrailing(
        precedingTokens,
        (token) =>
          (isContentWord(token) && !isPastTenseVerb(token.text) && !SCALES.has(token.text)) ||
          isNumbered(token),
      ).slice(-MAX_NAME_WORDS.lowerCase);
}

function findFullAddresses({ text, tokens }: Clause): Address[] {
  return findMatches(text, STREET).flatMap(({ start: typeIndex }) => {
    const [streetType, next] = tokens.slice(typeIndex);
    const nameTokens = streetType ? findStreetName(tokens.slice(0, typeIndex), streetType) : [];
    if (!streetType || nameTokens.length === 0) return [];

    const lead = joinTokens(
      takeTrailing(tokens.slice(0, typeIndex - nameTokens.length), () => true),
    );
    const numberWords = HOUSE_NUMBER.exec(lead)?.[0].split(' ');
    const isPlausible =
      isCapitalized(streetType) ||
      (STREET_INTRODUCTION.test(lead) && !AMBIGUOUS_STREET_TYPES.has(streetType.text));
    const isBusinessName =
      streetType.punctuation === '' && next !== undefined && isCapitalized(next);
    if (!numberWords && (!isPlausible || isBusinessName)) return [];

    const street = formatName([...nameTokens, streetType]);
    const name = numberWords ? `${formatHouseNumber(numberWords)} ${street}` : street;
    return { name, tokens: [...nameTokens, streetType], hasHouseNumber: numberWords !== undefined };
  });
}

/** Finds "420 Pecan", a house number and a capitalized street name without its type. */
function findShortAddresses({ text, tokens }: Clause): Address[] {
  return findMatches(text, SHORT_ADDRESS)
    .map((span) => sliceTokens(tokens, span))
    .filter(([number, name]) => number?.punctuation === '' && name && isCapitalized(name))
    .map((addressTokens) => ({
      name: formatName(addressTokens),
      tokens: addressTokens,
      hasHouseNumber: true,
    }));
}

/** Finds street addresses, with or without a house number. */
export function findAddresses(clause: Clause): Address[] {
  const addresses = findFullAddresses(clause);
  return addresses.length > 0 ? addresses : findShortAddresses(clause);
}
