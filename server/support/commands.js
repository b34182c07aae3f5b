import { email } from '#domain/accounts.js';
import { readConfig } from '#server/config.js';
import { openContext } from '#server/context.js';
import { findUserByEmail } from '#server/features/accounts/queries/users.js';
import { OperatorError } from './errors.js';

/** Runs a command's work on the opened installation, and closes it after. */
export async function withContext(work, config = readConfig(process.env)) {
  const context = await openContext(config);
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}

export async function requireAccount({ db }, address) {
  const user = await findUserByEmail(db, email.safeParse(address).data ?? '');
  if (!user)
    throw new OperatorError(
      `No account has the email ${address}. Sign up in the app first.`
    );
  return user;
}
