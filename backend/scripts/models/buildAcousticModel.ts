// Adapts the stock wideband model to telephone speech. docs/speech.md describes the method.
// Usage: npm run models:acoustic -- HARPER_VALLEY_DIRECTORY OUTPUT_DIRECTORY
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { MODEL_PATHS } from '../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import { alignUtterances } from './acoustic/alignUtterances.js';
import { estimateMapModel, floorVariances } from './acoustic/estimateMapModel.js';
import { mergeGaussians } from './acoustic/mergeGaussians.js';
import { prepareCorpus } from './acoustic/prepareCorpus.js';
import { projectModel } from './acoustic/projectModel.js';
import { runTool, SPHINXTRAIN_DIRECTORY } from './acoustic/runTool.js';
import { writeShards, type Shard } from './acoustic/shards.js';
import {
  readCodebookBySenone,
  readGaussianFile,
  readStockModel,
  readTrainingCounts,
  writeModel,
  type AcousticModel,
  type TrainingCounts,
} from './acoustic/sphinxFiles.js';
import { getHeadword, readLines, writeDictionary } from './textFiles.js';

const STOCK_FILTER_BANK = { lowerHz: 130, upperHz: 6800, filterCount: 25 };
const TELEPHONE_FILTER_BANK = { lowerHz: 200, upperHz: 3700, filterCount: 20 };
/** Half of the stock model's, because evaluating Gaussians dominates the recognizer's CPU time. */
const DENSITY_COUNT = 64;
const MAP_ITERATION_COUNT = 2;
/** The MLLR transform has few parameters, so part of the corpus is enough. */
const MLLR_SHARD_COUNT = 3;

const [corpusDirectory, outputDirectory] = process.argv.slice(2);
if (!corpusDirectory || !outputDirectory) {
  throw new Error('Expected the arguments HARPER_VALLEY_DIRECTORY and OUTPUT_DIRECTORY');
}

// A failed run leaves this directory, with each tool's log, for diagnosis.
const workingDirectory = mkdtempSync(join(tmpdir(), 'ringnote-acoustic-model-'));
const getStockPath = (fileName: string) => join(MODEL_PATHS.stockAcousticModel, fileName);
const getWorkingPath = (fileName: string) => join(workingDirectory, fileName);
const runSphinxTrain = (tool: string, options: Record<string, string | number>) =>
  runTool(join(SPHINXTRAIN_DIRECTORY, tool), options, getWorkingPath(`${tool}.log`));

console.log(`Preparing features in ${workingDirectory}`);
const projectedModel = await createProjectedModel();
const dictionaryLines = readLines(MODEL_PATHS.stockDictionary);
const utterances = prepareCorpus(
  corpusDirectory,
  new Set(dictionaryLines.map(getHeadword)),
  workingDirectory,
);
writeDictionary(
  getWorkingPath('train.dict'),
  dictionaryLines,
  new Set(utterances.flatMap(({ words }) => words)),
);
await Promise.all(writeShards(utterances, workingDirectory).map(extractFeatures));

console.log(`Aligning ${utterances.length} utterances`);
const alignedUtterances = await alignUtterances(utterances, workingDirectory);
const shards = writeShards(alignedUtterances, workingDirectory);

console.log('Estimating the MLLR transform and merging Gaussians');
const mllrShards = shards.slice(0, MLLR_SHARD_COUNT);
const { occupancies } = await accumulateCounts(mllrShards);
const priorModel = mergeGaussians(
  { ...projectedModel, means: await transformMeans(mllrShards) },
  occupancies,
  readCodebookBySenone(getWorkingPath('mdef.txt')),
  DENSITY_COUNT,
);
writeModel(workingDirectory, priorModel);

for (let iteration = 1; iteration <= MAP_ITERATION_COUNT; iteration++) {
  console.log(`MAP update ${iteration} of ${MAP_ITERATION_COUNT}`);
  writeModel(workingDirectory, estimateMapModel(priorModel, await accumulateCounts(shards)));
}

await exportModel(outputDirectory);
rmSync(workingDirectory, { recursive: true });

