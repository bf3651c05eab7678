import { isWordFeature } from '../../src/analysis/extraction/scoring/features.js';
import type { Example } from './examples.js';

/** A word or phrase in fewer calls is a name, or one writer's habit. */
const MIN_CALL_COUNT = 10;

/** Returns the words and phrases that are feature values in enough of the examples' calls. */
export function buildVocabulary(examples: Example[]): Set<string> {
  const callIdsByValue = new Map<string, Set<string>>();
  for (const { callId, candidates } of examples) {
    const groups = [...new Set(candidates.flatMap(({ featureLists }) => featureLists))].flat();
    for (const value of groups.flatMap(({ name, values }) => (isWordFeature(name) ? values : []))) {
      callIdsByValue.set(value, (callIdsByValue.get(value) ?? new Set<string>()).add(callId));
    }
  }
  return new Set(
    [...callIdsByValue].flatMap(([value, { size }]) => (size >= MIN_CALL_COUNT ? value : [])),
  );
}
