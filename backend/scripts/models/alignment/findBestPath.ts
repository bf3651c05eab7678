import { START, type StateGraph } from './stateGraph.js';

/**
 * Viterbi alignment. Returns the senone of each frame on the cheapest path through `graph`, or
 * `undefined` if `frameCount` is too low for any path.
 */
export function findBestPath(
  { states, finalStates }: StateGraph,
  frameCount: number,
  getCost: (frame: number, senone: number) => number,
): Int16Array | undefined {
  const pathCosts = new Float64Array(states.length).fill(Infinity);
  const previousStates = new Int16Array(frameCount * states.length);
  for (let frame = 0; frame < frameCount; frame++) {
    const startCost = frame === 0 ? 0 : Infinity;
    // In descending order, the costs of a state's predecessors are still the previous frame's.
    for (let state = states.length - 1; state >= 0; state--) {
      let bestState = state;
      let bestCost = pathCosts[state]!;
      for (const predecessor of states[state]!.predecessors) {
        const cost = predecessor === START ? startCost : pathCosts[predecessor]!;
        if (cost >= bestCost) continue;
        bestState = predecessor;
        bestCost = cost;
      }
      previousStates[frame * states.length + state] = bestState;
      pathCosts[state] = bestCost + getCost(frame, states[state]!.senone);
    }
  }

  let state = finalStates.reduce((best, next) =>
    pathCosts[next]! < pathCosts[best]! ? next : best,
  );
  if (pathCosts[state] === Infinity) return undefined;
  const frameSenones = new Int16Array(frameCount);
  for (let frame = frameCount - 1; frame >= 0; frame--) {
    frameSenones[frame] = states[state]!.senone;
    state = previousStates[frame * states.length + state]!;
  }
  return frameSenones;
}
