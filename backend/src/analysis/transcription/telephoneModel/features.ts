import { BAND_COUNT } from './bandPowers.js';

const PEAK_PERCENTILE = 0.95;
/** A frame is speech when it is less than 25 dB below the utterance's peak. */
const MIN_SPEECH_POWER_RATIO = 0.003;
/** Hides what is 25 dB below a band's speech level, so that gated and noisy pauses look alike. */
const POWER_FLOOR_RATIO = 0.003;
/** Keeps the logarithm of digital silence finite. */
const SILENCE_POWER = 1;
/** The number of frames that the neighboring utterances count for in an utterance's levels. */
const PRIOR_FRAME_COUNT = 100;
/** These give the features a mean near 0 and a deviation near 1. */
const FEATURE_SCALE = 1 / 3;
const FEATURE_OFFSET = 0.3;

export interface SpeechLevels {
  /** The mean natural logarithm of each band's power. */
  logPowers: number[];
  frameCount: number;
}

/**
 * Converts the band powers of consecutive utterances to log powers relative to each one's speech,
 * which cancels the line's gain and filter. One word is too short to tell the filter from its own
 * sounds, so the spectral shape of all of `utterances` is the prior.
 */
export function computeFeatures(utterances: Float32Array[]): Float32Array[] {
  const ownLevels = utterances.map(measureSpeechLevels);
  const sharedLogPowers = averageLevels(ownLevels);
  return ownLevels.map((levels, utteranceIndex) => {
    const gain = getMean(levels.logPowers) - getMean(sharedLogPowers);
    const prior = {
      logPowers: sharedLogPowers.map((logPower) => logPower + gain),
      frameCount: PRIOR_FRAME_COUNT,
    };
    const meanPowers = averageLevels([levels, prior]).map(Math.exp);
    return utterances[utteranceIndex]!.map(
      (power, index) =>
        FEATURE_SCALE * Math.log(power / meanPowers[index % BAND_COUNT]! + POWER_FLOOR_RATIO) +
        FEATURE_OFFSET,
    );
  });
}

export function measureSpeechLevels(bandPowers: Float32Array): SpeechLevels {
  const frames = Array.from({ length: bandPowers.length / BAND_COUNT }, (_, frame) =>
    getFrame(bandPowers, frame),
  );
  const framePowers = Float32Array.from(frames, (bands) => bands.reduce((sum, band) => sum + band));
  const peakPower = framePowers.toSorted()[Math.floor(PEAK_PERCENTILE * frames.length)]!;
  const speechFrames = frames.filter(
    (_, frame) => framePowers[frame]! >= MIN_SPEECH_POWER_RATIO * peakPower,
  );
  return {
    logPowers: Array.from({ length: BAND_COUNT }, (_, band) =>
      getMean(speechFrames.map((bands) => Math.log(bands[band]! + SILENCE_POWER))),
    ),
    frameCount: speechFrames.length,
  };
}

function averageLevels(levels: SpeechLevels[]): number[] {
  const totalFrameCount = levels.reduce((sum, { frameCount }) => sum + frameCount, 0);
  return Array.from(
    { length: BAND_COUNT },
    (_, band) =>
      levels.reduce((sum, { logPowers, frameCount }) => sum + logPowers[band]! * frameCount, 0) /
      totalFrameCount,
  );
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function getFrame(values: Float32Array, frame: number): Float32Array {
  return values.subarray(frame * BAND_COUNT, (frame + 1) * BAND_COUNT);
}
