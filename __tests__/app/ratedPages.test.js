import {
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  refusal,
  screen,
  university,
  waitFor,
} from '../support';
import {
  course,
  professorPage,
  review,
  universityPage,
} from '../support/ratedPages';

const openProfessor = (changes, answers, options) =>
  openApp('/professors/huda', {
    answers: {
      'GET /professors/huda': { ...professorPage, ...changes },
      ...answers,
    },
    ...options,
  });

test('a professor page speaks its numbers, and dates a review by month', async () => {
  await openProfessor();

  expect(
    await screen.findByLabelText('Teaching quality: 4.7 out of 5')
  ).toBeTruthy();
  expect(screen.getByText('67%')).toBeTruthy();
  expect(await screen.findByText('March 2026')).toBeTruthy();
  expect(screen.getByText('Verified student')).toBeTruthy();
});

test('a professor page is drawn in Arabic', async () => {
  await openProfessor({}, {}, { language: 'ar' });

  expect(await screen.findByText('3 تقييمات')).toBeTruthy();
  expect(screen.getByText(university.nameAr)).toBeTruthy();
});

test('the course that a link names leads the filter, where it can be seen', async () => {
  const optics = { ...professorPage.courses[0], id: 'optics', code: 'PHY 210' };
  await openApp('/professors/huda?courseId=optics', {
    answers: {
      'GET /professors/huda': {
        ...professorPage,
        courseId: 'optics',
        courses: [...professorPage.courses, optics],
      },
    },
  });
  await screen.findByText('March 2026');

  const [, first] = screen.getAllByRole('radio');
  expect(first).toHaveTextContent('PHY 210');
  expect(first).toBeChecked();
});

test('a locked page cannot be rated', async () => {
  await openProfessor({ locked: true, addedByStudent: true });

  expect(await screen.findByText('Closed to new reviews')).toBeTruthy();
  expect(screen.getByText('Added by a student')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Rate' })).toBeNull();
});

test('a helpful vote that fails is taken back', async () => {
  await openProfessor(
    {},
    { 'PUT /reviews/first/helpful': refusal(500, 'server_error') }
  );

  fireEvent.press(await screen.findByText('Helpful · 2'));

  expect(await screen.findByText('Try again')).toBeTruthy();
  expect(await screen.findByText('Helpful · 2')).toBeTruthy();
});

test('a university page counts its catalogue and invites the first review', async () => {
  await openApp('/universities/falaj', {
    answers: { 'GET /universities/falaj': universityPage },
  });

  expect(await screen.findByLabelText('WiFi: 4.0 out of 5')).toBeTruthy();
  expect(screen.getByText('1,200')).toBeTruthy();
  expect(await screen.findByText('Write the first review')).toBeTruthy();
});

test('a course page leads to its professor, narrowed to that course', async () => {
  const app = await openApp('/courses/calculus', {
    answers: {
      'GET /courses/calculus': {
        ...course,
        universityId: university.id,
        university,
        professors: [professorPage],
      },
      'GET /professors/huda': professorPage,
    },
  });

  fireEvent.press(await screen.findByText(professorPage.name));

  await screen.findByText(review.text);
  expect(
    app.requests.find(({ route }) => route === 'GET /professors/huda').params
      .courseId
  ).toBe(course.id);
});

test('Compare marks the higher value only, and drops an entry that is gone', async () => {
  const other = {
    ...universityPage,
    id: 'wadi',
    name: 'Wadi College',
    averages: { ...universityPage.averages, clubs: 3.7 },
  };
  await openApp('/compare?type=university&ids=falaj,gone,wadi', {
    answers: {
      'GET /universities/falaj': universityPage,
      'GET /universities/gone': refusal(404, 'not_found'),
      'GET /universities/wadi': other,
    },
  });

  expect(
    await screen.findByLabelText('Clubs, Falaj University, 4.3, highest')
  ).toBeTruthy();
  expect(screen.getAllByLabelText(/highest/)).toHaveLength(1);
});

test('rankings show the mean of the chosen criterion', async () => {
  await openApp('/rankings?type=university&criterion=clubs', {
    answers: {
      'GET /rankings/universities': ({ params }) =>
        listOf([
          {
            ...universityPage,
            rank: 1,
            value: universityPage.averages[params.criterion],
          },
        ]),
    },
  });

  expect(await screen.findByText('4.3')).toBeTruthy();
});

test('a saved entry is removed, with undo', async () => {
  const app = await openApp('/me/saved', {
    answers: {
      'GET /me/saved': listOf([{ ...professorPage, type: 'professor' }]),
      'DELETE /me/saved/professor/huda': {},
      'PUT /me/saved/professor/huda': {},
    },
  });

  fireEvent.press(
    await screen.findByLabelText('Remove Huda Al Tarifi from saved')
  );
  fireEvent.press(await screen.findByText('Undo'));

  await waitFor(() =>
    expect(app.requests.map(({ route }) => route)).toContain(
      'PUT /me/saved/professor/huda'
    )
  );
});

test('my reviews say what a moderator did, and ask before deleting', async () => {
  const target = { type: 'professor', id: 'huda', name: professorPage.name };
  const app = await openApp('/me/reviews', {
    answers: {
      'GET /me/reviews': listOf([
        {
          ...review,
          mine: true,
          status: 'hidden',
          outcome: 'hidden',
          target,
          editable: true,
        },
      ]),
      'DELETE /reviews/first': {},
    },
  });
  expect(await screen.findByText(/A moderator hid this review/)).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await answerDialog('Delete');

  await waitFor(() =>
    expect(app.requests.map(({ route }) => route)).toContain(
      'DELETE /reviews/first'
    )
  );
});
