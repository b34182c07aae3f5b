import { CLOSE_CODES } from '#domain/messaging.js';
import { MINUTE } from '#domain/time.js';
import { RESYNC } from '#server/support/bus.js';
import { findConversationId } from '../queries/conversations.js';
import { listReceivedSince } from '../queries/messages.js';
import { createDelivery } from './delivery.js';
import { createPeers } from './peers.js';
import { createPresence } from './presence.js';
import { createWriter } from './writer.js';

const REPLAY = { window: MINUTE, depth: 200 };

/** The live side of messaging in one process, tied to the others by the bus. */
export function startChat(context) {
  const { bus, db, clock } = context;
  const peers = createPeers(context);
  const delivery = createDelivery(context, peers);
  const presence = createPresence(context, peers);
  const writer = createWriter(context);

  bus.subscribe('chat.changed', delivery.add);

  bus.subscribe('chat.frame', ({ userId, frame }) =>
    peers.send(userId, JSON.stringify(frame))
  );

  bus.subscribe('session.ended', ({ userId, sessionId }) =>
    peers
      .of(userId)
      .filter((peer) => peer.sessionId === sessionId)
      .forEach((peer) => peer.close(CLOSE_CODES.sessionEnded))
  );

  bus.subscribe('user.changed', ({ userId }) =>
    peers.of(userId).forEach(peers.recheck)
  );

  // A connection or a block changes the request label. The blocked are not told.
  bus.subscribe('relation.changed', async ({ userIds: pair, silent }) => {
    const userIds = silent ? pair.slice(0, 1) : pair;
    if (!userIds.some(peers.has)) return;
    const conversationId = await findConversationId(db, ...pair);
    if (conversationId) delivery.add({ conversationId, userIds });
  });

  // Recent messages are sent again here; `resync` makes a client fetch the rest.
  bus.subscribe(RESYNC, async () => {
    context.viewers.shareAll();
    for (const peer of peers.all()) {
      peers.recheck(peer);
      peer.send('{"type":"resync"}');
    }
    const since = clock.now() - REPLAY.window;
    const missed = await listReceivedSince(
      db,
      peers.userIds(),
      since,
      REPLAY.depth
    );
    for (const { id, conversationId, userId } of missed) {
      delivery.add({
        conversationId,
        userIds: [userId],
        messageId: id,
        countedId: userId,
        isRepeat: true,
      });
    }
  });

  /** Stores and acknowledges the frames already received, then says goodbye. */
  async function drain() {
    const leaving = peers.all();
    leaving.forEach((peer) => (peer.isLeaving = true));
    await Promise.all(leaving.map(({ working }) => working));
    await delivery.idle();
    await Promise.all(
      peers.all().map((peer) => peer.close(CLOSE_CODES.goingAway))
    );
    await Promise.all([writer.close(), peers.idle(), presence.flush()]);
  }

  /** Answers a frame, but never ahead of the acknowledgements of earlier ones. */
  async function reply(peer, frame) {
    await delivery.caughtUp();
    peer.send(JSON.stringify(frame));
  }

  return { peers, presence, writer, reply, drain };
}
