import { searchSchema, similarProfessorsSchema } from '#domain/search/query.js';
import { numberKey, pageOf, pageQuery } from '#server/support/paging.js';
import { searchResult } from './responses.js';
import {
  listSimilarProfessors,
  MAX_RESULTS,
  searchCatalog,
} from './rules/results.js';

const offsetKey = numberKey.min(0).max(MAX_RESULTS);

export function searchRoutes(app, context) {
  app.get('/search', {
    schema: {
      summary: 'Professors, universities and courses by name, closest first',
      querystring: pageQuery(offsetKey).extend(searchSchema.shape),
      response: { 200: pageOf(searchResult) },
    },
    handler: ({ user, query }) => searchCatalog(context, user, query),
  });

  app.get('/professors/similar', {
    schema: {
      summary:
        'Professors of a university who may be the one about to be added',
      querystring: similarProfessorsSchema,
      response: { 200: pageOf(searchResult) },
    },
    handler: ({ query }) => listSimilarProfessors(context, query),
  });
}
