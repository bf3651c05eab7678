import { isCapitalized, isContentWord, takeLeading } from '../text/nounPhrases.js';
import { parseNumber } from '../text/numberWords.js';
import { isKnownWord, isParticiple, isProperNoun } from '../text/partsOfSpeech.js';
import { compilePrefixes, createWordSet } from '../text/phrases.js';
import { formatName } from '../text/spelling.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { DETERMINERS, HONORIFIC, PREPOSITIONS, STREET_TYPE } from '../text/vocabulary.js';
import { canBeName, isOrdinal } from './names.js';
import type { Place } from './places.js';

const STREET = new RegExp(`^${STREET_TYPE}$`);
const NON_STREET_OPENING = compilePrefixes(`the, same, different, other, wrong, ${HONORIFIC}`);
const NUMBER_WORD = /^(?:\d+|one|oh|hundred|thousand)$/;
const YEAR = /^(?:19|20)\d\d$/;

/** Street types that are also common words, and so need a house number or a capital letter. */
const AMBIGUOUS_STREET_TYPES = createWordSet(
  'drive court close place way row square circle trail parade',
);

/** These end a street's name only after a house number. */
const RARE_STREET_TYPES = createWordSet(
  'rise walk hill green yard view park loop path croft circuit promenade plaza pike ridge run fold approach chase vale canyon end bank cottages villas mansions buildings',
);
const DIRECTIONS = createWordSet('north south east west upper lower old new');

/** After a number, these show that it is an amount, a time or a date. */
const UNIT = compilePrefixes(`
  dollars?, pounds?, euros?, quid, bucks, grand$, cents?, percent, sharp, ish, oh, hundred, thousand,
  (?:minute|hour|day|week|year|mile|metre|meter|kilo|litre|liter|gallon|ton|tonne|inch|acre)s?'?,
  foot, feet, people, plus, per, (?:eastern|central|pacific|mountain)(?: time|$)
`);

const MAX_NAME_WORDS = 3;
const SCALES = new Map([
  ['hundred', 100],
  ['thousand', 1000],
]);

/** Joins spoken digit groups: "4 18" and "4 hundred 18" are both 418. */
export function formatSpokenNumber(words: string[]): string {
  if (!words.some((word) => SCALES.has(word)))
    return words.map((word) => parseNumber(word) || 0).join('');
  const values = words.map(
    (word, index) => (parseNumber(word) || 0) * (SCALES.get(words[index + 1] ?? '') ?? 1),
  );
  return String(values.reduce((sum, value) => sum + value, 0));
}

export function takeNumber(tokens: Token[]): Token[] {
  const startsWithNumber = /^(?:\d+|one)$/.test(tokens[0]?.text ?? '');
  return startsWithNumber ? takeLeading(tokens, ({ text }) => NUMBER_WORD.test(text)) : [];
}

function isStreetWord(token: Token, index: number, isCased: boolean): boolean {
  if (isOrdinal(token)) return true;
  if (token.text === 'the') return index === 0;
  return isCased ? isCapitalized(token) : isContentWord(token) && !isParticiple(token.text);
}

function takeStreetWords(tokens: Token[], isCased: boolean): Token[] {
  return takeLeading(tokens, (token, index) => isStreetWord(token, index, isCased)).slice(
    0,
    MAX_NAME_WORDS + 1,
  );
}

/** Returns the index of the word that ends the name: the "Road" of "Quaker Hill Road". */
function findTypeIndex(words: Token[], isType: (word: string) => boolean): number {
  return words.findIndex(
    ({ text }, index) => index > 0 && isType(text) && !isType(words[index + 1]?.text ?? ''),
  );
}

/** Without capitals, a street that has no type is "pecan" or "east cholla". */
function takeUntypedName(words: Token[], isCased: boolean): Token[] {
  if (words[0]?.text === 'the' && (!isCased || words.length === 1)) return [];
  if (isCased) return takeLeading(words, ({ text }) => text.length > 2);
  const length = DIRECTIONS.has(words[0]?.text ?? '') ? 2 : 1;
  const name = words[length - 1]?.text ?? '';
  const isName = isProperNoun(name) || (!isKnownWord(name) && /^\p{L}+$(?<!s|ly)/u.test(name));
  return isName ? words.slice(0, length) : [];
}

