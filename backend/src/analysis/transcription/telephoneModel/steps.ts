import { FRAMES_PER_SEC } from '../../audio/measureFrames.js';
import { BAND_COUNT } from './bandPowers.js';

/** The network scores pairs of frames, which halves its own work and the decoder's. */
export const FRAMES_PER_STEP = 2;
export const STEPS_PER_SEC = FRAMES_PER_SEC / FRAMES_PER_STEP;
export const INPUT_LENGTH = FRAMES_PER_STEP * BAND_COUNT;
/** The tied triphone states of PocketSphinx's stock model. Each step has a score for each. */
export const SENONE_COUNT = 5126;

/** The whole steps of an utterance's features, indexed [step][input]. */
export function trimToSteps(features: Float32Array): Float32Array {
  return features.subarray(0, features.length - (features.length % INPUT_LENGTH));
}
