import { newUniversitySchema, universityEditSchema } from '#domain/catalog.js';
import { numberKey, pageQuery, textKey } from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import { coverage, universityRecord } from '../responses.js';
import { listCoverage } from '../rules/coverage.js';
import {
  addUniversity,
  describeUniversity,
  editUniversity,
} from '../rules/universityAdmin.js';

const config = { access: 'admin' };

export function universityAdminRoutes(app, context) {
  app.get('/admin/coverage', {
    config,
    schema: {
      summary: 'Professors and courses of each university, emptiest first',
      querystring: pageQuery(numberKey, numberKey, textKey),
      response: { 200: coverage },
    },
    handler: ({ query }) => listCoverage(context, query),
  });

  app.post('/admin/universities', {
    config,
    schema: {
      summary: 'Add a university; its id is its slug',
      body: newUniversitySchema,
      response: { 201: universityRecord },
    },
    handler({ user, body }, reply) {
      reply.code(201);
      return addUniversity(context, user, body);
    },
  });

  app.get('/admin/universities/:id', {
    config,
    schema: {
      summary: 'A university’s whole record',
      params: idParams,
      response: { 200: universityRecord },
    },
    handler: ({ params }) => describeUniversity(context.db, params.id),
  });

  app.patch('/admin/universities/:id', {
    config,
    schema: {
      summary: 'Edit a university; an old name stays as an alias',
      params: idParams,
      body: universityEditSchema,
      response: { 200: universityRecord },
    },
    handler: ({ user, params, body }) =>
      editUniversity(context, user, params.id, body),
  });
}
