import { LISTED_STATUSES } from '#domain/catalog.js';
import { inJson } from '#server/db/batchSql.js';
import { insertRows } from '#server/db/insertRows.js';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';
import { newId } from '#server/support/ids.js';

export const enqueue = (db, item) =>
  db
    .insertInto('catalogQueue')
    .values({ id: newId(), ...item })
    .execute();

export const listQueue = (db, { kind, ...page }) =>
  db
    .selectFrom('catalogQueue')
    .selectAll()
    .where('kind', '=', kind)
    .$call(pageBy(['day', 'id'], page))
    .execute();

export const takeQueueItem = (db, id) =>
  db
    .deleteFrom('catalogQueue')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const dropAddition = (db, entryId) =>
  db
    .deleteFrom('catalogQueue')
    .where('entryId', '=', entryId)
    .where('kind', '=', 'addition')
    .execute();

/** A merge settles an addition, and passes corrections on. */
export async function moveQueueItems(db, { fromId, intoId }) {
  await dropAddition(db, fromId);
  await db
    .updateTable('catalogQueue')
    .set({ entryId: intoId })
    .where('entryId', '=', fromId)
    .execute();
}

/** The names to compare, in the order of the list of professors. */
export function listNames(db, { universityId, cursor, limit }) {
  return db
    .selectFrom('professors')
    .select(['id', 'universityId', 'name', 'nameKey'])
    .where('status', 'in', LISTED_STATUSES)
    .$if(Boolean(universityId), (query) =>
      query.where('universityId', '=', universityId)
    )
    .$call(pageBy(['universityId', 'nameKey', 'id'], { cursor, limit }))
    .execute();
}

const selectDistinct = precompile((db, { ids }) =>
  db
    .selectFrom('distinctProfessors')
    .selectAll()
    .where(inJson(db, 'professorId', ids))
);

export const listDistinct = (db, professorIds) =>
  selectDistinct(db, { ids: JSON.stringify(professorIds) });

/** Whoever was someone else than a merged professor is someone else than the survivor. */
export async function moveDistinct(db, { fromId, intoId }) {
  for (const { otherId } of await listDistinct(db, [fromId])) {
    if (otherId !== intoId) await markDistinct(db, intoId, otherId);
  }
}

export const markDistinct = (db, oneId, otherId) =>
  insertRows(
    db,
    'distinctProfessors',
    [
      { professorId: oneId, otherId },
      { professorId: otherId, otherId: oneId },
    ],
    { skipExisting: true }
  );
