import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import pLimit from 'p-limit';
import { generateBusinessText } from '../language/trainingText.js';
import { getRandomBetween } from '../random.js';
import { decodeSamples, writeSamples, type TrainingUtterance } from './utterances.js';

/** flite's `rms` is left out, so that tests and measurements have a voice that is new to the model. */
const VOICES = ['slt', 'awb', 'kal16'];
const VARIANT_COUNT = 2;

/**
 * Speaks the language model's phrases into `outputDirectory`. The recorded corpus has fewer than
 * 600 different words, and no weekday or month; these phrases supply the missing triphones.
 */
export function synthesizeUtterances(
  vocabulary: Set<string>,
  outputDirectory: string,
): Promise<TrainingUtterance[]> {
  const limit = pLimit(availableParallelism());
  const utterances = generateBusinessText(VARIANT_COUNT)
    .map((sentence) => sentence.split(' '))
    .filter((words) => words.every((word) => vocabulary.has(word)))
    .map((words, index) => {
      const id = `synthesized-${index}`;
      const wavPath = join(outputDirectory, `${id}.wav`);
      const args = [
        ...['-voice', VOICES[index % VOICES.length]!],
        ...['--setf', `duration_stretch=${getRandomBetween(0.8, 1.1)}`],
        // flite reads the "a" of "a m" as an article.
        ...['-t', words.join(' ').replace(/\ba m\b/g, 'A.M.'), '-o', wavPath],
      ];
      return limit(async () => {
        await execa('flite', args);
        writeSamples(outputDirectory, id, decodeSamples(wavPath));
        return { id, words };
      });
    });
  return Promise.all(utterances);
}
