/** A `Map` or a `WeakMap`. */
interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns the value that `cache` has for `key`. If it has none, stores that of `createValue`. */
export function getOrCreateValue<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: (key: Key) => NoInfer<Value>,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue(key);
    cache.set(key, value);
  }
  return value;
}

/** Returns a function that calls `computeValue` once per text. Its callers share each result. */
export function memoizeFunction<Value>(
  computeValue: (text: string) => Value,
): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => getOrCreateValue(cache, text, computeValue);
}
