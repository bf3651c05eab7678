import type { SlotMention } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { getStem, isCapitalized, isContentWord } from '../text/nounPhrases.js';
import { isPersonName, isPlaceName } from '../text/partsOfSpeech.js';
import { compilePrefixes } from '../text/phrases.js';
import { capitalize, formatTokens } from '../text/spelling.js';
import { getMeanConfidence, joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { DETERMINERS, isFunctionWord } from '../text/vocabulary.js';
import {
  findPlaceCue,
  OTHER_PLACE_LEAD,
  OTHER_PLACE_TAIL,
  SELF_INTRODUCTION,
  WHERE_QUESTION,
  WHEREABOUTS,
  type PlaceCue,
} from './placeCues.js';
import { canBeName, readPlace, type Place, type PlaceKind } from './places.js';

export interface Location extends Place {
  clause: Clause;
  /** How surely the phrase names a meeting place, wherever the appointment was discussed. */
  score: number;
}

interface Context {
  clauses: Clause[];
  isCased: boolean;
  timeTokens: Set<Token>;
}

/** The score of each kind of phrase after each cue. A pair that is absent names no place. */
const SCORES: Record<PlaceKind, Partial<Record<PlaceCue | 'none', number>>> = {
  address: { meeting: 7, time: 7, position: 6, preposition: 5, mention: 6, none: 5 },
  shortAddress: { meeting: 6, time: 4, position: 4, preposition: 2, mention: 2.5 },
  street: { meeting: 5, time: 5, position: 4, preposition: 3.2, mention: 3.2, none: 2.5 },
  namedVenue: { meeting: 5, time: 4.5, position: 4, preposition: 2.2, mention: 2.5, none: 1.5 },
  room: { meeting: 4, time: 3.5, position: 3, preposition: 2, mention: 2.5 },
  service: { meeting: 4, time: 4, position: 4, preposition: 3, mention: 2 },
  name: { meeting: 4.5, time: 3.5, position: 2.5, preposition: 1.2, mention: 2 },
  venue: { meeting: 3.5, time: 3, position: 2.4, preposition: 0.8, mention: 0.8 },
  noun: { meeting: 2.5, time: 1.5, position: 0.5 },
};

const BONUS = { agreedSentence: 1.5, repetition: 0.7, container: 0.5 };
const PENALTY = { perTurn: 0.25, maxDistance: 1.5, otherOffer: 1.5, refusal: 2 };
const MIN_SCORE = 1.5;

/** The caller's workplace counts only where the call supports it otherwise. */
const MAX_INTRODUCTION_SCORE = 0.5;

const MIN_CONFIDENCE = 0.6;
const MAX_LEAD_TOKENS = 6;
const MAX_PLACE_TOKENS = 9;
const MAX_OPENING_TURN = 2;

const REFUSAL = compilePrefixes('no(?! (?:problem|worries|dramas|bother))');
const ANSWER_OPENING = /^(?:(?:oh|so|yes|well|it|that|we|i|they|is|are|am|at|in|on|just) ?)*$/;

/** These kinds can follow another place, to say where it is: "the depot on Mill Lane". */
const CONTAINING_KINDS: PlaceKind[] = ['address', 'street', 'name', 'namedVenue'];

/** A place with its container has the first of these kinds that either has, or else is a named venue. */
const KIND_PRECEDENCE: PlaceKind[] = ['address', 'shortAddress', 'street'];

/** The restored capitals of unpunctuated text mark only the names that the lexicon knows. */
function hasOriginalCase(clauses: Clause[]): boolean {
  return clauses.some(({ tokens }) => tokens.some(({ punctuation }) => punctuation !== ''));
}

function isAnswer(clause: Clause, clauses: Clause[]): boolean {
  const previous = clauses[clause.index - 1];
  return previous !== undefined && WHERE_QUESTION.test(previous.text);
}

/** True at the first word of a phrase: "bed" does not start one in "a two-bed flat". */
function canStartPlace(tokens: Token[], index: number, timeTokens: Set<Token>): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!token || timeTokens.has(token) || previous?.punctuation === '-') return false;
  return DETERMINERS.has(token.text) || token.text === 'one' || !isFunctionWord(token.text);
}

