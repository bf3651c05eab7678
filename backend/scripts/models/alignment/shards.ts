import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Fixed, so that the order of summation, and with it the model, is the same on every machine. */
const SHARD_COUNT = 16;

export interface Transcript {
  id: string;
  words: string[];
}

/** A part of the corpus that one tool process handles. */
export interface Shard {
  directory: string;
  /** Lists the IDs of the shard's utterances. */
  controlPath: string;
  /** Lists their words, in the same order. */
  transcriptPath: string;
}

export function writeShards(utterances: Transcript[], parentDirectory: string): Shard[] {
  return Array.from({ length: SHARD_COUNT }, (_, shardIndex) => {
    const directory = join(parentDirectory, `shard-${shardIndex}`);
    const shard = {
      directory,
      controlPath: join(directory, 'ids.ctl'),
      transcriptPath: join(directory, 'words.lsn'),
    };
    const members = utterances.filter((_, index) => index % SHARD_COUNT === shardIndex);
    mkdirSync(directory, { recursive: true });
    writeFileSync(shard.controlPath, members.map(({ id }) => `${id}\n`).join(''));
    writeFileSync(
      shard.transcriptPath,
      members.map(({ id, words }) => `<s> ${words.join(' ')} </s> (${id})\n`).join(''),
    );
    return shard;
  });
}
