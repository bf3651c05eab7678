import {
  formatDay,
  formatDayAndTime,
  formatDayHeading,
  formatDueDate,
  formatDuration,
  formatLongDate,
  formatMinutes,
  formatShortDate,
  formatTime,
  formatTimeOrDay,
  formatTimeParts,
  getFirstWeekday,
} from './dateFormat';

const US = { languageTag: 'en-US', phoneRegion: 'US', uses24HourClock: false };
const UK = { languageTag: 'en-GB', phoneRegion: 'GB', uses24HourClock: true };
const NOW = new Date(2027, 0, 12, 10, 50);
const FRIDAY = new Date(2027, 0, 15, 14, 0);

test("a time follows the phone's clock setting", () => {
  expect([formatTime(FRIDAY, US), formatTime(FRIDAY, UK)]).toEqual(['2:00 PM', '14:00']);
});

test.each([
  [0, '12:05 AM', '00:05'],
  [12, '12:05 PM', '12:05'],
])('five past hour %i is "%s" or "%s"', (hours, ...expected) => {
  const date = new Date(2027, 0, 12, hours, 5);

  expect([formatTime(date, US), formatTime(date, UK)]).toEqual(expected);
});

test('a 24-hour time has no period', () => {
  expect(formatTimeParts(FRIDAY, US)).toEqual({ time: '2:00', period: 'PM' });
  expect(formatTimeParts(FRIDAY, UK)).toEqual({ time: '14:00', period: null });
});

test("a date follows the region's order", () => {
  expect(formatLongDate(NOW, US)).toBe('Tuesday, January 12');
  expect(formatLongDate(NOW, UK)).toBe('Tuesday 12 January');
});

test("a language tag without a region falls back to the phone's region", () => {
  expect(formatShortDate(FRIDAY, NOW, { ...US, languageTag: 'en' })).toBe('Fri, Jan 15');
});

test('a date in another year includes the year', () => {
  expect(formatShortDate(new Date(2026, 11, 30), NOW, UK)).toBe('Wed 30 Dec 2026');
});

test('the first weekday follows the region', () => {
  expect([getFirstWeekday(US), getFirstWeekday(UK)]).toEqual([0, 1]);
});

test.each([
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 12, 0, 0), 'Today'],
  [new Date(2027, 0, 13, 0, 0), 'Tomorrow'],
  [FRIDAY, 'Fri 15 Jan'],
])('the day of %s is "%s"', (date, expected) => {
  expect(formatDay(date, NOW, UK)).toBe(expected);
});

test('a stored instant is formatted like a date', () => {
  expect(formatDayAndTime(FRIDAY.toISOString(), NOW, US)).toBe('Fri, Jan 15, 2:00 PM');
});

test("today's heading includes the weekday", () => {
  expect(formatDayHeading(NOW, NOW, UK)).toBe('Today, Tuesday 12');
});

test('only an instant of today is shown as a time', () => {
  expect(formatTimeOrDay(NOW, NOW, UK)).toBe('10:50');
  expect(formatTimeOrDay(FRIDAY, NOW, UK)).toBe('Fri 15 Jan');
});

test.each([
  [{ dueAt: null, allDay: false }, 'No due date'],
  [{ dueAt: NOW.toISOString(), allDay: true }, 'Today'],
  [{ dueAt: NOW.toISOString(), allDay: false }, 'Today, 10:50 AM'],
])('the due date of %j is "%s"', (task, expected) => {
  expect(formatDueDate(task, NOW, US)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [250, '4 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('a duration of %i s is "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('1440 minutes are a day', () => {
  expect(formatMinutes(1440)).toBe('1 day');
});
