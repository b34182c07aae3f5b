import {
  courseEditSchema,
  mergeSchema,
  newCourseSchema,
} from '#domain/catalog.js';
import { idParams } from '#server/support/schemas.js';
import {
  addedOrExisting,
  courseRecord,
  courseSummary,
  sendAddition,
} from '../responses.js';
import {
  describeCourse,
  editCourse,
  mergeCourses,
} from '../rules/courseAdmin.js';
import { addCourse } from '../rules/courses.js';

const config = { access: 'admin' };
const response = { 200: courseRecord };

export function courseAdminRoutes(app, context) {
  app.post('/admin/courses', {
    config,
    schema: {
      summary: 'Add a course as a moderator',
      body: newCourseSchema,
      response: addedOrExisting(courseSummary),
    },
    handler: async ({ user, body }, reply) =>
      sendAddition(reply, await addCourse(context, { moderator: user }, body)),
  });

  app.get('/admin/courses/:id', {
    config,
    schema: { summary: 'A course’s whole record', params: idParams, response },
    handler: ({ params }) => describeCourse(context.db, params.id),
  });

  app.patch('/admin/courses/:id', {
    config,
    schema: {
      summary: 'Edit a course; an old code still leads to it',
      params: idParams,
      body: courseEditSchema,
      response,
    },
    handler: ({ user, params, body }) =>
      editCourse(context, user, params.id, body),
  });

  app.post('/admin/courses/:id/merge', {
    config,
    schema: {
      summary: 'Merge this course into another, and get that one',
      params: idParams,
      body: mergeSchema,
      response,
    },
    handler: ({ user, params, body }) =>
      mergeCourses(context, user, params.id, body.intoId),
  });
}
