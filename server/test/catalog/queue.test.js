import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, UNIVERSITY } from '../support/client.js';
import { readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import { upload } from './importing.js';

const server = await useServer();
server.clock.freeze('2027-03-09T10:17:43Z');
const admin = await server.signUpAdmin();
const student = await server.signUp({ displayName: 'Sara Unknown' });

const queue = async (kind) =>
  (await admin.ok.get(`/admin/catalog/queue?kind=${kind}`)).items;
const add = (name) =>
  student.ok.post('/professors', { name, universityId: 'uaeu' });

test('additions and corrections are queued with no trace of the student', async () => {
  await admin.ok.post('/admin/professors', {
    name: 'Huda Al-Tarifi',
    universityId: 'uaeu',
  });
  const { id } = await add('Hoda Al Tarifi');
  await student.ok.post('/corrections', {
    type: 'professor',
    id,
    text: 'She is in Physics.',
  });

  const [[addition], [correction]] = [
    await queue('addition'),
    await queue('correction'),
  ];
  assert.deepEqual(
    [
      addition.entry.name,
      addition.lookAlikes.map(({ name }) => name),
      addition.day,
    ],
    ['Hoda Al Tarifi', ['Huda Al-Tarifi'], '2027-03-08T20:00:00.000Z']
  );
  assert.deepEqual(
    [correction.entry.id, correction.text],
    [id, 'She is in Physics.']
  );
  for (const table of [
    'catalogQueue',
    'professors',
    'auditLog',
    'limitCounters',
  ]) {
    const rows = await server.context.db
      .selectFrom(table)
      .selectAll()
      .execute();
    assert.ok(!JSON.stringify(rows).includes(student.id), table);
  }
});

test('a merge settles the addition and passes its correction on', async () => {
  const [{ entry, lookAlikes }] = await queue('addition');
  await admin.ok.post(`/admin/professors/${entry.id}/merge`, {
    intoId: lookAlikes[0].id,
  });
  assert.deepEqual(await queue('addition'), []);
  const [correction] = await queue('correction');
  assert.equal(correction.entry.name, 'Huda Al-Tarifi');

  await admin.ok.delete(`/admin/catalog/queue/${correction.id}`);
  assert.deepEqual(await queue('correction'), []);
  assertRefused(
    await admin.delete(`/admin/catalog/queue/${correction.id}`),
    404,
    'not_found'
  );
});

test('an approved addition loses its mark', async () => {
  await student.ok.post('/courses', {
    code: 'ART 101',
    title: 'Drawing',
    universityId: 'uaeu',
  });
  const [{ id, entry }] = await queue('addition');
  assert.equal(entry.name, 'ART 101 Drawing');
  await admin.ok.delete(`/admin/catalog/queue/${id}`);
  assert.equal(
    (await student.ok.get('/courses?universityId=uaeu')).items[0]
      .addedByStudent,
    false
  );
});

test('likely duplicates come once each, until a moderator keeps them apart', async () => {
  const names = [
    'Nadia Qorrani',
    'Nadia F. Qorrani',
    'Mohammed Darwani',
    'Mohamed Darwani',
    'Hassan Benmoor',
    'Hussein Benmoor',
  ];
  await upload(admin.ok, ['professor', ...names].join('\n'), {
    university: 'aus',
  });
  const pairs = async () =>
    (await readAll(admin, '/admin/catalog/duplicates', 1)).map(
      ({ professors }) => professors
    );
  const namesOf = (found) =>
    found.map((pair) => pair.map(({ name }) => name).sort());

  const found = await pairs();
  assert.deepEqual(namesOf(found), [
    ['Mohamed Darwani', 'Mohammed Darwani'],
    ['Nadia F. Qorrani', 'Nadia Qorrani'],
  ]);
  const [one, other] = found[0];
  await admin.ok.put(`/admin/professors/${other.id}/distinct/${one.id}`);
  assert.deepEqual(namesOf(await pairs()), [
    ['Nadia F. Qorrani', 'Nadia Qorrani'],
  ]);
});

test('a correction needs an entry and some words', async () => {
  const correction = {
    type: 'university',
    id: 'uaeu',
    text: 'The city is wrong.',
  };
  assertRefused(
    await student.post('/corrections', { ...correction, text: ' ' }),
    400,
    'invalid_input',
    'text'
  );
  assertRefused(
    await student.post('/corrections', { ...correction, type: 'course' }),
    404,
    'not_found'
  );
  await student.ok.post('/corrections', correction);
  assert.equal(
    (await queue('correction'))[0].entry.name,
    'United Arab Emirates University'
  );
});

test('a slip of one letter is a likely duplicate, and a ruling outlasts a merge', async () => {
  const add = (name) =>
    admin.ok.post('/admin/professors', { name, universityId: UNIVERSITY });
  const countPairs = async () =>
    (await admin.ok.get(`/admin/catalog/duplicates?universityId=${UNIVERSITY}`))
      .items.length;
  const before = await countPairs();
  const one = await add('Salma Rashid Kettani');
  const other = await add('Salma Rashid Kettami');
  assert.equal(await countPairs(), before + 1);

  await admin.ok.put(`/admin/professors/${one.id}/distinct/${other.id}`);
  const survivor = await add('Selma Rashid Kettani');
  await admin.ok.post(`/admin/professors/${one.id}/merge`, {
    intoId: survivor.id,
  });
  assert.equal(await countPairs(), before);
});
