// Prints the extraction scores of each set in calls/held-out/, in four forms of transcript.
import { readCallSets, removePunctuation, splitSentences } from './labelledCalls.js';
import { scoreCalls } from './scoreCalls.js';
import { addWordErrors } from './wordErrors.js';

const rows = [...readCallSets('held-out')].flatMap(([name, calls]) => [
  [name, scoreCalls(calls)],
  [`${name}, unpunctuated`, scoreCalls(calls.map(removePunctuation))],
  [`${name}, by sentence`, scoreCalls(calls.map(splitSentences))],
  [`${name}, word errors`, scoreCalls(calls.map(addWordErrors))],
]);
console.table(Object.fromEntries(rows));