/** Makes the working directory a complete model: the stock one, with the telephone front end. */
async function createProjectedModel(): Promise<AcousticModel> {
  for (const fileName of ['mdef', 'noisedict', 'transition_matrices']) {
    copyFileSync(getStockPath(fileName), getWorkingPath(fileName));
  }
  await execa('pocketsphinx_mdef_convert', [
    '-text',
    getStockPath('mdef'),
    getWorkingPath('mdef.txt'),
  ]);

  const { lowerHz, upperHz, filterCount } = TELEPHONE_FILTER_BANK;
  const frontEnd = readFileSync(getStockPath('feat.params'), 'utf8')
    .replace(/-lowerf .*/, `-lowerf ${lowerHz}`)
    .replace(/-upperf .*/, `-upperf ${upperHz}`)
    .replace(/-nfilt .*/, `-nfilt ${filterCount}`);
  writeFileSync(
    getWorkingPath('feat.params'),
    `${frontEnd}-remove_silence no\n-dither yes\n-seed 1\n`,
  );

  const stockModel = floorVariances(readStockModel(MODEL_PATHS.stockAcousticModel));
  const model = projectModel(stockModel, STOCK_FILTER_BANK, TELEPHONE_FILTER_BANK);
  writeModel(workingDirectory, model);
  return model;
}

async function extractFeatures(shard: Shard): Promise<void> {
  const options = {
    argfile: getWorkingPath('feat.params'),
    c: shard.controlPath,
    raw: 'yes',
    di: workingDirectory,
    ei: 'raw',
    do: workingDirectory,
    eo: 'mfc',
  };
  await runTool('sphinx_fe', options, join(shard.directory, 'sphinx_fe.log'));
}

/** One Baum-Welch pass with the model in the working directory. */
async function accumulateCounts(shards: Shard[]): Promise<TrainingCounts> {
  await Promise.all(shards.map(runBaumWelch));
  return readTrainingCounts(shards.map(({ directory }) => directory));
}

async function runBaumWelch(shard: Shard): Promise<void> {
  const options = {
    moddeffn: getWorkingPath('mdef.txt'),
    meanfn: getWorkingPath('means'),
    varfn: getWorkingPath('variances'),
    mixwfn: getWorkingPath('mixture_weights'),
    tmatfn: getWorkingPath('transition_matrices'),
    fdictfn: getWorkingPath('noisedict'),
    dictfn: getWorkingPath('train.dict'),
    ts2cbfn: '.ptm.',
    feat: '1s_c_d_dd',
    svspec: '0-12/13-25/26-38',
    cmn: 'current',
    agc: 'none',
    topn: 8,
    '2passvar': 'no',
    timing: 'no',
    ctlfn: shard.controlPath,
    lsnfn: shard.transcriptPath,
    cepdir: workingDirectory,
    accumdir: shard.directory,
  };
  await runTool(join(SPHINXTRAIN_DIRECTORY, 'bw'), options, join(shard.directory, 'bw.log'));
}

async function transformMeans(shards: Shard[]): Promise<Float32Array> {
  await runSphinxTrain('mllr_solve', {
    meanfn: getWorkingPath('means'),
    varfn: getWorkingPath('variances'),
    accumdir: shards.map(({ directory }) => directory).join(','),
    outmllrfn: getWorkingPath('mllr_matrix'),
  });
  await runSphinxTrain('mllr_transform', {
    inmeanfn: getWorkingPath('means'),
    mllrmat: getWorkingPath('mllr_matrix'),
    outmeanfn: getWorkingPath('transformed_means'),
  });
  return readGaussianFile(getWorkingPath('transformed_means'));
}

async function exportModel(directory: string): Promise<void> {
  mkdirSync(directory, { recursive: true });
  await runSphinxTrain('mk_s2sendump', {
    pocketsphinx: 'yes',
    moddeffn: getWorkingPath('mdef.txt'),
    mixwfn: getWorkingPath('mixture_weights'),
    sendumpfn: join(directory, 'sendump'),
  });
  for (const fileName of [
    'feat.params',
    'mdef',
    'means',
    'noisedict',
    'transition_matrices',
    'variances',
  ]) {
    copyFileSync(getWorkingPath(fileName), join(directory, fileName));
  }
  copyFileSync(getStockPath('README'), join(directory, 'LICENSE'));
}
