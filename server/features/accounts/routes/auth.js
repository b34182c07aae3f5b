import {
  emailSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '#domain/accounts.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { signedIn } from '../responses.js';
import { requestReset, resetPassword } from '../rules/passwordChanges.js';
import { endSession } from '../rules/sessions.js';
import { signIn, signUp } from '../rules/signIn.js';

export function authRoutes(app, context) {
  app.post('/auth/signup', {
    config: { access: 'public' },
    schema: {
      summary: 'Create an account, accepting the terms, and sign in',
      body: signUpSchema,
      response: { 200: signedIn },
    },
    handler: ({ body, ip }) => signUp(context, body, ip),
  });

  app.post('/auth/signin', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in',
      body: signInSchema,
      response: { 200: signedIn },
    },
    handler: ({ body, ip }) => signIn(context, body, ip),
  });

  app.post('/auth/signout', {
    config: { access: 'account' },
    schema: { summary: 'End this session', response: noContent },
    handler: ({ user }) => endSession(context, user.sessionId),
  });

  app.delete('/auth/sessions/:id', {
    config: { access: 'public' },
    schema: {
      summary:
        'End a session by its id, for a device that has erased its token',
      params: idParams,
      response: noContent,
    },
    handler: ({ params }) => endSession(context, params.id),
  });

  app.post('/auth/reset-code', {
    config: { access: 'public' },
    schema: {
      summary: 'Mail a password reset code, if the address has an account',
      body: emailSchema,
      response: noContent,
    },
    handler: ({ body, ip }) => requestReset(context, body.email, ip),
  });

  app.post('/auth/reset-password', {
    config: { access: 'public' },
    schema: {
      summary: 'Set a new password with a code, and end all sessions',
      body: resetPasswordSchema,
      response: noContent,
    },
    handler: ({ body, ip }) => resetPassword(context, body, ip),
  });
}
