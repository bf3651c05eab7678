// Trains the telephone model. docs/speech.md describes the method.
// Usage: npm run models:acoustic -- HARPER_VALLEY_DIRECTORY OUTPUT_FILE
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MODEL_PATHS } from '../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import { serializeNetwork } from '../../src/analysis/transcription/telephoneModel/network.js';
import { initializeTensorBackend } from '../../src/analysis/transcription/telephoneModel/tensorBackend.js';
import { alignPhones } from './alignment/alignPhones.js';
import { alignWords } from './alignment/alignWords.js';
import { extractCepstra, writeAlignmentModel } from './alignment/prepareAlignment.js';
import { readStockModel } from './alignment/sphinxFiles.js';
import { cutCorpusUtterances } from './corpus/harperValley.js';
import { synthesizeUtterances } from './corpus/synthesizedSpeech.js';
import { describeSenones } from './network/describeSenones.js';
import { labelUtterances } from './network/trainingFrames.js';
import { trainNetwork } from './network/trainNetwork.js';
import { getHeadword, readLines, writeDictionary } from './textFiles.js';

const [corpusDirectory, outputPath] = process.argv.slice(2);
if (!corpusDirectory || !outputPath) {
  throw new Error('Expected the arguments HARPER_VALLEY_DIRECTORY and OUTPUT_FILE');
}

// A failed run leaves this directory, with each tool's log, for diagnosis.
const workingDirectory = mkdtempSync(join(tmpdir(), 'ringnote-acoustic-model-'));

console.log(`Preparing the audio in ${workingDirectory}`);
const dictionaryLines = readLines(MODEL_PATHS.stockDictionary);
const vocabulary = new Set(dictionaryLines.map(getHeadword));
const utterances = [
  ...cutCorpusUtterances(corpusDirectory, vocabulary, workingDirectory),
  ...(await synthesizeUtterances(vocabulary, workingDirectory)),
];
writeDictionary(
  join(workingDirectory, 'train.dict'),
  dictionaryLines,
  new Set(utterances.flatMap(({ words }) => words)),
);

console.log(`Aligning ${utterances.length} utterances`);
const stockModel = readStockModel(MODEL_PATHS.stockAcousticModel);
const phoneDefinitions = await writeAlignmentModel(stockModel, workingDirectory);
await extractCepstra(utterances, workingDirectory);
const spokenUtterances = await alignWords(utterances, workingDirectory);
const alignedUtterances = await alignPhones(spokenUtterances, phoneDefinitions, workingDirectory);

console.log(`Training on ${alignedUtterances.length} utterances`);
await initializeTensorBackend();
const network = trainNetwork(
  labelUtterances(alignedUtterances, workingDirectory),
  describeSenones(stockModel, phoneDefinitions),
);

writeFileSync(outputPath, serializeNetwork(network));
rmSync(workingDirectory, { recursive: true });
