import { expect, it } from 'vitest';
import { wrapMatrix } from './matrices.js';
import { orthogonalize } from './optimizers.js';

it('brings singular values that differ by a factor of 50 to about 1', () => {
  const [large, , , small] = orthogonalize(wrapMatrix(Float32Array.of(100, 0, 0, 2), 2)).values;

  expect([large, small]).toEqual([expect.closeTo(1, 0), expect.closeTo(1, 0)]);
});

it('leaves a zero gradient at zero', () => {
  expect([...orthogonalize(wrapMatrix(new Float32Array(4), 2)).values]).toEqual([0, 0, 0, 0]);
});
