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

const person = (id, displayName, more) => ({
  id,
  displayName,
  avatarUrl: null,
  universityId: university.id,
  universityName: university.name,
  universityNameAr: university.nameAr,
  major: 'Law',
  year: 3,
  state: 'none',
  ...more,
});

const noor = person('noor', 'Noor Halwani', {
  sharedCourses: 2,
  mutualCount: 1,
  sameMajorAndYear: false,
});
const zaid = person('zaid', 'Zaid Qarmouti', { state: 'incoming' });
const profile = {
  ...noor,
  bio: 'Chess and chemistry',
  courses: [{ ...student.courses[0], shared: true }],
  mutuals: [zaid],
};

const answers = {
  'GET /connections/counts': { connected: 4, incoming: 1, requested: 0 },
  'GET /connections': ({ params }) =>
    listOf(params.state === 'incoming' ? [zaid] : []),
  'GET /connections/suggestions': listOf([noor]),
  'GET /users/noor': profile,
  'PUT /connections/noor': { state: 'requested' },
};

const routesOf = (app) => app.requests.map(({ route }) => route);

test('a suggestion gives its strongest reason, and stays in place once asked', async () => {
  await openApp('/messages/people', { answers });
  expect(await screen.findByText('2 shared courses')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Accept Zaid Qarmouti' })
  ).toBeEnabled();
  await press('Connect with Noor Halwani');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('reasons take Arabic plurals', async () => {
  await openApp('/messages/people', { answers, language: 'ar' });
  expect(await screen.findByText('مساقان مشتركان')).toBeOnTheScreen();
});

test('a profile shows what is shared, and cannot connect offline', async () => {
  await openApp('/people/noor', { answers });
  expect(await screen.findByText('Chess and chemistry')).toBeOnTheScreen();
  expect(screen.getByText('Shared')).toBeOnTheScreen();
  await setOnline(false);
  expect(
    screen.getByRole('button', { name: 'Connect with Noor Halwani' })
  ).toBeDisabled();
});

test('removing a connection asks first', async () => {
  const app = await openApp('/people/noor', {
    answers: {
      ...answers,
      'GET /users/noor': { ...profile, state: 'connected' },
      'DELETE /connections/noor': '',
    },
  });
  await press('Connected. Remove Noor Halwani');
  expect(routesOf(app)).not.toContain('DELETE /connections/noor');
  await answerDialog('Remove');
  expect(await screen.findByText('Connect')).toBeOnTheScreen();
});

test('someone who is gone, or has blocked me, is a missing page', async () => {
  await openApp('/people/noor', {
    answers: { 'GET /users/noor': refusal(404, 'not_found') },
  });
  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

test('my connections offer the next step when empty, and switch to requests', async () => {
  await openApp('/me/connections', { answers });
  expect(
    await screen.findByRole('button', { name: 'Find people' })
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Requests (1)' }));
  expect(await screen.findByText('Zaid Qarmouti')).toBeOnTheScreen();
});

test('a blocked person is unblocked from the list', async () => {
  const app = await openApp('/me/blocked', {
    answers: { 'GET /blocks': listOf([noor]), 'DELETE /blocks/noor': '' },
  });
  await press('Unblock Noor Halwani');
  await waitFor(() => expect(routesOf(app)).toContain('DELETE /blocks/noor'));
});

test('a moderator suspends the sender of a reported message', async () => {
  const time = '2027-01-05T10:00:00.000Z';
  const report = {
    id: 'r1',
    user: noor,
    reason: 'Selling',
    messageText: 'Essays for sale',
    messageSentAt: time,
    createdAt: time,
    openReports: 1,
  };
  const app = await openApp('/admin/people', {
    user: { role: 'admin' },
    answers: {
      'GET /admin/user-reports': listOf([report]),
      'PUT /admin/suspensions/noor': '',
    },
  });
  expect(await screen.findByText('Essays for sale')).toBeOnTheScreen();
  await press('Suspend');
  await answerDialog('Suspend');
  await waitFor(() =>
    expect(routesOf(app)).toContain('PUT /admin/suspensions/noor')
  );
});
