import { transaction } from '#server/db/transaction.js';
import { claim } from '#server/features/reviews/queries/totals.js';
import { nextRevision } from '../queries/entries.js';

/**
 * Runs `work(tx, revision)` while no one else writes the catalogue, so what it
 * reads is still true when it commits.
 */
export const changeCatalog = (context, work, options) =>
  transaction(context, async (tx) =>
    work(tx, await nextRevision(tx.db, options))
  );

/**
 * The same for existing professors or courses. It locks them first, as a review
 * does, so the two take turns.
 */
export const changeEntries = (context, ids, work) =>
  transaction(context, async (tx) => {
    await claim(tx.db, ...ids);
    return changeCatalog(tx, work);
  });
