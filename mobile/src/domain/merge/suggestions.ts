import type { CallItem, Instant } from '../records';
import { getTaskOverdueTime, isEventOver, normalizeTime } from '../schedule';
import { UserFacingError } from '../userFacingError';
import { applyDecision, getMovedEnd } from './applyDecision';
import type { Decision, ItemResult, MergeContext } from './context';
import { findDuplicateEvent, hasStartTime, isAlreadyApplied, isEventActive } from './eventMatching';
import { getItemTime } from './proposals';
import { findDuplicateTask } from './taskRules';

export interface TimeCorrection {
  at: Instant;
  allDay: boolean;
}

const NEVER = '9999-12-31T00:00:00.000Z';

/** Returns the instant at which a suggestion is past, or null for an item that is not one. */
export function getSuggestionExpiry(item: CallItem): Instant | null {
  if (item.outcome !== 'suggested') return null;
  const time = { dueAt: getItemTime(item), allDay: item.allDay };
  return getTaskOverdueTime(time)?.toISOString() ?? NEVER;
}

export function isSuggestionPending(item: CallItem, now: Date): boolean {
  return (getSuggestionExpiry(item) ?? '') > now.toISOString();
}

export function correctItemTime(item: CallItem, { at, allDay }: TimeCorrection): CallItem {
  const time = normalizeTime(at, allDay);
  if (!hasStartTime(item)) return { ...item, dueAt: time, allDay };
  return { ...item, startAt: time, endAt: getMovedEnd(item, { startAt: time, allDay }), allDay };
}

/** The calendar may have changed since the suggestion was made, so it is examined again. */
function decideAcceptance(item: CallItem, context: MergeContext): Decision {
  if (item.kind === 'task') {
    const duplicate = findDuplicateTask(item, context);
    return duplicate ? { outcome: 'duplicate', targetId: duplicate.id } : { outcome: 'added' };
  }

  const activeEvents = context.events.filter((event) => isEventActive(event, context.now));
  const target = activeEvents.find(({ id }) => id === item.targetId);
  if (item.kind === 'event_cancel' || !hasStartTime(item)) {
    return target ? { outcome: 'updated', target } : { outcome: 'rejected', reason: 'no_target' };
  }
  if (isEventOver(item, context.now)) {
    throw new UserFacingError('That time has passed. Choose a new time first.');
  }
  if (target && !isAlreadyApplied(item, target)) return { outcome: 'updated', target };

  const proposal = { item, needsConfirmation: false, existingEventId: item.targetId };
  const duplicate = findDuplicateEvent(proposal, activeEvents, context);
  return duplicate ? { outcome: 'duplicate', targetId: duplicate.id } : { outcome: 'added' };
}

/** Applies `item` to its target, or adds it when it has none or the target is gone. */
export function acceptSuggestion(item: CallItem, context: MergeContext): ItemResult {
  return applyDecision(item, decideAcceptance(item, context), context);
}

export function dismissSuggestion(item: CallItem): ItemResult {
  return { item: { ...item, outcome: 'rejected', rejectReason: 'dismissed' } };
}
