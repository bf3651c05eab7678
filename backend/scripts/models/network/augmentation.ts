// Makes the corpus's few speakers and clean lines stand for many.
import {
  BAND_COUNT,
  computeBandPowers,
  computeSpectra,
  createFilterBank,
} from '../../../src/analysis/transcription/telephoneModel/bandPowers.js';
import {
  computeFeatures,
  INPUT_LENGTH,
  measureSpeechLevels,
  writeInput,
} from '../../../src/analysis/transcription/telephoneModel/features.js';
import { getRandomBetween, getRandomIndex } from '../random.js';

/** The first variant is the recording as it is. */
const VARIANTS = [
  { filterBank: createFilterBank(1), isNoisy: false },
  { filterBank: createFilterBank(0.9), isNoisy: false },
  { filterBank: createFilterBank(0.95), isNoisy: true },
  { filterBank: createFilterBank(1.05), isNoisy: true },
  { filterBank: createFilterBank(1.1), isNoisy: false },
];
const MIN_SIGNAL_TO_NOISE_DB = 8;
const MAX_SIGNAL_TO_NOISE_DB = 35;
const MAX_TEMPO_CHANGE = 0.2;
const MAX_MASKED_BAND_COUNT = 3;
/** The frequency response of a simulated line is a random sum of this many cosines. */
const RESPONSE_TERM_COUNT = 4;
const MAX_RESPONSE_AMPLITUDE = 0.2;

/** The features of consecutive utterances, indexed [utterance][variant]. */
export function computeFeatureVariants(utterances: Int16Array[]): Float32Array[][] {
  const spectra = utterances.map(computeSpectra);
  const variants = VARIANTS.map(({ filterBank, isNoisy }) => {
    const bandPowers = spectra.map((values) => computeBandPowers(values, filterBank));
    return computeFeatures(isNoisy ? bandPowers.map(addNoise) : bandPowers);
  });
  return utterances.map((_, index) => variants.map((features) => features[index]!));
}

function addNoise(bandPowers: Float32Array): Float32Array {
  const signalToNoiseDb = getRandomBetween(MIN_SIGNAL_TO_NOISE_DB, MAX_SIGNAL_TO_NOISE_DB);
  const slope = getRandomBetween(-3, 3);
  const noiseLevels = measureSpeechLevels(bandPowers).logPowers.map(
    (logPower, band) =>
      10 ** (-signalToNoiseDb / 10) * Math.exp(logPower + slope * (band / BAND_COUNT - 0.5)),
  );
  return bandPowers.map(
    (power, index) => power + noiseLevels[index % BAND_COUNT]! * Math.exp(getRandomBetween(-1, 1)),
  );
}

/** Fills `input` from a random variant, with a random pace, frequency response and masked bands. */
export function writeAugmentedInput(
  input: Float32Array,
  variants: Float32Array[],
  frame: number,
): void {
  const tempo = 1 + getRandomBetween(-MAX_TEMPO_CHANGE, MAX_TEMPO_CHANGE);
  writeInput(input, variants[getRandomIndex(variants.length)]!, frame, tempo);

  const amplitudes = Array.from({ length: RESPONSE_TERM_COUNT }, () =>
    getRandomBetween(-MAX_RESPONSE_AMPLITUDE, MAX_RESPONSE_AMPLITUDE),
  );
  const maskStart = getRandomIndex(BAND_COUNT + 1) - 1;
  const maskEnd = maskStart + getRandomIndex(MAX_MASKED_BAND_COUNT + 1);
  for (let band = 0; band < BAND_COUNT; band++) {
    const isMasked = maskStart <= band && band < maskEnd;
    const gain = amplitudes.reduce(
      (sum, amplitude, term) =>
        sum + amplitude * Math.cos((Math.PI * term * (band + 0.5)) / BAND_COUNT),
      0,
    );
    for (let index = band; index < INPUT_LENGTH; index += BAND_COUNT) {
      input[index] = isMasked ? 0 : input[index]! + gain;
    }
  }
}
