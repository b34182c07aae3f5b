import { transaction } from '#server/db/transaction.js';
import { nextRevision } from './queries.js';

/**
 * Runs `work(tx, revision)` while no one else writes the catalogue, so what it
 * reads is still true when it commits.
 */
export const changeCatalog = (context, work) =>
  transaction(context, async (tx) => work(tx, await nextRevision(tx.db)));
