import * as z from 'zod';
import { SAVED_TYPES } from '#domain/reviews.js';
import { numberKey, pageQuery, textKey } from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import {
  myCourseList,
  myReviewList,
  savedList,
  suggestionList,
} from '../responses.js';
import { listMyCourses, listSuggestions } from '../rules/pages.js';
import { listMyReviews } from '../rules/reading.js';
import { listMySaved, saveEntry, unsaveEntry } from '../rules/saved.js';

const type = z.enum(SAVED_TYPES);
const entryParams = idParams.extend({ type });

export function myRoutes(app, context) {
  app.get('/me/reviews', {
    schema: {
      summary: 'My reviews, newest first, with what became of them',
      querystring: pageQuery(textKey),
      response: { 200: myReviewList },
    },
    handler: ({ user, query }) => listMyReviews(context, user, query),
  });

  app.get('/me/courses', {
    schema: {
      summary: 'My courses, each with its professors ranked',
      querystring: pageQuery(textKey),
      response: { 200: myCourseList },
    },
    handler: ({ user, query }) => listMyCourses(context, user, query),
  });

  app.get('/me/review-suggestions', {
    schema: {
      summary: 'The professors of my courses whom I have not rated',
      querystring: pageQuery(textKey, textKey),
      response: { 200: suggestionList },
    },
    handler: ({ user, query }) => listSuggestions(context, user, query),
  });

  app.get('/me/saved', {
    schema: {
      summary: 'The professors and courses that I saved',
      querystring: pageQuery(numberKey, textKey).extend({
        type: type.optional(),
      }),
      response: { 200: savedList },
    },
    handler: ({ user, query }) => listMySaved(context, user, query),
  });

  app.put('/me/saved/:type/:id', {
    schema: {
      summary: 'Save a professor or a course',
      params: entryParams,
      response: noContent,
    },
    handler: ({ user, params }) => saveEntry(context, user, params),
  });

  app.delete('/me/saved/:type/:id', {
    schema: {
      summary: 'Remove a saved entry',
      params: entryParams,
      response: noContent,
    },
    handler: ({ user, params }) => unsaveEntry(context, user, params),
  });
}
