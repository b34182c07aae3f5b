import * as z from 'zod';
import { text } from '#domain/fields.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import { profile, relatedPerson, suggestion } from '../responses.js';
import { readClassmates, readPerson } from '../rules/people.js';
import { suggestPeople } from '../rules/suggestions.js';
import { searchPeople } from '../rules/search/searchPeople.js';

const searchQuery = pageQuery(
  numberKey.min(0),
  textKey,
  textKey,
  textKey
).extend({
  q: z.prefault(text(0, 200), ''),
});

export function peopleRoutes(app, context) {
  app.get('/users', {
    schema: {
      summary: 'Find people by name or university',
      querystring: searchQuery,
      response: { 200: pageOf(relatedPerson) },
    },
    handler: ({ user, query }) => searchPeople(context, user, query),
  });

  app.get('/users/:id', {
    schema: {
      summary: 'A person’s profile, with what we have in common',
      params: idParams,
      response: { 200: profile },
    },
    handler: ({ user, params }) => readPerson(context, user.id, params.id),
  });

  app.get('/connections/suggestions', {
    schema: {
      summary: 'People I may know, each with the reasons',
      response: { 200: pageOf(suggestion) },
    },
    handler: ({ user }) => suggestPeople(context, user.id),
  });

  app.get('/courses/:id/classmates', {
    schema: {
      summary: 'Students of a course who chose to be found',
      params: idParams,
      querystring: pageQuery(textKey),
      response: { 200: pageOf(relatedPerson) },
    },
    handler: ({ user, params, query }) =>
      readClassmates(context, user.id, params.id, query),
  });
}
