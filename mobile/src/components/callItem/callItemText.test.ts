import type { CallItem } from '../../domain/records';
import { buildCallItem, buildEvent, getInstant, TEST_NOW } from '../../../testing/recordBuilders';
import { describeOutcome, formatItemTime, formatTimeChange } from './callItemText';

const locale = { languageTag: 'en-GB', phoneRegion: 'GB', uses24HourClock: true };
const previous = buildEvent({ startAt: getInstant(3, '14:00') });
const buildItem = (values: Partial<CallItem>) => buildCallItem({ callId: 'call', ...values });
const buildUpdate = (startAt: string) =>
  buildItem({ kind: 'event_update', outcome: 'updated', previous, startAt });

test.each<[Partial<CallItem>, string]>([
  [{ startAt: getInstant(3, '14:00') }, 'Fri 15 Jan, 14:00'],
  [{ startAt: getInstant(1, '09:00'), allDay: true }, 'Tomorrow, all day'],
  [{ kind: 'task', dueAt: getInstant(0, '11:15') }, 'Due today, 11:15'],
  [{ kind: 'task', dueAt: getInstant(2, '09:00'), allDay: true }, 'Due Thu 14 Jan'],
  [{ kind: 'task', dueAt: null }, 'No due date'],
])('formats the time of %j as "%s"', (values, expectedText) => {
  expect(formatItemTime(buildItem(values), TEST_NOW, locale)).toBe(expectedText);
});

test('names the day once for a move within a day', () => {
  const change = formatTimeChange(buildUpdate(getInstant(3, '16:00')), TEST_NOW, locale);

  expect(change).toEqual({ day: 'Fri 15 Jan', from: '14:00', to: '16:00' });
});

test('names both days for a move to another day', () => {
  const change = formatTimeChange(buildUpdate(getInstant(1, '16:00')), TEST_NOW, locale);

  expect(change).toEqual({ day: null, from: 'Fri 15 Jan, 14:00', to: 'Tomorrow, 16:00' });
});

test('does not call an update that keeps the start a time change', () => {
  expect(describeOutcome(buildUpdate(previous.startAt)).label).toBe('Updated');
});
