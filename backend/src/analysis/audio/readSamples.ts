import { open } from 'node:fs/promises';
import { BYTES_PER_SAMPLE, WAV_HEADER_BYTES } from './decodeAudio.js';
import type { FrameRange } from './findUtterances.js';
import { SAMPLES_PER_FRAME } from './measureFrames.js';

/** Reads part of a file from `decodeAudio`. */
export async function readSamples(
  wavPath: string,
  { startFrame, endFrame }: FrameRange,
): Promise<Int16Array> {
  const samples = new Int16Array((endFrame - startFrame) * SAMPLES_PER_FRAME);
  const position = WAV_HEADER_BYTES + startFrame * SAMPLES_PER_FRAME * BYTES_PER_SAMPLE;
  const file = await open(wavPath);
  try {
    await file.read(samples, 0, samples.byteLength, position);
    return samples;
  } finally {
    await file.close();
  }
}
