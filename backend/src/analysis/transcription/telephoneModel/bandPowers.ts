import FFT from 'fft.js';
import { SAMPLE_RATE } from '../../audio/decodeAudio.js';
import { SAMPLES_PER_FRAME } from '../../audio/measureFrames.js';

export const BAND_COUNT = 32;
export const BIN_COUNT = 124;

const LOWER_HZ = 120;
const UPPER_HZ = 3800;
/** Warping is linear below this frequency, and leaves `UPPER_HZ` unchanged. */
const WARP_KNEE_HZ = 2800;
const WINDOW_LENGTH = 400;
const FFT_LENGTH = 512;
const BIN_WIDTH_HZ = SAMPLE_RATE / FFT_LENGTH;
const PRE_EMPHASIS = 0.97;

const HAMMING_WINDOW = Float64Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (WINDOW_LENGTH - 1)),
);

const fft = new FFT(FFT_LENGTH);

/** The weights of consecutive bins in one band. */
export interface MelFilter {
  firstBin: number;
  weights: number[];
}

/** The power spectrum of each 10 ms frame, indexed [frame][bin]. */
export function computeSpectra(samples: Int16Array): Float32Array {
  const frameCount = Math.floor(samples.length / SAMPLES_PER_FRAME);
  const emphasized = applyPreEmphasis(samples);
  const windowed = new Float64Array(FFT_LENGTH);
  /** Indexed [bin][real, imaginary]. */
  const components = new Float64Array(2 * FFT_LENGTH);
  const spectra = new Float32Array(frameCount * BIN_COUNT);
  for (let frame = 0; frame < frameCount; frame++) {
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      windowed[index] = HAMMING_WINDOW[index]! * emphasized[frame * SAMPLES_PER_FRAME + index]!;
    }
    fft.realTransform(components, windowed);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      spectra[frame * BIN_COUNT + bin] = components[2 * bin]! ** 2 + components[2 * bin + 1]! ** 2;
    }
  }
  return spectra;
}

/** The result is padded with zeros for the last frames' windows. */
function applyPreEmphasis(samples: Int16Array): Float32Array {
  const emphasized = new Float32Array(samples.length + WINDOW_LENGTH);
  for (let index = 1; index < samples.length; index++) {
    emphasized[index] = samples[index]! - PRE_EMPHASIS * samples[index - 1]!;
  }
  return emphasized;
}

/** Sums `spectra` into mel bands, indexed [frame][band]. */
export function computeBandPowers(spectra: Float32Array, filterBank: MelFilter[]): Float32Array {
  const bandPowers = new Float32Array((spectra.length / BIN_COUNT) * BAND_COUNT);
  for (let index = 0; index < bandPowers.length; index++) {
    const { firstBin, weights } = filterBank[index % BAND_COUNT]!;
    const start = Math.floor(index / BAND_COUNT) * BIN_COUNT + firstBin;
    for (let offset = 0; offset < weights.length; offset++) {
      bandPowers[index]! += weights[offset]! * spectra[start + offset]!;
    }
  }
  return bandPowers;
}

/**
 * One triangular filter for each band. A `warpFactor` other than 1 scales their frequencies, which
 * simulates another vocal tract length.
 */
export function createFilterBank(warpFactor = 1): MelFilter[] {
  const melSpacing = (convertToMel(UPPER_HZ) - convertToMel(LOWER_HZ)) / (BAND_COUNT + 1);
  const binMels = Array.from({ length: BIN_COUNT }, (_, bin) =>
    convertToMel(warpFrequency(bin * BIN_WIDTH_HZ, warpFactor)),
  );
  return Array.from({ length: BAND_COUNT }, (_, band) => {
    const centerMel = convertToMel(LOWER_HZ) + (band + 1) * melSpacing;
    const weights = binMels.map((mel) => 1 - Math.abs(mel - centerMel) / melSpacing);
    return {
      firstBin: weights.findIndex((weight) => weight > 0),
      weights: weights.filter((weight) => weight > 0),
    };
  });
}

function convertToMel(frequencyHz: number): number {
  return 2595 * Math.log10(1 + frequencyHz / 700);
}

function warpFrequency(frequencyHz: number, warpFactor: number): number {
  const taper = (WARP_KNEE_HZ * (UPPER_HZ - frequencyHz)) / (UPPER_HZ - WARP_KNEE_HZ);
  return frequencyHz + (warpFactor - 1) * Math.min(frequencyHz, taper);
}
