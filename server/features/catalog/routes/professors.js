import { MAX_LENGTH, newProfessorSchema } from '#domain/catalog.js';
import { clearable, id, line } from '#domain/fields.js';
import { pageOf, pageQuery, textKey } from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import {
  addedOrExisting,
  departmentSummary,
  professorSummary,
  sendAddition,
} from '../responses.js';
import {
  addProfessor,
  browseDepartments,
  browseProfessors,
} from '../rules/professors.js';

export function professorRoutes(app, context) {
  app.get('/professors', {
    schema: {
      summary: 'Professors by university and name',
      querystring: pageQuery(textKey, textKey, textKey).extend({
        universityId: clearable(id),
        department: clearable(line(1, MAX_LENGTH.department)),
      }),
      response: { 200: pageOf(professorSummary) },
    },
    handler: ({ query }) => browseProfessors(context, query),
  });

  app.post('/professors', {
    schema: {
      summary: 'Add a missing professor, or get the one of that name',
      body: newProfessorSchema,
      response: addedOrExisting(professorSummary),
    },
    handler: async ({ user, body }, reply) =>
      sendAddition(reply, await addProfessor(context, { student: user }, body)),
  });

  app.get('/universities/:id/departments', {
    schema: {
      summary: 'A university’s departments, with their number of professors',
      params: idParams,
      querystring: pageQuery(textKey),
      response: { 200: pageOf(departmentSummary) },
    },
    handler: ({ params, query }) =>
      browseDepartments(context, params.id, query),
  });
}
