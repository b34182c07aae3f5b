import { startOfGulfDay } from '#domain/time.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { requirePublishable } from '#server/features/reviews/rules/textCheck.js';
import { spend } from '#server/support/limits.js';
import { enqueue } from '../queries/queue.js';
import { changeCatalog } from './change.js';
import { ADDITIONS } from './limits.js';

/**
 * Gives what `find(db)` finds, or else adds. It looks first without the lock,
 * since a new revision outdates the catalogue's counts.
 */
export const addUnlessThere = async (context, find, add) =>
  (await find(context.db)) ??
  changeCatalog(
    context,
    async (tx, revision) => (await find(tx.db)) ?? add(tx, revision),
    { sparesPages: true }
  );

/**
 * Accounts for a new professor or course, and gives the columns of its origin.
 * `by` is `{ student }` or `{ moderator }`. Nothing records which student.
 * A student's `texts` show at once, so they are checked as a review is.
 */
export async function recordAddition(tx, by, { type, id, name, texts }) {
  if (by.moderator) {
    await audit(tx, by.moderator, `${type}.added`, { type, id, name });
    return { addedByStudent: 0 };
  }
  for (const [field, text] of Object.entries(texts))
    requirePublishable(text ?? '', field);
  await spend(tx, ADDITIONS, by.student.id);
  await enqueue(tx.db, {
    kind: 'addition',
    entryType: type,
    entryId: id,
    day: startOfGulfDay(tx.clock.now()),
  });
  return { addedByStudent: 1 };
}
