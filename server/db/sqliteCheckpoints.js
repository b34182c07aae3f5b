import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const THREAD = new URL('sqliteCheckpointThread.js', import.meta.url);
const COMMITS_BEFORE_THREAD = 200;
const PAUSE = 25;
const MAX_LOG_PAGES = 10_000;

/**
 * SQLite copies its log into the database during a commit, which stops a busy
 * server for 20 ms many times a second. Here a thread does the copying, and the
 * commit that finds the log long has little left to do before it starts over.
 */
export class Checkpoints {
  #handle;
  #commits = 0;
  #thread = null;
  #readyAt = 0;

  constructor(handle) {
    this.#handle = handle;
    handle.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGES}`);
  }

  afterCommit() {
    // Short commands and quiet servers are spared the thread's memory.
    if (this.#handle.memory || ++this.#commits < COMMITS_BEFORE_THREAD) return;
    if (performance.now() < this.#readyAt) return;
    this.#readyAt = Infinity;
    this.#thread ??= this.#startThread();
    this.#thread.worker.postMessage('checkpoint');
  }

  #startThread() {
    const worker = new Worker(THREAD, {
      workerData: this.#handle.name,
      execArgv: [],
    });
    worker.on('message', () => (this.#readyAt = performance.now() + PAUSE));
    worker.unref();
    // If it fails it is not asked again, and commits do the copying as usual.
    return { worker, ended: once(worker, 'exit').catch(() => {}) };
  }

  async close() {
    this.#commits = -Infinity;
    this.#thread?.worker.ref();
    this.#thread?.worker.postMessage('close');
    await this.#thread?.ended;
  }
}
