import { expect, it } from 'vitest';
import { createTranscriber } from '../analysis/transcription/createTranscriber.js';
import { synthesizeSpeech } from '../testing/audioFiles.js';
import { analyzeRequests } from './analyzeRequests.js';

const SENTENCES = ["Let's meet Friday at 2 pm.", 'Great, see you Friday at 2 pm.'];
const segments = SENTENCES.map((text) => ({ text }));
const expectedItems = [{ kind: 'event', startAt: '2027-01-15T14:00:00-05:00' }];

function formatRequest(fields: object) {
  return JSON.stringify({
    callId: 'c1',
    startedAt: '2027-01-11T10:05:00-05:00',
    timeZone: 'America/New_York',
    direction: 'outgoing',
    ...fields,
  });
}

async function collectResponses(lines: string[]) {
  const responses = [];
  for await (const response of analyzeRequests(lines, createTranscriber()))
    responses.push(response);
  return responses;
}

it('analyzes a transcript', async () => {
  const responses = await collectResponses([formatRequest({ segments })]);

  expect(responses).toMatchObject([{ callId: 'c1', items: expectedItems }]);
});

it('analyzes a recording', async () => {
  const audioPath = await synthesizeSpeech(SENTENCES);

  const responses = await collectResponses([formatRequest({ audioPath })]);

  expect(responses).toMatchObject([{ callId: 'c1', items: expectedItems }]);
});

it('ignores blank lines', async () => {
  expect(await collectResponses(['', '  '])).toEqual([]);
});

it.each([
  ['malformed JSON', '{"callId":', null],
  ['a request without input', formatRequest({ callId: 'bad' }), 'bad'],
  ['an unknown time zone', formatRequest({ callId: 'bad', segments, timeZone: 'Mars' }), 'bad'],
  ['a missing audio file', formatRequest({ callId: 'bad', audioPath: 'missing.m4a' }), 'bad'],
])('reports %s and continues with the next line', async (_, line, callId) => {
  const responses = await collectResponses([line, formatRequest({ segments })]);

  expect(responses).toMatchObject([
    { callId, items: [], error: expect.any(String) },
    { callId: 'c1', items: expectedItems },
  ]);
});
