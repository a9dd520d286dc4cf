/** More than all the names of a large city, so one pass over them never empties a memo. */
const CAPACITY = 50_000;

export function memoise<T extends object | string | null>(
  compute: (text: string) => T,
): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= CAPACITY) results.clear();
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
