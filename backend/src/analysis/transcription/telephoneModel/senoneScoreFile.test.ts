import { expect, it } from 'vitest';
import { encodeFrames } from './senoneScoreFile.js';

it("writes the senone count, then each cost relative to the frame's best senone", () => {
  expect([...encodeFrames(Float32Array.of(5, 4, -12, -2), 2)]).toEqual([2, 0, 6, 2, 68, 0]);
});

it('limits a cost that would overflow 16 bits', () => {
  expect([...encodeFrames(Float32Array.of(0, -1e6), 2)]).toEqual([2, 0, 3000]);
});
