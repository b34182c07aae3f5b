import { HOUR } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { requireUniversity } from '#server/features/catalog/rules/universities.js';
import { ApiError, fieldError } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import { digest, newId } from '#server/support/ids.js';
import { resetLimit, spend } from '#server/support/limits.js';
import { findUserByEmail, insertUser, lockUser } from '../queries/users.js';
import { forgiveGuesses, hashPassword, isPasswordOf } from './passwords.js';
import { readProfile } from './profile.js';
import { startSession } from './sessions.js';

const SIGN_UPS_PER_ADDRESS = { name: 'sign-up', max: 3000, window: HOUR };
// Guesses are slowed per address first, so a stranger cannot lock an owner out cheaply.
const GUESSES_FROM_ANYWHERE = {
  name: 'sign-in',
  max: 100,
  window: HOUR,
  code: 'too_many_attempts',
};

const guesserOf = (email, address) => `${email} ${address}`;

/** Whoever has just proved the account theirs need not wait to sign in. */
export async function resumeSignIn(context, email, address) {
  await forgiveGuesses(context, guesserOf(email, address));
  await resetLimit(context, GUESSES_FROM_ANYWHERE, email);
}

async function enter(tx, userId) {
  const token = await startSession(tx, userId);
  return {
    token,
    sessionId: digest(token),
    user: await readProfile(tx, userId),
  };
}

export async function signUp(context, { password, ...profile }, address) {
  await requireUniversity(context.db, profile.universityId);
  await spend(context, SIGN_UPS_PER_ADDRESS, address);
  const now = context.clock.now();
  const user = {
    ...profile,
    id: newId(),
    passwordHash: await hashPassword(password),
    termsAcceptedAt: now,
    createdAt: now,
  };

  return transaction(context, async (tx) => {
    if (!(await insertUser(tx.db, user))) {
      throw fieldError(
        409,
        'email',
        'email_in_use',
        'This email is already in use.'
      );
    }
    await runHook(tx, 'profile.saved', { userId: user.id });
    return enter(tx, user.id);
  });
}

export async function signIn(context, { email, password }, address) {
  const refusal = () =>
    new ApiError(401, 'wrong_password', 'Wrong email or password.');
  const user = await findUserByEmail(context.db, email);
  const isRight = await isPasswordOf(
    context,
    user,
    password,
    guesserOf(email, address)
  );
  await spend(context, GUESSES_FROM_ANYWHERE, email);
  if (!isRight) throw refusal();

  return transaction(context, async (tx) => {
    // A reset while the hash was being checked must not leave this session alive.
    const current = await lockUser(tx.db, user.id);
    if (current?.passwordHash !== user.passwordHash) throw refusal();
    await resetLimit(tx, GUESSES_FROM_ANYWHERE, email);
    return enter(tx, user.id);
  });
}
