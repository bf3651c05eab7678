import type { Utterance } from '../../audio/findUtterances.js';
import { FRAMES_PER_SEC } from '../../audio/measureFrames.js';
import type { Batch } from './recognizeBatch.js';

/** Long enough to amortize a process start, and short enough for calls to take quick turns. */
const TARGET_BATCH_FRAMES = 20 * FRAMES_PER_SEC;

/** A batch has one bandwidth, because a recognizer process loads one acoustic model. */
export function groupIntoBatches(utterances: Utterance[]): Batch[] {
  const batches: Batch[] = [];
  for (const utterance of utterances) {
    const batch = batches.findLast(({ bandwidth }) => bandwidth === utterance.bandwidth);
    if (batch && countFrames(batch) < TARGET_BATCH_FRAMES) batch.utterances.push(utterance);
    else batches.push({ bandwidth: utterance.bandwidth, utterances: [utterance] });
  }
  return batches;
}

function countFrames({ utterances }: Batch): number {
  return utterances.reduce((sum, { startFrame, endFrame }) => sum + endFrame - startFrame, 0);
}
