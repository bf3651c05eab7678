import { isGenericNoun } from '../text/genericNouns.js';
import {
  findNominalEnd,
  findRunEnd,
  isCapitalized,
  isContentWord,
  isPlural,
} from '../text/nounPhrases.js';
import {
  canBeAdjective,
  isListedNoun,
  isOrganizationName,
  isProperNoun,
} from '../text/partsOfSpeech.js';
import { compilePrefixes, createWordSet } from '../text/phrases.js';
import { capitalize, formatName, formatTokens } from '../text/spelling.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { HONORIFIC, isCalendarWord, OWNERS } from '../text/vocabulary.js';
import { formatSpokenNumber, readAddress, takeNumber } from './addresses.js';
import { canBeName, takePlaceName } from './names.js';

/**
 * - `address`: "12 Bridge Street"; `shortAddress`: "420 Pecan"; `street`: "Bridge Street".
 * - `namedVenue`: "the Leeds office"; `describedVenue`: "the village hall"; `venue`: "the office".
 * - `room`: "room 114"; `service`: "Zoom"; `name`: "Leeds"; `noun`: "the paddock".
 */
export type PlaceKind =
  | 'address'
  | 'shortAddress'
  | 'street'
  | 'namedVenue'
  | 'describedVenue'
  | 'venue'
  | 'room'
  | 'service'
  | 'name'
  | 'noun';

/** A phrase that can name a place. Its context decides whether it does. */
export interface Place {
  kind: PlaceKind;
  name: string;
  tokens: Token[];
}

const VENUES = createWordSet(`
  cafe office offices warehouse depot restaurant clinic surgery hospital shop store showroom studio
  salon gym pool school college university campus library church hall centre center hotel lobby
  reception pub bar bistro diner bakery station airport terminal park branch bank plant factory yard
  site garage workshop dealership apartments apartment club courthouse gallery museum theatre theater
  cinema mall market marina farm nursery headquarters house entrance gate stadium lab pharmacy tavern
  grill inn lounge property flat beach dock boardroom cottage crematorium clubhouse canteen cafeteria
  chapel lodge barn shed winery brewery foyer chambers harbour harbor rectory stables ballroom
  townhouse bungalow pavilion condo villa manor plaza arena pier deli hut cabin hangar guildhall
  courtroom kindergarten daycare showground auditorium gymnasium oval rink spa brasserie pizzeria
  steakhouse trattoria eatery coffeehouse hostel motel resort hospice infirmary dispensary synagogue
  mosque cathedral cemetery vicarage academy institute preschool playground aquarium zoo bookshop
  bookstore boutique barbershop supermarket dojo duplex farmhouse ranch vineyard quarry boatyard
  shipyard gatehouse conservatory rooftop backyard driveway residence embassy consulate kennels
`);

/** These name a place only with a modifier or an owner: "the Lakewood location", "your place". */
const VAGUE_VENUES = createWordSet(`
  location building venue company room rooms kitchen unit ground field practice annex place lot home
  firm shelter suite high elementary primary desk court yards estate facility ramp bridge wing
  ward counter garden gardens bay tower towers mill village
`);

const ARTICLES = createWordSet('the that');

const ROOM_LABELS = createWordSet(`
  room suite unit flat apartment level lot gate bay studio hall stand booth pitch court building
  terminal pier hangar courtroom dock highway route stage ward platform classroom warehouse
`);

/** After another word, these end the name of a town, a district or a property. */
const TOPONYM_ENDINGS = createWordSet(`
  hill hills heights city town valley creek river lake lakes springs falls plains point cross green
  common meadow meadows wood woods grange ridge glen vale island shore cove end top foot junction
`);
const VIDEO_SERVICE = compilePrefixes('zoom, teams, google meet, facetime, skype, webex');
const OTHER_NAME = compilePrefixes(
  `${HONORIFIC}, chef, nurse, coach, new year's, christmas, \\S+(?: \\S+)? (?:day|eve)$`,
);

