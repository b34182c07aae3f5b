import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '#domain/time.js';
import { runCli } from '../support/cli.js';
import { assertRefused, PASSWORD } from '../support/client.js';
import { startMailServer } from '../support/mail.js';
import { useServer } from '../support/useServer.js';

const mail = await startMailServer();
after(mail.close);
const server = await useServer({ env: { SMTP_URL: mail.url } });
const withoutMail = await useServer();
const { guest } = server;
const password = 'a brand new password';

async function askForReset(email) {
  await guest.ok.post('/auth/reset-code', { email });
  return mail.take(email);
}

test('a mailed code resets the password once, and ends every session', async () => {
  const student = await server.signUp({ language: 'ar' });
  const { email } = student;
  const { code, subject } = await askForReset(email);
  assert.equal(subject, 'رمز إعادة تعيين كلمة المرور');

  await guest.ok.post('/auth/reset-password', { email, code, password });
  assertRefused(await student.get('/me'), 401, 'signed_out');
  assertRefused(
    await guest.post('/auth/signin', { email, password: PASSWORD }),
    401,
    'wrong_password'
  );
  await guest.ok.post('/auth/signin', { email, password });
  assertRefused(
    await guest.post('/auth/reset-password', { email, code, password }),
    400,
    'wrong_code',
    'code'
  );
});

test('a reset ends the pause that forgetting the password brought on', async () => {
  const { email } = await server.signUp();
  const signIn = () => guest.post('/auth/signin', { email, password });
  await Promise.all(Array.from({ length: 10 }, signIn));
  assertRefused(await signIn(), 429, 'too_many_attempts');

  const { code } = await askForReset(email);
  await guest.ok.post('/auth/reset-password', { email, code, password });
  assert.equal((await signIn()).status, 200);
});

test('a reset does not tell whether an address has an account', async () => {
  const email = 'nobody@example.test';
  assert.equal((await guest.post('/auth/reset-code', { email })).status, 204);
  assertRefused(
    await guest.post('/auth/reset-password', {
      email,
      code: '12345678',
      password,
    }),
    400,
    'wrong_code'
  );
  assert.deepEqual(mail.inbox, []);
});

test('a code dies after five wrong tries, or half an hour', async () => {
  const { email } = await server.signUp();
  const reset = (code) =>
    guest.post('/auth/reset-password', { email, code, password });

  const guessed = await askForReset(email);
  for (let guess = 0; guess < 5; guess++) await reset(String(guess));
  assertRefused(await reset(guessed.code), 400, 'wrong_code');

  const late = await askForReset(email);
  server.clock.advance(31 * MINUTE);
  assertRefused(await reset(late.code), 400, 'wrong_code');
});

test('one address gets at most five codes an hour', async () => {
  const { email } = await server.signUp();
  for (let sent = 0; sent < 5; sent++) await askForReset(email);
  assertRefused(
    await guest.post('/auth/reset-code', { email }),
    429,
    'rate_limited'
  );
});

test('without a mail server the operator issues the code', async () => {
  const { email } = await withoutMail.signUp();
  assert.equal((await withoutMail.guest.ok.get('/meta')).mail, false);
  assertRefused(
    await withoutMail.guest.post('/auth/reset-code', { email }),
    409,
    'mail_not_set_up'
  );

  const { stdout } = await runCli(
    ['reset-password', email.toUpperCase()],
    withoutMail.env
  );
  const [, code] = /: (\d{8})\n/.exec(stdout);
  await withoutMail.guest.ok.post('/auth/reset-password', {
    email,
    code,
    password,
  });
  await withoutMail.guest.ok.post('/auth/signin', { email, password });
});

test('an address at the university earns the mark, for that university only', async () => {
  const student = await server.signUp();
  await student.ok.post('/me/verification-code', {
    email: 'Sample@Students.ZU.ac.ae',
  });
  const { code } = await mail.take('sample@students.zu.ac.ae');

  assertRefused(
    await student.post('/me/verification', { code: '1' }),
    400,
    'wrong_code'
  );
  assert.equal(
    (await student.ok.post('/me/verification', { code })).verified,
    true
  );
  assert.equal(
    (await student.ok.patch('/me', { universityId: 'aus' })).verified,
    false
  );
});

test('a look-alike domain gets no code', async () => {
  const student = await server.signUp();
  for (const email of [
    'a@notzu.ac.ae',
    'a@zu.ac.ae.example.test',
    'zu.ac.ae@example.test',
  ]) {
    assertRefused(
      await student.post('/me/verification-code', { email }),
      400,
      'not_university_email',
      'email'
    );
  }
});

test('a message that the mail server refuses is reported', async () => {
  const student = await server.signUp();
  assertRefused(
    await student.post('/me/verification-code', { email: 'bounce@zu.ac.ae' }),
    502,
    'mail_failed'
  );
});
