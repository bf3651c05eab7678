import { FRAMES_PER_SEC, type FramePowers } from './measureFrames.js';

const NOISE_FLOOR_PERCENTILE = 0.15;
const PEAK_PERCENTILE = 0.97;
const MIN_DB_ABOVE_NOISE_FLOOR = 10;
const MAX_DB_BELOW_PEAK = 35;

const MAX_GAP_FRAMES = 0.4 * FRAMES_PER_SEC;
const MIN_RUN_FRAMES = 0.15 * FRAMES_PER_SEC;
const PADDING_FRAMES = 0.2 * FRAMES_PER_SEC;
const MAX_UTTERANCE_FRAMES = 15 * FRAMES_PER_SEC;

const MIN_WIDEBAND_DB = -30;

/** Frame indexes; `endFrame` is exclusive. */
interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export type Bandwidth = 'narrowband' | 'wideband';

export interface Utterance extends FrameRange {
  /** Decided per utterance: a phone can record its microphone in wideband and the line in narrowband. */
  bandwidth: Bandwidth;
}

/** Splits a recording at its pauses. Silence and steady noise yield no utterances. */
export function findUtterances(powers: FramePowers): Utterance[] {
  const levels = powers.speech.map((_, frame) =>
    toDecibels(averagePower(powers.speech, { startFrame: frame - 1, endFrame: frame + 2 })),
  );
  return findActiveRuns(levels)
    .filter(({ startFrame, endFrame }) => endFrame - startFrame >= MIN_RUN_FRAMES)
    .map(({ startFrame, endFrame }) => ({
      startFrame: Math.max(0, startFrame - PADDING_FRAMES),
      endFrame: Math.min(levels.length, endFrame + PADDING_FRAMES),
    }))
    .flatMap((range) => splitLongRange(range, powers.speech))
    .map((range) => ({ ...range, bandwidth: classifyBandwidth(range, powers) }));
}

function findActiveRuns(levels: number[]): FrameRange[] {
  const sortedLevels = Float64Array.from(levels).sort();
  const getPercentile = (fraction: number) =>
    sortedLevels[Math.floor(fraction * levels.length)] ?? 0;
  const threshold = Math.max(
    getPercentile(NOISE_FLOOR_PERCENTILE) + MIN_DB_ABOVE_NOISE_FLOOR,
    getPercentile(PEAK_PERCENTILE) - MAX_DB_BELOW_PEAK,
  );

  const runs: FrameRange[] = [];
  levels.forEach((level, frame) => {
    if (level <= threshold) return;
    const lastRun = runs.at(-1);
    if (lastRun && frame - lastRun.endFrame <= MAX_GAP_FRAMES) lastRun.endFrame = frame + 1;
    else runs.push({ startFrame: frame, endFrame: frame + 1 });
  });
  return runs;
}

/** Bounds the recognizer's time and memory per utterance, by cutting at the quietest 100 ms. */
function splitLongRange({ startFrame, endFrame }: FrameRange, powers: number[]): FrameRange[] {
  const ranges: FrameRange[] = [];
  let remainderStart = startFrame;
  while (endFrame - remainderStart > MAX_UTTERANCE_FRAMES) {
    const cutFrame = findQuietestFrame(powers, {
      startFrame: remainderStart + MAX_UTTERANCE_FRAMES / 3,
      endFrame: remainderStart + MAX_UTTERANCE_FRAMES - FRAMES_PER_SEC,
    });
    ranges.push({ startFrame: remainderStart, endFrame: cutFrame });
    remainderStart = cutFrame;
  }
  return [...ranges, { startFrame: remainderStart, endFrame }];
}

function findQuietestFrame(powers: number[], { startFrame, endFrame }: FrameRange): number {
  let quietest = { frame: startFrame, power: Infinity };
  for (let frame = startFrame; frame < endFrame; frame++) {
    const power = averagePower(powers, { startFrame: frame - 5, endFrame: frame + 5 });
    if (power < quietest.power) quietest = { frame, power };
  }
  return quietest.frame;
}

function classifyBandwidth(range: FrameRange, powers: FramePowers): Bandwidth {
  const highBandDb =
    toDecibels(averagePower(powers.highBand, range)) -
    toDecibels(averagePower(powers.speech, range));
  return highBandDb >= MIN_WIDEBAND_DB ? 'wideband' : 'narrowband';
}

function averagePower(powers: number[], { startFrame, endFrame }: FrameRange): number {
  const values = powers.slice(Math.max(0, startFrame), endFrame);
  return values.reduce((sum, power) => sum + power, 0) / values.length;
}

/** The offset keeps digital silence finite. */
function toDecibels(power: number): number {
  return 10 * Math.log10(power + 0.1);
}
