import type { Bandwidth } from '../../audio/findUtterances.js';
import { MODEL_PATHS } from './modelPaths.js';

/** Options of `pocketsphinx_batch`. docs/speech.md has their measured accuracy. */
export type DecoderOptions = Record<string, string | number>;

const COMMON_OPTIONS: DecoderOptions = {
  // The telephone model replaces only this model's scores, and shares its triphones.
  hmm: MODEL_PATHS.stockAcousticModel,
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
 * is the word insertion penalty. The beams, the phone lookahead's `pl_weight`, `fwdflatsfwin`,
 * `maxhmmpf` and `maxwpf` trade accuracy for speed.
 */
export const DECODER_OPTIONS: Record<Bandwidth, DecoderOptions> = {
  narrowband: {
    ...COMMON_OPTIONS,
    lw: 7,
    fwdflatlw: 8.5,
    bestpathlw: 9,
    wip: 0.6,
    wbeam: 1e-23,
    lpbeam: 1e-34,
    lponlybeam: 1e-20,
    fwdflatwbeam: 1e-22,
    fwdflatsfwin: 15,
    maxhmmpf: 2500,
    maxwpf: 7,
    // Telephone audio has more noises and pauses than the defaults assume.
    fillprob: 0.03,
    silprob: 0.15,
  },
  wideband: {
    ...COMMON_OPTIONS,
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
