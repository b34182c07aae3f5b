/**
 * Hands `work` everything that arrived during its last run, up to `max` items, one
 * run at a time and in order. `work` must not reject. Other tasks get a turn between
 * two runs, unless `isEager`, which suits work that mostly waits.
 */
export function createBatcher(work, max, { isEager = false } = {}) {
  const queue = [];
  let running = null;
  const waiters = [];
  let added = 0;
  let done = 0;

  async function drain() {
    await new Promise(setImmediate);
    while (queue.length > 0) {
      const items = queue.splice(0, max);
      await work(items);
      done += items.length;
      while (waiters[0]?.upTo <= done) waiters.shift().resolve();
      if (!isEager && queue.length > 0) await new Promise(setImmediate);
    }
    running = null;
  }

  return {
    add(item) {
      queue.push(item);
      added += 1;
      running ??= drain();
    },
    /** Waits for the items added so far. Under steady load `idle` never comes. */
    async caughtUp() {
      if (done < added)
        await new Promise((resolve) => waiters.push({ upTo: added, resolve }));
    },
    idle: () => running,
  };
}
