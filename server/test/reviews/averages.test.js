import assert from 'node:assert/strict';
import { test } from 'node:test';
import { highlightIndex, rankingScore } from '#domain/ratings.js';
import { addCourse } from '../support/catalog.js';
import { PASSWORD, signUpMany } from '../support/client.js';
import { addClass, reportBy, rule } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const students = await signUpMany(server, 20);
const reader = await server.signUp();
const some = (count) => students.slice(0, count);

test('seven fives and thirteen fours round up to 4.4', async () => {
  const { rateAll, read } = await addClass(server);
  await rateAll(students, (index) => [index < 7 ? 5 : 4, 1, 1]);
  assert.equal((await read(reader)).averages.teaching, 4.4);
});

test('the overall score is rounded once, and leaves out difficulty and workload', async () => {
  const { rateAll, read } = await addClass(server);
  const stars = [
    [5, 5, 5, 1, 1],
    [4, 4, 5, 1, 1],
    [4, 4, 4, 1, 1],
    [4, 4, 4, 1, 2],
  ];
  await rateAll(some(4), (index) => stars[index]);
  const { overall, averages, histogram, wouldTakeAgainPct } =
    await read(reader);
  assert.deepEqual(
    [overall, Object.values(averages), histogram, wouldTakeAgainPct],
    [4.3, [4.3, 4.3, 4.5, 1, 1.3], [0, 0, 0, 3, 1], 100]
  );
});

test('a reported review leaves the average, and returns when approved', async () => {
  const { rateAll, read } = await addClass(server);
  const teaching = async () => (await read(reader)).averages.teaching;
  const reviews = await rateAll(some(4), (index) => [
    [5, 4, 3, 1][index],
    3,
    3,
  ]);
  assert.equal(await teaching(), 3.3);
  await reportBy(some(3), reviews[3]);
  assert.equal(await teaching(), 4);
  await rule(await server.signUpAdmin(), 'approve', reviews[3]);
  assert.equal(await teaching(), 3.3);
});

test('an edit replaces its stars, on the page and in search', async () => {
  const { rateAll, rate, read } = await addClass(server, {
    name: 'Zubaida Quenneville',
  });
  await rateAll(some(3), () => [2, 2, 2]);
  assert.equal((await read(reader)).overall, 2);
  await rate(students[0], { stars: [5, 5, 5] });
  const page = await read(reader);
  assert.deepEqual([page.averages.teaching, page.reviewCount], [3, 3]);
  const { items } = await reader.ok.get('/search?q=quenneville');
  assert.deepEqual([items[0].overall, items[0].reviewCount], [3, 3]);
});

test('deleting down from three leaves no score behind', async () => {
  const { rateAll, read } = await addClass(server);
  const reviews = await rateAll(some(3));
  assert.equal((await read(reader)).overall, 4);
  for (const [index, { id }] of reviews.entries()) {
    await students[index].ok.delete(`/reviews/${id}`);
    const page = await read(reader);
    assert.deepEqual(
      [page.reviewCount, page.overall, page.averages.teaching],
      [2 - index, null, null]
    );
  }
});

test('reviews outlive their accounts as anonymous, unless deleted with them', async () => {
  const { rate, read } = await addClass(server);
  const authors = await signUpMany(server, 3);
  for (const author of authors)
    await rate(author, { anonymous: false, grade: 'A' });
  const before = await read(reader);

  await authors[0].ok.delete('/me', { password: PASSWORD });
  await authors[1].ok.delete('/me', { password: PASSWORD });
  const after = await read(reader);
  assert.deepEqual([after.reviewCount, after.averages], [3, before.averages]);
  for (const { anonymous, author, grade } of after.reviews.items.slice(1)) {
    assert.deepEqual([anonymous, author, grade], [true, null, null]);
  }

  await authors[2].ok.delete('/me', {
    password: PASSWORD,
    deleteReviews: true,
  });
  assert.equal((await read(reader)).reviewCount, 2);
});

test('a course filter changes the numbers as well as the list', async () => {
  const { rateAll, rate, read, course } = await addClass(server);
  const other = await addCourse(server);
  await rateAll(some(3), () => [5, 5, 5]);
  await rate(students[0], {
    courseId: other.id,
    stars: [1, 1, 1],
    wouldTakeAgain: false,
  });

  const figuresOf = async (query) => {
    const page = await read(students[0], query);
    return [
      page.overall,
      page.wouldTakeAgainPct,
      page.reviewCount,
      page.reviews.items.length,
    ];
  };
  assert.deepEqual(await figuresOf(''), [4, 75, 4, 4]);
  assert.deepEqual(await figuresOf(`?courseId=${course.id}`), [5, 100, 3, 3]);
  assert.deepEqual(await figuresOf(`?courseId=${other.id}`), [
    null,
    null,
    1,
    1,
  ]);
});

test('twenty students who write at once are all counted', async () => {
  const { rate, read } = await addClass(server);
  await Promise.all(
    students.map((student, index) =>
      rate(student, { stars: [1 + (index % 5), 3, 3] })
    )
  );
  const page = await read(reader);
  assert.deepEqual([page.reviewCount, page.averages.teaching], [20, 3]);
});

test('Compare highlights only a value that beats another', () => {
  assert.equal(highlightIndex([4.0, 4.0]), -1);
  assert.equal(highlightIndex([3.7, 4.3]), 1);
  assert.equal(highlightIndex([4.3, 4.3, 2]), -1);
  assert.equal(highlightIndex([null, 4.3]), -1);
  assert.equal(highlightIndex([null, 2, 4.3]), 2);
  assert.equal(highlightIndex([null, null]), -1);
});

test('three perfect reviews do not outrank two hundred very good ones', () => {
  assert.ok(rankingScore(3 * 5, 3) < rankingScore(200 * 4, 200));
});
