import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

const selectSlots = (db) =>
  db
    .selectFrom('slots')
    .selectAll()
    .select(
      sql`exists (select 1 from bookings where "slotId" = slots.id and "dueAt" is not null)`.as(
        'booked'
      )
    );

export const listSlots = precompile((db, { tutorId, after, until }) =>
  selectSlots(db)
    .where('tutorId', '=', tutorId)
    .where('start', '>', after)
    .where('start', '<=', until)
    .orderBy('start')
);

const selectSlot = precompile((db, { id }) =>
  selectSlots(db).where('id', '=', id)
);

export const findSlot = async (db, id) => (await selectSlot(db, { id }))[0];

export const insertSlot = (db, slot) =>
  db.insertInto('slots').values(slot).execute();

export const deleteSlot = (db, id) =>
  db.deleteFrom('slots').where('id', '=', id).execute();
