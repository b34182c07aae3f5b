import * as z from 'zod';
import { clearable, id } from '#domain/fields.js';
import { RATE_AED } from '#domain/tutoring.js';
import { reviewList } from '#server/features/reviews/responses.js';
import { reviewListQuery } from '#server/features/reviews/rules/reading.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import { listedTutor, tutorPage } from '../responses.js';
import { readTutor, readTutorReviews, readTutors } from '../rules/tutors.js';

const rate = z.coerce.number().int().min(0).max(RATE_AED.max);
const listQuery = pageQuery(numberKey, rate, textKey).extend({
  courseId: clearable(id),
  maxRate: clearable(rate),
});

export function tutorRoutes(app, context) {
  app.get('/tutors', {
    schema: {
      summary:
        'Verified tutors by course and price: my university’s, then the rest, cheapest first',
      querystring: listQuery,
      response: { 200: pageOf(listedTutor) },
    },
    handler: ({ user, query }) => readTutors(context, user, query),
  });

  app.get('/tutors/:id', {
    schema: {
      summary: 'A tutor, with 14 days of open slots and the first reviews',
      params: idParams,
      response: { 200: tutorPage },
    },
    handler: ({ user, params }) => readTutor(context, user, params.id),
  });

  app.get('/tutors/:id/reviews', {
    schema: {
      summary: 'A tutor’s reviews',
      params: idParams,
      querystring: reviewListQuery,
      response: { 200: reviewList },
    },
    handler: ({ user, params, query }) =>
      readTutorReviews(context, user, params.id, query),
  });
}
