import { INPUT_LENGTH } from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { findMaximum } from '../../../src/analysis/transcription/telephoneModel/senoneScoreFile.js';
import { UNKNOWN_SENONE } from '../alignment/stateGraph.js';
import { applyLayer, backpropagateLayer } from './layers.js';
import { addValues, scaleValues, sliceRows, wrapMatrix, type Matrix } from './matrices.js';
import type { Network } from './network.js';

/** A senone whose logit is further below the best one counts as impossible, which saves its `exp`. */
const MAX_LOGIT_GAP = 10;

export interface Batch {
  /** Indexed [step][input]. */
  inputs: Float32Array;
  /** The label of each step. */
  senones: Int16Array;
}

/** Runs every layer but the output, and keeps each one's input. */
export function computeActivations(network: Network, inputs: Float32Array) {
  const features = wrapMatrix(inputs, INPUT_LENGTH);
  let state = applyLayer(network.input, features);
  const blocks = network.blocks.map(({ convolution, projection }) => {
    const input = state;
    const hidden = applyLayer(convolution, input);
    keepWherePositive(hidden, hidden);
    state = applyLayer(projection, hidden);
    addValues(state.values, input.values);
    return { input, hidden };
  });
  return { features, blocks, state, embeddings: applyLayer(network.embedding, state) };
}

/** Returns the summed cross-entropy of the batch's labels, and writes its gradient to `gradient`. */
export function computeGradient(network: Network, batch: Batch, gradient: Network): number {
  const { features, blocks, state, embeddings } = computeActivations(network, batch.inputs);
  const logits = applyLayer(network.output, embeddings);
  const loss = batch.senones.reduce(
    (sum, senone, step) => sum + replaceWithErrors(sliceRows(logits, step, 1).values, senone),
    0,
  );

  const embeddingErrors = backpropagateLayer(network.output, embeddings, logits, gradient.output);
  const errors = backpropagateLayer(network.embedding, state, embeddingErrors, gradient.embedding);
  for (const [index, { input, hidden }] of [...blocks.entries()].reverse()) {
    const { convolution, projection } = network.blocks[index]!;
    const target = gradient.blocks[index]!;
    const hiddenErrors = backpropagateLayer(projection, hidden, errors, target.projection);
    keepWherePositive(hiddenErrors, hidden);
    const inputErrors = backpropagateLayer(convolution, input, hiddenErrors, target.convolution);
    addValues(errors.values, inputErrors.values);
  }
  backpropagateLayer(network.input, features, errors, gradient.input);
  return loss;
}

/** Replaces one step's `logits` with the gradient of their cross-entropy, and returns that loss. */
function replaceWithErrors(logits: Float32Array, senone: number): number {
  if (senone === UNKNOWN_SENONE) {
    logits.fill(0);
    return 0;
  }
  const bestLogit = findMaximum(logits);
  const labelGap = bestLogit - logits[senone]!;
  let sum = 0;
  for (let index = 0; index < logits.length; index++) {
    const gap = bestLogit - logits[index]!;
    sum += logits[index] = gap < MAX_LOGIT_GAP ? Math.exp(-gap) : 0;
  }
  scaleValues(logits, 1 / sum);
  logits[senone]! -= 1;
  return Math.log(sum) + labelGap;
}

/** The rectifier, and its derivative. */
function keepWherePositive({ values }: Matrix, { values: conditions }: Matrix): void {
  for (let index = 0; index < values.length; index++) {
    values[index]! *= Number(conditions[index]! > 0);
  }
}
