import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, PASSWORD, signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { addClass, CIVIL_TEXT, reportBy, rule } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const admin = await server.signUpAdmin({ displayName: 'Maha Moderator' });
const reporters = await signUpMany(server, 3);

async function addReported(count, author) {
  const taught = await addClass(server);
  author ??= await server.signUp();
  const review = await taught.rate(author);
  await reportBy(reporters.slice(0, count), review);
  const ownView = async () => {
    const [{ status, outcome }] = (await taught.read(author)).reviews.items;
    return [status, outcome];
  };
  return { ...taught, id: review.id, author, ownView };
}

async function queued(...cases) {
  const queue = await readAll(admin, '/admin/reviews', 2);
  return queue.filter(({ id }) => idsOf(cases).includes(id));
}

const undo = ({ id }) => admin.delete(`/admin/review-rulings/${id}`);

test('only admins moderate', async () => {
  for (const [method, path] of [
    ['get', '/admin/reviews'],
    ['get', '/admin/review-bars'],
    ['get', '/admin/log'],
    ['post', '/admin/review-rulings'],
    ['delete', '/admin/review-rulings/x'],
    ['put', '/admin/reviews/x/bar'],
    ['delete', '/admin/reviews/x/bar'],
  ]) {
    assertRefused(await reporters[0][method](path), 403, 'admins_only');
  }
});

test('the queue puts hidden reviews first, then the longest waiting', async () => {
  const cases = [
    await addReported(1),
    await addReported(3),
    await addReported(2),
    await addReported(0),
  ];
  const queue = await queued(...cases);
  assert.deepEqual(idsOf(queue), idsOf([cases[1], cases[0], cases[2]]));
  assert.deepEqual(
    queue.map(({ reportCount }) => reportCount),
    [3, 1, 2]
  );
});

test('the queue keeps each text as reported, after an edit or a deletion', async () => {
  const reported = await addReported(1);
  const text = 'A much gentler text, written after the first report.';
  await reported.rate(reported.author, { text });
  await reportBy([reporters[1]], reported, 'Still unfair.');
  await reported.author.ok.delete(`/reviews/${reported.id}`);

  const [entry] = await queued(reported);
  assert.equal(entry.review, null);
  assert.deepEqual(entry.reported, [
    { text: CIVIL_TEXT, reasons: ['Not about the course.'] },
    { text, reasons: ['Still unfair.'] },
  ]);
});

test('several reviews are ruled at once, their authors see it, and undo restores all', async () => {
  const cases = [await addReported(3), await addReported(1)];
  const before = await queued(...cases);
  for (const [decision, expected] of [
    ['approve', ['visible', 'approved']],
    ['hide', ['hidden', 'hidden']],
  ]) {
    const ruling = await rule(admin, decision, ...cases);
    assert.deepEqual(await queued(...cases), []);
    for (const { ownView } of cases)
      assert.deepEqual(await ownView(), expected);

    assert.equal((await undo(ruling)).status, 204);
    assert.deepEqual(await queued(...cases), before);
    assert.deepEqual(await cases[0].ownView(), ['reported', null]);
    assertRefused(await undo(ruling), 404, 'not_found');
  }
});

test('an undo never overrides a later ruling', async () => {
  const reported = await addReported(3);
  const first = await rule(admin, 'approve', reported);
  const second = await rule(admin, 'hide', reported);
  assertRefused(await undo(first), 409, 'review_changed');
  await undo(second);
  await undo(first);
  assert.deepEqual(await reported.ownView(), ['reported', null]);
});

test('a text that the moderator has not read is not approved, nor the rest with it', async () => {
  const cases = [await addReported(3), await addReported(3)];
  const editions = Object.fromEntries(
    (await queued(...cases)).map(({ id, edition }) => [id, edition])
  );
  await cases[1].rate(cases[1].author, {
    text: `${CIVIL_TEXT} And one more thing.`,
  });
  const ruling = { decision: 'approve', ids: idsOf(cases), editions };
  assertRefused(
    await admin.post('/admin/review-rulings', ruling),
    409,
    'review_changed'
  );
  assert.equal((await queued(...cases)).length, 2);
});

test('a bar stops the author and changes nothing that others see', async () => {
  const first = await addReported(1);
  const { author } = first;
  const second = await addReported(1, author);
  const seenByOthers = async () => [
    await queued(second),
    await second.read(admin),
    await first.read(admin),
  ];
  const before = await seenByOthers();

  await admin.ok.put(`/admin/reviews/${first.id}/bar`);
  assert.deepEqual(await seenByOthers(), before);
  assert.equal((await queued(first))[0].barred, true);
  assertRefused(await second.submit(author), 403, 'review_barred');
  assert.equal((await author.ok.get('/me/reviews')).barred, true);

  await admin.ok.put(`/admin/reviews/${second.id}/bar`);
  await admin.ok.delete(`/admin/reviews/${first.id}/bar`);
  assert.equal((await queued(second))[0].barred, true);
  assertRefused(await second.submit(author), 403, 'review_barred');
  await admin.ok.delete(`/admin/reviews/${second.id}/bar`);
  await second.rate(author);
});

test('a bar outlives its review and does not show that an account has gone', async () => {
  const reported = await addReported(1);
  await admin.ok.put(`/admin/reviews/${reported.id}/bar`);
  await rule(admin, 'approve', reported);
  const bars = await readAll(admin, '/admin/review-bars');
  assert.deepEqual(
    bars.map(({ excerpt }) => excerpt),
    [CIVIL_TEXT]
  );

  await reported.author.ok.delete(`/reviews/${reported.id}`);
  assertRefused(await reported.submit(reported.author), 403, 'review_barred');
  await reported.author.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual(await readAll(admin, '/admin/review-bars'), bars);
  await admin.ok.delete(`/admin/reviews/${reported.id}/bar`);
  assert.deepEqual(await readAll(admin, '/admin/review-bars'), []);
});

test('every action is in the log, newest first', async () => {
  const reported = await addReported(1);
  const bar = `/admin/reviews/${reported.id}/bar`;
  let ruling;
  for (const act of [
    async () => (ruling = await rule(admin, 'hide', reported)),
    () => undo(ruling),
    () => admin.ok.put(bar),
    () => admin.ok.delete(bar),
    () => rule(admin, 'approve', reported),
  ]) {
    server.clock.advance(1);
    await act();
  }
  const entries = (await readAll(admin, '/admin/log', 4)).slice(0, 5);
  assert.deepEqual(
    entries.map(({ undoable }) => undoable),
    [true, false, false, false, false]
  );
  assert.equal(entries[0].excerpt, CIVIL_TEXT);
  assert.deepEqual(
    entries.map(({ action, targetId, targetName, moderatorName }) => [
      action,
      targetId,
      targetName,
      moderatorName,
    ]),
    ['approve', 'unbar', 'bar', 'undo', 'hide'].map((action) => [
      `review.${action}`,
      reported.id,
      reported.professor.name,
      'Maha Moderator',
    ])
  );
});
