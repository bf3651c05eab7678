import { startOfMonth } from 'date-fns';
import { buildEvent, getInstant, TEST_NOW } from '../../../testing/recordBuilders';
import { groupEventsByDay } from './eventsByDay';

function listDays(startAt: string, endAt: string | null) {
  return [...groupEventsByDay([buildEvent({ startAt, endAt })], startOfMonth(TEST_NOW)).keys()];
}

test('lists an event of several days under each of them', () => {
  const days = listDays(getInstant(0, '18:00'), getInstant(2, '10:00'));

  expect(days).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
});

test('leaves out the day that starts when the event ends', () => {
  expect(listDays(getInstant(0, '23:00'), getInstant(1, '00:00'))).toEqual(['2027-01-12']);
});

test('includes the part of an event that continues from the previous month', () => {
  expect(listDays(getInstant(-13, '09:00'), getInstant(-11, '12:00'))).toEqual(['2027-01-01']);
});

test('leaves out an event of the previous month', () => {
  expect(listDays(getInstant(-13, '09:00'), null)).toEqual([]);
});
