import { DAY } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { findUser } from '#server/features/accounts/queries/users.js';
import { sendToUser } from '#server/features/messaging/rules/live.js';
import { notify } from '#server/features/messaging/rules/notify.js';
import { found } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import {
  countConnections,
  deletePair,
  listAllConnections,
  listConnections,
  pairRows,
  savePair,
} from '../queries/connections.js';
import { lockPair, requireOther, requireReachable } from './pairs.js';

const REQUESTS = { name: 'connect', max: 100, window: DAY };
// Each request raises a notification, so asking over and over would be a way to pester.
const REQUESTS_TO_ONE = { name: 'connect-again', max: 3, window: 7 * DAY };

const NEWS = {
  requested: { en: 'Wants to connect with you', ar: 'طلب تواصل جديد' },
  connected: { en: 'Accepted your request', ar: 'تم قبول طلب التواصل' },
};

/** Tells a user's open apps how they now stand with another. */
export const tellState = (tx, { userId, otherId, state }) =>
  sendToUser(tx, userId, { type: 'connection_changed', otherId, state });

function announce(tx, userId, otherId, state) {
  const userIds = [userId, otherId];
  tx.bus.publish('relation.changed', { userIds, silent: false });
  for (const side of pairRows(userId, otherId, state)) tellState(tx, side);
}

/** Asks, or accepts if the other has asked. Repeating it changes nothing. */
export const connect = (context, userId, otherId) =>
  transaction(context, async (tx) => {
    await lockPair(tx, userId, otherId);
    const before = (await requireReachable(tx, userId, otherId)).state;
    if (before === 'requested' || before === 'connected')
      return { state: before };

    const state = before === 'incoming' ? 'connected' : 'requested';
    if (state === 'requested') {
      await spend(tx, REQUESTS, userId);
      await spend(tx, REQUESTS_TO_ONE, `${userId}:${otherId}`);
    }
    await savePair(tx.db, userId, otherId, state, tx.clock.now());
    announce(tx, userId, otherId, state);
    const { displayName } = found(await findUser(tx.db, userId));
    await notify(tx, otherId, displayName, NEWS[state], {
      link: `/people/${userId}`,
    });
    return { state };
  });

/** Withdraws, declines or removes, whichever applies. Nobody is notified. */
export const disconnect = (context, userId, otherId) =>
  transaction(context, async (tx) => {
    requireOther(userId, otherId);
    await lockPair(tx, userId, otherId);
    if (await deletePair(tx.db, userId, otherId))
      announce(tx, userId, otherId, 'none');
  });

export async function readConnections({ db }, userId, query) {
  const rows = await listConnections(db, { ...query, userId });
  return toPage(rows, query.limit, (row) => [row.since, row.id]);
}

export async function readCounts({ db }, userId) {
  const counts = { incoming: 0, requested: 0, connected: 0 };
  for (const { state, count } of await countConnections(db, { userId })) {
    counts[state] = count;
  }
  return counts;
}

/** A user is leaving, so the lists and counts of those linked to them change. */
export async function announceDeparture(tx, { userId }) {
  for (const { id } of await listAllConnections(tx.db, userId)) {
    tellState(tx, { userId: id, otherId: userId, state: 'none' });
  }
}
