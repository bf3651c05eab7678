import { memoize } from '../memoize.js';

/**
 * A phrase list is a comma-separated list of regular expressions over normalized text: lower case,
 * one space between tokens, no punctuation, contractions expanded and numbers as digits.
 */
export function joinPhrases(phraseList: string): string {
  return `(?:${phraseList.trim().split(/,\s+/).join('|')})`;
}

/** Matches any phrase of `phraseList` as whole tokens, anywhere in the text. */
export function compilePhrases(phraseList: string): RegExp {
  return new RegExp(`(?<![^ ])${joinPhrases(phraseList)}(?![^ ])`);
}

/** Matches any phrase of `phraseList` at the start of the text. */
export function compilePrefixes(phraseList: string): RegExp {
  return new RegExp(`^${joinPhrases(phraseList)}(?![^ ])`);
}

/** Matches any phrase of `phraseList` at the end of the text. */
export function compileSuffixes(phraseList: string): RegExp {
  return new RegExp(`(?<![^ ])${joinPhrases(phraseList)}$`);
}

export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(wordList.trim().split(/\s+/));
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface PhraseMatch extends Span {
  text: string;
  groups: Partial<Record<string, string>>;
}

function countTokens(text: string): number {
  return text.split(' ').filter((token) => token !== '').length;
}

const getGlobalPattern = memoize((pattern: RegExp) => new RegExp(pattern, 'g'));

/** Returns each non-overlapping match of `pattern` in normalized `text`, with its token span. */
export function findMatches(text: string, pattern: RegExp): PhraseMatch[] {
  const globalPattern = getGlobalPattern(pattern);
  // Most texts have no match, and `matchAll` copies the pattern.
  if (text.search(globalPattern) < 0) return [];
  return [...text.matchAll(globalPattern)].map((match) => {
    const start = countTokens(text.slice(0, match.index));
    return {
      start,
      end: start + countTokens(match[0]),
      text: match[0],
      groups: match.groups ?? {},
    };
  });
}

export function hasOverlap(left: Span, right: Span): boolean {
  return left.start < right.end && right.start < left.end;
}
