import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/time.js';
import { changeUser } from '#server/features/accounts/rules/profile.js';
import { addCourse } from '../support/catalog.js';
import { signUpMany, UNIVERSITY } from '../support/client.js';
import {
  addClass,
  professorReview,
  reportBy,
  rule,
  universityReview,
} from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({
  env: { RATE_LIMITS: 'off', SMTP_URL: 'smtp://mail.example.test' },
});
const WRITTEN_AT = Date.parse('2031-03-17T09:41:27.123Z');
const GRADE = 'D+';
const text = 'Marking took months, and the zebrafish lab never opened.';

/** For every GET route and id: its URL, then that URL with each value of each option. */
function everyGetUrl(ids, queries) {
  const { paths } = server.app.swagger();
  return Object.entries(paths).flatMap(([template, { get }]) => {
    if (!get) return [];
    const path = template.replace(/^\/api/, '');
    const urls = path.includes('{')
      ? ids.map((id) => path.replace(/\{\w+\}/g, id))
      : [path];
    const options = (get.parameters ?? [])
      .filter((parameter) => parameter.in === 'query')
      .flatMap(({ name, schema }) => {
        const values =
          schema?.enum ?? queries[name] ?? (name.endsWith('Id') ? ids : []);
        return values.map((value) => `?${name}=${encodeURIComponent(value)}`);
      });
    return urls.map((url) => [url, ...options.map((query) => url + query)]);
  });
}

const decodeTwice = (cursor) =>
  Buffer.from(cursor, 'base64url')
    .toString()
    .replace(
      /[\w-]{24,}/g,
      (inner) => `${inner} ${Buffer.from(inner, 'base64url')}`
    );

/** Maps each URL to all that its answer tells: headers, body and the cursor's content. */
async function readEverything(viewer, urls) {
  const answers = new Map();
  for (const variants of urls) {
    for (const url of variants) {
      const { status, headers, body } = await viewer.get(url);
      assert.ok(status < 500, `${url} answers ${status}`);
      const told = [...headers].filter(([name]) => name !== 'date');
      const cursor = body.nextCursor ?? body.reviews?.nextCursor ?? '';
      if (url === '/me/export') {
        // Its sections, such as my connections and my votes, are separate lists.
        for (const [name, rows] of Object.entries(body.data))
          answers.set(`${url} ${name}`, JSON.stringify(rows));
      } else
        answers.set(
          url,
          JSON.stringify([status, told, body, decodeTwice(cursor)])
        );
      if (url === variants[0] && [403, 404].includes(status)) break;
    }
  }
  return answers;
}

