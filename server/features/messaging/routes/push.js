import { pushTokenSchema } from '#domain/messaging.js';
import { updateSession } from '#server/features/accounts/queries/sessions.js';
import { noContent } from '#server/support/schemas.js';

export function pushRoutes(app, { db }) {
  app.put('/me/push-token', {
    schema: {
      summary: 'Set or clear this session’s push token',
      body: pushTokenSchema,
      response: noContent,
    },
    handler: ({ user, body }) =>
      updateSession(db, user.sessionId, { pushToken: body.token }),
  });
}
