import {
  isDeadlock,
  isDiskFull,
  isDuplicate,
  isMissingReference,
  isUnavailable,
} from '#server/db/failures.js';
import { ApiError } from '#server/support/errors.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', 'That is too large to accept.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  // A constraint settled a race, such as writing to something just deleted.
  if (isDuplicate(error) || isMissingReference(error) || isDeadlock(error)) {
    return new ApiError(
      409,
      'conflict',
      'That changed meanwhile. Reload and try again.'
    );
  }
  if (isDiskFull(error)) {
    return new ApiError(
      507,
      'storage_full',
      'The server’s disk is full, so nothing was saved. Try again later.'
    );
  }
  if (isUnavailable(error)) {
    return new ApiError(
      503,
      'unavailable',
      'The database is not answering. Try again shortly.'
    );
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side.');
}

/** Any failure as `{ status, body }`. Logs those that are the server's fault. */
export function describeError(error, log, route) {
  const { status, code, message, extra } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) {
    log.error({ err: error, route }, message);
  }
  return { status, body: { code, message, ...extra } };
}

export function sendError(error, request, reply) {
  const { status, body } = describeError(
    error,
    request.log,
    request.routeOptions?.url
  );
  if (body.retryAfter) reply.header('retry-after', body.retryAfter);
  reply.code(status).type('application/json').send(JSON.stringify(body));
}
