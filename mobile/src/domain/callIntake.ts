import type { Call, SkipReason } from './records';
import { isTooLong, MIN_CALL_DURATION_SEC, TOO_LONG_REASON } from './recordingLimits';
import { type FinishedCall, MATCH_WINDOW_MS, type RecordingMatch } from './recordingMatch';

/** A file that was modified more recently than this may still be being written. */
const STABLE_FILE_AGE_MS = 3000;
/** Measured from the call's end. */
const RESCAN_DELAYS_MS = [10_000, 30_000, 60_000];

export type IntakeState = Pick<Call, 'status' | 'failReason' | 'localFileUri'>;

export interface IntakeDecision extends IntakeState {
  /** Set while the call is `pending`. */
  rescanAtMs?: number;
}

export const PENDING_STATE: IntakeState = {
  status: 'pending',
  failReason: null,
  localFileUri: null,
};

function skipCall(failReason: SkipReason): IntakeState {
  return { status: 'skipped', failReason, localFileUri: null };
}

/** Returns the state of a call that is never uploaded, or null when it needs its recording. */
export function decideWithoutRecording(call: FinishedCall): IntakeState | null {
  if (call.isExcluded) return skipCall('excluded');
  if (call.durationSec < MIN_CALL_DURATION_SEC) return skipCall('too short');
  if (isTooLong({ durationSec: call.durationSec, sizeBytes: 0 })) {
    return { status: 'failed', failReason: TOO_LONG_REASON, localFileUri: null };
  }
  return null;
}

/** Decides what follows for `call` from a scan that started at `scannedAtMs`. */
export function decideAfterScan(
  call: FinishedCall,
  match: RecordingMatch | undefined,
  scannedAtMs: number,
): IntakeDecision {
  if (match?.mayBeExcluded) return skipCall('no recording');

  if (match && match.file.sizeBytes > 0) {
    const { uri, sizeBytes, modifiedAtMs } = match.file;
    const stableAtMs = modifiedAtMs + STABLE_FILE_AGE_MS;
    if (scannedAtMs < stableAtMs) return { ...PENDING_STATE, rescanAtMs: stableAtMs };
    return isTooLong({ durationSec: call.durationSec, sizeBytes })
      ? { status: 'failed', failReason: TOO_LONG_REASON, localFileUri: uri }
      : { status: 'uploading', failReason: null, localFileUri: uri };
  }

  const rescanAtMs = [
    ...RESCAN_DELAYS_MS.map((delayMs) => call.earliestEndMs + delayMs),
    call.latestEndMs + MATCH_WINDOW_MS,
  ].find((timeMs) => timeMs > scannedAtMs);
  return rescanAtMs === undefined ? skipCall('no recording') : { ...PENDING_STATE, rescanAtMs };
}

/** A file from a picker has a `content:` URI, which stays readable without the storage permission. */
export function requiresStorageAccess({ localFileUri }: Pick<Call, 'localFileUri'>): boolean {
  return localFileUri?.startsWith('file:') ?? false;
}
