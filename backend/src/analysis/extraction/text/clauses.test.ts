import { expect, test } from 'vitest';
import { splitClauses } from './clauses.js';

test.each([
  ['Friday works. Send the quote.', ['friday works', 'send the quote']],
  ['friday is bad but monday works', ['friday is bad', 'but monday works']],
  ['that works i will send it', ['that works', 'i will send it']],
  ['meet at the cafe send the quote', ['meet at the cafe', 'send the quote']],
  ['okay can we do friday', ['okay', 'can we do friday']],
  ['Meet Dr. Lee at 2 p.m. on Friday.', ['meet dr lee at 2 pm on friday']],
  ['between eight and ten', ['between 8 and 10']],
])('splits "%s" into its clauses', (text, expected) => {
  expect(splitClauses([{ text }]).map((clause) => clause.text)).toEqual(expected);
});

test.each([
  ['how about friday', true],
  ['Friday?', true],
  ['when it arrives', false],
  ['friday works', false],
])('decides whether "%s" is a question', (text, expected) => {
  expect(splitClauses([{ text }])[0]?.isQuestion).toBe(expected);
});
