// TensorFlow.js's own gradients multiply with transposed operands, which the wasm backend does
// about 10 times slower than a transposition followed by a plain product.
import * as tf from '@tensorflow/tfjs-core';
import {
  applyLayers,
  computeActivations,
  type Layer,
} from '../../../src/analysis/transcription/telephoneModel/network.js';

/** Two networks that map a frame and the description of a senone into one embedding space. */
export interface Encoders {
  frameLayers: Layer[];
  senoneLayers: Layer[];
}

/** Scores a frame's embedding by its squared distance to each of `senoneEmbeddings`, negated. */
export function createSenoneLayer(senoneEmbeddings: tf.Tensor): Layer {
  return {
    weights: tf.transpose(senoneEmbeddings as tf.Tensor2D),
    biases: tf.mul(tf.sum(tf.square(senoneEmbeddings), 1), -0.5),
  };
}

/**
 * The contrastive loss of telling each frame's senone from the other senones of the batch, and its
 * gradients in the order of `listParameters`. Since those others are drawn from the prior, the
 * optimal scores are log likelihoods, which the decoder needs, and not posteriors.
 */
export function computeGradients(
  { frameLayers, senoneLayers }: Encoders,
  frameInputs: tf.Tensor,
  senoneInputs: tf.Tensor,
  identity: tf.Tensor,
): { loss: tf.Tensor; gradients: tf.Tensor[] } {
  const frameActivations = computeActivations(frameLayers, frameInputs);
  const senoneActivations = computeActivations(senoneLayers, senoneInputs);
  const frames = frameActivations.at(-1)!;
  const senones = senoneActivations.at(-1)!;

  const probabilities = tf.softmax(applyLayers([createSenoneLayer(senones)], frames));
  const errors = tf.sub(probabilities, identity);
  const errorsBySenone = tf.transpose(errors);
  const senoneGradient = tf.sub(
    tf.matMul(errorsBySenone, frames),
    tf.mul(tf.sum(errorsBySenone, 1, true), senones),
  );
  return {
    loss: tf.neg(tf.sum(tf.log(tf.sum(tf.mul(probabilities, identity), 1)))),
    gradients: [
      ...backpropagate(frameLayers, frameActivations, tf.matMul(errors, senones)),
      ...backpropagate(senoneLayers, senoneActivations, senoneGradient),
    ],
  };
}

export function listParameters({ frameLayers, senoneLayers }: Encoders): tf.Tensor[] {
  return [...frameLayers, ...senoneLayers].flatMap(({ weights, biases }) => [weights, biases]);
}

function backpropagate(
  layers: Layer[],
  activations: tf.Tensor[],
  outputGradient: tf.Tensor,
): tf.Tensor[] {
  const gradients: tf.Tensor[] = [];
  let gradient = outputGradient;
  for (let index = layers.length - 1; index >= 0; index--) {
    const inputs = activations[index]!;
    gradients.unshift(tf.matMul(tf.transpose(inputs), gradient), tf.sum(gradient, 0));
    if (index === 0) break;
    gradient = tf.mul(tf.matMul(gradient, tf.transpose(layers[index]!.weights)), tf.step(inputs));
  }
  return gradients;
}
