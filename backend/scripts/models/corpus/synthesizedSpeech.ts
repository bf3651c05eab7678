import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import pLimit from 'p-limit';
import { CONTACT_NAME_TOKENS } from '../../../src/analysis/transcription/pocketsphinx/contactName.js';
import { generateBusinessText } from '../language/trainingText.js';
import { getRandomBetween } from '../random.js';
import type { SourceUtterance } from './utterances.js';

/** flite's `rms` is left out, so that tests and measurements have a voice that is new to the model. */
const VOICES = ['slt', 'awb', 'kal16'];
const VARIANT_COUNT = 2;

/** Speaks the language model's phrases into `outputDirectory`, since the corpora have few dates. */
export function synthesizeUtterances(outputDirectory: string): Promise<SourceUtterance[]> {
  const limit = pLimit(availableParallelism());
  const utterances = generateBusinessText(VARIANT_COUNT)
    .filter(
      (sentence) => !Object.values(CONTACT_NAME_TOKENS).some((token) => sentence.includes(token)),
    )
    .map((sentence, index) => {
      const id = `synthesized-${index}`;
      const audioPath = join(outputDirectory, `${id}.wav`);
      const args = [
        ...['-voice', VOICES[index % VOICES.length]!],
        ...['--setf', `duration_stretch=${getRandomBetween(0.8, 1.1)}`],
        // flite reads the "a" of "a m" as an article.
        ...['-t', sentence.replace(/\ba m\b/g, 'A.M.'), '-o', audioPath],
      ];
      return limit(async () => {
        await execa('flite', args);
        return { id, words: sentence.split(' '), audioPath };
      });
    });
  return Promise.all(utterances);
}
