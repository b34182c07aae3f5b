import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useServer } from '../support/useServer.js';
import { addedBy, rosterOf } from './importing.js';
import { moderating } from './moderating.js';

const server = await useServer();
const { admin, student, importAt, list, review, auditedFor } =
  await moderating(server);

test('after a merge, the first spelling imports as the same professor, with the reviews', async () => {
  await importAt(
    'uaeu',
    'Nadia Qorrani,Physics,PHY 101',
    'Nadia F. Qorrani,,PHY 202'
  );
  const [into, from] = await list('professors', 'uaeu');
  const [course] = await list('courses', 'uaeu');
  assert.equal((await review(from, course)).status, 200);

  const merged = await admin.ok.post(`/admin/professors/${from.id}/merge`, {
    intoId: into.id,
  });
  assert.deepEqual(
    [merged.id, merged.aliases, merged.reviewCount],
    [into.id, ['Nadia Qorrani'], 1]
  );
  assert.deepEqual(
    addedBy(await importAt('uaeu', 'Nadia Qorrani,Physics,PHY 101')),
    [0, 0, 0]
  );
  assert.deepEqual(await rosterOf(server, 'uaeu'), [
    'Nadia F. Qorrani (Physics): PHY 101, PHY 202',
  ]);

  const page = await student.ok.get(`/professors/${from.id}`);
  assert.deepEqual([page.id, page.reviews.items.length], [into.id, 1]);
  assert.deepEqual(await auditedFor(from.id), ['professor.merged']);
});

test('merges stay within a university, and opposite merges at once leave one professor', async () => {
  await importAt('hct', 'Omar Veltri,,', 'Omar Veltry,,');
  const [one, other] = await list('professors', 'hct');
  const [elsewhere] = await list('professors', 'uaeu');
  const merge = (from, into) =>
    admin.post(`/admin/professors/${from.id}/merge`, { intoId: into.id });
  assertRefused(await merge(one, one), 400, 'cannot_merge', 'intoId');
  assertRefused(await merge(one, elsewhere), 400, 'cannot_merge', 'intoId');

  const answers = await Promise.all([merge(one, other), merge(other, one)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
  assert.equal((await list('professors', 'hct')).length, 1);
});

test('a merged course passes on its professors, reviews, students and code', async () => {
  await importAt(
    'aud',
    'Huda Al-Tarifi,,MTH 110',
    'Huda Al-Tarifi,,MATH 110',
    'Mira Kestrel,,MATH 110'
  );
  const [from, into] = await list('courses', 'aud');
  const [huda] = await list('professors', 'aud');
  await review(huda, from);
  const enrolled = await server.signUp({
    universityId: 'aud',
    courseIds: [from.id],
  });

  await admin.ok.post(`/admin/courses/${from.id}/merge`, { intoId: into.id });
  assert.deepEqual(
    addedBy(await importAt('aud', 'Mira Kestrel,,MATH 110')),
    [0, 0, 0]
  );
  assert.deepEqual(await rosterOf(server, 'aud'), [
    'Huda Al-Tarifi: MTH 110',
    'Mira Kestrel: MTH 110',
  ]);
  assert.deepEqual((await enrolled.ok.get('/me')).courseIds, [into.id]);
  assert.equal(
    (await student.ok.get(`/professors/${huda.id}`)).courses[0].reviewCount,
    1
  );
});

test('a merge does not lift a lock', async () => {
  await importAt('buid', 'Mira Kestrel,Law,LAW 101', 'Mira Z. Kestrel,Law,');
  const [from, into] = await list('professors', 'buid');
  await admin.ok.put(`/admin/professors/${from.id}/status`, {
    status: 'locked',
  });
  await admin.ok.post(`/admin/professors/${from.id}/merge`, {
    intoId: into.id,
  });
  const [course] = await list('courses', 'buid');
  assertRefused(await review(into, course), 409, 'professor_locked');
});
