import * as z from 'zod';
import { correctionSchema, QUEUE_KINDS } from '#domain/catalog.js';
import { clearable, id } from '#domain/fields.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { duplicatePair, queueItem } from '../responses.js';
import { keepApart, listDuplicates } from '../rules/duplicates.js';
import {
  closeQueueItem,
  listQueueItems,
  suggestCorrection,
} from '../rules/queue.js';

const config = { access: 'admin' };

export function queueRoutes(app, context) {
  app.post('/corrections', {
    schema: {
      summary: 'Suggest a correction; moderators do not learn from whom',
      body: correctionSchema,
      response: noContent,
    },
    handler: ({ user, body }) => suggestCorrection(context, user, body),
  });

  app.get('/admin/catalog/queue', {
    config,
    schema: {
      summary: 'Students’ additions or corrections, oldest first',
      querystring: pageQuery(numberKey, textKey).extend({
        kind: z.enum(QUEUE_KINDS).default('addition'),
      }),
      response: { 200: pageOf(queueItem) },
    },
    handler: ({ query }) => listQueueItems(context, query),
  });

  app.delete('/admin/catalog/queue/:id', {
    config,
    schema: {
      summary: 'Approve an addition, or close a correction',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => closeQueueItem(context, user, params.id),
  });

  app.get('/admin/catalog/duplicates', {
    config,
    schema: {
      summary:
        'Professors who may be one person; an empty page may have a next',
      querystring: pageQuery(textKey, textKey, textKey).extend({
        universityId: clearable(id),
      }),
      response: { 200: pageOf(duplicatePair) },
    },
    handler: ({ query }) => listDuplicates(context, query),
  });

  app.put('/admin/professors/:id/distinct/:otherId', {
    config,
    schema: {
      summary: 'Rule that two professors are different people',
      params: idParams.extend({ otherId: id }),
      response: noContent,
    },
    handler: ({ user, params }) => keepApart(context, user, params),
  });
}
