import { describe, expect, test } from 'vitest';
import { extractEvents } from '../testing/transcripts.js';

const FIRST = 'Hello. | Hi. | Can we book a viewing on Tuesday at ten? | Yes.';
const SECOND = 'And can we also book an inspection on Friday at two? | Yes.';
const READ_BACK = 'So Tuesday at ten and Friday at two. | Yes.';

describe('of two appointments, a location belongs to', () => {
  test.each([
    [
      'the time before it in a read-back',
      `${FIRST} | ${SECOND} | So Tuesday at ten here at the depot, and Friday at two.`,
      ['depot', undefined],
    ],
    [
      'the time that it is linked to, when times come first',
      `${FIRST} | ${SECOND} | So ten on Mill Lane, two on Bridge Street.`,
      ['Mill Lane', 'Bridge Street'],
    ],
    [
      'the time that it is linked to, when places come first',
      `${FIRST} | ${SECOND} | So Mill Lane on Tuesday at ten, Bridge Street on Friday at two.`,
      ['Mill Lane', 'Bridge Street'],
    ],
    [
      'the time that it replies to',
      `${FIRST} It's 12 Bridge Street. | ${SECOND} | ${READ_BACK}`,
      ['12 Bridge Street', undefined],
    ],
    [
      'the later time of its own turn',
      `${FIRST} | We're at the depot. ${SECOND} | ${READ_BACK}`,
      [undefined, 'depot'],
    ],
    [
      'each, when it is said of both',
      `${FIRST} | ${SECOND} | They're both at 12 Bridge Street.`,
      ['12 Bridge Street', '12 Bridge Street'],
    ],
  ])('%s', (_, transcript, expected) => {
    expect(extractEvents(transcript).map(({ location }) => location)).toEqual(expected);
  });
});
