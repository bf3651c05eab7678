import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';

import type { Transcriber, TranscriptionRequest } from '../analysis/transcription/transcriber.js';

/** Reads the upload as the text of its transcript. A test can pause it or make it fail. */
export class FakeTranscriber implements Transcriber {
  readonly requests: TranscriptionRequest[] = [];
  error: Error | undefined;
  #isPaused = false;
  readonly #events = new EventEmitter().setMaxListeners(0);

  pause(): void {
    this.#isPaused = true;
  }

  resume(): void {
    this.#isPaused = false;
    this.#events.emit('resume');
  }

  async waitForRequests(count = 1): Promise<void> {
    while (this.requests.length < count) await once(this.#events, 'request');
  }

  async transcribe(request: TranscriptionRequest) {
    const text = await readFile(request.audioPath, 'utf8');
    this.requests.push(request);
    this.#events.emit('request');
    if (this.#isPaused) await once(this.#events, 'resume', { signal: request.signal });
    if (this.error) throw this.error;
    return [{ text }];
  }
}
