import { open } from 'node:fs/promises';
import { BYTES_PER_SAMPLE, SAMPLE_RATE, WAV_HEADER_BYTES } from './decodeAudio.js';

export const FRAMES_PER_SEC = 100;

export const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SEC;
const BYTES_PER_FRAME = SAMPLES_PER_FRAME * BYTES_PER_SAMPLE;
const FRAMES_PER_READ = 10 * FRAMES_PER_SEC;

/**
 * The power of each 10 ms frame's first difference, which suppresses hum and rumble. Reads a file
 * from `decodeAudio` in blocks, so memory use does not depend on the sample count.
 */
export async function measureFrames(wavPath: string): Promise<Float32Array> {
  const file = await open(wavPath);
  try {
    const frameCount = Math.floor(((await file.stat()).size - WAV_HEADER_BYTES) / BYTES_PER_FRAME);
    const powers = new Float32Array(frameCount);
    const block = new Int16Array(FRAMES_PER_READ * SAMPLES_PER_FRAME);
    for (let frame = 0; frame < frameCount; frame++) {
      const offset = (frame % FRAMES_PER_READ) * SAMPLES_PER_FRAME;
      if (offset === 0) {
        await file.read(block, 0, block.byteLength, WAV_HEADER_BYTES + frame * BYTES_PER_FRAME);
      }
      powers[frame] = measureDifferencePower(block, offset);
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
