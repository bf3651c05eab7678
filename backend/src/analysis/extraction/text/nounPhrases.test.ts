import { expect, test } from 'vitest';
import { splitClauses } from './clauses.js';
import { findNounPhrases } from './nounPhrases.js';
import { joinTokens, sliceTokens } from './tokens.js';

function extractPhrases(text: string): string[] {
  return splitClauses([{ text }]).flatMap((clause) =>
    findNounPhrases(clause).map((span) => joinTokens(sliceTokens(clause.tokens, span))),
  );
}

test.each([
  ['a plural noun', 'the brakes squeak', 'the brakes'],
  ['a plural modifier', 'the sales report', 'the sales report'],
  ['a common verb', 'the boiler needs work', 'the boiler'],
  ['a participle', 'the courier delivered early', 'the courier'],
  ['a verb with an object', 'a rock hit me', 'a rock'],
  ['a word of position', 'the back door', 'the back door'],
  ['an unhyphenated compound', 'a walk in shower', 'a walk in shower'],
  ['a number', 'a 20 foot truck', 'a 20 foot truck'],
])('finds the end of a phrase with %s', (_, text, expected) => {
  expect(extractPhrases(text)).toEqual([expected]);
});
