import { expect, test } from 'vitest';
import { splitClauses } from '../text/clauses.js';
import { classifyAct } from './dialogueActs.js';

test.each([
  ['I was unable to make the booking.', 'fail'],
  ["We're fully booked.", 'fail'],
  ["That's a bit early.", 'object'],
  ["I'm travelling.", 'excuse'],
  ["Let's leave it for now.", 'withdraw'],
  ['Your appointment has been booked.', 'book'],
  ['See you then.', 'confirm'],
  ['No, thanks.', 'decline'],
  ['No worries.', 'accept'],
  ['That works.', 'accept'],
  ['Does that work?', undefined],
  ["If it's fully booked.", undefined],
])('classifies "%s" as %s', (text, expected) => {
  const [clause] = splitClauses([{ text }]);

  expect(clause && classifyAct(clause)).toBe(expected);
});
