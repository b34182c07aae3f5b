import { pageBy } from './pageBy.js';
import { precompile } from './precompile.js';

/** `pageBy` for a hot list: gives a function of `(db, { cursor, limit, ...values })`. */
export function precompilePage(columns, direction, build) {
  const compile = (hasCursor) =>
    precompile((db, values) => {
      const cursor = hasCursor && columns.map((_, index) => values[index]);
      return build(db, values)
        .$call(pageBy(columns, { cursor }, direction))
        .limit(values.count);
    });
  const [first, next] = [compile(false), compile(true)];
  return (db, { cursor, limit, ...values }) =>
    (cursor ? next : first)(db, { ...values, ...cursor, count: limit + 1 });
}
