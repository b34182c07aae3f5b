import { HOUR } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { found } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import { spend } from '#server/support/limits.js';
import { deleteUser, lockUser } from '../queries/users.js';
import { removeAvatarFile } from './avatars.js';
import { confirmPassword } from './passwords.js';
import { readProfile } from './profile.js';
import { endSessionsOf } from './sessions.js';

const EXPORTS = { name: 'export', max: 10, window: HOUR };

/** The profile, and what each feature holds about the user. */
export async function exportData(context, userId) {
  await spend(context, EXPORTS, userId);
  return {
    profile: await readProfile(context, userId),
    data: await runHook(context, 'account.exporting', { userId }),
  };
}

export async function deleteAccount(
  context,
  userId,
  { password, deleteReviews = false }
) {
  await confirmPassword(context, userId, password, 'password');
  await transaction(context, async (tx) => {
    const { avatarUrl } = found(await lockUser(tx.db, userId));
    await runHook(tx, 'account.deleting', { userId, deleteReviews });
    await endSessionsOf(tx, userId);
    await deleteUser(tx.db, userId);
    tx.bus.publish('user.changed', { userId });
    tx.afterCommit(() => removeAvatarFile(context, avatarUrl));
  });
}