function findCue(
  clause: Clause,
  index: number,
  place: Place,
  { clauses, timeTokens }: Context,
): PlaceCue | undefined {
  const lead = joinTokens(clause.tokens.slice(Math.max(index - MAX_LEAD_TOKENS, 0), index));
  if (ANSWER_OPENING.test(lead) && isAnswer(clause, clauses)) return 'meeting';
  const previous = clause.tokens[index - 1] ?? clauses[clause.index - 1]?.tokens.at(-1);
  const endsClause = index + place.tokens.length === clause.tokens.length;
  const isPlainName = place.kind === 'name' && place.tokens.length === 1;
  // "At two, my office", but neither "at three, school run" nor "at four, Barry".
  if (previous && timeTokens.has(previous) && endsClause && !isPlainName) return 'time';
  if (index === 0)
    return place.kind !== 'noun' && isChoice(clause, clauses) ? 'meeting' : 'mention';
  const cue =
    previous?.punctuation === ',' && /(?:at|in|on)$/.test(lead) ? undefined : findPlaceCue(lead);
  const isElliptical = /^(?:\w+ )?(?:at|in|on)$/.test(lead) && clause.tokens.length - index <= 3;
  if (cue === 'preposition' && isElliptical) return 'position';
  if (
    cue === 'mention' &&
    place.kind === 'venue' &&
    lead.endsWith(' is') &&
    place.tokens.length > 2
  )
    return 'position';
  return cue ?? (previous?.punctuation === ',' ? 'mention' : undefined);
}

/** Extends "the depot" to "the depot on Mill Lane", and "Flat 6" to "Flat 6, Linnet House". */
function appendContainer(place: Place, following: Token[], isCased: boolean): Place {
  const separator = place.tokens.at(-1)?.punctuation;
  const preposition = following.slice(0, 1).filter(({ text }) => /^(?:on|in|at)$/.test(text));
  if (preposition.length === 0 && place.kind !== 'room') return place;
  if (separator !== '' && separator !== ',') return place;
  const container = readPlace(following.slice(preposition.length), isCased);
  if (!container) return place;
  const isRoomPair = place.kind === 'room' && container.kind === 'room';
  if (!CONTAINING_KINDS.includes(container.kind) && !isRoomPair) return place;
  if (place.kind === 'name' && place.tokens.some(({ text }) => isPersonName(text))) return place;
  if (place.kind === 'noun' && container.kind === 'name') return place;
  if (container.kind === 'address' && preposition.length > 0) return place;
  return {
    kind:
      KIND_PRECEDENCE.find((kind) => kind === place.kind || kind === container.kind) ??
      'namedVenue',
    name: `${place.kind === 'venue' ? capitalize(formatTokens(place.tokens)) : place.name}${preposition.length > 0 ? ` ${joinTokens(preposition)}` : ','} ${container.name.replace(/^The /, 'the ')}`,
    tokens: [...place.tokens, ...preposition, ...container.tokens],
  };
}

/** True when the previous turn offers a choice, and `clause` opens by repeating one option. */
function isChoice(clause: Clause, clauses: Clause[]): boolean {
  const word = clause.tokens[0]?.text;
  return (
    clauses[clause.index - 1]?.turnIndex !== clause.turnIndex &&
    selectTurns(clauses, clause, -1, -1).some(({ tokens }) =>
      tokens.some(
        (token, index) =>
          token.text === word &&
          isCapitalized(token) &&
          [tokens[index - 1], tokens[index + 1]].some((other) => other?.text === 'or'),
      ),
    )
  );
}

/** Without a preposition, most names are people: "it's Maddy", "thanks, Chef". */
function isDoubtfulName(
  { tokens }: Place,
  cue: PlaceCue | undefined,
  lead: string,
  clause: Clause,
): boolean {
  const word = tokens[0]?.text ?? '';
  const isPerson = isPersonName(word) && !isPlaceName(word);
  const isSentenceOpening = lead === '' && tokens.length === 1 && !canBeName(word);
  if (isSentenceOpening || WHEREABOUTS.test(lead)) return true;
  if (cue !== 'mention') return isPerson && tokens.length === 1 && !/(?:at|in)$/.test(lead);
  const isProposal = clause.isQuestion && clause.tokens.at(-1) === tokens.at(-1);
  const isStatement =
    tokens.length > 1 &&
    /(?:it is|\d)$/.test(lead) &&
    !tokens.some(({ text }) => isPersonName(text));
  return (
    isPerson ||
    clause.turnIndex <= MAX_OPENING_TURN ||
    !(isProposal || isStatement || lead.endsWith('still'))
  );
}

