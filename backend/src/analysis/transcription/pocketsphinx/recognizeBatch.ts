import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { execa, ExecaError } from 'execa';
import type { FrameRange } from '../../audio/findUtterances.js';
import type { TranscriptWord } from '../../types.js';
import { writeSenoneScores } from '../telephoneModel/writeSenoneScores.js';
import { TranscriberUnavailableError } from '../transcriber.js';
import { DECODER_OPTIONS, type DecoderOptions } from './decoderOptions.js';
import { createLanguageModel } from './languageModel.js';
import { parseLattice } from './lattice.js';
import { MODEL_PATHS } from './modelPaths.js';
import { rescoreLattice } from './rescoreLattice.js';
import { parseTrie } from './trieFile.js';

const TIMEOUT_MS = 2 * 60_000;

const languageModel = createLanguageModel(parseTrie(await readFile(MODEL_PATHS.languageModel)));

export interface RecognizedUtterance extends FrameRange {
  words: TranscriptWord[];
}

/** Recognizes `utterances` with one decoder process. Writes its own files beside `wavPath`. */
export async function recognizeBatch(
  utterances: FrameRange[],
  { wavPath, dictionaryPath }: { wavPath: string; dictionaryPath: string },
  signal: AbortSignal,
): Promise<RecognizedUtterance[]> {
  // Each utterance's files are named by its index.
  const batchDirectory = await mkdtemp(join(dirname(wavPath), 'batch-'));
  const getPath = (fileName: string) => join(batchDirectory, fileName);
  await writeSenoneScores(
    wavPath,
    utterances.map((range, index) => ({ ...range, scorePath: getPath(`${index}.sen`) })),
    signal,
  );
  const controlPath = getPath('utterances.ctl');
  await writeFile(controlPath, utterances.map((_, index) => `${index}\n`).join(''));

  await runDecoder(
    {
      ...DECODER_OPTIONS,
      dict: dictionaryPath,
      ctl: controlPath,
      cepdir: batchDirectory,
      cepext: '.sen',
      outlatdir: batchDirectory,
    },
    signal,
  );

  const fileNames = await readdir(batchDirectory);
  const results: RecognizedUtterance[] = [];
  for (const [index, utterance] of utterances.entries()) {
    // An utterance without words can lack a lattice.
    if (!fileNames.includes(`${index}.lat`)) continue;
    const lattice = parseLattice(await readFile(getPath(`${index}.lat`), 'utf8'));
    results.push({ ...utterance, words: rescoreLattice(lattice, languageModel) });
  }
  await rm(batchDirectory, { recursive: true });
  return results;
}

async function runDecoder(options: DecoderOptions, signal: AbortSignal) {
  signal.throwIfAborted();
  const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
  try {
    await execa('pocketsphinx_batch', args, {
      // The decoder's log contains the transcript.
      stdio: 'ignore',
      cancelSignal: signal,
      timeout: TIMEOUT_MS,
      killSignal: 'SIGKILL',
    });
  } catch (error) {
    signal.throwIfAborted();
    if (!(error instanceof ExecaError)) throw error;
    const reason = error.code ?? error.signal ?? `exit status ${error.exitCode}`;
    throw new TranscriberUnavailableError(`pocketsphinx_batch failed: ${reason}`);
  }
}
