import * as z from 'zod';
import {
  deleteMessageSchema,
  openConversationSchema,
} from '#domain/messaging.js';
import { numberKey, pageQuery, textKey } from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { conversation, conversationList, history } from '../responses.js';
import {
  clearConversation,
  listConversations,
  openConversation,
  readConversation,
  setMuted,
} from '../rules/conversations.js';
import { deleteMessage, readHistory } from '../rules/messages.js';

export function conversationRoutes(app, context) {
  app.post('/conversations', {
    schema: {
      summary: 'My conversation with a user, started if there is none',
      body: openConversationSchema,
      response: { 200: conversation },
    },
    handler: ({ user, body }) =>
      openConversation(context, user.id, body.userId),
  });

  app.get('/conversations', {
    schema: {
      summary: 'My conversations that hold a message, latest first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: conversationList },
    },
    handler: ({ user, query }) => listConversations(context, user.id, query),
  });

  app.get('/conversations/:id', {
    schema: {
      summary: 'One of my conversations',
      params: idParams,
      response: { 200: conversation },
    },
    handler: ({ user, params }) =>
      readConversation(context, user.id, params.id),
  });

  app.delete('/conversations/:id', {
    schema: {
      summary: 'Delete my copy of a conversation',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) =>
      clearConversation(context, user.id, params.id),
  });

  app.put('/conversations/:id/mute', {
    schema: {
      summary: 'Stop the pushes of a conversation',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => setMuted(context, user.id, params.id, true),
  });

  app.delete('/conversations/:id/mute', {
    schema: {
      summary: 'Allow the pushes of a conversation again',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => setMuted(context, user.id, params.id, false),
  });

  app.get('/conversations/:id/messages', {
    schema: {
      summary:
        'The messages that I can see, newest first, or those before a seq',
      params: idParams,
      querystring: pageQuery(numberKey).extend({
        before: z.coerce.number().int().min(1).optional(),
      }),
      response: { 200: history },
    },
    handler: ({ user, params, query }) =>
      readHistory(context, user.id, params.id, query),
  });

  app.delete('/messages/:id', {
    schema: {
      summary: 'Delete a message for me, or mine for everyone within 48 hours',
      params: idParams,
      querystring: deleteMessageSchema,
      response: noContent,
    },
    handler: ({ user, params, query }) =>
      deleteMessage(context, user.id, params.id, query.for),
  });
}
