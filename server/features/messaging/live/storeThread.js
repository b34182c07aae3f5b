import { parentPort, workerData as config } from 'node:worker_threads';
import { openDatabase } from '#server/db/open.js';
import { createLog } from '#server/support/log.js';
import { storeFrames } from '../rules/storeFrames.js';

const log = createLog();
const { db } = await openDatabase(config, log);

parentPort.on('message', async (batch) => {
  if (batch === 'close') {
    await db.destroy();
    // This ends only the thread, which a pool that it never used would keep alive.
    process.exit();
  }
  try {
    parentPort.postMessage(await storeFrames({ db, config, log }, batch));
  } catch ({ name, code, message, stack }) {
    // A copied error would lose its code.
    parentPort.postMessage({ failure: { name, code, message, stack } });
  }
});
parentPort.postMessage('ready');
