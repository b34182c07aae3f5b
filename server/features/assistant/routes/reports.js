import { reportSchema } from '#domain/reports.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { reportedAnswer } from '../responses.js';
import { pageReports, reportAnswer, reviewReport } from '../rules/reports.js';

export function reportRoutes(app, context) {
  app.post('/ai/messages/:id/reports', {
    schema: {
      summary: 'Show an answer and its question to the moderators',
      params: idParams,
      body: reportSchema,
      response: noContent,
    },
    handler: ({ user, params, body }) =>
      reportAnswer(context, user.id, params.id, body),
  });

  app.get('/admin/answers', {
    config: { access: 'admin' },
    schema: {
      summary: 'Reported answers, oldest first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: pageOf(reportedAnswer) },
    },
    handler: ({ query }) => pageReports(context, query),
  });

  app.put('/admin/answers/:id/reviewed', {
    config: { access: 'admin' },
    schema: {
      summary: 'Take a reported answer off the queue',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => reviewReport(context, user, params.id),
  });
}
