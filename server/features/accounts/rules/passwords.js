import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { MINUTE, SECOND } from '#domain/time.js';
import { fieldError } from '#server/support/errors.js';
import { resetLimit, spend, tooOften } from '#server/support/limits.js';
import { findUser } from '../queries/users.js';

const GUESSES = {
  name: 'password',
  max: 10,
  window: 15 * MINUTE,
  code: 'too_many_attempts',
};
const MAX_WAITING = 2000;

// Two at a time leaves threads and cores for pages when a whole class signs in.
const hashing = pLimit(2);

function inTurn(work) {
  if (hashing.pendingCount > MAX_WAITING) throw tooOften(30 * SECOND);
  return hashing(work);
}

// The library's default is argon2id with 19 MiB and two passes.
export const hashPassword = (password) =>
  inTurn(() => hash(password.normalize()));

/** Checks a guess, slows down repeated wrong ones, and hides whether `user` exists. */
export async function isPasswordOf(context, user, password, guesser) {
  await spend(context, GUESSES, guesser);
  if (!user) {
    await hashPassword(password);
    return false;
  }
  const isRight = await inTurn(() =>
    verify(user.passwordHash, password.normalize())
  );
  if (isRight) await forgiveGuesses(context, guesser);
  return isRight;
}

export const forgiveGuesses = (context, guesser) =>
  resetLimit(context, GUESSES, guesser);

/** For a signed-in user, so a wrong password is 403: a 401 would sign them out. */
export async function confirmPassword(context, userId, password, field) {
  const user = await findUser(context.db, userId);
  if (!(await isPasswordOf(context, user, password, userId))) {
    throw fieldError(403, field, 'wrong_password', 'Wrong password.');
  }
}
