import { reportSchema } from '#domain/reports.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { suspendedPerson, userReport } from '../responses.js';
import {
  dismissReport,
  readReports,
  reportMessage,
  reportUser,
} from '../rules/reports.js';
import { readSuspended, restore, suspend } from '../rules/suspension.js';

const config = { access: 'admin' };
const querystring = pageQuery(numberKey, textKey);
const action = { params: idParams, response: noContent };

export function reportRoutes(app, context) {
  app.post('/users/:id/reports', {
    schema: { ...action, summary: 'Report a user', body: reportSchema },
    handler: ({ user, params, body }) =>
      reportUser(context, user.id, { userId: params.id, reason: body.reason }),
  });

  app.post('/messages/:id/reports', {
    schema: {
      ...action,
      summary: 'Report a message; moderators get a copy of it alone',
      body: reportSchema,
    },
    handler: ({ user, params, body }) =>
      reportMessage(context, user.id, params.id, body.reason),
  });

  app.get('/admin/user-reports', {
    config,
    schema: {
      summary: 'Open reports of users and messages, oldest first',
      querystring,
      response: { 200: pageOf(userReport) },
    },
    handler: ({ query }) => readReports(context, query),
  });

  app.delete('/admin/user-reports/:id', {
    config,
    schema: { ...action, summary: 'Dismiss a report, and erase its copy' },
    handler: ({ user, params }) => dismissReport(context, user, params.id),
  });

  app.get('/admin/suspensions', {
    config,
    schema: {
      summary: 'Suspended accounts, newest first',
      querystring,
      response: { 200: pageOf(suspendedPerson) },
    },
    handler: ({ query }) => readSuspended(context, query),
  });

  app.put('/admin/suspensions/:id', {
    config,
    schema: { ...action, summary: 'Suspend a user, and close their reports' },
    handler: ({ user, params }) => suspend(context, user, params.id),
  });

  app.delete('/admin/suspensions/:id', {
    config,
    schema: { ...action, summary: 'Restore a suspended user' },
    handler: ({ user, params }) => restore(context, user, params.id),
  });
}
