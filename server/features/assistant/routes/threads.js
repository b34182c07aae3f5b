import { questionSchema, threadSchema } from '#domain/assistant.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { answer, message, thread } from '../responses.js';
import { answerQuestion } from '../rules/answer.js';
import {
  pageMessages,
  pageThreads,
  readThread,
  removeThread,
  startThread,
  tagThread,
} from '../rules/threads.js';

export function threadRoutes(app, context) {
  app.get('/ai/threads', {
    schema: {
      summary: 'My threads with Hakeem, the latest used first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: pageOf(thread) },
    },
    handler: ({ user, query }) => pageThreads(context, user.id, query),
  });

  app.post('/ai/threads', {
    schema: {
      summary: 'Start a thread',
      body: threadSchema,
      response: { 200: thread },
    },
    handler: ({ user, body }) => startThread(context, user.id, body),
  });

  app.get('/ai/threads/:id', {
    schema: {
      summary: 'One of my threads',
      params: idParams,
      response: { 200: thread },
    },
    handler: ({ user, params }) => readThread(context, user.id, params.id),
  });

  app.patch('/ai/threads/:id', {
    schema: {
      summary: 'Set or clear a thread’s course',
      params: idParams,
      body: threadSchema,
      response: { 200: thread },
    },
    handler: ({ user, params, body }) =>
      tagThread(context, user.id, params.id, body),
  });

  app.delete('/ai/threads/:id', {
    schema: {
      summary: 'Delete a thread; its messages stay spent',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => removeThread(context, user.id, params.id),
  });

  app.get('/ai/threads/:id/messages', {
    schema: {
      summary: 'A thread’s messages, newest first',
      params: idParams,
      querystring: pageQuery(numberKey),
      response: { 200: pageOf(message) },
    },
    handler: ({ user, params, query }) =>
      pageMessages(context, user.id, params.id, query),
  });

  app.post('/ai/threads/:id/messages', {
    schema: {
      summary:
        'Ask Hakeem; 402 when the allowance is spent, 5xx and a refund when the model fails',
      params: idParams,
      body: questionSchema,
      response: { 200: answer },
    },
    handler: ({ user, params, body }) =>
      answerQuestion(context, user, params.id, body),
  });
}
