import { rulingSchema } from '#domain/reviews.js';
import { numberKey, pageQuery, textKey } from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { auditLog, barList, reviewQueue, ruling } from './responses.js';
import { barAuthor, liftBar, readBars } from './rules/bars.js';
import { readLog } from './rules/log.js';
import { readQueue } from './rules/queue.js';
import { ruleOnReviews, undoRuling } from './rules/rulings.js';

const config = { access: 'admin' };

export function moderationRoutes(app, context) {
  app.get('/admin/reviews', {
    config,
    schema: {
      summary: 'Reported reviews with their reasons, hidden ones first',
      querystring: pageQuery(textKey),
      response: { 200: reviewQueue },
    },
    handler: ({ query }) => readQueue(context, query),
  });

  app.post('/admin/review-rulings', {
    config,
    schema: {
      summary: 'Approve or hide reviews',
      body: rulingSchema,
      response: { 200: ruling },
    },
    handler: ({ user, body }) => ruleOnReviews(context, user, body),
  });

  app.delete('/admin/review-rulings/:id', {
    config,
    schema: { summary: 'Undo a ruling', params: idParams, response: noContent },
    handler: ({ user, params }) => undoRuling(context, user, params.id),
  });

  app.get('/admin/review-bars', {
    config,
    schema: {
      summary: 'The reviews whose authors are barred',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: barList },
    },
    handler: ({ query }) => readBars(context, query),
  });

  app.put('/admin/reviews/:id/bar', {
    config,
    schema: {
      summary:
        'Bar a review’s author from reviewing, without learning who it is',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => barAuthor(context, user, params.id),
  });

  app.delete('/admin/reviews/:id/bar', {
    config,
    schema: {
      summary: 'Lift the bar set through a review',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => liftBar(context, user, params.id),
  });

  app.get('/admin/log', {
    config,
    schema: {
      summary: 'What moderators have done, newest first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: auditLog },
    },
    handler: ({ query }) => readLog(context, query),
  });
}
