import type { Clause } from '../text/clauses.js';
import { formatTokens } from '../text/displayText.js';
import { compilePhrases, findMatches } from '../text/phrases.js';

const VENUE = compilePhrases('cafe, office, warehouse, depot, restaurant, clinic, house, shop');

export function findLocation(clauses: Clause[]): string | undefined {
  return clauses.flatMap((clause) =>
    findMatches(clause.text, VENUE).map(({ start, end }) =>
      formatTokens(clause.tokens.slice(start, end)),
    ),
  )[0];
}
