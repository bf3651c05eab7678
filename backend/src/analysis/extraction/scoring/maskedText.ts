import type { ClassifiedMention } from '../conversation/mentionRoles.js';
import { indexByClause, type Clause } from '../text/clauses.js';
import type { Span } from '../text/phrases.js';

/** The words of some clauses, with "DAY" for each day, "TIME" for each time and "#" for other numbers. */
export interface MaskedText {
  words: string[];
  /** The range of `words` of each clause, by the clause's index. */
  clauseSpans: Map<number, Span>;
  /** The range of `words` of each turn, by the turn's index. */
  turnSpans: Map<number, Span>;
  /** The index in `words` of each token, by the clause's index. */
  wordIndexes: Map<number, number[]>;
}

/** Returns one word per token, which is empty for the second and later tokens of a day or time. */
function maskTokens({ tokens }: Clause, mentions: ClassifiedMention[]): string[] {
  const words = tokens.map(({ text }) => (/^\d/.test(text) ? '#' : text));
  for (const { day, time } of mentions.filter(({ role }) => role !== 'numeric')) {
    if (day) words.fill('', day.start, day.end)[day.start] = 'DAY';
    if (time) words.fill('', time.start, time.end)[time.start] = 'TIME';
  }
  return words;
}

export function maskText(clauses: Clause[], mentions: ClassifiedMention[]): MaskedText {
  const getMentions = indexByClause(mentions);
  const text: MaskedText = {
    words: [],
    clauseSpans: new Map(),
    turnSpans: new Map(),
    wordIndexes: new Map(),
  };
  for (const clause of clauses) {
    const start = text.words.length;
    const wordIndexes: number[] = [];
    for (const word of maskTokens(clause, getMentions(clause))) {
      if (word !== '') text.words.push(word);
      wordIndexes.push(text.words.length - 1);
    }
    const end = text.words.length;
    text.wordIndexes.set(clause.index, wordIndexes);
    text.clauseSpans.set(clause.index, { start, end });
    text.turnSpans.set(clause.turnIndex, {
      start: text.turnSpans.get(clause.turnIndex)?.start ?? start,
      end,
    });
  }
  return text;
}

export function getTurnWords({ words, turnSpans }: MaskedText, turnIndex: number): string[] {
  const span = turnSpans.get(turnIndex);
  return span ? words.slice(span.start, span.end) : [];
}

/** Returns the words from clause `firstIndex` to clause `lastIndex`, or else to the end. */
export function getClauseWords(
  { words, clauseSpans }: MaskedText,
  firstIndex: number,
  lastIndex = Infinity,
): string[] {
  const first = clauseSpans.get(firstIndex);
  return first ? words.slice(first.start, clauseSpans.get(lastIndex)?.end) : [];
}

/** The words of a turn on each side of a day or time. "^" and "$" mark the turn's start and end. */
export interface Surroundings {
  before: string[];
  after: string[];
}

export function getSurroundings(
  text: MaskedText,
  clause: Clause,
  { start, end }: Span,
  wordCount: number,
): Surroundings {
  const turn = text.turnSpans.get(clause.turnIndex) ?? { start: 0, end: 0 };
  const wordIndexes = text.wordIndexes.get(clause.index) ?? [];
  const [ownStart, ownEnd] = [wordIndexes[start] ?? 0, (wordIndexes[end - 1] ?? 0) + 1];
  const before = text.words.slice(Math.max(turn.start, ownStart - wordCount), ownStart);
  const after = text.words.slice(ownEnd, Math.min(turn.end, ownEnd + wordCount));
  return { before: ['^', ...before].slice(-wordCount), after: [...after, '$'].slice(0, wordCount) };
}
