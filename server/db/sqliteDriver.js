import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { SECOND } from '#domain/time.js';

const LOCK_PATIENCE = 30 * SECOND;

function cacheStatements(handle) {
  const statements = new LRUCache({
    max: 1000,
    memoMethod: (sql) => handle.prepare(sql),
  });
  return (sql) => statements.get(sql) ?? statements.memo(sql);
}

function run(statement, parameters) {
  if (statement.reader) return { rows: statement.all(parameters) };
  return {
    rows: [],
    numAffectedRows: BigInt(statement.run(parameters).changes),
  };
}

async function* inBatches(iterator, size) {
  let rows = [];
  for (const row of iterator) {
    if (rows.push(row) < size) continue;
    yield { rows };
    rows = [];
  }
  if (rows.length > 0) yield { rows };
}

/**
 * Kysely's own driver queues reads behind a transaction, and freezes the
 * process while another one writes. Here writes take turns and wait without
 * blocking, and reads use a second connection while a transaction is open.
 */
export class SqliteDriver {
  #lastTurn = Promise.resolve();

  constructor(writer, reader) {
    this.writer = writer;
    this.reader = reader;
    this.onWriter = cacheStatements(writer);
    this.onReader = cacheStatements(reader);
  }

  async init() {}

  async acquireConnection() {
    const connection = {
      transaction: null,
      executeQuery: (query) => this.#execute(connection, query),
      streamQuery: (query, size) =>
        inBatches(
          connection.transaction.prepare(query.sql).iterate(query.parameters),
          size
        ),
    };
    return connection;
  }

  async #execute({ transaction }, { sql, parameters }) {
    if (transaction) return run(transaction.prepare(sql), parameters);

    const prepare = this.writer.inTransaction ? this.onReader : this.onWriter;
    const statement = prepare(sql);
    if (statement.readonly) return run(statement, parameters);

    const single = {};
    await this.beginTransaction(single, {});
    try {
      const result = run(this.onWriter(sql), parameters);
      await this.commitTransaction(single);
      return result;
    } catch (error) {
      await this.rollbackTransaction(single);
      throw error;
    }
  }

  async beginTransaction(connection, { accessMode }) {
    const previousTurn = this.#lastTurn;
    let endTurn;
    this.#lastTurn = new Promise((resolve) => (endTurn = resolve));
    await previousTurn;
    try {
      if (accessMode === 'read only') this.writer.exec('begin');
      else await this.#takeWriteLock();
    } catch (error) {
      endTurn();
      throw error;
    }
    connection.transaction = { prepare: this.onWriter, endTurn };
  }

  async #takeWriteLock() {
    const deadline = Date.now() + LOCK_PATIENCE;
    while (!this.#tryWriteLock(deadline)) await sleep(1);
  }

  #tryWriteLock(deadline) {
    this.writer.exec('pragma busy_timeout = 0');
    try {
      this.writer.exec('begin immediate');
      return true;
    } catch (error) {
      if (error.code.startsWith('SQLITE_BUSY') && Date.now() < deadline)
        return false;
      throw error;
    } finally {
      this.writer.exec('pragma busy_timeout = 5000');
    }
  }

  async commitTransaction(connection) {
    this.writer.exec('commit');
    this.#finish(connection);
  }

  async rollbackTransaction(connection) {
    try {
      // After some failures, such as a full disk, SQLite has rolled back itself.
      if (this.writer.inTransaction) this.writer.exec('rollback');
    } finally {
      this.#finish(connection);
    }
  }

  #finish(connection) {
    connection.transaction.endTurn();
    connection.transaction = null;
  }

  async releaseConnection() {}

  async destroy() {
    await this.#lastTurn;
    this.reader.close();
    this.writer.close();
  }
}
