import { DAY, HOUR } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { spend } from '#server/support/limits.js';
import { takeCode } from '../queries/codes.js';
import { findUserByEmail, updateUser } from '../queries/users.js';
import { mailCode, reserveMail } from './codeMail.js';
import { issueCode, redeemCode } from './codes.js';
import { confirmPassword, hashPassword } from './passwords.js';
import { endSessionsOf } from './sessions.js';
import { resumeSignIn } from './signIn.js';

const purpose = 'reset';
const RESETS_PER_ADDRESS = { name: 'reset', max: 500, window: HOUR };

async function setPassword(context, userId, password, keptSessionId) {
  const passwordHash = await hashPassword(password);
  await transaction(context, async (tx) => {
    await updateUser(tx.db, userId, { passwordHash });
    await takeCode(tx.db, { userId, purpose });
    await endSessionsOf(tx, userId, { except: keptSessionId });
  });
}

export async function changePassword(
  context,
  user,
  { currentPassword, newPassword }
) {
  await confirmPassword(context, user.id, currentPassword, 'currentPassword');
  await setPassword(context, user.id, newPassword, user.sessionId);
}

/** Answers alike, and as fast, whether or not the address has an account. */
export async function requestReset(context, email, address) {
  await spend(context, RESETS_PER_ADDRESS, address);
  await reserveMail(context, email);
  const user = await findUserByEmail(context.db, email);
  if (!user) return;
  const code = await issueCode(context, { userId: user.id, purpose });
  void mailCode(context, { to: email, language: user.language, purpose, code });
}

/** The operator passes this code on by hand, so it lasts a day. */
export const issueOperatorReset = (context, userId) =>
  issueCode(context, { userId, purpose, lifetime: DAY });

export async function resetPassword(
  context,
  { email, code, password },
  address
) {
  const userId = (await findUserByEmail(context.db, email))?.id ?? '';
  await redeemCode(context, { userId, purpose, code });
  await setPassword(context, userId, password);
  await resumeSignIn(context, email, address);
}
