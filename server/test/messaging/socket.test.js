import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import * as fc from 'fast-check';
import WebSocket from 'ws';
import { frameSchemas } from '#domain/messaging.js';
import { sendToUser } from '#server/features/messaging/rules/live.js';
import { createLog } from '#server/support/log.js';
import { PASSWORD } from '../support/client.js';
import { connect, socketUrl } from '../support/socket.js';
import { useServer } from '../support/useServer.js';
import {
  assertSurvivesFailure,
  befriend,
  goOnline,
  startChat,
  textsOf,
} from './support.js';

const server = await useServer({ log: createLog('silent') });

test('the token goes in a header or a subprotocol, never in the URL', async () => {
  const { token } = await server.signUp();
  const browser = new WebSocket(socketUrl(server), ['bearer', token]);
  await once(browser, 'open');
  assert.equal(browser.protocol, 'bearer');

  const inUrl = new WebSocket(`${socketUrl(server)}?token=${token}`);
  await assert.rejects(once(inUrl, 'open'), /401/);
  await assert.rejects(connect(server, { token: 'wrong' }), /401/);
});

test('signing out closes that session’s socket alone', async () => {
  const user = await goOnline(server);
  const tablet = await connect(
    server,
    await server.guest.ok.post('/auth/signin', {
      email: user.email,
      password: PASSWORD,
    })
  );
  await user.ok.post('/auth/signout');
  assert.equal(await user.live.closed, 4401);
  await tablet.roundTrip();
});

test('a frame that is no event gets an error, with its clientId', async () => {
  const { live } = await goOnline(server);
  const deep = '['.repeat(20_000) + ']'.repeat(20_000);
  for (const data of ['', '{', 'null', '7', deep, '{"type":"constructor"}']) {
    live.socket.send(data);
    assert.equal((await live.next('error')).code, 'bad_frame');
  }
  live.send({ type: 'shout', clientId: 'c1' });
  assert.equal((await live.next('error')).clientId, 'c1');
});

test('no value in any field of any event is the server’s fault', async () => {
  const { a, b, id } = await startChat(server);
  await befriend(a, b);
  const deep = '{"a":'.repeat(1500) + '1' + '}'.repeat(1500);
  const odd = [
    '',
    '\0',
    'a\0',
    '\ud800',
    'x'.repeat(9000),
    -1,
    0.5,
    2 ** 53 - 1,
  ];
  const json = fc.oneof(
    fc.json(),
    fc.constantFrom(deep, '1e999', ...odd.map((value) => JSON.stringify(value)))
  );
  const valid = { conversationId: id, text: 'fine' };

  for (const [type, { shape }] of Object.entries(frameSchemas)) {
    const field = fc.constantFrom('type', 'clientId', ...Object.keys(shape));
    const changes = fc.array(fc.tuple(field, json), {
      minLength: 1,
      maxLength: 2,
    });
    for (const sample of fc.sample(changes, { seed: 5, numRuns: 100 })) {
      const start = JSON.stringify({ type, ...valid }).slice(0, -1);
      const rest = sample.map(([name, value]) => `"${name}":${value}`);
      a.live.socket.send(`${start},${rest}}`);
    }
  }
  await a.live.say(id, 'still here');

  const codes = new Set(a.live.all('error').map(({ code }) => code));
  assert.deepEqual([...codes].sort(), [
    'bad_frame',
    'invalid_input',
    'not_found',
  ]);
  assert.equal((await textsOf(b, id)).at(-1), 'still here');
});

test('a frame that is too large or not UTF-8 closes only its own socket', async () => {
  const { a, b, id } = await startChat(server);
  const second = await connect(server, a);
  a.live.send({ type: 'send', conversationId: id, text: 'x'.repeat(100_000) });
  second.socket.send(Buffer.from([0xff, 0xfe]), { binary: false });
  assert.deepEqual([await a.live.closed, await second.closed], [1009, 1007]);
  await b.live.say(id, 'unharmed');
});

test('a flood is refused, then closed', async () => {
  const { a, b, id } = await startChat(server);
  const flood = (frames) => {
    while (frames-- > 0) a.live.send({ type: 'heartbeat' });
  };
  flood(1000);
  assert.equal((await a.live.next('error')).code, 'rate_limited');
  flood(5000);
  assert.equal(await a.live.closed, 1008);
  await b.live.say(id, 'unharmed');
});

test('a reader that stalls is dropped', async () => {
  const { id, live } = await goOnline(server);
  live.socket.pause();
  const frame = { type: 'filler', text: 'x'.repeat(4000) };
  let megabytes = 0;
  while (server.context.chat.peers.has(id)) {
    assert.ok(megabytes++ < 64, 'the server keeps buffering');
    for (let count = 0; count < 250; count++) {
      server.context.chat.peers.send(id, JSON.stringify(frame));
    }
    await server.guest.ok.get('/health');
  }
  live.socket.resume();
  assert.equal(await live.closed, 1006);
});

test('a user’s oldest socket closes when they open too many', async () => {
  const user = await goOnline(server);
  const more = await Promise.all(
    Array.from({ length: 20 }, () => connect(server, user))
  );
  assert.equal(await user.live.closed, 1008);
  sendToUser(server.context, user.id, { type: 'hello' });
  await Promise.all(more.map((live) => live.next('hello')));
});

test('a database failure gives an error frame, and the retry is stored once', async () => {
  await assertSurvivesFailure(server, await startChat(server));
});

test('a shutdown acknowledges exactly what it stored', async () => {
  const { a, b, id } = await startChat(server);
  await befriend(a, b);
  for (let count = 0; count < 500; count++) {
    a.live.send({ type: 'send', conversationId: id, text: `n${count}` });
  }
  await a.live.next('message');
  await server.restart();

  assert.equal(await a.live.closed, 1001);
  const acknowledged = a.live.all('message').map(({ message }) => message.text);
  assert.deepEqual(await textsOf(b, id), acknowledged);
});
