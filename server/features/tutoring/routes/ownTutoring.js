import { slotSchema, tutorProfileSchema } from '#domain/tutoring.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { ownTutoring, slot } from '../responses.js';
import { readOwnTutoring, saveOffer } from '../rules/applications.js';
import { addSlot, removeSlot } from '../rules/slots.js';

export function ownTutoringRoutes(app, context) {
  app.get('/me/tutoring', {
    schema: {
      summary: 'My tutor profile, if any, and my future slots',
      response: { 200: ownTutoring },
    },
    handler: ({ user }) => readOwnTutoring(context, user.id),
  });

  app.put('/me/tutoring', {
    schema: {
      summary: 'Apply to tutor, or change my bio, subjects and rate',
      body: tutorProfileSchema,
      response: { 200: ownTutoring },
    },
    handler: ({ user, body }) => saveOffer(context, user.id, body),
  });

  app.post('/slots', {
    schema: {
      summary: 'Offer a slot, as a verified tutor',
      body: slotSchema,
      response: { 200: slot },
    },
    handler: ({ user, body }) => addSlot(context, user.id, body),
  });

  app.delete('/slots/:id', {
    schema: {
      summary: 'Remove a slot that is not booked',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => removeSlot(context, user.id, params.id),
  });
}
