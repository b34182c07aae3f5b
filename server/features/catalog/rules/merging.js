import { fieldError } from '#server/support/errors.js';

/** Gives `into` back if it is another live entry of the same university. */
export function requireMergeable(from, into) {
  const isLive = into && !into.mergedInto;
  if (
    isLive &&
    into.id !== from.id &&
    into.universityId === from.universityId
  ) {
    return into;
  }
  throw fieldError(
    400,
    'intoId',
    'cannot_merge',
    'Choose another entry of the same university.'
  );
}
