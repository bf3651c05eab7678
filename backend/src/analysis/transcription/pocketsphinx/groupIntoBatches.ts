import type { FrameRange } from '../../audio/findUtterances.js';
import { FRAMES_PER_SEC } from '../../audio/measureFrames.js';

/** Long enough to amortize a process start, and short enough for calls to take quick turns. */
const TARGET_BATCH_FRAMES = 30 * FRAMES_PER_SEC;

/** A batch is the consecutive utterances that one decoder process searches. */
export function groupIntoBatches(utterances: FrameRange[]): FrameRange[][] {
  const batches: FrameRange[][] = [];
  for (const utterance of utterances) {
    const batch = batches.at(-1);
    if (batch && countFrames(batch) < TARGET_BATCH_FRAMES) batch.push(utterance);
    else batches.push([utterance]);
  }
  return batches;
}

function countFrames(utterances: FrameRange[]): number {
  return utterances.reduce((sum, { startFrame, endFrame }) => sum + endFrame - startFrame, 0);
}
