import * as tf from '@tensorflow/tfjs-core';
import { INPUT_LENGTH } from '../../../src/analysis/transcription/telephoneModel/features.js';
import {
  applyLayers,
  type AcousticNetwork,
  type Layer,
} from '../../../src/analysis/transcription/telephoneModel/network.js';
import { computeGradients, createSenoneLayer, listParameters, type Encoders } from './gradients.js';
import { getRandomBetween } from '../random.js';
import { createBatchSampler, realignUtterance, type LabelledUtterance } from './trainingFrames.js';

const FRAME_HIDDEN_SIZES = [320, 320, 256];
const SENONE_HIDDEN_SIZES = [128];
const EMBEDDING_SIZE = 64;
/** Keeps the first scores close to each other. */
const OUTPUT_WEIGHT_SCALE = 0.3;

const BATCH_SIZE = 512;
const STEP_COUNT = 12_000;
/** Until this step, the three states of a phone share its frames equally. */
const REALIGNMENT_STEP = 2000;
const WARM_UP_STEP_COUNT = 100;
const PEAK_LEARNING_RATE = 0.002;
const LOG_INTERVAL = 500;

class ScheduledAdamOptimizer extends tf.AdamOptimizer {
  /** A linear warm-up, then a linear decay to 0. */
  setStep(step: number): void {
    this.learningRate =
      PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / STEP_COUNT);
  }
}

/** `senoneDescriptions` has one row for each senone. */
export function trainNetwork(
  utterances: LabelledUtterance[],
  senoneDescriptions: number[][],
): AcousticNetwork {
  const descriptions = tf.tensor2d(senoneDescriptions);
  const encoders: Encoders = {
    frameLayers: createLayers([INPUT_LENGTH, ...FRAME_HIDDEN_SIZES, EMBEDDING_SIZE]),
    senoneLayers: createLayers([descriptions.shape[1], ...SENONE_HIDDEN_SIZES, EMBEDDING_SIZE]),
  };
  const embedSenones = () => applyLayers(encoders.senoneLayers, descriptions);
  const variables = listParameters(encoders) as tf.Variable[];
  const optimizer = new ScheduledAdamOptimizer(0, 0.9, 0.999);
  const identity = tf.eye(BATCH_SIZE);
  let sampleBatch = createBatchSampler(utterances, BATCH_SIZE);

  for (let step = 1; step < STEP_COUNT; step++) {
    if (step === REALIGNMENT_STEP) {
      const senoneEmbeddings = embedSenones();
      const realignedUtterances = utterances.map((utterance) =>
        realignUtterance(utterance, encoders.frameLayers, senoneEmbeddings),
      );
      sampleBatch = createBatchSampler(realignedUtterances, BATCH_SIZE);
    }
    tf.tidy(() => {
      const { inputs, senones } = sampleBatch();
      const { loss, gradients } = computeGradients(
        encoders,
        tf.tensor2d(inputs, [BATCH_SIZE, INPUT_LENGTH]),
        tf.gather(descriptions, senones),
        identity,
      );
      optimizer.setStep(step);
      optimizer.applyGradients(
        variables.map(({ name }, index) => ({ name, tensor: gradients[index]! })),
      );
      if (step % LOG_INTERVAL !== 0) return;
      const meanLoss = loss.dataSync()[0]! / BATCH_SIZE;
      console.log(`Step ${step} of ${STEP_COUNT}: loss ${meanLoss.toFixed(2)}`);
    });
  }
  return { frameLayers: encoders.frameLayers, senoneLayer: createSenoneLayer(embedSenones()) };
}

/** Trainable layers with He initialization. `sizes` starts with the input length. */
function createLayers(sizes: number[]): Layer[] {
  return sizes.slice(1).map((outputCount, index) => {
    const inputCount = sizes[index]!;
    const scale = index === sizes.length - 2 ? OUTPUT_WEIGHT_SCALE : 1;
    const limit = scale * Math.sqrt(6 / inputCount);
    const weights = Float32Array.from({ length: inputCount * outputCount }, () =>
      getRandomBetween(-limit, limit),
    );
    return {
      weights: tf.variable(tf.tensor2d(weights, [inputCount, outputCount])),
      biases: tf.variable(tf.tensor1d(new Float32Array(outputCount))),
    };
  });
}
