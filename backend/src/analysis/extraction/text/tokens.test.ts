import { expect, test } from 'vitest';
import { formatTokens } from './spelling.js';
import { joinTokens, tokenizeSegment } from './tokens.js';

test.each([
  ['2 p.m.', '2 pm'],
  ['two p m', '2 pm'],
  ['2pm', '2 pm'],
  ['the twenty-first', 'the 21st'],
  ['ten twenty five', '10 25'],
  ['twenty, five', '20 5'],
  ['the first one', 'the first one'],
  ["I can't, I'll be away", 'i can not i will be away'],
  ['I’m gonna call', 'i am going to call'],
  ["Friday's better", 'friday is better'],
  ["she's got one", 'she has got one'],
  ["the boiler's not working", 'the boiler is not working'],
  ["the seller's disclosure", "the seller's disclosure"],
  ['um, [noise] this arvo <unk>', 'this afternoon'],
  ['eightish', '8 ish'],
  ['Café', 'cafe'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(joinTokens(tokenizeSegment({ text }))).toBe(expected);
});

test('gives a merged token the lower confidence of its words', () => {
  const words = [
    { text: 'twenty', confidence: 0.9 },
    { text: 'five', confidence: 0.4 },
  ];

  expect(tokenizeSegment({ text: 'twenty five', words })).toMatchObject([
    { text: '25', confidence: 0.4 },
  ]);
});

test.each([
  ["i'll see dr patel on friday at four thirty p m", "I'll see Dr Patel on Friday at 4:30 pm"],
  ['the mri is in march', 'the MRI is in March'],
  ['meet dana at the cafe', 'meet Dana at the café'],
  ['about five hundred', 'about five hundred'],
])('restores the spelling of "%s"', (text, expected) => {
  expect(formatTokens(tokenizeSegment({ text }))).toBe(expected);
});

test('keeps the spelling of text that has capitals', () => {
  const text = "Seven thirty, at O'Neill's check-in desk";

  expect(formatTokens(tokenizeSegment({ text }))).toBe(text);
});
