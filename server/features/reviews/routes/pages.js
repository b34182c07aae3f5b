import { clearable, id } from '#domain/fields.js';
import { findListedProfessor } from '#server/features/catalog/queries/professors.js';
import { findUniversity } from '#server/features/catalog/queries/universities.js';
import { serializerFor } from '#server/plugins/schemas.js';
import { found } from '#server/support/errors.js';
import { idParams } from '#server/support/schemas.js';
import {
  coursePage,
  professorPage,
  reviewList,
  universityPage,
} from '../responses.js';
import { readThroughCache } from '../rules/pageCache.js';
import {
  readCoursePage,
  readProfessorPage,
  readUniversityPage,
} from '../rules/pages.js';
import {
  followingMerges,
  listReviews,
  reviewListQuery,
} from '../rules/reading.js';

const TARGETS = [
  {
    kind: 'professor',
    path: '/professors/:id',
    summary:
      'A professor with ratings and the first reviews; `courseId` narrows both',
    querystring: reviewListQuery.extend({ courseId: clearable(id) }),
    response: professorPage,
    follows: 'edits',
    find: findListedProfessor,
    read: readProfessorPage,
  },
  {
    kind: 'university',
    path: '/universities/:id',
    summary: 'A university with ratings and the first reviews',
    querystring: reviewListQuery,
    response: universityPage,
    // It counts its professors and courses, so every addition shows.
    follows: 'revision',
    find: findUniversity,
    read: readUniversityPage,
  },
];

export function pageRoutes(app, context) {
  for (const {
    kind,
    path,
    summary,
    querystring,
    response,
    follows,
    find,
    read,
  } of TARGETS) {
    const page = { kind, follows, read, serialize: serializerFor(response) };

    app.get(path, {
      schema: {
        summary,
        params: idParams,
        querystring: querystring.omit({ cursor: true }),
        response: { 200: response },
      },
      async handler({ user, params, query }, reply) {
        const body = await readThroughCache(
          context,
          page,
          user,
          params.id,
          await followingMerges(context, query)
        );
        reply.type('application/json; charset=utf-8');
        return body;
      },
    });

    app.get(`${path}/reviews`, {
      schema: {
        summary: `A ${kind}’s reviews, with mine on top`,
        params: idParams,
        querystring,
        response: { 200: reviewList },
      },
      handler: async ({ user, params, query }) =>
        listReviews(
          context,
          user,
          found(await find(context.db, params.id)),
          await followingMerges(context, query)
        ),
    });
  }

  app.get('/courses/:id', {
    schema: {
      summary: 'A course with its professors, ranked by their reviews for it',
      params: idParams,
      response: { 200: coursePage },
    },
    handler: ({ user, params }) => readCoursePage(context, user, params.id),
  });
}
