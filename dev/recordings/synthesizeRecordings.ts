// Writes the audio file of each sample call. Needs flite and ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sampleCalls, type SampleCall } from './sampleCalls';

const MEMBER_VOICE = 'rms';
const CONTACT_VOICE = 'slt';
const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const MIN_PAUSE_SEC = 0.3;

sampleCalls.forEach(synthesizeCall);

function synthesizeCall({ fileName, direction, durationSec, script }: SampleCall) {
  const turns = script.map((text, index) => {
    const isMemberSpeaking = (index % 2 === 0) === (direction === 'incoming');
    return synthesizeTurn(text, isMemberSpeaking ? MEMBER_VOICE : CONTACT_VOICE);
  });

  const speechSec = Buffer.concat(turns).length / BYTES_PER_SAMPLE / SAMPLE_RATE;
  const pauseSec = (durationSec - speechSec) / turns.length;
  if (pauseSec < MIN_PAUSE_SEC) {
    throw new Error(`durationSec of ${fileName} is too short for ${speechSec} s of speech`);
  }
  const pause = Buffer.alloc(Math.round(pauseSec * SAMPLE_RATE) * BYTES_PER_SAMPLE);

  execFileSync(
    'ffmpeg',
    [
      ...['-loglevel', 'error', '-y', '-f', 's16le', '-ar', String(SAMPLE_RATE), '-i', '-'],
      ...['-b:a', '32k', '-bitexact', fileURLToPath(new URL(fileName, import.meta.url))],
    ],
    { input: Buffer.concat(turns.flatMap((turn) => [turn, pause])) },
  );
  console.log(`${fileName}: ${durationSec} s, with pauses of ${pauseSec.toFixed(2)} s`);
}

/** Returns 16-bit mono samples. */
function synthesizeTurn(text: string, voice: string): Buffer {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'ringnote-recordings-'));
  const wavPath = join(workingDirectory, 'turn.wav');
  try {
    // flite reads only ASCII.
    execFileSync('flite', ['-voice', voice, '-t', text.replaceAll('é', 'e'), '-o', wavPath]);
    return readFileSync(wavPath).subarray(WAV_HEADER_BYTES);
  } finally {
    rmSync(workingDirectory, { recursive: true });
  }
}
