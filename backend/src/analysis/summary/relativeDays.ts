import { compilePrefixes } from '../extraction/text/phrases.js';
import type { Token } from '../extraction/text/tokens.js';
import { isCalendarWord, isFunctionWord, MONTHS } from '../extraction/text/vocabulary.js';

const HOUR_INTRODUCTION = compilePrefixes('at, till, by, past, half, from, to');
const DAY_INTRODUCTION = compilePrefixes('on, at, for, this, the');
const WORD_IN_DAY = compilePrefixes('at, the, on, half, past, \\d+');

/** After these words, the day is the point of the sentence: "we're closed on Monday". */
const DAY_PREDICATE = compilePrefixes(
  'free, available, due, booked, closed, open, away, come, moved, \\w+ing',
);

export function canEndSentence({ text }: Token): boolean {
  return !isFunctionWord(text) || /^(?:it|up|out|off)$/.test(text);
}

/** A month and its day stay true, unlike "tomorrow" or "at four". */
function isRelativeDay({ text }: Token, index: number, tokens: Token[]): boolean {
  const previousWord = tokens[index - 1]?.text ?? '';
  if (MONTHS.includes(text) || MONTHS.includes(previousWord)) return false;
  if (text === 'last' || text === 'next') return isCalendarWord(tokens[index + 1]?.text ?? text);
  const isHour = /^\d\d?$/.test(text) && HOUR_INTRODUCTION.test(previousWord);
  return isCalendarWord(text) || isHour || /^\d+(?::\d\d|st|nd|rd|th)$/.test(text);
}

/**
 * Drops a final "on Friday at two", which would mislead a reader a week later. Returns no tokens
 * when the sentence depends on such a day.
 */
export function dropFinalDay(tokens: Token[]): Token[] {
  const dayIndex = tokens.findIndex(isRelativeDay);
  if (dayIndex < 0) return tokens;
  const isFinal = tokens.every(
    (token, index) =>
      index < dayIndex || isRelativeDay(token, index, tokens) || WORD_IN_DAY.test(token.text),
  );
  const end =
    tokens.slice(0, dayIndex).findLastIndex(({ text }) => !DAY_INTRODUCTION.test(text)) + 1;
  const last = tokens[end - 1];
  const isComplete = last !== undefined && canEndSentence(last) && !DAY_PREDICATE.test(last.text);
  return isFinal && isComplete ? tokens.slice(0, end) : [];
}
