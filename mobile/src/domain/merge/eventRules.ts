import { isSameDay } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { CalendarEvent } from '../records';
import { type EventTime, isEventOver, isTimePast } from '../schedule';
import type { Decision, MergeContext } from './context';
import {
  doesRepeatTime,
  findDuplicateEvent,
  getDistanceMs,
  hasStartTime,
  isAlreadyApplied,
  isEventActive,
  matchTitle,
  sortByDistance,
  type TimedItem,
} from './eventMatching';
import type { Proposal } from './proposals';
import { compareEventTitles } from './titles';

const TIME_CHANGE_RANGE_MS = 14 * millisecondsInDay;

type TimedProposal = Proposal & { item: TimedItem };

export interface EventRuleContext extends MergeContext {
  /** The events that earlier items of this analysis added or changed, in their new state. */
  changedEvents: CalendarEvent[];
  /** The events that items of this analysis repeat, which therefore have not moved. */
  repeatedEventIds: string[];
}

function listScheduledEvents({ events, changedEvents }: EventRuleContext): CalendarEvent[] {
  return [...changedEvents, ...events].filter((event) => event.status === 'scheduled');
}

/** Two items of one call never change the same event, or each other's. */
function listChangeableEvents(context: EventRuleContext): CalendarEvent[] {
  return context.events.filter(
    (event) =>
      isEventActive(event, context.now) &&
      event.sourceCallId !== context.call.id &&
      !context.changedEvents.some(({ id }) => id === event.id),
  );
}

function isBeforeCall({ startAt, allDay }: EventTime, { call }: MergeContext): boolean {
  return isTimePast(startAt, allDay, new Date(call.startedAt));
}

function wasDecidedAfterCall(event: CalendarEvent, { call, laterItems }: MergeContext): boolean {
  return (
    (event.decidedAt !== null && event.decidedAt > call.startedAt) ||
    laterItems.some(({ targetId, outcome }) => targetId === event.id && outcome === 'duplicate')
  );
}

/** `isCertain` tells whether the call must mean `target`, and no other event. */
function decideChange(
  { needsConfirmation }: Proposal,
  { target, isCertain }: { target: CalendarEvent; isCertain: boolean },
  context: MergeContext,
): Decision {
  if (!isCertain || target.origin === 'manual') return { outcome: 'suggested', target };
  if (wasDecidedAfterCall(target, context)) {
    return { outcome: 'rejected', reason: 'outdated', targetId: target.id };
  }
  return { outcome: needsConfirmation ? 'suggested' : 'updated', target };
}

/** Recognizes an event that is on the calendar, or was until something later removed or moved it. */
function decideKnownEvent(proposal: TimedProposal, context: EventRuleContext): Decision | null {
  const duplicate = findDuplicateEvent(proposal, listScheduledEvents(context), context);
  if (duplicate) return { outcome: 'duplicate', targetId: duplicate.id };

  const { item } = proposal;
  const cancelledLater = context.events.filter(
    (event) => event.status === 'cancelled' && wasDecidedAfterCall(event, context),
  );
  const laterItem = context.laterItems
    .filter(hasStartTime)
    .filter(({ targetId, outcome }) => targetId !== null && outcome !== 'suggested')
    .filter(
      ({ title }) => compareEventTitles(item.title, title, context.contactName) !== 'different',
    )
    .find((later) => doesRepeatTime(item, later.previous ?? later));
  const targetId = findDuplicateEvent(proposal, cancelledLater, context)?.id ?? laterItem?.targetId;
  return targetId ? { outcome: 'rejected', reason: 'outdated', targetId } : null;
}

function decideAddition(proposal: TimedProposal, context: EventRuleContext): Decision {
  const { item, needsConfirmation } = proposal;
  if (isEventOver(item, context.now)) return { outcome: 'rejected', reason: 'past' };

  // A later call may have moved or cancelled this event before it reached the calendar.
  const mayBeOutdated = context.laterItems.some(
    ({ kind, targetId }) => (kind === 'event_update' || kind === 'event_cancel') && !targetId,
  );
  return needsConfirmation || mayBeOutdated
    ? { outcome: 'suggested', target: null }
    : { outcome: 'added' };
}

