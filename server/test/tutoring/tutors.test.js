import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { runHook } from '#server/support/hooks.js';
import { recordPushes } from '../messaging/support.js';
import { addCourse } from '../support/catalog.js';
import { assertRefused } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import {
  addApplicant,
  addSlot,
  addTutor,
  BIO,
  openSlotIds,
} from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier });
server.clock.freeze();
const now = server.clock.now();
const admin = await server.signUpAdmin();
const student = await server.signUp();

const rule = (user, status) =>
  admin.ok.put(`/admin/tutors/${user.id}`, { status });
const roleOf = async (user) => (await user.ok.get('/me')).role;
const slotAt = (start, durationMin = 60) => ({
  start: toIso(start),
  durationMin,
});

test('an applicant is hidden and has no slots until a moderator verifies them', async () => {
  const user = await addApplicant(server);
  await user.ok.put('/me/tutoring', {
    ...user.offer,
    status: 'verified',
    verified: true,
  });
  assertRefused(await student.get(`/tutors/${user.id}`), 404, 'not_found');
  assertRefused(
    await user.post('/slots', slotAt(now + DAY)),
    403,
    'tutor_not_verified'
  );
  assertRefused(
    await user.put(`/admin/tutors/${user.id}`, { status: 'verified' }),
    403,
    'admins_only'
  );
  assert.deepEqual(idsOf(await admin.ok.get('/admin/tutors')), [user.id]);

  await rule(user, 'verified');
  await user.ok.put('/me/tutoring', { ...user.offer, hourlyRateAed: 75 });
  const page = await student.ok.get(`/tutors/${user.id}`);
  assert.deepEqual(
    [page.verified, page.hourlyRateAed, page.bio, page.ratingAvg],
    [true, 75, BIO, null]
  );
  assert.deepEqual(
    [await roleOf(user), notifier.to(user).length],
    ['tutor', 1]
  );
  assert.deepEqual(idsOf(await admin.ok.get('/admin/tutors')), []);
});

test('a rejected tutor is a student again, and may apply again', async () => {
  const user = await addTutor(server);
  await rule(user, 'rejected');
  assert.equal(await roleOf(user), 'student');
  const { profile } = await user.ok.put('/me/tutoring', user.offer);
  assert.equal(profile.status, 'pending');
});

test('a moderator who tutors stays a moderator', async () => {
  const subjects = [(await addCourse(server)).id];
  await admin.ok.put('/me/tutoring', { bio: BIO, subjects, hourlyRateAed: 50 });
  for (const status of ['verified', 'rejected']) {
    await rule(admin, status);
    assert.equal(await roleOf(admin), 'admin');
  }
});

test('a bad offer is refused with its field', async () => {
  const { offer, put } = await addApplicant(server);
  for (const [field, value, status] of [
    ['hourlyRateAed', 19, 400],
    ['hourlyRateAed', 1001, 400],
    ['hourlyRateAed', 50.5, 400],
    ['subjects', [], 400],
    ['subjects', ['nothing'], 400],
    ['bio', 'Short', 400],
    ['bio', `${BIO} Call 050 123 4567`, 422],
  ]) {
    const answer = await put('/me/tutoring', { ...offer, [field]: value });
    assert.deepEqual(
      [answer.status, Object.keys(answer.body.fields)],
      [status, [field]]
    );
  }
});

test('the list filters by course and price, cheapest first, and follows a merge', async () => {
  const [course, twin] = [await addCourse(server), await addCourse(server)];
  const ids = [];
  for (const hourlyRateAed of [20, 30, 40, 1000]) {
    ids.push(
      (await addTutor(server, { hourlyRateAed, subjects: [course.id] })).id
    );
  }
  const other = await addTutor(server, {
    hourlyRateAed: 25,
    subjects: [twin.id],
  });
  const list = async (query) =>
    idsOf(await readAll(student, `/tutors?${query}`, 2));

  assert.deepEqual(await list(`courseId=${course.id}`), ids);
  assert.deepEqual(
    await list(`courseId=${course.id}&maxRate=40`),
    ids.slice(0, 3)
  );
  assert.deepEqual(await list('maxRate=30'), [ids[0], other.id, ids[1]]);
  assert.deepEqual(await list('courseId=&maxRate='), await list(''));
  await transaction(server.context, (tx) =>
    runHook(tx, 'course.merging', { fromId: twin.id, intoId: course.id })
  );
  assert.deepEqual(await list(`courseId=${course.id}&maxRate=25`), [
    ids[0],
    other.id,
  ]);
});

