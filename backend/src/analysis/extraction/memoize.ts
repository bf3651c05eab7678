/**
 * Caches the result of `compute` for as long as `key` lives. The result must depend on `key` alone,
 * so `context` has to be the same in every call with one key.
 */
export function memoize<Key extends object, Context extends unknown[], Result>(
  compute: (key: Key, ...context: Context) => Result,
): (key: Key, ...context: Context) => Result {
  const entries = new WeakMap<Key, { result: Result }>();
  return (key, ...context) => {
    let entry = entries.get(key);
    if (!entry) {
      entry = { result: compute(key, ...context) };
      entries.set(key, entry);
    }
    return entry.result;
  };
}

/** Caches the result of `compute` for each ordered pair of keys. */
export function memoizePair<Key extends object, Result>(
  compute: (left: Key, right: Key) => Result,
): (left: Key, right: Key) => Result {
  const bindLeft = memoize((left: Key) => memoize((right: Key) => compute(left, right)));
  return (left, right) => bindLeft(left)(right);
}
