import * as z from 'zod';
import { TUTOR_STATUSES } from '#domain/tutoring.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { tutor } from '../responses.js';
import { readApplications, ruleOnTutor } from '../rules/applications.js';

const config = { access: 'admin' };
const status = z.enum(TUTOR_STATUSES);

export function verificationRoutes(app, context) {
  app.get('/admin/tutors', {
    config,
    schema: {
      summary: 'Tutor applications, oldest first',
      querystring: pageQuery(numberKey, textKey).extend({
        status: status.default('pending'),
      }),
      response: { 200: pageOf(tutor) },
    },
    handler: ({ query }) => readApplications(context, query),
  });

  app.put('/admin/tutors/:id', {
    config,
    schema: {
      summary: 'Verify a tutor, reject an application, or take the mark back',
      params: idParams,
      body: z.object({ status: status.exclude(['pending']) }),
      response: noContent,
    },
    handler: ({ user, params, body }) =>
      ruleOnTutor(context, user, params.id, body.status),
  });
}
