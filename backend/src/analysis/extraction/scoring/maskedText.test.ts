import { expect, test } from 'vitest';
import { findTasksAndMentions } from '../../analyzeTranscript.js';
import { buildCall } from '../testing/transcripts.js';
import { getSurroundings, getTurnWords, maskText } from './maskedText.js';

const call = buildCall('It costs 95 dollars. | Can we meet next Friday at half past two? | Yes.');
const { mentions } = findTasksAndMentions(call);
const text = maskText(call.clauses, mentions);

test('a day and a time each become one word', () => {
  expect(getTurnWords(text, 1)).toEqual(['can', 'we', 'meet', 'DAY', 'at', 'TIME']);
});

test('any other number becomes "#"', () => {
  expect(getTurnWords(text, 0)).toEqual(['it', 'costs', '#', 'dollars']);
});

test('the surroundings of a mention end with its turn', () => {
  const [{ clause, day }] = mentions;

  expect(getSurroundings(text, clause, day, 6)).toEqual({
    before: ['^', 'can', 'we', 'meet'],
    after: ['at', 'TIME', '$'],
  });
});
