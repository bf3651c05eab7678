// PocketSphinx's own word posteriors come from a bigram approximation, and half of the words that it
// rates below 0.2 are right. These come from the forward-backward algorithm with the trigram model.
import type { TranscriptWord } from '../../types.js';
import type { LanguageModel } from './languageModel.js';
import { SENTENCE_START, type LatticeNode } from './lattice.js';

/** Neighboring steps hear the same audio, so the sum of their scores overstates the evidence. */
const ACOUSTIC_WEIGHT = 0.09;
/** A lattice lacks some rivals, so a word with the posterior 0.7 is right about half of the time. */
const CALIBRATION_EXPONENT = 2;

/** The paths that reach `node` with the same last two words. Scores are log probabilities. */
interface State {
  node: LatticeNode;
  firstId: number;
  secondId: number;
  forwardScore: number;
  backwardScore: number;
  bestScore: number;
  bestArc?: Arc;
}

/** The word of `source`, up to the time of `target`. */
interface Arc {
  source: State;
  target: State;
  score: number;
}

/** Returns the likeliest words of an utterance, each with the probability that it was spoken. */
export function rescoreLattice(nodes: LatticeNode[], model: LanguageModel): TranscriptWord[] {
  const { arcs, finalStates } = expandLattice(nodes, model);
  if (finalStates.length === 0) return [];

  for (const state of finalStates) state.backwardScore = 0;
  for (const { source, target, score } of arcs.toReversed()) {
    source.backwardScore = addLogs(source.backwardScore, score + target.backwardScore);
  }
  const totalScore = finalStates.map(({ forwardScore }) => forwardScore).reduce(addLogs);
  const getPosterior = ({ source, target, score }: Arc) =>
    Math.exp(source.forwardScore + score + target.backwardScore - totalScore);

  const bestState = finalStates.reduce((best, next) =>
    next.bestScore > best.bestScore ? next : best,
  );
  const words: TranscriptWord[] = [];
  for (let arc = bestState.bestArc; arc; arc = arc.source.bestArc) {
    const text = arc.source.node.word;
    if (text === undefined || text === SENTENCE_START) continue;
    const posterior = selectEquivalentArcs(arcs, arc).reduce(
      (sum, other) => sum + getPosterior(other),
      0,
    );
    // Rounding can take the sum slightly above 1.
    words.unshift({ text, confidence: Math.min(1, posterior) ** CALIBRATION_EXPONENT });
  }
  return words;
}

/** Splits each node into states, and computes their forward and best scores. */
function expandLattice(nodes: LatticeNode[], model: LanguageModel) {
  const statesByNode = new Map(nodes.map((node) => [node, new Map<number, State>()]));
  const getState = (node: LatticeNode, firstId: number, secondId: number) => {
    const states = statesByNode.get(node)!;
    const key = firstId * model.wordIds.size + secondId;
    let state = states.get(key);
    if (!state) {
      const score = node === nodes[0] ? 0 : -Infinity;
      state = {
        node,
        firstId,
        secondId,
        forwardScore: score,
        backwardScore: -Infinity,
        bestScore: score,
      };
      states.set(key, state);
    }
    return state;
  };
  const startId = model.wordIds.get(SENTENCE_START)!;
  if (nodes[0]) getState(nodes[0], startId, startId);

  const arcs: Arc[] = [];
  for (const node of nodes) {
    for (const { target: nextNode, acousticScore } of node.links) {
      const wordId = nextNode.word === undefined ? undefined : model.wordIds.get(nextNode.word);
      for (const source of statesByNode.get(node)!.values()) {
        const { firstId, secondId } = source;
        // A pause leaves the history as it is.
        const target =
          wordId === undefined
            ? getState(nextNode, firstId, secondId)
            : getState(nextNode, secondId, wordId);
        const languageScore =
          wordId === undefined ? 0 : model.getLogProbability(firstId, secondId, wordId);
        const arc = { source, target, score: ACOUSTIC_WEIGHT * acousticScore + languageScore };
        followArc(arc);
        arcs.push(arc);
      }
    }
  }
  return { arcs, finalStates: [...(statesByNode.get(nodes.at(-1)!)?.values() ?? [])] };
}

function followArc(arc: Arc): void {
  const { source, target, score } = arc;
  target.forwardScore = addLogs(target.forwardScore, source.forwardScore + score);
  if (source.bestScore + score <= target.bestScore) return;
  target.bestScore = source.bestScore + score;
  target.bestArc = arc;
}

/** The arcs that have the same word at the middle of `arc`, whatever its limits and pronunciation. */
function selectEquivalentArcs(arcs: Arc[], { source: { node }, target }: Arc): Arc[] {
  const midpointSec = (node.timeSec + target.node.timeSec) / 2;
  return arcs.filter(
    (other) =>
      other.source.node.word === node.word &&
      other.source.node.timeSec <= midpointSec &&
      midpointSec < other.target.node.timeSec,
  );
}

/** The logarithm of the sum of two probabilities that are given as logarithms. */
function addLogs(left: number, right: number): number {
  const larger = Math.max(left, right);
  if (larger === -Infinity) return larger;
  return larger + Math.log1p(Math.exp(Math.min(left, right) - larger));
}
