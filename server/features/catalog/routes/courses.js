import { newCourseSchema } from '#domain/catalog.js';
import { clearable, id } from '#domain/fields.js';
import { pageOf, pageQuery, textKey } from '#server/support/paging.js';
import { addedOrExisting, courseSummary, sendAddition } from '../responses.js';
import { addCourse, browseCourses } from '../rules/courses.js';

export function courseRoutes(app, context) {
  app.get('/courses', {
    schema: {
      summary: 'Courses by university and code',
      querystring: pageQuery(textKey, textKey).extend({
        universityId: clearable(id),
      }),
      response: { 200: pageOf(courseSummary) },
    },
    handler: ({ query }) => browseCourses(context, query),
  });

  app.post('/courses', {
    schema: {
      summary: 'Add a missing course, or get the one with that code',
      body: newCourseSchema,
      response: addedOrExisting(courseSummary),
    },
    handler: async ({ user, body }, reply) =>
      sendAddition(reply, await addCourse(context, { student: user }, body)),
  });
}