test('subjects saved during a merge end at the course that stays', async () => {
  const [tutor, moderator] = [
    await addTutor(server),
    await server.signUpAdmin(),
  ];
  for (let round = 0; round < 5; round++) {
    const [from, into] = [await addCourse(server), await addCourse(server)];
    await Promise.all([
      moderator.ok.post(`/admin/courses/${from.id}/merge`, { intoId: into.id }),
      tutor.ok.put('/me/tutoring', {
        bio: BIO,
        subjects: [from.id],
        hourlyRateAed: 90,
      }),
    ]);
    const { profile } = await tutor.ok.get('/me/tutoring');
    assert.deepEqual(
      profile.subjects.map(({ id }) => id),
      [into.id]
    );
  }
});

test('tutors of my own university lead the list, also after one of them moves', async () => {
  const universityId = 'ajman-university';
  const viewer = await server.signUp({ universityId });
  const dear = await addTutor(server, { universityId, hourlyRateAed: 900 });
  const cheap = await addTutor(server, { universityId, hourlyRateAed: 800 });
  const moving = await addTutor(server, { hourlyRateAed: 850 });
  await moving.ok.patch('/me', { universityId });

  const items = await readAll(viewer, '/tutors?maxRate=1000', 2);
  const rates = items.slice(3).map(({ hourlyRateAed }) => hourlyRateAed);
  assert.deepEqual(idsOf(items).slice(0, 3), [cheap.id, moving.id, dear.id]);
  assert.deepEqual(
    rates,
    rates.toSorted((a, b) => a - b)
  );
  assert.deepEqual(
    idsOf(items).sort(),
    idsOf(await student.ok.get('/tutors?limit=200')).sort()
  );
});

test('slots lie in the future and never overlap, even when added at once', async () => {
  const tutor = await addTutor(server);
  const start = now + DAY;
  const answers = await Promise.all(
    [0, 10, 20, 30].map((minutes) =>
      tutor.post('/slots', slotAt(start + minutes * MINUTE))
    )
  );
  assert.deepEqual(
    answers.map(({ status }) => status).sort(),
    [200, 409, 409, 409]
  );

  const next = start + DAY;
  await addSlot(tutor, next);
  await addSlot(tutor, next + HOUR);
  assertRefused(
    await tutor.post('/slots', slotAt(next - HOUR, 90)),
    409,
    'slot_overlaps',
    'start'
  );
  for (const time of [now, now + 57 * DAY]) {
    assertRefused(
      await tutor.post('/slots', slotAt(time)),
      400,
      'slot_out_of_range',
      'start'
    );
  }
  assertRefused(
    await tutor.post('/slots', slotAt(now + HOUR, 45)),
    400,
    'invalid_input',
    'durationMin'
  );
});

test('students see the open slots of 14 days, and only a free slot is removed', async () => {
  const tutor = await addTutor(server);
  const booked = await addSlot(tutor, now + DAY);
  const last = await addSlot(tutor, now + 14 * DAY);
  await addSlot(tutor, now + 14 * DAY + HOUR);
  await student.ok.post('/bookings', { slotId: booked.id });
  assert.deepEqual(await openSlotIds(student, tutor), [last.id]);

  assertRefused(await tutor.delete(`/slots/${booked.id}`), 409, 'slot_booked');
  assertRefused(await student.delete(`/slots/${last.id}`), 404, 'not_found');
  await tutor.ok.delete(`/slots/${last.id}`);
  const { slots } = await tutor.ok.get('/me/tutoring');
  assert.deepEqual(
    slots.map((slot) => slot.booked),
    [true, false]
  );
});
