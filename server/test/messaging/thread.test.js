import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { HOUR, MINUTE } from '#domain/time.js';
import { createLog } from '#server/support/log.js';
import { useServer } from '../support/useServer.js';
import {
  assertSurvivesFailure,
  befriend,
  recordPushes,
  startChat,
  textsOf,
} from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier, log: createLog('silent') });
const turns = mock.method(server.context, 'lendTurn').mock;

/** A chat on a server whose thread has taken over the commits. */
async function chatOnThread() {
  const { a, b, id } = await startChat(server);
  await befriend(a, b);
  turns.resetCalls();
  while (turns.callCount() === 0) {
    a.live.send({ type: 'read', conversationId: id });
    await sleep(20);
  }
  return { a, b, id };
}

test('the thread stores, quotes and pushes by the server’s clock', async () => {
  const { a, b, id } = await chatOnThread();
  server.clock.advance(HOUR);
  const first = await a.live.say(id, 'Room 204');
  const reply = await b.live.say(id, 'Thanks', { replyToId: first.id });

  assert.ok(Date.parse(first.createdAt) > Date.now() + HOUR - MINUTE);
  assert.equal(reply.replyTo.text, 'Room 204');
  assert.deepEqual(
    notifier
      .to(b)
      .slice(1)
      .map(({ title, body }) => [title, body]),
    [['Amal Karam', 'Room 204']]
  );
});

test('it sees a change at once, and its refusal keeps its code', async () => {
  const { a, b, id } = await chatOnThread();
  await a.live.say(id, 'one');
  await b.ok.put(`/blocks/${a.id}`);
  assert.equal((await a.live.attempt(id, 'two')).code, 'cannot_message');
});

test('its messages and the main thread’s writes take turns, and none is lost', async () => {
  const { a, b, id } = await chatOnThread();
  const texts = Array.from({ length: 40 }, (_, index) => `n${index}`);
  const mutes = texts.map(() => b.ok.put(`/conversations/${id}/mute`));
  for (const text of texts) await a.live.say(id, text);
  await Promise.all(mutes);

  const { muted, unreadCount } = await b.ok.get(`/conversations/${id}`);
  assert.deepEqual([muted, unreadCount], [true, texts.length]);
  assert.deepEqual(await textsOf(b, id), texts);
});

test('a database failure in it gives an error frame, and the retry is stored', async () => {
  await assertSurvivesFailure(server, await chatOnThread());
});

test('if it dies during a commit, chat goes on and another takes over', async (t) => {
  const { a, b, id } = await chatOnThread();
  await a.live.say(id, 'one');
  const posts = t.mock.method(Worker.prototype, 'postMessage');
  posts.mock.mockImplementationOnce(async function () {
    await this.terminate();
  });

  const failure = await a.live.attempt(id, 'two', { clientId: 'c2' });
  assert.equal(failure.code, 'server_error');
  await a.live.say(id, 'two', { clientId: 'c2' });
  server.clock.advance(MINUTE);
  await chatOnThread();
  await a.live.say(id, 'three');
  assert.deepEqual(await textsOf(b, id), ['one', 'two', 'three']);
});
