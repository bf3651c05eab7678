import { selectSentence, type Clause } from './clauses.js';
import { capitalize, formatTokens } from './spelling.js';
import type { Span } from './phrases.js';
import type { Token } from './tokens.js';

const MAX_QUOTE_WORDS = 24;

/** A word below this confidence is left out of a quote, with all the words beyond it. */
const MIN_QUOTED_CONFIDENCE = 0.5;

function isUnclear({ confidence }: Token): boolean {
  return confidence < MIN_QUOTED_CONFIDENCE;
}

function formatSentence(tokens: Token[], isQuestion: boolean): string {
  return capitalize(formatTokens(tokens)) + (isQuestion ? '?' : '.');
}

/** Quotes the sentence around `span`, or as much of its clause as was clearly recognized. */
export function createQuote(clause: Clause, span: Span, clauses: Clause[]): string {
  const sentence = selectSentence(clauses, clause);
  const punctuation = sentence.at(-1)?.punctuation ?? '';
  if (punctuation !== '' && sentence.length <= MAX_QUOTE_WORDS && !sentence.some(isUnclear)) {
    return formatSentence(sentence, punctuation.includes('?'));
  }

  const { tokens } = clause;
  const start = tokens.slice(0, span.start).findLastIndex(isUnclear) + 1;
  const unclearIndex = tokens.findIndex((token, index) => index >= span.end && isUnclear(token));
  const end = unclearIndex < 0 ? tokens.length : unclearIndex;
  const windowStart = Math.max(start, Math.min(span.start, span.end + 4 - MAX_QUOTE_WORDS));
  const excerpt = tokens.slice(windowStart, Math.min(end, windowStart + MAX_QUOTE_WORDS));
  return formatSentence(excerpt, clause.isQuestion && windowStart === 0);
}
