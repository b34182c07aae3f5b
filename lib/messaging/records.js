/** The entries of an object whose key passes `test`. */
export const pick = (record, test) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => test(key)));

export const without = (record, key) => pick(record, (other) => other !== key);
