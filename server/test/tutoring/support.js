import { DAY, toIso } from '#domain/time.js';
import { addCourse } from '../support/catalog.js';

export const BIO = 'I explain with many small examples.';

/** A student who has applied to tutor, with the application as `offer`. */
export async function addApplicant(
  server,
  { hourlyRateAed = 100, subjects, ...profile } = {}
) {
  const user = await server.signUp({
    displayName: 'Tala Mansouri',
    ...profile,
  });
  const offer = {
    bio: BIO,
    hourlyRateAed,
    subjects: subjects ?? [(await addCourse(server)).id],
  };
  await user.ok.put('/me/tutoring', offer);
  return { ...user, offer };
}

export async function addTutor(server, options) {
  const tutor = await addApplicant(server, options);
  const admin = await server.signUpAdmin();
  await admin.ok.put(`/admin/tutors/${tutor.id}`, { status: 'verified' });
  return tutor;
}

export const addSlot = (tutor, start, durationMin = 60) =>
  tutor.ok.post('/slots', { start: toIso(start), durationMin });

/** A new tutor and student, and the student's request of a slot at `start`. */
export async function addRequest(server, start = server.clock.now() + 2 * DAY) {
  const tutor = await addTutor(server);
  const student = await server.signUp({ displayName: 'Sami Darwaz' });
  const slot = await addSlot(tutor, start);
  const { id } = await student.ok.post('/bookings', {
    slotId: slot.id,
    note: 'Limits, please',
  });
  return { tutor, student, slot, start, id, path: `/bookings/${id}` };
}

export async function addLesson(server, start) {
  const request = await addRequest(server, start);
  await request.tutor.ok.post(`${request.path}/accept`);
  return request;
}

export const openSlotIds = async (viewer, tutor) =>
  (await viewer.ok.get(`/tutors/${tutor.id}`)).slots.map(({ id }) => id);
