import { DAY, HOUR } from '#domain/time.js';
import { digest, newToken } from '#server/support/ids.js';
import {
  deleteSessions,
  findSessionUsers,
  insertSession,
  updateSession,
} from '../queries/sessions.js';

const IDLE_LIFETIME = 90 * DAY;
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY = HOUR;

export async function startSession({ db, clock }, userId) {
  const token = newToken();
  await insertSession(db, {
    id: digest(token),
    userId,
    lastUsedAt: clock.now(),
  });
  return token;
}

/** The token's user with their `sessionId`, or null for a dead session. */
export async function authenticate({ db, clock, log }, token) {
  const sessionId = digest(token);
  const [user] = await findSessionUsers(db, { sessionId });
  const now = clock.now();
  if (!user || now - user.lastUsedAt > IDLE_LIFETIME) return null;
  if (now - user.lastUsedAt > NOTE_USE_EVERY) {
    // Reading must go on even when the disk is full.
    await updateSession(db, sessionId, { lastUsedAt: now }).catch((err) =>
      log.warn({ err }, 'A session’s use was not noted')
    );
  }
  user.sessionId = sessionId;
  return user;
}

async function endSessions({ db, bus }, where) {
  for (const { id, userId } of await deleteSessions(db, where)) {
    bus.publish('session.ended', { sessionId: id, userId });
  }
}

export const endSession = (context, sessionId) =>
  endSessions(context, (row) => row('id', '=', sessionId));

export const endSessionsOf = (context, userId, { except = '' } = {}) =>
  endSessions(context, (row) =>
    row('userId', '=', userId).and('id', '!=', except)
  );

export const dropIdleSessions = (context) =>
  endSessions(context, (row) =>
    row('lastUsedAt', '<', context.clock.now() - IDLE_LIFETIME)
  );

export const setPushToken = ({ db }, { sessionId }, pushToken) =>
  updateSession(db, sessionId, { pushToken });
