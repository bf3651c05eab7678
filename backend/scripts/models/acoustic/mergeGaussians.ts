import {
  CEPSTRUM_LENGTH,
  CODEBOOK_COUNT,
  STREAM_COUNT,
  type AcousticModel,
} from './sphinxFiles.js';

/** Added to each occupancy, so that sounds which the corpus lacks keep their Gaussians. */
const OCCUPANCY_OFFSET = 15;

interface Cluster {
  /** The indexes of the source Gaussians in their codebook. */
  members: number[];
  weight: number;
  mean: number[];
  variance: number[];
}

/**
 * Shrinks each codebook to `densityCount` Gaussians, by repeatedly merging the pair that loses the
 * least likelihood. `codebookBySenone` tells whose mixture weights each merge affects.
 */
export function mergeGaussians(
  model: AcousticModel,
  occupancies: Float32Array,
  codebookBySenone: number[],
  densityCount: number,
): AcousticModel {
  // Indexed [codebook][stream], like the model's means.
  const clusterLists = Array.from({ length: CODEBOOK_COUNT * STREAM_COUNT }, (_, listIndex) =>
    reduceClusters(createClusters(model, occupancies, listIndex), densityCount),
  );
  const mixtureWeights = Array.from(
    { length: codebookBySenone.length * STREAM_COUNT },
    (_, mixture) => {
      const codebook = codebookBySenone[Math.floor(mixture / STREAM_COUNT)]!;
      const weights = model.mixtureWeights.subarray(mixture * model.densityCount);
      return clusterLists[codebook * STREAM_COUNT + (mixture % STREAM_COUNT)]!.map(({ members }) =>
        members.reduce((sum, density) => sum + weights[density]!, 0),
      );
    },
  );
  return {
    densityCount,
    means: Float32Array.from(clusterLists.flat().flatMap(({ mean }) => mean)),
    variances: Float32Array.from(clusterLists.flat().flatMap(({ variance }) => variance)),
    mixtureWeights: Float32Array.from(mixtureWeights.flat()),
  };
}

function createClusters(
  model: AcousticModel,
  occupancies: Float32Array,
  listIndex: number,
): Cluster[] {
  return Array.from({ length: model.densityCount }, (_, density) => {
    const gaussian = listIndex * model.densityCount + density;
    const readVector = (values: Float32Array) => [
      ...values.subarray(gaussian * CEPSTRUM_LENGTH, (gaussian + 1) * CEPSTRUM_LENGTH),
    ];
    return {
      members: [density],
      weight: occupancies[gaussian]! + OCCUPANCY_OFFSET,
      mean: readVector(model.means),
      variance: readVector(model.variances),
    };
  });
}

function reduceClusters(initialClusters: Cluster[], targetCount: number): Cluster[] {
  let clusters = initialClusters;
  let candidates = clusters.flatMap((cluster, index) =>
    listMerges(cluster, clusters.slice(0, index)),
  );
  while (clusters.length > targetCount) {
    const { sources, merged } = candidates.reduce((best, next) =>
      next.loss < best.loss ? next : best,
    );
    const remainingClusters = clusters.filter((cluster) => !sources.includes(cluster));
    candidates = candidates
      .filter((candidate) => !candidate.sources.some((cluster) => sources.includes(cluster)))
      .concat(listMerges(merged, remainingClusters));
    clusters = [...remainingClusters, merged];
  }
  return clusters;
}

function listMerges(cluster: Cluster, others: Cluster[]) {
  return others.map((other) => {
    const merged = mergeClusters(cluster, other);
    const loss =
      getWeightedEntropy(merged) - getWeightedEntropy(cluster) - getWeightedEntropy(other);
    return { sources: [cluster, other], merged, loss };
  });
}

function mergeClusters(left: Cluster, right: Cluster): Cluster {
  const weight = left.weight + right.weight;
  const share = left.weight / weight;
  const blend = (leftValue: number, rightValue: number) =>
    share * leftValue + (1 - share) * rightValue;
  return {
    members: [...left.members, ...right.members],
    weight,
    mean: left.mean.map((mean, index) => blend(mean, right.mean[index]!)),
    variance: left.variance.map(
      (variance, index) =>
        blend(variance, right.variance[index]!) +
        share * (1 - share) * (left.mean[index]! - right.mean[index]!) ** 2,
    ),
  };
}

/** Omits the terms and factors that are the same for every merge. */
function getWeightedEntropy({ weight, variance }: Cluster): number {
  return weight * Math.log(variance.reduce((product, value) => product * value));
}
