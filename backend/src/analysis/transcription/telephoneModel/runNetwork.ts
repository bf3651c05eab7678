import { setImmediate } from 'node:timers/promises';
import * as tf from '@tensorflow/tfjs-core';
import { INPUT_LENGTH, type Layer, type Network } from './network.js';
import { computeValues } from './tensorBackend.js';

/** Maps values indexed [step][input] to values indexed [step][output]. */
type LayerFunction = (inputs: tf.Tensor2D, activation?: 'linear' | 'relu') => tf.Tensor2D;

export interface NetworkRunner {
  /** Maps an utterance's inputs to embeddings. It yields to the event loop after each block. */
  embedSteps(inputs: Float32Array): Promise<Float32Array>;
  /** Maps embeddings to log likelihoods, indexed [step][senone]. */
  scoreSteps(embeddings: Float32Array): Float32Array;
}

/** Copies the parameters of `network` to the tensor backend, which must be initialized. */
export function createNetworkRunner(network: Network): NetworkRunner {
  const input = loadLayer(network.input);
  const blocks = network.blocks.map(({ convolution, projection }) => {
    const [convolve, project] = [loadLayer(convolution), loadLayer(projection)];
    return (state: tf.Tensor2D) => tf.add(state, project(convolve(state, 'relu')));
  });
  const embedding = loadLayer(network.embedding);
  const output = loadLayer(network.output);
  const width = network.input.outputCount;

  return {
    async embedSteps(inputs) {
      let state = applyToRows(input, inputs, INPUT_LENGTH);
      for (const block of blocks) {
        state = applyToRows(block, state, width);
        await setImmediate();
      }
      return applyToRows(embedding, state, width);
    },
    scoreSteps: (embeddings) => applyToRows(output, embeddings, network.output.inputCount),
  };
}

function loadLayer(layer: Layer): LayerFunction {
  const { tapCount, dilation, inputCount, outputCount } = layer;
  const filter = tf.tensor4d(layer.weights, [1, tapCount, inputCount, outputCount]);
  const bias = tf.tensor1d(layer.biases);
  return (inputs, activation = 'linear') => {
    // The steps are the columns of an image that is one row high.
    const x = tf.reshape<tf.Rank.R3>(inputs, [1, -1, inputCount]);
    const options = { strides: 1, dilations: [1, dilation] as [number, number] };
    const image = tf.fused.conv2d({ x, filter, bias, activation, pad: 'same', ...options });
    return tf.reshape(image, [-1, outputCount]);
  };
}

function applyToRows(
  apply: (rows: tf.Tensor2D) => tf.Tensor,
  values: Float32Array,
  rowLength: number,
): Float32Array {
  return computeValues(() => apply(tf.tensor2d(values, [values.length / rowLength, rowLength])));
}
