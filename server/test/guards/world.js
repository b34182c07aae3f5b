import { after } from 'node:test';
import { DAY } from '#domain/time.js';
import { grantTier } from '#server/features/billing/rules.js';
import { addCourse, addProfessor } from '../support/catalog.js';
import { UNIVERSITY } from '../support/client.js';
import { startModel } from '../support/model.js';
import { addClass } from '../support/reviews.js';
import { connect } from '../support/socket.js';
import { uploadLecture } from '../support/study.js';
import { useServer } from '../support/useServer.js';
import { addSlot, addTutor } from '../tutoring/support.js';
import { validInputs } from './inputs.js';

async function addPrivateThings(server, { owner, partner, course }) {
  const thread = await owner.ok.post('/ai/threads', {});
  await owner.ok.post(`/ai/threads/${thread.id}/messages`, {
    text: 'What is a limit?',
  });
  const answers = await owner.ok.get(`/ai/threads/${thread.id}/messages`);
  const conversation = await partner.ok.post('/conversations', {
    userId: owner.id,
  });
  const live = await connect(server, partner);
  const message = await live.say(conversation.id, 'Hello');
  await live.close();
  const booked = await addSlot(owner, server.clock.now() + 2 * DAY);
  const examDate = new Date(server.clock.now() + 30 * DAY)
    .toISOString()
    .slice(0, 10);

  return {
    examDate,
    threads: thread.id,
    answers: answers.items.find(({ role }) => role === 'assistant').id,
    plans: (
      await owner.ok.post('/ai/plans', {
        courseId: course.id,
        examDate,
        hoursPerWeek: 5,
      })
    ).id,
    conversations: conversation.id,
    messages: message.id,
    bookings: (await partner.ok.post('/bookings', { slotId: booked.id })).id,
    slots: (await addSlot(owner, server.clock.now() + 3 * DAY)).id,
    openSlot: (await addSlot(owner, server.clock.now() + 4 * DAY)).id,
  };
}

/** A server with one of everything. `owner` is a subscribed tutor who owns all that is private. */
export async function useWorld() {
  const model = await startModel();
  after(model.close);
  const server = await useServer({
    env: { AI_URL: model.url, BILLING: 'local', RATE_LIMITS: 'off' },
  });
  const { course, professor, rate } = await addClass(server);
  const [owner, partner, bystander, admin] = await Promise.all([
    addTutor(server),
    server.signUp(),
    server.signUp(),
    server.signUpAdmin(),
  ]);
  await grantTier(server.context, owner.id, 'max', 30);

  const ids = {
    ...(await addPrivateThings(server, { owner, partner, course })),
    universities: UNIVERSITY,
    professors: professor.id,
    courses: course.id,
    otherProfessor: (await addProfessor(server, { name: 'Tariq Benmoor' })).id,
    otherCourse: (await addCourse(server)).id,
    reviews: (await rate(owner)).id,
    recordings: (await uploadLecture(admin, { courseId: course.id })).id,
    tutors: owner.id,
    users: bystander.id,
  };
  return { server, owner, admin, inputFor: validInputs(ids) };
}
