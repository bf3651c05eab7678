import { readFileSync, writeFileSync } from 'node:fs';

/** Skips blank lines and `#` comments. */
export function readLines(path: string | URL): string[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'));
}

/** "read(2) R IY D" has the headword "read". */
export function getHeadword(dictionaryLine: string): string {
  return dictionaryLine.split(/[( ]/)[0]!;
}

export function writeDictionary(
  path: string,
  dictionaryLines: string[],
  vocabulary: Set<string>,
): void {
  const lines = dictionaryLines.filter((line) => vocabulary.has(getHeadword(line)));
  writeFileSync(path, `${lines.join('\n')}\n`);
}
