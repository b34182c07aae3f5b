import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#domain/time.js';
import { cacheStatements } from './sqliteStatements.js';

const LOCK_PATIENCE = 30 * SECOND;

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
      // Set while this connection's transaction has the writer.
      endTurn: null,
      executeQuery: (query) => this.#execute(connection, query),
      streamQuery: ({ sql, parameters }, batchSize) =>
        this.onWriter(sql).stream(parameters, batchSize),
    };
    return connection;
  }

  async #execute({ endTurn }, { sql, parameters }) {
    if (endTurn) return this.onWriter(sql).run(parameters);

    const prepare = this.writer.inTransaction ? this.onReader : this.onWriter;
    const statement = prepare(sql);
    if (statement.readonly) return statement.run(parameters);

    const single = {};
    await this.beginTransaction(single, {});
    try {
      const result = this.onWriter(sql).run(parameters);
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
    connection.endTurn = endTurn;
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
    connection.endTurn();
    connection.endTurn = null;
  }

  async releaseConnection() {}

  async destroy() {
    await this.#lastTurn;
    this.reader.close();
    this.writer.close();
  }
}
