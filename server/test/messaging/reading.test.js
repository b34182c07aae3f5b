import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connect } from '../support/socket.js';
import { useServer } from '../support/useServer.js';
import { inboxOf, startChat } from './support.js';

const server = await useServer();

const receiptOf = async (user, id) =>
  (await user.ok.get(`/conversations/${id}`)).partnerReadSeq;

async function read(user, conversationId, seq) {
  user.live.send({ type: 'read', conversationId, seq });
  await user.live.roundTrip();
}

test('reading clears the count on every device, and stays after a restart', async () => {
  const { a, b, id } = await startChat(server);
  const tablet = await connect(server, b);
  for (const text of ['one', 'two', 'three']) await a.live.say(id, text);
  await read(b, id);
  await tablet.next('unread', ({ total }) => total === 0);
  await a.live.next('conversation', (f) => f.conversation.partnerReadSeq === 3);

  await server.restart();
  const { items, unreadTotal } = await inboxOf(b);
  assert.deepEqual([unreadTotal, items[0].unreadCount], [0, 0]);
});

test('neither answering nor the sender’s read lowers the count', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, 'one');
  await b.live.say(id, 'answer');
  await read(a, id);
  assert.equal((await inboxOf(b)).unreadTotal, 1);
});

test('a read up to a number leaves the later ones, and never goes back', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, 'one');
  await a.live.say(id, 'two');
  await b.live.say(id, 'mine');
  await a.live.say(id, 'four');
  for (const [seq, left] of [
    [2, 1],
    [1, 1],
    [999, 0],
  ]) {
    await read(b, id, seq);
    assert.equal((await inboxOf(b)).unreadTotal, left);
  }
  await a.live.say(id, 'five');
  assert.equal((await inboxOf(b)).unreadTotal, 1);
});

test('a read made with receipts off never shows, even once they are on', async () => {
  const { a, b, id } = await startChat(server);
  await b.ok.patch('/me', { readReceipts: false });
  await a.live.say(id, 'one');
  await read(b, id);
  await b.ok.patch('/me', { readReceipts: true });
  assert.equal(await receiptOf(a, id), 0);
  assert.equal((await inboxOf(b)).unreadTotal, 0);
});
