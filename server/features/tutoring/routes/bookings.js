import * as z from 'zod';
import { bookingSchema, tutorReviewSchema } from '#domain/tutoring.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams } from '#server/support/schemas.js';
import { booking } from '../responses.js';
import {
  answerBooking,
  cancelBooking,
  rateBooking,
  requestBooking,
} from '../rules/bookings.js';
import {
  readBooking,
  readBookingCounts,
  readBookings,
} from '../rules/bookingViews.js';

const listQuery = pageQuery(numberKey, textKey).extend({
  role: z.enum(['student', 'tutor']).default('student'),
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});

const oneBooking = { params: idParams, response: { 200: booking } };

export function bookingRoutes(app, context) {
  app.get('/bookings', {
    schema: {
      summary: 'My open bookings, soonest first, or my past ones',
      querystring: listQuery,
      response: { 200: pageOf(booking) },
    },
    handler: ({ user, query }) => readBookings(context, user.id, query),
  });

  app.get('/bookings/counts', {
    schema: {
      summary: 'How many requests wait for my answer as a tutor',
      response: { 200: z.object({ requested: z.int() }) },
    },
    handler: ({ user }) => readBookingCounts(context, user.id),
  });

  app.post('/bookings', {
    schema: {
      summary: 'Request a slot, which locks it',
      body: bookingSchema,
      response: { 200: booking },
    },
    handler: ({ user, body }) => requestBooking(context, user.id, body),
  });

  app.get('/bookings/:id', {
    schema: { ...oneBooking, summary: 'One of my bookings' },
    handler: ({ user, params }) => readBooking(context, user.id, params.id),
  });

  app.post('/bookings/:id/accept', {
    schema: { ...oneBooking, summary: 'Confirm a request, and open the chat' },
    handler: ({ user, params }) =>
      answerBooking(context, user.id, params.id, 'confirmed'),
  });

  app.post('/bookings/:id/decline', {
    schema: { ...oneBooking, summary: 'Decline a request, and free its slot' },
    handler: ({ user, params }) =>
      answerBooking(context, user.id, params.id, 'declined'),
  });

  app.post('/bookings/:id/cancel', {
    schema: {
      ...oneBooking,
      summary: 'Cancel, over 12 hours before the start',
    },
    handler: ({ user, params }) => cancelBooking(context, user.id, params.id),
  });

  app.post('/bookings/:id/review', {
    schema: {
      ...oneBooking,
      summary: 'Rate the tutor of a completed lesson, once',
      body: tutorReviewSchema,
    },
    handler: ({ user, params, body }) =>
      rateBooking(context, user, params.id, body),
  });
}
