import {
  findWatcher,
  listFormerWatchers,
  listWatchers,
} from '../queries/people.js';
import { sendToUser } from './live.js';

// One frame for every cause, and only to those who saw the user, so a block does not show.
function withdraw(tx, watchers) {
  for (const { userId, watcherId } of watchers) {
    sendToUser(tx, watcherId, { type: 'presence', userId, lastSeenAt: null });
  }
}

export async function hideFromBlocked(tx, { userId, blockedId }) {
  const watcher = await findWatcher(tx.db, userId, blockedId);
  if (watcher) withdraw(tx, [watcher]);
}

export const hideSuspended = async (tx, { userId }) =>
  withdraw(tx, await listWatchers(tx.db, [userId]));

export async function hideIfAsked(tx, { userId, changes }) {
  if (changes?.showOnline === false)
    withdraw(tx, await listFormerWatchers(tx.db, userId));
}
