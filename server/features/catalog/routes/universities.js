import * as z from 'zod';
import { EMIRATES } from '#domain/emirates.js';
import { clearable } from '#domain/fields.js';
import { pageOf, pageQuery, textKey } from '#server/support/paging.js';
import { universitySummary } from '../responses.js';
import { browseUniversities } from '../rules/universities.js';

export function universityRoutes(app, context) {
  app.get('/universities', {
    config: { access: 'public' },
    schema: {
      summary: 'Universities by name',
      querystring: pageQuery(textKey, textKey).extend({
        emirate: clearable(z.enum(EMIRATES)),
      }),
      response: { 200: pageOf(universitySummary) },
    },
    handler: ({ query }) => browseUniversities(context, query),
  });
}
