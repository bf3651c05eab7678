import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { z } from 'zod';
import { decodeAudio } from '../audio/decodeAudio.js';
import type { TranscriptSegment } from '../types.js';
import { TranscriberUnavailableError, type Transcriber } from './transcriber.js';

const DEFAULT_MODEL = 'whisper-1';
const BASE_TIMEOUT_MS = 120_000;

/** Whisper's own test for text that was hallucinated from silence or noise. */
const NO_SPEECH_PROBABILITY = 0.6;
const MIN_AVERAGE_LOG_PROBABILITY = -1;

const segmentSchema = z.object({
  start: z.number(),
  end: z.number(),
  text: z.string().trim(),
  avg_logprob: z.number(),
  no_speech_prob: z.number().default(0),
});
const responseSchema = z.object({ segments: z.array(segmentSchema) });

export interface SpeechServerOptions {
  /** The full URL of an OpenAI-style transcription endpoint. */
  url: string;
  model?: string;
  /** The timeout of a request is this value plus the recording's duration. */
  baseTimeoutMs?: number;
}

export function createSpeechServerTranscriber({
  url,
  model = DEFAULT_MODEL,
  baseTimeoutMs = BASE_TIMEOUT_MS,
}: SpeechServerOptions): Transcriber {
  return {
    async transcribe({ audioPath, workingDirectory, contactName, signal }) {
      const wavPath = join(workingDirectory, 'decoded.wav');
      const durationSec = await decodeAudio(audioPath, wavPath, signal);

      const form = new FormData();
      form.set('model', model);
      form.set('language', 'en');
      form.set('response_format', 'verbose_json');
      if (contactName) form.set('prompt', contactName);
      form.set('file', await openAsBlob(wavPath, { type: 'audio/wav' }), 'call.wav');

      const timeoutMs = baseTimeoutMs + Math.ceil(durationSec * 1000);
      const response = responseSchema.safeParse(await postForm(url, form, timeoutMs, signal));
      if (!response.success) {
        throw new TranscriberUnavailableError('The speech server did not return verbose_json');
      }
      return response.data.segments.filter(containsSpeech).map(toTranscriptSegment);
    },
  };
}

/**
 * Every failure is retryable, a 4xx included: the audio has already been decoded, so the cause is
 * the server or its configuration. Uses axios because Node's fetch stops waiting after 5 minutes.
 */
async function postForm(url: string, form: FormData, timeoutMs: number, signal?: AbortSignal) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await axios.post<unknown>(url, form, {
      signal: AbortSignal.any([timeoutSignal, ...(signal ? [signal] : [])]),
      // Following redirects would buffer the upload, and could send the audio to another host.
      maxRedirects: 0,
      proxy: false,
    });
    return response.data;
  } catch (error) {
    signal?.throwIfAborted();
    if (!axios.isAxiosError(error)) throw error;
    // The axios error is not kept as the cause, because it holds the request and the response body.
    const reason = timeoutSignal.aborted
      ? `timeout after ${timeoutMs} ms`
      : (error.response?.status ?? error.code);
    throw new TranscriberUnavailableError(`The speech server request failed: ${reason}`);
  }
}

type ServerSegment = z.infer<typeof segmentSchema>;

function containsSpeech({ text, no_speech_prob, avg_logprob }: ServerSegment): boolean {
  const isHallucinated =
    no_speech_prob > NO_SPEECH_PROBABILITY && avg_logprob < MIN_AVERAGE_LOG_PROBABILITY;
  const isAnnotation = /^(\[[^\]]*\]|\([^)]*\))$/.test(text); // "[BLANK_AUDIO]", "(music)"
  return /[\p{L}\p{N}]/u.test(text) && !isHallucinated && !isAnnotation;
}

/** The protocol has one score per segment, so its words share that confidence. */
function toTranscriptSegment({ text, start, end, avg_logprob }: ServerSegment): TranscriptSegment {
  const confidence = Math.min(1, Math.exp(avg_logprob));
  const words = text.split(/\s+/).map((word) => ({ text: word, confidence }));
  return { text, words, startSec: start, endSec: end };
}
