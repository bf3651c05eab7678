import type { Bandwidth } from '../../audio/findUtterances.js';
import { MODEL_PATHS } from './modelPaths.js';

const COMMON_OPTIONS = {
  lm: MODEL_PATHS.languageModel,
  remove_silence: 'no',
  maxhmmpf: 3000,
  maxwpf: 10,
};

export const DECODER_OPTIONS: Record<Bandwidth, Record<string, string | number>> = {
  narrowband: {
    ...COMMON_OPTIONS,
    hmm: MODEL_PATHS.narrowbandAcousticModel,
    lw: 9,
    fwdflatlw: 11,
    bestpathlw: 12,
    wip: 0.2,
    fillprob: 0.01,
    silprob: 0.1,
    topn: 8,
  },
  wideband: { ...COMMON_OPTIONS, hmm: MODEL_PATHS.stockAcousticModel },
};
