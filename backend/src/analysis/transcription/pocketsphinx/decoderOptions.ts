import type { Bandwidth } from '../../audio/findUtterances.js';
import { MODEL_PATHS } from './modelPaths.js';

/** Options of `pocketsphinx_batch`. docs/speech.md has their measured speed and accuracy. */
type DecoderOptions = Record<string, string | number>;

const COMMON_OPTIONS: DecoderOptions = {
  lm: MODEL_PATHS.languageModel,
  // findUtterances has already removed the pauses.
  remove_silence: 'no',
  // Keeps digital silence from skewing the cepstral mean. The seed makes results repeatable.
  dither: 'yes',
  seed: 1,
  // The word insertion penalty, and the limits on active phones and word ends per frame.
  wip: 0.2,
  maxhmmpf: 3000,
  maxwpf: 10,
  // Divides the acoustic scores in word posteriors; a lower value makes them more extreme.
  ascale: 12,
  // Lattice arcs with a lower posterior are not written.
  outlatbeam: 1e-4,
};

export const DECODER_OPTIONS: Record<Bandwidth, DecoderOptions> = {
  narrowband: {
    ...COMMON_OPTIONS,
    hmm: MODEL_PATHS.narrowbandAcousticModel,
    // The language model's weight in each of the three search passes.
    lw: 9,
    fwdflatlw: 11,
    bestpathlw: 12,
    // Telephone audio has more noises and pauses than the defaults assume.
    fillprob: 0.01,
    silprob: 0.1,
  },
  wideband: {
    ...COMMON_OPTIONS,
    hmm: MODEL_PATHS.stockAcousticModel,
    lw: 8,
    fwdflatlw: 10,
    bestpathlw: 11,
    // Searches for the best Gaussians in every second frame only.
    ds: 2,
    maxhmmpf: 2000,
    maxwpf: 8,
  },
};
