import type { IconName } from '../../components/ui';
import { getPauseReason, type PauseReason, type UploadConditions } from '../../domain/pauseReason';
import { MIN_CALL_DURATION_SEC, TOO_LONG_REASON } from '../../domain/recordingLimits';
import type { Call } from '../../domain/records';
import type { Tone } from '../../theme';

/** Says why a call has no analysis, and what the user can do about it. */
export interface CallNotice {
  title: string;
  message: string;
  tone: Tone;
  /** Absent while work is in progress. */
  icon?: IconName;
  actions: ('retry' | 'setup' | 'import' | 'exclusions')[];
}

export interface CallCircumstances extends UploadConditions {
  /** The recording exists on this phone. */
  hasRecording: boolean;
  isNumberExcluded: boolean;
}

type CallState = Pick<Call, 'status' | 'failReason' | 'attempts' | 'localFileUri'>;

function describePause(reason: PauseReason, { hasRecording }: CallCircumstances): CallNotice {
  switch (reason) {
    case 'noStorageAccess':
      return {
        title: 'Analysis is paused',
        message: 'Allow Ringnote to read your recordings, and this call will be analyzed.',
        tone: 'warning',
        icon: 'pause',
        actions: ['setup'],
      };
    case 'offline':
      return {
        title: 'Waiting for a connection',
        message: 'The recording will upload by itself when you are back online.',
        tone: 'neutral',
        icon: 'cloud-off-outline',
        actions: [],
      };
    case 'retryScheduled':
      return {
        title: 'Upload delayed',
        message: 'The server could not take the recording. Ringnote will try again by itself.',
        tone: 'warning',
        icon: 'cloud-alert-outline',
        actions: hasRecording ? ['retry'] : [],
      };
  }
}

function describeFailure(call: CallState, { hasRecording }: CallCircumstances): CallNotice {
  const notice = { tone: 'error', icon: 'alert-circle-outline' } as const;
  if (call.failReason === TOO_LONG_REASON) {
    const message = 'Recordings of up to 60 minutes and 50\u00a0MB can be analyzed.';
    return { ...notice, title: 'Failed, too long', message, actions: [] };
  }
  return {
    ...notice,
    title: 'Analysis failed',
    message: call.failReason ?? 'The recording could not be analyzed.',
    actions: [hasRecording ? 'retry' : 'import'],
  };
}

function describeSkip(call: CallState, { isNumberExcluded }: CallCircumstances): CallNotice {
  switch (call.failReason) {
    case 'too short':
      return {
        title: 'Skipped, too short',
        message: `Calls under ${MIN_CALL_DURATION_SEC} seconds are not analyzed.`,
        tone: 'neutral',
        icon: 'timer-sand-empty',
        actions: [],
      };
    case 'excluded':
      return {
        title: 'Skipped, excluded',
        message: isNumberExcluded
          ? 'This number is on your excluded list, so nothing was uploaded.'
          : 'This number was excluded at the time, so nothing was uploaded.',
        tone: 'neutral',
        icon: 'phone-off-outline',
        actions: [isNumberExcluded ? 'exclusions' : 'retry'],
      };
    default:
      return {
        title: 'Skipped, no recording',
        message:
          'No recording of this call was found. Check that your Phone app records calls automatically.',
        tone: 'neutral',
        icon: 'microphone-off',
        actions: ['setup', 'retry', 'import'],
      };
  }
}

/** Returns null for a call whose analysis is done. */
export function getCallNotice(
  call: CallState,
  circumstances: CallCircumstances,
): CallNotice | null {
  const pauseReason = getPauseReason(call, circumstances);
  if (pauseReason) return describePause(pauseReason, circumstances);

  switch (call.status) {
    case 'pending':
      return {
        title: 'Waiting for the recording',
        message: 'Your phone can take up to 2 minutes to save it.',
        tone: 'primary',
        actions: [],
      };
    case 'uploading':
      return {
        title: 'Uploading',
        message: 'The recording is on its way. You can leave this screen.',
        tone: 'primary',
        actions: [],
      };
    case 'analyzing':
      return {
        title: 'Analyzing',
        message: 'Listening for appointments and tasks. You can leave this screen.',
        tone: 'primary',
        actions: [],
      };
    case 'failed':
      return describeFailure(call, circumstances);
    case 'skipped':
      return describeSkip(call, circumstances);
    case 'done':
      return null;
  }
}
