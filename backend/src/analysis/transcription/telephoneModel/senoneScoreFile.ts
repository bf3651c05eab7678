// The input of `pocketsphinx_batch -senin yes`: a text header, a byte order mark, then for each frame
// the senone count and each senone's cost, as little-endian 16-bit integers.

const BYTE_ORDER_MARK = 0x11223344;
const LOG_BASE = 1.0001;
/** PocketSphinx drops the 10 lowest bits of a logarithm to `LOG_BASE`. */
const COSTS_PER_NAT = 1 / (1024 * Math.log(LOG_BASE));
/** Neighboring frames share most of their context, so their scores overstate the evidence. */
const ACOUSTIC_SCALE = 0.7;
/**
 * A senone that scores more nats than this below the best one is almost never right. Each further
 * nat costs `UNLIKELY_SLOPE` times as much, so that the search drops paths through it early.
 */
const MAX_LIKELY_GAP = 7;
const UNLIKELY_SLOPE = 8;
const MAX_COST = 3000;

export function encodeHeader(senoneCount: number): Buffer {
  return Buffer.concat([
    Buffer.from(`s3\nversion 0.1\nn_sen ${senoneCount}\nlogbase ${LOG_BASE}\nendhdr\n`),
    Buffer.from(Uint32Array.of(BYTE_ORDER_MARK).buffer),
  ]);
}

/** `logLikelihoods` is indexed [frame][senone]. The best senone of each frame gets the cost 0. */
export function encodeFrames(logLikelihoods: Float32Array, senoneCount: number): Int16Array {
  const frameCount = logLikelihoods.length / senoneCount;
  const values = new Int16Array(frameCount * (1 + senoneCount));
  for (let frame = 0; frame < frameCount; frame++) {
    const scores = logLikelihoods.subarray(frame * senoneCount, (frame + 1) * senoneCount);
    const bestScore = findMaximum(scores);
    const start = frame * (1 + senoneCount);
    values[start] = senoneCount;
    for (let senone = 0; senone < senoneCount; senone++) {
      values[start + 1 + senone] = computeCost(bestScore - scores[senone]!);
    }
  }
  return values;
}

function computeCost(gap: number): number {
  const nats =
    gap < MAX_LIKELY_GAP ? gap : MAX_LIKELY_GAP + UNLIKELY_SLOPE * (gap - MAX_LIKELY_GAP);
  const cost = nats * ACOUSTIC_SCALE * COSTS_PER_NAT;
  return cost < MAX_COST ? cost : MAX_COST;
}

/** A plain loop is several times as fast as `reduce` or `Math.max(...values)`. */
export function findMaximum(values: Float32Array): number {
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index]! > maximum) maximum = values[index]!;
  }
  return maximum;
}
