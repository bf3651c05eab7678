// Trains models/outcome-weights.tsv. docs/analysis.md describes the method.
// Usage: npm run models:outcomes -- [MORE_CALLS.jsonl...]
import { writeFileSync } from 'node:fs';
import {
  readCalls,
  readCallSets,
  removePunctuation,
  splitSentences,
  type LabelledCall,
} from '../../evaluation/labelledCalls.js';
import { addWordErrors } from '../../evaluation/wordErrors.js';
import { WEIGHTS_PATH, type Weights } from '../../src/analysis/extraction/scoring/weights.js';
import { createExamples, type Example } from './examples.js';
import { trainWeights } from './trainWeights.js';
import { buildVocabulary } from './vocabulary.js';

/** Smaller weights are half of the file, and leaving them out changes no score. */
const MIN_WEIGHT = 0.04;

function createAllExamples(calls: LabelledCall[]): Example[] {
  return calls
    .flatMap((call) => [call, removePunctuation(call), splitSentences(call), addWordErrors(call)])
    .flatMap(createExamples);
}

function formatLines(weights: Weights): string[] {
  return [...weights]
    .flatMap(([name, valueWeights]) =>
      [...valueWeights]
        .filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT)
        .map(([value, weight]) => `${name}\t${value}\t${weight.toFixed(2)}\n`),
    )
    .sort();
}

const ownExamples = createAllExamples([...readCallSets('training').values()].flat());
const otherExamples = createAllExamples(process.argv.slice(2).flatMap(readCalls));
// Other corpora adjust the weights, but add none for their own wording.
const weights = trainWeights([...ownExamples, ...otherExamples], buildVocabulary(ownExamples));
const lines = formatLines(weights);
writeFileSync(WEIGHTS_PATH, lines.join(''));
console.log(
  `Wrote ${lines.length} weights from ${ownExamples.length + otherExamples.length} transcripts`,
);
