import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { decodeAudio } from '../../audio/decodeAudio.js';
import { findUtterances, type Utterance } from '../../audio/findUtterances.js';
import { FRAMES_PER_SEC, measureFrames } from '../../audio/measureFrames.js';
import type { Transcriber } from '../transcriber.js';
import { MODEL_PATHS } from './modelPaths.js';
import { createProcessPool } from './processPool.js';
import { recognizeBatch, type Batch } from './recognizeBatch.js';

const TARGET_BATCH_FRAMES = 20 * FRAMES_PER_SEC;

export function createPocketSphinxTranscriber(processCount = availableParallelism()): Transcriber {
  const pool = createProcessPool(processCount);
  return {
    async transcribe({ audioPath, workingDirectory, signal }) {
      const wavPath = join(workingDirectory, 'decoded.wav');
      await decodeAudio(audioPath, wavPath, signal);
      const batches = groupIntoBatches(findUtterances(await measureFrames(wavPath)));
      const segments = await pool.map(
        batches,
        (batch, batchSignal) =>
          recognizeBatch(batch, { wavPath, dictionaryPath: MODEL_PATHS.dictionary }, batchSignal),
        signal,
      );
      return segments.flat().sort((left, right) => left.startSec! - right.startSec!);
    },
  };
}

function groupIntoBatches(utterances: Utterance[]): Batch[] {
  const batches: (Batch & { frameCount: number })[] = [];
  for (const utterance of utterances) {
    let batch = batches.findLast(({ bandwidth }) => bandwidth === utterance.bandwidth);
    if (!batch || batch.frameCount >= TARGET_BATCH_FRAMES) {
      batch = { bandwidth: utterance.bandwidth, utterances: [], frameCount: 0 };
      batches.push(batch);
    }
    batch.utterances.push(utterance);
    batch.frameCount += utterance.endFrame - utterance.startFrame;
  }
  return batches;
}
