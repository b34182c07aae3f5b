import { Argument, InvalidArgumentError } from 'commander';
import { TIERS } from '#domain/tiers.js';
import { toIso } from '#domain/time.js';
import { TERM_DAYS } from '#server/features/billing/localVerifier.js';
import { grantTier } from '#server/features/billing/rules.js';
import { requireAccount, withContext } from '#server/support/commands.js';

function parseDays(value) {
  if (!/^[1-9]\d{0,3}$/.test(value)) {
    throw new InvalidArgumentError('Give a whole number from 1 to 9999.');
  }
  return Number(value);
}

export default (program) =>
  program
    .command('grant')
    .description('set an account’s tier without a purchase')
    .argument('<email>', 'the account’s email')
    .addArgument(
      new Argument('<tier>', '"free" ends a subscription').choices(TIERS)
    )
    .option('--days <number>', 'how long the tier lasts', parseDays, TERM_DAYS)
    .action((email, tier, { days }) =>
      withContext(async (context) => {
        const user = await requireAccount(context, email);
        const expiresAt = await grantTier(context, user.id, tier, days);
        const until = expiresAt ? ` until ${toIso(expiresAt)}` : '';
        console.log(`${user.email} is on the ${tier} tier${until}.`);
      })
    );
