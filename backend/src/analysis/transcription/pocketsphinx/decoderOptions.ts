import type { Bandwidth } from '../../audio/findUtterances.js';
import { MODEL_PATHS } from './modelPaths.js';

/** Options of `pocketsphinx_batch`. docs/speech.md has their measured accuracy. */
type DecoderOptions = Record<string, string | number>;

const COMMON_OPTIONS: DecoderOptions = {
  lm: MODEL_PATHS.languageModel,
  // findUtterances has already removed the pauses.
  remove_silence: 'no',
  // Keeps digital silence from skewing the cepstral mean. The seed makes results repeatable.
  dither: 'yes',
  seed: 1,
  // Divides the acoustic scores in word posteriors; a lower value makes them more extreme.
  ascale: 12,
  // Lattice arcs with a lower posterior are not written.
  outlatbeam: 1e-4,
};

/**
 * `lw`, `fwdflatlw` and `bestpathlw` weight the language model in the three search passes, and `wip`
 * is the word insertion penalty. The beams, the phone lookahead's `pl_weight`, `maxhmmpf` and
 * `maxwpf` trade accuracy for speed.
 */
export const DECODER_OPTIONS: Record<Bandwidth, DecoderOptions> = {
  narrowband: {
    ...COMMON_OPTIONS,
    hmm: MODEL_PATHS.narrowbandAcousticModel,
    lw: 7.5,
    fwdflatlw: 11,
    bestpathlw: 12,
    wip: 0.6,
    wbeam: 1e-24,
    lpbeam: 1e-36,
    lponlybeam: 1e-24,
    pl_weight: 4,
    maxhmmpf: 3500,
    maxwpf: 10,
    // Telephone audio has more noises and pauses than the defaults assume.
    fillprob: 0.01,
    silprob: 0.1,
  },
  wideband: {
    ...COMMON_OPTIONS,
    hmm: MODEL_PATHS.stockAcousticModel,
    lw: 6.5,
    fwdflatlw: 10,
    bestpathlw: 11,
    wip: 0.2,
    wbeam: 1e-20,
    lpbeam: 1e-32,
    lponlybeam: 1e-20,
    pl_weight: 5,
    maxhmmpf: 1000,
    maxwpf: 5,
    // Searches for the best Gaussians in every second frame only.
    ds: 2,
  },
};
