import { fdatasyncSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const handle = new Database(workerData.file, { fileMustExist: true });
handle.pragma('synchronous = FULL');

parentPort.on('message', (request) => {
  if (request === 'close') {
    handle.close();
    return parentPort.close();
  }
  handle.pragma('wal_checkpoint(PASSIVE)');
  // While commits go on, SQLite leaves this to the last checkpoint of the log.
  fdatasyncSync(workerData.descriptor);
  parentPort.postMessage('done');
});