/** Nouns that follow "at", "in" or "on" in set phrases, and name no place. */
const IDIOM_NOUNS = createWordSet(`
  work lunch lunchtime dinner breakfast home bed town person stock writing advance total cash charge
  touch theory general particular fact trouble traffic transit surgery class school court training
  leave vacation annual hold duty shift board track schedule paper video speaker account credit
  christmas easter thanksgiving spring summer autumn fall winter sunrise sunset dawn dusk outside
  dot nose button knocker loop way road move go cards money clear red dark rain sun heat wet cold
  post mail inbox portal app form invoice bill quote contract lease file card screen least most
  somewhere anywhere residence
`);

const MAX_NAME_WORDS = 5;

export function startsWithRoom([label]: Token[]): boolean {
  return label?.punctuation === '' && ROOM_LABELS.has(label.text);
}

function readRoom(tokens: Token[], isCased: boolean): Place | undefined {
  const [label] = tokens;
  if (!label || !startsWithRoom(tokens)) return undefined;
  const rest = tokens.slice(1);
  const letter = rest.slice(0, 1).filter(({ text }) => /^[b-h]$/.test(text));
  const numberTokens = rest.slice(letter.length);
  // In an unpunctuated "flat 2 14 mill lane", only the first number is the flat's.
  const precedesAddress = readAddress(numberTokens.slice(1), isCased)?.kind === 'address';
  const digits = takeNumber(numberTokens).slice(0, precedesAddress ? 1 : undefined);
  if (letter.length + digits.length === 0) return undefined;
  const number = digits.length > 0 ? formatSpokenNumber(digits.map(({ text }) => text)) : '';
  return {
    kind: 'room',
    name: `${capitalize(label.text)} ${joinTokens(letter).toUpperCase()}${number}`,
    tokens: [label, ...letter, ...digits],
  };
}

/** Reads "meeting room 2". */
function readDescribedRoom([modifier, ...rest]: Token[], isCased: boolean): Place | undefined {
  if (modifier?.punctuation !== '' || !isContentWord(modifier) || rest[0]?.text !== 'room')
    return undefined;
  const room = readRoom(rest, isCased);
  const name = `${formatName([modifier])} ${room?.name}`;
  return room && { kind: 'room', name, tokens: [modifier, ...room.tokens] };
}

function readService(tokens: Token[]): Place | undefined {
  const length = VIDEO_SERVICE.exec(joinTokens(tokens.slice(0, 2)))?.[0].split(' ').length;
  const name = tokens.slice(0, length);
  return length ? { kind: 'service', name: formatName(name), tokens: name } : undefined;
}

