/** One hypothesis of the recognizer: that `word` was spoken during this interval. */
export interface LatticeArc {
  word: string;
  startSec: number;
  endSec: number;
  posterior: number;
}

/** Parses PocketSphinx's HTK lattices, where a link carries the word of its start node. */
export function parseLattice(text: string): LatticeArc[] {
  const nodes = new Map(
    [...text.matchAll(/^I=(\d+)\tt=(\S+)\tW=(\S+)/gm)].map(([, id, timeSec, word = '']) => [
      id,
      { word, timeSec: Number(timeSec) },
    ]),
  );
  return [...text.matchAll(/^J=\d+\tS=(\d+)\tE=(\d+)\t.*p=(\S+)/gm)].flatMap(
    ([, startId, endId, posterior]) => {
      const start = nodes.get(startId);
      const end = nodes.get(endId);
      if (!start || !end) return [];
      return {
        word: start.word,
        startSec: start.timeSec,
        endSec: end.timeSec,
        posterior: Number(posterior),
      };
    },
  );
}

/**
 * The probability that `word` was being spoken at `timeSec`. The recognizer's own score covers one
 * start time and pronunciation only, so it is low for a certain word with uncertain boundaries.
 */
export function sumPosteriors(arcs: LatticeArc[], word: string, timeSec: number): number {
  return arcs
    .filter((arc) => arc.word === word && arc.startSec <= timeSec && timeSec < arc.endSec)
    .reduce((sum, { posterior }) => sum + posterior, 0);
}
