import { reportSchema } from '#domain/reports.js';
import {
  professorReviewSchema,
  universityReviewSchema,
} from '#domain/reviews.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { review, vote } from '../responses.js';
import { reportReview, setHelpful } from '../rules/marks.js';
import {
  deleteOwnReview,
  reviewProfessor,
  reviewUniversity,
} from '../rules/publish.js';

export function reviewRoutes(app, context) {
  app.put('/professors/:id/review', {
    schema: {
      summary: 'Write or edit my review of a professor for one course',
      params: idParams,
      body: professorReviewSchema,
      response: { 200: review },
    },
    handler: ({ user, params, body }) =>
      reviewProfessor(context, user, params.id, body),
  });

  app.put('/universities/:id/review', {
    schema: {
      summary: 'Write or edit my review of a university',
      params: idParams,
      body: universityReviewSchema,
      response: { 200: review },
    },
    handler: ({ user, params, body }) =>
      reviewUniversity(context, user, params.id, body),
  });

  app.delete('/reviews/:id', {
    schema: {
      summary: 'Delete my review',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => deleteOwnReview(context, user, params.id),
  });

  app.put('/reviews/:id/helpful', {
    schema: {
      summary: 'Mark a review as helpful',
      params: idParams,
      response: { 200: vote },
    },
    handler: ({ user, params }) => setHelpful(context, user, params.id, true),
  });

  app.delete('/reviews/:id/helpful', {
    schema: {
      summary: 'Take back a helpful mark',
      params: idParams,
      response: { 200: vote },
    },
    handler: ({ user, params }) => setHelpful(context, user, params.id, false),
  });

  app.post('/reviews/:id/reports', {
    schema: {
      summary: 'Report a review; three users’ reports hide it',
      params: idParams,
      body: reportSchema,
      response: noContent,
    },
    handler: ({ user, params, body }) =>
      reportReview(context, user, params.id, body.reason),
  });
}
