import type { CallItem, Task } from '../records';
import { isTimePast } from '../schedule';
import type { Decision, MergeContext } from './context';
import type { Proposal } from './proposals';
import { areTaskTitlesEqual } from './titles';

export function findDuplicateTask(item: CallItem, context: MergeContext): Task | undefined {
  return context.tasks.find(
    (task) => !task.done && areTaskTitlesEqual(task.title, item.title, context.contactName),
  );
}

/** A deadline that passed while the call waited for its analysis leaves an overdue task. */
export function decideTaskItem(
  { item, needsConfirmation }: Proposal,
  context: MergeContext,
): Decision {
  if (item.dueAt && isTimePast(item.dueAt, item.allDay, new Date(context.call.startedAt))) {
    return { outcome: 'rejected', reason: 'past' };
  }
  const duplicate = findDuplicateTask(item, context);
  if (duplicate) return { outcome: 'duplicate', targetId: duplicate.id };
  return needsConfirmation ? { outcome: 'suggested', target: null } : { outcome: 'added' };
}
