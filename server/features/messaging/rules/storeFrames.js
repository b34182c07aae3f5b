import { isDuplicate } from '#server/db/failures.js';
import { readWrite } from './reading.js';
import { sendWrite } from './sending.js';
import { applyWrites } from './writeBatch.js';

const WRITES = { send: sendWrite, read: readWrite };

/**
 * Commits `send` and `read` frames together, and gives the events to publish and each
 * one's refusal, as the arguments of an `ApiError`. It takes and gives plain data, so
 * it can run in any thread.
 */
export async function storeFrames({ db, config, log }, { frames, now }) {
  const events = [];
  const bus = { publish: (...event) => events.push(event) };
  const context = { db, config, log, bus, clock: { now: () => now } };
  const writes = frames.map(({ type, userId, fields }) =>
    WRITES[type](userId, fields)
  );

  const refusals = await applyWrites(context, writes).catch((error) => {
    if (!isDuplicate(error)) throw error;
    // Another process took one clientId meanwhile; a second try sees that.
    return applyWrites(context, writes);
  });
  return {
    refusals: refusals.map(({ status, code, message, extra }) => [
      status,
      code,
      message,
      extra,
    ]),
    events,
  };
}
