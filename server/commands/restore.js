import { summarize } from '#server/backup/layout.js';
import { restore } from '#server/backup/restore.js';
import { withContext } from '#server/support/commands.js';

export default (program) =>
  program
    .command('restore')
    .description(
      'load a backup into an empty SQLite or PostgreSQL installation'
    )
    .argument('<path>', 'a folder that "upr backup" wrote')
    .action((folder) =>
      withContext(async (context) => {
        console.log(`Restored ${summarize(await restore(context, folder))}.`);
      })
    );
