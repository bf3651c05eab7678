import { join, parse } from 'node:path';
import { WAV_HEADER_BYTES } from '../../audio/decodeAudio.js';
import type { FrameRange } from '../../audio/findUtterances.js';
import type { DecoderOptions } from './decoderOptions.js';

/** Tells the recognizer where its utterances are. Each is named by its index. */
export interface DecoderInput {
  controlLines: string[];
  options: DecoderOptions;
}

/** The recognizer reads the samples, and scores them with the stock acoustic model. */
export function prepareAudioInput(wavPath: string, utterances: FrameRange[]): DecoderInput {
  const { dir, name, ext } = parse(wavPath);
  return {
    controlLines: utterances.map(
      ({ startFrame, endFrame }, index) => `${name} ${startFrame} ${endFrame} ${index}`,
    ),
    options: { adcin: 'yes', adchdr: WAV_HEADER_BYTES, cepdir: dir, cepext: ext },
  };
}

/** The telephone model writes its scores to `directory`, and the recognizer only searches them. */
export async function prepareScoreInput(
  wavPath: string,
  utterances: FrameRange[],
  directory: string,
  signal: AbortSignal,
): Promise<DecoderInput> {
  // Loaded on first use, because a process that recognizes no telephone speech need not hold it.
  const { writeSenoneScores } = await import('../telephoneModel/writeSenoneScores.js');
  await writeSenoneScores(
    wavPath,
    utterances.map((range, index) => ({ ...range, scorePath: join(directory, `${index}.sen`) })),
    signal,
  );
  return {
    controlLines: utterances.map((_, index) => String(index)),
    // The phone lookahead seeks back in the score file, after which frames are read twice.
    options: { senin: 'yes', cepdir: directory, cepext: '.sen', pl_window: 0 },
  };
}
