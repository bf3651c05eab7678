import { open } from 'node:fs/promises';
import { BYTES_PER_SAMPLE, SAMPLE_RATE, WAV_HEADER_BYTES } from './decodeAudio.js';

export const FRAMES_PER_SEC = 100;

export const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SEC;
const BYTES_PER_FRAME = SAMPLES_PER_FRAME * BYTES_PER_SAMPLE;
const FRAMES_PER_READ = 10 * FRAMES_PER_SEC;
const HIGH_BAND_CUTOFF_HZ = 5200;
const HIGH_PASS_KERNEL = createHighPassKernel(HIGH_BAND_CUTOFF_HZ, 41);
/** The high band's power needs only an estimate, so the filter is evaluated at every 12th sample. */
const HIGH_BAND_STRIDE = 12;

/** Mean squared sample values, with one element per 10 ms frame. */
export interface FramePowers {
  /** Power of the first difference of the signal, which suppresses hum and rumble. */
  speech: Float32Array;
  /** Power above the telephone band. */
  highBand: Float32Array;
}

/** Reads a file from `decodeAudio` in blocks, so memory use does not depend on the sample count. */
export async function measureFrames(wavPath: string): Promise<FramePowers> {
  const file = await open(wavPath);
  try {
    const frameCount = Math.floor(((await file.stat()).size - WAV_HEADER_BYTES) / BYTES_PER_FRAME);
    const powers = { speech: new Float32Array(frameCount), highBand: new Float32Array(frameCount) };
    const block = new Int16Array(FRAMES_PER_READ * SAMPLES_PER_FRAME);
    for (let frame = 0; frame < frameCount; frame++) {
      const offset = (frame % FRAMES_PER_READ) * SAMPLES_PER_FRAME;
      if (offset === 0) {
        await file.read(block, 0, block.byteLength, WAV_HEADER_BYTES + frame * BYTES_PER_FRAME);
      }
      powers.speech[frame] = measureDifferencePower(block, offset);
      powers.highBand[frame] = measureHighBandPower(block, offset);
    }
    return powers;
  } finally {
    await file.close();
  }
}

function measureDifferencePower(samples: Int16Array, frameOffset: number): number {
  let sum = 0;
  for (let index = frameOffset + 1; index < frameOffset + SAMPLES_PER_FRAME; index++) {
    sum += (samples[index]! - samples[index - 1]!) ** 2;
  }
  return sum / (SAMPLES_PER_FRAME - 1);
}

function measureHighBandPower(samples: Int16Array, frameOffset: number): number {
  const lastStart = frameOffset + SAMPLES_PER_FRAME - HIGH_PASS_KERNEL.length;
  let sum = 0;
  let outputCount = 0;
  for (let start = frameOffset; start <= lastStart; start += HIGH_BAND_STRIDE) {
    let output = 0;
    for (let tap = 0; tap < HIGH_PASS_KERNEL.length; tap++) {
      output += HIGH_PASS_KERNEL[tap]! * samples[start + tap]!;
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
