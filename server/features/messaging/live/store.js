import { Worker } from 'node:worker_threads';
import { MINUTE } from '#domain/time.js';
import { storeFrames } from '../rules/storeFrames.js';

const THREAD = new URL('storeThread.js', import.meta.url);
const ENDED = { failure: { message: 'The thread that stores frames ended.' } };

/**
 * Commits batches of frames, one at a time. The first starts a thread, which takes
 * over once it is ready, so that sockets and pages do not wait for a commit.
 */
export function createStore(context) {
  const { config, clock, log } = context;
  let thread = null;
  let isReady = false;
  let onAnswer = null;
  let mayStartAt = 0;

  function startThread() {
    thread = new Worker(THREAD, {
      workerData: config,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 12 },
    });
    thread.on('message', (answer) =>
      isReady ? onAnswer(answer) : (isReady = true)
    );
    thread.on('error', (err) => log.error({ err }, 'A thread failed'));
    thread.on('exit', () => {
      thread = null;
      isReady = false;
      mayStartAt = clock.now() + MINUTE;
      onAnswer?.(ENDED);
    });
  }

  const ask = (request) =>
    new Promise((resolve) => {
      if (!thread) return resolve(ENDED);
      onAnswer = resolve;
      thread.postMessage(request);
    });

  async function commitInThread(frames) {
    const answer = await ask({ frames, now: clock.now() });
    if (answer.failure) throw Object.assign(new Error(), answer.failure);
    return answer;
  }

  return {
    commit(frames) {
      if (isReady) return context.lendTurn(() => commitInThread(frames));
      if (context.lendTurn && !thread && clock.now() >= mayStartAt)
        startThread();
      return storeFrames(context, { frames, now: clock.now() });
    },
    close: () => ask('close'),
  };
}
