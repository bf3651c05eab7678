import { FRAMES_PER_SEC } from './measureFrames.js';

const NOISE_FLOOR_PERCENTILE = 0.15;
const PEAK_PERCENTILE = 0.97;
const MIN_DB_ABOVE_NOISE_FLOOR = 10;
const MAX_DB_BELOW_PEAK = 35;

const MAX_GAP_FRAMES = 0.4 * FRAMES_PER_SEC;
const MIN_RUN_FRAMES = 0.15 * FRAMES_PER_SEC;
const PADDING_FRAMES = 0.2 * FRAMES_PER_SEC;
const MAX_UTTERANCE_FRAMES = 15 * FRAMES_PER_SEC;

/** Keeps the level of digital silence finite. */
const SILENCE_POWER = 0.1;

/** Frame indexes; `endFrame` is exclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** Splits a recording at its pauses. Silence and steady noise yield no utterances. */
export function findUtterances(powers: Float32Array): FrameRange[] {
  const levels = measureLevels(powers);
  return findActiveRuns(levels)
    .filter(({ startFrame, endFrame }) => endFrame - startFrame >= MIN_RUN_FRAMES)
    .map(({ startFrame, endFrame }) => ({
      startFrame: Math.max(0, startFrame - PADDING_FRAMES),
      endFrame: Math.min(levels.length, endFrame + PADDING_FRAMES),
    }))
    .flatMap((range) => splitLongRange(range, powers));
}

/** In decibels, smoothed over 3 frames. A plain loop allocates nothing per frame. */
function measureLevels(powers: Float32Array): Float32Array {
  const levels = new Float32Array(powers.length);
  for (let frame = 0; frame < powers.length; frame++) {
    levels[frame] = measureLevel(powers, frame - 1, frame + 2);
  }
  return levels;
}

function findActiveRuns(levels: Float32Array): FrameRange[] {
  const sortedLevels = levels.toSorted();
  const getPercentile = (fraction: number) =>
    sortedLevels[Math.floor(fraction * levels.length)] ?? 0;
  const threshold = Math.max(
    getPercentile(NOISE_FLOOR_PERCENTILE) + MIN_DB_ABOVE_NOISE_FLOOR,
    getPercentile(PEAK_PERCENTILE) - MAX_DB_BELOW_PEAK,
  );

  const runs: FrameRange[] = [];
  for (let frame = 0; frame < levels.length; frame++) {
    if (levels[frame]! <= threshold) continue;
    const lastRun = runs.at(-1);
    if (lastRun && frame - lastRun.endFrame <= MAX_GAP_FRAMES) lastRun.endFrame = frame + 1;
    else runs.push({ startFrame: frame, endFrame: frame + 1 });
  }
  return runs;
}

/** Bounds the recognizer's time and memory per utterance, by cutting at the quietest 100 ms. */
function splitLongRange({ startFrame, endFrame }: FrameRange, powers: Float32Array): FrameRange[] {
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

function findQuietestFrame(powers: Float32Array, { startFrame, endFrame }: FrameRange): number {
  let quietest = { frame: startFrame, level: Infinity };
  for (let frame = startFrame; frame < endFrame; frame++) {
    const level = measureLevel(powers, frame - 5, frame + 5);
    if (level < quietest.level) quietest = { frame, level };
  }
  return quietest.frame;
}

/** The mean power in decibels. Frames outside the recording count as silence. */
function measureLevel(powers: Float32Array, startFrame: number, endFrame: number): number {
  let sum = 0;
  for (let frame = startFrame; frame < endFrame; frame++) sum += powers[frame] ?? 0;
  return 10 * Math.log10(sum / (endFrame - startFrame) + SILENCE_POWER);
}
