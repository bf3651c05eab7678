import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { execa, ExecaError } from 'execa';
import type { Bandwidth, Utterance } from '../../audio/findUtterances.js';
import type { TranscriptWord } from '../../types.js';
import { TranscriberUnavailableError } from '../transcriber.js';
import { prepareAudioInput, prepareScoreInput } from './decoderInput.js';
import { DECODER_OPTIONS, type DecoderOptions } from './decoderOptions.js';
import { parseLattice, sumPosteriors } from './lattice.js';

const TIMEOUT_MS = 2 * 60_000;

/** The utterances that one recognizer process decodes. */
export interface Batch {
  bandwidth: Bandwidth;
  utterances: Utterance[];
}

export interface RecognizedUtterance extends Utterance {
  words: TranscriptWord[];
}

interface CtmEntry {
  utteranceIndex: number;
  word: string;
  midpointSec: number;
}

/** Writes its own files beside `wavPath`. */
export async function recognizeBatch(
  { bandwidth, utterances }: Batch,
  { wavPath, dictionaryPath }: { wavPath: string; dictionaryPath: string },
  signal: AbortSignal,
): Promise<RecognizedUtterance[]> {
  const batchDirectory = await mkdtemp(join(dirname(wavPath), 'batch-'));
  const controlPath = join(batchDirectory, 'utterances.ctl');
  const ctmPath = join(batchDirectory, 'words.ctm');
  const input =
    bandwidth === 'narrowband'
      ? await prepareScoreInput(wavPath, utterances, batchDirectory, signal)
      : prepareAudioInput(wavPath, utterances);
  await writeFile(controlPath, input.controlLines.map((line) => `${line}\n`).join(''));

  await runRecognizer(
    {
      ...DECODER_OPTIONS[bandwidth],
      ...input.options,
      dict: dictionaryPath,
      ctl: controlPath,
      ctm: ctmPath,
      outlatdir: batchDirectory,
      outlatfmt: 'htk',
    },
    signal,
  );

  const entries = parseCtm(await readFile(ctmPath, 'utf8'));
  const results = await Promise.all(
    utterances.map(async (utterance, index) => {
      const ownEntries = entries.filter(({ utteranceIndex }) => utteranceIndex === index);
      const words = await scoreWords(ownEntries, join(batchDirectory, `${index}.lat`));
      return { ...utterance, words };
    }),
  );
  await rm(batchDirectory, { recursive: true });
  return results;
}

async function runRecognizer(options: DecoderOptions, signal: AbortSignal) {
  signal.throwIfAborted();
  const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
  try {
    await execa('pocketsphinx_batch', args, {
      // The recognizer's log contains the transcript.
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

/** A line is "utterance channel start duration word posterior"; "(2)" marks a pronunciation. */
function parseCtm(text: string): CtmEntry[] {
  return text
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => {
      const [utteranceIndex, , startSec, durationSec, word = ''] = line.split(' ');
      return {
        utteranceIndex: Number(utteranceIndex),
        word: word.replace(/\(\d+\)$/, ''),
        midpointSec: Number(startSec) + Number(durationSec) / 2,
      };
    });
}

async function scoreWords(entries: CtmEntry[], latticePath: string): Promise<TranscriptWord[]> {
  // An utterance without words can lack a lattice.
  if (entries.length === 0) return [];
  const arcs = parseLattice(await readFile(latticePath, 'utf8'));
  return entries.map(({ word, midpointSec }) => ({
    text: word,
    // Rounding in the lattice can take the sum slightly above 1.
    confidence: Math.min(1, sumPosteriors(arcs, word, midpointSec)),
  }));
}
