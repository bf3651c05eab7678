import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readLines } from '../textFiles.js';
import type { SourceUtterance } from './utterances.js';

/** One chapter in four passes through a mobile codec. */
const CODECS = ['amr-nb', 'gsm', ...Array<undefined>(6).fill(undefined)] as const;

/** Lists the utterances of every subset in `corpusDirectory`. */
export function listLibriSpeechUtterances(corpusDirectory: string): SourceUtterance[] {
  return readdirSync(corpusDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.trans.txt'))
    .sort()
    .flatMap((path, chapterIndex) =>
      readLines(join(corpusDirectory, path)).map((line) => {
        const [id = '', ...words] = line.toLowerCase().trim().split(' ');
        const audioPath = join(corpusDirectory, dirname(path), `${id}.flac`);
        return { id, words, audioPath, codec: CODECS[chapterIndex % CODECS.length] };
      }),
    );
}
