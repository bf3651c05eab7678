import { createNetwork } from './network.js';

export const SMALL_ARCHITECTURE = {
  width: 4,
  hiddenWidth: 5,
  dilations: [1, 2],
  embeddingLength: 3,
};

/** Irregular values between -0.5 and 0.5, the same in every run. */
export function createValues(length: number): Float32Array {
  return Float32Array.from({ length }, (_, index) => Math.sin(length + index ** 2) / 2);
}

export function createSmallNetwork() {
  return createNetwork(SMALL_ARCHITECTURE, createValues);
}
