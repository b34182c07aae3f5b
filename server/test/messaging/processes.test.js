import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { messageIdOf } from '#server/features/messaging/rules/sending.js';
import { runCli, spawnServer } from '../support/cli.js';
import { connect } from '../support/socket.js';
import { createStorage, queryPostgres } from '../support/storage.js';
import { historyOf, inboxOf, startChat, textsOf } from './support.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL';

describe('two processes on one PostgreSQL', { skip }, () => {
  let storage, first, second;
  const start = () => spawnServer({ ...storage.env, RATE_LIMITS: 'off' });
  const query = (statement) =>
    queryPostgres(storage.env.DATABASE_URL, statement);
  const textsIn = (live) =>
    live.all('message').map(({ message }) => message.text);

  before(async () => {
    storage = await createStorage();
    [first, second] = await Promise.all([start(), start()]);
  });

  after(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await storage.remove();
  });

  test('messages, counts, receipts, deletions and presence cross', async () => {
    const { a, b, id } = await startChat(first, second);
    const longest = 'ش'.repeat(4000);
    const sent = await a.live.say(id, longest);
    assert.equal((await b.live.next('message')).message.text, longest);
    assert.equal((await b.live.next('unread')).total, 1);

    b.live.send({ type: 'read', conversationId: id });
    await a.live.next('conversation', (f) => f.conversation.partnerReadSeq > 0);
    await a.ok.delete(`/messages/${sent.id}?for=everyone`);
    assert.equal((await b.live.next('message_deleted')).messageId, sent.id);
    await a.live.roundTrip();
    assert.equal((await b.live.next('presence')).userId, a.id);
  });

  test('both writing at once get one order and exact counts', async () => {
    const { a, b, id } = await startChat(first, second);
    const texts = Array.from({ length: 100 }, (_, index) => `n${index}`);
    await Promise.all(
      [a, b].map(async ({ live }) => {
        for (const text of texts) await live.say(id, text);
      })
    );
    const history = await historyOf(a, id);
    assert.ok(history.every(({ seq }, index) => seq === index + 1));
    for (const user of [a, b]) {
      const own = history.filter(({ senderId }) => senderId === user.id);
      assert.deepEqual(
        own.map(({ text }) => text),
        texts
      );
      await user.live.next('unread', ({ total }) => total === 100);
      assert.equal((await inboxOf(user)).unreadTotal, 100);
    }
  });

  test('viewing on one process stops the other’s pushes', async () => {
    const { a, b, id } = await startChat(first, second);
    // Typing follows viewing over the bus, so its arrival shows that both have.
    async function view(conversationId) {
      b.live.send({ type: 'viewing', conversationId });
      b.live.send({ type: 'typing', conversationId: id });
      await a.live.next('typing');
    }
    await view(id);
    await a.live.say(id, 'viewed');
    await view(null);
    await a.live.say(id, 'pushed');
    assert.equal((await b.live.next('notification')).body, 'pushed');
  });

  test('signing out and a suspension close a socket on the other', async () => {
    const { a, b } = await startChat(first, second);
    const elsewhere = await connect(second, a);
    await a.ok.post('/auth/signout');
    assert.equal(await elsewhere.closed, 4401);

    const admin = await first.signUp();
    await runCli(['admin', admin.email], storage.env);
    await admin.ok.put(`/admin/suspensions/${b.id}`);
    assert.equal(await b.live.closed, 4401);
  });

  test('a process that loses its listener catches its clients up', async () => {
    const { a, b, id } = await startChat(first, second);
    await a.live.say(id, 'before');
    await b.live.next('message');
    await query(`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'upr-listener' and datname = current_database()`);
    await a.live.say(id, 'during');

    await b.live.next('resync');
    await b.live.next('unread', ({ total }) => total === 2);
    await a.live.next('resync');
    await a.live.say(id, 'after');
    await b.live.next('message', ({ message }) => message.text === 'after');
    await b.live.next('unread', ({ total }) => total === 3);
    assert.deepEqual(textsIn(b.live), ['before', 'during', 'after']);
  });

  test('a retry delivers a message that was stored but never announced', async () => {
    const { a, b, id } = await startChat(first, second);
    // Only a socket that is older than the message can have missed it.
    await sleep(5);
    await query(`insert into messages (id, "conversationId", seq, "senderId", "clientId", text, "createdAt")
      values ('${messageIdOf(a.id, 'c1')}', '${id}', 1, '${a.id}', 'c1', 'orphan', ${Date.now()});
      update members set "lastSeq" = 1 where "conversationId" = '${id}'`);

    await a.live.say(id, 'orphan', { clientId: 'c1' });
    await a.live.say(id, 'orphan', { clientId: 'c1' });
    await a.live.say(id, 'next');
    await b.live.next('message', ({ message }) => message.text === 'next');
    assert.deepEqual(textsIn(b.live), ['orphan', 'next']);
  });

  test('when one is killed mid-chat, retries on the other lose and double nothing', async () => {
    const { a, b, id } = await startChat(first, second);
    const texts = Array.from({ length: 2000 }, (_, index) => `n${index}`);
    const sayAll = (live) =>
      texts.forEach((text) =>
        live.send({ type: 'send', conversationId: id, text, clientId: text })
      );
    sayAll(a.live);
    await a.live.next('message');
    await first.stop('SIGKILL');

    const moved = await connect(second, a);
    sayAll(moved);
    await moved.say(id, 'end');
    await b.live.next('message', ({ message }) => message.text === 'end');
    assert.deepEqual(textsIn(b.live), [...texts, 'end']);
    assert.deepEqual(await textsOf(b, id), [...texts, 'end']);
    assert.equal((await inboxOf(b)).unreadTotal, 2001);
  });

  test('SIGTERM says goodbye to each socket and exits cleanly', async () => {
    first = await start();
    const { a } = await startChat(first, second);
    const { code } = await first.stop();
    assert.deepEqual([code, await a.live.closed], [0, 1001]);
  });
});