function isPlaceNoun({ text }: Token): boolean {
  return !isGenericNoun(text) && !IDIOM_NOUNS.has(text) && !isCalendarWord(text.replace(/'s$/, ''));
}

function getArticle([opener]: Token[]): string {
  return opener?.text === 'the' ? 'The ' : '';
}

/** Without capitals, "brook cottage" is a name because it has no determiner. */
function hasLowerCaseName(opener: Token[], venue: Token[]): boolean {
  const modifiers = venue.slice(0, -1).map(({ text }) => text);
  return modifiers.some(canBeName) || (opener.length === 0 && modifiers.every(isListedNoun));
}

function readVenue(opener: Token[], words: Token[], isCased: boolean): Place | undefined {
  const isOwned = OWNERS.has(opener[0]?.text ?? '');
  const venueFlags = words.map(
    ({ text }, index) => VENUES.has(text) || ((index > 0 || isOwned) && VAGUE_VENUES.has(text)),
  );
  // The first run of venue words ends the name, as in an unpunctuated "shire hall side entrance".
  const length = venueFlags.findIndex((isVenue, index) => isVenue && !venueFlags[index + 1]) + 1;
  const venue = words.slice(0, length);
  const [first] = venue;
  // "In school", "on my way home" and "the same room" name no place.
  const isIdiom =
    /^(?:way|same|different|other|right|wrong)$/.test(first?.text ?? '') ||
    (length === 1 && opener.length === 0 && IDIOM_NOUNS.has(first?.text ?? ''));
  if (!first || isIdiom) return undefined;
  const tokens = [...opener, ...venue];
  if (length === 1) return { kind: 'venue', name: formatTokens(isOwned ? tokens : venue), tokens };
  const isNamed = isCased ? venue.some(isCapitalized) : hasLowerCaseName(opener, venue);
  if (!isNamed) return { kind: 'describedVenue', name: capitalize(formatTokens(tokens)), tokens };
  const name = getArticle(opener) + (isCased ? formatTokens(venue) : formatName(venue));
  return { kind: 'namedVenue', name, tokens };
}

function createName(opener: Token[], words: Token[]): Place | undefined {
  const head = words.at(-1);
  if (!head || OTHER_NAME.test(joinTokens(words))) return undefined;
  const isName = isPlaceNoun(head) || (words.length > 1 && isCapitalized(head));
  const name =
    getArticle(opener) +
    formatName(words).replace(/ (?:And|Of) /, (joiner) => joiner.toLowerCase());
  return isName ? { kind: 'name', name, tokens: [...opener, ...words] } : undefined;
}

/** Reads "Beacon Hill", but not "a steep hill" or "the far end". */
function readToponym([first, ending]: Token[], isCased: boolean): Place | undefined {
  if (!first || !ending || !TOPONYM_ENDINGS.has(ending.text)) return undefined;
  const tokens = [first, ending];
  const isName = isCased
    ? tokens.every(isCapitalized)
    : canBeName(first.text) ||
      (isListedNoun(first.text) && !canBeAdjective(first.text) && isPlaceNoun(first));
  return isName ? { kind: 'namedVenue', name: formatName(tokens), tokens } : undefined;
}

/** A singular phrase without a determiner, such as "long meadow", is usually a name. */
function readLowerCaseName(opener: Token[], words: Token[]): Place | undefined {
  const name = words.slice(0, 2);
  const firstWord = name[0]?.text ?? '';
  const isBareCompound =
    name.length === 2 && name.every((word) => isPlaceNoun(word) && !isPlural(word.text));
  const isName =
    opener.length === 0
      ? canBeName(firstWord) || isProperNoun(firstWord) || isBareCompound
      : name.length === 1 && isOrganizationName(firstWord);
  return isName ? createName(opener, name) : undefined;
}

/** Without capitals, a phrase of several words that names no kind of venue is written as a name. */
function readNoun(opener: Token[], words: Token[], isCased: boolean): Place | undefined {
  const head = words.at(-1);
  if (!head || !ARTICLES.has(opener[0]?.text ?? '') || head.text === 'floor') return undefined;
  const tokens = [...opener, ...words];
  if (words.length === 1)
    return isPlaceNoun(head) ? { kind: 'noun', name: formatTokens(words), tokens } : undefined;
  const name = isCased ? capitalize(formatTokens(tokens)) : formatName(tokens);
  return isGenericNoun(head.text) ? undefined : { kind: 'noun', name, tokens };
}

function selectLongest(places: (Place | undefined)[]): Place | undefined {
  return places
    .filter((place) => place !== undefined)
    .sort((left, right) => right.tokens.length - left.tokens.length)[0];
}

/** Reads the place that `tokens` start with. `isCased` says whether names have capital letters. */
export function readPlace(tokens: Token[], isCased: boolean): Place | undefined {
  if (/^\d[\d:.,]*$/.test(tokens[0]?.text ?? '')) return readAddress(tokens, isCased);
  const opener = tokens
    .slice(0, 1)
    .filter(({ text, punctuation }) => (OWNERS.has(text) || ARTICLES.has(text)) && !punctuation);
  const rest = tokens.slice(opener.length);
  const run = tokens
    .slice(opener.length, findRunEnd(tokens, opener.length))
    .slice(0, MAX_NAME_WORDS);
  const nominal = run.slice(0, findNominalEnd(tokens, opener.length) - opener.length);
  const labelled =
    readRoom(rest, isCased) ??
    readDescribedRoom(rest, isCased) ??
    readAddress(rest, isCased) ??
    readService(rest);
  const exactPlace = selectLongest([
    labelled && { ...labelled, tokens: [...opener, ...labelled.tokens] },
    readVenue(opener, run, isCased),
    opener.length === 0 ? readToponym(run, isCased) : undefined,
    isCased ? createName(opener, takePlaceName(rest).slice(0, MAX_NAME_WORDS)) : undefined,
  ]);
  const lowerCaseName = isCased ? undefined : readLowerCaseName(opener, nominal);
  return exactPlace ?? lowerCaseName ?? readNoun(opener, nominal, isCased);
}
