import type { AnalysisItem } from '../../types.js';
import type { Call } from '../call.js';
import type { Agreement } from '../conversation/agreements.js';
import type { Outcome } from '../conversation/outcomes.js';
import { formatInstant } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import type { Clause } from '../text/clauses.js';
import { createQuote } from '../text/quotes.js';
import { hasPassed, resolveEnd, resolveStart } from './eventTimes.js';
import { createEventTitle } from './eventTitles.js';
import { groupLocations } from './locationOwners.js';
import { findLocations, selectLocation, type Location } from './locations.js';

type Cancellation = Extract<Outcome, { kind: 'cancellation' }>;
type Arrangement = Exclude<Outcome, Cancellation>;

/** Returns the mention that states the most of the agreed time, and most clearly. */
function selectQuotedMention({ mentions }: Agreement): SlotMention | undefined {
  const getScore = ({ day, time, clause }: SlotMention) =>
    (day ? 1 : 0) +
    (time ? 1.5 : 0) +
    Math.min(...clause.tokens.map(({ confidence }) => confidence));
  return mentions.toSorted((left, right) => getScore(left) - getScore(right)).at(-1);
}

const NEARBY_TURN_OFFSETS = [-2, -1, 1];

function indexByTurn<Item extends { turnIndex: number }>(items: Item[]): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const group = groups.get(item.turnIndex) ?? [];
    group.push(item);
    groups.set(item.turnIndex, group);
  }
  return groups;
}

/**
 * Gives each clause to the agreement that is mentioned next in its sentence or turn, or else in the
 * nearest turn that is about one agreement only.
 */
function groupClauses(agreements: Agreement[], clauses: Clause[]): Map<Agreement, Clause[]> {
  const anchors = agreements
    .flatMap((agreement) =>
      agreement.history.map(({ clause: { index, turnIndex, sentenceIndex } }) => ({
        agreement,
        index,
        turnIndex,
        sentenceIndex,
      })),
    )
    .sort((left, right) => left.index - right.index);
  const anchorsByTurn = indexByTurn(anchors);
  const exclusiveAnchors = anchors.filter(({ turnIndex, agreement }) =>
    anchorsByTurn.get(turnIndex)?.every((other) => other.agreement === agreement),
  );
  const groups = new Map(agreements.map((agreement): [Agreement, Clause[]] => [agreement, []]));
  const exclusiveAnchorsByTurn = indexByTurn(exclusiveAnchors);
  for (const clause of clauses) {
    const inTurn = anchorsByTurn.get(clause.turnIndex) ?? [];
    const inSentence = inTurn.filter(({ sentenceIndex }) => sentenceIndex === clause.sentenceIndex);
    const inNearbyTurns = NEARBY_TURN_OFFSETS.flatMap(
      (offset) => exclusiveAnchorsByTurn.get(clause.turnIndex + offset) ?? [],
    );
    const candidates =
      [inSentence, inTurn, inNearbyTurns, exclusiveAnchors, anchors].find(
        (group) => group.length > 0,
      ) ?? [];
    const owner = candidates.find(({ index }) => index >= clause.index) ?? candidates.at(-1);
    const isShared = inSentence.some(
      ({ index, agreement }) => index === clause.index && agreement !== owner?.agreement,
    );
    if (owner && !isShared) groups.get(owner.agreement)?.push(clause);
  }
  return groups;
}

function createArrangedItem(
  outcome: Arrangement,
  clauses: Clause[],
  locations: Location[],
  call: Call,
): AnalysisItem[] {
  const { agreement } = outcome;
  const event = outcome.kind === 'booking' ? undefined : outcome.event;
  const mention = selectQuotedMention(agreement);
  if (!mention) return [];
  const start =
    outcome.kind === 'repeat'
      ? { ...outcome.event, isAllDay: false, isAssumed: false }
      : resolveStart(agreement, mention.clause, call, event);
  if (!start.isAllDay && hasPassed(start, call)) return [];

  const end = resolveEnd(agreement, start);
  const anchors = agreement.history.map(({ clause }) => clause);
  const location = selectLocation(locations, agreement, event !== undefined);
  return [
    {
      kind: outcome.kind === 'move' ? 'event_update' : 'event',
      title: event?.title ?? createEventTitle(clauses, anchors, call),
      startAt: formatInstant(start, call.timeZone),
      ...(end && { endAt: formatInstant(end, call.timeZone) }),
      ...(location && { location }),
      allDay: start.isAllDay,
      ...(event && { refersToExisting: true, existingEventId: event.id }),
      needsConfirmation: outcome.isDoubtful || start.isAssumed,
      quote: createQuote(mention.clause, mention, call.clauses),
    },
  ];
}

function createCancelItem({ event, clause, isDoubtful }: Cancellation, call: Call): AnalysisItem {
  return {
    kind: 'event_cancel',
    title: event.title,
    refersToExisting: true,
    existingEventId: event.id,
    needsConfirmation: isDoubtful,
    quote: createQuote(clause, { start: 0, end: clause.tokens.length }, call.clauses),
  };
}

export function createEventItems(outcomes: Outcome[], call: Call): AnalysisItem[] {
  const cancellations = outcomes.filter((outcome) => outcome.kind === 'cancellation');
  const arrangements = outcomes.filter((outcome) => outcome.kind !== 'cancellation');
  const cancelItems = cancellations.map((outcome) => createCancelItem(outcome, call));
  if (arrangements.length === 0) return cancelItems;

  const agreements = arrangements.map(({ agreement }) => agreement);
  const clauseGroups = groupClauses(agreements, call.clauses);
  const locations = findLocations(
    call.clauses,
    agreements.flatMap(({ history }) => history),
  ).filter(({ name }) =>
    cancellations.every(({ event }) => !event.title.toLowerCase().includes(name.toLowerCase())),
  );
  const locationGroups = groupLocations(locations, agreements, call.clauses);
  return [
    ...cancelItems,
    ...arrangements.flatMap((outcome) =>
      createArrangedItem(
        outcome,
        clauseGroups.get(outcome.agreement) ?? [],
        locationGroups.get(outcome.agreement) ?? [],
        call,
      ),
    ),
  ];
}
