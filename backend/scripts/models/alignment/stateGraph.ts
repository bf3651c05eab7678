import type { Lexicon } from './lexicon.js';

/** Labels the frames of a word without a pronunciation, which training then skips. */
export const UNKNOWN_SENONE = -1;

const SILENCE = 'SIL';

export interface State {
  senone: number;
  /** The indexes of the states that lead here, all lower than its own. `START` is the beginning. */
  predecessors: number[];
}

export const START = -1;

export interface StateGraph {
  states: State[];
  finalStates: number[];
}

/** The last state of a word or pause, with the phone that it ends in and the one that it expects. */
interface Exit {
  state: number;
  lastPhone: string;
  nextPhone?: string;
}

/** The HMM of a transcript: every pronunciation of `words`, with an optional pause around each. */
export function createStateGraph(words: string[], lexicon: Lexicon): StateGraph {
  const states: State[] = [];
  const addChain = (senones: number[], predecessors: number[]) =>
    senones.reduce(
      (previous, senone) => [states.push({ senone, predecessors: previous }) - 1],
      predecessors,
    )[0]!;
  const selectExits = (exits: Exit[], phone: string) =>
    exits.filter(({ nextPhone = phone }) => nextPhone === phone);
  const listStates = (exits: Exit[]) => exits.map(({ state }) => state);

  const addContextFreeUnit = (senones: number[], exits: Exit[]): Exit => ({
    state: addChain(senones, listStates(selectExits(exits, SILENCE))),
    lastPhone: SILENCE,
  });
  const addPause = (exits: Exit[]) => [...exits, addContextFreeUnit(lexicon.silenceSenones, exits)];

  /** A first or last phone has one variant for each phone that can be its neighbor. */
  const addPronunciation = (phones: string[], exits: Exit[], nextPhones: string[]) =>
    phones.reduce((previousExits, phone, index) => {
      const entries = selectExits(previousExits, phone);
      const leftPhones = [...new Set(entries.map(({ lastPhone }) => lastPhone))];
      const rightPhones = index < phones.length - 1 ? [phones[index + 1]!] : nextPhones;
      return leftPhones.flatMap((left) =>
        rightPhones.map((right) => ({
          state: addChain(
            lexicon.getSenones({ phones, index, left, right }),
            listStates(entries.filter(({ lastPhone }) => lastPhone === left)),
          ),
          lastPhone: phone,
          nextPhone: right,
        })),
      );
    }, exits);

  let exits = addPause([{ state: START, lastPhone: SILENCE }]);
  for (const [index, word] of words.entries()) {
    const pronunciations = lexicon.getPronunciations(word);
    const firstPhones = lexicon.getPronunciations(words[index + 1] ?? '').map(([phone]) => phone!);
    const nextPhones = [...new Set([SILENCE, ...firstPhones])];
    exits = addPause(
      pronunciations.length > 0
        ? pronunciations.flatMap((phones) => addPronunciation(phones, exits, nextPhones))
        : [addContextFreeUnit([UNKNOWN_SENONE], exits)],
    );
  }
  return { states, finalStates: listStates(exits).filter((state) => state !== START) };
}
