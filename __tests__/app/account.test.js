import { createAccountStore } from '@/stores/accountStore';
import {
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  press,
  refusal,
  screen,
  setOnline,
  student,
  university,
  waitFor,
} from '../support';

const answers = { 'GET /universities': listOf([university]) };
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

test.each([
  ['/sign-up', null, 'At least 8 characters.'],
  ['/legal/privacy', null, 'What anonymous means'],
  ['/legal/contact', null, 'help@example.test'],
  ['/explore', { onboarded: false }, 'Let classmates find me'],
  ['/onboarding', { onboarded: false }, 'Let classmates find me'],
  ['/profile', {}, 'MTH 103 · Calculus I'],
  ['/me/privacy', {}, 'Read receipts'],
  ['/me/password', {}, 'Current password'],
  ['/me/delete', {}, 'Also delete my reviews'],
  ['/admin', { role: 'admin' }, 'Audit log'],
  ['/nowhere', {}, 'Page not found'],
])('%s renders for %j', async (url, user, text) => {
  await openApp(url, { user, answers });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a student is turned away from the admin screens', async () => {
  const app = await openApp('/admin');
  await waitFor(() => expect(app.pathname()).toBe('/explore'));
});

test('a demo server says so, offline says so, and writes are then disabled', async () => {
  await openApp('/me/settings', {
    answers: { 'GET /meta': { demo: true, mail: false } },
  });
  expect(await screen.findByText('Sample data')).toBeOnTheScreen();
  expect(screen.queryByText('Become a verified student')).toBeNull();

  await setOnline(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeDisabled();
});

test('a setting that fails to save goes back, and offers a retry', async () => {
  const outcomes = [
    refusal(500, 'server_error'),
    { ...student, notifications: false },
  ];
  let me = student;
  const save = () => {
    const outcome = outcomes.shift();
    if (outcome.id) me = outcome;
    return outcome;
  };
  await openApp('/me/settings', {
    answers: { 'PATCH /me': save, 'GET /me': () => me },
  });
  const toggle = () => screen.getByRole('switch', { name: 'Notifications' });
  fireEvent.press(toggle());

  await screen.findByText(/on our side/);
  await waitFor(() => expect(toggle()).toBeChecked());
  await press('Try again');
  await waitFor(() => expect(outcomes).toEqual([]));
  await waitFor(() => expect(toggle()).not.toBeChecked());
});

test('Profile offers the notification switch, signing out and deleting the account', async () => {
  const app = await openApp('/profile');
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Delete account'));
  await waitFor(() => expect(app.pathname()).toBe('/me/delete'));
});

test('a language chosen offline reaches the account with the connection', async () => {
  const app = await openApp('/me/settings', {
    answers: { 'PATCH /me': ({ body }) => ({ ...student, ...body }) },
  });
  const saved = () => app.requests.filter(({ route }) => route === 'PATCH /me');
  await setOnline(false);
  await press('العربية', 'radio');
  expect(saved()).toEqual([]);

  await setOnline(true);
  await waitFor(() => expect(saved()[0]?.body).toEqual({ language: 'ar' }));
});

test('signing out asks first when there is unsent work', async () => {
  const useNote = createAccountStore('note', () => ({}), {
    keepOnExpiry: true,
    hasUnsentWork: ({ text }) => Boolean(text),
  });
  const app = await openApp('/me/settings');
  useNote.setState({ text: 'unsent' });

  await press('Sign out');
  await answerDialog('Cancel');
  expect(app.pathname()).toBe('/me/settings');

  await press('Sign out');
  await answerDialog('Sign out');
  await waitFor(() => expect(app.pathname()).toBe('/sign-in'));
  expect(app.requests.map(({ route }) => route)).toContain(
    'POST /auth/signout'
  );
});

test('a reset code sets a new password and signs in', async () => {
  const app = await openApp('/reset-password', {
    user: null,
    answers: {
      'POST /auth/reset-code': '',
      'POST /auth/reset-password': '',
      'POST /auth/signin': { token: 'new', user: student },
      'GET /me': student,
    },
  });
  type('Email', student.email);
  await press('Send code');
  await screen.findByText(/a code is on its way/);
  type('Code', '١٢٣٤ ٥٦٧٨');
  type('New password', 'a better password');
  await press('Set password and sign in');

  await waitFor(() => expect(app.pathname()).toBe('/explore'));
  const { body } = app.requests.find(
    ({ route }) => route === 'POST /auth/reset-password'
  );
  expect(body).toEqual({
    email: student.email,
    code: '12345678',
    password: 'a better password',
  });
});

test('without a mail server, the reset screen names the contact address', async () => {
  await openApp('/reset-password', {
    user: null,
    answers: {
      'GET /meta': { mail: false, contactEmail: 'desk@example.test' },
    },
  });
  expect(
    await screen.findByText(/Write to desk@example.test/)
  ).toBeOnTheScreen();
});

test('a code sent to a university address earns the verified mark', async () => {
  let me = student;
  await openApp('/me/verify', {
    answers: {
      'GET /me': () => me,
      'POST /me/verification-code': '',
      'POST /me/verification': () => (me = { ...student, verified: true }),
    },
  });
  type('University email', 'sara@falaj.example');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '12345678');
  await press('Confirm');
  expect(await screen.findByText('You are verified')).toBeOnTheScreen();
});

test.each([
  ['without a mail server', { answers: { 'GET /meta': { mail: false } } }],
  [
    'without a known domain',
    { user: { university: { ...university, emailDomains: [] } } },
  ],
])('verification is not offered %s', async (_case, options) => {
  await openApp('/me/verify', options);
  expect(
    await screen.findByText('Verification isn’t available')
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('University email')).toBeNull();
});
