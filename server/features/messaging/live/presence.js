import { toIso } from '#domain/time.js';
import { markSeen } from '#server/features/accounts/queries/users.js';
import { listWatchers } from '../queries/people.js';

const GATHER_TIME = 100;
// One event must fit a NOTIFY.
const USERS_PER_EVENT = 250;

/** Writes heartbeats in batches, and tells those who may see them. */
export function createPresence({ db, bus, clock, log }, peers) {
  const pending = new Set();
  let seenAt;
  let timer = null;
  let writing = Promise.resolve();

  async function write(allIds, lastSeenAt) {
    while (allIds.length > 0) {
      const userIds = allIds.splice(0, USERS_PER_EVENT);
      await markSeen(db, userIds, lastSeenAt).catch((err) =>
        log.warn({ err }, 'Heartbeats were not stored')
      );
      bus.publish('chat.seen', { userIds, lastSeenAt });
    }
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    const userIds = [...pending];
    const lastSeenAt = seenAt;
    pending.clear();
    writing = writing.then(() => write(userIds, lastSeenAt));
    return writing;
  }

  bus.subscribe('chat.seen', async ({ userIds, lastSeenAt }) => {
    if (peers.isEmpty()) return;
    const time = toIso(lastSeenAt);
    for (const { userId, watcherId } of await listWatchers(db, userIds)) {
      if (!peers.has(watcherId)) continue;
      peers.send(
        watcherId,
        JSON.stringify({ type: 'presence', userId, lastSeenAt: time })
      );
    }
  });

  return {
    touch(userId) {
      pending.add(userId);
      seenAt = clock.now();
      timer ??= setTimeout(flush, GATHER_TIME);
    },
    flush,
  };
}
