const CAPACITY = 20_000;

/** Wraps a function of one cell, since most of a roster's cells repeat. */
export function remember(compute) {
  const known = new Map();
  return (value) => {
    if (!known.has(value)) {
      if (known.size === CAPACITY) known.clear();
      known.set(value, compute(value));
    }
    return known.get(value);
  };
}
