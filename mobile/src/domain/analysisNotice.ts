import { formatCount } from './formatCount';
import type { CallItem, ItemKind, ItemOutcome } from './records';

/** Returns text such as "2 events, 1 task added", or null when the call changed nothing. */
export function describeAnalysis(items: Pick<CallItem, 'kind' | 'outcome'>[]): string | null {
  const countItems = (outcome: ItemOutcome, ...kinds: ItemKind[]) =>
    items.filter((item) => item.outcome === outcome && kinds.includes(item.kind)).length;

  const addedEventCount = countItems('added', 'event', 'event_update');
  const addedTaskCount = countItems('added', 'task');
  const updatedCount = countItems('updated', 'event', 'event_update', 'task');
  const cancelledCount = countItems('updated', 'event_cancel');
  const suggestedCount = items.filter((item) => item.outcome === 'suggested').length;

  const added = [];
  if (addedEventCount > 0) added.push(formatCount(addedEventCount, 'event'));
  if (addedTaskCount > 0) added.push(formatCount(addedTaskCount, 'task'));

  const parts = [];
  if (added.length > 0) parts.push(`${added.join(', ')} added`);
  if (updatedCount > 0) parts.push(`${formatCount(updatedCount, 'event')} updated`);
  if (cancelledCount > 0) parts.push(`${formatCount(cancelledCount, 'event')} cancelled`);
  if (suggestedCount > 0) parts.push(`${suggestedCount} to confirm`);
  return parts.length > 0 ? parts.join(' · ') : null;
}
