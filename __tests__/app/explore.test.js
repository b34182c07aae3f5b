import { Skeleton } from '@/components/ui';
import {
  act,
  fireEvent,
  listOf,
  openApp,
  refusal,
  screen,
  setOnline,
  student,
  university,
  waitFor,
} from '../support';

const here = {
  universityId: university.id,
  universityName: university.name,
  universityNameAr: university.nameAr,
};
const huda = {
  type: 'professor',
  id: 'huda',
  name: 'Huda Al-Tarifi',
  department: 'Mathematics',
  reviewCount: 12,
  overall: 4.3,
  ...here,
};
const omar = {
  ...huda,
  id: 'omar',
  name: 'Omar Veltri',
  reviewCount: 0,
  overall: null,
};
const falaj = {
  ...university,
  type: 'university',
  aliases: [],
  reviewCount: 4,
  overall: 3.9,
};
const [calculus] = student.courses;

function search({ params: { q, type } }) {
  const matches = [huda, falaj].filter(({ name }) =>
    name.toLowerCase().includes(q)
  );
  return listOf(matches.filter((match) => !type || match.type === type));
}

const ANSWERS = {
  'GET /search': search,
  'GET /universities': listOf([falaj]),
  'GET /professors': listOf([omar]),
  'GET /professors/similar': listOf([]),
  'GET /courses': listOf([
    { id: 'optics', code: 'PHY 210', title: 'Optics', ...here },
  ]),
  'GET /me/courses': listOf([
    { ...calculus, professors: [{ ...huda, name: 'Rana Qorrani' }] },
  ]),
  'GET /rankings/professors': listOf([huda]),
  'GET /rankings/universities': listOf([]),
};
const open = (url, answers, options) =>
  openApp(url, { answers: { ...ANSWERS, ...answers }, ...options });

async function type(text) {
  fireEvent.changeText(
    screen.getByLabelText('Professor, university or course'),
    text
  );
  await act(() => jest.advanceTimersByTimeAsync(300));
}

describe('before any typing', () => {
  test('shows who teaches my courses, the best rated and everyone else', async () => {
    await open('/explore');
    for (const text of [
      'Rana Qorrani',
      'Huda Al-Tarifi',
      'Omar Veltri',
      'Mathematics · No reviews yet',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('a link to an unknown university browses my own', async () => {
    await open('/explore?universityId=nowhere');
    expect(await screen.findByText('Rana Qorrani')).toBeOnTheScreen();
  });

  test('lists universities by emirate, in Arabic too', async () => {
    await open('/explore/universities', {}, { language: 'ar' });
    expect(await screen.findByText('مؤسسة واحدة')).toBeOnTheScreen();
    expect(screen.getByText('جامعتي')).toBeOnTheScreen();
  });

  test('lists my courses and the university’s', async () => {
    await open('/explore/courses');
    expect(await screen.findByText('Optics')).toBeOnTheScreen();
    expect(screen.getByText('Calculus I')).toBeOnTheScreen();
  });

  test('an empty catalogue offers to add its first professor', async () => {
    const app = await open('/explore', { 'GET /professors': listOf([]) });
    fireEvent.press(await screen.findByText('Add a professor'));
    expect(app.pathname()).toBe('/professors/new');
  });
});

describe('searching', () => {
  afterEach(() => type(''));

  test('shows a match from another tab', async () => {
    await open('/explore');
    await type('falaj');
    expect(await screen.findByText('Best matches')).toBeOnTheScreen();
    expect(screen.queryByText(/No match/)).toBeNull();
  });

  test('the best match is loaded ahead once the typing has stopped', async () => {
    const app = await open('/explore');
    const loadsOfHuda = () =>
      app.requests.filter(({ route }) => route === 'GET /professors/huda');
    await type('huda');
    expect(loadsOfHuda()).toHaveLength(0);
    await waitFor(() => expect(loadsOfHuda()).toHaveLength(1), {
      timeout: 3000,
    });
  });

  test('offers retry after a failure', async () => {
    await open('/explore', { 'GET /search': refusal(500, 'server_error') });
    await type('huda');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(await screen.findByText('Try again')).toBeOnTheScreen();
  });

  test('offline, does not pass the last results off as the answer', async () => {
    await open('/explore');
    await type('huda');
    await screen.findByText('Huda Al-Tarifi');
    await setOnline(false);
    await type('omar');
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Huda Al-Tarifi')).toBeNull();
  });
});

describe('adding a professor', () => {
  const posts = (app) =>
    app.requests.filter(({ route }) => route === 'POST /professors');

  test('a quick submit shows likely matches first, and a second one adds', async () => {
    const app = await open('/professors/new', {
      'GET /professors/similar': listOf([huda]),
      'POST /professors': { ...omar, existing: false },
    });
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Hoda Tareefi');
    fireEvent.press(screen.getByText('Add professor'));
    await act(() => jest.advanceTimersByTimeAsync(300));
    expect(await screen.findByText('Is it one of these?')).toBeOnTheScreen();
    expect(posts(app)).toEqual([]);

    fireEvent.press(screen.getByText('None of these: add professor'));
    await waitFor(() => expect(app.pathname()).toBe('/professors/omar'));
    expect(posts(app)[0].body).toMatchObject({
      name: 'Hoda Tareefi',
      universityId: university.id,
    });
  });

  test('a refusal appears beside the name, which is kept', async () => {
    const code = 'professor_withdrawn';
    await open('/professors/new?name=Ines%20Drumlow', {
      'POST /professors': refusal(409, code, {
        name: { code, message: 'withdrawn' },
      }),
    });
    fireEvent.press(screen.getByText('Add professor'));
    expect(await screen.findByText(/withdrawn/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ines Drumlow')).toBeOnTheScreen();
  });
});

test('a course card stops loading when the network goes', async () => {
  await open('/explore', { 'GET /me/courses': refusal(0) });
  expect(screen.UNSAFE_queryAllByType(Skeleton)).not.toEqual([]);

  await setOnline(false);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByText(calculus.code)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Skeleton)).toEqual([]);
});
