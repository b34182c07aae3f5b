import { getDocumentAsync } from 'expo-document-picker';
import {
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  screen,
  waitFor,
} from '../support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const admin = { role: 'admin' };
const university = {
  id: 'aus',
  name: 'American University of Sharjah',
  emirate: 'Sharjah',
  city: 'Sharjah',
  aliases: ['AUS'],
  emailDomains: [],
};
const at = { universityId: 'aus', universityName: university.name };
const huda = {
  ...at,
  id: 'p1',
  name: 'Huda Al-Tarifi',
  department: 'Law',
  status: 'active',
  reviewCount: 0,
  overall: null,
};
const hoda = { ...huda, id: 'p2', name: 'Hoda Al Tarifi' };
const course = { ...at, id: 'c1', code: 'LAW 101', title: 'Contracts' };

const press = async (text) => fireEvent.press(await screen.findByText(text));
const expectSent = (app, request) =>
  waitFor(() =>
    expect(app.requests).toContainEqual(expect.objectContaining(request))
  );

test('a department narrows a university’s professors', async () => {
  await openApp('/universities/aus/professors', {
    answers: {
      'GET /universities/aus/departments': listOf([
        { name: 'Physics', professorCount: 1 },
      ]),
      'GET /professors': ({ params }) =>
        listOf([params.department ? hoda : huda]),
    },
  });
  await screen.findByText(huda.name);
  await press(/Physics/);
  expect(await screen.findByText(hoda.name)).toBeTruthy();
});

test('an empty list of courses offers to add one', async () => {
  await openApp('/universities/aus/courses', {
    answers: { 'GET /courses': listOf([]) },
  });
  await press('Add a course');
  expect(await screen.findByLabelText('Course code')).toBeTruthy();
});

test('a correction is sent for the entry of the link', async () => {
  const app = await openApp('/suggest-correction?type=course&id=c1', {
    answers: {
      'GET /courses/c1': course,
      'POST /corrections': () => new Promise(() => {}),
    },
  });
  fireEvent.changeText(
    await screen.findByLabelText(/What is wrong/),
    'It is LAW 102.'
  );
  await press('Send');
  await expectSent(app, {
    body: { type: 'course', id: 'c1', text: 'It is LAW 102.' },
  });
});

test('an addition is merged into its look-alike after a question', async () => {
  const item = {
    id: 'q1',
    kind: 'addition',
    day: '2027-03-08T20:00:00Z',
    entry: { ...hoda, type: 'professor' },
    lookAlikes: [huda],
  };
  const app = await openApp('/admin/catalog', {
    user: admin,
    answers: {
      'GET /admin/catalog/queue': listOf([item]),
      'POST /admin/professors/p2/merge': huda,
    },
  });
  await press('Merge');
  await answerDialog('Merge');
  await expectSent(app, {
    route: 'POST /admin/professors/p2/merge',
    body: { intoId: 'p1' },
  });
});

test('duplicates are found beyond an empty page', async () => {
  await openApp('/admin/catalog?show=duplicate', {
    user: admin,
    answers: {
      'GET /admin/catalog/duplicates': ({ params }) =>
        params.cursor
          ? listOf([{ id: 'pair', professors: [huda, hoda] }])
          : listOf([], 'next'),
    },
  });
  expect(await screen.findByText('Different people')).toBeTruthy();
});

test.each([
  [
    'professor',
    'professors',
    { ...huda, aliases: [], courses: [course] },
    huda.name,
  ],
  ['course', 'courses', { ...course, aliases: ['LAW 100'] }, course.title],
  ['university', 'universities', university, 'AUS'],
])(
  'the editor of a %s starts from its record',
  async (type, folder, record, value) => {
    await openApp(`/admin/catalog/edit?type=${type}&id=${record.id}`, {
      user: admin,
      answers: { [`GET /admin/${folder}/${record.id}`]: record },
    });
    expect(await screen.findByDisplayValue(value)).toBeTruthy();
  }
);

test('coverage leads to an import, which waits for its confirmation', async () => {
  const none = { added: 0, matched: 0 };
  const report = {
    format: 'csv',
    rows: 2,
    columns: [],
    examples: [huda.name],
    filledIn: 0,
    universities: none,
    courses: none,
    links: none,
    professors: { added: 1, matched: 0 },
    skippedCount: 1,
    skipped: [{ line: 3, reason: 'placeholder', value: 'TBA' }],
  };
  const route = 'POST /admin/imports?fileName=roster.csv&university=aus';
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///roster.csv', name: 'roster.csv' }],
  });
  const app = await openApp('/admin/coverage', {
    user: admin,
    answers: {
      'GET /admin/coverage': {
        ...listOf([{ ...university, professorCount: 0, courseCount: 0 }]),
        totals: { universities: 1, covered: 0, professors: 0, courses: 0 },
      },
      [`${route}&dryRun=true`]: { ...report, dryRun: true },
      [route]: report,
    },
  });
  fireEvent.press(await screen.findByLabelText(/^Import for/));
  await press('Choose a file');
  expect(app.pathname()).toBe('/admin/import');
  await screen.findByText('“TBA” is a placeholder, not a person.');
  expect(app.requests.map((request) => request.route)).not.toContain(route);

  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  expect(await screen.findByText(/^Imported/)).toBeTruthy();
});
