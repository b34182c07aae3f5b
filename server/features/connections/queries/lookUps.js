import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { inJson } from '#server/db/batchSql.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import { selectPeople, visibleTo } from './people.js';
import { connected } from './relations.js';

// A look-up is `{ word, other, universityId? }`; each side is a prefix or a list of words.

const LAST_CHARACTER = '\u{10FFFF}';

function toComparison(column, side) {
  if (!Array.isArray(side))
    return { column, kind: 'prefix', value: side, end: side + LAST_CHARACTER };
  return side.length === 1
    ? { column, kind: 'equal', value: side[0] }
    : { column, kind: 'list', value: JSON.stringify(side) };
}

const toComparisons = ({ word, other, universityId }) => [
  toComparison('word', word),
  toComparison('other', other),
  ...(universityId ? [toComparison('universityId', [universityId])] : []),
];

const CONDITIONS = {
  equal: (_db, column, value) => sql`${sql.ref(column)} = ${value}`,
  list: inJson,
  prefix: (_db, column, value, end) =>
    sql`${sql.ref(column)} between ${value} and ${end}`,
};

const matching = (comparisons, at) => (db, values, table) => {
  const conditions = comparisons.map(({ column, kind }) =>
    CONDITIONS[kind](
      db,
      `${table}.${column}`,
      values[`${column}${at}`],
      values[`${column}${at}End`]
    )
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
};

/**
 * Gives a function of `(db, lookUps, values)` that compiles once for each shape of
 * look-ups. `compile` gets a function of `(db, values, table)` for each one's condition.
 */
function precompileByShape(compile) {
  const queries = new LRUCache({
    max: 200,
    memoMethod: (_shape, _stale, { context }) => compile(context.map(matching)),
  });
  return (db, lookUps, given) => {
    const all = lookUps.map(toComparisons);
    const values = { ...given };
    let shape = '';
    for (const [at, comparisons] of all.entries()) {
      for (const { column, kind, value, end } of comparisons) {
        values[`${column}${at}`] = value;
        values[`${column}${at}End`] = end;
        shape += `${column} ${kind},`;
      }
    }
    return queries.memo(shape, { context: all })(db, values);
  };
}

// `is true` keeps a query on the keys of its few people, and off the word indexes.
const anyOf = (conditions) => sql`(${sql.join(conditions, sql` or `)}) is true`;

const selectCandidates = (db, { viewerId, limit }) =>
  db
    .selectFrom('nameKeys')
    .select([
      'userId as id',
      'universityId',
      sql`(select "displayName" from users where id = "userId")`.as('name'),
      connected(viewerId, sql.ref('nameKeys.userId')).as('isConnected'),
    ])
    .limit(limit);

/** Up to `limit` keys of one look-up. A person may have several. */
export const findCandidates = precompileByShape(([matches]) =>
  precompile((db, values) =>
    selectCandidates(db, values)
      .where(matches(db, values, 'nameKeys'))
      .orderBy('word')
      .orderBy('other')
  )
);

/** Up to `limit` of the viewer's connections whom any of the look-ups finds. */
export const findConnectedCandidates = precompileByShape((all) =>
  precompile((db, values) =>
    selectCandidates(db, values)
      .distinct()
      .where(
        sql`"userId" in (select "otherId" from connections where "userId" = ${values.viewerId} and state = 'connected')`
      )
      .where(anyOf(all.map((matches) => matches(db, values, 'nameKeys'))))
      .orderBy('userId')
  )
);

/**
 * A page of the people whom the first look-up finds, each once. It leaves out those
 * whom the other look-ups find, and the JSON list `shownIds`.
 */
export const listMatches = precompileByShape(([matches, ...others]) =>
  precompilePage(
    ['hit.word', 'hit.other', 'hit.userId'],
    'asc',
    (db, values) => {
      const listedBefore = [
        sql`(${matches(db, values, 'prior')} and (prior.word, prior.other) < (hit.word, hit.other))`,
        ...others.map((other) => other(db, values, 'prior')),
      ];
      return selectPeople(db, values.viewerId)
        .innerJoin('nameKeys as hit', 'hit.userId', 'users.id')
        .select(['hit.word', 'hit.other'])
        .where(matches(db, values, 'hit'))
        .where(sql`not (${inJson(db, 'hit.userId', values.shownIds)})`)
        .where(
          sql`not exists (select 1 from "nameKeys" as prior where prior."userId" = hit."userId" and ${anyOf(listedBefore)})`
        )
        .where(visibleTo(values.viewerId));
    }
  )
);
