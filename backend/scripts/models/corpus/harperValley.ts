import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { z } from 'zod';
import type { SourceUtterance } from './utterances.js';

/** These speakers, and every call that books an appointment, are the test set. */
const TEST_SPEAKER_IDS = [6, 17, 19, 22, 28, 29, 38, 40, 44, 46, 53, 56, 57, 59];
const PADDING_MS = 200;
/** The model learns these sounds as silence. */
const NOISES = ['[noise]', '[laughter]', '[cough]'];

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

/** Lists the training part of the Harper Valley corpus, with each call's turns in order. */
export function listHarperValleyUtterances(corpusDirectory: string): SourceUtterance[] {
  const getPath = (...path: string[]) => join(corpusDirectory, 'data', ...path);
  const readJson = (...path: string[]): unknown =>
    JSON.parse(readFileSync(getPath(...path), 'utf8'));

  return readdirSync(getPath('metadata'))
    .sort()
    .flatMap((fileName) => {
      const callId = basename(fileName, '.json');
      const metadata = metadataSchema.parse(readJson('metadata', fileName));
      if (metadata.tasks.some(({ task_type }) => task_type.includes('appointment'))) return [];
      return transcriptSchema
        .parse(readJson('transcript', fileName))
        .filter((turn) => !TEST_SPEAKER_IDS.includes(metadata[turn.speaker_role].speaker_id))
        .map((turn) => ({
          id: `${callId}-${turn.speaker_role}-${turn.start_ms}`,
          words: turn.human_transcript.split(' ').filter((word) => word && !NOISES.includes(word)),
          audioPath: getPath('audio', turn.speaker_role, `${callId}.wav`),
          interval: {
            startSec: Math.max(0, turn.start_ms - PADDING_MS) / 1000,
            durationSec: (turn.duration_ms + 2 * PADDING_MS) / 1000,
          },
        }));
    });
}
