import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import type { LabelledUtterance, PreparedUtterance } from '../corpus/utterances.js';
import type { Architecture, Network } from '../network/network.js';
import { trainNetwork } from '../network/trainNetwork.js';
import { runTask } from '../workers/workerPool.js';
import type { Lexicon } from './lexicon.js';
import { createStateGraph } from './stateGraph.js';

/** A small network is quick, and its short context keeps the labels at the sounds' own times. */
const ALIGNER_ARCHITECTURE: Architecture = {
  width: 128,
  hiddenWidth: 192,
  dilations: [1, 1, 2],
  embeddingLength: 48,
};
const UPDATE_COUNTS = [300, 700];
const NEIGHBOR_COUNT = 8;

/** Labels `utterances` in rounds. Each trains a network on the last one's labels, or `seed`. */
export async function alignCorpus(
  utterances: PreparedUtterance[],
  seed: LabelledUtterance[],
  lexicon: Lexicon,
): Promise<LabelledUtterance[]> {
  let labelledUtterances = seed;
  for (const updateCount of UPDATE_COUNTS) {
    const network = await trainNetwork(labelledUtterances, ALIGNER_ARCHITECTURE, updateCount);
    labelledUtterances = await alignWithNetwork(utterances, network, lexicon);
    console.log(`Aligned ${labelledUtterances.length} of ${utterances.length} utterances`);
  }
  return labelledUtterances;
}

async function alignWithNetwork(
  utterances: PreparedUtterance[],
  network: Network,
  lexicon: Lexicon,
): Promise<LabelledUtterance[]> {
  // Bounds the number of graphs in memory.
  const limit = pLimit(2 * availableParallelism());
  const runs = Array.from({ length: Math.ceil(utterances.length / NEIGHBOR_COUNT) }, (_, index) =>
    limit(() =>
      runTask('alignUtterances', {
        network,
        utterances: utterances
          .slice(index * NEIGHBOR_COUNT, (index + 1) * NEIGHBOR_COUNT)
          .map((utterance) => ({
            ...utterance,
            graph: createStateGraph(utterance.words, lexicon),
          })),
      }),
    ),
  );
  return (await Promise.all(runs)).flat();
}
