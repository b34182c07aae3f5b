import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend, recordPushes } from '../messaging/support.js';
import { addCourse } from '../support/catalog.js';
import { assertRefused, signUpMany } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { connect } from '../support/socket.js';
import { useServer } from '../support/useServer.js';
import { search } from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier });

test('after a block neither finds the other anywhere, until it is undone', async () => {
  const course = await addCourse(server);
  const [a, b] = await signUpMany(server, 2, {
    displayName: 'Thurayya Qanbouri',
    findable: true,
    courseIds: [course.id],
  });
  const sightings = async (viewer, other) =>
    [
      await search(viewer, 'qanbouri'),
      await search(viewer, 'zayed university'),
      await viewer.ok.get('/connections/suggestions'),
      await viewer.ok.get(`/courses/${course.id}/classmates`),
    ].filter((list) => idsOf(list).includes(other.id)).length;

  await befriend(a, b);
  await a.ok.put(`/blocks/${b.id}`);
  assert.deepEqual([await sightings(a, b), await sightings(b, a)], [0, 0]);
  assert.deepEqual(idsOf(await b.ok.get('/connections')), []);
  assert.deepEqual(idsOf(await a.ok.get('/blocks')), [b.id]);
  assert.equal((await a.ok.get(`/users/${b.id}`)).blocked, true);
  assertRefused(await a.put(`/connections/${b.id}`), 403, 'unblock_first');

  await a.ok.delete(`/blocks/${b.id}`);
  assert.deepEqual([await sightings(a, b), await sightings(b, a)], [4, 4]);
});

test('to the blocked user, every answer is that of a suspended account', async () => {
  const [blocked, blocker, suspended] = await signUpMany(server, 3);
  const admin = await server.signUpAdmin();
  await admin.ok.put(`/admin/suspensions/${suspended.id}`);
  const live = await connect(server, blocked);
  await blocker.ok.put(`/blocks/${blocked.id}`);
  await live.roundTrip();
  assert.deepEqual(
    [live.all('connection_changed'), notifier.to(blocked)],
    [[], []]
  );
  await live.close();

  for (const [method, path, body] of [
    ['GET', '/users/ID'],
    ['PUT', '/connections/ID'],
    ['DELETE', '/connections/ID'],
    ['POST', '/users/ID/reports', { reason: 'Rude' }],
    ['PUT', '/blocks/ID'],
    ['PUT', '/connections/ID'],
    ['DELETE', '/blocks/ID'],
  ]) {
    const answerFor = async ({ id }) => {
      const answer = await blocked.request(
        method,
        path.replace('ID', id),
        body
      );
      return [answer.status, answer.body];
    };
    assert.deepEqual(
      await answerFor(blocker),
      await answerFor(suspended),
      path
    );
  }
  assertRefused(await blocked.get(`/users/${blocker.id}`), 404, 'not_found');
});

test('to a connection’s open app, a block is an ordinary removal', async () => {
  const [a, b] = await signUpMany(server, 2);
  await befriend(a, b);
  const live = await connect(server, b);
  await a.ok.put(`/blocks/${b.id}`);
  assert.deepEqual(await live.next('connection_changed'), {
    type: 'connection_changed',
    otherId: a.id,
    state: 'none',
  });
});

test('a request that races a block never outlives it', async () => {
  const [a, ...others] = await signUpMany(server, 9);
  await Promise.all(
    others.flatMap((b) => [
      b.put(`/connections/${a.id}`),
      a.ok.put(`/blocks/${b.id}`),
    ])
  );
  assert.equal((await a.ok.get('/connections/counts')).incoming, 0);
});
