import { InferenceSession, Tensor } from 'onnxruntime-node';
import { INPUT_LENGTH } from './steps.js';

/** The names of the ONNX graph's input and output. */
export const TENSOR_NAMES = { input: 'features', output: 'logLikelihoods' } as const;

/** Maps an utterance's features, indexed [step][input], to log likelihoods, indexed [step][senone]. */
export type StepScorer = (features: Float32Array) => Promise<Float32Array>;

export async function loadNetwork(onnxModel: Uint8Array): Promise<StepScorer> {
  // From version 1.29, ONNX Runtime sends telemetry unless this is set before its first session.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  // The other cores run the decoders.
  const session = await InferenceSession.create(onnxModel, { intraOpNumThreads: 1 });
  return async (features) => {
    const input = new Tensor(features, [1, features.length / INPUT_LENGTH, INPUT_LENGTH]);
    const outputs = await session.run({ [TENSOR_NAMES.input]: input });
    return outputs[TENSOR_NAMES.output]!.data as Float32Array;
  };
}
