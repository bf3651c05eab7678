import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { SAMPLE_RATE } from '../../../src/analysis/audio/decodeAudio.js';
import { decodeSamples, writeSamples, type TrainingUtterance } from './utterances.js';

/** These speakers, and every call that books an appointment, are the test set. */
const TEST_SPEAKER_IDS = [6, 17, 19, 22, 28, 29, 38, 40, 44, 46, 53, 56, 57, 59];
const PADDING_MS = 200;
const FILLERS: Record<string, string> = {
  '[noise]': '[NOISE]',
  '[laughter]': '[NOISE]',
  '[cough]': '[NOISE]',
};

const participantSchema = z.object({ speaker_id: z.number() });
const metadataSchema = z.object({
  agent: participantSchema,
  caller: participantSchema,
  tasks: z.array(z.object({ task_type: z.string() })),
});
const transcriptSchema = z.array(
  z.object({
    speaker_role: z.enum(['agent', 'caller']),
    human_transcript: z.string(),
    // `offset_ms` is wrong for most of the agents' files.
    start_ms: z.number(),
    duration_ms: z.number(),
  }),
);

/**
 * Cuts the training part of the Harper Valley corpus into `outputDirectory`, and returns the
 * utterances. Those with a word outside `vocabulary` are left out, since they cannot be aligned.
 */
export function cutCorpusUtterances(
  corpusDirectory: string,
  vocabulary: Set<string>,
  outputDirectory: string,
): TrainingUtterance[] {
  const readJson = (...path: string[]): unknown =>
    JSON.parse(readFileSync(join(corpusDirectory, 'data', ...path), 'utf8'));
  const utterances: TrainingUtterance[] = [];

  for (const fileName of readdirSync(join(corpusDirectory, 'data', 'metadata')).sort()) {
    const callId = basename(fileName, '.json');
    const metadata = metadataSchema.parse(readJson('metadata', fileName));
    if (metadata.tasks.some(({ task_type }) => task_type.includes('appointment'))) continue;
    const turns = transcriptSchema.parse(readJson('transcript', fileName));

    for (const role of ['agent', 'caller'] as const) {
      if (TEST_SPEAKER_IDS.includes(metadata[role].speaker_id)) continue;
      const samples = decodeSamples(join(corpusDirectory, 'data', 'audio', role, `${callId}.wav`));
      for (const turn of turns.filter(({ speaker_role }) => speaker_role === role)) {
        const words = turn.human_transcript.split(' ').map((word) => FILLERS[word] ?? word);
        if (!words.every((word) => word === '[NOISE]' || vocabulary.has(word))) continue;
        const audio = samples.subarray(
          getSampleIndex(Math.max(0, turn.start_ms - PADDING_MS)),
          getSampleIndex(turn.start_ms + turn.duration_ms + PADDING_MS),
        );
        if (audio.length < getSampleIndex(2 * PADDING_MS)) continue;
        const id = `${callId}-${role}-${turn.start_ms}`;
        writeSamples(outputDirectory, id, audio);
        utterances.push({ id, words });
      }
    }
  }
  return utterances;
}

function getSampleIndex(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE) / 1000);
}
