import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { analyzeTranscript } from '../analysis/analyzeTranscript.js';
import type { Transcriber } from '../analysis/transcription/transcriber.js';
import type { Analysis } from '../analysis/types.js';
import { timeZoneField } from '../api/schemas/fields.js';

const instantSchema = z.iso.datetime({ offset: true });

const segmentSchema = z.object({
  text: z.string(),
  words: z.array(z.object({ text: z.string(), confidence: z.number().min(0).max(1) })).optional(),
  startSec: z.number().optional(),
  endSec: z.number().optional(),
});

const requestSchema = z
  .object({
    callId: z.string(),
    startedAt: instantSchema,
    timeZone: timeZoneField,
    direction: z.enum(['incoming', 'outgoing']),
    contactName: z.string().nullable().default(null),
    existingEvents: z
      .array(z.object({ id: z.string(), title: z.string(), startAt: instantSchema }))
      .default([]),
    segments: z.array(segmentSchema).optional(),
    audioPath: z.string().optional(),
  })
  .refine(({ segments, audioPath }) => (segments === undefined) !== (audioPath === undefined), {
    error: 'Expected exactly one of segments and audioPath',
  });

/** Has the fields of an empty analysis, so that a consumer can read every response alike. */
interface FailedAnalysis {
  callId: string | null;
  summary: '';
  items: [];
  error: string;
}

/** Yields one response per non-blank line, in order. A failed request does not stop the rest. */
export async function* analyzeRequests(
  lines: AsyncIterable<string> | Iterable<string>,
  transcriber: Transcriber,
): AsyncGenerator<Analysis | FailedAnalysis> {
  for await (const line of lines) {
    if (line.trim() !== '') yield await analyzeLine(line, transcriber);
  }
}

async function analyzeLine(line: string, transcriber: Transcriber) {
  let callId: string | null = null;
  try {
    const json: unknown = JSON.parse(line);
    callId = z.object({ callId: z.string() }).parse(json).callId;
    const { segments = [], audioPath, ...context } = requestSchema.parse(json);
    const transcript =
      audioPath === undefined
        ? segments
        : await transcribeFile(audioPath, context.contactName, transcriber);
    return analyzeTranscript(transcript, context);
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { callId, summary: '', items: [], error: message } satisfies FailedAnalysis;
  }
}

async function transcribeFile(
  audioPath: string,
  contactName: string | null,
  transcriber: Transcriber,
) {
  const workingDirectory = await mkdtemp(join(tmpdir(), 'ringnote-analyze-'));
  try {
    return await transcriber.transcribe({ audioPath, workingDirectory, contactName });
  } finally {
    await rm(workingDirectory, { recursive: true, force: true });
  }
}