function decideNewEvent(proposal: TimedProposal, context: EventRuleContext): Decision {
  const { item } = proposal;
  const knownEventDecision = decideKnownEvent(proposal, context);
  if (knownEventDecision) return knownEventDecision;
  if (isEventOver(item, context.now)) return { outcome: 'rejected', reason: 'past' };

  const nearbyEvents = sortByDistance(listChangeableEvents(context), item).filter(
    (event) =>
      getDistanceMs(event, item) <= TIME_CHANGE_RANGE_MS &&
      !isBeforeCall(event, context) &&
      !context.repeatedEventIds.includes(event.id),
  );
  const sameTitled = nearbyEvents.filter((e) => matchTitle(proposal, e, context) === 'same');
  const target =
    sameTitled[0] ?? nearbyEvents.find((e) => matchTitle(proposal, e, context) === 'partial');
  if (!target) return decideAddition(proposal, context);
  return decideChange(proposal, { target, isCertain: sameTitled.length === 1 }, context);
}

/** Keeps the events that pass `isPreferred`, unless none does. */
function narrowEvents(events: CalendarEvent[], isPreferred: (event: CalendarEvent) => boolean) {
  const preferredEvents = events.filter(isPreferred);
  return preferredEvents.length > 0 ? preferredEvents : events;
}

/** Returns the events that a move or cancellation can mean, the most likely first. */
function listPossibleTargets(proposal: Proposal, context: EventRuleContext): CalendarEvent[] {
  const { item, existingEventId } = proposal;
  const events = listChangeableEvents(context);
  if (existingEventId) return events.filter(({ id }) => id === existingEventId);

  const titled = narrowEvents(
    events.filter((event) => matchTitle(proposal, event, context) !== 'different'),
    (event) => matchTitle(proposal, event, context) === 'same',
  );
  if (!hasStartTime(item)) return titled;
  if (item.kind === 'event_cancel') return titled.filter((event) => doesRepeatTime(item, event));
  return sortByDistance(titled, item);
}

/** Whether the only plausible target of a move is the first of `targets`. */
function isMoveTargetCertain(
  proposal: TimedProposal,
  [nearest, nextNearest]: CalendarEvent[],
  context: MergeContext,
): boolean {
  const { item } = proposal;
  if (!nearest) return false;
  if (nextNearest) {
    return (
      isSameDay(nearest.startAt, item.startAt) && !isSameDay(nextNearest.startAt, item.startAt)
    );
  }
  const hasSameTitle = matchTitle(proposal, nearest, context) === 'same';
  return hasSameTitle || getDistanceMs(nearest, item) <= TIME_CHANGE_RANGE_MS;
}

function decideMove(proposal: TimedProposal, context: EventRuleContext): Decision {
  const { item, existingEventId } = proposal;
  const targets = listPossibleTargets(proposal, context);
  const [target] = targets;
  if (target && isAlreadyApplied(item, target))
    return { outcome: 'duplicate', targetId: target.id };
  if (target) {
    const isCertain = isMoveTargetCertain(proposal, targets, context);
    return decideChange(proposal, { target, isCertain }, context);
  }

  const knownEventDecision = decideKnownEvent(proposal, context);
  if (knownEventDecision) return knownEventDecision;

  // A past event keeps its time, so the new time becomes an event of its own.
  const movesPastEvent = context.events.some(
    (event) =>
      event.id === existingEventId &&
      event.status !== 'cancelled' &&
      isEventOver(event, context.now),
  );
  const needsConfirmation = proposal.needsConfirmation || !movesPastEvent;
  return decideAddition({ ...proposal, needsConfirmation }, context);
}

function decideCancellation(proposal: Proposal, context: EventRuleContext): Decision {
  const targets = listPossibleTargets(proposal, context);
  const [target] = targets;
  if (!target) return { outcome: 'rejected', reason: 'no_target' };
  const isIdentified =
    hasStartTime(proposal.item) || matchTitle(proposal, target, context) === 'same';
  return decideChange(
    proposal,
    { target, isCertain: targets.length === 1 && isIdentified },
    context,
  );
}

export function decideEventItem(proposal: Proposal, context: EventRuleContext): Decision {
  const { item } = proposal;
  if (item.kind === 'event_cancel') return decideCancellation(proposal, context);
  if (!hasStartTime(item) || isBeforeCall(item, context)) {
    return { outcome: 'rejected', reason: 'past' };
  }
  const decide = item.kind === 'event_update' ? decideMove : decideNewEvent;
  return decide({ ...proposal, item }, context);
}
