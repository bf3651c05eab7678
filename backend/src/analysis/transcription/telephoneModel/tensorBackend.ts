import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';

/** Must resolve before the first tensor is created. WebAssembly SIMD multiplies matrices fastest. */
export async function initializeTensorBackend(): Promise<void> {
  if (!(await tf.setBackend('wasm'))) throw new Error('The wasm tensor backend did not start');
}

/** Returns the values of the tensor that `compute` creates, and frees all of its tensors. */
export function computeValues(compute: () => tf.Tensor): Float32Array {
  // `tidy` would search a returned array for tensors, element by element.
  const tensor = tf.tidy(compute);
  const values = tensor.dataSync<'float32'>();
  tensor.dispose();
  return values;
}
