import type { ParentLevel, Trie, TrieLevel } from './trieFile.js';

export interface LanguageModel {
  wordIds: Map<string, number>;
  /** The natural logarithm of the probability of the third word after the first and the second. */
  getLogProbability(firstId: number, secondId: number, thirdId: number): number;
}

export function createLanguageModel({ words, unigrams, bigrams, trigrams }: Trie): LanguageModel {
  return {
    wordIds: new Map(words.map((word, id) => [word, id])),
    getLogProbability(firstId, secondId, thirdId) {
      const bigram = findChild(unigrams, thirdId, bigrams, secondId);
      const trigram =
        bigram === undefined ? undefined : findChild(bigrams, bigram, trigrams, firstId);
      if (trigram !== undefined) return trigrams.getLogProbability(trigram);

      const history = findChild(unigrams, secondId, bigrams, firstId);
      const logBackoff = history === undefined ? 0 : bigrams.getLogBackoff(history);
      return bigram === undefined
        ? logBackoff + unigrams.getLogBackoff(secondId) + unigrams.getLogProbability(thirdId)
        : logBackoff + bigrams.getLogProbability(bigram);
    },
  };
}

/** A binary search for the index of the n-gram that extends the parent by `wordId`. */
function findChild(parents: ParentLevel, parentIndex: number, children: TrieLevel, wordId: number) {
  let start = parents.getFirstChild(parentIndex);
  let end = parents.getFirstChild(parentIndex + 1);
  while (start < end) {
    const middle = (start + end) >>> 1;
    const difference = children.getWordId(middle) - wordId;
    if (difference === 0) return middle;
    if (difference < 0) start = middle + 1;
    else end = middle;
  }
  return undefined;
}
