import {
  act,
  fireEvent,
  listOf,
  openApp,
  screen,
  student,
  waitFor,
  within,
} from '../support';
import {
  course,
  professorPage,
  review,
  universityPage,
} from '../support/ratedPages';

const preview = () => within(screen.getByTestId('review-preview'));
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

async function editOwnReview(changes, answers) {
  const own = { ...review, mine: true, showGrade: false, ...changes };
  const app = await openApp('/professors/huda/review', {
    answers: {
      'GET /professors/huda': { ...professorPage, reviews: listOf([own]) },
      'PUT /professors/huda/review': own,
      ...answers,
    },
  });
  await screen.findByDisplayValue(review.text);
  return app;
}

test('the preview hides the name and the grade until the author shows them', async () => {
  await editOwnReview({ grade: 'B+' });
  expect(preview().getByText('Student')).toBeTruthy();
  expect(preview().queryByText('Grade B+')).toBeNull();

  press('checkbox', 'Show my grade');
  expect(preview().getByText('Grade B+')).toBeTruthy();

  press('switch', 'Post anonymously');
  expect(preview().getByText(student.displayName)).toBeTruthy();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with mail %s, the preview has %i verified marks, as the page will',
  async (mail, marks) => {
    await editOwnReview(
      {},
      { 'GET /me': { ...student, verified: true }, 'GET /meta': { mail } }
    );
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(preview().queryAllByText('Verified student')).toHaveLength(marks);
  }
);

test('a barred student is told before writing anything', async () => {
  await openApp('/professors/huda/review', {
    answers: {
      'GET /professors/huda': professorPage,
      'GET /me/reviews': { ...listOf([]), barred: true },
    },
  });
  expect(await screen.findByText('You can’t write reviews')).toBeTruthy();
  expect(screen.queryByLabelText('Your review')).toBeNull();
});

test('an edit keeps a named review named, and returns to the page', async () => {
  const app = await editOwnReview({ anonymous: false });

  press('button', 'Update review');

  await waitFor(() => expect(app.pathname()).toBe('/professors/huda'));
  expect(
    app.requests.find(({ route }) => route.startsWith('PUT /professors')).body
  ).toMatchObject({
    courseId: course.id,
    ratings: review.ratings,
    anonymous: false,
  });
});

test('an unfinished university review marks each gap and sends nothing', async () => {
  const app = await openApp('/universities/falaj/review', {
    answers: { 'GET /universities/falaj': universityPage },
  });
  fireEvent.changeText(
    await screen.findByLabelText('Your review'),
    'Too short'
  );
  expect(screen.getByText('21 more characters to go')).toBeTruthy();

  press('button', 'Publish');

  expect(await screen.findByText('Use at least 30 characters.')).toBeTruthy();
  expect(screen.getAllByText('This is required.')).toHaveLength(5);
  expect(
    app.requests.filter(({ route }) => route.startsWith('PUT /universities'))
  ).toEqual([]);
});

test('Profile suggests a professor of my courses', async () => {
  const app = await openApp('/profile', {
    answers: {
      'GET /me/review-suggestions': listOf([
        { professor: professorPage, course },
      ]),
      'GET /professors/huda': professorPage,
    },
  });

  fireEvent.press(await screen.findByText(professorPage.name));

  expect(
    await screen.findByText(`${course.code} · ${course.title}`)
  ).toBeTruthy();
  expect(app.pathname()).toBe('/professors/huda/review');
});
