import { expect, it } from 'vitest';
import { SAMPLE_RATE } from '../../audio/decodeAudio.js';
import { BAND_COUNT, computeBandPowers, computeSpectra, createFilterBank } from './bandPowers.js';

function findLoudestBand(frequencyHz: number, warpFactor = 1): number {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE / 10 },
    (_, index) => 1000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  const powers = computeBandPowers(computeSpectra(samples), createFilterBank(warpFactor));
  const firstFrame = powers.subarray(0, BAND_COUNT);
  return firstFrame.indexOf(Math.max(...firstFrame));
}

it.each([
  [160, 0],
  [3600, BAND_COUNT - 1],
])('puts a tone of %i Hz in band %i', (frequencyHz, band) => {
  expect(findLoudestBand(frequencyHz)).toBe(band);
});

it('scales frequencies by the warp factor', () => {
  expect(findLoudestBand(1000, 1.2)).toBe(findLoudestBand(1200));
});
