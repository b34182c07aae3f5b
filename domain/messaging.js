import { addHours } from 'date-fns/addHours';
import * as z from 'zod';
import { id, lengthBetween, text } from './fields.js';
import { truncate } from './text.js';
import { SECOND } from './time.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const HEARTBEAT_INTERVAL = 30 * SECOND;
export const ONLINE_WINDOW = 60 * SECOND;
const DELETABLE_HOURS = 48;
const EXCERPT_LENGTH = 80;

/** Why the server closed a socket. After `sessionEnded` a reconnect is refused. */
export const CLOSE_CODES = {
  goingAway: 1001,
  tooMany: 1008,
  failed: 1011,
  sessionEnded: 4401,
};

export const messageText = text(1, MAX_MESSAGE_LENGTH);

/** The frames that a client may send, by their `type`. */
export const frameSchemas = {
  send: z.object({
    conversationId: id,
    text: messageText,
    clientId: z.string().check(lengthBetween(0, 64)).optional(),
    replyToId: id.nullish(),
  }),
  read: z.object({ conversationId: id, seq: z.int().min(0).optional() }),
  typing: z.object({ conversationId: id }),
  viewing: z.object({ conversationId: id.nullable() }),
  heartbeat: z.object({}),
};

export const openConversationSchema = z.object({ userId: id });

export const deleteMessageSchema = z.object({
  for: z.enum(['me', 'everyone']).default('me'),
});

export const pushTokenSchema = z.object({ token: text(1, 1000).nullable() });

/** What a push or a quote shows of a message. */
export const excerptOf = (value) =>
  value.length > EXCERPT_LENGTH ? truncate(value, EXCERPT_LENGTH) : value;

// Times below are the server's milliseconds.

export const isOnline = (lastSeenAt, now) => now - lastSeenAt <= ONLINE_WINDOW;

export const isStillDeletable = (createdAt, now) =>
  now <= addHours(createdAt, DELETABLE_HOURS);
