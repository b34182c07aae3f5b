import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCourse } from '../support/catalog.js';
import { signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { addClass, merge, reportBy, rule } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const students = await signUpMany(server, 8);
const [author, reader] = students;
const admin = await server.signUpAdmin();

test('a merged professor’s reviews, votes, saved entries and id lead to the survivor', async () => {
  const from = await addClass(server, { name: 'Nadia Qorrani' });
  const into = await addClass(server, { name: 'Nadia F. Qorrani' });
  const review = await from.rate(author);
  await reader.ok.put(`/reviews/${review.id}/helpful`);
  await reader.ok.put(`/me/saved/professor/${from.professor.id}`);
  await from.read(admin);

  await merge(admin, 'professors', from.professor, into.professor);
  const page = await from.read(reader);
  assert.deepEqual(page, await into.read(reader));
  assert.deepEqual(
    [page.id, page.saved, page.reviews.items[0].votedHelpful],
    [into.professor.id, true, true]
  );
  assert.equal((await from.read(admin)).reviewCount, 1);
  assert.equal((await from.rate(author)).id, review.id);
  await from.rate(students[2]);
  assert.equal((await from.read(admin)).reviewCount, 2);
});

test('of one student’s two reviews for a course, the newer counts for good', async () => {
  const from = await addClass(server, { name: 'Samir Doubled' });
  const into = await addClass(server, {
    name: 'Samir A. Doubled',
    course: from.course,
  });
  const older = await into.rate(author);
  const newer = await from.rate(author);
  await reportBy([reader], older);
  await merge(admin, 'professors', from.professor, into.professor);
  await rule(admin, 'approve', older);

  assert.deepEqual(idsOf((await into.read(reader)).reviews.items), [newer.id]);
  const mine = await readAll(author, '/me/reviews');
  const { status, outcome, editable } = mine.find(({ id }) => id === older.id);
  assert.deepEqual(
    [status, outcome, editable],
    ['hidden', 'superseded', false]
  );
  assert.equal((await into.rate(author)).id, newer.id);
});

test('a merged course’s reviews and id lead to the survivor', async () => {
  const { rate, rateAll, read, course } = await addClass(server);
  const twin = await addCourse(server);
  await rateAll(students.slice(0, 2), () => [2, 2, 2]);
  for (const student of [students[1], students[2]])
    await rate(student, { courseId: twin.id, stars: [5, 5, 5] });

  await merge(admin, 'courses', twin, course);
  assert.deepEqual(
    (await read(admin)).courses.map(({ id, overall }) => [id, overall]),
    [[course.id, 4]]
  );
  assert.equal((await reader.ok.get(`/courses/${twin.id}`)).id, course.id);
  const byOldLink = await read(reader, `?courseId=${twin.id}`);
  assert.deepEqual([byOldLink.courseId, byOldLink.overall], [course.id, 4]);
  assert.equal(
    (await rate(students[3], { courseId: twin.id })).courseId,
    course.id
  );
});

test('reviews written during merges are not left behind', async () => {
  const from = await addClass(server, { name: 'Rana Racing' });
  const into = await addClass(server, { name: 'Rana B. Racing' });
  await Promise.all([
    ...students.slice(0, 4).map((student) => from.rate(student)),
    merge(admin, 'professors', from.professor, into.professor),
    merge(admin, 'courses', from.course, into.course),
    ...students.slice(4).map((student) => from.rate(student)),
  ]);
  const page = await into.read(admin, `?courseId=${into.course.id}`);
  assert.deepEqual([page.reviewCount, page.reviews.items.length], [8, 8]);
  assert.deepEqual(page.courseIds, [into.course.id]);
});

test('students who enrol during a course’s merge are not left behind', async () => {
  const [from, into] = [await addCourse(server), await addCourse(server)];
  const joiners = await signUpMany(server, 8);
  await Promise.all([
    merge(admin, 'courses', from, into),
    ...joiners.map((one) => one.ok.patch('/me', { courseIds: [from.id] })),
  ]);
  for (const one of joiners)
    assert.deepEqual((await one.ok.get('/me')).courseIds, [into.id]);
});
