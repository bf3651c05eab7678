import { readFile, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { execa, ExecaError } from 'execa';
import { WAV_HEADER_BYTES } from '../../audio/decodeAudio.js';
import type { Utterance } from '../../audio/findUtterances.js';
import { FRAMES_PER_SEC } from '../../audio/measureFrames.js';
import type { TranscriptSegment, TranscriptWord } from '../../types.js';
import { TranscriberUnavailableError } from '../transcriber.js';
import { MODEL_PATHS } from './modelPaths.js';

const TIMEOUT_MS = 2 * 60_000;

const DECODER_OPTIONS = {
  narrowband: `-lw 9 -fwdflatlw 11 -bestpathlw 12 -wip 0.2 -fillprob 0.01 -silprob 0.1 -maxhmmpf 3000 -maxwpf 10 -topn 8`,
  wideband: `-maxhmmpf 3000 -maxwpf 10 -remove_silence no`,
};

/** Utterances of one bandwidth, which one recognizer process decodes. */
export interface Batch {
  bandwidth: Utterance['bandwidth'];
  utterances: Utterance[];
}

export async function recognizeBatch(
  batch: Batch,
  files: { wavPath: string; dictionaryPath: string },
  signal: AbortSignal,
): Promise<TranscriptSegment[]> {
  signal.throwIfAborted();
  const pathPrefix = `${files.wavPath}.${batch.utterances[0]?.startFrame}`;
  const controlLines = batch.utterances.map(
    ({ startFrame, endFrame }, index) =>
      `${basename(files.wavPath, '.wav')} ${startFrame} ${endFrame} ${index}\n`,
  );
  await writeFile(`${pathPrefix}.ctl`, controlLines.join(''));
  try {
    await execa(
      'pocketsphinx_batch',
      [
        ...['-adcin', 'yes', '-adchdr', String(WAV_HEADER_BYTES)],
        ...['-cepdir', dirname(files.wavPath), '-cepext', '.wav'],
        ...['-ctl', `${pathPrefix}.ctl`, '-ctm', `${pathPrefix}.ctm`],
        ...[
          '-hmm',
          batch.bandwidth === 'wideband'
            ? MODEL_PATHS.stockAcousticModel
            : MODEL_PATHS.narrowbandAcousticModel,
        ],
        ...['-lm', MODEL_PATHS.languageModel, '-dict', files.dictionaryPath],
        ...DECODER_OPTIONS[batch.bandwidth].split(' '),
      ],
      // The recognizer's log holds the transcript, so it is discarded.
      { stdio: 'ignore', cancelSignal: signal, timeout: TIMEOUT_MS, killSignal: 'SIGKILL' },
    );
  } catch (error) {
    signal.throwIfAborted();
    if (!(error instanceof ExecaError)) throw error;
    throw new TranscriberUnavailableError(
      `pocketsphinx_batch failed: ${error.code ?? error.signal ?? error.exitCode}`,
    );
  }
  const wordLists = batch.utterances.map((): TranscriptWord[] => []);
  for (const line of (await readFile(`${pathPrefix}.ctm`, 'utf8')).split('\n').filter(Boolean)) {
    const [index, , , , word = '', posterior] = line.split(' ');
    wordLists[Number(index)]?.push({
      text: word.replace(/\(\d+\)$/, ''),
      confidence: Math.min(1, Number(posterior)),
    });
  }
  return batch.utterances
    .map(({ startFrame, endFrame }, index) => {
      const words = wordLists[index] ?? [];
      return {
        text: words.map(({ text }) => text).join(' '),
        words,
        startSec: startFrame / FRAMES_PER_SEC,
        endSec: endFrame / FRAMES_PER_SEC,
      };
    })
    .filter(({ words }) => words.length > 0);
}
