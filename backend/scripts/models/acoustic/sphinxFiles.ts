// SphinxTrain's binary files: a text header, a byte order mark, then 32-bit little-endian values.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const CODEBOOK_COUNT = 42;
export const STREAM_COUNT = 3;
export const CEPSTRUM_LENGTH = 13;
const SENONE_COUNT = 5126;
const STOCK_DENSITY_COUNT = 128;

const HEADER_END = 'endhdr\n';
const BYTE_ORDER_MARK = 0x11223344;
/** The integers before the array: the codebook, stream and density counts, and 3 vector lengths. */
const GAUSSIAN_SHAPE_LENGTH = 6;

/** Means and variances are indexed [codebook][stream][density][coefficient]. */
export interface AcousticModel {
  /** The number of Gaussians per codebook and stream. */
  densityCount: number;
  means: Float32Array;
  variances: Float32Array;
  /** Indexed [senone][stream][density]. */
  mixtureWeights: Float32Array;
}

/** The sums that `bw` accumulates, weighted by each frame's posterior. */
export interface TrainingCounts {
  featureSums: Float32Array;
  squaredFeatureSums: Float32Array;
  /** One value per Gaussian. */
  occupancies: Float32Array;
  mixtureCounts: Float32Array;
}

/** Returns a function that skips `shapeLength` integers and reads one length-prefixed array. */
function openArrayReader(path: string) {
  const file = readFileSync(path);
  let position = file.indexOf(HEADER_END) + HEADER_END.length + 4;
  return (shapeLength: number) => {
    position += 4 * shapeLength;
    const length = file.readUInt32LE(position);
    const start = position + 4;
    position = start + 4 * length;
    return new Float32Array(new Uint8Array(file.subarray(start, position)).buffer);
  };
}

function writeArray(path: string, shape: number[], values: Float32Array): void {
  // The padding aligns the values to 4 bytes.
  const header = Buffer.from(`s3\nversion 1.0\n  ${HEADER_END}`);
  const integers = Uint32Array.of(BYTE_ORDER_MARK, ...shape, values.length);
  writeFileSync(
    path,
    Buffer.concat([header, Buffer.from(integers.buffer), Buffer.from(values.buffer)]),
  );
}

export function readGaussianFile(path: string): Float32Array {
  return openArrayReader(path)(GAUSSIAN_SHAPE_LENGTH);
}

export function writeModel(directory: string, model: AcousticModel): void {
  const vectorLengths = Array<number>(STREAM_COUNT).fill(CEPSTRUM_LENGTH);
  const gaussianShape = [CODEBOOK_COUNT, STREAM_COUNT, model.densityCount, ...vectorLengths];
  const mixtureShape = [SENONE_COUNT, STREAM_COUNT, model.densityCount];
  writeArray(join(directory, 'means'), gaussianShape, model.means);
  writeArray(join(directory, 'variances'), gaussianShape, model.variances);
  writeArray(join(directory, 'mixture_weights'), mixtureShape, model.mixtureWeights);
}

export function readStockModel(directory: string): AcousticModel {
  return {
    densityCount: STOCK_DENSITY_COUNT,
    means: readGaussianFile(join(directory, 'means')),
    variances: readGaussianFile(join(directory, 'variances')),
    mixtureWeights: readSendump(join(directory, 'sendump')),
  };
}

/** Adds up the counts that `bw` wrote to each of `directories`. */
export function readTrainingCounts(directories: string[]): TrainingCounts {
  const shardCounts = directories.map(readShardCounts);
  const sumField = (field: keyof TrainingCounts) =>
    shardCounts
      .map((counts) => counts[field])
      .reduce((sums, values) => sums.map((sum, index) => sum + values[index]!));
  return {
    featureSums: sumField('featureSums'),
    squaredFeatureSums: sumField('squaredFeatureSums'),
    occupancies: sumField('occupancies'),
    mixtureCounts: sumField('mixtureCounts'),
  };
}

function readShardCounts(directory: string): TrainingCounts {
  const readGaussianCounts = openArrayReader(join(directory, 'gauden_counts'));
  const flagCount = 3;
  const dimensionCount = 3;
  return {
    featureSums: readGaussianCounts(flagCount + GAUSSIAN_SHAPE_LENGTH),
    squaredFeatureSums: readGaussianCounts(0),
    occupancies: readGaussianCounts(dimensionCount),
    mixtureCounts: openArrayReader(join(directory, 'mixw_counts'))(dimensionCount),
  };
}

/** A `sendump` file ends in one quantized log weight per byte, indexed [stream][density][senone]. */
function readSendump(path: string): Float32Array {
  const rowLength = STREAM_COUNT * STOCK_DENSITY_COUNT;
  const bytes = readFileSync(path).subarray(-rowLength * SENONE_COUNT);
  return Float32Array.from({ length: bytes.length }, (_, index) => {
    const senone = Math.floor(index / rowLength);
    return 1.0001 ** (-1024 * bytes[(index % rowLength) * SENONE_COUNT + senone]!);
  });
}

/**
 * Reads a model definition in text form. Each base phone has one codebook, and its `tmat` index,
 * which precedes the three senones of each of its triphones, is also the index of that codebook.
 */
export function readCodebookBySenone(modelDefinitionPath: string): number[] {
  const codebookBySenone: number[] = [];
  const rows = readFileSync(modelDefinitionPath, 'utf8').matchAll(
    /(\d+) +(\d+) +(\d+) +(\d+) +N$/gm,
  );
  for (const [, codebook, ...senones] of rows) {
    for (const senone of senones) codebookBySenone[Number(senone)] = Number(codebook);
  }
  return codebookBySenone;
}
