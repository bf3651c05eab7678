import {
  INPUT_LENGTH,
  SENONE_COUNT,
} from '../../../src/analysis/transcription/telephoneModel/steps.js';

const INPUT_TAP_COUNT = 5;
const BLOCK_TAP_COUNT = 3;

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
