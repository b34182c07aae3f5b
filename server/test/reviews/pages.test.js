import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCourse } from '../support/catalog.js';
import { UNIVERSITY } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { addClass, professorReview } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const [reader, author] = [await server.signUp(), await server.signUp()];
const admin = await server.signUpAdmin();

test('no page exceeds its limit, however many of the reviews are the reader’s', async () => {
  const { path, rate } = await addClass(server);
  await rate(admin);
  for (let count = 0; count < 3; count++) {
    const review = professorReview(await addCourse(server));
    await author.ok.put(`${path}/review`, review);
  }
  const all = (await author.ok.get(`${path}/reviews`)).items;
  assert.deepEqual(
    all.map(({ mine }) => mine),
    [true, true, true, false]
  );

  for (const limit of [1, 2, 3, 4]) {
    const seen = [];
    let cursor = '';
    do {
      const page = await author.ok.get(
        `${path}/reviews?limit=${limit}${cursor}`
      );
      assert.ok(page.items.length <= limit);
      seen.push(...page.items);
      cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
    } while (cursor);
    assert.deepEqual(idsOf(seen), idsOf(all));
  }
});

test('students’ additions leave other professors’ pages cached, and edits show at once', async () => {
  const [{ read, course }, other] = [
    await addClass(server),
    await addClass(server),
  ];
  const countCourses = async () =>
    (await reader.ok.get(`/universities/${UNIVERSITY}`)).courseCount;
  const before = await countCourses();
  await other.read(reader);
  await read(reader);
  const newest = () => server.context.pageCache.values().next().value;
  const cached = newest();

  const added = await author.ok.post('/courses', {
    universityId: UNIVERSITY,
    code: 'ART 150',
    title: 'Calligraphy',
  });
  await author.ok.put(`${other.path}/review`, professorReview(added));
  await read(reader);
  assert.equal(newest(), cached);
  assert.equal(await countCourses(), before + 1);
  assert.ok((await other.read(reader)).courseIds.includes(added.id));

  await admin.ok.patch(`/admin/courses/${course.id}`, { title: 'Limits' });
  assert.equal((await read(reader)).courses[0].title, 'Limits');
});
