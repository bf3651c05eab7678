import { expect, test } from 'vitest';
import { extractEvents } from '../testing/transcripts.js';

test('quotes the whole sentence of punctuated text', () => {
  const [event] = extractEvents("I'm away tomorrow, but could we meet Friday at two? | Sure.");

  expect(event?.quote).toBe("I'm away tomorrow, but could we meet Friday at two?");
});

test('leaves unclear words out of a quote', () => {
  const [event] = extractEvents("let's meet friday at two p m at the giraffe~0.1 tangle");

  expect(event?.quote).toBe("Let's meet Friday at 2 pm.");
});

test('cuts an unpunctuated quote where another sentence begins', () => {
  const [event] = extractEvents('nice weather okay meet friday at two p m cheers mate');

  expect(event?.quote).toBe('Meet Friday at 2 pm.');
});
