import { createPocketSphinxTranscriber } from './pocketsphinx/pocketSphinxTranscriber.js';
import { createSpeechServerTranscriber } from './speechServerTranscriber.js';
import type { Transcriber } from './transcriber.js';

export interface TranscriberOptions {
  /** The speech server's transcription endpoint. Without it, the built-in recognizer is used. */
  url?: string;
  /** The model name that is sent to the speech server. */
  model?: string;
}

/** Create one transcriber per process: its calls share one pool of recognizer processes. */
export function createTranscriber({ url, model }: TranscriberOptions = {}): Transcriber {
  return url ? createSpeechServerTranscriber({ url, model }) : createPocketSphinxTranscriber();
}
