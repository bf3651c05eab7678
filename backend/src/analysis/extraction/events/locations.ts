import type { Clause } from '../text/clauses.js';
import { capitalize, formatTokens } from '../text/spelling.js';
import { findRunEnd, isContentWord } from '../text/nounPhrases.js';
import { isPastTenseVerb } from '../text/partsOfSpeech.js';
import {
  compilePhrases,
  compileSuffixes,
  createWordSet,
  findMatches,
  type Span,
} from '../text/phrases.js';
import { getMeanConfidence, joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { STREET_TYPE } from '../text/vocabulary.js';

export interface Location {
  name: string;
  clause: Clause;
  /** How exactly `name` identifies the place: an address ranks above "the office". */
  specificity: number;
}

const VENUES = createWordSet(`
  cafe office offices warehouse depot restaurant clinic surgery practice hospital shop store showroom
  studio salon gym pool school college university campus library church hall centre center hotel lobby
  reception pub bar bistro diner bakery station airport terminal park branch bank plant factory yard
  site garage workshop dealership location building apartments venue club courthouse gallery museum
  theatre theater cinema mall market marina farm nursery company headquarters house room entrance gate
  ground field stadium lab pharmacy tavern grill inn lounge kitchen property flat unit beach dock
`);

/** Alone, these do not tell the user where to go. */
const VAGUE_VENUES = createWordSet(
  'location building venue company room kitchen unit ground field practice',
);

const PLACE_INTRODUCTION = compileSuffixes(`
  (?<!(?:look|looking|good|bad|i am|was|work|works|me|is \\w+) )at, outside, (?:come|go|over|round|down|up|it|get|head|visit|straight|out) (?:in)?to,
  (?:meet|be|is|are|you|\\S*\\d\\S*|[ap]m|o'clock|\\w+day) in, in front of, visit, (?:view|viewing|see)
`);
const VENUE_DETERMINERS = createWordSet('the our my your their his her that');
const STREET = compilePhrases(STREET_TYPE);

/** Street types that are also common words, and so need a house number or a capital letter. */
const AMBIGUOUS_STREET_TYPES = createWordSet(
  'drive court close place way row square circle trail parade',
);

/** Clauses that name a place where the appointment is not. */
const OTHER_PLACE = compilePhrases(`
  (?:send|mail|post|ship|email|forward) .* to, used to, (?:was|were) (?:at|in|on|outside), this is, speaking, calling from, (?:thanks|thank you) for calling, welcome to
`);

const WHERE_QUESTION = compilePhrases(
  'where, whereabouts, (?:which|what) (?:branch|office|location|place|venue|restaurant)',
);

const MIN_CONFIDENCE = 0.6;
const MAX_NAME_WORDS = 5;

function isCapitalized(token: Token | undefined): boolean {
  return token !== undefined && /^\p{Lu}/u.test(token.source) && isContentWord(token);
}

function formatName(tokens: Token[]): string {
  return formatTokens(tokens).split(' ').map(capitalize).join(' ');
}

function findAddresses(clause: Clause): Location[] {
  const { tokens } = clause;
  return findMatches(clause.text, STREET).flatMap(({ start: typeIndex, text }) => {
    const isCased = isCapitalized(tokens[typeIndex]);
    const isNameWord = (token: Token | undefined) =>
      token?.punctuation === '' &&
      (isCased
        ? isCapitalized(token)
        : (isContentWord(token) && !isPastTenseVerb(token.text)) ||
          /^\d+(?:st|nd|rd|th)$/.test(token.text));
    let nameStart = typeIndex;
    while (typeIndex - nameStart < (isCased ? 3 : 2) && isNameWord(tokens[nameStart - 1]))
      nameStart -= 1;
    if (nameStart === typeIndex) return [];

    let start = nameStart;
    while (
      /^(?:\d+|one|hundred|thousand)$/.test(tokens[start - 1]?.text ?? '') &&
      tokens[start - 1]?.punctuation === ''
    )
      start -= 1;
    if (tokens[start]?.text === 'one' && /^(?:other|the|that)$/.test(tokens[start - 1]?.text ?? ''))
      start += 1;
    const hasNumber = start < nameStart;
    const isIntroduced = /^(?:at|on|in|to|is)$/.test(tokens[start - 1]?.text ?? '');
    if (!isCased && !hasNumber && (AMBIGUOUS_STREET_TYPES.has(text) || !isIntroduced)) return [];
    if (
      !hasNumber &&
      isContentWord(tokens[typeIndex + 1] ?? { text: '' }) &&
      isCapitalized(tokens[typeIndex + 1]) &&
      !tokens[typeIndex]?.punctuation
    )
      return [];
    const name = [
      formatHouseNumber(tokens.slice(start, nameStart)),
      formatName(tokens.slice(nameStart, typeIndex + 1)),
    ]
      .join(' ')
      .trim();
    return getMeanConfidence(tokens.slice(start, typeIndex + 1)) < MIN_CONFIDENCE
      ? []
      : [{ name, clause, specificity: hasNumber ? 4 : 2.5 }];
  });
}

/** Joins spoken digit groups: "4 18" and "4 hundred 18" are both 418. */
function formatHouseNumber(tokens: Token[]): string {
  const groups = tokens.map(({ text }) => (text === 'one' ? '1' : text));
  if (groups.every((group) => /^\d+$/.test(group))) return groups.join('');
  const scales = new Map([
    ['hundred', 100],
    ['thousand', 1000],
  ]);
  const values = groups.map(
    (group, index) => (Number(group) || 0) * (scales.get(groups[index + 1] ?? '') ?? 1),
  );
  return String(values.reduce((sum, value) => sum + value, 0) || '');
}

/** Returns the venue or proper name that starts at `start`. */
function findVenueSpan(tokens: Token[], start: number): Span | undefined {
  const words = tokens.slice(start, Math.min(findRunEnd(tokens, start), start + MAX_NAME_WORDS));
  const venueLength = words.findLastIndex(({ text }) => VENUES.has(text)) + 1;
  const lowerCaseIndex = words.findIndex((token) => !isCapitalized(token));
  const nameLength = lowerCaseIndex < 0 ? words.length : lowerCaseIndex;
  const length = Math.max(venueLength, nameLength);
  return length > 0 ? { start, end: start + length } : undefined;
}

function findVenues(clause: Clause, answersWhere: boolean): Location[] {
  const { tokens } = clause;
  return tokens.flatMap((token, index) => {
    const precedingText = joinTokens(tokens.slice(Math.max(index - 3, 0), index));
    const followsTime = /(?:\d|[ap]m|o'clock)$/.test(precedingText) && index === tokens.length - 1;
    const startsAnswer = answersWhere && index === 0;
    if (!followsTime && !startsAnswer && !PLACE_INTRODUCTION.test(precedingText)) return [];
    const span = findVenueSpan(tokens, VENUE_DETERMINERS.has(token.text) ? index + 1 : index);
    if (!span) return [];
    const words = sliceTokens(tokens, span);
    const hasVenue = words.some(({ text }) => VENUES.has(text));
    const isName = words.every(isCapitalized);
    if (!hasVenue && !/(?:at|outside|to)$/.test(precedingText)) return [];
    if (!hasVenue && token.text !== 'the' && /^(?:mr|mrs|ms|dr)$/.test(words[0]?.text ?? ''))
      return [];
    if (words.length === 1 && VAGUE_VENUES.has(words[0]?.text ?? '')) return [];
    if (getMeanConfidence(words) < MIN_CONFIDENCE) return [];
    const name = `${isName && token.text === 'the' ? 'The ' : ''}${formatTokens(words)}`;
    return [{ name, clause, specificity: words.length > 1 || isName ? 3 : 1.5 }];
  });
}

/** Finds each place that the call names. */
export function findLocations(clauses: Clause[]): Location[] {
  return clauses
    .filter(({ text }) => !OTHER_PLACE.test(text))
    .flatMap((clause) => [
      ...findAddresses(clause),
      ...findVenues(clause, WHERE_QUESTION.test(clauses[clause.index - 1]?.text ?? '')),
    ]);
}

/** Each turn between a place and an appointment's mentions lowers the place's score by this. */
const TURN_PENALTY = 0.4;
const MAX_TURN_PENALTY = 2;

/** Chooses the most specific place that was named near `anchors`. */
export function selectLocation(locations: Location[], anchors: Clause[]): string | undefined {
  const getScore = ({ clause, specificity }: Location) => {
    const turnDistance = Math.min(
      ...anchors.map(({ turnIndex }) => Math.abs(turnIndex - clause.turnIndex)),
    );
    const sameClauseBonus = anchors.includes(clause) ? 1 : 0;
    return specificity + sameClauseBonus - Math.min(turnDistance * TURN_PENALTY, MAX_TURN_PENALTY);
  };
  return locations
    .filter((location) => getScore(location) > 0)
    .sort((left, right) => getScore(left) - getScore(right))
    .at(-1)?.name;
}
