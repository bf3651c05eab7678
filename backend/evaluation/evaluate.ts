// Prints the extraction scores of each set in calls/held-out/, with and without punctuation.
import { readCallSets, removePunctuation } from './labelledCalls.js';
import { scoreCalls } from './scoreCalls.js';

const rows = [...readCallSets('held-out')].flatMap(([name, calls]) => [
  [name, scoreCalls(calls)],
  [`${name}, unpunctuated`, scoreCalls(calls.map(removePunctuation))],
]);
console.table(Object.fromEntries(rows));
