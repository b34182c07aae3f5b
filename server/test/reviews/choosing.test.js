import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCourse } from '../support/catalog.js';
import { assertRefused, PASSWORD, signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { addClass, universityReview } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const students = await signUpMany(server, 12);
const reader = await server.signUp();
const some = (count) => students.slice(0, count);

const course = await addCourse(server);
const teach = (name, department) =>
  addClass(server, { course, name, department });
const few = await teach('Few Perfect', 'Physics');
const many = await teach('Many Good', 'Law');
const poor = await teach('Rated Poorly', 'Physics');
const unrated = await teach('Almost Rated', 'Physics');
await few.rateAll(some(3), () => [5, 5, 5]);
await many.rateAll(students, () => [5, 5, 4]);
await poor.rateAll(some(3), () => [1, 1, 1]);
await unrated.rateAll(some(2), () => [5, 5, 5]);

const namesOf = (items) => items.map(({ name }) => name);

test('a course ranks its professors by their reviews for it, the unrated last', async () => {
  const other = await addCourse(server);
  await unrated.rate(students[5], { courseId: other.id });
  const { professors } = await reader.ok.get(`/courses/${course.id}`);
  assert.deepEqual(
    professors.map(({ name, overall }) => [name, overall]),
    [
      ['Many Good', 4.7],
      ['Few Perfect', 5],
      ['Rated Poorly', 1],
      ['Almost Rated', null],
    ]
  );
});

test('rankings allow for sample size, show the plain mean and page with ranks', async () => {
  const ranked = await readAll(
    reader,
    '/rankings/professors?universityId=zayed-university',
    1
  );
  assert.deepEqual(
    ranked.map(({ rank, name, overall }) => [rank, name, overall]),
    [
      [1, 'Many Good', 4.7],
      [2, 'Few Perfect', 5],
      [3, 'Almost Rated', 4.7],
      [4, 'Rated Poorly', 1],
    ]
  );
  assert.deepEqual(
    namesOf(await readAll(reader, '/rankings/professors?department=Law')),
    ['Many Good']
  );
  assert.deepEqual(
    await readAll(reader, '/rankings/professors?universityId=ajman-university'),
    []
  );
});

test('a department is ranked within its university', async () => {
  const physicsAt = (id) =>
    readAll(
      reader,
      `/rankings/professors?department=PHYSICS&universityId=${id}`,
      1
    );
  assert.deepEqual(namesOf(await physicsAt('zayed-university')), [
    'Few Perfect',
    'Almost Rated',
    'Rated Poorly',
  ]);
  assert.deepEqual(await physicsAt('ajman-university'), []);
});

test('three reviews by one student rank nobody, even once the account is gone', async () => {
  const { rate, read } = await addClass(server, { department: 'Music' });
  const author = await server.signUp();
  for (let count = 0; count < 3; count++)
    await rate(author, { courseId: (await addCourse(server)).id });
  await author.ok.delete('/me', { password: PASSWORD });
  await rate(students[0]);
  assert.equal((await read(reader)).overall, 4);
  assert.deepEqual(
    await readAll(reader, '/rankings/professors?department=Music'),
    []
  );
});

test('universities rank by emirate and on any criterion', async () => {
  const stars = {
    'ajman-university': [5, 5, 5, 1, 5],
    'university-of-sharjah': [3, 3, 3, 4, 3],
  };
  for (const id of Object.keys(stars)) {
    for (const student of some(3)) {
      await student.ok.put(
        `/universities/${id}/review`,
        universityReview({ stars: stars[id] })
      );
    }
  }
  const rank = async (query) =>
    (await readAll(reader, `/rankings/universities${query}`, 1)).map(
      ({ id, value }) => [id, value]
    );
  assert.deepEqual(await rank(''), [
    ['ajman-university', 4.2],
    ['university-of-sharjah', 3.2],
  ]);
  assert.deepEqual(await rank('?criterion=wifi'), [
    ['university-of-sharjah', 4],
    ['ajman-university', 1],
  ]);
  assert.deepEqual(await rank('?emirate=Sharjah'), [
    ['university-of-sharjah', 3.2],
  ]);
});

test('my courses list their professors, and suggest those whom I have not rated', async () => {
  const empty = await addCourse(server);
  const student = await server.signUp({ courseIds: [course.id, empty.id] });
  const courses = await readAll(student, '/me/courses', 1);
  assert.deepEqual(
    courses.map(({ professors }) => professors.length),
    [4, 0]
  );

  await few.rate(student);
  const suggested = await readAll(student, '/me/review-suggestions', 2);
  assert.deepEqual(
    namesOf(suggested.map(({ professor }) => professor)).sort(),
    ['Almost Rated', 'Many Good', 'Rated Poorly']
  );
  assert.equal(suggested[0].course.id, course.id);
});

test('saved professors and courses are one student’s own', async () => {
  const student = await server.signUp();
  const path = `/me/saved/professor/${many.professor.id}`;
  await student.ok.put(path);
  await student.ok.put(path);
  server.clock.advance(1);
  await student.ok.put(`/me/saved/course/${course.id}`);
  assertRefused(
    await student.put(`/me/saved/professor/${course.id}`),
    404,
    'not_found'
  );

  const saved = await readAll(student, '/me/saved', 1);
  assert.deepEqual(idsOf(saved), [course.id, many.professor.id]);
  assert.deepEqual([saved[0].code, saved[1].overall], [course.code, 4.7]);
  assert.deepEqual(
    [(await many.read(student)).saved, (await many.read(reader)).saved],
    [true, false]
  );

  await student.ok.delete(path);
  assert.deepEqual(await readAll(student, '/me/saved?type=professor'), []);
});
