import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/time.js';
import { addCourse } from '../support/catalog.js';
import { assertRefused, signUpMany, UNIVERSITY } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { addClass, CIVIL_TEXT, universityReview } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const reader = await server.signUp();

test('a first review comes first, and the page still has too few ratings', async () => {
  const { rate, read, course } = await addClass(server);
  const author = await server.signUp();
  const review = await rate(author);
  assert.deepEqual(
    [review.anonymous, review.mine, review.course.code],
    [true, true, course.code]
  );

  const page = await read(author);
  assert.deepEqual(page.reviews, { items: [review], nextCursor: null });
  assert.equal(page.reviewCount, 1);
  const { overall, wouldTakeAgainPct, histogram, averages } = page;
  assert.deepEqual(
    [overall, wouldTakeAgainPct, histogram, ...Object.values(averages)],
    Array(8).fill(null)
  );
});

test('ten submissions at once make one review', async () => {
  const { rate, read } = await addClass(server);
  const author = await server.signUp();
  const reviews = await Promise.all(
    Array.from({ length: 10 }, () => rate(author))
  );
  assert.equal(new Set(idsOf(reviews)).size, 1);
  assert.equal((await read(reader)).reviewCount, 1);
});

test('an edit keeps the date of creation and the choices that it leaves out', async () => {
  const { rate } = await addClass(server);
  const author = await server.signUp();
  const first = await rate(author, {
    anonymous: false,
    grade: 'B+',
    showGrade: true,
  });
  server.clock.advance(DAY);
  const edited = await rate(author, { text: `${CIVIL_TEXT} Edited.` });
  assert.deepEqual(edited, {
    ...first,
    text: edited.text,
    updatedAt: edited.updatedAt,
  });
  assert.equal(edited.grade, 'B+');
  assert.ok(edited.updatedAt > first.updatedAt);
  assert.equal((await rate(author, { grade: null })).grade, null);
});

test('bad input is refused with the field named', async () => {
  const { submit } = await addClass(server);
  const elsewhere = await addCourse(server, {
    universityId: 'university-of-sharjah',
  });
  for (const [review, field, code = 'invalid_input'] of [
    [{ text: 'a'.repeat(29) }, 'text'],
    [{ text: ' '.repeat(30) }, 'text'],
    [{ text: 'a'.repeat(1001) }, 'text'],
    [{ text: `${CIVIL_TEXT}\0` }, 'text'],
    [{ stars: [0, 4, 4] }, 'ratings.teaching'],
    [{ stars: [4, 4.5, 4] }, 'ratings.grading'],
    [{ wouldTakeAgain: 'yes' }, 'wouldTakeAgain'],
    [{ grade: 'A'.repeat(17) }, 'grade'],
    [{ courseId: 'missing' }, 'courseId', 'unknown_course'],
    [{ courseId: elsewhere.id }, 'courseId', 'unknown_course'],
  ]) {
    assertRefused(await submit(reader, review), 400, code, field);
  }
});

test('emoji count once, and markup stays text', async () => {
  const { rate, read } = await addClass(server);
  const author = await server.signUp();
  for (const text of [
    '😀'.repeat(1000),
    `<img src=x onerror=alert(1)> ${CIVIL_TEXT}`,
  ]) {
    await rate(author, { text });
    assert.equal((await read(reader)).reviews.items[0].text, text);
  }
});

test('refused text names its words and changes nothing', async () => {
  const { rate, submit, read } = await addClass(server);
  const author = await server.signUp();
  const text =
    'The assessment in this class was unfair and the lectures were dull.';
  await rate(author, { text });

  const answer = await submit(author, {
    text: 'What an idiot. Ring him on 050 123 4567 and say so.',
  });
  assertRefused(answer, 422, 'text_refused', 'text');
  assert.deepEqual(answer.body.fields.text.problems, [
    { kind: 'abuse', words: ['idiot'] },
    { kind: 'phone', words: ['050 123 4567'] },
  ]);
  assertRefused(
    await submit(author, { grade: '0501234567' }),
    422,
    'text_refused',
    'grade'
  );
  assert.match(answer.body.message, /Rephrase without “idiot”/);
  assert.equal((await read(reader)).reviews.items[0].text, text);
});

test('a university review is one a student, and always anonymous', async () => {
  const author = await server.signUp();
  const path = `/universities/${UNIVERSITY}`;
  const first = await author.ok.put(`${path}/review`, universityReview());
  const again = await author.ok.put(
    `${path}/review`,
    universityReview({ anonymous: false })
  );
  assert.deepEqual(
    [again.id, again.anonymous, again.author],
    [first.id, true, null]
  );
  assert.equal((await reader.ok.get(path)).reviewCount, 1);
  assertRefused(
    await author.put('/universities/nowhere/review', universityReview()),
    404,
    'not_found'
  );
});

test('a link that only reviews made ends with the last of them', async () => {
  const { rate, read, course } = await addClass(server);
  const other = await addCourse(server);
  const authors = await signUpMany(server, 2);
  const reviews = await Promise.all(
    authors.map((author) => rate(author, { courseId: other.id }))
  );
  const listed = await rate(authors[0]);

  await authors[0].ok.delete(`/reviews/${reviews[0].id}`);
  assert.deepEqual((await read(reader)).courseIds, [course.id, other.id]);
  await authors[1].ok.delete(`/reviews/${reviews[1].id}`);
  await authors[0].ok.delete(`/reviews/${listed.id}`);
  assert.deepEqual((await read(reader)).courseIds, [course.id]);
});

test('one student reviews one professor for at most five courses, even at once', async () => {
  const { submit } = await addClass(server);
  const author = await server.signUp();
  const courses = await Promise.all(
    Array.from({ length: 7 }, () => addCourse(server))
  );
  const answers = await Promise.all(
    courses.map(({ id }) => submit(author, { courseId: id }))
  );
  const refused = answers.filter(({ status }) => status !== 200);
  assert.equal(refused.length, 2);
  assertRefused(refused[0], 409, 'too_many_courses', 'courseId');
});

test('a student writes twenty reviews a day, and edits are not counted', async () => {
  const author = await server.signUp();
  let last;
  for (let count = 0; count < 20; count++) {
    last = await addClass(server);
    await last.rate(author);
  }
  await last.rate(author, { stars: [1, 1, 1] });
  const next = await addClass(server);
  assertRefused(await next.submit(author), 429, 'review_limit');
  server.clock.advance(DAY);
  await next.rate(author);
});

test('only its author deletes a review', async () => {
  const { rate } = await addClass(server);
  const author = await server.signUp();
  const path = `/reviews/${(await rate(author)).id}`;
  assertRefused(await reader.delete(path), 404, 'not_found');
  assertRefused(
    await (await server.signUpAdmin()).delete(path),
    404,
    'not_found'
  );
  await author.ok.delete(path);
  assertRefused(await author.delete(path), 404, 'not_found');
});

test('a locked page is read but takes no reviews, and a withdrawn one is gone', async () => {
  const locked = await addClass(server, { status: 'locked' });
  assert.equal((await locked.read(reader)).locked, true);
  assertRefused(await locked.submit(reader), 409, 'professor_locked');

  const withdrawn = await addClass(server, { status: 'withdrawn' });
  assertRefused(await reader.get(withdrawn.path), 404, 'not_found');
  assertRefused(
    await reader.get(`${withdrawn.path}/reviews`),
    404,
    'not_found'
  );
  assertRefused(await withdrawn.submit(reader), 404, 'not_found');
  assert.deepEqual(
    (await reader.ok.get(`/courses/${withdrawn.course.id}`)).professors,
    []
  );
});
