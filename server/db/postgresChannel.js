import pg from 'pg';
import { SECOND } from '#domain/time.js';
import { newId } from '#server/support/ids.js';

const CHANNEL = 'upr_events';
const MAX_BATCH_BYTES = 7900; // NOTIFY holds under 8,000.
const RECONNECT_DELAY = SECOND / 2;
const PING_INTERVAL = 15 * SECOND;

function takeBatch(queue) {
  let count = 1;
  let bytes = Buffer.byteLength(queue[0]);
  for (; count < queue.length; count++) {
    bytes += Buffer.byteLength(queue[count]) + 1;
    if (bytes > MAX_BATCH_BYTES) break;
  }
  return queue.splice(0, count);
}

/**
 * Carries events between processes by LISTEN/NOTIFY. After a lost connection
 * events are missing in both directions, so every process hears of the gap.
 */
export async function openPostgresChannel(settings, { onEvent, onGap }, log) {
  const self = newId();
  let client = null;
  let queue = [];
  let sending = null;
  let closed = false;
  let retry;

  const notify = (target, events) =>
    target.query('select pg_notify($1, $2)', [
      CHANNEL,
      `["${self}",${events}]`,
    ]);

  function receive({ payload }) {
    const [sender, events] = JSON.parse(payload);
    if (sender === self) return;
    if (events === null) onGap();
    else for (const [topic, details] of events) onEvent(topic, details);
  }

  async function connect({ afterGap }) {
    const next = new pg.Client({
      ...settings,
      query_timeout: PING_INTERVAL,
      application_name: 'upr-listener',
    });
    next.on('error', (err) => lose(next, err));
    next.on('notification', receive);
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}; set synchronous_commit = off`);
    } catch (error) {
      next.end();
      throw error;
    }
    if (closed) return next.end();
    client = next;
    if (!afterGap) return;
    notify(next, null).catch((err) => lose(next, err));
    onGap();
  }

  function reconnectSoon() {
    if (closed) return;
    retry = setTimeout(
      () => connect({ afterGap: true }).catch(reconnectSoon),
      RECONNECT_DELAY
    );
  }

  function lose(lost, err) {
    if (lost !== client) return;
    log.warn({ err }, 'The event connection was lost');
    client = null;
    queue = [];
    lost.end();
    reconnectSoon();
  }

  // What arrives during one NOTIFY leaves together in the next.
  async function drain() {
    await new Promise(setImmediate);
    while (client && queue.length > 0) {
      const target = client;
      await notify(target, `[${takeBatch(queue)}]`).catch((err) =>
        lose(target, err)
      );
    }
    sending = null;
  }

  await connect({ afterGap: false });
  // A connection that died silently shows only when it is used.
  const ping = setInterval(() => {
    const target = client;
    target?.query('select 1').catch((err) => lose(target, err));
  }, PING_INTERVAL).unref();

  return {
    send(topic, details) {
      if (!client) return;
      queue.push(JSON.stringify([topic, details]));
      sending ??= drain();
    },
    async close() {
      closed = true;
      clearInterval(ping);
      clearTimeout(retry);
      await sending;
      await client?.end();
    },
  };
}