/** Before an unambiguous street type, even a function word is a name: "Well Lane", "May Street". */
function hasFunctionWordName(tokens: Token[]): boolean {
  const [name] = tokens;
  if (name?.punctuation !== '' || PREPOSITIONS.has(name.text) || DETERMINERS.has(name.text))
    return false;
  return startsWithStreet(tokens) && !isContentWord(name);
}

function readNumberedAddress(tokens: Token[], isCased: boolean): Place | undefined {
  const digits = takeNumber(tokens);
  if (digits.at(-1)?.punctuation !== '') return undefined;
  const letter = tokens
    .slice(digits.length, digits.length + 1)
    .filter(({ text }) => /^[a-d]$/.test(text));
  const rest = tokens.slice(digits.length + letter.length);
  // A house number and a street type make an address, however the transcript capitalizes it.
  const anyCaseWords = hasFunctionWordName(rest) ? rest.slice(0, 2) : takeStreetWords(rest, false);
  const hasType = findTypeIndex(anyCaseWords, (word) => STREET.test(word)) > 0;
  const words = hasType ? anyCaseWords : takeStreetWords(rest, isCased);
  const typeIndex = findTypeIndex(
    words,
    (word) => STREET.test(word) || RARE_STREET_TYPES.has(word),
  );
  const houseNumber = formatSpokenNumber(digits.map(({ text }) => text));
  const street = typeIndex > 0 ? words.slice(0, typeIndex + 1) : takeUntypedName(words, isCased);
  const isCountOrYear =
    typeIndex < 0 && (houseNumber.length === 1 || letter.length > 0 || YEAR.test(houseNumber));
  if (street.length === 0 || isCountOrYear || UNIT.test(joinTokens(words))) return undefined;
  return {
    kind: typeIndex > 0 ? 'address' : 'shortAddress',
    name: `${houseNumber}${joinTokens(letter).toUpperCase()} ${formatName(street)}`,
    tokens: [...digits, ...letter, ...street],
  };
}

/** True for a word and a street type that has no other meaning, as in "station road". */
export function startsWithStreet([, type]: Token[]): boolean {
  return type !== undefined && STREET.test(type.text) && !AMBIGUOUS_STREET_TYPES.has(type.text);
}

function readStreet(tokens: Token[], isCased: boolean): Place | undefined {
  if (!tokens.slice(1, MAX_NAME_WORDS + 1).some(({ text }) => STREET.test(text))) return undefined;
  const words = takeStreetWords(tokens, isCased);
  const typeIndex = findTypeIndex(words, (word) => STREET.test(word));
  const streetType = words[typeIndex];
  if (
    !streetType ||
    NON_STREET_OPENING.test(words[0]?.text ?? '') ||
    (isCased && typeIndex < words.length - 1)
  )
    return undefined;
  // "The beach place" is somebody's house, whatever its first word.
  const hasName = streetType.text !== 'place' && canBeName(words[0]?.text ?? '');
  const isCertain = isCased || hasName || !AMBIGUOUS_STREET_TYPES.has(streetType.text);
  const routeNumber =
    streetType.punctuation === '' && /^(?:road|highway)$/.test(streetType.text)
      ? takeNumber(tokens.slice(typeIndex + 1))
      : [];
  const isRoute = routeNumber.length === 1 && typeIndex + 2 === tokens.length;
  const street = [...words.slice(0, typeIndex + 1), ...(isRoute ? routeNumber : [])];
  return {
    kind: isCertain ? 'street' : 'describedVenue',
    name: formatName(street),
    tokens: street,
  };
}

/** Reads the street address that `tokens` start with, with or without a house number. */
export function readAddress(tokens: Token[], isCased: boolean): Place | undefined {
  return readNumberedAddress(tokens, isCased) ?? readStreet(tokens, isCased);
}
