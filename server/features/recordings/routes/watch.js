import fastifyStatic from '@fastify/static';
import * as z from 'zod';
import { progressSchema } from '#domain/recordings.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { playback, recording } from '../responses.js';
import {
  listCourseRecordings,
  openVideo,
  readRecording,
  saveProgress,
  startPlayback,
} from '../rules/watch.js';

export async function watchRoutes(app, context) {
  await app.register(fastifyStatic, {
    root: context.config.mediaDir,
    serve: false,
    cacheControl: false,
    contentType: false,
  });

  app.get('/courses/:id/recordings', {
    schema: {
      summary: 'A course’s recordings, oldest first',
      params: idParams,
      querystring: pageQuery(numberKey, textKey),
      response: { 200: pageOf(recording) },
    },
    handler: ({ user, params, query }) =>
      listCourseRecordings(context, user, params.id, query),
  });

  app.get('/recordings/:id', {
    schema: {
      summary: 'A recording, and whether my tier unlocks it',
      params: idParams,
      response: { 200: recording },
    },
    handler: ({ user, params }) => readRecording(context, user, params.id),
  });

  app.get('/recordings/:id/play', {
    schema: {
      summary:
        'A URL signed for an hour and my saved position; 403 without the tier',
      params: idParams,
      response: { 200: playback },
    },
    handler: ({ user, params }) => startPlayback(context, user, params.id),
  });

  app.put('/recordings/:id/progress', {
    schema: {
      summary: 'Save how far I have watched',
      params: idParams,
      body: progressSchema,
      response: noContent,
    },
    handler: ({ user, params, body }) =>
      saveProgress(context, user, params.id, body.positionSec),
  });

  app.get('/playback/:ticket', {
    config: { access: 'public' },
    schema: {
      summary: 'The video at a signed URL, whole or by Range',
      params: z.object({ ticket: z.string() }),
    },
    async handler({ params }, reply) {
      const { videoPath, contentType } = await openVideo(
        context,
        params.ticket
      );
      return reply.type(contentType).sendFile(videoPath);
    },
  });
}
