/** Raised when events from other processes may have been missed. */
export const RESYNC = 'resync';

/**
 * Live events for every server process. `payload` reaches them all, so it
 * holds ids only; `local` reaches this process alone, to save it a read.
 */
export async function openBus(database, log) {
  const handlers = new Map();

  function deliver(topic, payload, local) {
    handlers.get(topic)?.forEach(async (handler) => {
      try {
        await handler(payload, local);
      } catch (err) {
        log.error({ err, topic }, 'An event handler failed');
      }
    });
  }

  const channel = await database.openChannel({
    onEvent: deliver,
    onGap: () => deliver(RESYNC),
  });

  return {
    subscribe(topic, handler) {
      handlers.set(topic, [...(handlers.get(topic) ?? []), handler]);
    },
    publish(topic, payload, local) {
      deliver(topic, payload, local);
      channel.send(topic, payload);
    },
    close: channel.close,
  };
}
