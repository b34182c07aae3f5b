import { newId } from '#server/support/ids.js';

export const enqueue = (db, item) =>
  db
    .insertInto('catalogQueue')
    .values({ id: newId(), ...item })
    .execute();
