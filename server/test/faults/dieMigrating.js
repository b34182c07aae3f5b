import { readConfig } from '#server/config.js';
import { migrate } from '#server/db/migrate.js';
import { openDatabase } from '#server/db/open.js';
import { createLog } from '#server/support/log.js';

// Migrates, and is killed after the given number of the migrations' statements.
let statementsLeft = Number(process.argv[2]);

const executioner = {
  transformQuery({ node }) {
    const isOurs =
      node.kind === 'RawNode' &&
      /create (table|index)/.test(node.sqlFragments[0]);
    if (isOurs && statementsLeft-- === 0) process.kill(process.pid, 'SIGKILL');
    return node;
  },
  transformResult: async ({ result }) => result,
};

const { db } = await openDatabase(readConfig(process.env), createLog());
await migrate(db.withPlugin(executioner));
await db.destroy();
