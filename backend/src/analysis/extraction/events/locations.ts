import type { SlotMention } from '../mentions/slotMentions.js';
import { getTurnDistance, type Clause } from '../text/clauses.js';
import { getStem, isContentWord } from '../text/nounPhrases.js';
import { compilePrefixes } from '../text/phrases.js';
import { sliceTokens } from '../text/tokens.js';
import type { PlaceCue } from './placeCues.js';
import { isExcluded, isIntroduction } from './placeExclusions.js';
import { findPlaceMentions, type PlaceMention } from './placeMentions.js';
import type { PlaceKind } from './places.js';

export interface Location extends PlaceMention {
  /** How surely the phrase names a meeting place, wherever the appointment was discussed. */
  score: number;
}

/** The score of each kind of phrase after each cue. A pair that is absent names no place. */
const SCORES: Record<PlaceKind, Partial<Record<PlaceCue, number>>> = {
  address: { meeting: 7, time: 7, position: 6, preposition: 5, mention: 6, none: 5 },
  shortAddress: { meeting: 6, time: 4, position: 4, preposition: 2, mention: 3, none: 1.8 },
  street: { meeting: 5, time: 5, position: 4, preposition: 3.2, mention: 3.2, none: 2.5 },
  namedVenue: { meeting: 5, time: 4.5, position: 4, preposition: 2.2, mention: 2.5, none: 1.9 },
  describedVenue: { meeting: 4, time: 3.5, position: 3, preposition: 1.5, mention: 2 },
  room: { meeting: 4, time: 3.5, position: 3, preposition: 2, mention: 2.5 },
  service: { meeting: 4, time: 4, position: 4, preposition: 3, mention: 2 },
  name: { meeting: 4.5, time: 3.5, position: 2.5, preposition: 1.2, mention: 2 },
  venue: { meeting: 3.5, time: 3, position: 2.4, preposition: 0.8, mention: 0.8 },
  noun: { meeting: 2.5, time: 1.2, position: 1, preposition: -0.5 },
};

const BONUS = { agreedSentence: 1.5, repetition: 0.7, atPreposition: 1 };
const PENALTY = { perTurn: 0.25, maxDistance: 1.5, otherOffer: 1.5, refusal: 2 };

/** A scheduled event has its place already, so only a clear statement replaces it. */
const MIN_SCORE = { newEvent: 1.5, scheduledEvent: 3.1 };

/** The caller's workplace can support another mention of it, but is never chosen alone. */
const INTRODUCTION_SCORE = -1;

const WEAK_KINDS: PlaceKind[] = ['noun', 'describedVenue', 'name'];
const REFUSAL = compilePrefixes('no(?! (?:problem|worries|dramas|bother))');

function scoreMention(mention: PlaceMention, clauses: Clause[]): Location[] {
  const { kind, cue, clause } = mention;
  const score = SCORES[kind][cue];
  if (score === undefined || isExcluded(mention)) return [];
  if (isIntroduction(mention)) return [{ score: INTRODUCTION_SCORE, ...mention }];
  const isRefused = clause.isQuestion && REFUSAL.test(clauses[clause.index + 1]?.text ?? '');
  // "In the drawer" and "on the form" name things, but "at the paddock" names a place.
  const bonus = WEAK_KINDS.includes(kind) && mention.lead.endsWith(' at') ? BONUS.atPreposition : 0;
  return [{ score: score + bonus - (isRefused ? PENALTY.refusal : 0), ...mention }];
}

/** Finds each place that the call names. The time of a mention is never a house number. */
export function findLocations(clauses: Clause[], mentions: SlotMention[]): Location[] {
  const timeTokens = new Set(
    mentions.flatMap(({ clause, time }) => (time ? sliceTokens(clause.tokens, time) : [])),
  );
  return findPlaceMentions(clauses, timeTokens).flatMap((mention) =>
    scoreMention(mention, clauses),
  );
}

function getFirstStem({ tokens }: Location): string {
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
  isScheduled: boolean,
): string | undefined {
  const getScore = (location: Location) => {
    const { sentenceIndex } = location.clause;
    const isInSentence = (clause: Clause) => clause.sentenceIndex === sentenceIndex;
    const distance = getTurnDistance(location.clause, agreedClauses);
    const isAgreed = agreedClauses.some(isInSentence);
    const isRepeated = locations.some(
      (other) => other !== location && getFirstStem(other) === getFirstStem(location),
    );
    return (
      location.score +
      (isAgreed ? BONUS.agreedSentence : 0) +
      (isRepeated ? BONUS.repetition : 0) -
      (!isAgreed && anchors.some(isInSentence) ? PENALTY.otherOffer : 0) -
      Math.min(distance * PENALTY.perTurn, PENALTY.maxDistance)
    );
  };
  return locations
    .map((location) => ({ name: location.name, score: getScore(location) }))
    .filter(({ score }) => score >= MIN_SCORE[isScheduled ? 'scheduledEvent' : 'newEvent'])
    .sort((left, right) => left.score - right.score)
    .at(-1)?.name;
}
