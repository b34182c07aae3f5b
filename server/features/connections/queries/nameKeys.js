import { sql } from 'kysely';
import { inJson } from '#server/db/batchSql.js';
import { insertRows } from '#server/db/insertRows.js';
import { precompile } from '#server/db/precompile.js';
import { selectPeople, visibleTo } from './people.js';
import { connected } from './relations.js';

/** The `word` of the row that holds a whole name. */
export const WHOLE_NAME = '';

const LAST_CHARACTER = '\u{10FFFF}';

export const listNameKeys = (db, userId) =>
  db.selectFrom('nameKeys').selectAll().where('userId', '=', userId).execute();

export async function replaceNameKeys(db, userId, rows) {
  await db.deleteFrom('nameKeys').where('userId', '=', userId).execute();
  await insertRows(db, 'nameKeys', rows, { skipExisting: true });
}

export const listDistinctWords = (db, after, limit) =>
  db
    .selectFrom('nameKeys')
    .select('word')
    .distinct()
    .where('word', '>', after)
    .orderBy('word')
    .limit(limit)
    .execute();

// A side of a look-up is a list of words, or a prefix.
const toRange = (side) =>
  Array.isArray(side) ? [JSON.stringify(side)] : [side, side + LAST_CHARACTER];

const sideMatches = (db, column, isList, from, to) =>
  isList
    ? inJson(db, column, from)
    : sql`${sql.ref(column)} between ${from} and ${to}`;

const SCOPES = {
  everywhere: (query) => query.orderBy('word').orderBy('other'),
  university: (query, { universityId }) =>
    SCOPES.everywhere(query.where('nameKeys.universityId', '=', universityId)),
  connections: (query, { viewerId }) =>
    query.where(
      sql`"userId" in (select "otherId" from connections where "userId" = ${viewerId} and state = 'connected')`
    ),
};

const prepareLookUp = (scope, hasWords, hasOthers) =>
  precompile((db, values) =>
    db
      .selectFrom('nameKeys')
      .select([
        'userId as id',
        'universityId',
        sql`(select "displayName" from users where id = "userId")`.as('name'),
        connected(values.viewerId, sql.ref('nameKeys.userId')).as(
          'isConnected'
        ),
      ])
      .where(sideMatches(db, 'word', hasWords, values.word, values.wordEnd))
      .where(sideMatches(db, 'other', hasOthers, values.other, values.otherEnd))
      .$call((query) => SCOPES[scope](query, values))
      .limit(values.limit)
  );

const lookUps = new Map();

/** Up to `limit` people in `scope` whose name has both sides of `lookUp`. */
export function findByWords(
  db,
  lookUp,
  scope,
  { viewerId, universityId, limit }
) {
  const shape = [
    scope,
    Array.isArray(lookUp.word),
    Array.isArray(lookUp.other),
  ];
  const key = shape.join();
  if (!lookUps.has(key)) lookUps.set(key, prepareLookUp(...shape));
  const [word, wordEnd] = toRange(lookUp.word);
  const [other, otherEnd] = toRange(lookUp.other);
  const values = {
    viewerId,
    universityId,
    limit,
    word,
    wordEnd,
    other,
    otherEnd,
  };
  return lookUps.get(key)(db, values);
}

export const listMembers = precompile(
  (db, { viewerId, universityId, name, id, limit }) =>
    selectPeople(db, viewerId)
      .innerJoin('nameKeys', 'nameKeys.userId', 'users.id')
      .select('other as sortKey')
      .where('nameKeys.universityId', '=', universityId)
      .where('word', '=', WHOLE_NAME)
      .where(sql`(other, "nameKeys"."userId") > (${name}, ${id})`)
      .where(visibleTo(viewerId))
      .orderBy('other')
      .orderBy('nameKeys.userId')
      .limit(limit)
);
