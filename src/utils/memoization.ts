/** Caches the result of `load` per argument. A rejection is not cached. */
export function memoizeLoader<Source extends object, Result>(
  load: (source: Source) => Promise<Result>,
): (source: Source) => Promise<Result> {
  const results = new WeakMap<Source, Promise<Result>>();
  return (source) => {
    let result = results.get(source);
    if (!result) {
      result = load(source);
      results.set(source, result);
      result.catch(() => results.delete(source));
    }
    return result;
  };
}
