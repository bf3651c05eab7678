import { expect, test } from 'vitest';
import { buildCall } from '../testing/transcripts.js';

function extractTopicNames(transcript: string): string[] {
  return buildCall(transcript).topics.map(({ name }) => name);
}

test.each([
  ['the stated reason', "The dog is asleep. I'm calling about the lease.", 'the lease'],
  ['a request', 'I saw the van. I need a ladder.', 'a ladder'],
  ['a repeated noun', 'I saw the van and the ladder. | Which ladder?', 'the ladder'],
  ['an earlier noun', 'I saw the van. | Oh. | Yes. | I saw the ladder.', 'the van'],
  ['a noun without a determiner', 'You asked about electric vans.', 'electric vans'],
  ["a relative's possession", "Your daughter's bike has arrived.", 'the bike'],
])('ranks %s first', (_, transcript, expected) => {
  expect(extractTopicNames(transcript)[0]).toBe(expected);
});

test.each([
  ['a generic noun', "I've got a question."],
  ['the name in a greeting', 'The Orchard Bakery. | Hello.'],
  ["the caller's occupation", "Hello. | It's Ian, the plumber."],
  ['a comparison', 'It sounds like a kettle.'],
  ['a demonstrative subject', 'that suits fine'],
])('takes no topic from %s', (_, transcript) => {
  expect(extractTopicNames(transcript)).toEqual([]);
});
