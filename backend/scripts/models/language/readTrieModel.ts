import { readFileSync } from 'node:fs';
import {
  parseTrie,
  type ParentLevel,
  type TrieLevel,
} from '../../../src/analysis/transcription/pocketsphinx/trieFile.js';
import type { NgramModel } from './ngramModel.js';

/**
 * Lists the n-grams of a binary trigram model. `sphinx_lm_convert` cannot export the stock model,
 * whose header counts more bigrams than the file stores.
 */
export function readTrieModel(path: string): NgramModel {
  const { words, unigrams, bigrams, trigrams } = parseTrie(readFileSync(path));
  const model: NgramModel = new Map();
  const addNgram = (level: TrieLevel, index: number, laterWords: string[], logBackoff = 0) => {
    const ngramWords = [words[level.getWordId(index)]!, ...laterWords];
    model.set(ngramWords.join(' '), {
      probability: Math.exp(level.getLogProbability(index)),
      backoffWeight: Math.exp(logBackoff),
    });
    return ngramWords;
  };

  for (const unigram of words.keys()) {
    const lastWord = addNgram(unigrams, unigram, [], unigrams.getLogBackoff(unigram));
    for (const bigram of listChildren(unigrams, unigram)) {
      const lastWords = addNgram(bigrams, bigram, lastWord, bigrams.getLogBackoff(bigram));
      for (const trigram of listChildren(bigrams, bigram)) addNgram(trigrams, trigram, lastWords);
    }
  }
  return model;
}

function listChildren(level: ParentLevel, index: number): number[] {
  const firstChild = level.getFirstChild(index);
  const length = level.getFirstChild(index + 1) - firstChild;
  return Array.from({ length }, (_, offset) => firstChild + offset);
}
