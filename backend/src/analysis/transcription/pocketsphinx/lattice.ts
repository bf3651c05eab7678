/** The hypothesis that a word, or a pause or noise, starts at `timeSec`. */
export interface LatticeNode {
  word: string | undefined;
  timeSec: number;
  /** Each is one way for the word to end, with the log likelihood of the audio up to `target`. */
  links: { target: LatticeNode; acousticScore: number }[];
}

export const SENTENCE_START = '<s>';
export const SENTENCE_END = '</s>';

const SPECIAL_WORDS = new Map([
  ['!SENT_START', SENTENCE_START],
  ['!SENT_END', SENTENCE_END],
  ['!NULL', undefined],
]);

/** Parses PocketSphinx's HTK lattices. The nodes are in order of time, from the start to the end. */
export function parseLattice(text: string): LatticeNode[] {
  const nodesById = new Map<string | undefined, LatticeNode>();
  for (const [, id, timeSec, name = ''] of text.matchAll(/^I=(\d+)\tt=(\S+)\tW=(\S+)/gm)) {
    const word = SPECIAL_WORDS.has(name) ? SPECIAL_WORDS.get(name) : name;
    nodesById.set(id, { word, timeSec: Number(timeSec), links: [] });
  }
  for (const [, sourceId, targetId, score] of text.matchAll(
    /^J=\d+\tS=(\d+)\tE=(\d+)\ta=(\S+)/gm,
  )) {
    const target = nodesById.get(targetId);
    if (target) nodesById.get(sourceId)?.links.push({ target, acousticScore: Number(score) });
  }
  return [...nodesById.values()].sort((left, right) => left.timeSec - right.timeSec);
}
