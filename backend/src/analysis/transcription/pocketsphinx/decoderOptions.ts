import { STEPS_PER_SEC } from '../telephoneModel/steps.js';
import { MODEL_PATHS } from './modelPaths.js';

export type DecoderOptions = Record<string, string | number>;

/** Options of `pocketsphinx_batch`. docs/speech.md has their measured accuracy. */
export const DECODER_OPTIONS: DecoderOptions = {
  // The telephone model replaces this model's scores and transitions, and shares its triphones.
  hmm: MODEL_PATHS.stockAcousticModel,
  tmat: MODEL_PATHS.telephoneTransitions,
  senin: 'yes',
  frate: STEPS_PER_SEC,
  // The phone lookahead seeks back in the score file, after which steps are read twice.
  pl_window: 0,

  // The language model's weight in the three search passes, and the word insertion penalty.
  lm: MODEL_PATHS.languageModel,
  lw: 7,
  fwdflatlw: 8.5,
  bestpathlw: 9,
  wip: 0.6,
  // Telephone audio has more noises and pauses than the defaults assume.
  fillprob: 0.03,
  silprob: 0.15,

  // These trade accuracy for speed.
  wbeam: 1e-23,
  lpbeam: 1e-34,
  lponlybeam: 1e-20,
  fwdflatwbeam: 1e-22,
  fwdflatsfwin: 5,
  fwdflatefwid: 1,
  maxhmmpf: 1800,
  maxwpf: 5,

  // The lattice omits links whose posterior, with acoustic scores divided by `ascale`, is lower.
  outlatfmt: 'htk',
  outlatbeam: 1e-5,
  ascale: 6,
};
