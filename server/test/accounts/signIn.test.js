import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/time.js';
import {
  assertRefused,
  createClient,
  PASSWORD,
  UNIVERSITY,
} from '../support/client.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const { guest } = server;
const form = {
  password: PASSWORD,
  displayName: 'Sara',
  universityId: UNIVERSITY,
};

test('an email is one account whatever its case, and a client sets no role or tier', async () => {
  const { user } = await guest.ok.post('/auth/signup', {
    ...form,
    email: ' Sara@Example.test',
    role: 'admin',
    tier: 'max',
    verified: true,
  });
  assert.deepEqual(
    [user.email, user.role, user.tier, user.verified],
    ['sara@example.test', 'student', 'free', false]
  );
  assert.equal(user.passwordHash, undefined);
  assert.ok(Date.parse(user.termsAcceptedAt));

  const again = await guest.post('/auth/signup', {
    ...form,
    email: 'sara@example.test',
  });
  assertRefused(again, 409, 'email_in_use', 'email');
});

test('five sign-ups at once with one email make one account', async () => {
  const answers = await Promise.all(
    Array.from({ length: 5 }, () =>
      guest.post('/auth/signup', { ...form, email: 'race@example.test' })
    )
  );
  assert.deepEqual(
    answers.map(({ status }) => status).sort(),
    [200, 409, 409, 409, 409]
  );
});

test('bad input names each field and its cause', async () => {
  const { status, body } = await guest.post('/auth/signup', {
    email: 'nope',
    password: 'short',
    displayName: 'a\0b',
  });
  assert.equal(status, 400);
  assert.deepEqual(
    Object.entries(body.fields).map(([field, { code }]) => `${field} ${code}`),
    [
      'displayName bad_characters',
      'email invalid_email',
      'password too_short',
      'universityId required',
    ]
  );
  const unknown = await guest.post('/auth/signup', {
    ...form,
    email: 'x@example.test',
    universityId: 'nowhere',
  });
  assertRefused(unknown, 400, 'unknown_university', 'universityId');
});

test('passwords are stored as argon2id and tokens as digests', async () => {
  const student = await server.signUp();
  const row = await server.context.db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['passwordHash', 'sessions.id'])
    .where('users.id', '=', student.id)
    .executeTakeFirst();
  assert.match(row.passwordHash, /^\$argon2id\$/);
  assert.notEqual(row.id, student.token);
});

test('a wrong password and an unknown email answer alike', async () => {
  const { email } = await server.signUp();
  const wrong = await guest.post('/auth/signin', {
    email,
    password: 'not the password',
  });
  const unknown = await guest.post('/auth/signin', {
    email: 'nobody@example.test',
    password: PASSWORD,
  });
  assertRefused(wrong, 401, 'wrong_password');
  assert.deepEqual(unknown.body, wrong.body);
});

test('ten wrong passwords pause that email for a quarter of an hour', async () => {
  const { email } = await server.signUp();
  for (let guess = 0; guess < 10; guess++)
    await guest.post('/auth/signin', { email, password: `guess ${guess}` });
  const paused = await guest.post('/auth/signin', {
    email,
    password: PASSWORD,
  });
  assertRefused(paused, 429, 'too_many_attempts');
  assert.ok(paused.headers.get('retry-after') > 0);

  server.clock.advance(15 * MINUTE);
  await guest.ok.post('/auth/signin', { email, password: PASSWORD });
});

test('signing out ends that session and no other', async () => {
  const phone = await server.signUp();
  const { token } = await guest.ok.post('/auth/signin', {
    email: phone.email,
    password: PASSWORD,
  });
  assert.equal((await phone.post('/auth/signout')).status, 204);
  assertRefused(await phone.get('/me'), 401, 'signed_out');
  await createClient(server, token).ok.get('/me');
});

test('a session lives while it is used, and ends after 90 idle days', async () => {
  const student = await server.signUp();
  for (let visit = 0; visit < 2; visit++) {
    server.clock.advance(89 * DAY);
    await student.ok.get('/me');
  }
  server.clock.advance(91 * DAY);
  assertRefused(await student.get('/me'), 401, 'signed_out');
});

test('an account survives a restart', async () => {
  const student = await server.signUp();
  await server.restart();
  assert.equal((await student.ok.get('/me')).id, student.id);
});

test('a session’s id ends that session alone, and signs nobody in', async () => {
  const user = await server.signUp();
  const other = await server.guest.ok.post('/auth/signin', {
    email: user.email,
    password: PASSWORD,
  });
  assertRefused(
    await createClient(server, other.sessionId).get('/me'),
    401,
    'signed_out'
  );

  await server.guest.ok.delete(`/auth/sessions/${other.sessionId}`);
  assertRefused(
    await createClient(server, other.token).get('/me'),
    401,
    'signed_out'
  );
  await user.ok.get('/me');
});
