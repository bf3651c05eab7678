import { describe, expect, test } from 'vitest';
import { analyzeText } from './extraction/testing/transcripts.js';

const DAYS_OF_JANUARY = [
  { weekday: 'Monday', day: 11, thursday: 14, friday: 15 },
  { weekday: 'Tuesday', day: 12, thursday: 14, friday: 15 },
  { weekday: 'Wednesday', day: 13, thursday: 14, friday: 15 },
  { weekday: 'Thursday', day: 14, thursday: 21, friday: 15 },
  { weekday: 'Friday', day: 15, thursday: 21, friday: 22 },
  { weekday: 'Saturday', day: 16, thursday: 21, friday: 22 },
  { weekday: 'Sunday', day: 17, thursday: 21, friday: 22 },
];

describe.each(DAYS_OF_JANUARY)('a call on a $weekday', ({ day, thursday, friday }) => {
  const startedAt = `2027-01-${day}T10:05:00-05:00`;
  const startAt = `2027-01-${friday}T14:00:00-05:00`;
  const existingEvents = [{ id: 'meeting', title: 'Meeting', startAt }];

  test('yields an event and a task', () => {
    const { items } = analyzeText('meet friday two p m at the cafe send the quote by thursday', {
      startedAt,
    });

    expect(items).toMatchObject([
      { kind: 'event', startAt, location: 'café', needsConfirmation: false },
      { kind: 'task', title: 'Send the quote', dueAt: `2027-01-${thursday}T09:00:00-05:00` },
    ]);
  });

  test('repeats the event', () => {
    const { items } = analyzeText('friday two p m cafe', { startedAt, existingEvents });

    expect(items).toMatchObject([{ kind: 'event', startAt, needsConfirmation: false }]);
  });

  test('moves the event', () => {
    const { items } = analyzeText("let's move friday to four p m", { startedAt, existingEvents });

    expect(items).toMatchObject([
      {
        kind: 'event_update',
        existingEventId: 'meeting',
        startAt: `2027-01-${friday}T16:00:00-05:00`,
        needsConfirmation: false,
      },
    ]);
  });
});
