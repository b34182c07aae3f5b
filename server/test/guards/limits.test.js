import assert from 'node:assert/strict';
import { test } from 'node:test';
import pLimit from 'p-limit';
import { MINUTE } from '#domain/time.js';
import { spawnServer } from '../support/cli.js';
import {
  assertRefused,
  createClient,
  PASSWORD,
  signUpMany,
} from '../support/client.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL';

async function statusesOf(count, request) {
  const limit = pLimit(16);
  const answers = await Promise.all(
    Array.from({ length: count }, (_, index) => limit(request, index))
  );
  return new Set(answers.map(({ status }) => status));
}

test('500 sign-ins from one address within a minute all succeed', async () => {
  server.clock.freeze();
  const students = await signUpMany(server, 50);
  const signIn = (index) =>
    server.guest.post('/auth/signin', {
      email: students[index % 50].email,
      password: PASSWORD,
    });
  assert.deepEqual(await statusesOf(500, signIn), new Set([200]));
});

test('one account that floods is paused, and its neighbour is not', async () => {
  server.clock.freeze();
  const [flooder, neighbour] = [await server.signUp(), await server.signUp()];
  assert.deepEqual(
    await statusesOf(2999, () => flooder.get('/ai/allowance')),
    new Set([200])
  );
  assertRefused(await flooder.get('/me'), 429, 'rate_limited');
  await neighbour.ok.get('/me');

  server.clock.advance(MINUTE);
  await flooder.ok.get('/me');
});

test('refused requests count towards the limits', async () => {
  server.clock.freeze();
  const remaining = ({ headers }) =>
    Number(headers.get('x-ratelimit-remaining'));
  const stranger = createClient(server, 'no-such-token');
  const student = await server.signUp();

  for (const [client, status] of [
    [stranger, 401],
    [student, 403],
  ]) {
    const first = await client.get('/admin/coverage');
    const second = await client.get('/admin/coverage');
    assert.equal(second.status, status);
    assert.equal(remaining(second), remaining(first) - 1);
  }
});

test('two processes share the limits', { skip }, async (t) => {
  // This server's minute then lasts however long the flood takes.
  server.clock.freeze();
  const other = await spawnServer(server.env);
  t.after(() => other.stop());
  const processes = [other, server];
  const { email, token } = await processes[0].signUp();

  for (let guess = 0; guess < 10; guess++)
    await processes[guess % 2].guest.post('/auth/signin', {
      email,
      password: 'wrong',
    });
  assertRefused(
    await processes[1].guest.post('/auth/signin', {
      email,
      password: PASSWORD,
    }),
    429,
    'too_many_attempts'
  );

  const clients = processes.map((process) => createClient(process, token));
  assert.ok(
    (
      await statusesOf(3600, (index) => clients[index % 2].get('/ai/allowance'))
    ).has(429)
  );
});

test('answers of the API are never cached or run as a page', async () => {
  const { headers } = await server.guest.get('/me');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('content-security-policy'), /default-src 'none'/);
});
