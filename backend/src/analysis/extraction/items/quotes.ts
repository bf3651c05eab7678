import type { Clause } from '../text/clauses.js';
import { capitalize, formatTokens } from '../text/displayText.js';

export function createQuote(clause: Clause): string {
  return capitalize(formatTokens(clause.tokens)) + (clause.isQuestion ? '?' : '.');
}
