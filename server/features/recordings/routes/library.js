import {
  linkedRecordingSchema,
  MAX_VIDEO_GIGABYTES,
} from '#domain/recordings.js';
import {
  numberKey,
  pageOf,
  pageQuery,
  textKey,
} from '#server/support/paging.js';
import { idParams, noContent } from '#server/support/schemas.js';
import { recording } from '../responses.js';
import {
  linkRecording,
  listRecordings,
  removeRecording,
  uploadRecording,
} from '../rules/library.js';
import { receiveVideo } from './receiveVideo.js';

export function libraryRoutes(app, context) {
  const config = { access: 'admin' };

  app.get('/recordings', {
    config,
    schema: {
      summary: 'Every recording, newest first',
      querystring: pageQuery(numberKey, textKey),
      response: { 200: pageOf(recording) },
    },
    handler: ({ user, query }) => listRecordings(context, user, query),
  });

  app.post('/recordings', {
    config,
    schema: {
      summary: `Upload an MP4 or WebM of up to ${MAX_VIDEO_GIGABYTES} GB, with the fields courseId, title, minTier and professorId`,
      consumes: ['multipart/form-data'],
      response: { 200: recording },
    },
    handler: (request) =>
      uploadRecording(context, request.user, (target) =>
        receiveVideo(request, target)
      ),
  });

  app.post('/recordings/link', {
    config,
    schema: {
      summary: 'Add a recording from a file in the media folder',
      body: linkedRecordingSchema,
      response: { 200: recording },
    },
    handler: ({ user, body }) => linkRecording(context, user, body),
  });

  app.delete('/recordings/:id', {
    config,
    schema: {
      summary: 'Delete a recording, and its file unless that was linked',
      params: idParams,
      response: noContent,
    },
    handler: ({ user, params }) => removeRecording(context, user, params.id),
  });
}
