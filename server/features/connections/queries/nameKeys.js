import { sql } from 'kysely';
import { insertRows } from '#server/db/insertRows.js';
import { precompile } from '#server/db/precompile.js';
import { selectPeople, visibleTo } from './people.js';

/** The `word` of the row that holds a whole name. */
export const WHOLE_NAME = '';
export const WORDS_PER_LOOK_UP = 16;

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

// A side of a look-up is a prefix or a list of words. Each list is padded to one
// length, so that a handful of prepared statements serves every search.
const PLACES = [...Array(WORDS_PER_LOOK_UP).keys()];

const sideValues = (column, side) =>
  Object.fromEntries(
    (Array.isArray(side)
      ? PLACES.map((place) => side[place] ?? side[0])
      : [side, side + LAST_CHARACTER]
    ).map((value, place) => [column + place, value])
  );

const sideCondition = (column, isList, values) =>
  isList
    ? sql`${sql.ref(column)} in (${sql.join(PLACES.map((place) => values[column + place]))})`
    : sql`${sql.ref(column)} between ${values[column + 0]} and ${values[column + 1]}`;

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
      .select(['userId as id', 'universityId'])
      .select(
        sql`(select "displayName" from users where id = "userId")`.as('name')
      )
      .where(sideCondition('word', hasWords, values))
      .where(sideCondition('other', hasOthers, values))
      .$call((query) => SCOPES[scope](query, values))
      .limit(values.limit)
  );

const lookUps = new Map();

/** Up to `limit` people in `scope` whose name has both `word` and `other`. */
export function findByWords(db, { word, other }, { scope, ...values }) {
  const shape = [scope, Array.isArray(word), Array.isArray(other)];
  const key = shape.join();
  if (!lookUps.has(key)) lookUps.set(key, prepareLookUp(...shape));
  return lookUps.get(key)(db, {
    ...values,
    ...sideValues('word', word),
    ...sideValues('other', other),
  });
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
