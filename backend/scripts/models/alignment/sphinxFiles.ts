// SphinxTrain's binary files: a text header, a byte order mark, then 32-bit little-endian values.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { MODEL_PATHS } from '../../../src/analysis/transcription/pocketsphinx/modelPaths.js';
import { SENONE_COUNT } from '../../../src/analysis/transcription/telephoneModel/steps.js';
import { readLines } from '../textFiles.js';

const BASE_PHONE_COUNT = 42;
const STATES_PER_PHONE = 3;
const STREAM_COUNT = 3;
const DENSITY_COUNT = 128;
const BYTE_ORDER_MARK = 0x11223344;

/** A row of the model definition. */
export interface PhoneDefinition {
  /**
   * A base phone, or "base left right position" for a triphone. Its position in the word is "b" for
   * first, "i" for internal, "e" for last or "s" for only.
   */
  name: string;
  senones: number[];
}

export function getStockPath(fileName: string): string {
  return join(MODEL_PATHS.stockAcousticModel, fileName);
}

function writeArray(path: string, shape: number[], values: Float32Array): void {
  // The padding aligns the values to 4 bytes.
  const header = Buffer.from('s3\nversion 1.0\n  endhdr\n');
  const integers = Uint32Array.of(BYTE_ORDER_MARK, ...shape, values.length);
  writeFileSync(
    path,
    Buffer.concat([header, Buffer.from(integers.buffer), Buffer.from(values.buffer)]),
  );
}

/** A `sendump` file ends in one quantized log weight per byte, indexed [stream][density][senone]. */
export function writeMixtureWeights(sendumpPath: string, outputPath: string): void {
  const rowLength = STREAM_COUNT * DENSITY_COUNT;
  const bytes = readFileSync(sendumpPath).subarray(-rowLength * SENONE_COUNT);
  const weights = Float32Array.from({ length: bytes.length }, (_, index) => {
    const senone = Math.floor(index / rowLength);
    return 1.0001 ** (-1024 * bytes[(index % rowLength) * SENONE_COUNT + senone]!);
  });
  writeArray(outputPath, [SENONE_COUNT, STREAM_COUNT, DENSITY_COUNT], weights);
}

/** Gives every phone the same `probabilities`, indexed [state][next state, or exit]. */
export function writeTransitionMatrices(path: string, probabilities: number[][]): void {
  const values = Array.from({ length: BASE_PHONE_COUNT }, () => probabilities).flat(2);
  const shape = [BASE_PHONE_COUNT, STATES_PER_PHONE, STATES_PER_PHONE + 1];
  writeArray(path, shape, Float32Array.from(values));
}

/** Writes the stock model's definition to `directory` as mdef.txt, and returns its rows. */
export async function convertModelDefinition(directory: string): Promise<PhoneDefinition[]> {
  const textPath = join(directory, 'mdef.txt');
  await execa('pocketsphinx_mdef_convert', ['-text', getStockPath('mdef'), textPath]);
  return readLines(textPath)
    .filter((line) => line.endsWith(' N'))
    .map((line) => {
      // A line is "base left right position attribute matrix senone senone senone N".
      const fields = line.trim().split(/ +/);
      return {
        name: fields
          .slice(0, 4)
          .filter((field) => field !== '-')
          .join(' '),
        senones: fields.slice(6, 6 + STATES_PER_PHONE).map(Number),
      };
    });
}
