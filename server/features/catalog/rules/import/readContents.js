import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ImportRefusal, LIMITS } from './problems.js';

/**
 * Reads and checks a whole file before anything is written. A thread with its
 * own memory limit does it, so no file can stall the server or exhaust it.
 */
export async function readContents(bytes, { knownUniversities, university }) {
  if (bytes.length > LIMITS.fileBytes) throw new ImportRefusal('too_large');
  const thread = new Worker(new URL('./readerThread.js', import.meta.url), {
    workerData: { bytes, knownUniversities, university },
    resourceLimits: { maxOldGenerationSizeMb: LIMITS.readerHeapMegabytes },
  });
  try {
    const [{ contents, reason, details }] = await once(thread, 'message');
    if (!contents) throw new ImportRefusal(reason, details);
    return contents;
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new ImportRefusal('too_large');
  } finally {
    await thread.terminate();
  }
}
