import * as tf from '@tensorflow/tfjs-core';

export interface Layer {
  /** Indexed [input][output]. */
  weights: tf.Tensor2D;
  biases: tf.Tensor1D;
}

export interface AcousticNetwork {
  /** Map a frame in its context to an embedding. */
  frameLayers: Layer[];
  /** Maps an embedding to the log likelihood of each senone (tied triphone state). */
  senoneLayer: Layer;
}

/** Returns `inputs`, then the output of each layer. All but the last layer are rectified. */
export function computeActivations(layers: Layer[], inputs: tf.Tensor): tf.Tensor[] {
  const activations = [inputs];
  for (const [index, { weights, biases }] of layers.entries()) {
    const activation = index < layers.length - 1 ? 'relu' : 'linear';
    activations.push(
      tf.fused.matMul({ a: activations[index]!, b: weights, bias: biases, activation }),
    );
  }
  return activations;
}

export function applyLayers(layers: Layer[], inputs: tf.Tensor): tf.Tensor {
  return computeActivations(layers, inputs).at(-1)!;
}

/** Maps rows of `inputs` to log likelihoods, indexed [frame][senone]. */
export function scoreFrames(
  { frameLayers, senoneLayer }: AcousticNetwork,
  inputs: Float32Array,
): tf.Tensor {
  const [inputLength] = frameLayers[0]!.weights.shape;
  const rows = tf.tensor2d(inputs, [inputs.length / inputLength, inputLength]);
  return applyLayers([senoneLayer], applyLayers(frameLayers, rows));
}

/** Little-endian float32 values: each layer's input count, output count, weights and biases. */
export function serializeNetwork({ frameLayers, senoneLayer }: AcousticNetwork): Uint8Array {
  const values = [...frameLayers, senoneLayer].flatMap(({ weights, biases }) => [
    ...weights.shape,
    ...weights.dataSync(),
    ...biases.dataSync(),
  ]);
  return new Uint8Array(Float32Array.from(values).buffer);
}

export function parseNetwork(bytes: Uint8Array): AcousticNetwork {
  const values = new Float32Array(new Uint8Array(bytes).buffer);
  let position = 0;
  const readValues = (count: number) => values.slice(position, (position += count));

  const layers: Layer[] = [];
  while (position < values.length) {
    const [inputCount = 0, outputCount = 0] = readValues(2);
    layers.push({
      weights: tf.tensor2d(readValues(inputCount * outputCount), [inputCount, outputCount]),
      biases: tf.tensor1d(readValues(outputCount)),
    });
  }
  return { frameLayers: layers.slice(0, -1), senoneLayer: layers.at(-1)! };
}
