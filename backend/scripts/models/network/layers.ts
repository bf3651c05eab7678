import {
  addProduct,
  addValues,
  createMatrix,
  sliceRows,
  transpose,
  wrapMatrix,
  type Matrix,
} from './matrices.js';
import type { Layer } from './network.js';

/** `inputs` and the result have one row for each step. Steps outside `inputs` count as zero. */
export function applyLayer(layer: Layer, inputs: Matrix): Matrix {
  const outputs = createMatrix(inputs.rowCount, layer.outputCount);
  for (let step = 0; step < outputs.rowCount; step++) {
    outputs.values.set(layer.biases, step * layer.outputCount);
  }
  for (const { getWeights, getInputs, getOutputs } of listTaps(layer, inputs.rowCount)) {
    addProduct(getOutputs(outputs), getInputs(inputs), getWeights(layer));
  }
  return outputs;
}

/** Writes the gradient of the layer's parameters to `gradient`, and returns that of `inputs`. */
export function backpropagateLayer(
  layer: Layer,
  inputs: Matrix,
  outputGradient: Matrix,
  gradient: Layer,
): Matrix {
  gradient.weights.fill(0);
  gradient.biases.fill(0);
  for (let step = 0; step < inputs.rowCount; step++) {
    addValues(gradient.biases, sliceRows(outputGradient, step, 1).values);
  }
  const inputGradient = createMatrix(inputs.rowCount, layer.inputCount);
  for (const { getWeights, getInputs, getOutputs } of listTaps(layer, inputs.rowCount)) {
    const errors = getOutputs(outputGradient);
    addProduct(getWeights(gradient), transpose(getInputs(inputs)), errors);
    addProduct(getInputs(inputGradient), errors, transpose(getWeights(layer)));
  }
  return inputGradient;
}

/** Each tap multiplies a range of input steps by its weights, into a shifted range of outputs. */
function listTaps({ tapCount, dilation, inputCount, outputCount }: Layer, stepCount: number) {
  return Array.from({ length: tapCount }, (_, tap) => {
    const offset = (tap - (tapCount - 1) / 2) * dilation;
    const rowCount = stepCount - Math.abs(offset);
    return {
      getWeights: ({ weights }: Layer) =>
        sliceRows(wrapMatrix(weights, outputCount), tap * inputCount, inputCount),
      getInputs: (matrix: Matrix) => sliceRows(matrix, Math.max(0, offset), rowCount),
      getOutputs: (matrix: Matrix) => sliceRows(matrix, Math.max(0, -offset), rowCount),
    };
  });
}
