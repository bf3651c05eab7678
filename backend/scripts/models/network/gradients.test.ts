import * as tf from '@tensorflow/tfjs-core';
import { expect, it } from 'vitest';
import { initializeTensorBackend } from '../../../src/analysis/transcription/telephoneModel/tensorBackend.js';
import { computeGradients, listParameters } from './gradients.js';

await initializeTensorBackend();

const STEP_SIZE = 0.001;

const createMatrix = (seed: number) => tf.randomUniform<tf.Rank.R2>([3, 3], -1, 1, 'float32', seed);
const createLayer = (seed: number) => ({
  weights: tf.variable(createMatrix(seed)),
  biases: tf.variable(tf.tensor1d([0.5, 0.2, -0.1])),
});

it.each([0, 1, 2, 3, 4, 5])('predicts the change of the loss with parameter %i', (index) => {
  const encoders = { frameLayers: [1, 2].map(createLayer), senoneLayers: [createLayer(3)] };
  const evaluate = () => computeGradients(encoders, createMatrix(4), createMatrix(5), tf.eye(3));
  const parameter = listParameters(encoders)[index] as tf.Variable;
  const { loss, gradients } = evaluate();

  parameter.assign(tf.add(parameter, STEP_SIZE));

  const slope = (evaluate().loss.dataSync()[0]! - loss.dataSync()[0]!) / STEP_SIZE;
  expect(slope).toBeCloseTo(tf.sum(gradients[index]!).dataSync()[0]!, 1);
});
