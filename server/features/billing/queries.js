import { insertIfNew } from '#server/db/insertIfNew.js';

/** Stores a receipt unless it is known, and gives back the row that holds. */
export async function keepReceipt(db, receipt) {
  await insertIfNew(db, 'receipts', receipt);
  return db
    .selectFrom('receipts')
    .selectAll()
    .where('store', '=', receipt.store)
    .where('id', '=', receipt.id)
    .executeTakeFirst();
}

export const listReceipts = (db, userId) =>
  db
    .selectFrom('receipts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiresAt')
    .execute();
