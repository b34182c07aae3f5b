import { sql } from 'kysely';

/**
 * For `.$call()`: orders by `columns`, and keeps the `limit` rows that follow
 * `cursor`, with one more for `toPage`. Without a `limit` it keeps them all.
 */
export const pageBy =
  (columns, { cursor, limit }, direction = 'asc') =>
  (query) => {
    const keys = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
    const operator = direction === 'asc' ? '>' : '<';
    return columns
      .reduce((sorted, column) => sorted.orderBy(column, direction), query)
      .$if(Boolean(cursor), (rest) =>
        rest.where(keys, operator, sql`(${sql.join(cursor)})`)
      )
      .$if(Boolean(limit), (rest) => rest.limit(limit + 1));
  };
