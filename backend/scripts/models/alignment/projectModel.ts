import { convertToMel } from '../../../src/analysis/transcription/telephoneModel/bandPowers.js';
import { CEPSTRUM_LENGTH, STREAM_COUNT, type GaussianModel } from './sphinxFiles.js';

const LIFTER = 22;
const VARIANCE_FLOOR_RATIO = 0.05;

export interface FilterBank {
  lowerHz: number;
  upperHz: number;
  filterCount: number;
}

/**
 * Converts a model to the cepstra of another mel filter bank. A cepstrum describes a smooth log
 * spectrum, so evaluating that spectrum at the new filters' centers is a linear map.
 */
export function projectModel(
  model: GaussianModel,
  source: FilterBank,
  target: FilterBank,
): GaussianModel {
  const matrix = createProjectionMatrix(source, target);
  const squaredMatrix = matrix.map((row) => row.map((value) => value ** 2));
  const variances = floorVariances(model);
  return {
    ...model,
    means: multiplyVectors(matrix, model.means),
    // A narrower bank resolves detail that the source cepstra do not describe, so the projected
    // variances of its highest coefficients are close to zero.
    variances: multiplyVectors(squaredMatrix, variances).map((variance, index) =>
      Math.max(variance, variances[index]!),
    ),
  };
}

/** Raises each variance to a fraction of the median of its feature dimension. */
function floorVariances({ variances, densityCount }: GaussianModel): Float32Array {
  const getDimension = (index: number) => {
    const stream = Math.floor(index / (CEPSTRUM_LENGTH * densityCount)) % STREAM_COUNT;
    return stream * CEPSTRUM_LENGTH + (index % CEPSTRUM_LENGTH);
  };
  const floors = Array.from({ length: STREAM_COUNT * CEPSTRUM_LENGTH }, (_, dimension) => {
    const sorted = variances.filter((_, index) => getDimension(index) === dimension).sort();
    return VARIANCE_FLOOR_RATIO * sorted[Math.floor(sorted.length / 2)]!;
  });
  return variances.map((variance, index) => Math.max(variance, floors[getDimension(index)]!));
}

function createProjectionMatrix(source: FilterBank, target: FilterBank): number[][] {
  const coefficients = Array.from({ length: CEPSTRUM_LENGTH }, (_, index) => index);
  // The fractional index, in the source bank, of each target filter's center.
  const sourceIndexes = Array.from({ length: target.filterCount }, (_, filter) => {
    const centerMel = convertToMel(target.lowerHz) + (filter + 1) * getMelSpacing(target);
    return (centerMel - convertToMel(source.lowerHz)) / getMelSpacing(source) - 1;
  });
  return coefficients.map((row) =>
    coefficients.map((column) => {
      const products = sourceIndexes.map(
        (sourceIndex, filter) =>
          evaluateDctBasis(target, row, filter) * evaluateDctBasis(source, column, sourceIndex),
      );
      return (
        (products.reduce((sum, value) => sum + value) * getLifterGain(row)) / getLifterGain(column)
      );
    }),
  );
}

/** Multiplies each consecutive vector of `vectors` by `matrix`. */
function multiplyVectors(matrix: number[][], vectors: Float32Array): Float32Array {
  return vectors.map((_, index) => {
    const row = index % CEPSTRUM_LENGTH;
    return matrix[row]!.reduce(
      (sum, value, column) => sum + value * vectors[index - row + column]!,
      0,
    );
  });
}

function evaluateDctBasis(
  { filterCount }: FilterBank,
  coefficient: number,
  filter: number,
): number {
  const scale = Math.sqrt((coefficient === 0 ? 1 : 2) / filterCount);
  return scale * Math.cos((Math.PI * coefficient * (filter + 0.5)) / filterCount);
}

function getLifterGain(coefficient: number): number {
  return 1 + (LIFTER / 2) * Math.sin((Math.PI * coefficient) / LIFTER);
}

function getMelSpacing({ lowerHz, upperHz, filterCount }: FilterBank): number {
  return (convertToMel(upperHz) - convertToMel(lowerHz)) / (filterCount + 1);
}
