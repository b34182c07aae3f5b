import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { readAll } from '../support/lists.js';
import { connect } from '../support/socket.js';

/** A new student with an open socket as `live`. */
export async function goOnline(server, profile) {
  const user = await server.signUp(profile);
  return { ...user, live: await connect(server, user) };
}

/** Two students online, each on their own server if given two, and their conversation. */
export async function startChat(server, otherServer = server) {
  const [a, b] = await Promise.all([
    goOnline(server, { displayName: 'Amal Karam' }),
    goOnline(otherServer, { displayName: 'Badr Nouri' }),
  ]);
  const { id } = await a.ok.post('/conversations', { userId: b.id });
  return { a, b, id };
}

export async function befriend(a, b) {
  await a.ok.put(`/connections/${b.id}`);
  await b.ok.put(`/connections/${a.id}`);
}

/** All the messages that a user can see, oldest first. */
export const historyOf = async (user, id) =>
  (await readAll(user, `/conversations/${id}/messages`, 50)).reverse();

export const textsOf = async (user, id) =>
  (await historyOf(user, id)).map(({ text }) => text);

export const inboxOf = (user) => user.ok.get('/conversations');

/** A send that the database fails gets an error frame, and its retry is stored once. */
export async function assertSurvivesFailure({ context: { db } }, { a, b, id }) {
  await sql`alter table messages rename to away`.execute(db);
  const failure = await a.live.attempt(id, 'one', { clientId: 'c1' });
  await sql`alter table away rename to messages`.execute(db);
  assert.deepEqual([failure.code, failure.clientId], ['server_error', 'c1']);
  assert.equal((await inboxOf(b)).unreadTotal, 0);

  assert.equal((await a.live.say(id, 'one', { clientId: 'c1' })).seq, 1);
  assert.deepEqual(await textsOf(b, id), ['one']);
}

/** A notifier that keeps what it is given. */
export function recordPushes() {
  const pushes = [];
  return {
    notify: (userId, title, body) => pushes.push({ userId, title, body }),
    to: ({ id }) => pushes.filter(({ userId }) => userId === id),
  };
}
