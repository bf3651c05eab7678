import { describe, expect, test } from 'vitest';
import { extractEvents, extractStarts } from '../testing/transcripts.js';

describe('the agreed time', () => {
  test.each([
    [
      'joins a day and a time from different turns',
      'Can we meet Friday? | What time? | Two? | Fine.',
      '01-15 14:00',
    ],
    [
      'follows a counter-offer',
      'Can we meet Friday at two? | Make it three. | Okay.',
      '01-15 15:00',
    ],
    [
      'keeps the time when only the day changes',
      'Can we meet Friday at two? | How about Thursday? | Okay.',
      '01-14 14:00',
    ],
    [
      'follows a self-correction',
      'Come in Tuesday at ten. No, wait, Wednesday at ten. | Okay.',
      '01-13 10:00',
    ],
    [
      'resolves "the first one"',
      "I've got Friday at two or Thursday at three. | The first one.",
      '01-15 14:00',
    ],
    [
      'takes the time of the option whose day is chosen',
      "I've got Friday at two or Thursday at three. | Friday, please.",
      '01-15 14:00',
    ],
    [
      'takes an arrival time for a day without one',
      "You're booked for Friday. | Great. | Drop it off by 8:30.",
      '01-15 08:30',
    ],
    ['accepts "No, that\'s fine"', "Can we meet Friday at two? | No, that's fine.", '01-15 14:00'],
    [
      'resolves "not the early one"',
      "I've got Thursday at nine or Friday at two. | Not the early one.",
      '01-15 14:00',
    ],
    [
      'resolves "the other one"',
      "I've got Thursday at nine or Friday at two. | Thursday's no good, so the other one.",
      '01-15 14:00',
    ],
    [
      'counts a day from the last one named',
      "Can we meet Thursday at two? | Thursday's no good. The day after? | Yes.",
      '01-15 14:00',
    ],
    [
      'counts a time from the last one named',
      'Can we meet Friday at three? | An hour earlier? | Yes.',
      '01-15 14:00',
    ],
    [
      'takes the hour of "quarter past" from the last time',
      'Can we meet Friday at two? | Quarter past? | Yes.',
      '01-15 14:15',
    ],
    [
      'leaves a day that got an excuse',
      "Can we meet Friday? Or Thursday? | Thursday's our stocktake. | Two o'clock? | Yes.",
      '01-15 14:00',
    ],
    [
      'is not replaced by a price',
      "Can we meet Friday at two? | Yes. | It's one forty-five each.",
      '01-15 14:00',
    ],
    [
      'ignores a "no" to another question',
      'Can we meet Friday at two? | Yes. | Anything else? | No.',
      '01-15 14:00',
    ],
    [
      'ignores a later aside',
      'Can we meet Friday at two? | Yes. | My van will be fixed and painted Thursday.',
      '01-15 14:00',
    ],
    [
      'keeps a booking that a refused change failed to replace',
      'See you Friday at two. | Could we make it three? | No, sorry.',
      '01-15 14:00',
    ],
  ])('%s', (_, transcript, expected) => {
    expect(extractStarts(transcript)).toEqual([expected]);
  });
});

describe('no appointment', () => {
  test.each([
    ['a declined offer', 'Could I come by on Friday at two? | No, thank you.'],
    ['a failed booking', "A table on Friday at six, please. | Okay. | Sorry, we're fully booked."],
    ['an indirect refusal', "Can we meet Friday at two? | We don't do house calls."],
    ['a deferred decision', 'Can we meet Friday at two? | Let me check with my wife.'],
    ['a voicemail that awaits an answer', 'I could come Friday at two. Let me know if that works.'],
    ['a day without any intent to meet', 'Which day is the election? | Tuesday. | Thanks.'],
  ])('comes from %s', (_, transcript) => {
    expect(extractEvents(transcript)).toEqual([]);
  });
});

describe('two appointments', () => {
  test.each([
    [
      'are announced',
      'Can I come Tuesday at ten? | Yes. | I also need a second visit. Friday at two? | Fine.',
    ],
    [
      'have different purposes',
      'The inspection is Tuesday at ten. | Okay. | The signing is Friday at two. | Okay.',
    ],
    ['are listed in sequence', 'I have Tuesday at ten. | Okay. | And Friday at two. | Okay.'],
    [
      'are both repeated',
      'Come Tuesday at ten. | Okay. | Friday at two? | Okay. | So Tuesday at ten and Friday at two.',
    ],
  ])('are both kept when they %s', (_, transcript) => {
    expect(extractStarts(transcript)).toEqual(['01-12 10:00', '01-15 14:00']);
  });
});

describe('confirmation', () => {
  test('is not needed for an accepted proposal', () => {
    expect(extractEvents('Can we meet Friday at two? | Yes.')).toMatchObject([
      { needsConfirmation: false },
    ]);
  });

  test('is not needed for a dictated appointment', () => {
    expect(extractEvents('Meet Friday at two.')).toMatchObject([{ needsConfirmation: false }]);
  });

  test.each([
    ['an unanswered question', 'Can we meet Friday at two? | Who is this?'],
    ['a hedge', "I'll pencil you in for Friday at two. | Okay."],
    [
      'options that nobody chose between',
      'We could meet Thursday at two or Friday at three. | Okay.',
    ],
    ['an ambiguous day', 'Can we meet next Friday at two? | Yes.'],
    [
      'another day between the day and the time',
      'Can we meet Friday? | My van goes in for its repairs Thursday. | Two? | Yes.',
    ],
    ['an unresolved reference', 'Can we meet Friday? | Two your time? | Yes.'],
    ['a time without a day', 'Can we meet at two? | Yes.'],
    ["seven o'clock without a half of the day", 'Can we meet Friday at seven? | Yes.'],
    ['a day without a time', 'Can we meet on Friday? | Yes.'],
    [
      'a different time that comes up afterwards',
      'Can we meet Friday at two? | Yes. | The others land at 4:30.',
    ],
  ])('is needed for %s', (_, transcript) => {
    expect(extractEvents(transcript)).toMatchObject([{ needsConfirmation: true }]);
  });
});
