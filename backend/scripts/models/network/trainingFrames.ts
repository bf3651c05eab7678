import * as tf from '@tensorflow/tfjs-core';
import {
  createInputs,
  INPUT_LENGTH,
} from '../../../src/analysis/transcription/telephoneModel/features.js';
import {
  scoreFrames,
  type Layer,
} from '../../../src/analysis/transcription/telephoneModel/network.js';
import { computeValues } from '../../../src/analysis/transcription/telephoneModel/tensorBackend.js';
import type { AlignedUtterance } from '../alignment/alignPhones.js';
import { SENONE_COUNT } from '../alignment/sphinxFiles.js';
import { readSamples } from '../corpus/utterances.js';
import { alignStates } from './alignStates.js';
import { computeFeatureVariants, writeAugmentedInput } from './augmentation.js';
import { createSenoneLayer } from './gradients.js';
import { getRandomIndex, getRandomNumber } from '../random.js';

/** Frames of a senone with more than this many are drawn less often: the corpus repeats a script. */
const FREQUENT_FRAME_COUNT = 80;
const SUBSAMPLING_EXPONENT = 0.6;
/** Like the utterances of a recognizer's batch, this many consecutive ones have about 2 speakers. */
const NEIGHBOR_COUNT = 12;

export interface LabelledUtterance {
  featureVariants: Float32Array[];
  /** The senone of each HMM state of the transcript, in order. */
  stateSenones: number[];
  frameSenones: number[];
}

export interface TrainingBatch {
  /** Indexed [example][input]. */
  inputs: Float32Array;
  senones: Int32Array;
}

/** Reads the audio of `utterances` from `directory`, and gives each frame a first label. */
export function labelUtterances(
  utterances: AlignedUtterance[],
  directory: string,
): LabelledUtterance[] {
  const sortedUtterances = utterances.toSorted((left, right) => (left.id < right.id ? -1 : 1));
  const results: LabelledUtterance[] = [];
  for (let start = 0; start < utterances.length; start += NEIGHBOR_COUNT) {
    const neighbors = sortedUtterances.slice(start, start + NEIGHBOR_COUNT);
    const variants = computeFeatureVariants(neighbors.map(({ id }) => readSamples(directory, id)));
    results.push(...neighbors.map((utterance, index) => labelFrames(utterance, variants[index]!)));
  }
  return results;
}

/** Divides the frames of each phone equally among its states. */
function labelFrames(
  { phones }: AlignedUtterance,
  featureVariants: Float32Array[],
): LabelledUtterance {
  return {
    featureVariants,
    stateSenones: phones.flatMap(({ senones }) => senones),
    frameSenones: phones.flatMap(({ senones, frameCount }) =>
      Array.from(
        { length: frameCount },
        (_, frame) => senones[Math.floor(((frame + 0.5) * senones.length) / frameCount)]!,
      ),
    ),
  };
}

/** Returns a function that draws `batchSize` random frames. */
export function createBatchSampler(utterances: LabelledUtterance[], batchSize: number) {
  const frames = utterances.flatMap(({ featureVariants, frameSenones }) =>
    frameSenones.map((senone, frame) => ({ featureVariants, frame, senone })),
  );
  const frameCounts = new Float32Array(SENONE_COUNT);
  for (const { senone } of frames) frameCounts[senone]!++;
  const keepRates = frameCounts.map(
    (count) => (FREQUENT_FRAME_COUNT / count) ** SUBSAMPLING_EXPONENT,
  );

  return (): TrainingBatch => {
    const inputs = new Float32Array(batchSize * INPUT_LENGTH);
    const senones = new Int32Array(batchSize);
    for (let index = 0; index < batchSize;) {
      const { featureVariants, frame, senone } = frames[getRandomIndex(frames.length)]!;
      if (getRandomNumber() >= keepRates[senone]!) continue;
      writeAugmentedInput(inputs.subarray(index * INPUT_LENGTH), featureVariants, frame);
      senones[index++] = senone;
    }
    return { inputs, senones };
  };
}

/** Moves the boundaries between the utterance's states to where the network finds them. */
export function realignUtterance(
  utterance: LabelledUtterance,
  frameLayers: Layer[],
  senoneEmbeddings: tf.Tensor,
): LabelledUtterance {
  const { featureVariants, stateSenones } = utterance;
  const scores = computeValues(() => {
    const senoneLayer = createSenoneLayer(tf.gather(senoneEmbeddings, stateSenones));
    return scoreFrames({ frameLayers, senoneLayer }, createInputs(featureVariants[0]!));
  });
  const frameStates = alignStates(scores, stateSenones.length);
  return { ...utterance, frameSenones: frameStates.map((state) => stateSenones[state]!) };
}
