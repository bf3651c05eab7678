import { expect, test } from 'vitest';
import { analyzeText, FRIDAY_VIEWING } from '../extraction/testing/transcripts.js';

test('states the appointment, then the tasks, then the reason for the call', () => {
  const { summary } = analyzeText(
    "My boiler is leaking again. | I can inspect it tomorrow at two. | Yes, please. | I'll email the quote by Friday.",
  );

  expect(summary).toBe(
    'Inspection set for Tuesday, Jan 12 at 2 pm. To do: email the quote by Friday, Jan 15. “My boiler is leaking again.”',
  );
});

test('puts the day before the month outside the Americas', () => {
  const { summary } = analyzeText('Meet Friday at 2:30 at the depot.', {
    timeZone: 'Europe/London',
  });

  expect(summary).toBe('Meeting set for Friday 15 Jan at 2:30 pm (depot).');
});

test.each([
  ['Move Friday to 4 pm.', 'Viewing moved to Friday, Jan 15 at 4 pm.'],
  ['Please cancel Friday.', 'Viewing cancelled.'],
  ["I can't make Friday.", 'Viewing possibly cancelled.'],
  ['See you Friday at two.', 'Viewing confirmed for Friday, Jan 15 at 2 pm.'],
])('reports the outcome of "%s"', (transcript, expected) => {
  expect(analyzeText(transcript, { existingEvents: [FRIDAY_VIEWING] }).summary).toBe(expected);
});

test('counts the tasks beyond the third', () => {
  const { summary } = analyzeText('Buy milk. Pay the rent. Print the plans. Order more toner.');

  expect(summary).toContain('To do: buy milk; pay the rent; print the plans; and 1 more.');
});

test('quotes the key sentence of a call without items', () => {
  const { summary } = analyzeText(
    'Hello. | My bill went up and nobody told me. | Sorry about that.',
  );

  expect(summary).toBe(
    '“My bill went up and nobody told me.” No appointments or tasks were found.',
  );
});

test('lists topics where unpunctuated text has no sentence to quote', () => {
  const { summary } = analyzeText('about the kitchen renovation | meet friday at two for lunch');

  expect(summary).toBe(
    'Lunch set for Friday, Jan 15 at 2 pm. Talked about the kitchen renovation.',
  );
});

test('quotes no sentence with a relative day', () => {
  const { summary } = analyzeText('My parcel went missing in the post yesterday.');

  expect(summary).not.toContain('yesterday');
});

test('leads with the reason for a call that only sets tasks', () => {
  const { summary } = analyzeText("I'm calling about my tax return. | I'll send the forms.");

  expect(summary).toBe("“I'm calling about my tax return.” To do: send the forms.");
});

test.each([
  ['a greeting', 'Hi Sam, my drain is blocked.', 'My drain is blocked.'],
  ['a final day', 'My drain got blocked on Sunday.', 'My drain got blocked.'],
  ['an unpunctuated run-on', 'hi my drain is blocked okay', 'My drain is blocked.'],
])('quotes the reason without %s', (_, transcript, expected) => {
  expect(analyzeText(transcript).summary).toContain(`“${expected}”`);
});

test.each([
  ['a fragment', 'Navy, with a yellow lining.'],
  ['an embedded clause', 'i wonder whether the library has reopened'],
  ['an unpunctuated clause with two verbs', 'i need someone to tell me what my house is worth'],
])('does not quote %s', (_, transcript) => {
  expect(analyzeText(transcript).summary).not.toContain('“');
});

test('names no topic that was heard unclearly', () => {
  const { summary } = analyzeText('i am calling about my giraffe~0.4 and it is all fine thank you');

  expect(summary).toBe('No appointments or tasks were found.');
});

test('reports a wrong number', () => {
  expect(analyzeText("Is that the garage? | You've got the wrong number.").summary).toBe(
    'Wrong number.',
  );
});
