import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { MINUTE, SECOND } from '#domain/time.js';
import { toSaved } from '../../../lib/messaging/cache.js';
import { reconnectDelay } from '../../../lib/messaging/connection.js';
import { useServer } from '../support/useServer.js';
import { createDevice, until } from './device.js';
import { befriend, inboxOf, recordPushes, textsOf } from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier });
const devices = [];
afterEach(() => devices.splice(0).forEach(({ chat }) => chat.stop()));

const textsOn = (device, id) =>
  device.rows(id).map(({ message }) => message.text);
const settled = () => until(() => devices.every((each) => each.isSettled()));

async function twoPhones(optionsOfB) {
  const users = await Promise.all([server.signUp(), server.signUp()]);
  await befriend(...users);
  const a = createDevice(server, users[0]);
  const b = createDevice(server, users[1], optionsOfB);
  devices.push(a, b);
  const { id } = await a.chat.openWith(b.user.id);
  await settled();
  return { a, b, id };
}

test('a lost acknowledgement and a restart leave one message, one push and no retry mark', async () => {
  const { a, b, id } = await twoPhones();
  a.deafen();
  a.chat.send(id, 'once');
  await until(() => b.state().unreadTotal === 1);
  await server.restart();
  await settled();

  assert.deepEqual(
    a.rows(id).map(({ message, status }) => [message.text, status]),
    [['once', 'sent']]
  );
  assert.deepEqual(await textsOf(b.user, id), ['once']);
  const pushes = notifier.to(b.user).filter(({ body }) => body === 'once');
  assert.equal(pushes.length, 1);
  assert.equal((await inboxOf(b.user)).unreadTotal, 1);
});

test('queued messages keep their order through a failed try and a relaunch', async () => {
  const { a, b, id } = await twoPhones();
  const texts = ['one', 'two', 'three'];
  a.cut();
  texts.forEach((text) => a.chat.send(id, text));
  a.setOnline(false);
  a.relaunch();
  assert.deepEqual(
    a.rows(id).map(({ status }) => status),
    ['stuck', 'stuck', 'stuck']
  );

  a.setOnline(true);
  await until(() => b.messages(id).length === 3 && a.isSettled());
  assert.deepEqual([textsOn(a, id), textsOn(b, id)], [texts, texts]);
});

test('with a slow clock an answer is below its question, pending and confirmed', async () => {
  const { a, b, id } = await twoPhones({ skew: -5 * MINUTE });
  a.chat.send(id, 'question');
  await until(() => b.messages(id).length === 1);
  b.chat.send(id, 'answer');
  assert.deepEqual(textsOn(b, id), ['question', 'answer']);
  await settled();
  assert.deepEqual(textsOn(b, id), ['question', 'answer']);
});

test('120 messages sent while offline arrive once each, in order', async () => {
  const { a, b, id } = await twoPhones();
  const texts = Array.from({ length: 120 }, (_, index) => `n${index}`);
  b.setOnline(false);
  texts.forEach((text) => a.chat.send(id, text));
  await until(a.isSettled);
  b.setOnline(true);
  await settled();
  assert.deepEqual(textsOn(b, id), texts);
  assert.equal(b.state().unreadTotal, 120);
});

test('a deletion made while offline takes the text from thread, preview and disk', async () => {
  const { a, b, id } = await twoPhones();
  const disk = () => JSON.stringify(b.stores.saved.getState());
  a.chat.send(id, 'regret');
  await until(() => disk().includes('regret') && a.isSettled());
  b.setOnline(false);
  b.relaunch();
  assert.deepEqual(textsOn(b, id), ['regret']);

  await a.chat.deleteMessage(a.messages(id)[0].id, 'everyone');
  b.setOnline(true);
  await settled();
  assert.equal(b.messages(id)[0].deletedForAll, true);
  assert.equal(b.state().conversations[id].lastMessage.deletedForAll, true);
  await until(() => !disk().includes('regret'));
});

test('an open conversation is read in the foreground only', async () => {
  const { a, b, id } = await twoPhones();
  b.chat.open(id);
  await b.chat.loadThread(id);
  b.chat.setForeground(false);
  a.chat.send(id, 'later');
  await until(() => b.state().unreadTotal === 1);
  assert.equal((await inboxOf(b.user)).unreadTotal, 1);

  b.chat.setForeground(true);
  await until(() => b.state().unreadTotal === 0);
});

test('what was read offline is marked on reconnecting, and nothing newer', async () => {
  const { a, b, id } = await twoPhones();
  a.chat.send(id, 'seen');
  await until(() => b.state().unreadTotal === 1);
  await b.chat.loadThread(id);
  b.setOnline(false);
  b.chat.open(id);
  b.chat.close(id);
  a.chat.send(id, 'unseen');
  await until(a.isSettled);

  b.setOnline(true);
  await until(() => a.state().conversations[id].partnerReadSeq === 1);
  assert.equal((await inboxOf(b.user)).unreadTotal, 1);
});

test('a refused message waits for the user, and holds up no other', async () => {
  const { a, b, id } = await twoPhones();
  const other = await a.chat.openWith((await server.signUp()).id);
  await b.user.ok.put(`/blocks/${a.user.id}`);
  a.chat.send(id, 'refused');
  a.chat.send(other.id, 'fine');
  await settled();
  const [{ clientId, refusal }, ...rest] = a.outbox();
  assert.deepEqual([refusal.code, rest], ['cannot_message', []]);

  await b.user.ok.delete(`/blocks/${a.user.id}`);
  a.chat.retry(clientId);
  await settled();
  assert.deepEqual(await textsOf(b.user, id), ['refused']);
});

test('reconnects back off to thirty seconds, with jitter', () => {
  const longest = [0, 1, 2, 5, 5000].map((count) => reconnectDelay(count, 1));
  assert.deepEqual(
    longest.map((delay) => delay / SECOND),
    [1, 2, 4, 30, 30]
  );
  assert.equal(reconnectDelay(2, 0), SECOND);
});

test('the longest chats still fit one storage entry, with the newest kept', () => {
  const messages = Array(300).fill({ text: 'ش'.repeat(4000) });
  const ids = Array.from({ length: 400 }, (_, index) => `c${index}`);
  const recordOf = (make) =>
    Object.fromEntries(ids.map((id, index) => [id, make(index)]));
  const state = {
    presence: {},
    threads: recordOf(() => ({ messages, hasOlder: false })),
    conversations: recordOf((index) => ({
      lastMessage: messages[0],
      lastMessageAt: new Date(index + 1).toISOString(),
    })),
  };
  const saved = toSaved(state, ['c0']);
  assert.ok(Buffer.byteLength(JSON.stringify(saved)) < 2_000_000);
  assert.ok(saved.threads.c399.hasOlder && saved.conversations.c0);
});
