import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend, recordPushes } from '../messaging/support.js';
import { assertRefused, PASSWORD, signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { connect } from '../support/socket.js';
import { useServer } from '../support/useServer.js';

const notifier = recordPushes();
const server = await useServer({ notifier });

const ask = (from, to) => from.ok.put(`/connections/${to.id}`);
const stateOf = async (viewer, other) =>
  (await viewer.ok.get(`/users/${other.id}`)).state;
const countsOf = (user) => user.ok.get('/connections/counts');

test('a request is accepted by asking back, and each step pushes once', async () => {
  const [a, b] = await signUpMany(server, 2);
  assert.deepEqual(await ask(a, b), { state: 'requested' });
  assert.deepEqual(await ask(a, b), { state: 'requested' });
  assert.equal(await stateOf(b, a), 'incoming');
  assert.deepEqual(idsOf(await b.ok.get('/connections?state=incoming')), [
    a.id,
  ]);
  assert.deepEqual(idsOf(await a.ok.get('/connections?state=requested')), [
    b.id,
  ]);

  assert.deepEqual(await ask(b, a), { state: 'connected' });
  assert.deepEqual(await ask(a, b), { state: 'connected' });
  assert.deepEqual(await countsOf(a), {
    connected: 1,
    incoming: 0,
    requested: 0,
  });
  assert.deepEqual([notifier.to(a).length, notifier.to(b).length], [1, 1]);
});

test('withdrawing, declining and removing clear both sides', async () => {
  const [a, b] = await signUpMany(server, 2);
  for (const [begin, ender, other] of [
    [ask, a, b],
    [ask, b, a],
    [befriend, b, a],
  ]) {
    await begin(a, b);
    await ender.ok.delete(`/connections/${other.id}`);
    assert.deepEqual(
      [await stateOf(a, b), await stateOf(b, a)],
      ['none', 'none']
    );
  }
});

test('two who ask at the same moment get one connection', async () => {
  const [a, ...others] = await signUpMany(server, 6);
  for (const b of others) {
    const answers = await Promise.all([ask(a, b), ask(b, a)]);
    assert.deepEqual(answers.map(({ state }) => state).sort(), [
      'connected',
      'requested',
    ]);
    assert.deepEqual(idsOf(await b.ok.get('/connections')), [a.id]);
  }
  const listed = idsOf(await readAll(a, '/connections?state=connected', 2));
  assert.deepEqual(listed.sort(), others.map(({ id }) => id).sort());
});

test('a request reaches an open app at once', async () => {
  const [a, b] = await signUpMany(server, 2);
  const live = await connect(server, b);
  await ask(a, b);
  assert.deepEqual(await live.next('connection_changed'), {
    type: 'connection_changed',
    otherId: a.id,
    state: 'incoming',
  });
  await a.ok.delete('/me', { password: PASSWORD });
  assert.equal((await live.next('connection_changed')).state, 'none');
  assert.equal((await countsOf(b)).incoming, 0);
  await live.close();
});

test('asking one person over and over is stopped', async () => {
  const [a, b] = await signUpMany(server, 2);
  for (let round = 0; round < 3; round++) {
    await ask(a, b);
    await b.ok.delete(`/connections/${a.id}`);
  }
  assertRefused(await a.put(`/connections/${b.id}`), 429, 'rate_limited');
  assert.deepEqual(await ask(b, a), { state: 'requested' });
  assert.deepEqual(await ask(a, b), { state: 'connected' });
});

test('oneself, nobody and a bad cursor are refused', async () => {
  const a = await server.signUp();
  assertRefused(await a.put(`/connections/${a.id}`), 400, 'own_account');
  assertRefused(await a.put(`/blocks/${a.id}`), 400, 'own_account');
  assertRefused(await a.put('/connections/nobody'), 404, 'not_found');
  assertRefused(
    await a.get('/connections?cursor=x'),
    400,
    'invalid_input',
    'cursor'
  );
});

test('an export holds my connections and blocks, but not who blocked me', async () => {
  const [a, friend, foe, blocker] = await signUpMany(server, 4);
  await befriend(a, friend);
  await a.ok.put(`/blocks/${foe.id}`);
  await blocker.ok.put(`/blocks/${a.id}`);
  const { data } = await a.ok.get('/me/export');
  assert.deepEqual(
    [data.connections[0].id, data.blocks[0].id],
    [friend.id, foe.id]
  );
  assert.ok(!JSON.stringify(data).includes(blocker.id));
});
