// Each utterance's power spectra are kept in a file, since all of them take over 8 GB.
import { execFileSync } from 'node:child_process';
import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_RATE } from '../../../src/analysis/audio/decodeAudio.js';
import {
  BIN_COUNT,
  computeSpectra,
} from '../../../src/analysis/transcription/telephoneModel/bandPowers.js';
import type { PreparedUtterance, SourceUtterance } from './utterances.js';

const RAW_FORMAT = ['-t', 's16', '-r', String(SAMPLE_RATE), '-c', '1'];

/** Returns 16-bit samples at the server's sample rate. */
export function decodeUtterance({ audioPath, interval, codec }: SourceUtterance): Buffer {
  const runSox = (args: string[], input?: Buffer) =>
    execFileSync('sox', ['-R', '-V1', ...args], { input, maxBuffer: Infinity });
  const trim = interval ? ['trim', String(interval.startSec), String(interval.durationSec)] : [];
  if (!codec) return runSox([audioPath, ...RAW_FORMAT, '-', ...trim]);
  const encoded = runSox([audioPath, '-t', codec, '-r', '8000', '-', ...trim]);
  return runSox(['-t', codec, '-', ...RAW_FORMAT, '-'], encoded);
}

export function writeSpectra({
  utterance,
  directory,
}: {
  utterance: SourceUtterance;
  directory: string;
}): PreparedUtterance {
  const spectra = computeSpectra(new Int16Array(new Uint8Array(decodeUtterance(utterance)).buffer));
  const spectraPath = join(directory, `${utterance.id}.spectra`);
  writeFileSync(spectraPath, spectra);
  return { ...utterance, spectraPath, frameCount: spectra.length / BIN_COUNT };
}

export function readSpectra(path: string, startFrame: number, frameCount: number): Float32Array {
  const spectra = new Float32Array(frameCount * BIN_COUNT);
  const file = openSync(path, 'r');
  readSync(file, spectra, { position: startFrame * BIN_COUNT * spectra.BYTES_PER_ELEMENT });
  closeSync(file);
  return spectra;
}
