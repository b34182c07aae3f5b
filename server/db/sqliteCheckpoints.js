import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

const THREAD = new URL('sqliteCheckpointThread.js', import.meta.url);
const COMMITS_BEFORE_THREAD = 20;
const PAUSE = 10;

/**
 * SQLite copies its log into the database during a commit, which stops a busy
 * server for 50 ms or more. Here a thread copies a little at a time, and the
 * commit that finds the log long has little left to do before it starts over.
 */
export class Checkpoints {
  #file;
  #descriptor;
  #commits = 0;
  #thread = null;
  #readyAt = 0;

  constructor(file) {
    this.#file = file;
    this.#descriptor = openSync(file, 'r+');
  }

  afterCommit() {
    // Short commands and quiet servers are spared the thread's memory.
    if (++this.#commits < COMMITS_BEFORE_THREAD) return;
    if (performance.now() < this.#readyAt) return;
    this.#readyAt = Infinity;
    this.#thread ??= this.#startThread();
    this.#thread.worker.postMessage('checkpoint');
  }

  #startThread() {
    const worker = new Worker(THREAD, {
      workerData: { file: this.#file, descriptor: this.#descriptor },
      execArgv: [],
    });
    worker.on('message', () => (this.#readyAt = performance.now() + PAUSE));
    worker.unref();
    // If it fails it is not asked again, and commits do the copying as usual.
    return { worker, ended: once(worker, 'exit').catch(() => {}) };
  }

  async stop() {
    this.#commits = -Infinity;
    this.#thread?.worker.ref();
    this.#thread?.worker.postMessage('close');
    await this.#thread?.ended;
  }

  /** Only after the connections: closing any descriptor drops the process's locks on the file. */
  releaseFile() {
    closeSync(this.#descriptor);
  }
}
