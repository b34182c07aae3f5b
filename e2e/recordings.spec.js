import { readFile } from 'node:fs/promises';
import { MINUTE } from '../domain/time.js';
import { addCourse, addProfessor } from '../server/test/support/catalog.js';
import {
  LECTURE,
  signUpOnTier,
  uploadLecture,
} from '../server/test/support/study.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

test.use({ serverOptions: { env: { BILLING: 'local' } } });

async function addLecture(server, fields) {
  const course = await addCourse(server);
  return uploadLecture(await server.signUpAdmin(), {
    courseId: course.id,
    ...fields,
  });
}

function recordVideoRequests(page) {
  const urls = [];
  page.on('request', (request) => {
    if (request.url().includes('/api/playback/')) urls.push(request.url());
  });
  return urls;
}

async function chooseFile(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Video file/ }).click();
  await (
    await choosing
  ).setFiles({ name: `${buffer.length}.mp4`, mimeType: 'video/mp4', buffer });
  await expect(shown(page, `${buffer.length}.mp4`)).toBeVisible();
}

const videoOf = (page) => page.locator('video');
const readVideo = (page, name) =>
  videoOf(page).evaluate((video, key) => video[key], name);
const positionOf = (page) => readVideo(page, 'currentTime');
const untilPlayable = (page) =>
  expect.poll(() => readVideo(page, 'readyState')).toBeGreaterThan(2);

test('a free user who opens a recording gets the Paywall, and no video is requested', async ({
  server,
  open,
}) => {
  const lecture = await addLecture(server);
  const page = await open(`/courses/${lecture.courseId}`, {
    user: await server.signUp(),
  });
  const videoRequests = recordVideoRequests(page);

  await expect(page.getByLabel('Locked: needs Pro')).toBeVisible();
  await page.getByRole('link', { name: /Lecture 1/ }).click();
  await expect(
    page.getByRole('button', { name: 'Restore purchases' })
  ).toBeVisible();
  await expect(shown(page, '100 messages to Hakeem a day')).toBeVisible();
  await expectAccessible(page);
  expect(videoRequests).toEqual([]);

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(
    shown(page, 'This account has no active purchase.')
  ).toBeVisible();

  await page.getByRole('button', { name: 'Subscribe to Pro' }).click();
  await untilPlayable(page);
  expect(videoRequests.length).toBeGreaterThan(0);
  await page.goto('/profile');
  await expect(
    page.getByRole('link', { name: /Pro plan.*Active until/ })
  ).toBeVisible();
});

test('a Pro user who opens a Max recording gets the Paywall, and no video is requested', async ({
  server,
  open,
}) => {
  const lecture = await addLecture(server, { minTier: 'max' });
  const page = await open('/profile', {
    user: await signUpOnTier(server, 'pro'),
  });
  const videoRequests = recordVideoRequests(page);
  await page.goto(`/recordings/${lecture.id}`);
  await expect(
    page.getByRole('button', { name: 'Subscribe to Max' })
  ).toBeVisible();
  expect(videoRequests).toEqual([]);
});

test('a recording watched to 5:00 resumes at 5:00', async ({
  server,
  open,
}) => {
  const lecture = await addLecture(server);
  const user = await signUpOnTier(server, 'pro');
  const page = await open(`/courses/${lecture.courseId}`, { user });
  const row = page.getByRole('link', { name: /Lecture 1/ });

  await row.click();
  await untilPlayable(page);
  await videoOf(page).evaluate((video) => void (video.currentTime = 300));
  await expect
    .poll(
      async () => (await user.ok.get(`/recordings/${lecture.id}`)).positionSec
    )
    .toBe(300);
  await page.goBack();
  await expect(
    page.getByRole('progressbar', { name: 'Watched so far' })
  ).toHaveAttribute('aria-valuenow', '83');

  await row.click();
  await expect.poll(() => positionOf(page)).toBe(300);
  await page.getByRole('radio', { name: '2×', exact: true }).click();
  await videoOf(page).evaluate((video) => video.play());
  await expect.poll(() => positionOf(page)).toBeGreaterThan(301);
  expect(await readVideo(page, 'playbackRate')).toBe(2);
  await expectAccessible(page);
});

