import type { SlotMention } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { isCapitalized, isContentWord } from '../text/nounPhrases.js';
import { isPersonName, isPlaceName } from '../text/partsOfSpeech.js';
import { createWordSet } from '../text/phrases.js';
import { capitalize, formatTokens } from '../text/spelling.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { DETERMINERS, isCalendarWord, OWNERS } from '../text/vocabulary.js';
import { startsWithStreet } from './addresses.js';
import { canBeName, isOrdinal } from './names.js';
import { findPlaceCue, opensWhereAnswer, type PlaceCue } from './placeCues.js';
import { readPlace, startsWithRoom, type Place, type PlaceKind } from './places.js';

/** A phrase that can name a place, in its clause. */
export interface PlaceMention extends Place {
  clause: Clause;
  cue: PlaceCue;
  /** The clause's text before the phrase. */
  lead: string;
  /** The clause's tokens after the phrase. */
  following: Token[];
  /** The clause also names a day or time of an appointment. */
  isBesideTime: boolean;
}

interface Context {
  clauses: Clause[];
  /** The transcript has its own capitals. Restored ones mark only the names that the lexicon knows. */
  isCased: boolean;
  /** The tokens of the appointments' times, which are never part of a place. */
  timeTokens: Set<Token>;
  timedClauses: Set<Clause>;
}

const MAX_LEAD_TOKENS = 6;
const MAX_PLACE_TOKENS = 18;

const PLACE_DETERMINERS = new Set(['the', ...OWNERS]);

/** A place without a number or a capital letter follows one of these words. */
const PLACE_INTRODUCTIONS = createWordSet(`
  at in on to from by into over via outside inside of is be still use using say said about visit view
  viewing see book booking a an and so then yes okay good great fine perfect it oh no lovely do
  does would try know maybe
`);

/** These kinds can follow another place and a preposition: "the depot on Mill Lane". */
const CONTAINER_KINDS: PlaceKind[] = ['street', 'name', 'namedVenue', 'describedVenue'];

/** A place of two parts has the first of these kinds that either has, or else is a named venue. */
const KIND_PRECEDENCE: PlaceKind[] = ['address', 'shortAddress', 'street'];

/** True at the first word of a phrase: "bed" does not start one in "a two-bed flat". */
function canStartPlace(tokens: Token[], index: number, { isCased, timeTokens }: Context): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || timeTokens.has(token) || previous?.punctuation === '-') return false;
  if (/^(?:\d+|one)$/.test(token.text)) return true;
  const word = PLACE_DETERMINERS.has(token.text) ? next : token;
  if (!word || (word === token && !isContentWord(word) && !isOrdinal(word))) return false;
  return (
    previous?.punctuation !== '' ||
    PLACE_INTRODUCTIONS.has(previous.text) ||
    timeTokens.has(previous) ||
    isCalendarWord(previous.text) ||
    isCapitalized(word) ||
    (!isCased && word !== token && canBeName(word.text)) ||
    (!isCased &&
      !DETERMINERS.has(previous.text) &&
      startsWithStreet(tokens.slice(index, index + 2)))
  );
}

/** "The depot on Mill Lane" is one place, but "Tom at Mill Lane" and "the job in Leeds" are not. */
function canContain(container: Place, { kind, tokens }: Place, preposition: string): boolean {
  const isPerson =
    kind === 'name' && (preposition === 'at' || tokens.some(({ text }) => isPersonName(text)));
  return CONTAINER_KINDS.includes(container.kind) && !isPerson && kind !== 'noun';
}

/** "Flat 6, Rowan House" and "the Leeds office, level 9" are one place each. */
function isRoomAndBuilding(first: Place, second: Place): boolean {
  const kinds = [first.kind, second.kind];
  return kinds.includes('room') && !kinds.includes('noun') && !kinds.includes('venue');
}

function joinPlaces(first: Place, preposition: Token[], second: Place): Place {
  const kinds = [first.kind, second.kind];
  const firstName = first.kind === 'venue' ? capitalize(formatTokens(first.tokens)) : first.name;
  const separator = preposition.length > 0 ? ` ${joinTokens(preposition)}` : ',';
  return {
    kind: KIND_PRECEDENCE.find((kind) => kinds.includes(kind)) ?? 'namedVenue',
    name: `${firstName}${separator} ${second.name.replace(/^The /, 'the ')}`,
    tokens: [...first.tokens, ...preposition, ...second.tokens],
  };
}

