import { ApiError } from '#server/support/errors.js';

const FAILURES = {
  assistant_unavailable: [503, 'Hakeem is not set up on this server.'],
  assistant_failed: [
    502,
    'Hakeem could not answer. This did not use a message.',
  ],
  assistant_timeout: [504, 'Hakeem took too long. This did not use a message.'],
  assistant_overflow: [
    502,
    'That is too long for Hakeem. Shorten it and try again.',
  ],
  assistant_history_dropped: [
    502,
    'This thread grew too long for Hakeem. Send again to go on without the earlier messages.',
  ],
};

export const modelFailure = (code) =>
  new ApiError(FAILURES[code][0], code, FAILURES[code][1]);
