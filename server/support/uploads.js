import { ApiError, fieldError } from './errors.js';

/** The request's one uploaded file as a buffer, of at most `maxBytes`. */
export async function readUpload(request, maxBytes) {
  let bytes;
  try {
    const file = await request.file({ limits: { fileSize: maxBytes } });
    bytes = await file?.toBuffer();
  } catch (error) {
    if (error.statusCode === 413) throw error;
    throw new ApiError(
      400,
      'bad_upload',
      'Send the file as multipart form data.'
    );
  }
  if (!bytes) throw fieldError(400, 'file', 'required', 'Choose a file.');
  return bytes;
}
