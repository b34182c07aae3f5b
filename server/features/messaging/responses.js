import * as z from 'zod';
import { pageOf } from '#server/support/paging.js';
import { optionalText } from '#server/support/schemas.js';

const preview = z.object({
  id: z.string(),
  seq: z.int(),
  senderId: z.string(),
  text: z.string(),
  bookingId: optionalText,
  deletedForAll: z.boolean(),
  createdAt: z.string(),
});

export const message = preview.extend({
  conversationId: z.string(),
  clientId: z.string().optional(),
  // Only on the acknowledgement of a retry, if its sender deleted it meanwhile.
  hidden: z.boolean().optional(),
  bookingStart: optionalText,
  replyTo: z
    .object({
      id: z.string(),
      seq: z.int().nullable(),
      senderId: optionalText,
      text: z.string(),
    })
    .nullable(),
});

export const conversation = z.object({
  id: z.string(),
  revision: z.int(),
  memberIds: z.array(z.string()),
  partner: z
    .object({
      id: z.string(),
      displayName: z.string(),
      avatarUrl: optionalText,
      lastSeenAt: optionalText,
    })
    .nullable(),
  lastMessage: preview.nullable(),
  lastMessageAt: optionalText,
  lastSeq: z.int(),
  readSeq: z.int(),
  clearedSeq: z.int(),
  partnerReadSeq: z.int(),
  unreadCount: z.int(),
  muted: z.boolean(),
  blocked: z.boolean(),
  isRequest: z.boolean(),
});

export const conversationList = pageOf(conversation).extend({
  unreadTotal: z.int(),
});

export const history = pageOf(message).extend({ conversation });
