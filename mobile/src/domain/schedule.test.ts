import { buildEvent, buildTask, getInstant } from '../../testing/recordBuilders';
import { doEventsOverlap, getEventStatus, isTaskOverdue } from './schedule';

const getDate = (dayOffset: number, time: string) => new Date(getInstant(dayOffset, time));

it('treats an event without an end as past after an hour', () => {
  const event = buildEvent({ startAt: getInstant(0, '14:00') });

  expect(getEventStatus(event, getDate(0, '14:59'))).toBe('scheduled');
  expect(getEventStatus(event, getDate(0, '15:00'))).toBe('past');
});

it('treats an all-day event as past after its day', () => {
  const event = buildEvent({ startAt: getInstant(0, '09:00'), allDay: true });

  expect(getEventStatus(event, getDate(0, '23:59'))).toBe('scheduled');
  expect(getEventStatus(event, getDate(1, '00:00'))).toBe('past');
});

it('treats an all-day task as overdue only after its day', () => {
  const task = buildTask({ dueAt: getInstant(0, '09:00'), allDay: true });

  expect(isTaskOverdue(task, getDate(0, '23:59'))).toBe(false);
  expect(isTaskOverdue(task, getDate(1, '00:00'))).toBe(true);
});

it.each([
  ['that starts during another', { startAt: getInstant(3, '14:30') }, true],
  ['that starts as another ends', { startAt: getInstant(3, '15:00') }, false],
  ['that lasts all day', { startAt: getInstant(3, '09:00'), allDay: true }, false],
])('decides the overlap of an event %s', (_, values, expected) => {
  const viewing = buildEvent({ startAt: getInstant(3, '14:00') });

  expect(doEventsOverlap(viewing, buildEvent(values))).toBe(expected);
});
