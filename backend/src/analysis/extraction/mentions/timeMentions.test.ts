import { expect, test } from 'vitest';
import { buildCall, extractStarts } from '../testing/transcripts.js';
import { findSlotMentions } from './slotMentions.js';

function countTimes(transcript: string): number {
  const { clauses, start } = buildCall(transcript);
  return findSlotMentions(clauses, start.date, []).filter(({ time }) => time).length;
}

test.each([
  ['2 pm', '14:00'],
  ['two thirty', '14:30'],
  ['2:30', '14:30'],
  ['2.30', '14:30'],
  ['230 pm', '14:30'],
  ['nine oh five', '09:05'],
  ["ten o'clock", '10:00'],
  ['half past three', '15:30'],
  ['half five', '17:30'],
  ['a quarter to ten', '09:45'],
  ['quarter of two', '13:45'],
  ['quarter to one', '12:45'],
  ['quarter to twelve', '11:45'],
  ['twenty past ten', '10:20'],
  ['ten to five', '16:50'],
  ['twenty-five to nine', '08:35'],
  ['ten after four', '16:10'],
  ['thirteen thirty', '13:30'],
  ['08:15', '08:15'],
  ['fourteen hundred hours', '14:00'],
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['three-ish', '15:00'],
  ['eight in the evening', '20:00'],
  ['five in the morning', '05:00'],
])('reads "Friday at %s" as %s', (text, expected) => {
  expect(extractStarts(`Let's meet Friday at ${text}.`)).toEqual([`01-15 ${expected}`]);
});

test.each([
  'What time? | Four?',
  'Come Friday, say four.',
  'Friday, four fifteen.',
  'When suits you? | I could do eleven.',
])('takes the bare number of "%s" for a time', (transcript) => {
  expect(countTimes(transcript)).toBe(1);
});

test.each([
  'A table for four on Friday.',
  "We're at 12 Bridge Street.",
  'How much? | Three ten.',
  "It's twelve fifty a month.",
  'Call me at five five five one two one two.',
  'It takes about two hours on Friday.',
  'Is Friday the good one?',
  "It's $4.30.",
])('finds no time in "%s"', (transcript) => {
  expect(countTimes(transcript)).toBe(0);
});

test.each([
  ["Let's meet Friday at eight.", '01-15 08:00'],
  ["Let's meet Friday at six.", '01-15 18:00'],
  ["Let's have dinner Friday at eight.", '01-15 20:00'],
  ['Come in on Friday at 6:45. | Morning or evening? | In the morning.', '01-15 06:45'],
  ["I'm back Thursday night. | Then let's meet Friday at nine.", '01-15 09:00'],
])('chooses the half of the day in "%s"', (transcript, expected) => {
  expect(extractStarts(transcript)).toEqual([expected]);
});
