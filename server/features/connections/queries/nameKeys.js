import { insertRows } from '#server/db/insertRows.js';

/** The `word` of the row that holds a whole name. */
export const WHOLE_NAME = '';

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
