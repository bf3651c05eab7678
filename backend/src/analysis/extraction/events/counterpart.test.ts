import { expect, test } from 'vitest';
import { buildCall } from '../testing/transcripts.js';
import { findCounterpartName } from './counterpart.js';

test.each([
  ["Hello. | Hi Sam, it's Dana Reyes.", 'Dana'],
  ['Hello. | Hi, this is Dana from Oakline Kitchens.', 'Oakline Kitchens'],
  ['Hello. | Sam, Dana at Oakline Kitchens.', 'Oakline Kitchens'],
  ["Sam speaking. | Hi, it's Leo's dad.", undefined],
  ["Sam speaking. | Hi, it's Dana.~0.5", undefined],
  ["sam speaking | hi it's dana", undefined],
])('the caller of the incoming call "%s" is %s', (transcript, expected) => {
  expect(findCounterpartName(buildCall(transcript, { direction: 'incoming' }))).toBe(expected);
});

test.each([
  ["Good morning, Oakline Kitchens, Dana speaking. | Hi, it's Sam.", 'Oakline Kitchens'],
  ["Hello, this is Dana. | Hi, it's Sam.", 'Dana'],
  ["Hello? | Hi Dana, it's Sam.", 'Dana'],
  ['Hello? | Is that Mrs Reyes?', 'Mrs Reyes'],
  ["Hello? | Hi, it's Sam.", undefined],
])('the recipient of the outgoing call "%s" is %s', (transcript, expected) => {
  expect(findCounterpartName(buildCall(transcript, { direction: 'outgoing' }))).toBe(expected);
});

test('the saved contact takes precedence over a spoken name', () => {
  const call = buildCall('Oakline Kitchens. | Hello.', { contactName: 'Dana Reyes' });

  expect(findCounterpartName(call)).toBe('Dana');
});
