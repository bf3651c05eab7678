export const MIN_CALL_DURATION_SEC = 10;
export const TOO_LONG_REASON = 'too long';
export const TOO_LONG_MESSAGE = 'This recording is too long. The limit is 60 minutes and 50 MB.';

const MAX_DURATION_SEC = 60 * 60;
const MAX_SIZE_BYTES = 50 * 1024 * 1024;

/** Whether the server would refuse the recording. An unknown duration is left to the server. */
export function isTooLong(recording: { durationSec: number | null; sizeBytes: number }): boolean {
  return (recording.durationSec ?? 0) > MAX_DURATION_SEC || recording.sizeBytes > MAX_SIZE_BYTES;
}
