import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readLines } from '../textFiles.js';
import { runTool, SPHINXTRAIN_DIRECTORY } from './runTool.js';
import { writeShards, type Shard, type Transcript } from './shards.js';
import { getStockPath, writeMixtureWeights, type PhoneDefinition } from './sphinxFiles.js';

/**
 * Finds the frames of each phone with the stock model, and divides them equally among its states.
 * Returns each frame's senone by utterance ID, without the utterances that `bw` cannot align.
 */
export async function alignPhones(
  utterances: Transcript[],
  definitions: PhoneDefinition[],
  directory: string,
): Promise<Map<string, Int16Array>> {
  writeMixtureWeights(getStockPath('sendump'), join(directory, 'mixture_weights'));
  await Promise.all(
    writeShards(utterances, directory).map((shard) => runBaumWelch(shard, directory)),
  );

  const senonesByName = new Map(definitions.map(({ name, senones }) => [name, senones]));
  const frameSenonesById = new Map<string, Int16Array>();
  for (const { id } of utterances) {
    const segmentationPath = join(directory, `${id}.phseg`);
    if (!existsSync(segmentationPath)) continue;
    // After the heading, a line is "firstFrame lastFrame score name".
    const frameSenones = readLines(segmentationPath)
      .slice(1)
      .flatMap((line) => {
        const [firstFrame, lastFrame, , ...name] = line.trim().split(/\s+/);
        const frameCount = Number(lastFrame) - Number(firstFrame) + 1;
        const senones = senonesByName.get(name.join(' '))!;
        return Array.from(
          { length: frameCount },
          (_, frame) => senones[Math.floor(((frame + 0.5) * senones.length) / frameCount)]!,
        );
      });
    frameSenonesById.set(id, Int16Array.from(frameSenones));
  }
  return frameSenonesById;
}

async function runBaumWelch(shard: Shard, directory: string): Promise<void> {
  const options = {
    moddeffn: join(directory, 'mdef.txt'),
    meanfn: getStockPath('means'),
    varfn: getStockPath('variances'),
    mixwfn: join(directory, 'mixture_weights'),
    tmatfn: getStockPath('transition_matrices'),
    fdictfn: getStockPath('noisedict'),
    dictfn: join(directory, 'train.dict'),
    ts2cbfn: '.ptm.',
    feat: '1s_c_d_dd',
    svspec: '0-12/13-25/26-38',
    cmn: 'current',
    agc: 'none',
    timing: 'no',
    viterbi: 'yes',
    ctlfn: shard.controlPath,
    lsnfn: shard.transcriptPath,
    cepdir: directory,
    accumdir: shard.directory,
    outphsegdir: directory,
  };
  await runTool(join(SPHINXTRAIN_DIRECTORY, 'bw'), options, join(shard.directory, 'bw.log'));
}
