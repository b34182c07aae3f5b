import { isMainThread } from 'node:worker_threads';
import Database from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { sqliteBulk } from './bulk.js';
import { Checkpoints } from './sqliteCheckpoints.js';
import { SqliteDriver } from './sqliteDriver.js';

class AtomicMigrationsAdapter extends SqliteAdapter {
  // SQLite rolls schema changes back, so a killed migration leaves no half.
  get supportsTransactionalDdl() {
    return true;
  }
}

class PlanOnceCompiler extends SqliteQueryCompiler {
  // With a bare `limit ?`, SQLite compiles the statement again at every run.
  visitLimit(node) {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

function connect(file) {
  const handle = new Database(file);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  // Erased messages and accounts must not linger in the file's free space.
  handle.pragma('secure_delete = ON');
  handle.pragma('temp_store = MEMORY');
  handle.pragma('cache_size = -32000');
  handle.pragma('journal_size_limit = 67108864');
  handle.pragma('wal_autocheckpoint = 10000');
  return handle;
}

export function openSqlite(file) {
  const writer = connect(file);
  const reader = writer.memory ? writer : connect(file);
  const checkpoints =
    isMainThread && !writer.memory ? new Checkpoints(file) : null;
  const driver = new SqliteDriver(writer, reader, checkpoints);
  return {
    db: new Kysely({
      dialect: {
        createAdapter: () => new AtomicMigrationsAdapter(),
        createDriver: () => driver,
        createIntrospector: (db) => new SqliteIntrospector(db),
        createQueryCompiler: () => new PlanOnceCompiler(),
      },
    }),
    bulk: sqliteBulk,
    // No other thread can open a database in memory.
    lendTurn: writer.memory ? null : (work) => driver.writer.lendTurn(work),
    // One server process serves a SQLite file, so there is nobody to tell.
    openChannel: () => ({ send() {}, close() {} }),
  };
}
