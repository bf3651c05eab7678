import { basename, join } from 'node:path';
import { readLines } from '../textFiles.js';
import type { SourceUtterance } from './utterances.js';

/** Lists the validated clips in the `en` directory of a Mozilla Common Voice release. */
export function listCommonVoiceUtterances(languageDirectory: string): SourceUtterance[] {
  const [columns = [], ...rows] = readLines(join(languageDirectory, 'validated.tsv')).map((line) =>
    line.split('\t'),
  );
  return rows.map((row) => {
    const fileName = row[columns.indexOf('path')]!;
    const sentence = row[columns.indexOf('sentence')]!.toLowerCase().replaceAll('’', "'");
    return {
      id: basename(fileName, '.mp3'),
      words: sentence.match(/[\p{L}\d]+('\p{L}+)?/gu) ?? [],
      audioPath: join(languageDirectory, 'clips', fileName),
    };
  });
}
