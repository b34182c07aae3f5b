import assert from 'node:assert/strict';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { addCourse } from '../support/catalog.js';
import { assertRefused } from '../support/client.js';
import { LECTURE, signUpOnTier } from '../support/study.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const admin = await server.signUpAdmin();
const course = await addCourse(server);

async function link(videoPath) {
  const file = path.join(server.context.config.mediaDir, videoPath);
  await mkdir(path.dirname(file), { recursive: true });
  await copyFile(LECTURE, file);
  return admin.post('/recordings/link', {
    courseId: course.id,
    title: 'Limits',
    videoPath,
  });
}

test('a linked file plays whatever its punctuation', async () => {
  const viewer = await signUpOnTier(server, 'pro');
  for (const name of ['100% #1?.mp4', 'a%2Fb..mp4', '.term/محاضرة ١.mp4']) {
    const { body } = await link(name);
    const { url } = await viewer.ok.get(`/recordings/${body.id}/play`);
    const { status } = await fetch(server.url + url, { method: 'HEAD' });
    assert.equal(status, 200, name);
  }
});

test('a path with a backslash, which would not play, is refused', async () => {
  for (const name of ['week\\1.mp4', 'term\\2/limits.mp4']) {
    assertRefused(await link(name), 422, 'video_name_unplayable', 'videoPath');
  }
});
