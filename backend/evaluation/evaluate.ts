// Prints the extraction scores of each set in calls/held-out/, in three forms of transcript.
import { readCallSets, removePunctuation, splitSentences } from './labelledCalls.js';
import { scoreCalls } from './scoreCalls.js';

const rows = [...readCallSets('held-out')].flatMap(([name, calls]) => [
  [name, scoreCalls(calls)],
  [`${name}, unpunctuated`, scoreCalls(calls.map(removePunctuation))],
  [`${name}, by sentence`, scoreCalls(calls.map(splitSentences))],
]);
console.table(Object.fromEntries(rows));
