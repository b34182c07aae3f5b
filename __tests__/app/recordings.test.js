import { getDocumentAsync } from 'expo-document-picker';
import { useVideoPlayer } from 'expo-video';
import {
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  press,
  refusal,
  screen,
  student,
  waitFor,
} from '../support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const lecture = {
  id: 'r1',
  courseId: 'calculus',
  courseCode: 'MTH 103',
  courseTitle: 'Calculus I',
  universityName: 'Zayed University',
  professorId: null,
  title: 'Limits',
  durationSec: 3725,
  positionSec: 0,
  minTier: 'pro',
  locked: false,
};
const playback = {
  url: '/api/playback/ticket',
  expiresAt: '2100-01-01T00:00:00Z',
  positionSec: 0,
};

test('a locked recording shows the Paywall, and plays after a purchase', async () => {
  let tier = 'free';
  const app = await openApp('/recordings/r1', {
    answers: {
      'GET /me': () => ({ ...student, tier }),
      'GET /recordings/r1': () => ({ ...lecture, locked: tier === 'free' }),
      'GET /recordings/r1/play': playback,
      'POST /billing/verify': ({ body }) => ({
        ...student,
        tier: (tier = body.receipt.tier),
      }),
    },
  });
  await screen.findByText('This recording needs Pro or Max');
  expect(app.requests.map(({ route }) => route)).not.toContain(
    'GET /recordings/r1/play'
  );

  await press('Subscribe to Pro');
  expect(await screen.findByText('0.75×')).toBeOnTheScreen();
  expect(useVideoPlayer).toHaveBeenLastCalledWith(
    expect.stringMatching(/^http.*\/api\/playback\/ticket$/),
    expect.any(Function)
  );
});

test('a tier that has expired meanwhile leads to the Paywall', async () => {
  await openApp('/recordings/r1', {
    answers: {
      'GET /recordings/r1': lecture,
      'GET /recordings/r1/play': refusal(403, 'tier_required'),
    },
  });
  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
});

test('the Paywall says when purchases are not set up', async () => {
  await openApp('/paywall', { answers: { 'GET /meta': { purchases: false } } });
  expect(
    await screen.findByText('Purchases are not set up on this server.')
  ).toBeOnTheScreen();
  expect(screen.getByText('Unlimited messages to Hakeem')).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe to Pro')).toBeNull();
});

test('restoring with nothing bought says so', async () => {
  await openApp('/paywall', { answers: { 'POST /billing/restore': student } });
  await press('Restore purchases');
  expect(
    await screen.findByText('This account has no active purchase.')
  ).toBeOnTheScreen();
});

test('a moderator deletes a recording after a question', async () => {
  const app = await openApp('/admin/recordings', {
    user: { role: 'admin' },
    answers: {
      'GET /recordings': listOf([lecture]),
      'DELETE /recordings/r1': null,
    },
  });
  expect(await screen.findByText(/1:02:05/)).toBeOnTheScreen();
  await press('Delete “Limits”');
  await answerDialog('Delete');
  await waitFor(() =>
    expect(app.requests.map(({ route }) => route)).toContain(
      'DELETE /recordings/r1'
    )
  );
});

test('a file over the limit is not sent, and a linked one is refused beside its field', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.mp4', name: 'a.mp4', size: 2 ** 33 }],
  });
  const app = await openApp('/admin/recordings/new?courseId=calculus', {
    user: { role: 'admin' },
    answers: {
      'POST /recordings/link': refusal(422, 'video_not_found', {
        videoPath: { code: 'video_not_found' },
      }),
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Limits');
  await press('Video file');
  await screen.findByText('a.mp4');
  await press('Upload');
  expect(
    await screen.findByText('This video is over the size limit.')
  ).toBeOnTheScreen();
  expect(app.requests.map(({ route }) => route)).not.toContain(
    'POST /recordings'
  );

  fireEvent.press(screen.getByText('On the server'));
  fireEvent.changeText(screen.getByLabelText('File name'), 'fall/1.mp4');
  await press('Link');
  expect(
    await screen.findByText('The media folder has no such file.')
  ).toBeOnTheScreen();
});
