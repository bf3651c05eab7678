import { readFile, writeFile } from 'node:fs/promises';
import type { FrameRange } from '../../audio/findUtterances.js';
import { readSamples } from '../../audio/readSamples.js';
import { MODEL_PATHS } from '../pocketsphinx/modelPaths.js';
import { computeBandPowers, computeSpectra, createFilterBank } from './bandPowers.js';
import { computeFeatures } from './features.js';
import { loadNetwork } from './loadNetwork.js';
import { encodeFrames, encodeHeader } from './senoneScoreFile.js';
import { SENONE_COUNT, trimToSteps } from './steps.js';

const FILTER_BANK = createFilterBank();

const scoreSteps = await loadNetwork(await readFile(MODEL_PATHS.telephoneNetwork));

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
    const costs = encodeFrames(await scoreSteps(trimToSteps(features)), SENONE_COUNT);
    await writeFile(utterances[index]!.scorePath, [encodeHeader(SENONE_COUNT), costs]);
  }
}
