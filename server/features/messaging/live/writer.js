import { isDuplicate } from '#server/db/failures.js';
import { applyWrites } from '../rules/writeBatch.js';
import { createBatcher } from './batcher.js';

const MAX_BATCH = 200;

/** Group commit: the writes that arrive during one commit share the next. */
export function createWriter(context) {
  async function commit(entries, mayRepeat = true) {
    try {
      const refusals = await applyWrites(
        context,
        entries.map(({ write }) => write)
      );
      entries.forEach(({ settle }, index) => settle(refusals[index]));
    } catch (error) {
      // Another process took one clientId meanwhile; a second try sees that.
      if (mayRepeat && isDuplicate(error)) return commit(entries, false);
      entries.forEach(({ settle }) => settle(error));
    }
  }

  const batcher = createBatcher(commit, MAX_BATCH);
  return {
    /** Resolves once the write is stored and announced. */
    submit: (write) =>
      new Promise((resolve, reject) => {
        const settle = (error) => (error ? reject(error) : resolve());
        batcher.add({ write, settle });
      }),
    idle: batcher.idle,
  };
}
