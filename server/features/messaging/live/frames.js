import { frameSchemas } from '#domain/messaging.js';
import { toIso } from '#domain/time.js';
import { validate } from '#domain/validation.js';
import { ApiError, found, invalidInput } from '#server/support/errors.js';
import { findMember } from '../queries/members.js';
import { sendToUser } from '../rules/live.js';
import { canReachPartner } from '../rules/present.js';

const HANDLERS = {
  send: ({ chat }, { userId }, fields) =>
    chat.writer.submit({ type: 'send', userId, fields }),

  read: ({ chat }, { userId }, fields) =>
    chat.writer.submit({ type: 'read', userId, fields }),

  async typing(context, { userId }, { conversationId }) {
    const me = found(await findMember(context.db, conversationId, userId));
    if (!canReachPartner(me)) return;
    sendToUser(context, me.partnerId, {
      type: 'typing',
      conversationId,
      userId,
    });
  },

  viewing: ({ viewers }, peer, { conversationId }) =>
    viewers.set(peer, conversationId),

  heartbeat({ chat, clock }, peer) {
    chat.presence.touch(peer.userId);
    return chat.reply(peer, { type: 'heartbeat', now: toIso(clock.now()) });
  },
};

function parseJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

const badFrame = () =>
  new ApiError(
    400,
    'bad_frame',
    `A frame is a JSON object whose type is one of: ${Object.keys(HANDLERS).join(', ')}.`
  );

/** Reads a frame as `{ type, fields }` or `{ error }`, with its `clientId`. */
export function parseFrame(data) {
  const frame = parseJson(data);
  const { type, clientId: given } = frame ?? {};
  const clientId = typeof given === 'string' ? given : undefined;
  if (typeof type !== 'string' || !Object.hasOwn(HANDLERS, type)) {
    return { clientId, error: badFrame() };
  }
  const { data: fields, fields: problems } = validate(
    frameSchemas[type],
    frame
  );
  return problems
    ? { clientId, error: invalidInput(problems) }
    : { clientId, type, fields };
}

/** The writer keeps its own order, so these need not wait for each other. */
export const isWrite = ({ type }) => type === 'send' || type === 'read';

export async function handleFrame(context, peer, { type, fields, error }) {
  if (error) throw error;
  context.viewers.renew(peer);
  await HANDLERS[type](context, peer, fields);
}