function scorePlace(
  place: Place,
  start: number,
  cue: PlaceCue | undefined,
  clause: Clause,
): number {
  const lead = joinTokens(clause.tokens.slice(0, start));
  const following = clause.tokens.slice(start + place.tokens.length);
  const endsPhrase =
    !following[0] || !isContentWord(following[0]) || place.tokens.at(-1)?.punctuation !== '';
  const isExcluded =
    OTHER_PLACE_LEAD.test(lead) ||
    OTHER_PLACE_TAIL.test(joinTokens(following)) ||
    (cue === 'mention' && !endsPhrase && place.kind !== 'address') ||
    (place.kind !== 'address' &&
      lead === '' &&
      !clause.isQuestion &&
      /^(?:is|has|will|was)$/.test(following[0]?.text ?? '')) ||
    (place.kind === 'name' && isDoubtfulName(place, cue, lead, clause)) ||
    getMeanConfidence(place.tokens.filter(({ text }) => !DETERMINERS.has(text))) < MIN_CONFIDENCE;
  const score = isExcluded ? 0 : (SCORES[place.kind][cue ?? 'none'] ?? 0);
  const isIntroduction =
    (clause.turnIndex <= MAX_OPENING_TURN && SELF_INTRODUCTION.test(lead)) ||
    (clause.turnIndex <= 1 &&
      (cue === 'mention' || !cue) &&
      !/address/i.test(place.kind) &&
      !/\d/.test(lead));
  return isIntroduction ? Math.min(score, MAX_INTRODUCTION_SCORE) : score;
}

function findClauseLocations(clause: Clause, context: Context): Location[] {
  const { clauses, isCased, timeTokens } = context;
  const locations: Location[] = [];
  for (let index = 0; index < clause.tokens.length; index += 1) {
    const tokens = clause.tokens.slice(index, index + 2 * MAX_PLACE_TOKENS);
    const head = canStartPlace(clause.tokens, index, timeTokens) && readPlace(tokens, isCased);
    if (!head) continue;
    const place = appendContainer(head, tokens.slice(head.tokens.length), isCased);
    const score = scorePlace(place, index, findCue(clause, index, place, context), clause);
    if (score <= 0 && place.kind !== 'address') continue;
    const reply = clauses[clause.index + 1];
    const isRefused = clause.isQuestion && reply !== undefined && REFUSAL.test(reply.text);
    locations.push({
      ...place,
      clause,
      score: score + (place === head ? 0 : BONUS.container) - (isRefused ? PENALTY.refusal : 0),
    });
    index += place.tokens.length - 1;
  }
  return locations.filter(({ score }) => score > 0);
}

/** Finds each place that the call names. The time of a mention is never a house number. */
export function findLocations(clauses: Clause[], mentions: SlotMention[]): Location[] {
  const isCased = hasOriginalCase(clauses);
  const timeTokens = new Set(
    mentions.flatMap(({ clause, time }) => (time ? sliceTokens(clause.tokens, time) : [])),
  );
  return clauses.flatMap((clause) => findClauseLocations(clause, { clauses, isCased, timeTokens }));
}

function getHeadStem({ tokens }: Place): string {
  return getStem(tokens.find(isContentWord)?.text ?? '');
}

/**
 * Chooses the place of an appointment. `anchors` are the clauses that name any time for it, and
 * `agreedClauses` those that name the agreed time.
 */
export function selectLocation(
  locations: Location[],
  anchors: Clause[],
  agreedClauses: Clause[],
): string | undefined {
  const getScore = (location: Location) => {
    const { turnIndex, sentenceIndex } = location.clause;
    const isInSentence = (clause: Clause) => clause.sentenceIndex === sentenceIndex;
    const distance = Math.min(
      ...agreedClauses.map((other) => Math.abs(other.turnIndex - turnIndex)),
    );
    const isAgreed = agreedClauses.some(isInSentence);
    const isRepeated = locations.some(
      (other) => other !== location && getHeadStem(other) === getHeadStem(location),
    );
    return (
      location.score +
      (isAgreed && location.score > MAX_INTRODUCTION_SCORE ? BONUS.agreedSentence : 0) +
      (isRepeated ? BONUS.repetition : 0) -
      (!isAgreed && anchors.some(isInSentence) ? PENALTY.otherOffer : 0) -
      Math.min(distance * PENALTY.perTurn, PENALTY.maxDistance)
    );
  };
  return locations
    .map((location) => ({ name: location.name, score: getScore(location) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((left, right) => left.score - right.score)
    .at(-1)?.name;
}
