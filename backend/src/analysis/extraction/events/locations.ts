import type { Agreement } from '../conversation/agreements.js';
import { hasSameDay, isContradiction } from '../conversation/proposals.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { getTurnDistance, type Clause } from '../text/clauses.js';
import { getStem, isContentWord } from '../text/nounPhrases.js';
import { compilePrefixes } from '../text/phrases.js';
import { getFullName } from './locationNames.js';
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
  address: {
    meeting: 7,
    time: 7,
    position: 6,
    proposal: 6,
    preposition: 5,
    fragment: 6,
    mention: 6,
    none: 5,
  },
  shortAddress: {
    meeting: 6,
    time: 4,
    position: 4,
    proposal: 3,
    preposition: 2,
    fragment: 3,
    mention: 3,
    none: 1.8,
  },
  street: {
    meeting: 5,
    time: 4.5,
    position: 4,
    proposal: 4,
    preposition: 3.7,
    fragment: 4,
    mention: 3.7,
    none: 2.5,
  },
  namedVenue: {
    meeting: 5,
    time: 4.5,
    position: 4,
    proposal: 4,
    preposition: 3.2,
    fragment: 3,
    mention: 2.5,
    none: 1.9,
  },
  describedVenue: {
    meeting: 4,
    time: 3.5,
    position: 3.5,
    proposal: 2.5,
    preposition: 1.5,
    fragment: 2,
    mention: 2,
  },
  room: {
    meeting: 4,
    time: 3.5,
    position: 3,
    proposal: 3.5,
    preposition: 2,
    fragment: 3,
    mention: 3,
  },
  service: {
    meeting: 4,
    time: 4,
    position: 4,
    proposal: 3.5,
    preposition: 3,
    fragment: 2,
    mention: 2,
  },
  name: {
    meeting: 4.5,
    time: 3.5,
    position: 2.5,
    proposal: 2.5,
    preposition: 1.2,
    fragment: 2,
    mention: 1.5,
  },
  venue: { meeting: 3.5, time: 3, position: 2.4, proposal: 2, preposition: 0.8, fragment: 0.8 },
  noun: { meeting: 2.5, time: 1.2, position: 1, preposition: -0.5 },
};

const BONUS = { agreedSentence: 1.5, repetition: 0.7, atPreposition: 1 };
const PENALTY = { perTurn: 0.25, maxDistance: 1.5, otherDay: 1.5, refusal: 2 };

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

/** Finds each place that the call names. `slots` are the days and times of its appointments. */
export function findLocations(clauses: Clause[], slots: SlotMention[]): Location[] {
  return findPlaceMentions(clauses, slots).flatMap((mention) => scoreMention(mention, clauses));
}

function getFirstStem({ tokens }: Location): string {
  return getStem(tokens.find(isContentWord)?.text ?? '');
}

/** Returns the clauses that name the agreed day or time, and no other. */
function selectAgreedClauses(agreement: Agreement): Clause[] {
  const consistent = agreement.history.filter((mention) => !isContradiction(mention, agreement));
  return [...agreement.mentions, ...consistent].map(({ clause }) => clause);
}

/** A place outlasts a change of the hour, but another day can have another place. */
function selectOtherDayClauses(agreement: Agreement): Clause[] {
  return agreement.history
    .filter((mention) => mention.day && !hasSameDay(mention, agreement))
    .map(({ clause }) => clause);
}

/** Chooses the place of `agreement` from the `locations` that were named for it. */
export function selectLocation(
  locations: Location[],
  agreement: Agreement,
  isScheduled: boolean,
): string | undefined {
  const agreedClauses = selectAgreedClauses(agreement);
  const otherDayClauses = selectOtherDayClauses(agreement);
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
      (!isAgreed && otherDayClauses.some(isInSentence) ? PENALTY.otherDay : 0) -
      Math.min(distance * PENALTY.perTurn, PENALTY.maxDistance)
    );
  };
  const best = locations
    .map((location) => ({ location, score: getScore(location) }))
    .filter(({ score }) => score >= MIN_SCORE[isScheduled ? 'scheduledEvent' : 'newEvent'])
    .sort((left, right) => left.score - right.score)
    .at(-1);
  return best && getFullName(best.location, locations);
}
