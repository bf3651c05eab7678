import { expect, it } from 'vitest';
import { loadNetwork } from '../../../src/analysis/transcription/telephoneModel/loadNetwork.js';
import { INPUT_LENGTH } from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { exportNetwork } from './exportNetwork.js';
import { computeActivations } from './gradients.js';
import { applyLayer } from './layers.js';
import { createSmallNetwork, createValues } from './smallNetwork.js';

it('gives the server the scores that training computes', async () => {
  const network = createSmallNetwork();
  const features = createValues(6 * INPUT_LENGTH).map((value) => value / 4);
  const expected = applyLayer(network.output, computeActivations(network, features).embeddings);

  const scoreSteps = await loadNetwork(exportNetwork(network));

  expect([...(await scoreSteps(features))]).toEqual(
    [...expected.values].map((value) => expect.closeTo(value, 2)),
  );
});

it('refuses to export a parameter that would overflow', () => {
  const network = createSmallNetwork();
  network.output.biases[0] = 16;

  expect(() => exportNetwork(network)).toThrow('A parameter is not within ±16');
});
