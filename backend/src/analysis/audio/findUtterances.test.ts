import { describe, expect, it } from 'vitest';
import { findUtterances } from './findUtterances.js';

const QUIET = 1;
const LOUD = 1e6;

/** Each run is a power and its number of frames. */
function findInRuns(...runs: [number, number][]) {
  const powers = Float32Array.from(
    runs.flatMap(([power, frameCount]) => Array(frameCount).fill(power)),
  );
  return findUtterances(powers);
}

describe('segmentation', () => {
  it('pads an utterance on both sides', () => {
    const utterances = findInRuns([QUIET, 100], [LOUD, 100], [QUIET, 100]);

    expect(utterances).toMatchObject([{ startFrame: 79, endFrame: 221 }]);
  });

  it('keeps the padding inside the recording', () => {
    const utterances = findInRuns([LOUD, 100], [QUIET, 100], [LOUD, 100]);

    expect(utterances).toMatchObject([{ startFrame: 0 }, { endFrame: 300 }]);
  });

  it('does not split at a pause between words', () => {
    expect(findInRuns([QUIET, 100], [LOUD, 50], [QUIET, 20], [LOUD, 50])).toHaveLength(1);
  });

  it('ignores a click', () => {
    expect(findInRuns([QUIET, 100], [LOUD, 8], [QUIET, 100])).toEqual([]);
  });

  it('cuts continuous speech at its quietest point', () => {
    const utterances = findInRuns([QUIET, 500], [LOUD, 1000], [LOUD / 10, 10], [LOUD, 1000]);

    expect(utterances).toMatchObject([{ endFrame: 1505 }, { startFrame: 1505 }]);
  });

  it('accepts a recording shorter than one frame', () => {
    expect(findInRuns()).toEqual([]);
  });
});
