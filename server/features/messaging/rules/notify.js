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
    const wordedIn = (language) => ({
      title: title[language] ?? title,
      body: body[language] ?? body,
    });
    const banner = wordedIn(user.language);
    // A device may be set to another language than the account.
    const translations = { en: wordedIn('en'), ar: wordedIn('ar') };
    sendToUser(tx, userId, {
      type: 'notification',
      ...banner,
      link,
      translations,
    });
    tx.afterCommit(() => {
      push(context, userId, banner.title, banner.body, { link });
    });
  });
