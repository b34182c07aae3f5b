import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_ADDITIONS } from '#domain/catalog.js';
import { DAY } from '#domain/time.js';
import { assertRefused, signUpMany } from '../support/client.js';
import { readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const student = await server.signUp();

const namesAt = async (universityId, query = '') =>
  (
    await student.ok.get(`/professors?universityId=${universityId}${query}`)
  ).items.map(({ name, department }) => [name, department]);

test('a name that exists is offered, not doubled', async () => {
  const add = (name) =>
    student.post('/professors', { name, universityId: 'ajman-university' });
  const first = await add('Dr. Omar Veltri');
  assert.deepEqual(
    [first.status, first.body.name, first.body.addedByStudent],
    [201, 'Omar Veltri', true]
  );
  for (const name of ['  omar VELTRI ', 'Veltri, Ómar', 'Omar Veltri, PhD']) {
    const { status, body } = await add(name);
    assert.deepEqual(
      [status, body.id, body.existing],
      [200, first.body.id, true]
    );
  }
  assert.deepEqual(await namesAt('ajman-university'), [['Omar Veltri', null]]);
});

test('ten students who add one professor and one course at once make one of each', async () => {
  const students = await signUpMany(server, 10);
  for (const [path, body] of [
    ['/professors', { name: 'Mira Kestrel', universityId: 'hct' }],
    [
      '/courses',
      { code: 'COE 221', title: 'Digital Systems', universityId: 'hct' },
    ],
  ]) {
    const answers = await Promise.all(
      students.map((one) => one.ok.post(path, body))
    );
    assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
    assert.equal(answers.filter(({ existing }) => !existing).length, 1);
  }
});

test('an addition is checked before publishing, as a review is', async () => {
  const universityId = 'aue';
  for (const [path, body, field] of [
    ['/professors', { name: 'Omar The Moron' }, 'name'],
    [
      '/professors',
      { name: 'Omar Veltri', department: '050 123 4567' },
      'department',
    ],
    ['/courses', { code: 'ART 101', title: 'Ask omar@example.com' }, 'title'],
  ]) {
    const answer = await student.post(path, { universityId, ...body });
    assertRefused(answer, 422, 'text_refused', field);
  }
  assert.deepEqual(await namesAt(universityId), []);
  assert.deepEqual(
    (await student.ok.get('/courses?universityId=aue')).items,
    []
  );
});

test('namesakes in two departments are both listed', async () => {
  const add = (department, namesake) =>
    student.ok.post('/professors', {
      name: 'Ali Hamdoun',
      universityId: 'uaeu',
      department,
      namesake,
    });
  const physicist = await add('Physics');
  assert.equal((await add('Law')).id, physicist.id);
  assert.equal((await add('Dept. of physics', true)).id, physicist.id);
  const lawyer = await add('Law', true);
  assert.notEqual(lawyer.id, physicist.id);
  assert.equal((await add('Law')).id, lawyer.id);

  assert.equal((await namesAt('uaeu')).length, 2);
  assert.deepEqual(await namesAt('uaeu', '&department=law'), [
    ['Ali Hamdoun', 'Law'],
  ]);
  assert.deepEqual(
    (await student.ok.get('/universities/uaeu/departments')).items,
    [
      { name: 'Law', professorCount: 1 },
      { name: 'Physics', professorCount: 1 },
    ]
  );
});

test('course codes match without case, spaces or hyphens, and keep leading zeros', async () => {
  const add = (code) =>
    student.ok.post('/courses', {
      code,
      title: 'Calculus I',
      universityId: 'aus',
    });
  const { id } = await add('mth 110');
  for (const code of ['MTH110', 'Mth-110', 'mth ١١٠']) {
    assert.equal((await add(code)).id, id);
  }
  assert.notEqual((await add('0103103')).id, (await add('103103')).id);
  const { items } = await student.ok.get('/courses?universityId=aus');
  assert.deepEqual(
    items.map(({ code }) => code),
    ['0103103', '103103', 'MTH 110']
  );
});

test('bad input names its field, and markup stays text', async () => {
  const professor = { name: 'Lina Haddar', universityId: 'aud' };
  const { id: courseId } = await student.ok.post('/courses', {
    code: 'LAW 101',
    title: 'Law',
    universityId: 'aue',
  });
  for (const [change, code, field] of [
    [{ name: 'TBA' }, 'invalid_input', 'name'],
    [{ name: 'Dr.' }, 'invalid_input', 'name'],
    [{ universityId: 'nowhere' }, 'unknown_university', 'universityId'],
    [{ courseId }, 'unknown_course', 'courseId'],
  ]) {
    assertRefused(
      await student.post('/professors', { ...professor, ...change }),
      400,
      code,
      field
    );
  }
  assert.deepEqual(await namesAt('aud'), []);

  const name = '<img src=x onerror=alert(1)>';
  assert.equal(
    (await student.ok.post('/professors', { ...professor, name })).name,
    name
  );
});

test('additions are limited per day, and lists page through them', async () => {
  const keen = await server.signUp();
  const add = (number) =>
    keen.post('/courses', {
      code: `ART ${number}`,
      title: 'Studio',
      universityId: 'didi',
    });
  for (let number = 0; number < DAILY_ADDITIONS; number++) {
    assert.equal((await add(100 + number)).status, 201);
  }
  assertRefused(await add(900), 429, 'too_many_additions');
  assert.equal((await add(100)).status, 200);
  server.clock.advance(DAY);
  assert.equal((await add(900)).status, 201);

  for (const path of ['/courses?universityId=didi', '/courses', '/professors'])
    assert.deepEqual(await readAll(keen, path, 2), await readAll(keen, path));
});
