/** Exceeds the name count of the dish table and of a large city, so one pass never clears a cache. */
const MAX_CACHE_SIZE = 50_000;

/** Caches the results of `compute` by key. The cache is cleared when it reaches `MAX_CACHE_SIZE`. */
export function memoize<Key, Value extends NonNullable<unknown> | null>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
