/**
 * Viterbi alignment: assigns each frame to one of `stateCount` states, which are visited in order
 * and for at least one frame each. `scores` holds log likelihoods, indexed [frame][state].
 */
export function alignStates(scores: ArrayLike<number>, stateCount: number): number[] {
  const frameCount = scores.length / stateCount;
  const isEntered = new Uint8Array(scores.length);
  const pathScores = new Float64Array(stateCount).fill(-Infinity);
  pathScores[0] = 0;
  for (let frame = 1; frame < frameCount; frame++) {
    for (let state = stateCount - 1; state >= 0; state--) {
      const index = frame * stateCount + state;
      const enteringScore = state > 0 ? pathScores[state - 1]! : -Infinity;
      if (enteringScore > pathScores[state]!) isEntered[index] = 1;
      pathScores[state] = Math.max(enteringScore, pathScores[state]!) + scores[index]!;
    }
  }

  const states = Array<number>(frameCount);
  let state = stateCount - 1;
  for (let frame = frameCount - 1; frame >= 0; frame--) {
    states[frame] = state;
    state -= isEntered[frame * stateCount + state]!;
  }
  return states;
}
