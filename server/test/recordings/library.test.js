import assert from 'node:assert/strict';
import {
  copyFile,
  mkdir,
  readdir,
  readFile,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { MAX_VIDEO_BYTES } from '#domain/recordings.js';
import { HOUR } from '#domain/time.js';
import { dropAbandonedUploads } from '#server/features/recordings/rules/files.js';
import { addCourse, addProfessor } from '../support/catalog.js';
import { assertRefused, formWith } from '../support/client.js';
import { LECTURE, signUpOnTier, uploadLecture } from '../support/study.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const admin = await server.signUpAdmin();
const viewer = await signUpOnTier(server, 'pro');
const course = await addCourse(server);
const details = { courseId: course.id, title: 'Limits' };
const { mediaDir, dataDir } = server.context.config;
const lecture = await readFile(LECTURE);
const fixture = (name) =>
  readFile(new URL(`fixtures/${name}`, import.meta.url));
const upload = (bytes, fields) =>
  admin.post(
    '/recordings',
    formWith(bytes, 'video.mp4', { ...details, ...fields })
  );
const link = (videoPath) =>
  admin.post('/recordings/link', { ...details, videoPath });
const watch = async ({ id }) =>
  fetch(server.url + (await viewer.ok.get(`/recordings/${id}/play`)).url, {
    method: 'HEAD',
  });
const cut = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.6));

async function storedFiles() {
  const entries = await readdir(mediaDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

async function untilStored(count) {
  while ((await storedFiles()).length !== count) await pause(10);
}

function beginUpload(length) {
  const sending = request(`${server.url}/api/recordings`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': length,
    },
  });
  sending.on('error', () => {});
  sending.write(
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n'
  );
  sending.write(lecture);
  return sending;
}

beforeEach(async () => {
  await rm(mediaDir, { recursive: true });
  await mkdir(mediaDir);
});

for (const [name, durationSec, contentType] of [
  ['index-at-end.mp4', 10, 'video/mp4'],
  ['fragmented.mp4', 10, 'video/mp4'],
  ['clip.webm', 10, 'video/webm'],
]) {
  test(`${name} is accepted by its content`, async () => {
    const { body } = await upload(await fixture(name));
    assert.equal(body.durationSec, durationSec);
    assert.equal((await watch(body)).headers.get('content-type'), contentType);
  });
}

test('anything else is refused with its cause, and leaves nothing', async () => {
  for (const [bytes, code] of [
    ['lecture notes', 'video_format'],
    ['', 'video_format'],
    [await fixture('sound-only.mp4'), 'video_no_picture'],
    [cut(lecture), 'video_damaged'],
    [cut(await fixture('index-at-end.mp4')), 'video_damaged'],
    [cut(await fixture('clip.webm')), 'video_damaged'],
  ]) {
    assertRefused(await upload(bytes), 422, code, 'file');
  }
  const { id } = await addProfessor(server, {
    universityId: 'khalifa-university',
  });
  assertRefused(
    await upload(lecture, { title: ' ' }),
    400,
    'invalid_input',
    'title'
  );
  assertRefused(
    await upload(lecture, { minTier: 'free' }),
    400,
    'invalid_input',
    'minTier'
  );
  assertRefused(
    await upload(lecture, { courseId: 'none' }),
    400,
    'no_such_course',
    'courseId'
  );
  assertRefused(
    await upload(lecture, { professorId: id }),
    400,
    'lecturer_elsewhere',
    'professorId'
  );
  assertRefused(await admin.post('/recordings', details), 400, 'bad_upload');

  const two = formWith(lecture, 'one.mp4', details);
  two.append('file', new Blob([lecture]), 'two.mp4');
  assertRefused(await admin.post('/recordings', two), 400, 'bad_upload');
  assert.deepEqual(await storedFiles(), []);
});

test(
  'an upload waits in incoming/, and an aborted one leaves nothing',
  { timeout: 20_000 },
  async () => {
    const sending = beginUpload(10_000_000);
    await untilStored(1);
    assert.deepEqual(await readdir(mediaDir), ['incoming']);
    sending.destroy();
    await untilStored(0);
  }
);

test('an upload over the limit is refused before it is read', async () => {
  const sending = beginUpload(MAX_VIDEO_BYTES * 2);
  const response = await new Promise((resolve) =>
    sending.on('response', resolve)
  );
  sending.destroy();
  assert.equal(response.statusCode, 413);
  assert.deepEqual(await storedFiles(), []);
});

test('a file in the media folder can be linked, and outlives its recording', async () => {
  const name = 'term 1/محاضرة 100%.bin';
  await mkdir(path.join(mediaDir, 'term 1'));
  await copyFile(LECTURE, path.join(mediaDir, name));
  const { body } = await link(name);
  assert.equal((await watch(body)).status, 200);
  await admin.ok.delete(`/recordings/${body.id}`);
  assert.equal((await storedFiles()).length, 1);
});

test('a link cannot leave the media folder', async () => {
  const outside = path.join(dataDir, 'outside.mp4');
  await copyFile(LECTURE, outside);
  await symlink(outside, path.join(mediaDir, 'shortcut.mp4'));
  await mkdir(path.join(mediaDir, 'incoming'));
  await copyFile(LECTURE, path.join(mediaDir, 'incoming/half'));
  for (const name of [
    '../outside.mp4',
    outside,
    'shortcut.mp4',
    'incoming/half',
    '.',
    'missing.mp4',
  ]) {
    assertRefused(await link(name), 422, 'video_not_found', 'videoPath');
  }
});

test('a recording whose file has gone answers 404', async () => {
  const recording = await uploadLecture(admin, details);
  await rm(path.join(mediaDir, 'recordings'), { recursive: true });
  assert.equal((await watch(recording)).status, 404);
});

test('only moderators manage recordings; deleting removes the upload and is logged', async () => {
  const { id } = await uploadLecture(admin, details);
  await viewer.ok.put(`/recordings/${id}/progress`, { positionSec: 5 });
  for (const answer of [
    await viewer.get('/recordings'),
    await viewer.post('/recordings', formWith(lecture, 'a.mp4', details)),
    await viewer.post('/recordings/link', details),
    await viewer.delete(`/recordings/${id}`),
  ]) {
    assertRefused(answer, 403, 'admins_only');
  }
  assert.equal((await admin.ok.get('/recordings')).items[0].id, id);

  await admin.ok.delete(`/recordings/${id}`);
  assertRefused(await viewer.get(`/recordings/${id}`), 404, 'not_found');
  assert.deepEqual(await storedFiles(), []);
  const log = await server.context.db
    .selectFrom('auditLog')
    .select('action')
    .where('targetId', '=', id)
    .orderBy('action')
    .execute();
  assert.deepEqual(
    log.map(({ action }) => action),
    ['recording.added', 'recording.deleted']
  );
});

test('what a killed server left unfinished is cleared after an hour', async () => {
  await mkdir(path.join(mediaDir, 'incoming'));
  await writeFile(path.join(mediaDir, 'incoming/half'), 'half');
  await dropAbandonedUploads(server.context);
  assert.deepEqual(await storedFiles(), ['half']);
  server.clock.advance(2 * HOUR);
  await dropAbandonedUploads(server.context);
  assert.deepEqual(await storedFiles(), []);
});
