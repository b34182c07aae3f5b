import { planSchema } from '#domain/studyPlans.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { plan, planSummary } from '../responses.js';
import {
  makePlan,
  pagePlans,
  readPlan,
  removePlan,
  savePlan,
} from '../rules/plans.js';

export function planRoutes(app, context) {
  app.post('/ai/plans', {
    schema: {
      summary:
        'Make a study plan, not yet saved; without my own topics it costs one message',
      body: planSchema,
      response: { 200: plan },
    },
    handler: ({ user, body }) => makePlan(context, user, body),
  });

  app.get('/ai/plans', {
    schema: {
      summary: 'My saved plans, newest first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: pageOf(planSummary) },
    },
    handler: ({ user, query }) => pagePlans(context, user.id, query),
  });

  app.get('/ai/plans/:id', {
    schema: {
      summary: 'One of my plans, week by week',
      params: idParams,
      response: { 200: plan },
    },
    handler: ({ user, params }) => readPlan(context, user.id, params.id),
  });

  app.put('/ai/plans/:id/saved', {
    schema: {
      summary: 'Save a plan; an unsaved one is dropped after a week',
      params: idParams,
      response: { 200: plan },
    },
    handler: ({ user, params }) => savePlan(context, user.id, params.id),
  });

  app.delete('/ai/plans/:id', {
    schema: { summary: 'Delete a plan', params: idParams, response: noContent },
    handler: ({ user, params }) => removePlan(context, user.id, params.id),
  });
}
