import { readdirSync, readFileSync } from 'node:fs';
import type { CallContext, TranscriptSegment } from '../src/analysis/types.js';

export interface StartLabel {
  startAt: string;
  allDay?: boolean;
  location?: string | null;
  existingEventId?: string;
}

export interface LabelledCall extends Omit<CallContext, 'callId' | 'contactName'> {
  id: string;
  turns: TranscriptSegment[];
  expected: {
    events: StartLabel[];
    eventUpdates: StartLabel[];
    eventCancellations: { existingEventId: string }[];
    /** `dueDate` is a date in the call's time zone, as yyyy-MM-dd. */
    tasks: { keywords: string[]; dueDate: string | null }[];
  };
  summaryKeywords?: string[];
}

export function readCalls(path: string | URL): LabelledCall[] {
  const lines = readFileSync(path, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as LabelledCall);
}

/** Returns the calls of each file of one part of calls/, by the file's name without its extension. */
export function readCallSets(part: 'training' | 'held-out'): Map<string, LabelledCall[]> {
  const directory = new URL(`calls/${part}/`, import.meta.url);
  return new Map(
    readdirSync(directory).map((fileName) => [
      fileName.replace('.jsonl', ''),
      readCalls(new URL(fileName, directory)),
    ]),
  );
}

/** Removes the case and punctuation that the built-in recognizer does not print. */
export function removePunctuation(call: LabelledCall): LabelledCall {
  const turns = call.turns.map(({ text }) => ({
    text: text
      .toLowerCase()
      .replace(/:00\b/g, '')
      .replace(/[^\p{L}\d'$£]+/gu, ' ')
      .trim(),
  }));
  return { ...call, turns };
}

/** Makes each sentence a segment, as a speech server does, whoever spoke it. */
export function splitSentences(call: LabelledCall): LabelledCall {
  const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
  const turns = call.turns.flatMap(({ text }) =>
    [...segmenter.segment(text)].map(({ segment }) => ({ text: segment.trim() })),
  );
  return { ...call, turns };
}
