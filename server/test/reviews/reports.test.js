import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishReview } from '#server/features/reviews/rules/publish.js';
import {
  assertRefused,
  PASSWORD,
  signUpMany,
  UNIVERSITY,
} from '../support/client.js';
import {
  addClass,
  CIVIL_TEXT,
  reportBy,
  rule,
  universityReview,
} from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const reader = await server.signUp();
const admin = await server.signUpAdmin();
const EDITED = { text: `${CIVIL_TEXT} Edited.` };

async function publish() {
  const [author, ...reporters] = await signUpMany(server, 4);
  const taught = await addClass(server);
  const review = await taught.rate(author);
  const isListed = async () =>
    (await taught.read(reader)).reviews.items.length === 1;
  return { ...taught, author, reporters, review, isListed };
}

test('one user’s three reports hide nothing, and the author cannot report', async () => {
  const { author, reporters, review, isListed, read } = await publish();
  await reportBy(Array(3).fill(reporters[0]), review);
  await reportBy([reporters[1]], review);
  assertRefused(
    await author.post(`/reviews/${review.id}/reports`, { reason: 'x' }),
    403,
    'own_review'
  );
  assert.equal(await isListed(), true);
  assert.equal((await read(reporters[0])).reviews.items[0].reportedByMe, true);
  assert.equal((await read(reader)).reviews.items[0].reportedByMe, false);
});

test('three reports at once hide a review from all but its author', async () => {
  const { author, reporters, review, isListed, read } = await publish();
  await Promise.all(reporters.map((reporter) => reportBy([reporter], review)));
  assert.equal(await isListed(), false);
  const page = await read(author);
  assert.deepEqual(
    [page.reviewCount, page.reviews.items[0].status],
    [0, 'reported']
  );
  assertRefused(
    await reader.put(`/reviews/${review.id}/helpful`),
    404,
    'not_found'
  );
});

test('a university review is hidden in the same way', async () => {
  const { author, reporters } = await publish();
  const path = `/universities/${UNIVERSITY}`;
  await reportBy(
    reporters,
    await author.ok.put(`${path}/review`, universityReview())
  );
  assert.deepEqual((await reader.ok.get(path)).reviews.items, []);
});

test('neither editing nor posting again clears a hidden review', async () => {
  const { author, reporters, review, isListed, rate, read } = await publish();
  await reportBy(reporters, review);
  for (const status of ['reported', 'hidden']) {
    assert.equal((await rate(author, EDITED)).status, status);
    await author.ok.delete(`/reviews/${review.id}`);
    assert.deepEqual((await read(author)).reviews.items, []);
    assert.equal((await rate(author)).status, status);
    assert.equal(await isListed(), false);
    await rule(admin, 'hide', review);
  }
});

test('posting again does not shed two reports either', async () => {
  const { author, reporters, review, isListed, rate } = await publish();
  await reportBy(reporters.slice(1), review);
  await author.ok.delete(`/reviews/${review.id}`);
  await reportBy([reporters[0]], await rate(author));
  assert.equal(await isListed(), false);
});

test('approved text is not hidden again until it is edited', async () => {
  const { author, reporters, review, isListed, rate } = await publish();
  await reportBy(reporters, review);
  await rule(admin, 'approve', review);
  assert.equal((await rate(author, { stars: [1, 1, 1] })).outcome, 'approved');
  await reportBy([...reporters, ...(await signUpMany(server, 3))], review);
  assert.equal(await isListed(), true);

  assert.equal((await rate(author, EDITED)).outcome, null);
  await reportBy(reporters.slice(1), review);
  assert.equal(await isListed(), true);
  await reportBy([reporters[0]], review);
  assert.equal(await isListed(), false);
});

test('a deleted reporter still counts once, however many texts they reported', async () => {
  const { author, reporters, review, isListed, rate } = await publish();
  await reportBy([reporters[0]], review);
  await rate(author, EDITED);
  await reportBy([reporters[0]], review);
  await reporters[0].ok.delete('/me', { password: PASSWORD });
  await reportBy([reporters[1]], review);
  assert.equal(await isListed(), true);
  await reportBy([reporters[2]], review);
  assert.equal(await isListed(), false);
});

test('a user reports twenty times a day', async () => {
  const { author, reporters, review, rate } = await publish();
  const report = () =>
    reporters[0].post(`/reviews/${review.id}/reports`, { reason: 'Untrue.' });
  for (let count = 0; count < 20; count++) {
    assert.equal((await report()).status, 204);
    await rate(author, { text: `${CIVIL_TEXT} Version ${count}.` });
  }
  assertRefused(await report(), 429, 'report_limit');
});

test('a tutor’s reviews are reported like any other, and go with the tutor’s account', async () => {
  const [tutor, author, ...reporters] = await signUpMany(server, 5);
  const lesson = {
    kind: 'tutor',
    targetId: tutor.id,
    scopeId: 'lesson',
    ratings: { stars: 2 },
    text: '',
  };
  await reportBy(
    reporters,
    await publishReview(server.context, author, lesson)
  );
  assert.equal(
    (await author.ok.get('/me/reviews')).items[0].status,
    'reported'
  );
  await tutor.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual((await author.ok.get('/me/reviews')).items, []);
});

test('a signed review never takes the place of a deleted anonymous one that was reported', async () => {
  const { rate, submit } = await addClass(server);
  const [unnamed, named, reporter] = await signUpMany(server, 3);
  const signed = { anonymous: false };
  for (const [author, choices] of [
    [unnamed, {}],
    [named, signed],
  ]) {
    const review = await rate(author, choices);
    await reportBy([reporter], review);
    await author.ok.delete(`/reviews/${review.id}`);
  }

  assertRefused(await submit(unnamed, signed), 409, 'must_stay_anonymous');
  assert.equal((await rate(unnamed)).anonymous, true);
  assert.equal((await rate(named, signed)).author.id, named.id);
});
