import { MAX_LENGTH, newProfessorSchema } from '#domain/catalog.js';
import { clearable, id, line } from '#domain/fields.js';
import { found } from '#server/support/errors.js';
import { pageOf, pageQuery, textKey, toPage } from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import { countOnce } from '../counts.js';
import {
  addedOrExisting,
  departmentSummary,
  presentProfessor,
  professorSummary,
  sendAddition,
} from '../responses.js';
import { findUniversity } from '../universities/queries.js';
import { listDepartments, listProfessors } from './queries.js';
import { addProfessor } from './rules.js';

export function professorRoutes(app, context) {
  const { db } = context;

  app.get('/professors', {
    schema: {
      summary: 'Professors by university and name',
      querystring: pageQuery(textKey, textKey, textKey).extend({
        universityId: clearable(id),
        department: clearable(line(1, MAX_LENGTH.department)),
      }),
      response: { 200: pageOf(professorSummary) },
    },
    handler: async ({ query }) =>
      toPage(
        await listProfessors(db, query),
        query.limit,
        (row) => [row.universityId, row.nameKey, row.id],
        presentProfessor
      ),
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
    async handler({ params, query }) {
      found(await findUniversity(db, params.id));
      const rows = await countOnce(
        context,
        ['departments', params.id, query],
        () => listDepartments(db, params.id, query)
      );
      return toPage(rows, query.limit, (row) => [row.departmentKey]);
    },
  });
}
