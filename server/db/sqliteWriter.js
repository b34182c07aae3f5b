import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#domain/time.js';

const LOCK_PATIENCE = 30 * SECOND;

/**
 * Lets transactions take turns on the one connection that writes. Those that
 * end in the same turn of the event loop are savepoints of one commit, so they
 * share the wait for the disk, and none is reported done before it.
 */
export class SqliteWriter {
  #handle;
  #checkpoints;
  #lastTurn = Promise.resolve();
  // The `{ resolve, reject }` of each transaction that waits for the commit.
  #waiting = [];

  constructor(handle, checkpoints) {
    this.#handle = handle;
    this.#checkpoints = checkpoints;
  }

  async #takeTurn() {
    const previous = this.#lastTurn;
    let endTurn;
    this.#lastTurn = new Promise((resolve) => (endTurn = resolve));
    await previous;
    return endTurn;
  }

  /** Gives the turn that `commit` or `rollback` ends. */
  async begin({ readOnly = false } = {}) {
    const end = await this.#takeTurn();
    try {
      if (readOnly) this.#commitAll();
      const joined = this.#waiting.length > 0;
      if (joined) this.#handle.exec('savepoint member');
      else if (readOnly) this.#handle.exec('begin');
      else await this.#takeWriteLock();
      return { end, joined, readOnly };
    } catch (error) {
      end();
      throw error;
    }
  }

  // The library's own wait for another process would freeze this one.
  async #takeWriteLock() {
    const deadline = Date.now() + LOCK_PATIENCE;
    for (;;) {
      try {
        this.#handle.exec('pragma busy_timeout = 0; begin immediate');
        return;
      } catch (error) {
        if (!error.code.startsWith('SQLITE_BUSY') || Date.now() > deadline)
          throw error;
      } finally {
        this.#handle.exec('pragma busy_timeout = 5000');
      }
      await sleep(1);
    }
  }

  /** Runs a statement of the open transaction. */
  run(work) {
    // After some failures, such as a full disk, SQLite rolls everything back.
    if (!this.#handle.inTransaction)
      throw new Error('The transaction was rolled back.');
    try {
      return work();
    } catch (error) {
      if (!this.#handle.inTransaction) this.#settle(error);
      throw error;
    }
  }

  async commit(turn) {
    if (turn.readOnly) return this.rollback(turn);
    this.run(() => turn.joined && this.#handle.exec('release member'));
    if (!turn.joined) setImmediate(() => this.flush());
    const stored = new Promise((resolve, reject) =>
      this.#waiting.push({ resolve, reject })
    );
    turn.ended = true;
    turn.end();
    await stored;
  }

  rollback(turn) {
    if (turn.ended) return;
    try {
      const undo = turn.joined
        ? 'rollback to member; release member'
        : 'rollback';
      if (this.#handle.inTransaction) this.run(() => this.#handle.exec(undo));
    } finally {
      turn.end();
    }
  }

  /** Keeps a turn for `work`, in which another thread commits on its own connection. */
  async lendTurn(work) {
    const end = await this.#takeTurn();
    try {
      this.#commitAll();
      return await work();
    } finally {
      end();
      this.#checkpoints?.afterCommit();
    }
  }

  /** Commits once the transactions that have begun are through. */
  async flush() {
    const end = await this.#takeTurn();
    try {
      this.#commitAll();
    } finally {
      end();
    }
  }

  #commitAll() {
    if (this.#waiting.length === 0) return;
    try {
      this.#handle.exec('commit');
      this.#settle();
      this.#checkpoints?.afterCommit();
    } catch (error) {
      this.#settle(error);
      if (this.#handle.inTransaction) this.#handle.exec('rollback');
    }
  }

  #settle(error) {
    for (const { resolve, reject } of this.#waiting.splice(0)) {
      if (error) reject(error);
      else resolve();
    }
  }
}
