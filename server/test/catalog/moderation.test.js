import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useServer } from '../support/useServer.js';
import { addedBy, rosterOf, skipsOf } from './importing.js';
import { moderating } from './moderating.js';

const server = await useServer();
const { admin, student, importAt, list, review, auditedFor } =
  await moderating(server);

test('an import undoes none of a moderator’s edits', async () => {
  const rows = ['Lina Hadar,Physics,PHY 101', 'Tariq Benmoor,Law,LAW 101'];
  await importAt('aus', ...rows);
  const [lina, tariq] = await list('professors', 'aus');
  const [law, physics] = await list('courses', 'aus');
  await admin.ok.patch(`/admin/professors/${lina.id}`, {
    name: 'Lina Haddar',
    department: 'Astronomy',
  });
  await admin.ok.patch(`/admin/professors/${tariq.id}`, { department: '' });
  await admin.ok.delete(`/admin/professors/${tariq.id}/courses/${law.id}`);
  await admin.ok.patch(`/admin/courses/${physics.id}`, { code: 'AST 101' });

  assert.deepEqual(addedBy(await importAt('aus', ...rows)), [0, 0, 0]);
  assert.deepEqual(await rosterOf(server, 'aus'), [
    'Lina Haddar (Astronomy): AST 101',
    'Tariq Benmoor',
  ]);
  assert.equal(
    (await student.ok.get('/search?q=lina+haddar')).items[0].name,
    'Lina Haddar'
  );

  const linked = await admin.ok.put(
    `/admin/professors/${tariq.id}/courses/${law.id}`
  );
  assert.deepEqual(
    linked.courses.map(({ code }) => code),
    ['LAW 101']
  );
  assert.deepEqual(await auditedFor(tariq.id), [
    'professor.edited',
    'professor.linked',
    'professor.unlinked',
  ]);
});

test('a course takes back an old code, but never another’s', async () => {
  const [astronomy, law] = await list('courses', 'aus');
  assertRefused(
    await admin.patch(`/admin/courses/${law.id}`, { code: 'phy101' }),
    409,
    'code_taken',
    'code'
  );
  const edited = await admin.ok.patch(`/admin/courses/${astronomy.id}`, {
    code: 'PHY 101',
  });
  assert.deepEqual([edited.id, edited.aliases], [astronomy.id, ['AST 101']]);
});

test('a locked page takes no review, and a withdrawn one stays away until reopened', async () => {
  await importAt('aue', 'Salem Darwani,Law,LAW 101');
  const [salem] = await list('professors', 'aue');
  const [course] = await list('courses', 'aue');
  const setStatus = (status) =>
    admin.ok.put(`/admin/professors/${salem.id}/status`, { status });

  await setStatus('locked');
  assert.equal((await student.get(`/professors/${salem.id}`)).status, 200);
  assertRefused(await review(salem, course), 409, 'professor_locked');

  await setStatus('withdrawn');
  assertRefused(await student.get(`/professors/${salem.id}`), 404, 'not_found');
  assert.deepEqual((await student.ok.get('/search?q=salem+darwani')).items, []);
  const report = await importAt(
    'aue',
    'Salem Darwani,Law,',
    'Salem Darwani,History,'
  );
  assert.deepEqual(skipsOf(report), [
    [2, 'withdrawn'],
    [3, 'withdrawn'],
  ]);
  assertRefused(
    await student.post('/professors', {
      name: 'Salem Darwani',
      universityId: 'aue',
      department: 'Art',
      namesake: true,
    }),
    409,
    'professor_withdrawn'
  );
  assert.deepEqual(await list('professors', 'aue'), []);
  assert.equal(
    (await admin.ok.get('/admin/professors/restricted')).items[0].id,
    salem.id
  );

  await setStatus('active');
  assert.equal((await review(salem, course)).status, 200);
  assert.deepEqual(await auditedFor(salem.id), [
    'professor.locked',
    'professor.reopened',
    'professor.withdrawn',
  ]);
});

test('a renamed university keeps its old name, also after a restart', async () => {
  const oasis = {
    id: 'oasis',
    name: 'Oasis College',
    emirate: 'Dubai',
    city: 'Hatta',
  };
  assert.equal((await admin.post('/admin/universities', oasis)).status, 201);
  assertRefused(
    await admin.post('/admin/universities', oasis),
    409,
    'slug_taken',
    'id'
  );

  await admin.ok.patch('/admin/universities/didi', {
    name: 'Dubai Design University',
  });
  await server.restart();
  const { name, aliases } = await admin.ok.get('/admin/universities/didi');
  assert.deepEqual(
    [name, aliases],
    [
      'Dubai Design University',
      ['DIDI', 'Dubai Institute of Design and Innovation'],
    ]
  );
});

test('coverage lists every university, emptiest first', async () => {
  const first = await admin.ok.get('/admin/coverage?limit=100');
  const rest = await admin.ok.get(
    `/admin/coverage?limit=100&cursor=${first.nextCursor}`
  );
  const counts = [...first.items, ...rest.items].map(
    ({ professorCount }) => professorCount
  );
  assert.deepEqual(counts, [...Array(107).fill(0), 1, 2]);
  assert.deepEqual(first.totals, {
    universities: 109,
    covered: 2,
    professors: 3,
    courses: 3,
  });
});
