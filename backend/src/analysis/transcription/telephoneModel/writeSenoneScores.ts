import { appendFile, readFile, writeFile } from 'node:fs/promises';
import type { FrameRange } from '../../audio/findUtterances.js';
import { readSamples } from '../../audio/readSamples.js';
import { MODEL_PATHS } from '../pocketsphinx/modelPaths.js';
import { computeBandPowers, computeSpectra, createFilterBank } from './bandPowers.js';
import { computeFeatures, createInputs, INPUT_LENGTH } from './features.js';
import { parseNetwork, scoreFrames } from './network.js';
import { encodeFrames, encodeHeader } from './senoneScoreFile.js';
import { computeValues, initializeTensorBackend } from './tensorBackend.js';

/** The network runs on the event loop, which it holds for about 10 ms per block. */
const BLOCK_LENGTH = 64 * INPUT_LENGTH;

const FILTER_BANK = createFilterBank();

await initializeTensorBackend();
const network = parseNetwork(await readFile(MODEL_PATHS.telephoneNetwork));
const senoneCount = network.senoneLayer.biases.size;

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
    const inputs = createInputs(features);
    await writeFile(scorePath, encodeHeader(senoneCount));
    for (let start = 0; start < inputs.length; start += BLOCK_LENGTH) {
      const block = inputs.subarray(start, start + BLOCK_LENGTH);
      const costs = encodeFrames(
        computeValues(() => scoreFrames(network, block)),
        senoneCount,
      );
      await appendFile(scorePath, new Uint8Array(costs.buffer));
    }
  }
}
