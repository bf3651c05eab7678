import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MODEL_PATHS } from '../../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import { runTool } from './runTool.js';
import { writeShards, type Shard, type Transcript } from './shards.js';

/**
 * Adds the pauses and pronunciation variants that were spoken, which `bw` cannot infer, by decoding
 * each utterance against a grammar of its own words. Drops the utterances that do not match theirs.
 * `directory` holds the features and train.dict.
 */
export async function alignWords(
  utterances: Transcript[],
  directory: string,
): Promise<Transcript[]> {
  for (const { id, words } of utterances) {
    writeFileSync(join(directory, `${id}.fsg`), formatLinearGrammar(id, words));
  }
  const shards = writeShards(utterances, directory);
  return (await Promise.all(shards.map((shard) => alignShard(shard, directory)))).flat();
}

async function alignShard(shard: Shard, directory: string): Promise<Transcript[]> {
  const segmentationPath = join(shard.directory, 'words.seg');
  await runTool(
    'pocketsphinx_batch',
    {
      hmm: MODEL_PATHS.stockAcousticModel,
      dict: join(directory, 'train.dict'),
      ctl: shard.controlPath,
      cepdir: directory,
      fsgctl: shard.controlPath,
      fsgdir: directory,
      fsgext: '.fsg',
      hypseg: segmentationPath,
      bestpath: 'no',
      beam: 1e-80,
      pbeam: 1e-80,
      wbeam: 1e-60,
    },
    join(shard.directory, 'align.log'),
  );
  return readFileSync(segmentationPath, 'utf8')
    .split('\n')
    .map(parseSegmentation)
    .filter(({ words }) => words.length > 0);
}

function formatLinearGrammar(name: string, words: string[]): string {
  return [
    `FSG_BEGIN ${name}`,
    `NUM_STATES ${words.length + 1}`,
    'START_STATE 0',
    `FINAL_STATE ${words.length}`,
    ...words.map((word, state) => `TRANSITION ${state} ${state + 1} 1.0 ${word}`),
    'FSG_END\n',
  ].join('\n');
}

/** A line is the ID, 8 fields of totals, then "frame acousticScore languageScore word" per word. */
function parseSegmentation(line: string): Transcript {
  const [id = '', ...fields] = line.split(' ');
  const words = fields
    .slice(8)
    .filter((_, index) => index % 4 === 3)
    .join(' ')
    // `bw` receives the leading and trailing silence as <s> and </s>.
    .replace(/^(<sil> ?)+|( <sil>)+$/g, '')
    .replace(/( <sil>)+/g, ' <sil>');
  return { id, words: words.split(' ').filter(Boolean) };
}
