import { expect, test } from 'vitest';
import { findSlotMentions } from '../mentions/slotMentions.js';
import { buildCall } from '../testing/transcripts.js';
import { classifyMentions } from './mentionRoles.js';

test.each([
  ['How about Friday?', ['proposed']],
  ["You're booked in for Friday at two.", ['proposed']],
  ["I've got a slot on Friday at two.", ['proposed']],
  ["Two o'clock?", ['proposed']],
  ["We're fully booked and the next opening is Friday.", ['proposed']],
  ['My sister lands Friday.', ['neutral']],
  ["Friday's no good.", ['refused']],
  ["I can't do Friday.", ['refused']],
  ['Any day, just not Friday.', ['refused']],
  ["I've got a funeral on Friday.", ['refused']],
  ["Friday I'm at a conference.", ['refused']],
  ['Move Friday to 4 pm.', ['superseded', 'proposed']],
  ['Can we push it from two to four?', ['superseded', 'proposed']],
  ['Monday instead of Friday?', ['proposed', 'superseded']],
  ['Drop the car off by 8:30 am.', ['arrival']],
  ['When does it end? | At five.', ['ending']],
  ['How can I help you today?', ['incidental']],
  ['We close at five.', ['incidental']],
  ['My policy expires on March 3rd.', ['incidental']],
  ["What's the deadline? | Friday at noon.", ['incidental']],
  ["I'm busy until four pm.", ['incidental']],
  ['We spoke on Friday.', ['incidental']],
])('classifies the mentions of "%s" as %j', (transcript, expected) => {
  const call = buildCall(transcript);

  const mentions = classifyMentions(findSlotMentions(call.clauses, call.start.date, []), call);

  expect(mentions.map(({ role }) => role)).toEqual(expected);
});
