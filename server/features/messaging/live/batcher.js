/**
 * Hands `work` everything that arrived during its last run, up to `max` items, one
 * run at a time and in order. `work` must not reject.
 */
export function createBatcher(work, max) {
  const queue = [];
  let running = null;

  async function drain() {
    do {
      await new Promise(setImmediate);
      await work(queue.splice(0, max));
    } while (queue.length > 0);
    running = null;
  }

  return {
    add(item) {
      queue.push(item);
      running ??= drain();
    },
    idle: () => running,
  };
}
