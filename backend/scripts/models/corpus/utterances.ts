import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_RATE } from '../../../src/analysis/audio/decodeAudio.js';

/** Its audio is the file `ID.raw` of the working directory: 16 kHz, 16-bit samples. */
export interface TrainingUtterance {
  id: string;
  words: string[];
}

export function decodeSamples(wavPath: string): Int16Array {
  const output = ['-r', String(SAMPLE_RATE), '-b', '16', '-e', 'signed', '-t', 'raw', '-'];
  const bytes = execFileSync('sox', ['-R', '-V1', wavPath, ...output], { maxBuffer: Infinity });
  return convertToSamples(bytes);
}

export function writeSamples(directory: string, id: string, samples: Int16Array): void {
  writeFileSync(join(directory, `${id}.raw`), samples);
}

export function readSamples(directory: string, id: string): Int16Array {
  return convertToSamples(readFileSync(join(directory, `${id}.raw`)));
}

function convertToSamples(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes).buffer);
}
