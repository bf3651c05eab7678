import { expect, it } from 'vitest';
import { INPUT_LENGTH } from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { UNKNOWN_SENONE } from '../alignment/stateGraph.js';
import { computeGradient } from './gradients.js';
import { addValues } from './matrices.js';
import { listLayers } from './network.js';
import { createSmallNetwork, createValues } from './smallNetwork.js';

const STEP_SIZE = 1e-3;
const BATCH = {
  inputs: createValues(6 * INPUT_LENGTH).map((value) => value / 4),
  senones: Int16Array.of(7, 7, 300, UNKNOWN_SENONE, 12, 5000),
};

it.each(
  [0, 1, 2, 3, 4, 5, 6].flatMap((index) => [
    ['weights', index] as const,
    ['biases', index] as const,
  ]),
)('predicts how the loss changes with the %s of layer %i', (name, index) => {
  const [network, gradient] = [createSmallNetwork(), createSmallNetwork()];
  const loss = computeGradient(network, BATCH, gradient);
  const direction = listLayers(gradient)[index]![name];
  const norm = Math.hypot(...direction);

  addValues(listLayers(network)[index]![name], direction, STEP_SIZE / norm);

  const slope = (computeGradient(network, BATCH, createSmallNetwork()) - loss) / STEP_SIZE;
  expect(slope / norm).toBeCloseTo(1, 1);
});

it('has no loss for the steps of an unknown word', () => {
  const batch = { ...BATCH, senones: BATCH.senones.map(() => UNKNOWN_SENONE) };

  expect(computeGradient(createSmallNetwork(), batch, createSmallNetwork())).toBe(0);
});
