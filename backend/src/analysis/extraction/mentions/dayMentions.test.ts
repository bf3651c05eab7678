import { expect, test } from 'vitest';
import { joinTokens, tokenizeSegment } from '../text/tokens.js';
import { findDayMentions } from './dayMentions.js';
import type { DayContext } from './dayResolution.js';

const MONDAY = '2027-01-11';

function findDays(text: string, context?: Partial<DayContext>) {
  return findDayMentions(joinTokens(tokenizeSegment({ text })), {
    today: MONDAY,
    knownDates: [],
    ...context,
  });
}

test.each([
  ['tonight', '2027-01-11'],
  ['by close of business', '2027-01-11'],
  ['tomorrow', '2027-01-12'],
  ['the day after tomorrow', '2027-01-13'],
  ['yesterday', '2027-01-10'],
  ['Friday', '2027-01-15'],
  ['Monday', '2027-01-18'],
  ['this Monday', '2027-01-11'],
  ['next Friday', '2027-01-22'],
  ['last Friday', '2027-01-08'],
  ['Tuesday of next week', '2027-01-19'],
  ['next week on Tuesday', '2027-01-19'],
  ['Friday week', '2027-01-22'],
  ['Friday fortnight', '2027-01-29'],
  ['a week on Friday', '2027-01-22'],
  ['a week from tomorrow', '2027-01-19'],
  ['a fortnight today', '2027-01-25'],
  ['in three days', '2027-01-14'],
  ['the end of the week', '2027-01-15'],
  ['the end of the month', '2027-01-31'],
  ['March 4th', '2027-03-04'],
  ['the fourth of March', '2027-03-04'],
  ['4 March', '2027-03-04'],
  ['Feb. 2', '2027-02-02'],
  ['the twenty-first', '2027-01-21'],
  ['the 5th', '2027-02-05'],
  ['on the first', '2027-02-01'],
  ['the 20th of next month', '2027-02-20'],
  ["Valentine's Day", '2027-02-14'],
  ['the first Monday in March', '2027-03-01'],
  ['Saturday the 20th', '2027-02-20'],
])('on a Monday, resolves "%s" to %s', (text, date) => {
  expect(findDays(text)).toMatchObject([{ date }]);
});

test.each(['the first one', 'the 3rd floor', 'we may 2', 'closed on Mondays', 'February 30th'])(
  'finds no day in "%s"',
  (text) => {
    expect(findDays(text)).toEqual([]);
  },
);

test('resolves a date in January to the next year on a call in December', () => {
  expect(findDays('January 5th', { today: '2027-12-29' })).toMatchObject([{ date: '2028-01-05' }]);
});

test('resolves a weekday to the date that was already named for it', () => {
  expect(findDays('Friday', { knownDates: ['2027-02-05'] })).toMatchObject([
    { date: '2027-02-05' },
  ]);
});

test('does not resolve a weekday to a date that was named in passing', () => {
  const context = { knownDates: ['2027-02-05'], passingDates: new Set(['2027-02-05']) };

  expect(findDays('Friday', context)).toMatchObject([{ date: '2027-01-15' }]);
});

test.each([
  ['Tuesday', '2027-02-02'],
  ['the 20th', '2027-02-20'],
])('keeps a second reading of "%s", near the last date named', (text, otherDate) => {
  const [day] = findDays(text, { knownDates: ['2027-02-05'] });

  expect(day.otherDates).toContain(otherDate);
});

test.each([
  ['next morning', '2027-01-23'],
  ['the day in between', '2027-01-21'],
])('resolves "%s" from the last dates named', (text, date) => {
  expect(findDays(text, { knownDates: ['2027-01-20', '2027-01-22'] })).toMatchObject([{ date }]);
});

test('resolves a weekday within the week under discussion', () => {
  expect(findDays('Friday', { focus: { date: '2027-01-18' } })).toMatchObject([
    { date: '2027-01-22' },
  ]);
});

test('resolves "the Monday after" from the last date named', () => {
  expect(findDays('the Monday after', { knownDates: ['2027-01-29'] })).toMatchObject([
    { date: '2027-02-01' },
  ]);
});

test.each(['next Friday', 'Friday, March 4th'])('marks "%s" as ambiguous', (text) => {
  expect(findDays(text)).toMatchObject([{ isAmbiguous: true }]);
});
