/** Stores a receipt unless it is known, and gives back the row that holds. */
export async function keepReceipt(db, receipt) {
  await db
    .insertInto('receipts')
    .values(receipt)
    .onConflict((conflict) => conflict.columns(['store', 'id']).doNothing())
    .execute();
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
