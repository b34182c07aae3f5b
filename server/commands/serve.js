import { withContext } from '#server/support/commands.js';
import { OperatorError } from '#server/support/errors.js';
import { readFact } from '#server/support/installation.js';

async function serveRealData(context) {
  if (await readFact(context.db, 'demo')) {
    throw new OperatorError(
      'This database holds sample data. Run "upr demo", or choose another DATA_DIR.'
    );
  }
  const { serve } = await import('#server/serve.js');
  await serve(context);
}

export default (program) =>
  program
    .command('serve')
    .description('serve the API and the web app')
    .action(() => withContext(serveRealData));
