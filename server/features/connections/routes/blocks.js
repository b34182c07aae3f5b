import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { person } from '../responses.js';
import { block, readBlocked, unblock } from '../rules/blocks.js';

export function blockRoutes(app, context) {
  app.get('/blocks', {
    schema: {
      summary: 'People I blocked, newest first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: pageOf(person) },
    },
    handler: ({ user, query }) => readBlocked(context, user.id, query),
  });

  app.put('/blocks/:id', {
    schema: {
      summary: 'Block a user, who is not told',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => block(context, user.id, params.id),
  });

  app.delete('/blocks/:id', {
    schema: {
      summary: 'Unblock a user',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => unblock(context, user.id, params.id),
  });
}
