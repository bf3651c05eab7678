import { basename, join } from 'node:path';
import { readLines } from '../textFiles.js';
import type { SourceUtterance } from './utterances.js';

/** Lists CMU's AN4 corpus, in which people say letters, numbers and dates. */
export function listAn4Utterances(corpusDirectory: string): SourceUtterance[] {
  return ['an4_train', 'an4_test'].flatMap((subset) => {
    const transcripts = readLines(join(corpusDirectory, 'etc', `${subset}.transcription`));
    return readLines(join(corpusDirectory, 'etc', `${subset}.fileids`)).map((path, index) => ({
      id: basename(path),
      // A line is "<s> WORDS </s> (ID)".
      words: transcripts[index]!.toLowerCase()
        .split(' ')
        .filter((word) => /^[a-z]/.test(word)),
      audioPath: join(corpusDirectory, 'wav', `${path}.wav`),
    }));
  });
}
