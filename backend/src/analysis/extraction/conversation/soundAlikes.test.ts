import { expect, test } from 'vitest';
import { extractEvents, extractStarts } from '../testing/transcripts.js';

const MISHEARD_OPENING = 'the~0.2 rain~0.2 in~0.2 over~0.2 plane~0.2 | book an appointment';

test.each([
  ['was doubted', 'friday at three thirty~0.5 five p m'],
  ['was also heard as the common one', 'she forty five | friday at three thirty five p m'],
])('an unlikely minute that %s becomes the common one', (_, transcript) => {
  expect(extractStarts(`${MISHEARD_OPENING} | ${transcript}`)).toEqual(['01-15 15:45']);
});

test('a clearly heard unlikely minute stays, and needs confirmation', () => {
  expect(extractEvents(`${MISHEARD_OPENING} | friday at three thirty five p m`)).toMatchObject([
    { startAt: '2027-01-15T15:35:00-05:00', needsConfirmation: true },
  ]);
});

test('a repeated guess still needs confirmation', () => {
  const turns = Array(3).fill('friday at three thirty~0.5 five p m').join(' | ');

  expect(extractEvents(`${MISHEARD_OPENING} | ${turns}`)).toMatchObject([
    { needsConfirmation: true },
  ]);
});

test('minutes to the hour are not a sound-alike', () => {
  const starts = extractStarts(`${MISHEARD_OPENING} | forty five | friday at twenty five to four`);

  expect(starts).toEqual(['01-15 15:35']);
});

test('an unlikely minute stays in a call without word errors', () => {
  const starts = extractStarts('can we meet friday at three thirty five p m | yes that works');

  expect(starts).toEqual(['01-15 15:35']);
});

test("an unlikely minute stays in a speech server's punctuated text", () => {
  expect(extractStarts(`${MISHEARD_OPENING} | Friday at three thirty-five~0.5 pm.`)).toEqual([
    '01-15 15:35',
  ]);
});

test('"today" in the read-back of a Tuesday is that Tuesday', () => {
  const starts = extractStarts(`${MISHEARD_OPENING} | tuesday | booked for today at two p m`);

  expect(starts).toEqual(['01-12 14:00']);
});

test('"today" stays when nobody proposed Tuesday, and needs confirmation', () => {
  expect(extractEvents(`${MISHEARD_OPENING} | booked for today at two p m`)).toMatchObject([
    { startAt: '2027-01-11T14:00:00-05:00', needsConfirmation: true },
  ]);
});
