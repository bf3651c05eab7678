import { describe, expect, test } from 'vitest';
import {
  analyzeText,
  extractEvents,
  extractStarts,
  FRIDAY_VIEWING,
} from '../testing/transcripts.js';

describe('a weekday', () => {
  test('is not a distant date that was named in passing', () => {
    const starts = extractStarts(
      'The deadline is March 5th. | Then we should meet soon. Friday at ten? | Yes, see you then.',
    );

    expect(starts).toEqual(['01-15 10:00']);
  });

  test('stays in next week while its days are named', () => {
    const starts = extractStarts(
      'Can you come next week? | Monday at four? | No, sorry. | Tuesday at two? | No. | Friday at ten? | Yes.',
    );

    expect(starts).toEqual(['01-22 10:00']);
  });

  test('is in the week that was asked about', () => {
    const starts = extractStarts(
      'Can I book something in the week of the 25th? | Tuesday at eleven? | Perfect.',
    );

    expect(starts).toEqual(['01-26 11:00']);
  });
});

test('a number that the rules pass over can be the time', () => {
  const starts = extractStarts(
    'can you come friday | i could do ten or one | one please | see you then',
  );

  expect(starts).toEqual(['01-15 13:00']);
});

test('the context decides the half of the day', () => {
  const starts = extractStarts("I'd like a table for dinner on Friday. | Seven thirty? | Perfect.");

  expect(starts).toEqual(['01-15 19:30']);
});

test('a time after midnight belongs to the night that was named', () => {
  const starts = extractStarts('Can you pick us up tonight at 12:30 am? | Yes, see you then.');

  expect(starts).toEqual(['01-12 00:30']);
});

test('every appointment of a list is found', () => {
  const starts = extractStarts(
    'Your lessons are Tuesday at ten, Wednesday at two, Thursday at eleven and Friday at three. | Great, I have all four.',
  );

  expect(starts).toEqual(['01-12 10:00', '01-13 14:00', '01-14 11:00', '01-15 15:00']);
});

test('two readings of one appointment give one event', () => {
  const events = extractEvents('Can we meet Friday at seven? | Yes.');

  expect(events).toHaveLength(1);
});

test('the named event is found among many scheduled ones', () => {
  const lessons = [18, 19, 20, 21, 25, 26].map((day) => ({
    id: `lesson-${day}`,
    title: 'Lesson',
    startAt: `2027-01-${day}T16:00:00-05:00`,
  }));

  const events = extractEvents('I need to cancel the 26th. | No problem.', {
    existingEvents: lessons,
  });

  expect(events).toMatchObject([{ kind: 'event_cancel', existingEventId: 'lesson-26' }]);
});

describe('in a call with many days and times', () => {
  const chatter = Array.from(
    { length: 40 },
    () => 'We were closed last Monday at 4 pm. | I see.',
  ).join(' | ');

  test('an appointment at each end is found', () => {
    const starts = extractStarts(
      `Can we meet Tuesday at ten? | Yes, see you then. | ${chatter} | I also need a visit on Friday at two. | Yes, see you then.`,
    );

    expect(starts).toEqual(['01-12 10:00', '01-15 14:00']);
  });

  test('a move that is repeated at the end is reported once', () => {
    const move = "Let's move the viewing to Saturday at ten. | Sure.";

    const { items } = analyzeText(`${move} | ${chatter} | ${move}`, {
      existingEvents: [FRIDAY_VIEWING],
    });

    expect(items).toMatchObject([{ kind: 'event_update', startAt: '2027-01-16T10:00:00-05:00' }]);
  });
});
