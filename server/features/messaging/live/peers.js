import { CLOSE_CODES, HEARTBEAT_INTERVAL } from '#domain/messaging.js';
import { findUsableSessions } from '../queries/people.js';
import { createBatcher } from './batcher.js';

const MAX_PER_USER = 20;
const PING_AFTER = 1.5 * HEARTBEAT_INTERVAL;
const DROP_AFTER = 3 * HEARTBEAT_INTERVAL;
const NONE = [];

/** The sockets that this process holds, by user. */
export function createPeers({ db, config, log }) {
  const byUser = new Map();
  const of = (userId) => byUser.get(userId) ?? NONE;
  const all = () => [...byUser.values()].flat();

  const sessionChecks = createBatcher(async (peers) => {
    try {
      const ids = peers.map(({ sessionId }) => sessionId);
      const usable = await findUsableSessions(db, ids);
      for (const peer of peers) {
        if (!usable.has(peer.sessionId)) peer.close(CLOSE_CODES.sessionEnded);
      }
    } catch (err) {
      log.warn({ err }, 'The sessions of open sockets could not be checked');
      peers.forEach((peer) => peer.close(CLOSE_CODES.failed));
    }
  }, 1000);

  return {
    of,
    all,
    has: (userId) => byUser.has(userId),
    isEmpty: () => byUser.size === 0,
    userIds: () => [...byUser.keys()],
    send: (userId, json) => of(userId).forEach((peer) => peer.send(json)),
    /** Closes the socket soon if its session has ended or its user is suspended. */
    recheck: sessionChecks.add,
    idle: sessionChecks.idle,

    add(peer) {
      const peers = [...of(peer.userId), peer];
      byUser.set(peer.userId, peers);
      if (config.rateLimits) {
        peers.at(-1 - MAX_PER_USER)?.close(CLOSE_CODES.tooMany);
      }
    },

    remove(peer) {
      const rest = of(peer.userId).filter((other) => other !== peer);
      if (rest.length > 0) byUser.set(peer.userId, rest);
      else byUser.delete(peer.userId);
    },

    /** A phone that loses its network sends no goodbye. */
    dropSilent() {
      const now = performance.now();
      for (const { socket, heardAt } of all()) {
        if (now - heardAt > DROP_AFTER) socket.terminate();
        else if (now - heardAt > PING_AFTER) socket.ping();
      }
    },
  };
}
