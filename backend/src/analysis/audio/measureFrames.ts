import { open } from 'node:fs/promises';
import { BYTES_PER_SAMPLE, SAMPLE_RATE, WAV_HEADER_BYTES } from './decodeAudio.js';

export const FRAMES_PER_SEC = 100;

const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SEC;
const FRAMES_PER_READ = 10 * FRAMES_PER_SEC;
const HIGH_BAND_CUTOFF_HZ = 5200;
const HIGH_PASS_KERNEL = createHighPassKernel(HIGH_BAND_CUTOFF_HZ, 41);
/** The high band's power needs only an estimate, so the filter is evaluated at every 12th sample. */
const HIGH_BAND_STRIDE = 12;

/** Mean squared sample values, with one element per 10 ms frame. */
export interface FramePowers {
  /** Power of the first difference of the signal, which suppresses hum and rumble. */
  speech: number[];
  /** Power above the telephone band. */
  highBand: number[];
}

/** Reads a file from `decodeAudio` in blocks, so memory use does not depend on the sample count. */
export async function measureFrames(wavPath: string): Promise<FramePowers> {
  const powers: FramePowers = { speech: [], highBand: [] };
  const block = new Int16Array(FRAMES_PER_READ * SAMPLES_PER_FRAME);
  const file = await open(wavPath);
  try {
    for (let position = WAV_HEADER_BYTES; ; position += block.byteLength) {
      const { bytesRead } = await file.read(block, 0, block.byteLength, position);
      if (bytesRead === 0) return powers;
      const sampleCount = bytesRead / BYTES_PER_SAMPLE;
      for (let end = SAMPLES_PER_FRAME; end <= sampleCount; end += SAMPLES_PER_FRAME) {
        const frame = block.subarray(end - SAMPLES_PER_FRAME, end);
        powers.speech.push(measureDifferencePower(frame));
        powers.highBand.push(measureHighBandPower(frame));
      }
    }
  } finally {
    await file.close();
  }
}

function measureDifferencePower(frame: Int16Array): number {
  let sum = 0;
  for (let index = 1; index < frame.length; index++) {
    sum += (frame[index]! - frame[index - 1]!) ** 2;
  }
  return sum / (frame.length - 1);
}

function measureHighBandPower(frame: Int16Array): number {
  let sum = 0;
  let outputCount = 0;
  for (let start = 0; start + HIGH_PASS_KERNEL.length <= frame.length; start += HIGH_BAND_STRIDE) {
    let output = 0;
    for (let tap = 0; tap < HIGH_PASS_KERNEL.length; tap++) {
      output += HIGH_PASS_KERNEL[tap]! * frame[start + tap]!;
    }
    sum += output ** 2;
    outputCount++;
  }
  return sum / outputCount;
}

/** A Blackman-windowed sinc filter. `tapCount` must be odd. */
function createHighPassKernel(cutoffHz: number, tapCount: number): Float64Array {
  const center = (tapCount - 1) / 2;
  const cutoff = (2 * Math.PI * cutoffHz) / SAMPLE_RATE;
  return Float64Array.from({ length: tapCount }, (_, tap) => {
    const offset = tap - center;
    if (offset === 0) return 1 - cutoff / Math.PI;
    const phase = (Math.PI * offset) / center;
    const window = 0.42 + 0.5 * Math.cos(phase) + 0.08 * Math.cos(2 * phase);
    return (-Math.sin(cutoff * offset) / (Math.PI * offset)) * window;
  });
}
