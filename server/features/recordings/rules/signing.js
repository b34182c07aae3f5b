import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR } from '#domain/time.js';
import { ApiError } from '#server/support/errors.js';
import { newToken } from '#server/support/ids.js';
import { keepFact } from '#server/support/installation.js';

export const loadPlaybackSecret = (db) =>
  keepFact(db, 'playbackSecret', newToken());

function ticketFor({ playbackSecret }, id, expiresAt) {
  const claim = `${id}.${expiresAt}`;
  return `${claim}.${createHmac('sha256', playbackSecret).update(claim).digest('base64url')}`;
}

export function issueTicket(context, recordingId) {
  const expiresAt = context.clock.now() + HOUR;
  return { ticket: ticketFor(context, recordingId, expiresAt), expiresAt };
}

/** The id of the recording that an unexpired ticket opens. */
export function redeemTicket(context, ticket) {
  const [id, expiresAt] = ticket.split('.');
  const given = Buffer.from(ticket);
  const expected = Buffer.from(ticketFor(context, id, expiresAt));
  const isGenuine =
    given.length === expected.length && timingSafeEqual(given, expected);
  if (!isGenuine || context.clock.now() > Number(expiresAt)) {
    throw new ApiError(
      403,
      'playback_expired',
      'This video address has expired.'
    );
  }
  return id;
}
