import { transaction } from '#server/db/transaction.js';
import { found } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import { toPage } from '#server/support/paging.js';
import { deleteBlock, insertBlock, listBlocked } from '../queries/blocks.js';
import { deletePair } from '../queries/connections.js';
import { findPerson } from '../queries/people.js';
import { tellState } from './connections.js';
import { lockPair, requireOther } from './pairs.js';

function tellOnlyBlocker(tx, userId, blockedId) {
  tx.bus.publish('relation.changed', {
    userIds: [userId, blockedId],
    silent: true,
  });
  tellState(tx, { userId, otherId: blockedId, state: 'none' });
}

/** Also ends a connection or request. It works on someone who blocked first, too. */
export const block = (context, userId, blockedId) =>
  transaction(context, async (tx) => {
    requireOther(userId, blockedId);
    await lockPair(tx, userId, blockedId);
    found(await findPerson(tx.db, blockedId));
    await runHook(tx, 'user.blocking', { userId, blockedId });
    await insertBlock(tx.db, { userId, blockedId, createdAt: tx.clock.now() });
    // To the other it looks like a removal, which a silent change would not.
    if (await deletePair(tx.db, userId, blockedId))
      tellState(tx, { userId: blockedId, otherId: userId, state: 'none' });
    tellOnlyBlocker(tx, userId, blockedId);
  });

export const unblock = (context, userId, blockedId) =>
  transaction(context, async (tx) => {
    if (await deleteBlock(tx.db, userId, blockedId))
      tellOnlyBlocker(tx, userId, blockedId);
  });

export async function readBlocked({ db }, userId, query) {
  const rows = await listBlocked(db, { ...query, userId });
  return toPage(rows, query.limit, (row) => [row.since, row.id]);
}
