import { getMean } from '../../../src/analysis/transcription/telephoneModel/features.js';
import {
  CEPSTRUM_LENGTH,
  CODEBOOK_COUNT,
  SENONE_COUNT,
  STATES_PER_PHONE,
  STREAM_COUNT,
  type GaussianModel,
  type PhoneDefinition,
} from '../alignment/sphinxFiles.js';

/** The deviation of each coefficient of the mean, comparable to the other parts' values. */
const MEAN_DEVIATION = 0.5;

/**
 * Describes each senone by what the stock model knows of it: its mean cepstra, its phone and state,
 * and the phones before and after it. The network predicts a senone's embedding from this row, so
 * it can score the triphones of words that the corpus lacks.
 */
export function describeSenones(model: GaussianModel, phones: PhoneDefinition[]): number[][] {
  const codebookByName = new Map(phones.map(({ base, codebook }) => [base, codebook]));
  const phonesBySenone = Array.from({ length: SENONE_COUNT }, (): PhoneDefinition[] => []);
  for (const phone of phones) {
    for (const senone of phone.senones) phonesBySenone[senone]!.push(phone);
  }
  const means = standardizeColumns(
    phonesBySenone.map(([phone], senone) => computeMean(model, senone, phone!.codebook)),
  );

  return phonesBySenone.map((triphones, senone) => {
    const { codebook, senones } = triphones[0]!;
    const state = codebook * STATES_PER_PHONE + senones.indexOf(senone);
    const getContextShares = (side: 'left' | 'right') =>
      computeShares(
        triphones.flatMap((triphone) => codebookByName.get(triphone[side]) ?? []),
        CODEBOOK_COUNT,
      );
    return [
      ...means[senone]!,
      ...computeShares([state], CODEBOOK_COUNT * STATES_PER_PHONE),
      ...getContextShares('left'),
      ...getContextShares('right'),
    ];
  });
}

function computeMean(model: GaussianModel, senone: number, codebook: number): number[] {
  const { densityCount, means, mixtureWeights } = model;
  return Array.from({ length: STREAM_COUNT * CEPSTRUM_LENGTH }, (_, dimension) => {
    const stream = Math.floor(dimension / CEPSTRUM_LENGTH);
    let weightedSum = 0;
    let weightSum = 0;
    for (let density = 0; density < densityCount; density++) {
      const weight = mixtureWeights[(senone * STREAM_COUNT + stream) * densityCount + density]!;
      const gaussian = (codebook * STREAM_COUNT + stream) * densityCount + density;
      weightedSum += weight * means[gaussian * CEPSTRUM_LENGTH + (dimension % CEPSTRUM_LENGTH)]!;
      weightSum += weight;
    }
    return weightedSum / weightSum;
  });
}

function standardizeColumns(rows: number[][]): number[][] {
  const statistics = rows[0]!.map((_, column) => {
    const values = rows.map((row) => row[column]!);
    const mean = getMean(values);
    return { mean, deviation: Math.sqrt(getMean(values.map((value) => (value - mean) ** 2))) };
  });
  return rows.map((row) =>
    statistics.map(
      ({ mean, deviation }, column) => (MEAN_DEVIATION * (row[column]! - mean)) / deviation,
    ),
  );
}

/** The fraction of `categories` that each index below `categoryCount` makes up. */
function computeShares(categories: number[], categoryCount: number): number[] {
  const shares = Array<number>(categoryCount).fill(0);
  for (const category of categories) shares[category]! += 1 / categories.length;
  return shares;
}
