import { describe, expect, test } from 'vitest';
import { analyzeText, extractEvents, FRIDAY_VIEWING } from '../testing/transcripts.js';

const FRIDAY_AT_TWO = '2027-01-15T14:00:00-05:00';
const GARBLED_TURN =
  'and~0.3 the~0.3 rain~0.2 in~0.3 over~0.2 that~0.3 plane~0.2 for~0.3 a~0.3 while~0.2';

describe('in a clear call', () => {
  test('a time that was heard once, unclearly, needs confirmation', () => {
    expect(extractEvents('can we meet friday at two~0.4 | yes that works')).toMatchObject([
      { startAt: FRIDAY_AT_TWO, needsConfirmation: true },
    ]);
  });

  test('repeated unclear mentions reinforce each other', () => {
    const events = extractEvents(
      'can we meet friday at two~0.65 | yes that works | see you friday at two~0.65',
    );

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO, needsConfirmation: false }]);
  });

  test('a misheard day does not replace the agreed one', () => {
    const events = extractEvents('can we meet friday at two | yes that works | see you monday~0.1');

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO }]);
  });

  test("a new time that is read back for the event's day moves it, although the request was misheard", () => {
    const events = extractEvents(
      [
        'hello this is sam',
        "hi it's laura something has come up at work let's~0.5 use~0.1 friday to~0.3 four p m",
        'no problem friday at four p m works for me',
        'thank you see you friday at four p m',
        'see you then bye',
      ].join(' | '),
      { contactName: 'Laura Bennett', existingEvents: [FRIDAY_VIEWING] },
    );

    expect(events).toMatchObject([{ kind: 'event_update', needsConfirmation: false }]);
  });

  test('an unclear cancellation needs confirmation', () => {
    const events = extractEvents('hello it is me again and all is well | cancel~0.3 friday', {
      existingEvents: [FRIDAY_VIEWING],
    });

    expect(events).toMatchObject([{ kind: 'event_cancel', needsConfirmation: true }]);
  });
});

describe('in an unclear call', () => {
  const opening = `${GARBLED_TURN} | an appointment | ${GARBLED_TURN}`;

  test('the day and time with the most support win', () => {
    const events = extractEvents(`${opening} | friday | two p m | monday~0.3 | friday at two p m`);

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO, needsConfirmation: false }]);
  });

  test('two days that were each heard once need confirmation', () => {
    const events = extractEvents(`${opening} | friday | two p m | monday~0.8`);

    expect(events).toMatchObject([{ needsConfirmation: true }]);
  });

  test('a lone time after a doubted word needs confirmation', () => {
    const events = extractEvents(`${opening} | friday | from~0.1 two p m`);

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO, needsConfirmation: true }]);
  });

  test('a read-back of another time than the one asked for needs confirmation', () => {
    const events = extractEvents(`${opening} | five~0.7 p~0.7 m~0.7 | friday at two p m`);

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO, needsConfirmation: true }]);
  });

  test('a day that was heard once, with some doubt, needs confirmation', () => {
    const events = extractEvents(`${opening} | friday~0.8 | two p m | at two p m`);

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO, needsConfirmation: true }]);
  });

  test('a time at night needs confirmation', () => {
    const events = extractEvents(`${opening} | friday at two a m | okay friday at two a m`);

    expect(events).toMatchObject([{ needsConfirmation: true }]);
  });

  test('a failed booking needs confirmation', () => {
    const events = extractEvents(`${opening} | friday at two p m | okay | oh something went wrong`);

    expect(events).toMatchObject([{ startAt: FRIDAY_AT_TWO, needsConfirmation: true }]);
  });

  test('a day that was barely heard is no appointment', () => {
    expect(extractEvents(`${opening} | okay we can meet friday~0.25 at two p m`)).toEqual([]);
  });

  test('a day without a time is no appointment', () => {
    expect(extractEvents(`${opening} | friday`)).toEqual([]);
  });
});

test.each([
  ['silence', ''],
  ['a repeated tone', 'to~0.9 to to to to | to to to to to to'],
  ['noise', 'friday~0.2 at~0.1 two~0.2 the~0.1 whom~0.1'],
  ['another language', 'Hola, buenos días. ¿Podemos vernos el viernes a las dos? Sí, perfecto.'],
])('%s yields no items and says so', (_, transcript) => {
  expect(analyzeText(transcript)).toMatchObject({
    summary: 'This call could not be understood.',
    items: [],
  });
});
