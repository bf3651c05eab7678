import { describe, expect, test } from 'vitest';
import { extractEvents, FRIDAY_VIEWING } from '../testing/transcripts.js';

const existingEvents = [FRIDAY_VIEWING];
const THURSDAY_SURVEY = {
  id: 'survey',
  title: 'Roof survey',
  startAt: '2027-01-14T09:00:00-05:00',
};

describe('a move', () => {
  test.each([
    ["Let's move Friday to 4 pm.", '2027-01-15T16:00:00-05:00'],
    ['Can we reschedule to Thursday? | Sure.', '2027-01-14T14:00:00-05:00'],
    ['Can we push it back an hour? | Sure.', '2027-01-15T15:00:00-05:00'],
    ['Can we bring it forward half an hour? | Sure.', '2027-01-15T13:30:00-05:00'],
    ["I'm pushing our two o'clock back an hour.", '2027-01-15T15:00:00-05:00'],
    ["Let's move the house viewing up an hour.", '2027-01-15T13:00:00-05:00'],
    ['Can we bump the viewing a week? | Sure.', '2027-01-22T14:00:00-05:00'],
    ["I can't make Friday. | Saturday at ten? | Yes.", '2027-01-16T10:00:00-05:00'],
    ['I need to cancel Friday. | How about Saturday at ten? | Yes.', '2027-01-16T10:00:00-05:00'],
    [
      'Bad news about the viewing. | Oh. | Can you do Saturday at ten? | Yes.',
      '2027-01-16T10:00:00-05:00',
    ],
  ])('comes from "%s"', (transcript, startAt) => {
    expect(extractEvents(transcript, { existingEvents })).toMatchObject([
      {
        kind: 'event_update',
        existingEventId: 'viewing',
        title: 'Viewing',
        startAt,
        needsConfirmation: false,
      },
    ]);
  });

  test('needs confirmation when it is only implied', () => {
    const events = extractEvents('About the viewing. Can you do Saturday at ten? | Yes.', {
      existingEvents,
    });

    expect(events).toMatchObject([{ kind: 'event_update', needsConfirmation: true }]);
  });

  test('finds an event weeks ahead by its weekday', () => {
    const laterViewing = { ...FRIDAY_VIEWING, startAt: '2027-01-29T14:00:00-05:00' };

    const events = extractEvents("Let's move Friday to 4 pm.", { existingEvents: [laterViewing] });

    expect(events).toMatchObject([{ startAt: '2027-01-29T16:00:00-05:00' }]);
  });
});

describe('a cancellation', () => {
  test.each([
    'I need to cancel Friday.',
    'We have to call the viewing off.',
    "Friday's off, I'm afraid.",
  ])('comes from "%s"', (transcript) => {
    expect(extractEvents(transcript, { existingEvents })).toMatchObject([
      { kind: 'event_cancel', existingEventId: 'viewing', needsConfirmation: false },
    ]);
  });

  test.each([
    "I can't make Friday.",
    'We need to postpone the viewing.',
    'Should we cancel Friday?',
  ])('needs confirmation after "%s"', (transcript) => {
    expect(extractEvents(transcript, { existingEvents })).toMatchObject([
      { kind: 'event_cancel', needsConfirmation: true },
    ]);
  });

  test.each([
    'If you need to cancel, call us.',
    "Please don't cancel the viewing.",
    'I want to cancel my insurance.',
    "I should cancel the viewing. | It won't take long. | Okay, let's keep it.",
  ])('does not come from "%s"', (transcript) => {
    expect(extractEvents(transcript, { existingEvents })).toEqual([]);
  });

  test('picks the event that the words name', () => {
    const events = extractEvents('Please cancel the roof survey.', {
      existingEvents: [FRIDAY_VIEWING, THURSDAY_SURVEY],
    });

    expect(events).toMatchObject([{ existingEventId: 'survey', needsConfirmation: false }]);
  });

  test('needs confirmation when it could mean either event', () => {
    const events = extractEvents('I have to cancel.', {
      existingEvents: [FRIDAY_VIEWING, THURSDAY_SURVEY],
    });

    expect(events).toMatchObject([{ kind: 'event_cancel', needsConfirmation: true }]);
  });
});

test('a repeat has the title and start of the scheduled event', () => {
  expect(extractEvents('See you on Friday.', { existingEvents })).toMatchObject([
    { kind: 'event', refersToExisting: true, title: 'Viewing', startAt: FRIDAY_VIEWING.startAt },
  ]);
});

test('a separate appointment leaves the scheduled event alone', () => {
  const events = extractEvents("I'd like another viewing, on Saturday at ten. | Sure.", {
    existingEvents,
  });

  expect(events).toMatchObject([{ kind: 'event', startAt: '2027-01-16T10:00:00-05:00' }]);
});
