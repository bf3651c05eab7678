import { getHeadword } from '../textFiles.js';
import type { PhoneDefinition } from './sphinxFiles.js';

/** The phone at `index` of a word's `phones`, between the phones `left` and `right`. */
interface Triphone {
  phones: string[];
  index: number;
  left: string;
  right: string;
}

export interface Lexicon {
  silenceSenones: number[];
  getPronunciations(word: string): string[][];
  getSenones(triphone: Triphone): number[];
}

const WORD_POSITIONS = ['i', 'b', 'e', 's'];

export function createLexicon(dictionaryLines: string[], definitions: PhoneDefinition[]): Lexicon {
  const pronunciationsByWord = new Map<string, string[][]>();
  for (const line of dictionaryLines) {
    const word = getHeadword(line);
    const phones = line.split(' ').slice(1);
    pronunciationsByWord.set(word, [...(pronunciationsByWord.get(word) ?? []), phones]);
  }
  const senonesByName = new Map(definitions.map(({ name, senones }) => [name, senones]));

  return {
    silenceSenones: senonesByName.get('SIL')!,
    getPronunciations: (word) => pronunciationsByWord.get(word) ?? [],
    getSenones(triphone) {
      const { phones, index, left, right } = triphone;
      // Like the decoder, this falls back to another position in the word, then to the base phone.
      const names = [getWordPosition(triphone), ...WORD_POSITIONS].map(
        (position) => `${phones[index]} ${left} ${right} ${position}`,
      );
      return senonesByName.get(names.find((name) => senonesByName.has(name)) ?? phones[index]!)!;
    },
  };
}

function getWordPosition({ phones, index }: Triphone): string {
  if (phones.length === 1) return 's';
  if (index === 0) return 'b';
  return index === phones.length - 1 ? 'e' : 'i';
}
