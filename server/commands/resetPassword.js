import { issueOperatorReset } from '#server/features/accounts/rules/passwordChanges.js';
import { requireAccount, withContext } from '#server/support/commands.js';

export default (program) =>
  program
    .command('reset-password')
    .description(
      'print a one-time code that the user enters under "Forgot password"'
    )
    .argument('<email>', 'the account’s email')
    .action((email) =>
      withContext(async (context) => {
        const user = await requireAccount(context, email);
        const code = await issueOperatorReset(context, user.id);
        console.log(
          `Reset code for ${user.email}, valid once for a day: ${code}`
        );
      })
    );
