import { getInstant, TEST_NOW } from '../../../testing/recordBuilders';
import { createEventDraft, setEventAllDay, setEventEnd } from './eventDraft';

const defaults = { now: TEST_NOW, contactId: null, reminderMin: null };
const overnight = { startAt: getInstant(0, '22:00'), endAt: getInstant(1, '02:00'), allDay: true };

test('starts a new event of today at the next full hour', () => {
  expect(createEventDraft({ ...defaults, day: TEST_NOW })).toMatchObject({
    startAt: getInstant(0, '11:00'),
    endAt: getInstant(0, '12:00'),
  });
});

test('starts a new event of another day at 09:00', () => {
  const draft = createEventDraft({ ...defaults, day: new Date(getInstant(3, '00:00')) });

  expect(draft.startAt).toBe(getInstant(3, '09:00'));
});

test('lets an all-day event end on its first day whatever its hidden times', () => {
  expect(setEventEnd(overnight, getInstant(0, '02:00')).endAt).toBe(overnight.startAt);
});

test('restores the times when All day is switched off', () => {
  expect(setEventAllDay(overnight, false)).toEqual({ ...overnight, allDay: false });
});

test('gives a one-day event an hour when All day is switched off', () => {
  const event = { ...overnight, endAt: overnight.startAt };

  expect(setEventAllDay(event, false).endAt).toBe(getInstant(0, '23:00'));
});
