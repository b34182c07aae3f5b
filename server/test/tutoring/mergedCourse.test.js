import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCourse } from '../support/catalog.js';
import { useServer } from '../support/useServer.js';
import { addTutor } from './support.js';

const server = await useServer();

test('a merged course’s old id lists the tutors of the course that stays', async () => {
  const [from, into] = [await addCourse(server), await addCourse(server)];
  const tutors = [
    await addTutor(server, { hourlyRateAed: 50, subjects: [from.id] }),
    await addTutor(server, { hourlyRateAed: 60, subjects: [into.id] }),
  ];
  const admin = await server.signUpAdmin();
  await admin.ok.post(`/admin/courses/${from.id}/merge`, { intoId: into.id });

  const { items } = await admin.ok.get(`/tutors?courseId=${from.id}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    tutors.map(({ id }) => id)
  );
  assert.deepEqual((await admin.ok.get('/tutors?courseId=nowhere')).items, []);
});
