import { readFileSync } from 'node:fs';
import type { NgramModel } from './ngramModel.js';

const MAGIC = 'Trie Language Model';
const LOG_BASE = 1.0001;
const QUANTIZATION_BITS = 16;
const UNIGRAM_BYTES = 12;

/**
 * Reads a trigram model in sphinxbase's binary trie format (lm_trie.c). `sphinx_lm_convert` cannot
 * export the stock model, whose header counts more bigrams than the file stores.
 *
 * The trie is keyed by the last word first: a unigram points to the bigrams that end in it, and a
 * bigram to the trigrams that end in it. A node's children end where the next node's begin.
 */
export function readTrieModel(path: string): NgramModel {
  const file = readFileSync(path);
  if (file.toString('ascii', 0, MAGIC.length) !== MAGIC || file[MAGIC.length] !== 3) {
    throw new Error(`${path} is not a binary trigram model`);
  }
  let position = MAGIC.length + 1;
  const readSection = (byteCount: number) => file.subarray(position, (position += byteCount));
  const readInteger = () => readSection(4).readUInt32LE();
  const readQuantizationTable = () => {
    const table = readSection(4 * 2 ** QUANTIZATION_BITS);
    return (bin: number) => LOG_BASE ** table.readFloatLE(4 * bin);
  };
  /** Returns a reader of the fields of a bit-packed array with one sentinel record. */
  const readRecords = (recordCount: number, fieldBits: number[]) => {
    const sumBits = (bits: number[]) => bits.reduce((sum, value) => sum + value, 0);
    const recordBits = sumBits(fieldBits);
    const records = readSection(Math.ceil(((recordCount + 1) * recordBits) / 8) + 8);
    return (recordIndex: number) =>
      fieldBits.map((bits, fieldIndex) => {
        const offset = recordIndex * recordBits + sumBits(fieldBits.slice(0, fieldIndex));
        return (records.readUInt32LE(offset >>> 3) >>> (offset & 7)) & (2 ** bits - 1);
      });
  };

  const [unigramCount, bigramCount, trigramCount] = [readInteger(), readInteger(), readInteger()];
  readInteger(); // Quantization type, unused.
  const decodeBigramProbability = readQuantizationTable();
  const decodeBigramBackoff = readQuantizationTable();
  const decodeTrigramProbability = readQuantizationTable();
  const unigrams = readSection((unigramCount + 1) * UNIGRAM_BYTES);
  const wordBits = countBits(unigramCount);
  const readBigram = readRecords(bigramCount, [
    wordBits,
    QUANTIZATION_BITS,
    QUANTIZATION_BITS,
    countBits(trigramCount),
  ]);
  const readTrigram = readRecords(trigramCount, [wordBits, QUANTIZATION_BITS]);
  const words = readSection(readInteger()).toString('utf8').split('\0');

  const model: NgramModel = new Map();
  const getFirstBigram = (wordId: number) => unigrams.readUInt32LE(wordId * UNIGRAM_BYTES + 8);
  for (let wordId = 0; wordId < unigramCount; wordId++) {
    model.set(words[wordId]!, {
      probability: LOG_BASE ** unigrams.readFloatLE(wordId * UNIGRAM_BYTES),
      backoffWeight: LOG_BASE ** unigrams.readFloatLE(wordId * UNIGRAM_BYTES + 4),
    });
    for (let index = getFirstBigram(wordId); index < getFirstBigram(wordId + 1); index++) {
      const [previousWordId, backoffBin, probabilityBin, firstTrigram] = readBigram(index);
      const [, , , endTrigram] = readBigram(index + 1);
      const bigram = [words[previousWordId!], words[wordId]].join(' ');
      model.set(bigram, {
        probability: decodeBigramProbability(probabilityBin!),
        backoffWeight: decodeBigramBackoff(backoffBin!),
      });
      for (let trigramIndex = firstTrigram!; trigramIndex < endTrigram!; trigramIndex++) {
        const [firstWordId, bin] = readTrigram(trigramIndex);
        model.set([words[firstWordId!], bigram].join(' '), {
          probability: decodeTrigramProbability(bin!),
          backoffWeight: 1,
        });
      }
    }
  }
  return model;
}

function countBits(maxValue: number): number {
  return 32 - Math.clz32(maxValue);
}
