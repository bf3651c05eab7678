import { expect, it } from 'vitest';
import { createSmallNetwork, SMALL_ARCHITECTURE } from '../../../testing/networks.js';
import {
  INPUT_LENGTH,
  listLayers,
  parseNetwork,
  serializeNetwork,
  trimToSteps,
  type Network,
} from './network.js';

const listParameters = (network: Network) =>
  listLayers(network).flatMap(({ weights, biases }) => [...weights, ...biases]);

it('keeps each parameter to 3 decimals through serialization', () => {
  const network = createSmallNetwork();

  const parsedNetwork = parseNetwork(serializeNetwork(network), SMALL_ARCHITECTURE);

  expect(listParameters(parsedNetwork)).toEqual(
    listParameters(network).map((value) => expect.closeTo(value, 3)),
  );
});

it('refuses to serialize a parameter that would overflow', () => {
  const network = createSmallNetwork();
  network.output.biases[0] = 16;

  expect(() => serializeNetwork(network)).toThrow('A parameter is not within ±16');
});

it('drops a last frame that does not fill a step', () => {
  expect(trimToSteps(new Float32Array(2.5 * INPUT_LENGTH))).toHaveLength(2 * INPUT_LENGTH);
});
