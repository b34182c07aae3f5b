import { transaction } from '#server/db/transaction.js';
import { findUser } from '#server/features/accounts/queries/users.js';
import { sendToUser } from './live.js';

/** The notifier without a vendor. The log line's time is the push's time. */
export const createLocalNotifier = (log) => ({
  notify: (userId) => log.info({ recipient: userId }, 'Push'),
});

/** Hands a push to the notifier. Nothing waits for it, or fails with it. */
export async function push({ notifier, log }, ...notification) {
  try {
    await notifier?.notify(...notification);
  } catch (err) {
    log.error({ err }, 'A push was not sent');
  }
}

/**
 * A push and an in-app banner that opens `link`, unless the user turned them
 * off. `title` and `body` are each a string, or `{ en, ar }`.
 */
export const notify = (context, userId, title, body, { link } = {}) =>
  transaction(context, async (tx) => {
    const user = await findUser(tx.db, userId);
    if (!user?.notifications) return;
    const worded = (text) => text[user.language] ?? text;
    const banner = { title: worded(title), body: worded(body), link };
    sendToUser(tx, userId, { type: 'notification', ...banner });
    tx.afterCommit(() => {
      push(context, userId, banner.title, banner.body, { link });
    });
  });
