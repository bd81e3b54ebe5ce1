// Caches a pure function of one immutable object for as long as that object lives.

export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
