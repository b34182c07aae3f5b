import { toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { lockUser } from '#server/features/accounts/queries/users.js';
import { changeUser } from '#server/features/accounts/rules/profile.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { ApiError, found } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import { toPage } from '#server/support/paging.js';
import { deleteReportsOf, listSuspended } from '../queries/reports.js';
import { announceDeparture } from './connections.js';

/** Suspends an account, which rules on every open report of it. */
export const suspend = (context, moderator, userId) =>
  transaction(context, async (tx) => {
    const user = found(await lockUser(tx.db, userId));
    if (user.role === 'admin') {
      throw new ApiError(
        409,
        'moderator_not_suspendable',
        'A moderator cannot be suspended.'
      );
    }
    await deleteReportsOf(tx.db, userId);
    if (user.suspendedAt === null) {
      await changeUser(tx, userId, { suspendedAt: tx.clock.now() });
      await runHook(tx, 'user.suspending', { userId });
      await announceDeparture(tx, { userId });
    }
    await audit(tx, moderator, 'user.suspend', { type: 'user', id: userId });
  });

export const restore = (context, moderator, userId) =>
  transaction(context, async (tx) => {
    const user = found(await lockUser(tx.db, userId));
    if (user.suspendedAt === null) return;
    await changeUser(tx, userId, { suspendedAt: null });
    await audit(tx, moderator, 'user.restore', { type: 'user', id: userId });
  });

export async function readSuspended({ db }, query) {
  return toPage(
    await listSuspended(db, query),
    query.limit,
    (row) => [row.suspendedAt, row.id],
    (row) => ({ ...row, suspendedAt: toIso(row.suspendedAt) })
  );
}
