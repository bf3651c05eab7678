import type { Agreement } from '../conversation/agreements.js';
import { isContradiction } from '../conversation/proposals.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { selectSentence, type Clause } from '../text/clauses.js';
import { compilePhrases, type Span } from '../text/phrases.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import type { Location } from './locations.js';

/** A day or time that was named for `agreement`. */
interface Anchor extends Span {
  clause: Clause;
  agreement: Agreement;
}

const LINK = /^(?:at|in|on|from|here|there|then|is|be)$/;
const SEPARATOR = /^(?:and|or)$/;
const JOINT_STATEMENT = compilePhrases('both, (?:are|be) all, all of them');

/** What separates a place from a day or time of its sentence. */
const GAP_COSTS = { word: 1, missingLink: 1.5, punctuation: 1, separator: 4 };

/** Bounds the work for unpunctuated speech, in which a whole turn is one sentence. */
const MAX_LINK_CLAUSES = 5;

/** A place that comes this many turns or fewer after a time is a reply to it. */
const MAX_REPLY_TURNS = 2;

/** A counter-offer is no anchor when it is the agreed start of another appointment. */
function listAnchors(agreement: Agreement, agreements: Agreement[]): Anchor[] {
  const isOwn = (mention: SlotMention) =>
    !isContradiction(mention, agreement) ||
    agreements.every((other) => isContradiction(mention, other));
  return agreement.history
    .filter(isOwn)
    .map(({ clause, start, end }) => ({ clause, start, end, agreement }));
}

function getGapCost(sentence: Token[], left: Token[], right: Token[]): number {
  const start = sentence.findIndex((token) => token === left.at(-1));
  const end = sentence.findIndex((token) => token === right[0]);
  if (start >= end) return Infinity;
  const words = sentence.slice(start + 1, end).map(({ text }) => text);
  return (
    GAP_COSTS.word * words.filter((word) => !LINK.test(word)).length +
    GAP_COSTS.separator * words.filter((word) => SEPARATOR.test(word)).length +
    GAP_COSTS.missingLink * Number(!words.some((word) => LINK.test(word))) +
    GAP_COSTS.punctuation * Number(sentence[start]?.punctuation !== '')
  );
}

/** Reads both "ten at the depot, two at the yard" and "the depot at ten, the yard at two". */
function findLinkedAnchor(
  location: Location,
  anchors: Anchor[],
  sentence: Token[],
): Anchor | undefined {
  const getCost = (anchor: Anchor) => {
    const tokens = sliceTokens(anchor.clause.tokens, anchor);
    return Math.min(
      getGapCost(sentence, tokens, location.tokens),
      getGapCost(sentence, location.tokens, tokens),
    );
  };
  const nearbyAnchors = anchors.filter(
    ({ clause }) => Math.abs(clause.index - location.clause.index) <= MAX_LINK_CLAUSES,
  );
  const costs = nearbyAnchors.map(getCost);
  return nearbyAnchors[costs.indexOf(Math.min(...costs))];
}

/** Returns the time that was under discussion at `clause`, or else the next one. */
function findNearbyAnchor(clause: Clause, anchors: Anchor[]): Anchor | undefined {
  const previous = anchors.findLast((anchor) => anchor.clause.index < clause.index);
  const next = anchors.find((anchor) => anchor.clause.index > clause.index);
  if (!previous || !next) return previous ?? next;
  const turnsBefore = clause.turnIndex - previous.clause.turnIndex;
  const turnsAfter = next.clause.turnIndex - clause.turnIndex;
  if (turnsAfter === 0) return turnsBefore === 0 ? previous : next;
  return turnsBefore <= Math.max(turnsAfter, MAX_REPLY_TURNS) ? previous : next;
}

function isInList(anchor: Anchor, anchors: Anchor[]): boolean {
  return anchors.some(
    ({ clause, agreement }) =>
      clause.sentenceIndex === anchor.clause.sentenceIndex && agreement !== anchor.agreement,
  );
}

/** Gives each location to the agreement that it was named with, or to all in "both at the depot". */
export function groupLocations(
  locations: Location[],
  agreements: Agreement[],
  clauses: Clause[],
): Map<Agreement, Location[]> {
  const anchors = agreements
    .flatMap((agreement) => listAnchors(agreement, agreements))
    .sort((left, right) => left.clause.index - right.clause.index || left.start - right.start);
  // The order of a read-back says nothing about the places that are named around it.
  const unlistedAnchors = anchors.filter((anchor) => !isInList(anchor, anchors));
  const findOwners = (location: Location): Agreement[] => {
    const { clause } = location;
    const sentence = selectSentence(clauses, clause);
    const sentenceAnchors = anchors.filter(
      (anchor) => anchor.clause.sentenceIndex === clause.sentenceIndex,
    );
    if (sentenceAnchors.length === 0 && JOINT_STATEMENT.test(joinTokens(sentence)))
      return agreements;
    const anchor =
      findLinkedAnchor(location, sentenceAnchors, sentence) ??
      findNearbyAnchor(clause, unlistedAnchors) ??
      findNearbyAnchor(clause, anchors);
    return anchor ? [anchor.agreement] : [];
  };
  const groups = new Map(agreements.map((agreement): [Agreement, Location[]] => [agreement, []]));
  for (const location of locations) {
    for (const owner of findOwners(location)) groups.get(owner)?.push(location);
  }
  return groups;
}
