import { ONLINE_WINDOW } from '#domain/messaging.js';

/**
 * Who is looking at which conversation. Every process keeps the whole picture
 * from the bus; an entry lapses by itself, so a dead process leaves none behind.
 */
export function createViewers({ bus, clock }) {
  const byUser = new Map();
  const own = new Map();

  function forget(userId, peerId) {
    const views = byUser.get(userId);
    views?.delete(peerId);
    if (views?.size === 0) byUser.delete(userId);
  }

  function share(peer) {
    bus.publish('chat.viewing', {
      userId: peer.userId,
      peerId: peer.id,
      view: own.get(peer),
    });
  }

  const shareAll = () => own.forEach((_view, peer) => share(peer));

  bus.subscribe('chat.viewing', ({ userId, peerId, view }) => {
    if (!view) return forget(userId, peerId);
    byUser.set(userId, (byUser.get(userId) ?? new Map()).set(peerId, view));
  });
  bus.subscribe('chat.started', shareAll);
  bus.publish('chat.started');

  function set(peer, conversationId) {
    if (conversationId) {
      own.set(peer, { conversationId, until: clock.now() + ONLINE_WINDOW });
    } else if (!own.delete(peer)) return;
    share(peer);
  }

  return {
    set,
    shareAll,
    renew: (peer) => set(peer, own.get(peer)?.conversationId),

    isViewing(userId, conversationId) {
      const views = byUser.get(userId)?.values() ?? [];
      return [...views].some(
        (view) =>
          view.conversationId === conversationId && clock.now() <= view.until
      );
    },

    dropLapsed() {
      for (const [userId, views] of byUser) {
        for (const [peerId, { until }] of views) {
          if (clock.now() > until) forget(userId, peerId);
        }
      }
    },
  };
}
