import { changeUser } from '#server/features/accounts/rules/profile.js';
import { findTutor } from '#server/features/tutoring/queries/tutors.js';
import { requireAccount, withContext } from '#server/support/commands.js';

async function ordinaryRoleOf({ db }, user) {
  const tutor = await findTutor(db, user.id);
  return tutor?.status === 'verified' ? 'tutor' : 'student';
}

export default (program) =>
  program
    .command('admin')
    .description('make an existing account a moderator')
    .argument('<email>', 'the account’s email')
    .option('--revoke', 'take the role away again')
    .action((email, { revoke }) =>
      withContext(async (context) => {
        const user = await requireAccount(context, email);
        const role = revoke ? await ordinaryRoleOf(context, user) : 'admin';
        await changeUser(context, user.id, { role });
        console.log(`${user.email} is ${revoke ? 'not' : 'now'} a moderator.`);
      })
    );
