import { selectTurns, type Clause } from '../text/clauses.js';
import { isCapitalized, isContentWord } from '../text/nounPhrases.js';
import { isPersonName, isPlaceName } from '../text/partsOfSpeech.js';
import { createWordSet } from '../text/phrases.js';
import { capitalize, formatTokens } from '../text/spelling.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { isCalendarWord, OWNERS } from '../text/vocabulary.js';
import { findPlaceCue, opensWhereAnswer, type PlaceCue } from './placeCues.js';
import { canBeName, readPlace, startsWithRoom, type Place, type PlaceKind } from './places.js';

/** A phrase that can name a place, in its clause. */
export interface PlaceMention extends Place {
  clause: Clause;
  cue: PlaceCue;
  /** The clause's text before the phrase. */
  lead: string;
  /** The clause's tokens after the phrase. */
  following: Token[];
}

interface Context {
  clauses: Clause[];
  /** The transcript has its own capitals. Restored ones mark only the names that the lexicon knows. */
  isCased: boolean;
  timeTokens: Set<Token>;
}

const MAX_LEAD_TOKENS = 6;
const MAX_PLACE_TOKENS = 18;

const PLACE_DETERMINERS = new Set(['the', ...OWNERS]);

/** A place without a number or a capital letter follows one of these words. */
const PLACE_INTRODUCTIONS = createWordSet(`
  at in on to from by into over via outside inside of is be still use using say said about visit view
  viewing see book booking a an and so then yes okay good great fine perfect it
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
  if (!word || (word === token && !isContentWord(word) && word.text !== 'first')) return false;
  return (
    previous?.punctuation !== '' ||
    PLACE_INTRODUCTIONS.has(previous.text) ||
    timeTokens.has(previous) ||
    isCalendarWord(previous.text) ||
    isCapitalized(word) ||
    (!isCased && word !== token && canBeName(word.text))
  );
}

/** "The depot on Mill Lane" is one place, but "Tom at Mill Lane" and "a job in Leeds" are not. */
function canContain(container: Place, { kind, tokens }: Place): boolean {
  const isPerson = kind === 'name' && tokens.some(({ text }) => isPersonName(text));
  const isVague = kind === 'noun' && container.kind === 'name' && container.tokens.length === 1;
  return CONTAINER_KINDS.includes(container.kind) && !isPerson && !isVague;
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
    preposition.length > 0 ? canContain(second, first) : isRoomAndBuilding(first, second);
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
  const isSingleName =
    place.kind === 'name' && place.tokens.length === 1 && !isPlaceName(tokens[start]?.text ?? '');
  // "At two, my office", but neither "at three, school run" nor "at four, Barry".
  if (previous && context.timeTokens.has(previous) && endsClause && !isSingleName) return 'time';

  if (start === 0) {
    const isChoice = place.kind !== 'noun' && opensWithChoice(clause, context);
    return isChoice ? 'meeting' : 'mention';
  }
  return previous?.punctuation === ',' ? 'mention' : findPlaceCue(lead, endsClause);
}

function findClauseMentions(clause: Clause, context: Context): PlaceMention[] {
  const { tokens } = clause;
  const mentions: PlaceMention[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const place =
      canStartPlace(tokens, start, context) &&
      readFullPlace(tokens.slice(start, start + MAX_PLACE_TOKENS), context.isCased);
    if (!place) continue;
    mentions.push({
      clause,
      cue: findCue(clause, start, place, context),
      lead: joinTokens(tokens.slice(0, start)),
      following: tokens.slice(start + place.tokens.length),
      ...place,
    });
    // A weak reading may have taken in the first word of a real place.
    if (place.kind !== 'noun' && place.kind !== 'name') start += place.tokens.length - 1;
  }
  return mentions;
}

/** Finds every phrase that can name a place. None starts with one of `timeTokens`. */
export function findPlaceMentions(clauses: Clause[], timeTokens: Set<Token>): PlaceMention[] {
  const isCased = clauses.some(({ tokens }) => tokens.some(({ punctuation }) => punctuation));
  const context = { clauses, isCased, timeTokens };
  return clauses.flatMap((clause) => findClauseMentions(clause, context));
}
