import { pushTokenSchema } from '#domain/messaging.js';
import { setPushToken } from '#server/features/accounts/rules/sessions.js';
import { noContent } from '#server/support/schemas.js';

export function pushRoutes(app, context) {
  app.put('/me/push-token', {
    schema: {
      summary: 'Set or clear this session’s push token',
      body: pushTokenSchema,
      response: noContent,
    },
    handler: ({ user, body }) => setPushToken(context, user, body.token),
  });
}
