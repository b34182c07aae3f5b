import { SECOND } from '../../domain/time.js';
import { ANSWER_TIMEOUT } from './connection.js';
import { createTimer } from './timer.js';

const RETRY_DELAY = 5 * SECOND;
const PASSING_FAULTS = [
  'conflict',
  'rate_limited',
  'server_error',
  'storage_full',
  'unavailable',
];

/**
 * Sends one message at a time, in order, until the server acknowledges or refuses
 * it. `store` holds `{ items }` and outlives the app. An item that `isStuck` shows
 * retry and is still sent by itself; one with a `refusal` waits for the user.
 */
export function createOutbox({ store, clock, random }, connection) {
  const timer = createTimer(clock);
  let inFlightId = null;

  const items = () => store.getState().items;
  const save = (next) => store.setState({ items: next });
  const others = (clientId) =>
    items().filter((item) => item.clientId !== clientId);
  const markAll = (isStuck) =>
    items().length > 0 && save(items().map((item) => ({ ...item, isStuck })));

  function flush() {
    const next = items().find(({ refusal }) => !refusal);
    if (inFlightId || !next) return;
    const { conversationId, text, clientId, replyToId } = next;
    const frame = { type: 'send', conversationId, text, clientId, replyToId };
    if (!connection.send(frame)) return;
    inFlightId = clientId;
    timer.set(ANSWER_TIMEOUT, connection.drop);
  }

  function land() {
    inFlightId = null;
    timer.cancel();
  }

  function resume() {
    markAll(false);
    flush();
  }

  return {
    resume,
    stop: land,
    conversationIds: () => items().map(({ conversationId }) => conversationId),

    add(message) {
      const createdAt = clock.now();
      // It need only differ from this user's other ids.
      const clientId = `${createdAt}-${random().toString(36).slice(2)}`;
      save([...items(), { ...message, clientId, createdAt }]);
      flush();
    },

    acknowledge(clientId) {
      if (others(clientId).length < items().length) save(others(clientId));
      if (clientId !== inFlightId) return;
      land();
      flush();
    },

    fail({ clientId, code, message }) {
      if (clientId !== inFlightId) return;
      land();
      if (PASSING_FAULTS.includes(code)) {
        markAll(true);
        return timer.set(RETRY_DELAY, flush);
      }
      const refusal = { code, message };
      save(
        items().map((item) =>
          item.clientId === clientId ? { ...item, refusal } : item
        )
      );
      flush();
    },

    interrupt() {
      land();
      markAll(true);
    },

    /** A refused message goes to the back of the queue; any other keeps its place. */
    retry(clientId) {
      const item = items().find((each) => each.clientId === clientId);
      if (item?.refusal)
        save([...others(clientId), { ...item, refusal: null }]);
      resume();
    },

    discard: (test) => save(items().filter((item) => !test(item))),
  };
}
