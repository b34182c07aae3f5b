import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import {
  act,
  fireEvent,
  listOf,
  openApp,
  press,
  refusal,
  screen,
  setOnline,
  waitFor,
} from '../support';

const createdAt = '2027-03-01T08:00:00.000Z';
const thread = {
  id: 't1',
  title: 'What is a limit?',
  courseId: 'calculus',
  courseCode: 'MTH 103',
  updatedAt: createdAt,
};
const allowance = {
  limit: 10,
  remaining: 7,
  resetsAt: '2100-01-01T20:00:00.000Z',
};
const MARKDOWN =
  '# Limits\n\nA **bound** & `x < 1`.\n\n3. First\n4. Second\n   - [x] Inner\n\n> Quoted\n\n| a | b |\n|---|---|\n| cell | 2 |\n\n```js\nf(x)\n```\n\n[Notes](https://notes.example)';
const answers = {
  'GET /ai/allowance': allowance,
  'GET /ai/threads': listOf([thread]),
  'GET /ai/threads/t1': thread,
  'GET /ai/threads/t1/messages': listOf([
    { id: 'm2', threadId: 't1', role: 'assistant', text: MARKDOWN },
    { id: 'm1', threadId: 't1', role: 'user', text: thread.title },
  ]),
};
const plan = {
  id: 'p1',
  courseCode: 'MTH 103',
  courseTitle: 'Calculus I',
  examDate: '2100-01-20',
  hoursPerWeek: 6,
  saved: false,
  weeks: [{ week: 1, startsOn: '2100-01-13', topics: ['Series'], hours: 6 }],
};

test('a past thread opens with its Markdown drawn as text', async () => {
  await openApp('/hakeem', { answers });
  expect(await screen.findByText('7 messages left today')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText(thread.title));
  for (const text of [
    'Limits',
    'A bound & x < 1.',
    '4.',
    'Inner',
    'Quoted',
    'cell',
    'f(x)',
    'Notes (https://notes.example)',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('sending is disabled offline, and a spent allowance opens the Paywall', async () => {
  const app = await openApp('/threads/t1', {
    answers: {
      ...answers,
      'POST /ai/threads/t1/messages': refusal(402, 'allowance_spent'),
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'Why?');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await setOnline(true);
  await press('Send');
  await waitFor(() => expect(app.pathname()).toBe('/paywall'));
});

async function pickExamDate(date) {
  await press('Exam date');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
}

test('a plan is made from the picked date and my own topics, then saved', async () => {
  const app = await openApp('/plans/new', {
    answers: {
      'POST /ai/plans': plan,
      'PUT /ai/plans/p1/saved': { ...plan, saved: true },
    },
  });
  await pickExamDate(new Date(2100, 0, 20, 23, 30));
  fireEvent.changeText(screen.getByLabelText(/Topics/), 'Series\n\n Limits ');
  await press('Make plan');
  expect(await screen.findByText('Week 1')).toBeOnTheScreen();
  expect(app.pathname()).toBe('/plans/p1');
  expect(
    app.requests.find(({ route }) => route === 'POST /ai/plans').body
  ).toEqual({
    courseId: 'calculus',
    examDate: '2100-01-20',
    hoursPerWeek: 6,
    topics: ['Series', 'Limits'],
  });
  await press('Save plan');
  await waitFor(() => expect(screen.queryByText('Save plan')).toBeNull());
});

test('saved plans are listed in Arabic', async () => {
  await openApp('/me/plans', {
    language: 'ar',
    user: { language: 'ar' },
    answers: { 'GET /ai/plans': listOf([plan]) },
  });
  expect(
    await screen.findByText(/الامتحان في.*20 يناير 2100/)
  ).toBeOnTheScreen();
});

test('a moderator sees a reported answer with its question', async () => {
  const report = {
    id: 'm2',
    question: 'Is 1 prime?',
    answer: '**Yes**',
    reason: 'Wrong',
    createdAt,
  };
  await openApp('/admin/answers', {
    user: { role: 'admin' },
    answers: { 'GET /admin/answers': listOf([report]) },
  });
  for (const text of ['Is 1 prime?', 'Yes', 'Wrong'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});
