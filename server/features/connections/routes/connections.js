import * as z from 'zod';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import {
  connectionAnswer,
  connectionCounts,
  relatedPerson,
} from '../responses.js';
import {
  connect,
  disconnect,
  readConnections,
  readCounts,
} from '../rules/connections.js';

const listQuery = pageQuery(numberKey, textKey).extend({
  state: z.enum(['connected', 'incoming', 'requested']).default('connected'),
});

export function connectionRoutes(app, context) {
  app.get('/connections', {
    schema: {
      summary: 'My connections, or requests to or from me, newest first',
      querystring: listQuery,
      response: { 200: pageOf(relatedPerson) },
    },
    handler: ({ user, query }) => readConnections(context, user.id, query),
  });

  app.get('/connections/counts', {
    schema: {
      summary: 'How many connections and requests I have',
      response: { 200: connectionCounts },
    },
    handler: ({ user }) => readCounts(context, user.id),
  });

  app.put('/connections/:id', {
    schema: {
      summary: 'Ask a user to connect, or accept their request',
      params: idParams,
      response: { 200: connectionAnswer },
    },
    handler: ({ user, params }) => connect(context, user.id, params.id),
  });

  app.delete('/connections/:id', {
    schema: {
      summary: 'Withdraw or decline a request, or remove a connection',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => disconnect(context, user.id, params.id),
  });
}
