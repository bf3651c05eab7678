import { readdirSync, readFileSync } from 'node:fs';
import type { CallContext, TranscriptSegment } from '../src/analysis/types.js';

export interface StartLabel {
  startAt: string;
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

const CALLS_DIRECTORY = new URL('calls/', import.meta.url);

/** Returns the calls of each file in calls/, by the file's name without its extension. */
export function readCallSets(): Map<string, LabelledCall[]> {
  return new Map(
    readdirSync(CALLS_DIRECTORY).map((fileName) => {
      const lines = readFileSync(new URL(fileName, CALLS_DIRECTORY), 'utf8').trim().split('\n');
      return [
        fileName.replace('.jsonl', ''),
        lines.map((line) => JSON.parse(line) as LabelledCall),
      ];
    }),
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
