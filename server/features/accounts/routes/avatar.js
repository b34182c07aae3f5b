import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { notFound } from '#server/support/errors.js';
import { readUpload } from '#server/support/uploads.js';
import { ownUser } from '../responses.js';
import { avatarPath, replaceAvatar, saveAvatar } from '../rules/avatars.js';
import { MAX_UPLOAD_BYTES } from '../rules/photos.js';

export function avatarRoutes(app, context) {
  app.post('/me/avatar', {
    schema: {
      summary: 'Set my photo from one JPEG, PNG or WebP file',
      consumes: ['multipart/form-data'],
      response: { 200: ownUser },
    },
    handler: async (request) =>
      saveAvatar(
        context,
        request.user.id,
        await readUpload(request, MAX_UPLOAD_BYTES)
      ),
  });

  app.delete('/me/avatar', {
    schema: { summary: 'Remove my photo', response: { 200: ownUser } },
    handler: ({ user }) => replaceAvatar(context, user.id, null),
  });

  app.get('/avatars/:file', {
    config: { access: 'public', rateLimit: false },
    schema: {
      summary: 'A photo, at its unguessable address',
      params: z.object({ file: z.string().regex(/^[\w-]+\.jpg$/) }),
    },
    async handler({ params }, reply) {
      const photo = await readFile(avatarPath(context, params.file)).catch(
        () => null
      );
      if (!photo) throw notFound();
      reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable');
      return photo;
    },
  });
}
