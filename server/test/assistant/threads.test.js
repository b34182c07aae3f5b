import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transaction } from '#server/db/transaction.js';
import { runHook } from '#server/support/hooks.js';
import { addCourse } from '../support/catalog.js';
import { assertRefused, PASSWORD } from '../support/client.js';
import { openThread, remainingOf, useHakeem } from './support.js';

const { server, model } = await useHakeem();
const calculus = await addCourse(server, { title: 'Calculus I' });
const optics = await addCourse(server, { title: 'Optics' });

test('the prompt holds my course titles, the thread’s course and its history', async () => {
  const student = await server.signUp({ courseIds: [calculus.id] });
  const thread = await openThread(student, { courseId: optics.id });
  await thread.ask('What is\na lens?');
  const { body } = await thread.ask('And a mirror?');
  assert.deepEqual(
    [body.role, body.text],
    ['assistant', 'About: And a mirror?']
  );

  const [system, ...turns] = model.calls.at(-1).messages;
  assert.match(system.content, /takes: Calculus I.*\n.*about Optics/);
  assert.doesNotMatch(system.content, /Test Student|example\.test/);
  assert.deepEqual(
    turns.map(({ content }) => content),
    (await thread.texts()).slice(0, 3)
  );
  assert.equal((await student.ok.get(thread.path)).title, 'What is a lens?');
});

test('threads and messages page, the latest first', async () => {
  const student = await server.signUp();
  const [older, newer] = [await openThread(student), await openThread(student)];
  server.clock.advance(1000);
  await Promise.all([older.ask('one'), older.ask('two')]);

  const first = await student.ok.get('/ai/threads?limit=1');
  const second = await student.ok.get(
    `/ai/threads?limit=1&cursor=${first.nextCursor}`
  );
  assert.deepEqual(
    [first.items[0].id, second.items[0].id],
    [older.id, newer.id]
  );

  const latest = await student.ok.get(`${older.path}/messages?limit=3`);
  const rest = await student.ok.get(
    `${older.path}/messages?cursor=${latest.nextCursor}`
  );
  assert.equal(latest.items[2].text, `About: ${rest.items[0].text}`);
});

test('the course chip can be changed, cleared, and follows a merge', async () => {
  const student = await server.signUp();
  const twin = await addCourse(server);
  const { path } = await openThread(student);
  assertRefused(
    await student.patch(path, { courseId: 'none' }),
    400,
    'no_such_course',
    'courseId'
  );
  assert.equal(
    (await student.ok.patch(path, { courseId: twin.id })).courseCode,
    twin.code
  );
  await transaction(server.context, (tx) =>
    runHook(tx, 'course.merging', { fromId: twin.id, intoId: optics.id })
  );
  assert.equal((await student.ok.get(path)).courseTitle, 'Optics');
  assert.equal(
    (await student.ok.patch(path, { courseId: null })).courseId,
    null
  );
});

test('a bad question costs nothing', async () => {
  const student = await server.signUp();
  const thread = await openThread(student);
  for (const text of [' ', 'x'.repeat(4001), 7])
    assertRefused(await thread.ask(text), 400, 'invalid_input', 'text');
  assert.equal(await remainingOf(student), 10);
});

test('someone else’s thread answers 404, to a moderator too', async () => {
  const { path, ask } = await openThread(await server.signUp());
  const { id } = (await ask()).body;
  const other = await server.signUpAdmin();
  for (const answer of [
    await other.get(path),
    await other.patch(path, { courseId: optics.id }),
    await other.delete(path),
    await other.get(`${path}/messages`),
    await other.post(`${path}/messages`, { text: 'Hello' }),
    await other.post(`/ai/messages/${id}/reports`, { reason: 'Wrong' }),
  ]) {
    assertRefused(answer, 404, 'not_found');
  }
});

test('a reported answer reaches the moderators once, without its student', async () => {
  const [student, admin] = [await server.signUp(), await server.signUpAdmin()];
  const thread = await openThread(student);
  const { id, question } = (await thread.ask('Is 1 prime?')).body;
  const report = (messageId) =>
    student.post(`/ai/messages/${messageId}/reports`, { reason: 'Wrong' });
  assertRefused(await report(question.id), 404, 'not_found');
  await Promise.all([report(id), report(id)]);

  assertRefused(await student.get('/admin/answers'), 403, 'admins_only');
  const [{ createdAt, ...entry }, ...others] = (
    await admin.ok.get('/admin/answers')
  ).items;
  assert.deepEqual(entry, {
    id,
    question: 'Is 1 prime?',
    answer: 'About: Is 1 prime?',
    reason: 'Wrong',
  });
  assert.ok(createdAt && others.length === 0);

  await admin.ok.put(`/admin/answers/${id}/reviewed`);
  await report(id);
  assert.deepEqual((await admin.ok.get('/admin/answers')).items, []);
  assert.equal(
    (await student.ok.get(`${thread.path}/messages`)).items[0].reported,
    true
  );
});

test('threads are exported, and erased with the account', async () => {
  const student = await server.signUp();
  const thread = await openThread(student);
  await thread.ask('Mine');
  const { data } = await student.ok.get('/me/export');
  assert.deepEqual(
    data.hakeemThreads.map(({ text }) => text),
    ['Mine', 'About: Mine']
  );
  await student.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual(
    await server.context.db
      .selectFrom('aiMessages')
      .select('id')
      .where('threadId', '=', thread.id)
      .execute(),
    []
  );
});