/** Reads the place that `tokens` start with, and a second part that says where it is. */
function readFullPlace(tokens: Token[], isCased: boolean): Place | undefined {
  const first = readPlace(tokens, isCased);
  if (!first || !/^,?$/.test(first.tokens.at(-1)?.punctuation ?? '')) return first;
  const following = tokens.slice(first.tokens.length);
  const preposition = following.slice(0, 1).filter(({ text }) => /^(?:on|in|at)$/.test(text));
  const canHaveSecond =
    preposition.length > 0 || first.kind === 'room' || startsWithRoom(following);
  const second = canHaveSecond && readPlace(following.slice(preposition.length), isCased);
  if (!second) return first;
  const isOnePlace =
    preposition.length > 0
      ? canContain(second, first, joinTokens(preposition))
      : isRoomAndBuilding(first, second);
  return isOnePlace ? joinPlaces(first, preposition, second) : first;
}

/** True when the previous turn offers "this or that", and `clause` opens by repeating one option. */
function opensWithChoice(clause: Clause, { clauses, isCased }: Context): boolean {
  const isOption = (token: Token, index: number, tokens: Token[]) =>
    token.text === clause.tokens[0]?.text &&
    (!isCased || (index > 0 ? isCapitalized(token) : tokens.slice(2, 3).some(isCapitalized))) &&
    [tokens[index - 1], tokens[index + 1]].some((other) => other?.text === 'or');
  const opensTurn = clauses[clause.index - 1]?.turnIndex !== clause.turnIndex;
  return (
    opensTurn && selectTurns(clauses, clause, -1, -1).some(({ tokens }) => tokens.some(isOption))
  );
}

function findCue(clause: Clause, start: number, place: Place, context: Context): PlaceCue {
  const { tokens } = clause;
  const lead = joinTokens(tokens.slice(Math.max(start - MAX_LEAD_TOKENS, 0), start));
  const previousClause = context.clauses[clause.index - 1];
  if (opensWhereAnswer(lead, previousClause?.text ?? '')) return 'meeting';

  const previous = tokens[start - 1] ?? previousClause?.tokens.at(-1);
  const endsClause = start + place.tokens.length === tokens.length;
  const endsPhrase = endsClause || place.tokens.at(-1)?.punctuation === ',';
  const isSingleName =
    place.kind === 'name' && place.tokens.length === 1 && !isPlaceName(tokens[start]?.text ?? '');
  // "At two, my office", but neither "at three, school run" nor "at four, Barry".
  if (previous && context.timeTokens.has(previous) && endsClause && !isSingleName) return 'time';

  if (start === 0) {
    const isChoice = place.kind !== 'noun' && opensWithChoice(clause, context);
    if (isChoice) return 'meeting';
    return endsPhrase ? 'fragment' : 'mention';
  }
  if (previous?.punctuation === ',') return endsPhrase ? 'fragment' : 'mention';
  return findPlaceCue(lead, endsPhrase);
}

function selectPlaceTokens(tokens: Token[], start: number, { timeTokens }: Context): Token[] {
  const placeTokens = tokens.slice(start, start + MAX_PLACE_TOKENS);
  const timeIndex = placeTokens.findIndex((token) => timeTokens.has(token));
  return timeIndex < 0 ? placeTokens : placeTokens.slice(0, timeIndex);
}

function findClauseMentions(clause: Clause, context: Context): PlaceMention[] {
  const { tokens } = clause;
  const mentions: PlaceMention[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const place =
      canStartPlace(tokens, start, context) &&
      readFullPlace(selectPlaceTokens(tokens, start, context), context.isCased);
    if (!place) continue;
    mentions.push({
      clause,
      cue: findCue(clause, start, place, context),
      lead: joinTokens(tokens.slice(0, start)),
      following: tokens.slice(start + place.tokens.length),
      isBesideTime: context.timedClauses.has(clause),
      ...place,
    });
    // A weak reading may have taken in the first word of a real place.
    if (place.kind !== 'noun' && place.kind !== 'name') start += place.tokens.length - 1;
  }
  return mentions;
}

/** Finds every phrase that can name a place. `slots` are the days and times of the appointments. */
export function findPlaceMentions(clauses: Clause[], slots: SlotMention[]): PlaceMention[] {
  const context = {
    clauses,
    isCased: clauses.some(({ tokens }) => tokens.some(({ punctuation }) => punctuation)),
    timeTokens: new Set(
      slots.flatMap(({ clause, time }) => (time ? sliceTokens(clause.tokens, time) : [])),
    ),
    timedClauses: new Set(slots.map(({ clause }) => clause)),
  };
  return clauses.flatMap((clause) => findClauseMentions(clause, context));
}
