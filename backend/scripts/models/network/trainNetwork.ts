import {
  FRAMES_PER_STEP,
  SENONE_COUNT,
} from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { UNKNOWN_SENONE } from '../alignment/stateGraph.js';
import type { LabelledUtterance } from '../corpus/utterances.js';
import { getRandomBetween } from '../random.js';
import { runTask } from '../workers/workerPool.js';
import { createExcerptSampler } from './batches.js';
import { addValues } from './matrices.js';
import { createNetwork, listLayers, type Architecture, type Network } from './network.js';

/** Fixed, so that the model does not depend on the number of cores. */
const SHARD_COUNT = 4;
const STEPS_PER_SHARD = 1400;
/** Enough audio to fill a shard at the usual tempo. */
const FRAMES_PER_SHARD = 1.1 * STEPS_PER_SHARD * FRAMES_PER_STEP;

const PEAK_LEARNING_RATE = 0.004;
const WARM_UP_UPDATE_COUNT = 40;
/** The learning rate falls linearly to 0 over this last share of the updates. */
const DECAY_SHARE = 0.7;
const LOG_INTERVAL = 100;
/** Added to each senone's frame count, so that a rare one does not get a high likelihood. */
const PRIOR_SMOOTHING_SHARE = 0.05;

/** Returns a network whose outputs are log likelihoods, up to a constant for each step. */
export async function trainNetwork(
  utterances: LabelledUtterance[],
  architecture: Architecture,
  updateCount: number,
): Promise<Network> {
  const createSharedNetwork = () =>
    createNetwork(architecture, (length) => new Float32Array(new SharedArrayBuffer(4 * length)));
  const network = createSharedNetwork();
  const logPriors = computeLogPriors(utterances);
  initializeWeights(network);
  network.output.biases.set(logPriors);

  const gradients = Array.from({ length: SHARD_COUNT }, createSharedNetwork);
  const [means, variances] = [createSharedNetwork(), createSharedNetwork()];
  const layerStates = listLayers(network).map((layer, index) => ({
    layer,
    gradients: gradients.map((gradient) => listLayers(gradient)[index]!),
    means: listLayers(means)[index]!,
    variances: listLayers(variances)[index]!,
    optimizer: layer === network.output ? ('adam' as const) : ('muon' as const),
  }));
  const drawExcerpts = createExcerptSampler(utterances, FRAMES_PER_SHARD);

  let lossSum = 0;
  for (let update = 1; update <= updateCount; update++) {
    const losses = await Promise.all(
      gradients.map((gradient, shard) =>
        runTask('computeShardGradient', {
          network,
          gradient,
          excerpts: drawExcerpts(),
          maxStepCount: STEPS_PER_SHARD,
          seed: `${update}-${shard}`,
        }),
      ),
    );
    const learningRate = getLearningRate(update, updateCount);
    await Promise.all(
      layerStates.map((state) => runTask('updateLayer', { ...state, learningRate })),
    );

    for (const loss of losses) lossSum += loss;
    if (update % LOG_INTERVAL !== 0) continue;
    const meanLoss = lossSum / (LOG_INTERVAL * SHARD_COUNT);
    console.log(`Update ${update} of ${updateCount}: loss ${meanLoss.toFixed(3)}`);
    lossSum = 0;
  }
  // Dividing a posterior by its prior gives the likelihood that the decoder needs.
  addValues(network.output.biases, logPriors, -1);
  return network;
}

function getLearningRate(update: number, updateCount: number): number {
  const remainingShare = 1 - update / updateCount;
  return (
    PEAK_LEARNING_RATE * Math.min(update / WARM_UP_UPDATE_COUNT, 1, remainingShare / DECAY_SHARE)
  );
}

/** The projections and the output stay zero, so each block starts as the identity. */
function initializeWeights({ input, blocks, embedding }: Network): void {
  for (const layer of [input, ...blocks.map(({ convolution }) => convolution), embedding]) {
    const limit = Math.sqrt(3 / (layer.tapCount * layer.inputCount));
    layer.weights.set(layer.weights.map(() => getRandomBetween(-limit, limit)));
  }
}

/** Relative to a uniform distribution. */
function computeLogPriors(utterances: LabelledUtterance[]): Float32Array {
  const frameCounts = new Float32Array(SENONE_COUNT);
  for (const { frameSenones } of utterances) {
    for (const senone of frameSenones) if (senone !== UNKNOWN_SENONE) frameCounts[senone]!++;
  }
  const meanCount = frameCounts.reduce((sum, count) => sum + count) / SENONE_COUNT;
  return frameCounts.map((count) => Math.log(count / meanCount + PRIOR_SMOOTHING_SHARE));
}
