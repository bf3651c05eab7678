// Builds scheduling.lm.bin and scheduling.dict. docs/speech.md describes the inputs.
// Usage: npm run models:language -- DIALOGUE_TEXT_FILE OUTPUT_DIRECTORY
import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import profanities from 'naughty-words/en.json' with { type: 'json' };
import { CONTACT_NAME_TOKENS } from '../../src/analysis/transcription/pocketsphinx/contactName.js';
import {
  SENTENCE_END,
  SENTENCE_START,
} from '../../src/analysis/transcription/pocketsphinx/lattice.js';
import { MODEL_PATHS } from '../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import {
  formatArpa,
  getMixtureProbability,
  interpolateModels,
  pruneModel,
  type WeightedModel,
} from './language/ngramModel.js';
import { readTrieModel } from './language/readTrieModel.js';
import { generateBusinessText, generateDialogueText } from './language/trainingText.js';
import { trainKneserNey } from './language/trainKneserNey.js';
import { getHeadword, readLines, writeDictionary } from './textFiles.js';

const MIXTURE_WEIGHTS = { stock: 0.3, dialogues: 0.4, business: 0.3 };
const DIALOGUE_VARIANT_COUNT = 8;
const BUSINESS_VARIANT_COUNT = 200;
const VOCABULARY_SIZE = 9000;
const PRUNING_THRESHOLD = 3e-8;
/** These sound like "p m" and "okay", and would take part of their confidence. */
const REDUNDANT_SPELLINGS = ['pm', 'ok'];

/** The same for "a m". */
const REDUNDANT_PRONUNCIATION = 'am(2) EY EH M';

const [dialogueTextPath, outputDirectory] = process.argv.slice(2);
if (!dialogueTextPath || !outputDirectory) {
  throw new Error('Expected the arguments DIALOGUE_TEXT_FILE and OUTPUT_DIRECTORY');
}

const dictionaryLines = [
  ...readLines(MODEL_PATHS.stockDictionary),
  ...readLines(new URL('language/pronunciations.dict', import.meta.url)),
].filter((line) => line !== REDUNDANT_PRONUNCIATION);
const dialogueText = generateDialogueText(readLines(dialogueTextPath), DIALOGUE_VARIANT_COUNT);
const businessText = generateBusinessText(BUSINESS_VARIANT_COUNT);
const components: WeightedModel[] = [
  { model: readTrieModel(MODEL_PATHS.stockLanguageModel), weight: MIXTURE_WEIGHTS.stock },
  {
    model: trainKneserNey(dialogueText, DIALOGUE_VARIANT_COUNT),
    weight: MIXTURE_WEIGHTS.dialogues,
  },
  { model: trainKneserNey(businessText, BUSINESS_VARIANT_COUNT), weight: MIXTURE_WEIGHTS.business },
];

const vocabulary = selectVocabulary(dictionaryLines.map(getHeadword));
const model = interpolateModels(components, vocabulary);
pruneModel(model, PRUNING_THRESHOLD);

const arpaPath = join(outputDirectory, 'scheduling.arpa');
writeFileSync(arpaPath, formatArpa(model));
execFileSync('sphinx_lm_convert', [
  '-i',
  arpaPath,
  '-o',
  join(outputDirectory, 'scheduling.lm.bin'),
]);
rmSync(arpaPath);

writeDictionary(join(outputDirectory, 'scheduling.dict'), dictionaryLines, vocabulary);
console.log(`Wrote ${model.size} n-grams over ${vocabulary.size} words to ${outputDirectory}`);

/** The likeliest words. Profanities are left out, so that an error never puts one in a calendar. */
function selectVocabulary(pronounceableWords: string[]): Set<string> {
  const excludedWords = new Set([...profanities, ...REDUNDANT_SPELLINGS]);
  const words = [...new Set(pronounceableWords)]
    .filter((word) => /^[a-z][a-z']*$/.test(word) && !excludedWords.has(word))
    .map((word) => ({ word, probability: getMixtureProbability(components, word) }))
    .sort((left, right) => right.probability - left.probability)
    .slice(0, VOCABULARY_SIZE)
    .map(({ word }) => word);
  return new Set([SENTENCE_START, SENTENCE_END, ...Object.values(CONTACT_NAME_TOKENS), ...words]);
}
