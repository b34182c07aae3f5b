import * as z from 'zod';
import { MAX_LENGTH } from '#domain/catalog.js';
import { EMIRATES } from '#domain/emirates.js';
import { clearable, id, line } from '#domain/fields.js';
import { CRITERIA } from '#domain/ratings.js';
import { pageQuery, textKey } from '#server/support/paging.js';
import { rankedProfessorList, rankedUniversityList } from '../responses.js';
import { rankProfessors, rankUniversities } from '../rules/rankings.js';

const rankingQuery = pageQuery(z.int32(), textKey, z.int32());

export function rankingRoutes(app, context) {
  app.get('/rankings/professors', {
    schema: {
      summary: 'The best rated professors, allowing for sample size',
      querystring: rankingQuery.extend({
        universityId: clearable(id),
        department: clearable(line(1, MAX_LENGTH.department)),
      }),
      response: { 200: rankedProfessorList },
    },
    handler: ({ query }) => rankProfessors(context, query),
  });

  app.get('/rankings/universities', {
    schema: {
      summary: 'The best rated universities, overall or on one criterion',
      querystring: rankingQuery.extend({
        emirate: clearable(z.enum(EMIRATES)),
        criterion: z
          .enum(['overall', ...CRITERIA.university])
          .default('overall'),
      }),
      response: { 200: rankedUniversityList },
    },
    handler: ({ query }) => rankUniversities(context, query),
  });
}
