/** Sends a small frame to all of a user's sockets, on any process, after the commit. */
export const sendToUser = ({ bus }, userId, frame) =>
  bus.publish('chat.frame', { userId, frame });

/**
 * Tells `userIds` that their copy of a conversation changed. `details` may hold:
 * `messageId`, a message to send them; `isRepeat`, if some may have it already;
 * `removed`, a deleted message; `countedId`, whose unread total to send; and
 * `alertId`, who gets a banner. `rows` saves this process from reading them.
 */
export const announce = ({ bus }, conversationId, userIds, details, rows) =>
  bus.publish('chat.changed', { conversationId, userIds, ...details }, rows);
