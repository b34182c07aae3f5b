import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '#domain/time.js';
import { newId } from '#server/support/ids.js';
import { runCli } from '../support/cli.js';
import { assertRefused } from '../support/client.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { BILLING: 'local' } });
const unset = await useServer();
const withStore = await useServer({
  receiptVerifier: {
    verify: async ({ token }) =>
      token === 'paid'
        ? {
            store: 'play',
            id: 'order-1',
            tier: 'max',
            expiresAt: Date.parse('2100-01-01'),
          }
        : null,
  },
});
server.clock.freeze();

const buy = (student, tier, id = newId()) =>
  student.post('/billing/verify', { receipt: { store: 'local', tier, id } });
const tierOf = async (student) => (await student.ok.get('/me')).tier;

test('a local receipt is refused under default settings', async () => {
  const student = await unset.signUp();
  assertRefused(await buy(student, 'max'), 403, 'purchases_unavailable');
  assertRefused(
    await student.post('/billing/restore'),
    403,
    'purchases_unavailable'
  );
  assert.equal(await tierOf(student), 'free');
});

test('a purchase lasts 30 days, and replaying it extends nothing', async () => {
  const student = await server.signUp();
  const { body } = await buy(student, 'pro', 'once');
  assert.deepEqual(
    [body.tier, body.tierExpiresAt],
    ['pro', toIso(server.clock.now() + 30 * DAY)]
  );

  server.clock.advance(29 * DAY);
  const replayed = (await buy(student, 'max', 'once')).body;
  assert.deepEqual(
    [replayed.tier, replayed.tierExpiresAt],
    ['pro', body.tierExpiresAt]
  );

  server.clock.advance(DAY);
  assert.equal((await buy(student, 'pro', 'once')).body.tier, 'free');
  assert.equal((await student.ok.post('/billing/restore')).tier, 'free');
  assert.equal((await buy(student, 'pro')).body.tier, 'pro');
});

test('a receipt sent by several accounts at once belongs to one', async () => {
  const students = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const answers = await Promise.all(
    students.map((student) => buy(student, 'pro', 'shared'))
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.deepEqual((await Promise.all(students.map(tierOf))).sort(), [
    'free',
    'free',
    'pro',
  ]);
});

test('Pro never lowers Max, and can be restored when Max ends', async () => {
  const student = await server.signUp();
  await buy(student, 'max');
  server.clock.advance(10 * DAY);
  assert.equal((await buy(student, 'pro')).body.tier, 'max');
  server.clock.advance(25 * DAY);
  assert.equal((await student.ok.post('/billing/restore')).tier, 'pro');
  assert.equal((await student.ok.get('/me/export')).data.purchases.length, 2);
});

test('a malformed receipt changes nothing', async () => {
  const student = await server.signUp();
  for (const receipt of [
    { store: 'local', tier: 'free', id: 'a' },
    { store: 'local', tier: 'pro' },
    { store: 'local', tier: 'pro', id: '\0' },
    { store: 'other', tier: 'pro', id: 'a' },
  ]) {
    assertRefused(
      await student.post('/billing/verify', { receipt }),
      422,
      'receipt_refused'
    );
  }
  assertRefused(
    await student.post('/billing/verify', {}),
    400,
    'invalid_input',
    'receipt'
  );
  assert.equal(await tierOf(student), 'free');
});

test('a verifier that is passed in decides the tier and its expiry', async () => {
  const student = await withStore.signUp();
  assertRefused(await buy(student, 'max'), 422, 'receipt_refused');
  const user = await student.ok.post('/billing/verify', {
    receipt: { store: 'play', token: 'paid' },
  });
  assert.deepEqual(
    [user.tier, user.tierExpiresAt],
    ['max', '2100-01-01T00:00:00.000Z']
  );
});

test('upr grant sets and ends a tier while the server runs', async () => {
  const student = await unset.signUp();
  const grant = (...args) => runCli(['grant', ...args], unset.env);

  assert.match(
    (await grant(student.email, 'max', '--days', '2')).stdout,
    /max tier until/
  );
  assert.equal(await tierOf(student), 'max');
  assert.equal((await grant(student.email, 'gold')).code, 1);
  assert.match(
    (await grant('nobody@example.test', 'pro')).stderr,
    /No account/
  );
  await grant(student.email, 'free');
  assert.equal(await tierOf(student), 'free');
});
