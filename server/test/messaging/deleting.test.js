import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#domain/time.js';
import { assertRefused, PASSWORD } from '../support/client.js';
import { connect } from '../support/socket.js';
import { useServer } from '../support/useServer.js';
import { goOnline, historyOf, inboxOf, startChat, textsOf } from './support.js';

const server = await useServer();
server.clock.freeze();

const remove = (user, { id }, scope) =>
  user.delete(`/messages/${id}?for=${scope}`);

const storedRows = (conversationId) =>
  server.context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .execute();

test('with the clock frozen, a deleted conversation shows only what came after', async () => {
  const { a, b, id } = await startChat(server);
  const one = await a.live.say(id, 'one');
  await b.ok.delete(`/conversations/${id}`);
  assert.deepEqual(await inboxOf(b), {
    items: [],
    nextCursor: null,
    unreadTotal: 0,
  });
  await b.live.next('unread', ({ total }) => total === 0);

  await a.live.say(id, 'two', { replyToId: one.id });
  const [only, ...rest] = await historyOf(b, id);
  assert.deepEqual([only.text, only.replyTo.text, rest], ['two', '', []]);
  assert.equal((await inboxOf(b)).unreadTotal, 1);
  assert.deepEqual(await textsOf(a, id), ['one', 'two']);
});

test('delete for everyone erases the text, its preview and its quotes', async () => {
  const { a, b, id } = await startChat(server);
  const first = await a.live.say(id, 'secret one');
  await b.live.say(id, 'what?', { replyToId: first.id });
  const last = await a.live.say(id, 'secret two');
  await remove(a, first, 'everyone');
  await remove(a, last, 'everyone');

  for (const user of [a, b]) {
    assert.deepEqual(await user.live.next('message_deleted'), {
      type: 'message_deleted',
      conversationId: id,
      messageId: first.id,
      for: 'everyone',
    });
    const seen = [await historyOf(user, id), await inboxOf(user)];
    assert.deepEqual(
      seen[0].map(({ deletedForAll }) => deletedForAll),
      [true, false, true]
    );
    assert.equal(seen[1].items[0].lastMessage.deletedForAll, true);
    assert.doesNotMatch(JSON.stringify(seen), /secret/);
  }
  assert.doesNotMatch(JSON.stringify(await storedRows(id)), /secret/);
  assert.equal((await inboxOf(b)).unreadTotal, 2);
});

test('only the sender deletes for everyone, up to 48 hours exactly', async () => {
  const { a, b, id } = await startChat(server);
  const first = await a.live.say(id, 'one');
  const second = await a.live.say(id, 'two');
  assertRefused(await remove(b, first, 'everyone'), 403, 'not_sender');
  assertRefused(await remove(a, first, 'all'), 400, 'invalid_input', 'for');

  server.clock.advance(48 * HOUR);
  assert.equal((await remove(a, first, 'everyone')).status, 204);
  server.clock.advance(1);
  const late = await remove(a, second, 'everyone');
  assertRefused(late, 403, 'delete_window_passed');
  assert.equal((await remove(a, first, 'everyone')).status, 204);
  assert.equal((await remove(a, second, 'me')).status, 204);
});

test('delete for me reaches my devices, and leaves the other copy as it was', async () => {
  const { a, b, id } = await startChat(server);
  const tablet = await connect(server, b);
  await a.live.say(id, 'one');
  const two = await a.live.say(id, 'two');
  const { revision } = await a.ok.get(`/conversations/${id}`);
  await remove(b, two, 'me');

  assert.equal((await tablet.next('message_deleted')).for, 'me');
  assert.deepEqual(await textsOf(b, id), ['one']);
  assert.equal((await inboxOf(b)).items[0].lastMessage.text, 'one');
  assert.deepEqual(await textsOf(a, id), ['one', 'two']);
  assert.equal((await a.ok.get(`/conversations/${id}`)).revision, revision);
  await a.live.roundTrip();
  assert.deepEqual(a.live.all('message_deleted'), []);
});

test('a deleted account takes its messages and its unread count along', async () => {
  const { a, b, id } = await startChat(server);
  const c = await goOnline(server);
  const other = await c.ok.post('/conversations', { userId: b.id });
  await c.live.say(other.id, 'from c');
  const question = await a.live.say(id, 'one');
  await b.live.say(id, 'mine', { replyToId: question.id });
  await a.live.say(id, 'two');

  const { data } = await a.ok.get('/me/export');
  assert.deepEqual(
    data.messages.map(({ text }) => text),
    ['one', 'two']
  );
  await a.ok.delete('/me', { password: PASSWORD });
  assert.equal(await a.live.closed, 4401);
  await b.live.next('conversation', (frame) => !frame.conversation.partner);

  const { items, unreadTotal } = await inboxOf(b);
  const row = items.find((item) => item.id === id);
  assert.deepEqual(
    [unreadTotal, row.unreadCount, row.partner, row.lastMessage.text],
    [1, 0, null, 'mine']
  );
  const [kept, ...rest] = await historyOf(b, id);
  assert.deepEqual([kept.text, kept.replyTo.text, rest], ['mine', '', []]);
  assert.equal((await b.live.attempt(id, 'hello?')).code, 'cannot_message');

  await c.ok.delete('/me', { password: PASSWORD });
  const after = await inboxOf(b);
  assert.deepEqual([after.unreadTotal, after.items.length], [0, 1]);
  await b.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual(await storedRows(id), []);
});
