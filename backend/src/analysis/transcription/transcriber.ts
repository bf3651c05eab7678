import type { TranscriptSegment } from '../types.js';

export interface TranscriptionRequest {
  audioPath: string;
  /** A private directory for decoded audio. The caller deletes it, whatever the outcome. */
  workingDirectory: string;
  contactName: string | null;
  /** Stops child processes and requests; `transcribe` rejects after they have ended. */
  signal?: AbortSignal;
}

export interface Transcriber {
  transcribe(request: TranscriptionRequest): Promise<TranscriptSegment[]>;
}

/** The recording itself cannot be analyzed, so a retry would fail again. */
export class InvalidAudioError extends Error {
  constructor(
    readonly reason: 'undecodable' | 'too_long',
    message: string,
  ) {
    super(message);
    this.name = 'InvalidAudioError';
  }
}

/** The recognizer failed for a transient reason, so a retry can succeed. */
export class TranscriberUnavailableError extends Error {
  override name = 'TranscriberUnavailableError';
}
