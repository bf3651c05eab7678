import { expect, it } from 'vitest';
import { loadNetwork } from '../../../src/analysis/transcription/telephoneModel/loadNetwork.js';
import {
  INPUT_LENGTH,
  SENONE_COUNT,
} from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { exportNetwork } from './exportNetwork.js';
import { computeActivations } from './gradients.js';
import { applyLayer } from './layers.js';
import { createNetwork, type Network } from './network.js';
import { createSmallNetwork, createValues, SMALL_ARCHITECTURE } from './smallNetwork.js';

const FEATURES = createValues(6 * INPUT_LENGTH).map((value) => value / 4);

function computeTrainingScores(network: Network): number[] {
  return [...applyLayer(network.output, computeActivations(network, FEATURES).embeddings).values];
}

async function computeServerScores(network: Network): Promise<number[]> {
  const scoreSteps = await loadNetwork(exportNetwork(network));
  return [...(await scoreSteps(FEATURES))];
}

it('gives the server the scores that training computes', async () => {
  // Multiples of 1/64 are exported without rounding.
  const network = createNetwork(SMALL_ARCHITECTURE, (length) =>
    createValues(length).map((value) => Math.round(value * 64) / 64),
  );

  expect(await computeServerScores(network)).toEqual(
    computeTrainingScores(network).map((value) => expect.closeTo(value, 4)),
  );
});

it('keeps a parameter to 3 decimals', async () => {
  const network = createSmallNetwork();
  // Without weights, each step's scores are the biases.
  network.output.weights.fill(0);

  const scores = await computeServerScores(network);

  expect(scores.slice(0, SENONE_COUNT)).toEqual(
    [...network.output.biases].map((value) => expect.closeTo(value, 3)),
  );
});

it('refuses to export a parameter that would overflow', () => {
  const network = createSmallNetwork();
  network.output.biases[0] = 16;

  expect(() => exportNetwork(network)).toThrow('A parameter is not within ±16');
});
