import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/time.js';
import { settleDueBookings } from '#server/features/tutoring/rules/endings.js';
import { historyOf, recordPushes } from '../messaging/support.js';
import { assertRefused, signUpMany } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { connect } from '../support/socket.js';
import { useServer } from '../support/useServer.js';
import {
  addLesson,
  addRequest,
  addSlot,
  addTutor,
  openSlotIds,
} from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier });
const { clock } = server;
clock.freeze();

const pushesTo = (user) => notifier.to(user).map(({ body }) => body);

test('an accepted request is confirmed, and opens a chat for both', async () => {
  const { tutor, student, path } = await addRequest(server);
  await tutor.ok.patch('/me', { messagePolicy: 'connections' });
  await tutor.ok.put('/me/tutoring', { ...tutor.offer, hourlyRateAed: 500 });
  assertRefused(await student.post(`${path}/accept`), 403, 'tutor_only');
  const live = await connect(server, student);
  await Promise.all([1, 2].map(() => tutor.ok.post(`${path}/accept`)));
  await live.next('tutoring_changed');

  const { state, conversationId, hourlyRateAed } = await student.ok.get(path);
  assert.deepEqual([state, hourlyRateAed], ['confirmed', 100]);
  for (const user of [student, tutor]) {
    assert.deepEqual(idsOf(await user.ok.get('/conversations')), [
      conversationId,
    ]);
    assert.equal((await historyOf(user, conversationId)).length, 1);
  }
  assert.deepEqual(pushesTo(student), ['Your lesson is confirmed']);
  assert.equal(pushesTo(tutor).at(-1), 'New lesson request');
  await live.say(conversationId, 'See you then');
  await live.close();
});

test('a request counts as waiting for its tutor, until it is answered or begins', async () => {
  const waitingFor = async (user) =>
    (await user.ok.get('/bookings/counts')).requested;
  const answered = await addRequest(server);
  assert.equal(await waitingFor(answered.tutor), 1);
  assert.equal(await waitingFor(answered.student), 0);
  await answered.tutor.ok.post(`${answered.path}/accept`);
  assert.equal(await waitingFor(answered.tutor), 0);

  const { tutor, path } = await addRequest(server);
  clock.freeze((await tutor.ok.get(path)).start);
  assert.equal(await waitingFor(tutor), 0);
});

test('of students who request one slot at once, one gets it', async () => {
  const tutor = await addTutor(server);
  const { id: slotId } = await addSlot(tutor, clock.now() + DAY);
  const students = await signUpMany(server, 4);
  const answers = await Promise.all(
    students.map((one) => one.post('/bookings', { slotId }))
  );
  assert.deepEqual(
    answers.map(({ status }) => status).sort(),
    [200, 409, 409, 409]
  );
  assert.equal((await tutor.ok.get('/bookings?role=tutor')).items.length, 1);
});

test('a decline or a cancellation frees the slot', async () => {
  const { tutor, student, slot, path } = await addRequest(server);
  assert.deepEqual(await openSlotIds(student, tutor), []);
  assert.equal((await tutor.ok.post(`${path}/decline`)).state, 'declined');
  assertRefused(await tutor.post(`${path}/accept`), 409, 'booking_changed');

  const { id } = await student.ok.post('/bookings', { slotId: slot.id });
  await tutor.ok.post(`/bookings/${id}/accept`);
  assert.equal(
    (await student.ok.post(`/bookings/${id}/cancel`)).state,
    'cancelled'
  );
  assert.deepEqual(await openSlotIds(student, tutor), [slot.id]);
  assert.equal(pushesTo(tutor).at(-1), 'The lesson was cancelled');
});

test('cancelling is refused from 12 hours before the start', async () => {
  const late = await addLesson(server, clock.now() + 12 * HOUR);
  assertRefused(
    await late.student.post(`${late.path}/cancel`),
    409,
    'too_late_to_cancel'
  );
  const timely = await addLesson(server, clock.now() + 12 * HOUR + 1);
  await timely.student.ok.post(`${timely.path}/cancel`);
});

test('an unanswered request is declined at the start, before any job runs', async () => {
  const { tutor, student, slot, start, id, path } = await addRequest(server);
  clock.freeze(start - 1);
  assert.deepEqual(idsOf(await student.ok.get('/bookings')), [id]);
  clock.freeze(start);
  assert.equal((await student.ok.get(path)).state, 'declined');
  assert.deepEqual(idsOf(await student.ok.get('/bookings')), []);
  assert.deepEqual(idsOf(await student.ok.get('/bookings?when=past')), [id]);
  assertRefused(await tutor.post(`${path}/accept`), 409, 'booking_changed');
  assertRefused(
    await student.post('/bookings', { slotId: slot.id }),
    409,
    'slot_passed'
  );

  clock.advance(DAY);
  assertRefused(
    await student.post(`${path}/review`, { stars: 1 }),
    409,
    'not_completed'
  );
  await Promise.all([1, 2].map(() => settleDueBookings(server.context)));
  assert.deepEqual(pushesTo(student), ['Your lesson request was declined']);
});

test('a lesson is rated once, from an hour after its end', async () => {
  const { tutor, student, start, path } = await addLesson(server);
  const rate = (user) => user.post(`${path}/review`, { stars: 4 });
  clock.freeze(start + 2 * HOUR - MINUTE);
  assertRefused(await rate(student), 409, 'not_completed');
  assert.equal((await student.ok.get('/bookings')).items[0].state, 'confirmed');

  clock.advance(MINUTE);
  assertRefused(await rate(tutor), 409, 'not_completed');
  const answers = await Promise.all([rate(student), rate(student)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assertRefused(await rate(student), 409, 'already_rated');
  assert.equal((await tutor.ok.get(path)).rated, undefined);
});

test('a booking is private, and bad requests are refused', async () => {
  const { tutor, student, slot, path } = await addRequest(server);
  const stranger = await server.signUpAdmin();
  assertRefused(await stranger.get(path), 404, 'not_found');
  assertRefused(await stranger.post(`${path}/cancel`), 404, 'not_found');
  assertRefused(
    await tutor.post('/bookings', { slotId: slot.id }),
    400,
    'own_account'
  );
  assertRefused(
    await student.post('/bookings', { slotId: 'none' }),
    404,
    'not_found'
  );
  const wordy = { slotId: slot.id, note: 'x'.repeat(301) };
  assertRefused(
    await student.post('/bookings', wordy),
    400,
    'invalid_input',
    'note'
  );
});
