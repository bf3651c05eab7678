import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { BYTES_PER_SAMPLE, SAMPLE_RATE } from '../../../src/analysis/audio/decodeAudio.js';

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

export interface TrainingUtterance {
  id: string;
  words: string[];
}

/**
 * Cuts the training part of the Harper Valley corpus into `outputDirectory/ID.raw`, and returns the
 * utterances. Those with a word outside `vocabulary` are left out, since they cannot be aligned.
 */
export function prepareCorpus(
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
      const samples = readSamples(join(corpusDirectory, 'data', 'audio', role, `${callId}.wav`));
      for (const turn of turns.filter(({ speaker_role }) => speaker_role === role)) {
        const words = turn.human_transcript.split(' ').map((word) => FILLERS[word] ?? word);
        if (!words.every((word) => word === '[NOISE]' || vocabulary.has(word))) continue;
        const audio = samples.subarray(
          getByteOffset(Math.max(0, turn.start_ms - PADDING_MS)),
          getByteOffset(turn.start_ms + turn.duration_ms + PADDING_MS),
        );
        if (audio.length < getByteOffset(2 * PADDING_MS)) continue;
        const id = `${callId}-${role}-${turn.start_ms}`;
        writeFileSync(join(outputDirectory, `${id}.raw`), audio);
        utterances.push({ id, words });
      }
    }
  }
  return utterances;
}

function readSamples(wavPath: string): Buffer {
  const args = [
    '-R',
    '-V1',
    wavPath,
    '-r',
    String(SAMPLE_RATE),
    '-b',
    '16',
    '-e',
    'signed',
    '-t',
    'raw',
    '-',
  ];
  return execFileSync('sox', args, { maxBuffer: Infinity });
}

function getByteOffset(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE) / 1000) * BYTES_PER_SAMPLE;
}
