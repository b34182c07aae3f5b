import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { changeUser } from '#server/features/accounts/rules/profile.js';
import { postBookingLine } from '#server/features/messaging/rules/bookings.js';
import { assertRefused, signUpMany } from '../support/client.js';
import { useServer } from '../support/useServer.js';
import { befriend, historyOf, inboxOf, startChat } from './support.js';

const server = await useServer();

const isRequest = async (user) => (await inboxOf(user)).items[0].isRequest;

test('a stranger’s messages are a request, and stop at twenty until answered', async () => {
  const { a, b, id } = await startChat(server);
  const answers = await Promise.all(
    Array.from({ length: 22 }, () => a.live.attempt(id, 'hello'))
  );
  assert.deepEqual(answers.map(({ code }) => code).slice(19), [
    undefined,
    'awaiting_answer',
    'awaiting_answer',
  ]);
  assert.equal((await inboxOf(b)).unreadTotal, 20);
  assert.deepEqual([await isRequest(a), await isRequest(b)], [false, true]);

  await b.ok.delete(`/conversations/${id}`);
  assert.equal((await a.live.attempt(id, 'again')).code, 'awaiting_answer');
  await b.live.say(id, 'hi');
  await a.live.say(id, 'at last');
  assert.equal(await isRequest(b), false);
});

test('connecting lifts the request label live', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, 'hello');
  await b.live.next('conversation', (frame) => frame.conversation.isRequest);
  await befriend(a, b);
  await b.live.next('conversation', (frame) => !frame.conversation.isRequest);
});

test('thirty conversations a day may be started with strangers', async () => {
  const [a, friend, ...others] = await signUpMany(server, 33);
  const open = ({ id }) => a.post('/conversations', { userId: id });
  const last = others.pop();
  for (const other of others) assert.equal((await open(other)).status, 200);
  assertRefused(await open(last), 429, 'conversation_limit');

  await befriend(a, friend);
  assert.equal((await open(friend)).status, 200);
  assert.equal((await open(others[0])).status, 200);
  server.clock.advance(DAY);
  assert.equal((await open(last)).status, 200);
});

test('“connections only” refuses strangers, but not the people one wrote to', async () => {
  const { a, b, id } = await startChat(server);
  await b.ok.patch('/me', { messagePolicy: 'connections' });
  assert.equal((await a.live.attempt(id, 'hi')).code, 'connections_only');
  await b.live.say(id, 'a question');
  await a.live.say(id, 'an answer');

  const c = await server.signUp();
  const open = () => c.post('/conversations', { userId: b.id });
  assertRefused(await open(), 403, 'connections_only');
  await befriend(b, c);
  assert.equal((await open()).status, 200);
});

test('a booking line arrives live whatever the setting', async () => {
  const { a, b, id } = await startChat(server);
  await b.ok.patch('/me', { messagePolicy: 'connections' });
  const start = Date.parse('2027-03-09T14:00Z');
  const booking = { tutorId: a.id, studentId: b.id, bookingId: 'b1', start };
  assert.equal(
    await transaction(server.context, (tx) => postBookingLine(tx, booking)),
    id
  );
  const { message } = await b.live.next('message');
  assert.deepEqual(
    [message.bookingId, message.text],
    ['b1', 'Lesson confirmed for 2027-03-09 at 18:00, Gulf time']
  );
  assert.deepEqual(await historyOf(b, id), [message]);
});

test('a block stops both sides, and looks like a suspension to the blocked', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, 'one');
  await b.ok.put(`/blocks/${a.id}`);
  await b.live.next('conversation', (frame) => frame.conversation.blocked);

  const refusal = await a.live.attempt(id, 'two', { clientId: 'c' });
  assert.equal((await b.live.attempt(id, 'two')).code, 'cannot_message');
  a.live.send({ type: 'typing', conversationId: id });
  b.live.send({ type: 'read', conversationId: id });
  await a.live.roundTrip();
  await b.live.roundTrip();
  assert.deepEqual(b.live.all('typing'), []);
  assert.equal(a.live.all('conversation').length, 1);
  const seen = await a.ok.get(`/conversations/${id}`);
  assert.deepEqual(
    [seen.blocked, seen.partner.lastSeenAt, seen.partnerReadSeq],
    [false, null, 0]
  );
  const reopening = await a.post('/conversations', { userId: b.id });
  assertRefused(reopening, 404, 'not_found');

  await b.ok.delete(`/blocks/${a.id}`);
  await a.live.say(id, 'three');
  await changeUser(server.context, b.id, { suspendedAt: server.clock.now() });
  assert.equal(await b.live.closed, 4401);
  assert.deepEqual(await a.live.attempt(id, 'x', { clientId: 'c' }), refusal);
});
