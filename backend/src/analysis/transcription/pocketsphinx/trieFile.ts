// sphinxbase's binary trigram format (lm_trie.c). The trie is keyed by the last word first: a unigram
// points to the bigrams that end in it, and a bigram to the trigrams that end in it. A node's
// children are sorted by word ID, and end where the next node's begin.

const MAGIC = 'Trie Language Model';
const NATS_PER_UNIT = Math.log(1.0001);
const QUANTIZATION_BITS = 16;
const UNIGRAM_BYTES = 12;

/** The n-grams of one order, by their index. Logarithms are natural. */
export interface TrieLevel {
  /** The n-gram's first word, which its parent lacks. */
  getWordId(index: number): number;
  getLogProbability(index: number): number;
}

export interface ParentLevel extends TrieLevel {
  getLogBackoff(index: number): number;
  getFirstChild(index: number): number;
}

export interface Trie {
  /** Indexed by word ID, which is also the index of the unigram. */
  words: string[];
  unigrams: ParentLevel;
  bigrams: ParentLevel;
  trigrams: TrieLevel;
}

/** Reads values from `file` on demand, so a model takes no more memory than its file. */
export function parseTrie(file: Buffer): Trie {
  if (file.toString('ascii', 0, MAGIC.length) !== MAGIC || file[MAGIC.length] !== 3) {
    throw new Error('The file is not a binary trigram model');
  }
  let position = MAGIC.length + 1;
  const readSection = (byteCount: number) => file.subarray(position, (position += byteCount));
  const readInteger = () => readSection(4).readUInt32LE();
  const readQuantizationTable = () => {
    const table = readSection(4 * 2 ** QUANTIZATION_BITS);
    return (bin: number) => NATS_PER_UNIT * table.readFloatLE(4 * bin);
  };
  /** Returns a reader for each field of a bit-packed array with one sentinel record. */
  const readRecords = (recordCount: number, fieldBits: number[]) => {
    const sumBits = (bits: number[]) => bits.reduce((sum, value) => sum + value, 0);
    const recordBits = sumBits(fieldBits);
    const records = readSection(Math.ceil(((recordCount + 1) * recordBits) / 8) + 8);
    return fieldBits.map((bits, fieldIndex) => {
      const fieldOffset = sumBits(fieldBits.slice(0, fieldIndex));
      return (recordIndex: number) => {
        const offset = recordIndex * recordBits + fieldOffset;
        return (records.readUInt32LE(offset >>> 3) >>> (offset & 7)) & ((1 << bits) - 1);
      };
    });
  };

  const [unigramCount, bigramCount, trigramCount] = [readInteger(), readInteger(), readInteger()];
  readInteger(); // Quantization type, unused.
  const decodeBigramProbability = readQuantizationTable();
  const decodeBigramBackoff = readQuantizationTable();
  const decodeTrigramProbability = readQuantizationTable();
  const unigrams = readSection((unigramCount + 1) * UNIGRAM_BYTES);
  const wordBits = countBits(unigramCount);
  const [getBigramWord, getBackoffBin, getBigramBin, getFirstTrigram] = readRecords(bigramCount, [
    wordBits,
    QUANTIZATION_BITS,
    QUANTIZATION_BITS,
    countBits(trigramCount),
  ]);
  const [getTrigramWord, getTrigramBin] = readRecords(trigramCount, [wordBits, QUANTIZATION_BITS]);

  return {
    words: readSection(readInteger()).toString('utf8').split('\0', unigramCount),
    unigrams: {
      getWordId: (index) => index,
      getLogProbability: (index) => NATS_PER_UNIT * unigrams.readFloatLE(index * UNIGRAM_BYTES),
      getLogBackoff: (index) => NATS_PER_UNIT * unigrams.readFloatLE(index * UNIGRAM_BYTES + 4),
      getFirstChild: (index) => unigrams.readUInt32LE(index * UNIGRAM_BYTES + 8),
    },
    bigrams: {
      getWordId: getBigramWord!,
      getLogProbability: (index) => decodeBigramProbability(getBigramBin!(index)),
      getLogBackoff: (index) => decodeBigramBackoff(getBackoffBin!(index)),
      getFirstChild: getFirstTrigram!,
    },
    trigrams: {
      getWordId: getTrigramWord!,
      getLogProbability: (index) => decodeTrigramProbability(getTrigramBin!(index)),
    },
  };
}

function countBits(maxValue: number): number {
  return 32 - Math.clz32(maxValue);
}
