import {
  computeBandPowers,
  createFilterBank,
} from '../../../src/analysis/transcription/telephoneModel/bandPowers.js';
import { computeFeatures } from '../../../src/analysis/transcription/telephoneModel/features.js';
import {
  FRAMES_PER_STEP,
  trimToSteps,
} from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { findMaximum } from '../../../src/analysis/transcription/telephoneModel/senoneScoreFile.js';
import { readSpectra } from '../corpus/spectra.js';
import type { LabelledUtterance, PreparedUtterance } from '../corpus/utterances.js';
import { computeActivations } from '../network/gradients.js';
import { applyLayer } from '../network/layers.js';
import { sliceRows, type Matrix } from '../network/matrices.js';
import type { Network } from '../network/network.js';
import { findBestPath } from './findBestPath.js';
import { UNKNOWN_SENONE, type StateGraph } from './stateGraph.js';

/** An unknown word scores this much less than each step's best senone. */
const UNKNOWN_WORD_COST = 5;
/** A path that scores further below the best senones, per frame, has the wrong transcript. */
const MAX_MEAN_COST = 3.5;

const FILTER_BANK = createFilterBank();

export interface AlignmentTask {
  network: Network;
  /** Neighbors in a corpus, since they are normalized together. */
  utterances: (PreparedUtterance & { graph: StateGraph })[];
}

/** Labels each frame with a senone of its transcript. Drops utterances that do not match theirs. */
export function alignUtterances({ network, utterances }: AlignmentTask): LabelledUtterance[] {
  const features = computeFeatures(
    utterances.map(({ spectraPath, frameCount }) =>
      computeBandPowers(readSpectra(spectraPath, 0, frameCount), FILTER_BANK),
    ),
  );
  return utterances.flatMap(({ spectraPath, words, graph }, index) => {
    const { embeddings } = computeActivations(network, trimToSteps(features[index]!));
    // A noise without words is kept, however unlike silence it is, so that the model learns it.
    const maxMeanCost = words.length > 0 ? MAX_MEAN_COST : Infinity;
    const frameSenones = alignScores(applyLayer(network.output, embeddings), graph, maxMeanCost);
    return frameSenones ? { spectraPath, frameSenones } : [];
  });
}

/** `logLikelihoods` is indexed [step][senone]. */
function alignScores(
  logLikelihoods: Matrix,
  graph: StateGraph,
  maxMeanCost: number,
): Int16Array | undefined {
  const steps = Array.from({ length: logLikelihoods.rowCount }, (_, step) => {
    const { values } = sliceRows(logLikelihoods, step, 1);
    return { values, bestScore: findMaximum(values) };
  });
  const getCost = (frame: number, senone: number) => {
    const { values, bestScore } = steps[Math.floor(frame / FRAMES_PER_STEP)]!;
    return senone === UNKNOWN_SENONE ? UNKNOWN_WORD_COST : bestScore - values[senone]!;
  };

  const frameCount = steps.length * FRAMES_PER_STEP;
  const frameSenones = findBestPath(graph, frameCount, getCost);
  if (!frameSenones) return undefined;
  const cost = frameSenones.reduce((sum, senone, frame) => sum + getCost(frame, senone), 0);
  return cost <= maxMeanCost * frameCount ? frameSenones : undefined;
}
