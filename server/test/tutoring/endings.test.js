import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#domain/time.js';
import { assertRefused, PASSWORD, signUpMany } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import { addLesson, addSlot, addTutor, openSlotIds } from './support.js';

const server = await useServer();
const { clock } = server;
clock.freeze();
const admin = await server.signUpAdmin();

const WAYS_TO_GO = {
  'blocks the student': ({ tutor, student }) =>
    tutor.ok.put(`/blocks/${student.id}`),
  'is blocked': ({ tutor, student }) => student.ok.put(`/blocks/${tutor.id}`),
  'is suspended': ({ tutor }) => admin.ok.put(`/admin/suspensions/${tutor.id}`),
  'loses the mark': ({ tutor }) =>
    admin.ok.put(`/admin/tutors/${tutor.id}`, { status: 'rejected' }),
  'deletes the account': ({ tutor }) =>
    tutor.ok.delete('/me', { password: PASSWORD }),
};

for (const [way, go] of Object.entries(WAYS_TO_GO)) {
  test(`a tutor who ${way} cannot be found or booked, and the lesson is off`, async () => {
    const lesson = await addLesson(server, clock.now() + HOUR);
    const { tutor, student, slot, path } = lesson;
    await go(lesson);
    assert.equal((await student.ok.get(path)).state, 'cancelled');
    const courseId = tutor.offer.subjects[0];
    assert.deepEqual(
      idsOf(await student.ok.get(`/tutors?courseId=${courseId}`)),
      []
    );
    assertRefused(await student.get(`/tutors/${tutor.id}`), 404, 'not_found');
    assertRefused(
      await student.post('/bookings', { slotId: slot.id }),
      404,
      'not_found'
    );
  });
}

test('a student who leaves frees the slot, and takes their name and note along', async () => {
  const { tutor, student, slot, id, path } = await addLesson(server);
  assert.equal((await student.ok.get('/me/export')).data.bookings[0].id, id);
  assert.equal(
    (await tutor.ok.get('/me/export')).data.tutoring.slots[0].booked,
    true
  );
  await student.ok.delete('/me', { password: PASSWORD });
  const { state, other, note } = await tutor.ok.get(path);
  assert.deepEqual([state, other, note], ['cancelled', null, null]);
  assert.deepEqual(await openSlotIds(admin, tutor), [slot.id]);
});

test('blocking after a lesson does not escape its review', async () => {
  const { tutor, student, start, path } = await addLesson(server);
  clock.freeze(start + HOUR);
  await tutor.ok.put(`/blocks/${student.id}`);
  clock.advance(HOUR);
  assert.equal(
    (await student.ok.post(`${path}/review`, { stars: 1 })).rated,
    true
  );
});

test('reviews average from three, name nobody, and are hidden by three reports', async () => {
  const tutor = await addTutor(server);
  const students = await signUpMany(server, 3, {
    displayName: 'Quiet Reviewer',
  });
  const pageFor = (viewer) => viewer.ok.get(`/tutors/${tutor.id}`);
  for (const [index, stars] of [5, 4, 4].entries()) {
    assert.equal((await pageFor(tutor)).ratingAvg, null);
    const student = students[index];
    const slot = await addSlot(tutor, clock.now() + HOUR);
    const { id } = await student.ok.post('/bookings', { slotId: slot.id });
    await tutor.ok.post(`/bookings/${id}/accept`);
    clock.advance(DAY);
    const path = `/bookings/${id}/review`;
    assertRefused(
      await student.post(path, { stars, text: 'Write to me@example.test' }),
      422,
      'text_refused'
    );
    await student.ok.post(path, {
      stars,
      text: index ? 'Clear and patient.' : '',
    });
  }

  const page = await pageFor(tutor);
  assert.deepEqual([page.ratingAvg, page.reviewCount], [4.3, 3]);
  const secrets = ['Quiet', ...students.map(({ id }) => id)];
  assert.doesNotMatch(JSON.stringify(page), new RegExp(secrets.join('|')));

  for (const reporter of await signUpMany(server, 3)) {
    await reporter.ok.post(`/reviews/${page.reviews.items[0].id}/reports`, {
      reason: 'Untrue',
    });
  }
  const { items } = await tutor.ok.get(`/tutors/${tutor.id}/reviews`);
  assert.deepEqual([items.length, (await pageFor(tutor)).ratingAvg], [2, null]);
});
