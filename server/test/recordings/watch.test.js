import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { runHook } from '#server/support/hooks.js';
import { addCourse, addProfessor } from '../support/catalog.js';
import { assertRefused, PASSWORD } from '../support/client.js';
import { LECTURE, signUpOnTier, uploadLecture } from '../support/study.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const admin = await server.signUpAdmin();
const course = await addCourse(server);
const lecture = await uploadLecture(admin, { courseId: course.id });
const masterclass = await uploadLecture(admin, {
  courseId: course.id,
  title: 'Masterclass',
  minTier: 'max',
});
const play = (student, { id } = lecture) =>
  student.get(`/recordings/${id}/play`);
const fetchVideo = (url, headers) => fetch(server.url + url, { headers });
const statusOf = async (url) =>
  (await fetch(server.url + url, { method: 'HEAD' })).status;

for (const [tier, locks] of [
  ['free', [true, true]],
  ['pro', [false, true]],
  ['max', [false, false]],
]) {
  test(`${tier} sees its locks, and gets a URL only past them`, async () => {
    const student = await signUpOnTier(server, tier);
    const { items } = await student.ok.get(`/courses/${course.id}/recordings`);
    assert.deepEqual(
      items.map(({ locked }) => locked),
      locks
    );
    for (const recording of items) {
      const answer = await play(student, recording);
      if (recording.locked) assertRefused(answer, 403, 'tier_required');
      else assert.equal(answer.status, 200);
      assert.doesNotMatch(
        JSON.stringify([recording, answer.body]),
        /videoPath|\.mp4/
      );
    }
  });
}

test('a course’s recordings page in order', async () => {
  const path = `/courses/${course.id}/recordings?limit=1`;
  const first = await admin.ok.get(path);
  const second = await admin.ok.get(`${path}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first.items[0].id, second.items[0].id, second.nextCursor],
    [lecture.id, masterclass.id, null]
  );
  assertRefused(
    await admin.get('/courses/nothing/recordings'),
    404,
    'not_found'
  );
});

test('the signed URL serves the video whole or by range, with no session', async () => {
  const { url } = (await play(await signUpOnTier(server, 'pro'))).body;
  const bytes = await readFile(LECTURE);

  const whole = await fetchVideo(url);
  assert.equal(whole.headers.get('content-type'), 'video/mp4');
  assert.deepEqual(Buffer.from(await whole.arrayBuffer()), bytes);

  const part = await fetchVideo(url, { range: 'bytes=100-199' });
  assert.equal(part.status, 206);
  assert.equal(
    part.headers.get('content-range'),
    `bytes 100-199/${bytes.length}`
  );
  assert.deepEqual(
    Buffer.from(await part.arrayBuffer()),
    bytes.subarray(100, 200)
  );

  assert.equal(
    (await fetchVideo(url, { range: `bytes=${bytes.length}-` })).status,
    416
  );
});

test('a URL with any one character changed is refused', async () => {
  const { url } = (await play(await signUpOnTier(server, 'pro'))).body;
  for (let at = '/api/playback/'.length; at < url.length; at++) {
    const changed =
      url.slice(0, at) + (url[at] === '1' ? '2' : '1') + url.slice(at + 1);
    assert.equal(await statusOf(changed), 403, changed);
  }
});

test('a URL lasts an hour, across a restart, and can be renewed', async () => {
  const student = await signUpOnTier(server, 'pro');
  server.clock.freeze();
  const { url } = (await play(student)).body;
  await server.restart();
  server.clock.advance(HOUR);
  assert.equal(await statusOf(url), 200);
  server.clock.advance(MINUTE);
  assertRefused(
    await student.get(url.replace('/api', '')),
    403,
    'playback_expired'
  );
  assert.equal(await statusOf((await play(student)).body.url), 200);
});

test('access ends at the moment the tier expires', async () => {
  server.clock.freeze();
  const student = await signUpOnTier(server, 'pro');
  server.clock.advance(30 * DAY - 1);
  assert.equal((await play(student)).status, 200);
  server.clock.advance(1);
  assertRefused(await play(student), 403, 'tier_required');
});

test('progress is each student’s own, within the video, exported and erased', async () => {
  const [student, other] = [
    await signUpOnTier(server, 'pro'),
    await signUpOnTier(server, 'pro'),
  ];
  const path = `/recordings/${lecture.id}/progress`;
  await student.ok.put(path, { positionSec: 1e30 });
  assert.equal((await play(student)).body.positionSec, 360);
  await student.ok.put(path, { positionSec: 300.7 });
  assert.equal((await play(student)).body.positionSec, 300);
  assert.equal((await play(other)).body.positionSec, 0);
  assertRefused(
    await student.put(path, { positionSec: -1 }),
    400,
    'invalid_input',
    'positionSec'
  );
  assertRefused(
    await admin.put(path, { positionSec: 1 }),
    403,
    'tier_required'
  );

  const { data } = await student.ok.get('/me/export');
  assert.deepEqual(data.watchProgress, [
    { recordingId: lecture.id, title: 'Lecture 1', positionSec: 300 },
  ]);
  await student.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual(
    await server.context.db.selectFrom('watchProgress').selectAll().execute(),
    []
  );
});

test('recordings follow a merged course and professor', async () => {
  const [from, into] = [await addCourse(server), await addCourse(server)];
  const twin = await addProfessor(server, { name: 'Nadia Qorrani' });
  const kept = await addProfessor(server, { name: 'Nadia F. Qorrani' });
  const { id } = await uploadLecture(admin, {
    courseId: from.id,
    professorId: twin.id,
  });
  await transaction(server.context, async (tx) => {
    await runHook(tx, 'course.merging', { fromId: from.id, intoId: into.id });
    await runHook(tx, 'professor.merging', {
      fromId: twin.id,
      intoId: kept.id,
    });
  });
  const { items } = await admin.ok.get(`/courses/${into.id}/recordings`);
  assert.deepEqual(
    [items[0].id, items[0].professorName],
    [id, 'Nadia F. Qorrani']
  );
});
