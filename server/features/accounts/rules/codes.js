import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '#domain/accounts.js';
import { MINUTE } from '#domain/time.js';
import { fieldError } from '#server/support/errors.js';
import { digest } from '#server/support/ids.js';
import { countAttempt, saveCode, takeCode } from '../queries/codes.js';

export const CODE_MINUTES = 30;
const MAX_ATTEMPTS = 5;

/** Replaces the user's code for `purpose`. `subject` is what it will prove. */
export async function issueCode(
  { db, clock },
  { userId, purpose, subject = null, lifetime = CODE_MINUTES * MINUTE }
) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await saveCode(db, {
    userId,
    purpose,
    subject,
    digest: digest(userId + code),
    expiresAt: clock.now() + lifetime,
  });
  return code;
}

/** Uses a code up and gives its subject. Call it outside a transaction, so wrong tries count. */
export async function redeemCode({ db, clock }, { userId, purpose, code }) {
  const stored = await countAttempt(db, { userId, purpose });
  const isLive =
    stored?.attempts <= MAX_ATTEMPTS && clock.now() <= stored.expiresAt;
  const taken =
    isLive &&
    (await takeCode(db, { userId, purpose, digest: digest(userId + code) }));
  if (!taken)
    throw fieldError(
      400,
      'code',
      'wrong_code',
      'This code is wrong or has expired.'
    );
  return taken.subject;
}
