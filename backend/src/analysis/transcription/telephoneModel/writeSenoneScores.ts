import { appendFile, readFile, writeFile } from 'node:fs/promises';
import type { FrameRange } from '../../audio/findUtterances.js';
import { readSamples } from '../../audio/readSamples.js';
import { MODEL_PATHS } from '../pocketsphinx/modelPaths.js';
import { computeBandPowers, computeSpectra, createFilterBank } from './bandPowers.js';
import { computeFeatures } from './features.js';
import { parseNetwork, RECOGNIZER_ARCHITECTURE, SENONE_COUNT, trimToSteps } from './network.js';
import { createNetworkRunner } from './runNetwork.js';
import { encodeFrames, encodeHeader } from './senoneScoreFile.js';
import { initializeTensorBackend } from './tensorBackend.js';

/** The scores of 64 steps take 1.3 MB, and hold the event loop for about 5 ms. */
const BLOCK_LENGTH = 64 * RECOGNIZER_ARCHITECTURE.embeddingLength;

const FILTER_BANK = createFilterBank();

await initializeTensorBackend();
const network = createNetworkRunner(
  parseNetwork(await readFile(MODEL_PATHS.telephoneNetwork), RECOGNIZER_ARCHITECTURE),
);

/** Scores consecutive utterances of `wavPath` with the telephone model, each into its `scorePath`. */
export async function writeSenoneScores(
  wavPath: string,
  utterances: (FrameRange & { scorePath: string })[],
  signal: AbortSignal,
): Promise<void> {
  const bandPowers: Float32Array[] = [];
  for (const utterance of utterances) {
    const spectra = computeSpectra(await readSamples(wavPath, utterance));
    bandPowers.push(computeBandPowers(spectra, FILTER_BANK));
  }

  for (const [index, features] of computeFeatures(bandPowers).entries()) {
    signal.throwIfAborted();
    const { scorePath } = utterances[index]!;
    const embeddings = await network.embedSteps(trimToSteps(features));
    await writeFile(scorePath, encodeHeader(SENONE_COUNT));
    for (let start = 0; start < embeddings.length; start += BLOCK_LENGTH) {
      const block = embeddings.subarray(start, start + BLOCK_LENGTH);
      const costs = encodeFrames(network.scoreSteps(block), SENONE_COUNT);
      await appendFile(scorePath, new Uint8Array(costs.buffer));
    }
  }
}
