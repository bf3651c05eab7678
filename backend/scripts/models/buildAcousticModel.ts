// Trains the telephone model. docs/speech.md describes the method and the corpora.
// Usage: npm run models:acoustic -- CORPORA_DIRECTORY OUTPUT_DIRECTORY
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { MODEL_PATHS } from '../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import { alignCorpus } from './alignment/alignCorpus.js';
import { alignWithStockModel } from './alignment/alignWithStockModel.js';
import { createLexicon } from './alignment/lexicon.js';
import { convertModelDefinition, writeTransitionMatrices } from './alignment/sphinxFiles.js';
import { listAn4Utterances } from './corpus/an4.js';
import { listCommonVoiceUtterances } from './corpus/commonVoice.js';
import { listHarperValleyUtterances } from './corpus/harperValley.js';
import { listLibriSpeechUtterances } from './corpus/libriSpeech.js';
import { synthesizeUtterances } from './corpus/synthesizedSpeech.js';
import type { PreparedUtterance, SourceUtterance } from './corpus/utterances.js';
import { exportNetwork } from './network/exportNetwork.js';
import { RECOGNIZER_ARCHITECTURE } from './network/network.js';
import { trainNetwork } from './network/trainNetwork.js';
import { readLines } from './textFiles.js';
import { runTask } from './workers/workerPool.js';

const MIN_FRAME_COUNT = 40;
const SEED_UTTERANCE_COUNT = 800;
const UPDATE_COUNT = 4200;
/** A phone can skip one of its three states, since it can be shorter than three of the model's steps. */
const TRANSITION_PROBABILITIES = [
  [0.35, 0.4, 0.25, 0],
  [0, 0.35, 0.4, 0.25],
  [0, 0, 0.5, 0.5],
];

const [corporaDirectory, outputDirectory] = process.argv.slice(2);
if (!corporaDirectory || !outputDirectory) {
  throw new Error('Expected the arguments CORPORA_DIRECTORY and OUTPUT_DIRECTORY');
}

// A failed run leaves this directory, with each tool's log, for diagnosis.
const workingDirectory = mkdtempSync(join(tmpdir(), 'ringnote-acoustic-model-'));

console.log(`Preparing the audio in ${workingDirectory}`);
const commonVoiceDirectory = join(corporaDirectory, 'common-voice');
const audiobooks = await prepareUtterances(
  listLibriSpeechUtterances(join(corporaDirectory, 'LibriSpeech')),
);
const calls = await prepareUtterances(
  listHarperValleyUtterances(join(corporaDirectory, 'gridspace-stanford-harper-valley')),
);
const otherUtterances = await prepareUtterances([
  ...listAn4Utterances(join(corporaDirectory, 'an4')),
  ...readdirSync(commonVoiceDirectory).flatMap((release) =>
    listCommonVoiceUtterances(join(commonVoiceDirectory, release, 'en')),
  ),
  ...(await synthesizeUtterances(workingDirectory)),
]);

console.log('Aligning audiobooks with the stock model');
const definitions = await convertModelDefinition(workingDirectory);
const lexicon = createLexicon(readLines(MODEL_PATHS.stockDictionary), definitions);
const seed = await alignWithStockModel(selectSeed(audiobooks), definitions, workingDirectory);

console.log('Aligning all utterances');
// The calls count twice, because they are the only spontaneous speech on telephone lines.
const corpus = [...calls, ...calls, ...audiobooks, ...otherUtterances];
const labelledUtterances = await alignCorpus(corpus, seed, lexicon);

console.log('Training the telephone model');
const network = await trainNetwork(labelledUtterances, RECOGNIZER_ARCHITECTURE, UPDATE_COUNT);

const getOutputPath = (modelPath: string) => join(outputDirectory, basename(modelPath));
writeFileSync(getOutputPath(MODEL_PATHS.telephoneNetwork), exportNetwork(network));
writeTransitionMatrices(getOutputPath(MODEL_PATHS.telephoneTransitions), TRANSITION_PROBABILITIES);
rmSync(workingDirectory, { recursive: true });

async function prepareUtterances(utterances: SourceUtterance[]): Promise<PreparedUtterance[]> {
  const preparedUtterances = await Promise.all(
    utterances.map((utterance) =>
      runTask('writeSpectra', { utterance, directory: workingDirectory }),
    ),
  );
  return preparedUtterances.filter(({ frameCount }) => frameCount >= MIN_FRAME_COUNT);
}

/** The stock model needs wideband audio, and a pronunciation for every word. */
function selectSeed(utterances: PreparedUtterance[]): PreparedUtterance[] {
  const candidates = utterances.filter(
    ({ codec, words }) =>
      !codec && words.every((word) => lexicon.getPronunciations(word).length > 0),
  );
  const stride = Math.ceil(candidates.length / SEED_UTTERANCE_COUNT);
  return candidates.filter((_, index) => index % stride === 0);
}
