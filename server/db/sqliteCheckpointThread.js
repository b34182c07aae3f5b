import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const handle = new Database(workerData, { fileMustExist: true });
handle.pragma('synchronous = FULL');

parentPort.on('message', (request) => {
  if (request === 'close') {
    handle.close();
    return parentPort.close();
  }
  handle.pragma('wal_checkpoint(PASSIVE)');
  parentPort.postMessage('done');
});
