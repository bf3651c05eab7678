import { expect, it } from 'vitest';
import { readCalls, removePunctuation } from './labelledCalls.js';
import { addWordErrors } from './wordErrors.js';

const [call] = readCalls(new URL('calls/training/everyday.jsonl', import.meta.url));
const joinTurns = ({ turns }: { turns: { text: string }[] }) =>
  turns.map(({ text }) => text).join(' ');

it('changes some words', () => {
  expect(joinTurns(addWordErrors(call!))).not.toBe(joinTurns(removePunctuation(call!)));
});

it('makes the same errors each time, so that training is repeatable', () => {
  expect(addWordErrors(call!)).toEqual(addWordErrors(call!));
});
