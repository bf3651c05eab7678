import * as tf from '@tensorflow/tfjs-core';
import { SAMPLE_RATE } from '../../audio/decodeAudio.js';
import { SAMPLES_PER_FRAME } from '../../audio/measureFrames.js';
import { computeValues } from './tensorBackend.js';

export const BAND_COUNT = 32;
export const BIN_COUNT = 124;

const LOWER_HZ = 120;
const UPPER_HZ = 3800;
/** Warping is linear below this frequency, and leaves `UPPER_HZ` unchanged. */
const WARP_KNEE_HZ = 2800;
const WINDOW_LENGTH = 400;
const BIN_WIDTH_HZ = 31.25;
const PRE_EMPHASIS = 0.97;

const FOURIER_BASIS = createFourierBasis();

/** The power spectrum of each 10 ms frame, indexed [frame][bin]. */
export function computeSpectra(samples: Int16Array): Float32Array {
  const frameCount = Math.floor(samples.length / SAMPLES_PER_FRAME);
  const emphasized = new Float32Array(samples.length + WINDOW_LENGTH);
  for (let index = 1; index < samples.length; index++) {
    emphasized[index] = samples[index]! - PRE_EMPHASIS * samples[index - 1]!;
  }
  const windows = new Float32Array(frameCount * WINDOW_LENGTH);
  for (let frame = 0; frame < frameCount; frame++) {
    const start = frame * SAMPLES_PER_FRAME;
    windows.set(emphasized.subarray(start, start + WINDOW_LENGTH), frame * WINDOW_LENGTH);
  }
  return computeValues(() => {
    const components = multiplyRows(windows, FOURIER_BASIS, WINDOW_LENGTH);
    return tf.sum(tf.reshape(tf.square(components), [-1, 2]), 1);
  });
}

/** Sums `spectra` into mel bands, indexed [frame][band]. */
export function computeBandPowers(spectra: Float32Array, filterBank: Float32Array): Float32Array {
  return computeValues(() => multiplyRows(spectra, filterBank, BIN_COUNT));
}

/**
 * Triangular mel filters, indexed [bin][band]. A `warpFactor` other than 1 scales their frequencies,
 * which simulates another vocal tract length.
 */
export function createFilterBank(warpFactor = 1): Float32Array {
  const melSpacing = (convertToMel(UPPER_HZ) - convertToMel(LOWER_HZ)) / (BAND_COUNT + 1);
  return Float32Array.from({ length: BIN_COUNT * BAND_COUNT }, (_, index) => {
    const binHz = Math.floor(index / BAND_COUNT) * BIN_WIDTH_HZ;
    const centerMel = convertToMel(LOWER_HZ) + ((index % BAND_COUNT) + 1) * melSpacing;
    const distance = Math.abs(convertToMel(warpFrequency(binHz, warpFactor)) - centerMel);
    return Math.max(0, 1 - distance / melSpacing);
  });
}

function convertToMel(frequencyHz: number): number {
  return 2595 * Math.log10(1 + frequencyHz / 700);
}

function warpFrequency(frequencyHz: number, warpFactor: number): number {
  const taper = (WARP_KNEE_HZ * (UPPER_HZ - frequencyHz)) / (UPPER_HZ - WARP_KNEE_HZ);
  return frequencyHz + (warpFactor - 1) * Math.min(frequencyHz, taper);
}

/** Hamming-windowed sinusoids, indexed [sample][bin][cosine, sine]. */
function createFourierBasis(): Float32Array {
  return Float32Array.from({ length: WINDOW_LENGTH * BIN_COUNT * 2 }, (_, index) => {
    const sample = Math.floor(index / (BIN_COUNT * 2));
    const bin = Math.floor(index / 2) % BIN_COUNT;
    const window = 0.54 - 0.46 * Math.cos((2 * Math.PI * sample) / (WINDOW_LENGTH - 1));
    const phase = (2 * Math.PI * bin * BIN_WIDTH_HZ * sample) / SAMPLE_RATE;
    return window * (index % 2 === 0 ? Math.cos(phase) : Math.sin(phase));
  });
}

function multiplyRows(rows: Float32Array, matrix: Float32Array, rowLength: number): tf.Tensor {
  return tf.matMul(
    tf.tensor2d(rows, [rows.length / rowLength, rowLength]),
    tf.tensor2d(matrix, [rowLength, matrix.length / rowLength]),
  );
}
