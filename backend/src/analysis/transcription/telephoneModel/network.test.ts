import * as tf from '@tensorflow/tfjs-core';
import { expect, it } from 'vitest';
import { parseNetwork, scoreFrames, serializeNetwork } from './network.js';
import { initializeTensorBackend } from './tensorBackend.js';

await initializeTensorBackend();

const createLayer = (weights: number[][], biases: number[]) => ({
  weights: tf.tensor2d(weights),
  biases: tf.tensor1d(biases),
});
const NETWORK = {
  frameLayers: [createLayer([[1]], [0]), createLayer([[-1]], [0])],
  senoneLayer: createLayer([[1, 2]], [0, 10]),
};

it('rectifies the hidden layers, and not the embedding or the scores', () => {
  expect(scoreFrames(NETWORK, Float32Array.of(3, -3)).arraySync()).toEqual([
    [-3, 4],
    [0, 10],
  ]);
});

it('scores the same after serialization', () => {
  const network = parseNetwork(serializeNetwork(NETWORK));

  expect(scoreFrames(network, Float32Array.of(3)).arraySync()).toEqual([[-3, 4]]);
});
