import { TOO_LONG_REASON } from '../domain/recordingLimits';
import type { Call, CallItem } from '../domain/records';
import type { Tone } from '../theme';
import { getItemNoun, isItemTimePast } from './callItem/callItemText';
import { formatCount } from './formatCount';
import type { IconName } from './ui';

export interface CallStatusAppearance {
  label: string;
  /** Also says what the call yielded or why it was not analyzed, for rows that have the width. */
  detailedLabel: string;
  tone: Tone;
  icon?: IconName;
  isBusy?: boolean;
}

type CallState = Pick<Call, 'status' | 'failReason' | 'items'>;

function formatResult(items: CallItem[]): string {
  const addedItems = items.filter((item) => item.outcome === 'added');
  const addedCounts = (['event', 'task'] as const)
    .map((noun) => ({
      noun,
      count: addedItems.filter((item) => getItemNoun(item) === noun).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ noun, count }) => formatCount(count, noun));
  if (addedCounts.length > 0) return `${addedCounts.join(', ')} added`;

  const updatedCount = items.filter((item) => item.outcome === 'updated').length;
  return updatedCount > 0 ? `${formatCount(updatedCount, 'event')} updated` : 'Done';
}

function describeFinishedCall(items: CallItem[], now: Date): CallStatusAppearance {
  const suggestions = items.filter(
    (item) => item.outcome === 'suggested' && !isItemTimePast(item, now),
  );
  if (suggestions.length === 0) {
    return { label: 'Done', detailedLabel: formatResult(items), tone: 'success', icon: 'check' };
  }
  const label = `${suggestions.length} to confirm`;
  return { label, detailedLabel: label, tone: 'warning', icon: 'help-circle-outline' };
}

export function describeCallStatus(call: CallState, now: Date): CallStatusAppearance {
  switch (call.status) {
    case 'pending':
      return {
        label: 'Waiting',
        detailedLabel: 'Waiting for recording',
        tone: 'neutral',
        icon: 'clock-outline',
      };
    case 'uploading':
    case 'analyzing':
      return { label: 'Processing', detailedLabel: 'Processing', tone: 'primary', isBusy: true };
    case 'done':
      return describeFinishedCall(call.items, now);
    case 'failed':
      return {
        label: 'Failed',
        detailedLabel:
          call.failReason === TOO_LONG_REASON ? 'Failed, too long' : 'Failed, tap to retry',
        tone: 'error',
        icon: 'alert-circle-outline',
      };
    case 'skipped':
      return {
        label: 'Skipped',
        detailedLabel: call.failReason ? `Skipped, ${call.failReason}` : 'Skipped',
        tone: 'neutral',
        icon: 'microphone-off',
      };
  }
}