test('the player renews a URL that is about to expire, and goes on', async ({
  server,
  open,
}) => {
  const lecture = await addLecture(server);
  const page = await open(`/recordings/${lecture.id}`, {
    user: await signUpOnTier(server, 'pro'),
  });
  await untilPlayable(page);
  const first = await readVideo(page, 'src');
  await page.getByRole('radio', { name: '1.5×' }).click();
  await videoOf(page).evaluate((video) => void (video.currentTime = 100));

  server.clock.advance(61 * MINUTE);
  await videoOf(page).evaluate((video) => video.play());
  await expect
    .poll(() => readVideo(page, 'src'), { timeout: 20_000 })
    .not.toBe(first);
  await expect.poll(() => readVideo(page, 'paused')).toBe(false);
  expect(await positionOf(page)).toBeGreaterThanOrEqual(100);
  expect(await readVideo(page, 'playbackRate')).toBe(1.5);
});

test('the player renews a refused URL, and the user stays signed in', async ({
  server,
  open,
}) => {
  const lecture = await addLecture(server);
  const user = await signUpOnTier(server, 'pro');
  await user.ok.put(`/recordings/${lecture.id}/progress`, { positionSec: 120 });
  const page = await open('/profile', { user });
  const videoRequests = recordVideoRequests(page);
  await page.route(
    '**/api/playback/*',
    (route) => {
      server.clock.advance(61 * MINUTE);
      return route.continue();
    },
    { times: 1 }
  );

  await page.goto(`/recordings/${lecture.id}`);
  await expect.poll(() => positionOf(page)).toBe(120);
  expect(new Set(videoRequests).size).toBe(2);
});

test('a moderator uploads a recording, after a file that is no video, and deletes it', async ({
  server,
  open,
}) => {
  const course = await addCourse(server);
  await addProfessor(server, { courses: [course] });
  const page = await open(`/admin/recordings/new?courseId=${course.id}`, {
    user: await server.signUpAdmin(),
  });

  async function upload(buffer) {
    await chooseFile(page, buffer);
    await page.getByRole('button', { name: 'Upload' }).click();
  }

  await page.getByLabel('Title').fill('Eigenvalues');
  await page.getByRole('button', { name: /^Professor/ }).click();
  await shown(page, 'Huda Al-Tarifi').click();
  await upload(Buffer.from('lecture notes'));
  await expect(shown(page, 'This is not an MP4 or WebM file.')).toBeVisible();
  await expectAccessible(page);
  await upload(await readFile(LECTURE));

  const row = page.getByRole('link', { name: /Eigenvalues/ });
  await expect(row).toContainText('Zayed University');
  await page.getByRole('button', { name: 'Delete “Eigenvalues”' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(row).toHaveCount(0);
});

test('an upload shows its progress, and can be cancelled', async ({
  server,
  open,
}) => {
  const course = await addCourse(server);
  const admin = await server.signUpAdmin();
  const page = await open(`/admin/recordings/new?courseId=${course.id}`, {
    user: admin,
  });
  await page.getByLabel('Title').fill('Slow');
  await chooseFile(page, Buffer.alloc(5_000_000));
  const network = await page.context().newCDPSession(page);
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 200_000,
  });

  await page.getByRole('button', { name: 'Upload' }).click();
  await expect(
    page.getByRole('progressbar', { name: /Uploading: [1-9]/ })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Upload' })).toBeEnabled();
  await expect(page.getByLabel('Title')).toHaveValue('Slow');
  expect(
    (await admin.ok.get(`/courses/${course.id}/recordings`)).items
  ).toEqual([]);
});
