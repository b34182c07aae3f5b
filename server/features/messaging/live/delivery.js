import { LRUCache } from 'lru-cache';
import { CLOSE_CODES } from '#domain/messaging.js';
import { serializerFor } from '#server/plugins/schemas.js';
import { findMembers, sumUnread } from '../queries/members.js';
import { attachQuotes, findMessages } from '../queries/messages.js';
import * as responses from '../responses.js';
import {
  isVisibleTo,
  presentAlert,
  presentConversation,
  presentMessage,
} from '../rules/present.js';
import { createBatcher } from './batcher.js';

const MAX_BATCH = 400;
const REMEMBERED_MESSAGES = 50_000;

function frameWriter(type, schema) {
  const write = serializerFor(schema);
  return (value) => `{"type":"${type}","${type}":${write(value)}}`;
}

const messageFrame = frameWriter('message', responses.message);
const conversationFrame = frameWriter('conversation', responses.conversation);

/** Gives `rows` to the changes that came without them. */
async function loadRows(db, changes) {
  const bare = changes.filter(({ rows }) => !rows);
  if (bare.length === 0) return;
  const members = await findMembers(
    db,
    bare.map(({ conversationId }) => conversationId)
  );
  const messages = await findMessages(
    db,
    bare.flatMap(({ messageId }) => messageId ?? [])
  );
  await attachQuotes(db, [...messages.values()]);
  for (const change of bare) {
    change.rows = {
      message: messages.get(change.messageId),
      members: members.filter(
        ({ conversationId, userId }) =>
          conversationId === change.conversationId &&
          change.userIds.includes(userId)
      ),
    };
  }
}

/**
 * Turns announced changes into frames for this process's sockets. One batch is
 * read and sent at a time, so the last total that a user gets is the newest.
 */
export function createDelivery({ db, log }, peers) {
  const delivered = new LRUCache({ max: REMEMBERED_MESSAGES });

  // A socket that opened after a message was stored catches up by itself.
  function audienceOf({ isRepeat, retriedBy, rows: { message } }, userId) {
    const sockets = peers.of(userId);
    if (!isRepeat || userId === retriedBy) return sockets;
    if (!message || delivered.has(message.id)) return [];
    return sockets.filter(({ openedAt }) => openedAt < message.createdAt);
  }

  function framesFor(change, member, totals, isLast) {
    const { conversationId, removed, rows } = change;
    const { message } = rows;
    const { userId } = member;
    const frames = [];
    if (
      message &&
      (userId === change.retriedBy || isVisibleTo(member, message))
    )
      frames.push(messageFrame(presentMessage(message, member)));
    if (removed) {
      frames.push(
        JSON.stringify({ type: 'message_deleted', conversationId, ...removed })
      );
    }
    if (isLast) frames.push(conversationFrame(presentConversation(member)));
    if (userId === change.countedId) {
      frames.push(`{"type":"unread","total":${totals.get(userId) ?? 0}}`);
    }
    if (userId === change.alertId && message?.text) {
      // The process that stored the message has worded it already, for the push.
      const alert = rows.alert ?? presentAlert(rows, userId);
      frames.push(JSON.stringify({ type: 'notification', ...alert }));
    }
    return frames;
  }

  async function deliver(changes) {
    await loadRows(db, changes);
    const totals = await sumUnread(
      db,
      changes.flatMap(({ countedId }) => countedId ?? [])
    );

    // In a burst a row is already in its final state, so it is sent once.
    const lastChanges = new Map(
      changes
        .filter(({ isRepeat }) => !isRepeat)
        .flatMap((change) => change.rows.members.map((row) => [row, change]))
    );

    for (const change of changes) {
      for (const member of change.rows.members) {
        const audience = audienceOf(change, member.userId);
        if (audience.length === 0) continue;
        const isLast = (lastChanges.get(member) ?? change) === change;
        for (const frame of framesFor(change, member, totals, isLast)) {
          for (const peer of audience) peer.send(frame);
        }
      }
      if (change.messageId) delivered.set(change.messageId, true);
    }
  }

  const batcher = createBatcher(async (changes) => {
    try {
      await deliver(changes);
    } catch (err) {
      log.error({ err }, 'Live events were not delivered');
      // A client catches up when it reconnects.
      changes
        .flatMap(({ userIds }) => userIds.flatMap(peers.of))
        .forEach((peer) => peer.close(CLOSE_CODES.failed));
    }
  }, MAX_BATCH);

  return {
    add(change, rows) {
      if (change.userIds.some(peers.has)) batcher.add({ rows, ...change });
    },
    caughtUp: batcher.caughtUp,
    idle: batcher.idle,
  };
}
