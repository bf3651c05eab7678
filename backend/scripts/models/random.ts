import seedrandom from 'seedrandom';

let generator = seedrandom.alea('ringnote');

/** A worker's task sets its own seed, so that its result does not depend on the thread. */
export function setRandomSeed(seed: string): void {
  generator = seedrandom.alea(seed);
}

/** Uniform in [0, 1), and seeded so that a build is repeatable. */
export function getRandomNumber(): number {
  return generator();
}

export function getRandomBetween(min: number, max: number): number {
  return min + (max - min) * getRandomNumber();
}

export function getRandomIndex(length: number): number {
  return Math.floor(length * getRandomNumber());
}
