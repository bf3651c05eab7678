import type { CalendarEvent, CallItem, Task } from '../records';
import { applyDecision } from './applyDecision';
import type { Decision, ItemResult, MergeContext } from './context';
import { findDuplicateEvent } from './eventMatching';
import { decideEventItem, type EventRuleContext } from './eventRules';
import type { Proposal } from './proposals';
import { decideTaskItem } from './taskRules';
import { areTaskTitlesEqual, compareEventTitles } from './titles';

export interface MergeResult {
  /** The call's earlier items, followed by the new ones. */
  items: CallItem[];
  events: CalendarEvent[];
  tasks: Task[];
}

/**
 * The first run changed the calendar that the server reads, so the second can report a move or a
 * cancellation as a new event, at the new time or the old one.
 */
function getCategory({ kind }: CallItem) {
  return kind === 'task' ? 'task' : 'event';
}

function isSameItem(item: CallItem, earlier: CallItem, contactName: string | null): boolean {
  if (item.id === earlier.id) return true;
  if (getCategory(item) !== getCategory(earlier)) return false;
  if (item.kind === 'task') return areTaskTitlesEqual(item.title, earlier.title, contactName);
  return (
    [earlier.startAt, earlier.previous?.startAt].includes(item.startAt) &&
    (item.rawText === earlier.rawText ||
      compareEventTitles(item.title, earlier.title, contactName) !== 'different')
  );
}

/**
 * Drops the proposals that an earlier run of the analysis already made. One that may be an earlier
 * item in other words needs confirmation, since adding it could copy or restore that item.
 */
function selectNewProposals(proposals: Proposal[], { call, contactName }: MergeContext) {
  const unmatchedCategories = call.items
    .filter((earlier) => !proposals.some(({ item }) => isSameItem(item, earlier, contactName)))
    .map(getCategory);
  return proposals
    .filter(({ item }) => !call.items.some((earlier) => isSameItem(item, earlier, contactName)))
    .map((proposal) =>
      unmatchedCategories.includes(getCategory(proposal.item))
        ? { ...proposal, needsConfirmation: true }
        : proposal,
    );
}

function decideItem(proposal: Proposal, context: EventRuleContext): Decision {
  // The item's record can exist already, when another device's edit replaced the call's items.
  const { id, kind } = proposal.item;
  if (context.deletedIds.includes(id)) return { outcome: 'rejected', reason: 'deleted' };
  if ([...context.events, ...context.tasks].some((record) => record.id === id)) {
    return { outcome: 'duplicate', targetId: id };
  }
  return kind === 'task' ? decideTaskItem(proposal, context) : decideEventItem(proposal, context);
}

/** Decides the outcome of each proposal, and returns the events and tasks to save. */
export function mergeProposals(allProposals: Proposal[], context: MergeContext): MergeResult {
  const proposals = selectNewProposals(allProposals, context);
  const repeatedEventIds = allProposals
    .filter(({ item }) => item.kind === 'event')
    .flatMap((proposal) => findDuplicateEvent(proposal, context.events, context)?.id ?? []);

  const events: CalendarEvent[] = [];
  const tasks: Task[] = [];
  const results = new Map<Proposal, ItemResult>();
  // Stated moves and cancellations claim their events before the 14-day rule guesses at any.
  const orderedProposals = [
    ...proposals.filter(({ item }) => item.kind !== 'event'),
    ...proposals.filter(({ item }) => item.kind === 'event'),
  ];
  for (const proposal of orderedProposals) {
    const decision = decideItem(proposal, {
      ...context,
      tasks: [...context.tasks, ...tasks],
      changedEvents: events,
      repeatedEventIds,
    });
    const result = applyDecision(proposal.item, decision, context);
    if (result.event) events.push(result.event);
    if (result.task) tasks.push(result.task);
    results.set(proposal, result);
  }

  const newItems = proposals.flatMap((proposal) => results.get(proposal)?.item ?? []);
  return { items: [...context.call.items, ...newItems], events, tasks };
}
