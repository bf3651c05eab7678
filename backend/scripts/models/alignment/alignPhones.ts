import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { TrainingUtterance } from '../corpus/utterances.js';
import { readLines } from '../textFiles.js';
import { runTool, SPHINXTRAIN_DIRECTORY } from './runTool.js';
import { writeShards, type Shard } from './shards.js';
import type { PhoneDefinition } from './sphinxFiles.js';

/** The MLLR transform has few parameters, so part of the corpus is enough. */
const MLLR_SHARD_COUNT = 3;

export interface AlignedUtterance {
  id: string;
  phones: { senones: number[]; frameCount: number }[];
}

/**
 * Adapts the model in `directory` to the utterances with one MLLR transform, then finds the frames
 * of each of their phones. Drops the utterances that `bw` cannot align.
 */
export async function alignPhones(
  utterances: TrainingUtterance[],
  definitions: PhoneDefinition[],
  directory: string,
): Promise<AlignedUtterance[]> {
  const shards = writeShards(utterances, directory);
  const meansPath = await adaptMeans(shards.slice(0, MLLR_SHARD_COUNT), directory);
  const options = { meanfn: meansPath, viterbi: 'yes', outphsegdir: directory };
  await Promise.all(shards.map((shard) => runBaumWelch(shard, directory, options)));

  const senonesByName = new Map(
    definitions.map(({ base, left, right, position, senones }) => [
      position === '-' ? base : `${base} ${left} ${right} ${position}`,
      senones,
    ]),
  );
  return utterances.flatMap(({ id }) => {
    const segmentationPath = join(directory, `${id}.phseg`);
    if (!existsSync(segmentationPath)) return [];
    // After the heading, a line is "firstFrame lastFrame score name".
    const phones = readLines(segmentationPath)
      .slice(1)
      .map((line) => {
        const [firstFrame, lastFrame, , ...name] = line.trim().split(/\s+/);
        const frameCount = Number(lastFrame) - Number(firstFrame) + 1;
        return { senones: senonesByName.get(name.join(' '))!, frameCount };
      });
    return { id, phones };
  });
}

/** Returns the path of the transformed means. */
async function adaptMeans(shards: Shard[], directory: string): Promise<string> {
  const getPath = (fileName: string) => join(directory, fileName);
  const runSphinxTrain = (tool: string, options: Record<string, string>) =>
    runTool(join(SPHINXTRAIN_DIRECTORY, tool), options, getPath(`${tool}.log`));

  await Promise.all(
    shards.map((shard) => runBaumWelch(shard, directory, { meanfn: getPath('means') })),
  );
  await runSphinxTrain('mllr_solve', {
    meanfn: getPath('means'),
    varfn: getPath('variances'),
    accumdir: shards.map((shard) => shard.directory).join(','),
    outmllrfn: getPath('mllr_matrix'),
  });
  await runSphinxTrain('mllr_transform', {
    inmeanfn: getPath('means'),
    mllrmat: getPath('mllr_matrix'),
    outmeanfn: getPath('adapted_means'),
  });
  return getPath('adapted_means');
}

async function runBaumWelch(
  shard: Shard,
  directory: string,
  extraOptions: Record<string, string>,
): Promise<void> {
  const options = {
    moddeffn: join(directory, 'mdef.txt'),
    varfn: join(directory, 'variances'),
    mixwfn: join(directory, 'mixture_weights'),
    tmatfn: join(directory, 'transition_matrices'),
    fdictfn: join(directory, 'noisedict'),
    dictfn: join(directory, 'train.dict'),
    ts2cbfn: '.ptm.',
    feat: '1s_c_d_dd',
    svspec: '0-12/13-25/26-38',
    cmn: 'current',
    agc: 'none',
    timing: 'no',
    ctlfn: shard.controlPath,
    lsnfn: shard.transcriptPath,
    cepdir: directory,
    accumdir: shard.directory,
    ...extraOptions,
  };
  await runTool(join(SPHINXTRAIN_DIRECTORY, 'bw'), options, join(shard.directory, 'bw.log'));
}
