import { sql } from 'kysely';

const toExpression = (column) =>
  typeof column === 'string' ? sql.ref(column) : column;

/**
 * For `.$call()`: orders by `columns`, and keeps the `limit` rows that follow
 * `cursor`, with one more for `toPage`. Without a `limit` it keeps them all.
 * A column is a name or an `sql` expression.
 */
export const pageBy =
  (columns, { cursor, limit }, direction = 'asc') =>
  (query) => {
    const keys = sql`(${sql.join(columns.map(toExpression))})`;
    const operator = direction === 'asc' ? '>' : '<';
    return columns
      .reduce((sorted, column) => sorted.orderBy(column, direction), query)
      .$if(Boolean(cursor), (rest) =>
        rest.where(keys, operator, sql`(${sql.join(cursor)})`)
      )
      .$if(Boolean(limit), (rest) => rest.limit(limit + 1));
  };
