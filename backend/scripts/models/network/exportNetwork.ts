// Writes a network as an ONNX graph (https://onnx.ai/onnx/operators), which the server runs.
import onnxProto, { type onnx } from 'onnx-proto';
import { TENSOR_NAMES } from '../../../src/analysis/transcription/telephoneModel/loadNetwork.js';
import type { Layer, Network } from './network.js';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

const IR_VERSION = 8;
const OPERATOR_SET_VERSION = 17;
/** The file holds each parameter times this, as a 16-bit integer, which halves its size. */
const FIXED_POINT_SCALE = 2048;
/** Swaps the steps and the channels, because `Conv` needs the steps last. */
const SWAP_AXES = { perm: [0, 2, 1] };

export function exportNetwork({ input, blocks, embedding, output }: Network): Uint8Array {
  const graph = new GraphBuilder();
  let state = graph.addConvolution(
    input,
    graph.addNode('Transpose', [TENSOR_NAMES.input], SWAP_AXES),
  );
  for (const { convolution, projection } of blocks) {
    const hidden = graph.addNode('Relu', [graph.addConvolution(convolution, state)]);
    state = graph.addNode('Add', [state, graph.addConvolution(projection, hidden)]);
  }
  const embeddings = graph.addNode(
    'Transpose',
    [graph.addConvolution(embedding, state)],
    SWAP_AXES,
  );
  const weights = graph.addParameters(output.weights, [output.inputCount, output.outputCount]);
  const biases = graph.addParameters(output.biases, [output.outputCount]);
  return graph.encode(
    graph.addNode('Add', [graph.addNode('MatMul', [embeddings, weights]), biases]),
  );
}

/** Each `add` method returns the name of the tensor that it defines. */
class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [
    { name: 'scale', dataType: TensorProto.DataType.FLOAT, floatData: [FIXED_POINT_SCALE] },
  ];

  addNode(opType: string, input: string[], attributes: Record<string, number | number[]> = {}) {
    const name = `${opType}${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) =>
      Array.isArray(value)
        ? { name: key, type: AttributeProto.AttributeType.INTS, ints: value }
        : { name: key, type: AttributeProto.AttributeType.INT, i: value },
    );
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  /** ONNX Runtime converts the integers once, when it loads the graph. */
  addParameters(values: Float32Array, dims: number[]): string {
    const name = `parameters${this.constants.length}`;
    const rawData = new Uint8Array(convertToFixedPoint(values).buffer);
    this.constants.push({ name, dataType: TensorProto.DataType.INT16, dims, rawData });
    const floats = this.addNode('Cast', [name], { to: TensorProto.DataType.FLOAT });
    return this.addNode('Div', [floats, 'scale']);
  }

  addConvolution(layer: Layer, input: string): string {
    const { tapCount, dilation, inputCount, outputCount } = layer;
    const weights = this.addParameters(layer.weights, [tapCount, inputCount, outputCount]);
    const kernel = this.addNode('Transpose', [weights], { perm: [2, 1, 0] });
    const biases = this.addParameters(layer.biases, [outputCount]);
    const padding = ((tapCount - 1) / 2) * dilation;
    return this.addNode('Conv', [input, kernel, biases], {
      dilations: [dilation],
      pads: [padding, padding],
    });
  }

  encode(result: string): Uint8Array {
    const type = { tensorType: { elemType: TensorProto.DataType.FLOAT } };
    return ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPERATOR_SET_VERSION }],
      graph: {
        name: 'telephone-network',
        node: [
          ...this.nodes,
          { opType: 'Identity', input: [result], output: [TENSOR_NAMES.output] },
        ],
        initializer: this.constants,
        input: [{ name: TENSOR_NAMES.input, type }],
        output: [{ name: TENSOR_NAMES.output, type }],
      },
    }).finish();
  }
}

function convertToFixedPoint(values: Float32Array): Int16Array {
  const integers = values.map((value) => Math.round(value * FIXED_POINT_SCALE));
  if (!integers.every((integer) => Math.abs(integer) < 2 ** 15)) {
    throw new RangeError(`A parameter is not within ±${2 ** 15 / FIXED_POINT_SCALE}`);
  }
  return Int16Array.from(integers);
}
