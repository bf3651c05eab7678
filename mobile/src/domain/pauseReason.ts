import { requiresStorageAccess } from './callIntake';
import type { Call } from './records';

export type PauseReason = 'noStorageAccess' | 'offline' | 'retryScheduled';

export interface UploadConditions {
  isOnline: boolean;
  canReadRecordings: boolean;
}

type CallState = Pick<Call, 'status' | 'attempts' | 'localFileUri'>;

export function isUnfinished({ status }: Pick<Call, 'status'>): boolean {
  return status === 'pending' || status === 'uploading' || status === 'analyzing';
}

/** Returns why `call` cannot progress now, or null if it is progressing or finished. */
export function getPauseReason(
  call: CallState,
  { isOnline, canReadRecordings }: UploadConditions,
): PauseReason | null {
  if (!isUnfinished(call)) return null;
  const needsStorageAccess = call.status === 'pending' || requiresStorageAccess(call);
  if (needsStorageAccess && !canReadRecordings) return 'noStorageAccess';
  if (call.status !== 'uploading') return null;
  if (!isOnline) return 'offline';
  return call.attempts > 0 ? 'retryScheduled' : null;
}
