import { createBatch, type Excerpt } from '../network/batches.js';
import { computeGradient } from '../network/gradients.js';
import type { Network } from '../network/network.js';
import { setRandomSeed } from '../random.js';

export { alignUtterances } from '../alignment/alignUtterances.js';
export { writeSpectra } from '../corpus/spectra.js';
export { updateLayer } from '../network/optimizers.js';

interface Shard {
  network: Network;
  /** Receives the result. */
  gradient: Network;
  excerpts: Excerpt[][];
  maxStepCount: number;
  seed: string;
}

/** Returns the mean loss per step. */
export function computeShardGradient({ network, gradient, excerpts, maxStepCount, seed }: Shard) {
  setRandomSeed(seed);
  const batch = createBatch(excerpts, maxStepCount);
  return computeGradient(network, batch, gradient) / batch.senones.length;
}
