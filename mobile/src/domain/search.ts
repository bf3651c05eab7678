import Fuse from 'fuse.js';
import { parseDigits } from 'libphonenumber-js';
import { normalizePhoneNumber } from './phoneNumber';
import { splitWords } from './searchText';

/** Bounds the size of the SQL that a pasted paragraph produces. */
const MAX_SEARCH_WORD_COUNT = 8;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_CORRECTION_COUNT = 5;
/** The share of a word's letters that may be wrong. */
const TYPO_THRESHOLD = 0.34;

export interface SearchQuery {
  words: string[];
  /** What to look for in an E.164 number. Empty unless the text is a number or a part of one. */
  numberFragments: string[];
}

function getNumberFragments(text: string, region: string): string[] {
  const numberText = text.normalize('NFKC').replace('(0)', '');
  const digits = parseDigits(numberText);
  if (digits === '' || /\p{L}/u.test(numberText)) return [];
  // E.164 has neither the national prefix 0 nor the international prefix 00.
  const significantDigits = digits.replace(/^0+(?=\d)/, '');
  return [...new Set([significantDigits, normalizePhoneNumber(text, region) ?? digits])];
}

export function parseSearchQuery(text: string, region: string): SearchQuery {
  return {
    words: splitWords(text).slice(0, MAX_SEARCH_WORD_COUNT),
    numberFragments: getNumberFragments(text, region),
  };
}

/** Returns those of `nameWords` that `word` may be the start or a misspelling of, the closest first. */
export function findSpellings(word: string, nameWords: string[]): string[] {
  if (nameWords.some((nameWord) => nameWord.startsWith(word))) return [word];
  if (word.length < MIN_CORRECTED_WORD_LENGTH) return [];

  // Fuse is slow without a JIT. It only gets the words that have nearly all of the letters.
  const letters = [...word];
  const maxTypoCount = word.length * TYPO_THRESHOLD;
  const candidates = [
    ...new Set(nameWords.map((nameWord) => nameWord.slice(0, word.length + 1))),
  ].filter(
    (candidate) => letters.filter((letter) => !candidate.includes(letter)).length <= maxTypoCount,
  );
  const fuse = new Fuse(candidates, { threshold: TYPO_THRESHOLD, isCaseSensitive: true });
  return fuse.search(word, { limit: MAX_CORRECTION_COUNT }).map(({ item }) => item);
}