test('no GET route ties an anonymous review to its author, for a student or an admin', async () => {
  server.clock.freeze(WRITTEN_AT - 20 * MINUTE);
  const { course, professor, rate, rateAll } = await addClass(server);
  const profile = { courseIds: [course.id], findable: true };
  const author = await server.signUp({
    ...profile,
    displayName: 'Wadha Unmistakable',
    major: 'Palaeontology',
    year: 6,
  });
  await changeUser(server.context, author.id, {
    avatarUrl: '/api/avatars/wadha.jpg',
    verifiedUniversityId: UNIVERSITY,
  });
  const student = await server.signUp(profile);
  const admin = await server.signUpAdmin(profile);
  const others = await signUpMany(server, 3);
  await rateAll(others);
  await student.ok.put(`/connections/${author.id}`);
  await author.ok.put(`/connections/${student.id}`);

  const knownIds = [author.id, professor.id, course.id, UNIVERSITY];
  const queries = {
    q: ['Wadha', 'zebrafish', 'Tarifi', 'Newcomer'],
    limit: [1],
  };
  const viewers = [student, admin];
  const before = [];
  for (const viewer of viewers)
    before.push(await readEverything(viewer, everyGetUrl(knownIds, queries)));

  server.clock.freeze(WRITTEN_AT);
  const added = await author.ok.post('/professors', {
    name: 'Yara Newcomer',
    universityId: UNIVERSITY,
  });
  const body = professorReview(course, { text, grade: GRADE });
  const reviews = [
    await author.ok.put(`/professors/${professor.id}/review`, body),
    await author.ok.put(`/professors/${added.id}/review`, body),
    await author.ok.put(
      `/universities/${UNIVERSITY}/review`,
      universityReview({ text })
    ),
  ];
  // Reported within the same instant, as a report's time would date a review.
  await reportBy(others, reviews[1]);

  server.clock.freeze(WRITTEN_AT + 20 * MINUTE);
  await rate(await server.signUp(), {
    anonymous: false,
    courseId: (await addCourse(server)).id,
  });
  await reportBy(viewers, reviews[0]);
  for (const viewer of viewers)
    await viewer.ok.put(`/reviews/${reviews[0].id}/helpful`);
  await admin.ok.put(`/admin/reviews/${reviews[1].id}/bar`);
  await rule(admin, 'approve', reviews[2]);

  const ofAuthor = [
    author.id,
    author.email,
    'Unmistakable',
    'Palaeontology',
    'wadha.jpg',
  ];
  const ofReviews = [text, added.id, ...reviews.map(({ id }) => id)];
  const secrets = [`"${GRADE}"`, String(WRITTEN_AT).slice(0, -3), '09:41:27'];
  const urls = everyGetUrl(
    [...knownIds, added.id, ...reviews.map(({ id }) => id)],
    queries
  );

  for (const [index, viewer] of viewers.entries()) {
    const seen = { author: 0, reviews: 0 };
    for (const [url, answer] of await readEverything(viewer, urls)) {
      const tells = (facts) =>
        facts.filter((fact) => answer.includes(fact) && !url.includes(fact));
      assert.deepEqual(tells(secrets), [], url);
      if (tells(ofReviews).length > 0) seen.reviews++;
      if (tells(ofAuthor).length === 0 && !url.includes(`/${author.id}`))
        continue;
      seen.author++;
      assert.deepEqual(tells(ofReviews), [], url);
      if (before[index].has(url))
        assert.equal(answer, before[index].get(url), `${url} changed`);
    }
    assert.ok(seen.author > 0 && seen.reviews > 0, 'the search reached both');
  }
});

test('others get the month of any review, so named ones do not date their neighbours', async () => {
  server.clock.freeze('2031-04-30T20:00:00.001Z');
  const { rate, read } = await addClass(server);
  const [named, unnamed, reader] = await signUpMany(server, 3);
  await rate(named, { anonymous: false });
  await rate(unnamed);
  const { items } = (await read(reader)).reviews;
  assert.deepEqual(
    items.flatMap(({ createdAt, updatedAt }) => [createdAt, updatedAt]),
    Array(4).fill('2031-05-01T00:00:00.000Z')
  );
  assert.deepEqual(
    items.map(({ author }) => author?.id),
    [undefined, named.id]
  );
});

test('a grade shows on a signed review, or when its author ticks the box', async () => {
  const { rate, read } = await addClass(server);
  const [author, reader] = await signUpMany(server, 2);
  for (const [choices, shown] of [
    [{}, null],
    [{ showGrade: true }, GRADE],
    [{ showGrade: false, anonymous: false }, GRADE],
  ]) {
    assert.equal(
      (await rate(author, { grade: GRADE, ...choices })).grade,
      GRADE
    );
    assert.equal((await read(reader)).reviews.items[0].grade, shown);
  }
});

test('blocking an author hides none of their reviews', async () => {
  const { rate, read } = await addClass(server);
  const [author, reader] = await signUpMany(server, 2);
  await rate(author);
  const before = await read(reader);
  await reader.ok.put(`/blocks/${author.id}`);
  assert.deepEqual(await read(reader), before);
});

test('the verified mark is set at writing, for that university, where mail is set up', async () => {
  const [earlier, later] = [await addClass(server), await addClass(server)];
  const [author, reader] = await signUpMany(server, 2);
  const isMarked = async ({ read }) =>
    (await read(reader)).reviews.items[0].verified;
  await earlier.rate(author);
  await changeUser(server.context, author.id, {
    verifiedUniversityId: UNIVERSITY,
  });
  await later.rate(author);
  assert.deepEqual(
    [await isMarked(earlier), await isMarked(later)],
    [false, true]
  );
  assert.equal(
    (
      await author.ok.put(
        '/universities/ajman-university/review',
        universityReview()
      )
    ).verified,
    false
  );

  delete server.env.SMTP_URL;
  await server.restart();
  assert.equal(await isMarked(later), false);
});
