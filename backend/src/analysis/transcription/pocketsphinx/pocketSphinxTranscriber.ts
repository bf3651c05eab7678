import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { decodeAudio } from '../../audio/decodeAudio.js';
import { findUtterances } from '../../audio/findUtterances.js';
import { FRAMES_PER_SEC, measureFrames } from '../../audio/measureFrames.js';
import type { TranscriptSegment } from '../../types.js';
import type { Transcriber } from '../transcriber.js';
import { getNameWordsByToken, writeCallDictionary } from './contactName.js';
import { groupIntoBatches } from './groupIntoBatches.js';
import { createProcessPool } from './processPool.js';
import type { RecognizedUtterance } from './recognizeBatch.js';

/** The built-in recognizer. All of its calls together run at most `processCount` decoders. */
export function createPocketSphinxTranscriber(processCount = availableParallelism()): Transcriber {
  const pool = createProcessPool(processCount);
  return {
    async transcribe({ audioPath, workingDirectory, contactName, signal }) {
      const wavPath = join(workingDirectory, 'decoded.wav');
      await decodeAudio(audioPath, wavPath, signal);
      const utterances = findUtterances(await measureFrames(wavPath));
      if (utterances.length === 0) return [];

      const dictionaryPath = join(workingDirectory, 'call.dict');
      const nameWordsByToken = getNameWordsByToken(contactName);
      await writeCallDictionary(dictionaryPath, nameWordsByToken);

      // Loaded on first use, because the models take memory that an idle server need not hold.
      const { recognizeBatch } = await import('./recognizeBatch.js');
      const results = await pool.map(
        groupIntoBatches(utterances),
        (batch, batchSignal) => recognizeBatch(batch, { wavPath, dictionaryPath }, batchSignal),
        signal,
      );
      return results
        .flat()
        .filter(({ words }) => words.length > 0)
        .map((utterance) => convertToSegment(utterance, nameWordsByToken));
    },
  };
}

function convertToSegment(
  utterance: RecognizedUtterance,
  nameWordsByToken: Map<string, string>,
): TranscriptSegment {
  const words = utterance.words.map((word) => ({
    ...word,
    text: nameWordsByToken.get(word.text) ?? word.text,
  }));
  return {
    text: words.map(({ text }) => text).join(' '),
    words,
    startSec: utterance.startFrame / FRAMES_PER_SEC,
    endSec: utterance.endFrame / FRAMES_PER_SEC,
  };
}
