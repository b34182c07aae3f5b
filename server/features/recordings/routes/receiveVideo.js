import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_GIGABYTES,
  recordingSchema,
} from '#domain/recordings.js';
import { isDiskFull } from '#server/db/failures.js';
import { ApiError, fieldError } from '#server/support/errors.js';

const FORM_OVERHEAD_BYTES = 128 * 1024;

const tooLarge = () =>
  fieldError(
    413,
    'file',
    'video_too_large',
    `A video can be ${MAX_VIDEO_GIGABYTES} GB at most.`
  );

async function readParts(request, target) {
  const fields = new Map();
  let file;
  for await (const part of request.parts({
    limits: { fileSize: MAX_VIDEO_BYTES },
  })) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else {
      file = part.file;
      await pipeline(file, createWriteStream(target, { flush: true }));
    }
  }
  return { file, fields: Object.fromEntries(fields) };
}

/** Streams the form's one file to `target`, and gives its other fields, checked. */
export async function receiveVideo(request, target) {
  if (request.headers['content-length'] > MAX_VIDEO_BYTES + FORM_OVERHEAD_BYTES)
    throw tooLarge();

  const { file, fields } = await readParts(request, target).catch((error) => {
    if (isDiskFull(error) || error.syscall === 'open') throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new ApiError(
      400,
      'bad_upload',
      'Send one whole file as multipart form data.'
    );
  });
  if (!file) throw fieldError(400, 'file', 'required', 'Choose a file.');
  if (file.truncated) throw tooLarge();

  const { value, error } =
    request.compileValidationSchema(recordingSchema)(fields);
  if (error) throw error;
  return value;
}
