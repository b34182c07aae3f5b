const CAPACITY = 20_000;

/** Wraps a function of one cell, since most of a roster's cells repeat. */
export function remember(compute) {
  const known = new Map();
  return (value) => {
    const remembered = known.get(value);
    if (remembered !== undefined) return remembered;
    const result = compute(value);
    if (known.size < CAPACITY) known.set(value, result);
    return result;
  };
}
