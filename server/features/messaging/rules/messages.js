import { isStillDeletable } from '#domain/messaging.js';
import { ApiError, found, notFound } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import { findMember } from '../queries/members.js';
import {
  attachQuotes,
  findMessages,
  listHistory,
  updateMessage,
} from '../queries/messages.js';
import { announce } from './live.js';
import { isVisibleTo, presentConversation, presentMessage } from './present.js';
import { applyWrite } from './writeBatch.js';

export async function readHistory({ db }, userId, id, query) {
  const { limit, cursor, before } = query;
  const member = found(await findMember(db, id, userId));
  const rows = await listHistory(db, member, limit + 1, cursor?.[0] ?? before);
  return {
    ...toPage(
      await attachQuotes(db, rows),
      limit,
      ({ seq }) => [seq],
      (row) => presentMessage(row, member)
    ),
    conversation: presentConversation(member),
  };
}

const requireMessage = async (db, id) =>
  found((await findMessages(db, [id])).get(id));

/** One message that the user can see, as it is stored. */
export async function readMessageFor({ db }, userId, id) {
  const message = await requireMessage(db, id);
  const member = found(await findMember(db, message.conversationId, userId));
  if (!isVisibleTo(member, message)) throw notFound();
  return message;
}

/** The number of the newest message that a member can see, or 0. */
export async function findPreviewSeq(db, member) {
  const [newest] = await listHistory(db, member, 1);
  return newest?.seq ?? 0;
}

async function hide(batch, message, me) {
  const { db } = batch.tx;
  const flag =
    message.senderId === me.userId ? 'hiddenForSender' : 'hiddenForRecipient';
  await updateMessage(db, message.id, { [flag]: 1 });
  batch.change(me, { previewSeq: await findPreviewSeq(db, me) });
  return [me];
}

async function erase(batch, message, me, partner) {
  const { db, clock } = batch.tx;
  if (message.senderId !== me.userId) {
    throw new ApiError(
      403,
      'not_sender',
      'Only its sender can delete a message for everyone.'
    );
  }
  if (
    !message.deletedForAll &&
    !isStillDeletable(message.createdAt, clock.now())
  ) {
    throw new ApiError(
      403,
      'delete_window_passed',
      'A message can be deleted for everyone within 48 hours.'
    );
  }
  await updateMessage(db, message.id, {
    deletedForAll: 1,
    text: '',
    replyToId: null,
    bookingId: null,
    bookingStart: null,
  });
  const members = partner ? [me, partner] : [me];
  members.forEach((member) => batch.change(member));
  return members;
}

const DELETIONS = { me: hide, everyone: erase };

export async function deleteMessage(context, userId, id, scope) {
  const message = await requireMessage(context.db, id);
  const { conversationId } = message;
  await applyWrite(context, {
    userId,
    conversationId,
    async apply(batch, me, partner) {
      const members = await DELETIONS[scope](batch, message, me, partner);
      announce(
        batch.tx,
        conversationId,
        members.map((member) => member.userId),
        { removed: { messageId: id, for: scope } }
      );
    },
  });
}
