import { changeUser } from '#server/features/accounts/rules/profile.js';
import { requireAccount, withContext } from '#server/support/commands.js';

export default (program) =>
  program
    .command('admin')
    .description('make an existing account a moderator')
    .argument('<email>', 'the account’s email')
    .option('--revoke', 'make the moderator a student again')
    .action((email, { revoke }) =>
      withContext(async (context) => {
        const user = await requireAccount(context, email);
        if (!revoke || user.role === 'admin') {
          await changeUser(context, user.id, {
            role: revoke ? 'student' : 'admin',
          });
        }
        console.log(`${user.email} is ${revoke ? 'not' : 'now'} a moderator.`);
      })
    );
