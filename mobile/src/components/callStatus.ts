import { describeAnalysis } from '../domain/analysisNotice';
import { isSuggestionPending } from '../domain/merge/suggestions';
import type { PauseReason } from '../domain/pauseReason';
import { TOO_LONG_REASON } from '../domain/recordingLimits';
import type { Call, CallItem } from '../domain/records';
import type { Tone } from '../theme';
import type { IconName } from './ui';

export interface CallStatusAppearance {
  label: string;
  /** Also says what the call yielded or why it was not analyzed, for rows that have the width. */
  detailedLabel: string;
  tone: Tone;
  icon?: IconName;
  isBusy?: boolean;
}

type CallState = Pick<Call, 'status' | 'failReason' | 'localFileUri' | 'items'>;

export const pausedAppearances: Record<PauseReason, CallStatusAppearance> = {
  noStorageAccess: {
    label: 'Paused',
    detailedLabel: 'Paused, needs access',
    tone: 'warning',
    icon: 'pause',
  },
  offline: {
    label: 'Waiting for connection',
    detailedLabel: 'Waiting for connection',
    tone: 'neutral',
    icon: 'cloud-off-outline',
  },
  retryScheduled: {
    label: 'Upload delayed',
    detailedLabel: 'Upload delayed',
    tone: 'warning',
    icon: 'cloud-alert-outline',
  },
};

function describeFailure({ failReason, localFileUri }: CallState): string {
  if (failReason === TOO_LONG_REASON) return 'Failed, too long';
  return localFileUri === null ? 'Failed' : 'Failed, tap to retry';
}

function describeFinishedCall(items: CallItem[], now: Date): CallStatusAppearance {
  const suggestions = items.filter((item) => isSuggestionPending(item, now));
  if (suggestions.length === 0) {
    const result = describeAnalysis(items.filter((item) => item.outcome !== 'suggested'));
    return { label: 'Done', detailedLabel: result ?? 'Done', tone: 'success', icon: 'check' };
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
        detailedLabel: describeFailure(call),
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
