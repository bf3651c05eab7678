import seedrandom from 'seedrandom';

/** Uniform in [0, 1), and seeded so that a build is repeatable. */
export const getRandomNumber = seedrandom.alea('ringnote');

export function getRandomBetween(min: number, max: number): number {
  return min + (max - min) * getRandomNumber();
}

export function getRandomIndex(length: number): number {
  return Math.floor(length * getRandomNumber());
}
