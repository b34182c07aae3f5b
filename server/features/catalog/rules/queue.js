import { startOfGulfDay, toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { found, notFound } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import { findCurrentCourse, updateCourse } from '../queries/courses.js';
import { updateProfessor } from '../queries/professors.js';
import { enqueue, listQueue, takeQueueItem } from '../queries/queue.js';
import { changeCatalog } from './change.js';
import { findLookAlikes } from './duplicates.js';
import { CORRECTIONS } from './limits.js';
import { requireProfessor } from './professorAdmin.js';
import { describeUniversity } from './universityAdmin.js';

const REQUIRE = {
  professor: requireProfessor,
  course: async (db, id) => found(await findCurrentCourse(db, id)),
  university: describeUniversity,
};
const UPDATE = { professor: updateProfessor, course: updateCourse };

async function requireEntry(db, type, id) {
  const row = await REQUIRE[type](db, id);
  return { ...row, type, name: row.name ?? `${row.code} ${row.title}` };
}

export const suggestCorrection = (context, student, { type, id, text }) =>
  transaction(context, async (tx) => {
    const entry = await requireEntry(tx.db, type, id);
    if (entry.status === 'withdrawn') throw notFound();
    await spend(tx, CORRECTIONS, student.id);
    await enqueue(tx.db, {
      kind: 'correction',
      entryType: type,
      entryId: entry.id,
      text,
      day: startOfGulfDay(tx.clock.now()),
    });
  });

export async function listQueueItems(context, query) {
  const rows = await listQueue(context.db, query);
  const page = toPage(rows, query.limit, ({ day, id }) => [day, id]);
  const entries = await Promise.all(
    page.items.map((row) =>
      requireEntry(context.db, row.entryType, row.entryId)
    )
  );
  const newProfessors = entries.filter(
    ({ type }) => query.kind === 'addition' && type === 'professor'
  );
  const lookAlikes = await findLookAlikes(context, newProfessors);
  const items = page.items.map((row, index) => ({
    ...row,
    day: toIso(row.day),
    entry: entries[index],
    lookAlikes: lookAlikes.get(entries[index].id) ?? [],
  }));
  return { ...page, items };
}

/** Closes a correction, or approves an addition, which then loses its mark. */
export const closeQueueItem = (context, moderator, itemId) =>
  changeCatalog(context, async (tx, revision) => {
    const item = found(await takeQueueItem(tx.db, itemId));
    const { type, id, name } = await requireEntry(
      tx.db,
      item.entryType,
      item.entryId
    );
    const isAddition = item.kind === 'addition';
    if (isAddition)
      await UPDATE[type](tx.db, id, { addedByStudent: 0, revision });
    const action = isAddition ? 'addition.approved' : 'correction.closed';
    await audit(tx, moderator, action, { type, id, name });
  });
