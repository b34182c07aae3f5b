import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend, startChat } from '../messaging/support.js';
import { assertRefused, signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import { search } from './support.js';

const server = await useServer();
const admin = await server.signUpAdmin();
const reason = 'Harassment';

const reportsOf = async ({ id }) =>
  (await readAll(admin, '/admin/user-reports', 2)).filter(
    ({ user }) => user.id === id
  );

test('a reported message is copied alone, survives deletion, and goes with the ruling', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, 'something private');
  const message = await a.live.say(id, 'something nasty');
  const path = `/messages/${message.id}/reports`;
  await b.ok.put(`/blocks/${a.id}`);
  await b.ok.post(path, { reason });
  await b.ok.post(path, { reason });
  assertRefused(await a.post(path, { reason }), 400, 'own_account');
  assertRefused(await admin.post(path, { reason }), 404, 'not_found');
  await a.ok.delete(`/messages/${message.id}?for=everyone`);
  assertRefused(await b.post(path, { reason }), 409, 'nothing_to_report');

  const reports = await reportsOf(a);
  assert.deepEqual(
    reports.map((one) => one.messageText),
    ['something nasty']
  );
  assert.doesNotMatch(JSON.stringify(reports), new RegExp(`private|${b.id}`));
  await admin.ok.delete(`/admin/user-reports/${reports[0].id}`);
  const kept = await server.context.db
    .selectFrom('userReports')
    .selectAll()
    .execute();
  assert.deepEqual(kept, []);
  await Promise.all([a.live.close(), b.live.close()]);
});

test('suspending closes the reports and hides the account until it is restored', async () => {
  const user = await server.signUp({ displayName: 'Nabil Quarrender' });
  const [friend, other] = await signUpMany(server, 2);
  await befriend(user, friend);
  for (const reporter of [friend, other])
    await reporter.ok.post(`/users/${user.id}/reports`, { reason });
  assert.deepEqual(
    (await reportsOf(user)).map((one) => one.openReports),
    [2, 2]
  );
  const traces = async () => [
    idsOf(await search(other, 'quarrender')),
    idsOf(await friend.ok.get('/connections')),
    idsOf(await admin.ok.get('/admin/suspensions')),
  ];

  await admin.ok.put(`/admin/suspensions/${user.id}`);
  assert.deepEqual(await reportsOf(user), []);
  assert.deepEqual(await traces(), [[], [], [user.id]]);
  assertRefused(await user.get('/connections'), 403, 'account_suspended');

  await admin.ok.delete(`/admin/suspensions/${user.id}`);
  assert.deepEqual(await traces(), [[user.id], [user.id], []]);
  const log = await server.context.db
    .selectFrom('auditLog')
    .select('action')
    .where('targetId', '=', user.id)
    .orderBy('action')
    .execute();
  assert.deepEqual(log, [
    { action: 'user.restore' },
    { action: 'user.suspend' },
  ]);
});

test('only moderators rule, and none of them can be suspended', async () => {
  const student = await server.signUp();
  assertRefused(await student.get('/admin/user-reports'), 403, 'admins_only');
  const path = `/admin/suspensions/${admin.id}`;
  assertRefused(await student.put(path), 403, 'admins_only');
  assertRefused(await admin.put(path), 409, 'moderator_not_suspendable');
});

test('a report needs a reason, and a user has twenty a day', async () => {
  const [a, b] = await signUpMany(server, 2);
  const path = `/users/${b.id}/reports`;
  assertRefused(
    await a.post(path, { reason: ' ' }),
    400,
    'invalid_input',
    'reason'
  );
  for (let count = 0; count < 20; count++) await a.ok.post(path, { reason });
  assertRefused(await a.post(path, { reason }), 429, 'rate_limited');
});
