import { FRAMES_PER_SEC } from '../../audio/measureFrames.js';
import { BAND_COUNT } from './bandPowers.js';

/** The network scores pairs of frames, which halves its own work and the decoder's. */
export const FRAMES_PER_STEP = 2;
export const STEPS_PER_SEC = FRAMES_PER_SEC / FRAMES_PER_STEP;
export const INPUT_LENGTH = FRAMES_PER_STEP * BAND_COUNT;
/** The tied triphone states of PocketSphinx's stock model. */
export const SENONE_COUNT = 5126;

const INPUT_TAP_COUNT = 5;
const BLOCK_TAP_COUNT = 3;
/** A model file holds each parameter times this, as a little-endian 16-bit integer. */
const FIXED_POINT_SCALE = 2048;

export interface Architecture {
  width: number;
  hiddenWidth: number;
  /** One for each residual block. */
  dilations: number[];
  embeddingLength: number;
}

/** Reads 0.3 s before and after each step. */
export const RECOGNIZER_ARCHITECTURE: Architecture = {
  width: 256,
  hiddenWidth: 320,
  dilations: [1, 1, 2, 2, 3, 3],
  embeddingLength: 96,
};

/** A convolution over time, centered on each step. */
export interface Layer {
  inputCount: number;
  outputCount: number;
  tapCount: number;
  /** The number of steps from one tap to the next. */
  dilation: number;
  /** Indexed [tap][input][output]. */
  weights: Float32Array;
  biases: Float32Array;
}

export interface Network {
  input: Layer;
  /** Each block adds `projection(relu(convolution(x)))` to its input `x`. */
  blocks: { convolution: Layer; projection: Layer }[];
  embedding: Layer;
  /** Maps a step's embedding to the score of each senone. */
  output: Layer;
}

/** `allocate` supplies the weights and then the biases of each layer, in the order of `listLayers`. */
export function createNetwork(
  { width, hiddenWidth, dilations, embeddingLength }: Architecture,
  allocate: (length: number) => Float32Array,
): Network {
  const createLayer = (inputCount: number, outputCount: number, tapCount = 1, dilation = 1) => ({
    inputCount,
    outputCount,
    tapCount,
    dilation,
    weights: allocate(tapCount * inputCount * outputCount),
    biases: allocate(outputCount),
  });
  return {
    input: createLayer(INPUT_LENGTH, width, INPUT_TAP_COUNT),
    blocks: dilations.map((dilation) => ({
      convolution: createLayer(width, hiddenWidth, BLOCK_TAP_COUNT, dilation),
      projection: createLayer(hiddenWidth, width),
    })),
    embedding: createLayer(width, embeddingLength),
    output: createLayer(embeddingLength, SENONE_COUNT),
  };
}

export function listLayers({ input, blocks, embedding, output }: Network): Layer[] {
  const blockLayers = blocks.flatMap(({ convolution, projection }) => [convolution, projection]);
  return [input, ...blockLayers, embedding, output];
}

/** The whole steps of an utterance's features, indexed [step][input]. */
export function trimToSteps(features: Float32Array): Float32Array {
  return features.subarray(0, features.length - (features.length % INPUT_LENGTH));
}

export function serializeNetwork(network: Network): Uint8Array {
  const values = listLayers(network).flatMap(({ weights, biases }) => [...weights, ...biases]);
  const integers = values.map((value) => Math.round(value * FIXED_POINT_SCALE));
  if (!integers.every((integer) => Math.abs(integer) < 2 ** 15)) {
    throw new RangeError(`A parameter is not within ±${2 ** 15 / FIXED_POINT_SCALE}`);
  }
  return new Uint8Array(Int16Array.from(integers).buffer);
}

export function parseNetwork(bytes: Uint8Array, architecture: Architecture): Network {
  const values = new Float32Array(new Int16Array(new Uint8Array(bytes).buffer));
  for (let index = 0; index < values.length; index++) values[index]! /= FIXED_POINT_SCALE;
  let position = 0;
  return createNetwork(architecture, (length) => values.subarray(position, (position += length)));
}
