import { expect, it } from 'vitest';
import { encodeFrames } from './senoneScoreFile.js';

it("writes the senone count, then each cost relative to the frame's best senone", () => {
  expect([...encodeFrames(Float32Array.of(5, 4, -7, -2), 2)]).toEqual([2, 0, 6, 2, 34, 0]);
});

it('raises the cost faster for a senone that is more than 7 nats below the best', () => {
  expect([...encodeFrames(Float32Array.of(0, -6, -7, -8), 4)]).toEqual([4, 0, 41, 47, 102]);
});

it('limits a cost that would overflow 16 bits', () => {
  expect([...encodeFrames(Float32Array.of(0, -1e6), 2)]).toEqual([2, 0, 3000]);
});
