import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { MODEL_PATHS } from '../../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import type { TrainingUtterance } from '../corpus/utterances.js';
import { projectModel } from './projectModel.js';
import { runTool } from './runTool.js';
import { writeShards } from './shards.js';
import {
  readPhoneDefinitions,
  writeModel,
  type GaussianModel,
  type PhoneDefinition,
} from './sphinxFiles.js';

const STOCK_FILTER_BANK = { lowerHz: 130, upperHz: 6800, filterCount: 25 };
const TELEPHONE_FILTER_BANK = { lowerHz: 200, upperHz: 3700, filterCount: 20 };

/** Makes `directory` a complete model: the stock one, with a telephone front end. */
export async function writeAlignmentModel(
  stockModel: GaussianModel,
  directory: string,
): Promise<PhoneDefinition[]> {
  const getStockPath = (fileName: string) => join(MODEL_PATHS.stockAcousticModel, fileName);
  for (const fileName of ['mdef', 'noisedict', 'transition_matrices']) {
    copyFileSync(getStockPath(fileName), join(directory, fileName));
  }

  const { lowerHz, upperHz, filterCount } = TELEPHONE_FILTER_BANK;
  const frontEnd = readFileSync(getStockPath('feat.params'), 'utf8')
    .replace(/-lowerf .*/, `-lowerf ${lowerHz}`)
    .replace(/-upperf .*/, `-upperf ${upperHz}`)
    .replace(/-nfilt .*/, `-nfilt ${filterCount}`);
  writeFileSync(
    join(directory, 'feat.params'),
    `${frontEnd}-remove_silence no\n-dither yes\n-seed 1\n`,
  );
  writeModel(directory, projectModel(stockModel, STOCK_FILTER_BANK, TELEPHONE_FILTER_BANK));

  const definitionPath = join(directory, 'mdef.txt');
  await execa('pocketsphinx_mdef_convert', ['-text', getStockPath('mdef'), definitionPath]);
  return readPhoneDefinitions(definitionPath);
}

/** Writes `ID.mfc` beside each utterance's audio, with the front end of the model in `directory`. */
export async function extractCepstra(
  utterances: TrainingUtterance[],
  directory: string,
): Promise<void> {
  const runs = writeShards(utterances, directory).map((shard) => {
    const options = {
      argfile: join(directory, 'feat.params'),
      c: shard.controlPath,
      raw: 'yes',
      di: directory,
      ei: 'raw',
      do: directory,
      eo: 'mfc',
    };
    return runTool('sphinx_fe', options, join(shard.directory, 'sphinx_fe.log'));
  });
  await Promise.all(runs);
}
