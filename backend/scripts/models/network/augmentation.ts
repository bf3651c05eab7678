// Makes read speech on clean microphones stand for other voices, rooms and telephone lines.
import {
  BAND_COUNT,
  computeBandPowers,
  createFilterBank,
} from '../../../src/analysis/transcription/telephoneModel/bandPowers.js';
import {
  computeFeatures,
  measureSpeechLevels,
} from '../../../src/analysis/transcription/telephoneModel/features.js';
import { getRandomBetween, getRandomIndex, getRandomNumber } from '../random.js';

const FILTER_BANKS = [0.88, 0.91, 0.94, 0.97, 1, 1, 1.03, 1.06, 1.09, 1.12].map((warpFactor) =>
  createFilterBank(warpFactor),
);
const PROBABILITY = { reverberation: 0.25, crosstalk: 0.15, noise: 0.5, bandLimit: 0.3 };
/** The share of the reverberant power that remains after one frame. */
const REVERBERATION_DECAY = { min: 0.5, max: 0.85 };
const SIGNAL_TO_REVERBERATION_DB = { min: 0, max: 15 };
const SIGNAL_TO_CROSSTALK_DB = { min: 10, max: 25 };
const SIGNAL_TO_NOISE_DB = { min: 5, max: 30 };
/** A telephone line can lose this many of the lowest and of the highest bands. */
const MAX_LOST_BAND_COUNT = 3;
const MAX_MASKED_BAND_COUNT = 4;
/** The frequency response of a simulated line is a random sum of this many cosines. */
const RESPONSE_TERM_COUNT = 4;
const MAX_RESPONSE_AMPLITUDE = 0.15;

/** Converts the spectra of neighboring excerpts to features, under one random set of conditions. */
export function computeAugmentedFeatures(spectra: Float32Array[]): Float32Array[] {
  const filterBank = FILTER_BANKS[getRandomIndex(FILTER_BANKS.length)]!;
  const excerpts = spectra.map((values) => computeBandPowers(values, filterBank));
  if (getRandomNumber() < PROBABILITY.reverberation) excerpts.forEach(addReverberation);
  if (getRandomNumber() < PROBABILITY.crosstalk) addCrosstalk(excerpts[0]!, excerpts.at(-1)!);
  if (getRandomNumber() < PROBABILITY.noise) excerpts.forEach(addNoise);

  const features = computeFeatures(excerpts);
  features.forEach(changeFrequencyResponse);
  for (const values of features) {
    maskBands(values, getRandomIndex(BAND_COUNT), getRandomIndex(MAX_MASKED_BAND_COUNT + 1));
    if (getRandomNumber() >= PROBABILITY.bandLimit) continue;
    maskBands(values, 0, getRandomIndex(MAX_LOST_BAND_COUNT + 1));
    maskBands(values, BAND_COUNT - getRandomIndex(MAX_LOST_BAND_COUNT + 1), MAX_LOST_BAND_COUNT);
  }
  return features;
}

function getRandomPowerRatio({ min, max }: { min: number; max: number }): number {
  return 10 ** (-getRandomBetween(min, max) / 10);
}

function addReverberation(bandPowers: Float32Array): void {
  const decay = getRandomBetween(REVERBERATION_DECAY.min, REVERBERATION_DECAY.max);
  const gain = (1 - decay) * getRandomPowerRatio(SIGNAL_TO_REVERBERATION_DB);
  const tails = new Float32Array(BAND_COUNT);
  bandPowers.forEach((power, index) => {
    const band = index % BAND_COUNT;
    bandPowers[index] = power + tails[band]! * getRandomBetween(0.5, 1.5);
    tails[band] = decay * tails[band]! + gain * power;
  });
}

function addCrosstalk(bandPowers: Float32Array, otherBandPowers: Float32Array): void {
  const gain = getRandomPowerRatio(SIGNAL_TO_CROSSTALK_DB);
  const length = Math.min(bandPowers.length, otherBandPowers.length);
  for (let index = 0; index < length; index++) bandPowers[index]! += gain * otherBandPowers[index]!;
}

function addNoise(bandPowers: Float32Array): void {
  const gain = getRandomPowerRatio(SIGNAL_TO_NOISE_DB);
  const slope = getRandomBetween(-3, 3);
  const noisePowers = measureSpeechLevels(bandPowers).logPowers.map(
    (logPower, band) => gain * Math.exp(logPower + slope * (band / BAND_COUNT - 0.5)),
  );
  for (let index = 0; index < bandPowers.length; index++) {
    bandPowers[index]! += noisePowers[index % BAND_COUNT]! * Math.exp(getRandomBetween(-1, 1));
  }
}

function changeFrequencyResponse(features: Float32Array): void {
  const amplitudes = Array.from({ length: RESPONSE_TERM_COUNT }, () =>
    getRandomBetween(-MAX_RESPONSE_AMPLITUDE, MAX_RESPONSE_AMPLITUDE),
  );
  const gains = Array.from({ length: BAND_COUNT }, (_, band) =>
    amplitudes.reduce(
      (sum, amplitude, term) =>
        sum + amplitude * Math.cos((Math.PI * term * (band + 0.5)) / BAND_COUNT),
      0,
    ),
  );
  for (let index = 0; index < features.length; index++) {
    features[index]! += gains[index % BAND_COUNT]!;
  }
}

function maskBands(features: Float32Array, startBand: number, bandCount: number): void {
  const endBand = Math.min(BAND_COUNT, startBand + bandCount);
  for (let start = 0; start < features.length; start += BAND_COUNT) {
    features.fill(0, start + startBand, start + endBand);
  }
}
