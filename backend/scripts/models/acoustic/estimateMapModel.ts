import {
  CEPSTRUM_LENGTH,
  STREAM_COUNT,
  type AcousticModel,
  type TrainingCounts,
} from './sphinxFiles.js';

/** The number of frames that the prior counts for. */
const GAUSSIAN_PRIOR_WEIGHT = 20;
const MIXTURE_PRIOR_WEIGHT = 40;
const VARIANCE_FLOOR_RATIO = 0.05;

/**
 * Maximum a posteriori update: each parameter moves from `prior` towards the training data in
 * proportion to its frame count. SphinxTrain's `map_adapt` gives a less accurate tied-mixture model.
 */
export function estimateMapModel(prior: AcousticModel, counts: TrainingCounts): AcousticModel {
  const blendWithPrior = (priorValue: number, sum: number, index: number) =>
    (GAUSSIAN_PRIOR_WEIGHT * priorValue + sum) /
    (GAUSSIAN_PRIOR_WEIGHT + counts.occupancies[Math.floor(index / CEPSTRUM_LENGTH)]!);

  const means = prior.means.map((mean, index) =>
    blendWithPrior(mean, counts.featureSums[index]!, index),
  );
  const variances = prior.variances.map((variance, index) => {
    const priorSecondMoment = variance + prior.means[index]! ** 2;
    return (
      blendWithPrior(priorSecondMoment, counts.squaredFeatureSums[index]!, index) -
      means[index]! ** 2
    );
  });
  const { densityCount } = prior;
  const mixtureCounts = normalizeMixtures(prior.mixtureWeights, densityCount).map(
    (weight, index) => MIXTURE_PRIOR_WEIGHT * weight + counts.mixtureCounts[index]!,
  );
  const mixtureWeights = normalizeMixtures(mixtureCounts, densityCount);
  return floorVariances({ densityCount, means, variances, mixtureWeights });
}

function normalizeMixtures(weights: Float32Array, densityCount: number): Float32Array {
  const totals = new Float64Array(weights.length / densityCount);
  weights.forEach((weight, index) => (totals[Math.floor(index / densityCount)]! += weight));
  return weights.map((weight, index) => weight / totals[Math.floor(index / densityCount)]!);
}

/** Raises each variance to a fraction of the median of its feature dimension. */
export function floorVariances(model: AcousticModel): AcousticModel {
  const { variances, densityCount } = model;
  const getDimension = (index: number) => {
    const stream = Math.floor(index / (CEPSTRUM_LENGTH * densityCount)) % STREAM_COUNT;
    return stream * CEPSTRUM_LENGTH + (index % CEPSTRUM_LENGTH);
  };
  const floors = Array.from({ length: STREAM_COUNT * CEPSTRUM_LENGTH }, (_, dimension) => {
    const sorted = variances.filter((_, index) => getDimension(index) === dimension).sort();
    return VARIANCE_FLOOR_RATIO * sorted[Math.floor(sorted.length / 2)]!;
  });
  return {
    ...model,
    variances: variances.map((variance, index) => Math.max(variance, floors[getDimension(index)]!)),
  };
}
