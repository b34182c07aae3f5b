import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { connect } from '../support/socket.js';
import { useServer } from '../support/useServer.js';
import {
  goOnline,
  historyOf,
  inboxOf,
  recordPushes,
  startChat,
  textsOf,
} from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier });

test('a message reaches both members, and raises only the recipient’s count', async () => {
  const { a, b, id } = await startChat(server);
  const sent = await a.live.say(id, '  Hello <b>there</b> ', {
    clientId: 'c1',
  });
  assert.deepEqual([sent.text, sent.seq], ['Hello <b>there</b>', 1]);

  const { message } = await b.live.next('message');
  assert.deepEqual({ ...message, clientId: 'c1' }, sent);
  assert.equal(message.clientId, undefined);
  assert.equal((await b.live.next('unread')).total, 1);

  const { items, unreadTotal } = await inboxOf(b);
  assert.deepEqual(
    [unreadTotal, items[0].unreadCount, items[0].lastMessage.text],
    [1, 1, sent.text]
  );
  assert.deepEqual((await b.live.next('conversation')).conversation, {
    ...items[0],
    partner: b.live.all('conversation')[0].conversation.partner,
  });
  assert.equal((await inboxOf(a)).unreadTotal, 0);
});

test('two who open a chat at the same moment get one conversation', async () => {
  const [a, b] = await Promise.all([server.signUp(), server.signUp()]);
  const opened = await Promise.all(
    [1, 2, 3].flatMap(() => [
      a.ok.post('/conversations', { userId: b.id }),
      b.ok.post('/conversations', { userId: a.id }),
    ])
  );
  assert.equal(new Set(opened.map(({ id }) => id)).size, 1);
  assert.deepEqual((await inboxOf(b)).items, []);
});

test('there is no conversation with oneself or with nobody', async () => {
  const a = await server.signUp();
  const open = (userId) => a.post('/conversations', { userId });
  assertRefused(await open(a.id), 400, 'own_conversation', 'userId');
  assertRefused(await open('nobody'), 404, 'not_found');
});

test('an outsider finds nothing of a conversation', async () => {
  const { a, id } = await startChat(server);
  const message = await a.live.say(id, 'private');
  const c = await goOnline(server);
  for (const answer of await Promise.all([
    c.get(`/conversations/${id}`),
    c.get(`/conversations/${id}/messages`),
    c.delete(`/conversations/${id}`),
    c.put(`/conversations/${id}/mute`),
    c.delete(`/messages/${message.id}?for=me`),
    c.delete(`/messages/${message.id}?for=everyone`),
  ])) {
    assertRefused(answer, 404, 'not_found');
  }
  assert.equal((await c.live.attempt(id, 'hi')).code, 'not_found');

  const own = await c.ok.post('/conversations', { userId: a.id });
  const quoting = await c.live.attempt(own.id, 'hi', { replyToId: message.id });
  assert.equal(quoting.code, 'not_found');
});

test('frames sent without waiting are stored and delivered in order', async () => {
  const { a, b, id } = await startChat(server);
  await b.live.say(id, 'go on');
  const texts = Array.from({ length: 450 }, (_, index) => `n${index}`);
  await Promise.all(texts.map((text) => a.live.say(id, text)));
  await b.live.next('message', ({ message }) => message.text === texts.at(-1));
  await b.live.next('unread', ({ total }) => total === 450);

  const received = b.live.all('message').map(({ message }) => message.text);
  assert.deepEqual(received, ['go on', ...texts]);
  assert.deepEqual(await textsOf(b, id), received);
});

test('an error or a heartbeat never overtakes an earlier acknowledgement', async () => {
  const { a, id } = await startChat(server);
  for (const text of ['one', '', 'two'])
    a.live.send({ type: 'send', conversationId: id, text });
  await a.live.roundTrip();
  const replies = ['message', 'error', 'heartbeat'];
  assert.deepEqual(
    a.live.frames
      .map(({ type }) => type)
      .filter((type) => replies.includes(type)),
    ['message', 'error', 'message', 'heartbeat']
  );
});

test('a burst of the longest messages does not drop a healthy reader', async () => {
  const { a, b, id } = await startChat(server);
  await b.live.say(id, 'go on');
  const text = 'ش'.repeat(4000);
  const sent = await Promise.all(
    Array.from({ length: 400 }, () => a.live.say(id, text))
  );
  await b.live.next('message', ({ message }) => message.id === sent.at(-1).id);
  await b.live.next('conversation', (f) => f.conversation.unreadCount === 400);
  assert.equal(b.live.all('message').length, 401);
});

test('a repeated clientId is acknowledged again and stores nothing', async () => {
  const { a, b, id } = await startChat(server);
  const repeat = () => a.live.say(id, 'once', { clientId: 'same' });
  const acks = [...(await Promise.all([repeat(), repeat()])), await repeat()];
  assert.equal(new Set(acks.map((message) => message.id)).size, 1);

  await b.live.say(id, 'mine', { clientId: 'same' });
  assert.deepEqual(await textsOf(b, id), ['once', 'mine']);
  assert.equal(b.live.all('message').length, 2);
  assert.equal(notifier.to(b).length, 1);

  const c = await server.signUp();
  const other = await a.ok.post('/conversations', { userId: c.id });
  const reused = await a.live.attempt(other.id, 'x', { clientId: 'same' });
  assert.equal(reused.code, 'client_id_used');
});

test('a retry after a restart gives one message, one push and one unread', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, 'once', { clientId: 'lost' });
  await server.restart();
  assert.equal(await a.live.closed, 1001);

  const live = await connect(server, a);
  await live.say(id, 'once', { clientId: 'lost' });
  assert.deepEqual(await textsOf(b, id), ['once']);
  assert.equal(notifier.to(b).length, 1);
  assert.equal((await inboxOf(b)).unreadTotal, 1);
});

test('text has 1 to 4,000 characters, counted as code points', async () => {
  const { a, b, id } = await startChat(server);
  const longest = '😀'.repeat(3998) + '"\\';
  await a.live.say(id, longest);
  for (const text of ['  \n ', `${longest}x`]) {
    const { code, fields } = await a.live.attempt(id, text);
    assert.deepEqual([code, Object.keys(fields)], ['invalid_input', ['text']]);
  }
  await a.live.say(id, '007');
  assert.deepEqual(await textsOf(b, id), [longest, '007']);
});

test('a reply quotes the start of its message', async () => {
  const { a, b, id } = await startChat(server);
  const question = await a.live.say(id, 'q'.repeat(200));
  const { replyTo } = await b.live.say(id, 'yes', { replyToId: question.id });
  assert.deepEqual(replyTo, {
    id: question.id,
    seq: 1,
    senderId: a.id,
    text: 'q'.repeat(80),
  });
  assert.deepEqual((await historyOf(a, id))[1].replyTo, replyTo);
});

test('the list pages from the latest conversation down', async () => {
  const a = await goOnline(server);
  const ids = [];
  for (let count = 0; count < 3; count++) {
    const other = await server.signUp();
    const { id } = await a.ok.post('/conversations', { userId: other.id });
    server.clock.advance(1);
    await a.live.say(id, 'hi');
    ids.unshift(id);
  }
  const first = await a.ok.get('/conversations?limit=2');
  const rest = await a.ok.get(`/conversations?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ id }) => id),
    ids
  );
  assert.equal(rest.nextCursor, null);
});
