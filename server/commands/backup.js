import { backUp } from '#server/backup/backup.js';
import { summarize } from '#server/backup/layout.js';
import { withContext } from '#server/support/commands.js';

export default (program) =>
  program
    .command('backup')
    .description('save the database and media, also while servers run')
    .argument('<path>', 'a new or empty folder')
    .action((folder) =>
      withContext(async (context) => {
        console.log(
          `Saved ${summarize(await backUp(context, folder))} in ${folder}.`
        );
      })
    );
