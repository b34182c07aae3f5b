import { cacheStatements } from './sqliteStatements.js';
import { SqliteWriter } from './sqliteWriter.js';

/**
 * Kysely's own driver queues reads behind a transaction and commits each write
 * alone. Here reads use a second connection while a transaction is open.
 */
export class SqliteDriver {
  constructor(writing, reading, checkpoints) {
    this.handles = { writing, reading };
    this.checkpoints = checkpoints;
    this.writer = new SqliteWriter(writing, checkpoints);
    this.onWriter = cacheStatements(writing);
    this.onReader = cacheStatements(reading);
  }

  async init() {}

  async acquireConnection() {
    const connection = {
      turn: null,
      executeQuery: async (query) =>
        connection.turn ? this.#runInTransaction(query) : this.#runAlone(query),
      streamQuery: ({ sql, parameters }, batchSize) =>
        this.onWriter(sql).stream(parameters, batchSize),
    };
    return connection;
  }

  /** A query with `runs` is run once for each of those lists of parameters. */
  #runInTransaction({ sql, parameters, runs }) {
    return this.writer.run(() => {
      const statement = this.onWriter(sql);
      if (!runs) return statement.run(parameters);
      runs.forEach(statement.run);
      return { rows: [] };
    });
  }

  #runAlone(query) {
    // The writer's page cache is the warm one, since its own commits keep it valid.
    const prepare = this.handles.writing.inTransaction
      ? this.onReader
      : this.onWriter;
    const statement = prepare(query.sql);
    return statement.readonly
      ? statement.run(query.parameters)
      : this.#writeAlone(query);
  }

  async #writeAlone(query) {
    const turn = await this.writer.begin();
    try {
      const result = this.#runInTransaction(query);
      await this.writer.commit(turn);
      return result;
    } catch (error) {
      this.writer.rollback(turn);
      throw error;
    }
  }

  async beginTransaction(connection, { accessMode }) {
    connection.turn = await this.writer.begin({
      readOnly: accessMode === 'read only',
    });
  }

  async commitTransaction({ turn }) {
    await this.writer.commit(turn);
  }

  async rollbackTransaction({ turn }) {
    this.writer.rollback(turn);
  }

  async releaseConnection() {}

  async destroy() {
    await this.writer.flush();
    await this.checkpoints?.stop();
    this.handles.reading.close();
    this.handles.writing.close();
    this.checkpoints?.releaseFile();
  }
}
