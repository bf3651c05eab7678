import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';

/** The directory is deleted when the current test ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'ringnote-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Encodes an ffmpeg source filter, such as "sine=duration=3", and returns the file's path. */
export async function generateAudio(
  source: string,
  fileName = 'audio.wav',
  outputOptions: string[] = [],
): Promise<string> {
  const path = join(await createTemporaryDirectory(), fileName);
  await execa('ffmpeg', ['-f', 'lavfi', '-i', source, ...outputOptions, path]);
  return path;
}

/** Speaks `sentences` with a pause after each, and returns the path of a WAV file. */
export async function synthesizeSpeech(sentences: string[], sampleRate = 16_000): Promise<string> {
  const directory = await createTemporaryDirectory();
  const paths = sentences.map(() => join(directory, `${randomUUID()}.wav`));
  for (const [index, sentence] of sentences.entries()) {
    await execa('flite', ['-voice', 'rms', '-t', sentence, '-o', paths[index]!]);
  }
  const padFilters = paths.map((_, index) => `[${index}]apad=pad_dur=1[padded${index}];`).join('');
  const labels = paths.map((_, index) => `[padded${index}]`).join('');
  const outputPath = join(directory, 'speech.wav');
  await execa('ffmpeg', [
    ...paths.flatMap((path) => ['-i', path]),
    ...['-filter_complex', `${padFilters}${labels}concat=n=${paths.length}:v=0:a=1`],
    ...['-ar', String(sampleRate), outputPath],
  ]);
  return outputPath;
}
