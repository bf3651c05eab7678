import { buildEvent, getInstant, TEST_NOW } from '../../../testing/recordBuilders';
import { createAgenda } from './agenda';

// `TEST_NOW` is 10:00.
const finished = buildEvent({ startAt: getInstant(0, '08:00') });
const allDay = buildEvent({ startAt: getInstant(0, '09:00'), allDay: true });
const inProgress = buildEvent({ startAt: getInstant(0, '09:30'), endAt: getInstant(0, '17:00') });
const soon = buildEvent({ startAt: getInstant(0, '10:40') });
const afternoon = buildEvent({ startAt: getInstant(0, '14:00') });
const tomorrow = buildEvent({ startAt: getInstant(1, '09:00') });

test('splits the day into finished, next and remaining events', () => {
  expect(createAgenda([finished, soon, afternoon, tomorrow], TEST_NOW)).toEqual({
    finishedEvents: [finished],
    nextEvent: soon,
    remainingEvents: [afternoon],
  });
});

test('an event in progress is next until another is about to start', () => {
  expect(createAgenda([inProgress, afternoon], TEST_NOW).nextEvent).toBe(inProgress);
});

test('an event within the hour is next even during another', () => {
  expect(createAgenda([inProgress, soon], TEST_NOW)).toMatchObject({
    nextEvent: soon,
    remainingEvents: [inProgress],
  });
});

test('a timed event is next before an all-day one', () => {
  expect(createAgenda([allDay, afternoon], TEST_NOW)).toMatchObject({
    nextEvent: afternoon,
    remainingEvents: [allDay],
  });
});

test('an event on a later day is next once today is over', () => {
  expect(createAgenda([finished, tomorrow], TEST_NOW).nextEvent).toBe(tomorrow);
});

test('leaves out cancelled events', () => {
  expect(createAgenda([{ ...soon, status: 'cancelled' }], TEST_NOW)).toEqual({
    finishedEvents: [],
    nextEvent: undefined,
    remainingEvents: [],
  });
});
