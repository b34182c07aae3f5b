import {
  mergeSchema,
  newProfessorSchema,
  professorEditSchema,
  professorStatusSchema,
} from '#domain/catalog.js';
import { id } from '#domain/fields.js';
import { pageOf, pageQuery, textKey } from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import {
  addedOrExisting,
  professorRecord,
  professorSummary,
  sendAddition,
} from '../responses.js';
import { linkCourse, unlinkCourse } from '../rules/links.js';
import {
  browseRestricted,
  describeProfessor,
  editProfessor,
  mergeProfessors,
  setProfessorStatus,
} from '../rules/professorAdmin.js';
import { addProfessor } from '../rules/professors.js';

const config = { access: 'admin' };
const response = { 200: professorRecord };
const linkParams = idParams.extend({ courseId: id });

export function professorAdminRoutes(app, context) {
  app.post('/admin/professors', {
    config,
    schema: {
      summary: 'Add a professor as a moderator',
      body: newProfessorSchema,
      response: addedOrExisting(professorSummary),
    },
    handler: async ({ user, body }, reply) =>
      sendAddition(
        reply,
        await addProfessor(context, { moderator: user }, body)
      ),
  });

  app.get('/admin/professors/restricted', {
    config,
    schema: {
      summary: 'Professors whose page is locked or withdrawn',
      querystring: pageQuery(textKey, textKey, textKey),
      response: { 200: pageOf(professorSummary) },
    },
    handler: ({ query }) => browseRestricted(context, query),
  });

  app.get('/admin/professors/:id', {
    config,
    schema: {
      summary: 'A professor’s whole record, even if withdrawn',
      params: idParams,
      response,
    },
    handler: ({ params }) => describeProfessor(context.db, params.id),
  });

  app.patch('/admin/professors/:id', {
    config,
    schema: {
      summary: 'Edit a professor; an old name stays as an alias',
      params: idParams,
      body: professorEditSchema,
      response,
    },
    handler: ({ user, params, body }) =>
      editProfessor(context, user, params.id, body),
  });

  app.put('/admin/professors/:id/status', {
    config,
    schema: {
      summary: 'Lock a page against new reviews, withdraw it, or reopen it',
      params: idParams,
      body: professorStatusSchema,
      response,
    },
    handler: ({ user, params, body }) =>
      setProfessorStatus(context, user, params.id, body.status),
  });

  app.post('/admin/professors/:id/merge', {
    config,
    schema: {
      summary: 'Merge this professor into another, and get that one',
      params: idParams,
      body: mergeSchema,
      response,
    },
    handler: ({ user, params, body }) =>
      mergeProfessors(context, user, params.id, body.intoId),
  });

  app.put('/admin/professors/:id/courses/:courseId', {
    config,
    schema: {
      summary: 'Say that a professor teaches a course',
      params: linkParams,
      response,
    },
    handler: ({ user, params }) => linkCourse(context, user, params),
  });

  app.delete('/admin/professors/:id/courses/:courseId', {
    config,
    schema: {
      summary: 'Remove a course from a professor, unless reviews name it',
      params: linkParams,
      response,
    },
    handler: ({ user, params }) => unlinkCourse(context, user, params),
  });
}
