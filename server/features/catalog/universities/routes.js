import * as z from 'zod';
import { EMIRATES } from '#domain/emirates.js';
import { pageOf, pageQuery, textKey, toPage } from '#server/support/paging.js';
import { presentUniversity, universitySummary } from '../responses.js';
import { listUniversities } from './queries.js';

export function universityRoutes(app, { db }) {
  app.get('/universities', {
    config: { access: 'public' },
    schema: {
      summary: 'Universities by name',
      querystring: pageQuery(textKey, textKey).extend({
        emirate: z.enum(EMIRATES).optional(),
      }),
      response: { 200: pageOf(universitySummary) },
    },
    handler: async ({ query }) =>
      toPage(
        await listUniversities(db, query),
        query.limit,
        (row) => [row.sortKey, row.id],
        presentUniversity
      ),
  });
}
