import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCourse } from '../support/catalog.js';
import { runCli } from '../support/cli.js';
import { assertRefused, createClient, PASSWORD } from '../support/client.js';
import { useServer } from '../support/useServer.js';
import { addTutor } from '../tutoring/support.js';

const server = await useServer();

test('a change keeps the fields that it leaves out, and can empty optional ones', async () => {
  const course = await addCourse(server);
  const student = await server.signUp({
    major: 'Law',
    year: 2,
    phone: '+971 ٥٠ 123 4567',
    courseIds: [course.id, course.id],
  });
  assert.equal(student.user.phone, '+971 50 123 4567');

  const me = await student.ok.patch('/me', {
    phone: ' ',
    displayName: '  Sara \n Noor ',
    role: 'admin',
  });
  assert.deepEqual(
    [me.phone, me.displayName, me.major, me.year, me.role],
    [null, 'Sara Noor', 'Law', 2, 'student']
  );
  assert.deepEqual(me.courses, [
    { id: course.id, code: course.code, title: course.title },
  ]);
});

test('courses are private, and anyone may write, until the student says otherwise', async () => {
  const { user } = await server.signUp();
  assert.deepEqual(
    [user.findable, user.messagePolicy, user.showOnline, user.readReceipts],
    [false, 'everyone', true, true]
  );
});

test('a refused change stores none of its fields', async () => {
  const elsewhere = await addCourse(server, { universityId: 'aus' });
  const student = await server.signUp();
  assertRefused(
    await student.patch('/me', { major: 'Art', courseIds: [elsewhere.id] }),
    400,
    'unknown_course',
    'courseIds'
  );
  assertRefused(
    await student.patch('/me', { major: 'Art', year: 8 }),
    400,
    'invalid_input',
    'year'
  );
  assertRefused(
    await student.patch('/me', { phone: 'call me' }),
    400,
    'invalid_input',
    'phone'
  );
  assert.equal((await student.ok.get('/me')).major, null);
});

test('moving to another university clears the courses of the old one', async () => {
  const student = await server.signUp({
    courseIds: [(await addCourse(server)).id],
  });
  const me = await student.ok.patch('/me', { universityId: 'aus' });
  assert.deepEqual(
    [me.university.name, me.courseIds],
    ['American University of Sharjah', []]
  );
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const phone = await server.signUp();
  const { token } = await server.guest.ok.post('/auth/signin', {
    email: phone.email,
    password: PASSWORD,
  });
  const newPassword = 'another good password';

  assertRefused(
    await phone.put('/me/password', { currentPassword: 'wrong', newPassword }),
    403,
    'wrong_password',
    'currentPassword'
  );
  await phone.ok.put('/me/password', {
    currentPassword: PASSWORD,
    newPassword,
  });
  await phone.ok.get('/me');
  assertRefused(
    await createClient(server, token).get('/me'),
    401,
    'signed_out'
  );
  await server.guest.ok.post('/auth/signin', {
    email: phone.email,
    password: newPassword,
  });
});

test('deleting the account with a wrong password is 403, and leaves the user signed in', async () => {
  const student = await server.signUp();
  assertRefused(
    await student.delete('/me', { password: 'wrong' }),
    403,
    'wrong_password',
    'password'
  );
  await student.ok.get('/me');
});

test('a deleted account is signed out, and its email is free again', async () => {
  const student = await server.signUp();
  await student.ok.delete('/me', { password: PASSWORD });
  assertRefused(await student.get('/me'), 401, 'signed_out');
  assert.notEqual(
    (await server.signUp({ email: student.email })).id,
    student.id
  );
});

test('an export holds the profile and no secret', async () => {
  const student = await server.signUp({ bio: 'Second year' });
  const exported = await student.ok.get('/me/export');
  assert.equal(exported.profile.bio, 'Second year');
  assert.doesNotMatch(JSON.stringify(exported), /argon2/);
});

test('upr admin makes and unmakes a moderator while the server runs', async () => {
  const student = await server.signUp();
  await runCli(['admin', student.email], server.env);
  assert.equal((await student.ok.get('/me')).role, 'admin');
  await runCli(['admin', student.email, '--revoke'], server.env);
  assert.equal((await student.ok.get('/me')).role, 'student');

  const { code, stderr } = await runCli(
    ['admin', 'nobody@example.test'],
    server.env
  );
  assert.equal(code, 1);
  assert.match(stderr, /^upr: No account has the email nobody@example.test/);
});

test('a tutor who stops moderating is still a tutor', async () => {
  const tutor = await addTutor(server);
  await runCli(['admin', tutor.email], server.env);
  await runCli(['admin', tutor.email, '--revoke'], server.env);
  assert.equal((await tutor.ok.get('/me')).role, 'tutor');
});

test('a name that shows nothing is no name', async () => {
  const student = await server.signUp();
  const answer = await student.patch('/me', { displayName: '\u200B \u200F' });
  assertRefused(answer, 400, 'invalid_input', 'displayName');
});
