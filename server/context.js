import { mkdir } from 'node:fs/promises';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/open.js';
import { openBus } from './support/bus.js';
import { OperatorError } from './support/errors.js';
import { runHook } from './support/hooks.js';
import { createLog } from './support/log.js';
import { createMailer } from './support/mailer.js';
import { importAll } from './support/modules.js';

/**
 * Opens what every rule works with: a migrated database, the bus and the clock.
 * `parts` replaces the clock, log, mailer or a feature's own outside service.
 */
export async function openContext(config, parts = {}) {
  // Only the server's own user may read accounts and messages.
  await mkdir(config.mediaDir, { recursive: true, mode: 0o700 }).catch(
    (error) => {
      throw new OperatorError(`DATA_DIR cannot be used: ${error.message}.`);
    }
  );

  const log = parts.log ?? createLog();
  const database = await openDatabase(config, log);
  const context = {
    config,
    log,
    db: database.db,
    bulk: database.bulk,
    lendTurn: database.lendTurn,
    clock: { now: Date.now },
    mailer: createMailer(config),
    ...parts,
    async close() {
      await context.bus?.close();
      await database.db.destroy();
    },
  };

  try {
    context.features = await importAll(
      new URL('features/', import.meta.url),
      '/index.js'
    );
    await migrate(context.db);
    context.bus = await openBus(database, log);
    await runHook(context, 'database.opened');
    return context;
  } catch (error) {
    await context.close();
    throw error;
  }
}
