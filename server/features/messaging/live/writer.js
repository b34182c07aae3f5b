import { ApiError } from '#server/support/errors.js';
import { push } from '../rules/notify.js';
import { presentAlert } from '../rules/present.js';
import { createBatcher } from './batcher.js';
import { createStore } from './store.js';

const MAX_BATCH = 200;

/** Someone who is looking at the conversation gets no push and no banner. */
function alertRecipient(context, change, rows) {
  const { alertId, conversationId } = change;
  if (context.viewers.isViewing(alertId, conversationId)) {
    change.alertId = undefined;
    return;
  }
  rows.alert = presentAlert(rows, alertId);
  const { title, body, link } = rows.alert;
  push(context, alertId, title, body, { link });
}

/** Group commit: the frames that arrive during one commit share the next. */
export function createWriter(context) {
  const store = createStore(context);

  async function commit(entries) {
    try {
      const { refusals, events } = await store.commit(
        entries.map(({ frame }) => frame)
      );
      for (const [topic, change, rows] of events) {
        if (change.alertId) alertRecipient(context, change, rows);
        context.bus.publish(topic, change, rows);
      }
      entries.forEach(({ resolve, reject }, index) =>
        refusals[index] ? reject(new ApiError(...refusals[index])) : resolve()
      );
    } catch (error) {
      entries.forEach(({ reject }) => reject(error));
    }
  }

  // The next commit starts before this one's frames are sent, so the two overlap.
  const batcher = createBatcher(commit, MAX_BATCH, { isEager: true });
  return {
    /** Resolves once the frame is stored and announced. */
    submit: (frame) =>
      new Promise((resolve, reject) => batcher.add({ frame, resolve, reject })),
    async close() {
      await batcher.idle();
      await store.close();
    },
  };
}
