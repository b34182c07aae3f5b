import * as z from 'zod';
import {
  changePasswordSchema,
  codeSchema,
  deleteAccountSchema,
  emailSchema,
  profileSchema,
} from '#domain/accounts.js';
import { noContent } from '#server/support/schemas.js';
import { ownUser } from '../responses.js';
import { deleteAccount, exportData } from '../rules/ownData.js';
import { changePassword } from '../rules/passwordChanges.js';
import { readProfile, saveProfile } from '../rules/profile.js';
import {
  confirmVerification,
  requestVerification,
} from '../rules/verification.js';

const ownData = z.object({
  profile: ownUser,
  data: z.record(z.string(), z.any()),
});

export function meRoutes(app, context) {
  app.get('/me', {
    config: { access: 'account' },
    schema: { summary: 'My profile and settings', response: { 200: ownUser } },
    handler: ({ user }) => readProfile(context, user.id),
  });

  app.patch('/me', {
    schema: {
      summary:
        'Change my profile or settings; a new university clears my courses',
      body: profileSchema,
      response: { 200: ownUser },
    },
    handler: ({ user, body }) => saveProfile(context, user.id, body),
  });

  app.delete('/me', {
    config: { access: 'account' },
    schema: {
      summary: 'Delete my account',
      body: deleteAccountSchema,
      response: noContent,
    },
    handler: ({ user, body }) => deleteAccount(context, user.id, body),
  });

  app.put('/me/password', {
    config: { access: 'account' },
    schema: {
      summary: 'Change my password, and end my other sessions',
      body: changePasswordSchema,
      response: noContent,
    },
    handler: ({ user, body }) => changePassword(context, user, body),
  });

  app.get('/me/export', {
    config: { access: 'account' },
    schema: { summary: 'All my data', response: { 200: ownData } },
    handler: ({ user }) => exportData(context, user.id),
  });

  app.post('/me/verification-code', {
    schema: {
      summary: 'Mail a code to my university address',
      body: emailSchema,
      response: noContent,
    },
    handler: ({ user, body }) =>
      requestVerification(context, user.id, body.email),
  });

  app.post('/me/verification', {
    schema: {
      summary: 'Earn the verified student mark with that code',
      body: codeSchema,
      response: { 200: ownUser },
    },
    handler: ({ user, body }) =>
      confirmVerification(context, user.id, body.code),
  });
}
