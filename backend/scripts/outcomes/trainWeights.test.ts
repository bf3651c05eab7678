import { expect, test } from 'vitest';
import type { LabelledCall } from '../../evaluation/labelledCalls.js';
import { findLikelyCandidates } from '../../src/analysis/extraction/scoring/scoreCandidates.js';
import { createExamples } from './examples.js';
import { trainWeights } from './trainWeights.js';
import { buildVocabulary } from './vocabulary.js';

function buildExamples(reply: string, isBooked: boolean, count: number) {
  const calls = Array.from({ length: count }, (_, index): LabelledCall => ({
    id: `${reply}-${index}`,
    startedAt: '2027-01-11T10:00:00Z',
    timeZone: 'UTC',
    direction: 'incoming',
    existingEvents: [],
    turns: [{ text: 'Can we meet Friday at two?' }, { text: reply }],
    expected: {
      events: isBooked ? [{ startAt: '2027-01-15T14:00:00Z' }] : [],
      eventUpdates: [],
      eventCancellations: [],
      tasks: [],
    },
  }));
  return calls.flatMap(createExamples);
}

test('training learns replies that no rule knows', () => {
  const accepted = buildExamples('Splendiferous.', true, 60);
  const refused = buildExamples('Preposterous.', false, 60);
  const examples = [...accepted, ...refused];

  const weights = trainWeights(examples, buildVocabulary(examples));

  expect(findLikelyCandidates(accepted[0].discussion, weights)).toMatchObject([
    { kind: 'booking' },
  ]);
  expect(findLikelyCandidates(refused[0].discussion, weights)).toEqual([]);
});

test('a word outside the vocabulary gets no weight', () => {
  const common = buildExamples('Splendiferous.', true, 20);
  const rare = buildExamples('Preposterous.', false, 2);
  const examples = [...common, ...rare];

  const replyWeights = trainWeights(examples, buildVocabulary(examples)).get('replyWords');

  expect(replyWeights?.has('splendiferous')).toBe(true);
  expect(replyWeights?.has('preposterous')).toBe(false);
});
