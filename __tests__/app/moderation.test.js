import {
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  screen,
  waitFor,
} from '../support';

const user = { role: 'admin' };

const reported = {
  id: 'r1',
  status: 'reported',
  edition: 2,
  target: {
    type: 'university',
    id: 'u1',
    name: 'Zayed University',
    nameAr: null,
  },
  review: {
    kind: 'university',
    text: 'The text as it is now.',
    ratings: { reputation: 1, socialLife: 2, clubs: 3, wifi: 4, costValue: 5 },
  },
  reportCount: 3,
  reported: [
    { text: 'The text as it was.', reasons: ['Spam', 'Spam', 'Untrue'] },
  ],
  reportedOn: '2027-01-04T20:00:00.000Z',
  barred: false,
};

const openQueue = () =>
  openApp('/admin/reviews', {
    user,
    answers: {
      'GET /admin/reviews': { ...listOf([reported]), total: 1 },
      'POST /admin/review-rulings': { id: 'ruling', count: 1 },
      'PUT /admin/reviews/r1/bar': {},
    },
  });

test('the queue shows the text as reported, and rules on the edition that was read', async () => {
  const app = await openQueue();
  expect(await screen.findByText('The text as it was.')).toBeTruthy();
  expect(screen.getByText('• Spam (2)')).toBeTruthy();

  fireEvent.press(
    screen.getByLabelText('Select the review of Zayed University')
  );
  fireEvent.press(await screen.findByText('Hide 1'));
  await waitFor(() =>
    expect(app.requests).toContainEqual(
      expect.objectContaining({
        body: { decision: 'hide', ids: ['r1'], editions: { r1: 2 } },
      })
    )
  );
});

test('barring an author asks first', async () => {
  const app = await openQueue();
  const routes = () => app.requests.map(({ route }) => route);
  fireEvent.press(await screen.findByText('Bar the author'));
  expect(routes()).not.toContain('PUT /admin/reviews/r1/bar');
  await answerDialog('Bar');
  await waitFor(() => expect(routes()).toContain('PUT /admin/reviews/r1/bar'));
});

test('the log words an entry and its details', async () => {
  const entry = {
    id: 'e1',
    action: 'professor.edited',
    moderatorName: null,
    targetType: 'professor',
    targetId: 'p1',
    targetName: 'Omar Veltri',
    details: { changes: { department: 'Physics' } },
    createdAt: '2027-01-05T08:00:00.000Z',
  };
  await openApp('/admin/log', {
    user,
    answers: { 'GET /admin/log': listOf([entry]) },
  });
  expect(await screen.findByText('Edited a professor')).toBeTruthy();
  expect(screen.getByText('Department: Physics')).toBeTruthy();
  expect(screen.getByText(/Former moderator/)).toBeTruthy();
});
