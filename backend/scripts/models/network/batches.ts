import { BAND_COUNT } from '../../../src/analysis/transcription/telephoneModel/bandPowers.js';
import {
  FRAMES_PER_STEP,
  INPUT_LENGTH,
} from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { readSpectra } from '../corpus/spectra.js';
import type { LabelledUtterance } from '../corpus/utterances.js';
import { getRandomBetween, getRandomIndex } from '../random.js';
import { computeAugmentedFeatures } from './augmentation.js';
import type { Batch } from './gradients.js';

const MAX_EXCERPT_FRAMES = 300;
/** An excerpt's partner is at most this many utterances further, so of the same call or chapter. */
const MAX_NEIGHBOR_DISTANCE = 3;
/** People talk faster on the phone than they read aloud. */
const TEMPO = { min: 0.85, max: 1.3 };

export interface Excerpt {
  spectraPath: string;
  startFrame: number;
  frameSenones: Int16Array;
}

/**
 * Returns a function that draws pairs of excerpts with at least `frameCount` frames. The two are
 * normalized together, like the utterances of a recognizer's batch.
 */
export function createExcerptSampler(utterances: LabelledUtterance[], frameCount: number) {
  // Long utterances are listed several times, so that all frames are about equally likely.
  const entries = utterances.flatMap((utterance) =>
    Array<LabelledUtterance>(Math.ceil(utterance.frameSenones.length / MAX_EXCERPT_FRAMES)).fill(
      utterance,
    ),
  );
  return (): Excerpt[][] => {
    const pairs: Excerpt[][] = [];
    for (let drawnFrameCount = 0; drawnFrameCount < frameCount;) {
      const index = getRandomIndex(entries.length);
      const neighborIndex = (index + 1 + getRandomIndex(MAX_NEIGHBOR_DISTANCE)) % entries.length;
      const pair = [entries[index]!, entries[neighborIndex]!].map(cutExcerpt);
      for (const { frameSenones } of pair) drawnFrameCount += frameSenones.length;
      pairs.push(pair);
    }
    return pairs;
  };
}

function cutExcerpt({ spectraPath, frameSenones }: LabelledUtterance): Excerpt {
  const centeredStart = getRandomIndex(frameSenones.length) - MAX_EXCERPT_FRAMES / 2;
  const startFrame = Math.max(0, Math.min(centeredStart, frameSenones.length - MAX_EXCERPT_FRAMES));
  return {
    spectraPath,
    startFrame,
    frameSenones: frameSenones.slice(startFrame, startFrame + MAX_EXCERPT_FRAMES),
  };
}

/** Joins augmented versions of the excerpts into one sequence of at most `maxStepCount` steps. */
export function createBatch(pairs: Excerpt[][], maxStepCount: number): Batch {
  const steps = pairs
    .flatMap((pair) => {
      const features = computeAugmentedFeatures(
        pair.map(({ spectraPath, startFrame, frameSenones }) =>
          readSpectra(spectraPath, startFrame, frameSenones.length),
        ),
      );
      return pair.flatMap(({ frameSenones }, index) => listSteps(features[index]!, frameSenones));
    })
    .slice(0, maxStepCount);
  const inputs = new Float32Array(steps.length * INPUT_LENGTH);
  steps.forEach(({ input }, index) => inputs.set(input, index * INPUT_LENGTH));
  return { inputs, senones: Int16Array.from(steps, ({ senone }) => senone) };
}

/** Steps through an excerpt at a random tempo. A step has the label of one of its frames. */
function listSteps(features: Float32Array, frameSenones: Int16Array) {
  const stride = FRAMES_PER_STEP * getRandomBetween(TEMPO.min, TEMPO.max);
  const stepCount = Math.floor((frameSenones.length - FRAMES_PER_STEP) / stride);
  return Array.from({ length: stepCount }, (_, step) => {
    const frame = Math.round(step * stride);
    return {
      input: features.subarray(frame * BAND_COUNT, frame * BAND_COUNT + INPUT_LENGTH),
      senone: frameSenones[frame + getRandomIndex(FRAMES_PER_STEP)]!,
    };
  });
}
