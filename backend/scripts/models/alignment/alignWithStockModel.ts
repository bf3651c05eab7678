import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MODEL_PATHS } from '../../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import { decodeUtterance } from '../corpus/spectra.js';
import type { LabelledUtterance, PreparedUtterance } from '../corpus/utterances.js';
import { readLines, writeDictionary } from '../textFiles.js';
import { alignPhones } from './alignPhones.js';
import { alignWords } from './alignWords.js';
import { runTool } from './runTool.js';
import { writeShards } from './shards.js';
import { getStockPath, type PhoneDefinition } from './sphinxFiles.js';

/**
 * Labels wideband utterances with CMU Sphinx's tools, which are too slow for a whole corpus. Every
 * word must be in the stock dictionary, and `directory` must hold mdef.txt.
 */
export async function alignWithStockModel(
  utterances: PreparedUtterance[],
  definitions: PhoneDefinition[],
  directory: string,
): Promise<LabelledUtterance[]> {
  const vocabulary = new Set(utterances.flatMap(({ words }) => words));
  writeDictionary(
    join(directory, 'train.dict'),
    readLines(MODEL_PATHS.stockDictionary),
    vocabulary,
  );
  await extractCepstra(utterances, directory);
  const spokenUtterances = await alignWords(utterances, directory);
  const frameSenonesById = await alignPhones(spokenUtterances, definitions, directory);
  return utterances.flatMap(({ id, spectraPath, frameCount }) => {
    const frameSenones = frameSenonesById.get(id)?.subarray(0, frameCount);
    return frameSenones ? { spectraPath, frameSenones } : [];
  });
}

/** Writes `ID.mfc` for each utterance. */
async function extractCepstra(utterances: PreparedUtterance[], directory: string): Promise<void> {
  for (const utterance of utterances) {
    writeFileSync(join(directory, `${utterance.id}.raw`), decodeUtterance(utterance));
  }
  const runs = writeShards(utterances, directory).map((shard) => {
    const options = {
      argfile: getStockPath('feat.params'),
      remove_silence: 'no',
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
