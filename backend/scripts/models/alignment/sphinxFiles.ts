// SphinxTrain's binary files: a text header, a byte order mark, then 32-bit little-endian values.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readLines } from '../textFiles.js';

export const CODEBOOK_COUNT = 42;
export const STREAM_COUNT = 3;
export const CEPSTRUM_LENGTH = 13;
export const SENONE_COUNT = 5126;
export const STATES_PER_PHONE = 3;
const STOCK_DENSITY_COUNT = 128;

const HEADER_END = 'endhdr\n';
const BYTE_ORDER_MARK = 0x11223344;
/** The integers before the array: the codebook, stream and density counts, and 3 vector lengths. */
const GAUSSIAN_SHAPE_LENGTH = 6;

/** Means and variances are indexed [codebook][stream][density][coefficient]. */
export interface GaussianModel {
  /** The number of Gaussians per codebook and stream. */
  densityCount: number;
  means: Float32Array;
  variances: Float32Array;
  /** Indexed [senone][stream][density]. */
  mixtureWeights: Float32Array;
}

/** A row of the model definition: a triphone, or a base phone whose other fields are "-". */
export interface PhoneDefinition {
  base: string;
  left: string;
  right: string;
  /** Within the word: "b" for first, "i" for internal, "e" for last, "s" for only. */
  position: string;
  codebook: number;
  senones: number[];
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

function readGaussianFile(path: string): Float32Array {
  const file = readFileSync(path);
  const lengthOffset = file.indexOf(HEADER_END) + HEADER_END.length + 4 + 4 * GAUSSIAN_SHAPE_LENGTH;
  const start = lengthOffset + 4;
  const end = start + 4 * file.readUInt32LE(lengthOffset);
  return new Float32Array(new Uint8Array(file.subarray(start, end)).buffer);
}

export function writeModel(directory: string, model: GaussianModel): void {
  const vectorLengths = Array<number>(STREAM_COUNT).fill(CEPSTRUM_LENGTH);
  const gaussianShape = [CODEBOOK_COUNT, STREAM_COUNT, model.densityCount, ...vectorLengths];
  const mixtureShape = [SENONE_COUNT, STREAM_COUNT, model.densityCount];
  writeArray(join(directory, 'means'), gaussianShape, model.means);
  writeArray(join(directory, 'variances'), gaussianShape, model.variances);
  writeArray(join(directory, 'mixture_weights'), mixtureShape, model.mixtureWeights);
}

export function readStockModel(directory: string): GaussianModel {
  return {
    densityCount: STOCK_DENSITY_COUNT,
    means: readGaussianFile(join(directory, 'means')),
    variances: readGaussianFile(join(directory, 'variances')),
    mixtureWeights: readSendump(join(directory, 'sendump')),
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

/** Reads a model definition in text form. A phone's `tmat` index is also that of its codebook. */
export function readPhoneDefinitions(modelDefinitionPath: string): PhoneDefinition[] {
  return readLines(modelDefinitionPath)
    .filter((line) => line.endsWith(' N'))
    .map((line) => {
      const [base = '', left = '', right = '', position = '', , ...fields] = line
        .trim()
        .split(/ +/);
      const [codebook = 0, ...senones] = fields.slice(0, 1 + STATES_PER_PHONE).map(Number);
      return { base, left, right, position, codebook, senones };
    });
}
