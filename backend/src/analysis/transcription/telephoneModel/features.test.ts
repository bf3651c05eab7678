import { expect, it } from 'vitest';
import { BAND_COUNT } from './bandPowers.js';
import { computeFeatures } from './features.js';

const LOUD = 1e9;

function createPowers(frameCount: number, getPower: (band: number, frame: number) => number) {
  return Float32Array.from({ length: frameCount * BAND_COUNT }, (_, index) =>
    getPower(index % BAND_COUNT, Math.floor(index / BAND_COUNT)),
  );
}

it("cancels a line's gain and filter", () => {
  const speech = createPowers(50, (band, frame) => LOUD * (1 + ((band + frame) % 5)));
  const filteredSpeech = speech.map((power, index) => power / (2 + (index % BAND_COUNT)));

  const [expected] = computeFeatures([speech]);
  const [features] = computeFeatures([filteredSpeech]);

  expect([...features!]).toEqual([...expected!].map((value) => expect.closeTo(value, 3)));
});

it('keeps the spectral shape in which a short utterance differs from its neighbors', () => {
  const vowel = createPowers(10, (band) => (band === 0 ? 10 * LOUD : LOUD));
  const neighbor = createPowers(500, () => LOUD);

  const [features] = computeFeatures([vowel, neighbor]);

  expect(features![0]! - features![1]!).toBeGreaterThan(0.5);
});

it('gives digital silence finite features', () => {
  const [features] = computeFeatures([createPowers(10, () => 0)]);

  expect(features!.every(Number.isFinite)).toBe(true);
});
