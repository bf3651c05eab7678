import {
  addProduct,
  addValues,
  createMatrix,
  scaleMatrix,
  scaleValues,
  transpose,
  wrapMatrix,
  type Matrix,
} from './matrices.js';
import type { Layer } from './network.js';

const WEIGHT_DECAY = 0.05;
const ADAM = { meanDecay: 0.9, varianceDecay: 0.99, epsilon: 1e-8 };
const MUON = {
  momentum: 0.95,
  /** Gives an update about the size of Adam's, so that both share a learning rate. */
  rootMeanSquare: 0.2,
  iterationCount: 5,
  /** The Newton-Schulz polynomial of Jordan et al., which moves singular values toward 1. */
  coefficients: { linear: 3.4445, cubic: -4.775, quintic: 2.0315 },
};

/** Each member has the shape of `layer`. */
export interface LayerState {
  layer: Layer;
  /** One for each shard of the batch. */
  gradients: Layer[];
  means: Layer;
  variances: Layer;
}

export interface LayerUpdate extends LayerState {
  /** Muon suits a hidden layer's weights, and Adam those of senones that few batches contain. */
  optimizer: 'muon' | 'adam';
  learningRate: number;
}

export function updateLayer(update: LayerUpdate): void {
  const { layer, gradients, means, variances, optimizer, learningRate } = update;
  for (const name of ['weights', 'biases'] as const) {
    const gradient = new Float32Array(layer[name].length);
    for (const shardGradient of gradients) addValues(gradient, shardGradient[name]);
    const direction =
      name === 'weights' && optimizer === 'muon'
        ? getMuonDirection(wrapMatrix(gradient, layer.outputCount), means[name])
        : getAdamDirection(gradient, means[name], variances[name]);
    addValues(direction, layer[name], WEIGHT_DECAY);
    addValues(layer[name], direction, -learningRate);
  }
}

/** Also updates `means` and `variances`. The learning rate's warm-up covers their initial bias. */
function getAdamDirection(gradient: Float32Array, means: Float32Array, variances: Float32Array) {
  const direction = new Float32Array(gradient.length);
  for (let index = 0; index < gradient.length; index++) {
    means[index]! += (1 - ADAM.meanDecay) * (gradient[index]! - means[index]!);
    variances[index]! += (1 - ADAM.varianceDecay) * (gradient[index]! ** 2 - variances[index]!);
    direction[index] = means[index]! / (Math.sqrt(variances[index]!) + ADAM.epsilon);
  }
  return direction;
}

/** The orthogonalized Nesterov momentum. Also updates `velocity`, and overwrites `gradient`. */
function getMuonDirection(gradient: Matrix, velocity: Float32Array): Float32Array {
  scaleValues(velocity, MUON.momentum);
  addValues(velocity, gradient.values);
  addValues(gradient.values, velocity, MUON.momentum);
  const scale = MUON.rootMeanSquare * Math.sqrt(Math.max(gradient.rowCount, gradient.columnCount));
  return scaleMatrix(orthogonalize(gradient), scale).values;
}

/** Keeps the singular vectors of `matrix`, and makes its singular values about 1. */
export function orthogonalize(matrix: Matrix): Matrix {
  const { linear, cubic, quintic } = MUON.coefficients;
  const norm = Math.sqrt(matrix.values.reduce((sum, value) => sum + value ** 2, 0));
  let result = scaleMatrix(matrix, 1 / (norm + ADAM.epsilon));
  for (let iteration = 0; iteration < MUON.iterationCount; iteration++) {
    const gram = createMatrix(matrix.columnCount, matrix.columnCount);
    addProduct(gram, transpose(result), result);
    const polynomial = addProduct(scaleMatrix(gram, cubic), gram, gram, quintic);
    result = addProduct(scaleMatrix(result, linear), result, polynomial);
  }
  return result;
}
