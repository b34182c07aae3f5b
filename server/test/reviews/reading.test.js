import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REVIEW_SORTS } from '#domain/reviews.js';
import { assertRefused, PASSWORD, signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { addClass } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const students = await signUpMany(server, 6);
const reader = await server.signUp();
const admin = await server.signUpAdmin();

const busy = await addClass(server);
const STARS = [3, 5, 1, 3, 5, 2];
const reviews = await busy.rateAll(students, (index) =>
  Array(3).fill(STARS[index])
);
await students[1].ok.put(`/reviews/${reviews[2].id}/helpful`);
await students[3].ok.put(`/reviews/${reviews[2].id}/helpful`);
await students[3].ok.put(`/reviews/${reviews[0].id}/helpful`);

const ORDERS = {
  newest: [5, 4, 3, 2, 1, 0],
  helpful: [2, 0, 5, 4, 3, 1],
  highest: [4, 1, 3, 0, 5, 2],
  lowest: [2, 5, 3, 0, 4, 1],
};

for (const sort of REVIEW_SORTS) {
  test(`"${sort}" pages in order, with the reader’s own review on top`, async () => {
    const expected = ORDERS[sort].map((index) => reviews[index].id);
    const path = `${busy.path}/reviews?sort=${sort}`;
    assert.deepEqual(idsOf(await readAll(reader, path, 2)), expected);
    assert.deepEqual(
      idsOf((await busy.read(reader, `?sort=${sort}`)).reviews.items),
      expected
    );

    const own = reviews[3].id;
    assert.deepEqual(idsOf(await readAll(students[3], path, 2)), [
      own,
      ...expected.filter((id) => id !== own),
    ]);
  });
}

test('a page’s cursor goes on after a restart, and only in its own sort', async () => {
  const { nextCursor } = (await busy.read(reader, '?limit=4')).reviews;
  await server.restart();
  const path = `${busy.path}/reviews?cursor=`;
  const { items } = await reader.ok.get(path + nextCursor);
  assert.deepEqual(idsOf(items), [reviews[1].id, reviews[0].id]);

  const madeUp = Buffer.from('["abc"]').toString('base64url');
  for (const cursor of [`${nextCursor}&sort=helpful`, madeUp, 'junk']) {
    assertRefused(
      await reader.get(path + cursor),
      400,
      'invalid_input',
      'cursor'
    );
  }
});

test('helpful is one reversible vote, never on one’s own review', async () => {
  const { rate, read } = await addClass(server);
  const path = `/reviews/${(await rate(students[0])).id}/helpful`;
  const seenBy = async (viewer) => {
    const [{ helpfulCount, votedHelpful }] = (await read(viewer)).reviews.items;
    return [helpfulCount, votedHelpful];
  };
  assertRefused(await students[0].put(path), 403, 'own_review');

  const voters = students.slice(1);
  await Promise.all([...voters, ...voters].map((voter) => voter.ok.put(path)));
  assert.deepEqual(await seenBy(voters[0]), [5, true]);
  assert.deepEqual(await seenBy(reader), [5, false]);

  await voters[0].ok.delete(path);
  assert.deepEqual(await voters[0].ok.delete(path), {
    helpfulCount: 4,
    votedHelpful: false,
  });
  assert.deepEqual(await seenBy(reader), [4, false]);
});

test('a page that was just read shows every kind of change at once', async () => {
  const { rate, read, course, professor, path } = await addClass(server);
  const author = await server.signUp({ displayName: 'Mona Before' });
  const shown = async () => (await read(reader)).reviews.items[0];
  assert.equal(await shown(), undefined);

  await rate(author, { anonymous: false });
  assert.equal((await shown()).author.displayName, 'Mona Before');
  await author.ok.patch('/me', { displayName: 'Mona After' });
  assert.equal((await shown()).author.displayName, 'Mona After');

  await admin.ok.patch(`/admin/courses/${course.id}`, { title: 'Renamed' });
  assert.equal((await shown()).course.title, 'Renamed');
  await admin.ok.patch(`/admin/professors/${professor.id}`, {
    name: 'Lina Renamed',
  });
  assert.equal((await read(reader)).name, 'Lina Renamed');

  await author.ok.delete('/me', { password: PASSWORD });
  assert.equal((await shown()).author, null);

  await admin.ok.put(`/admin/professors/${professor.id}/status`, {
    status: 'withdrawn',
  });
  assertRefused(await reader.get(path), 404, 'not_found');
});

test('my reviews page newest first, and are in my export', async () => {
  const author = await server.signUp();
  const written = [];
  for (const name of ['Amal One', 'Badr Two', 'Dana Three']) {
    written.unshift(await (await addClass(server, { name })).rate(author));
  }
  const mine = await readAll(author, '/me/reviews', 2);
  assert.deepEqual(idsOf(mine), idsOf(written));
  assert.deepEqual(
    [mine[0].target.name, mine[0].editable],
    ['Dana Three', true]
  );
  assert.deepEqual(
    idsOf((await author.ok.get('/me/export')).data.reviews),
    idsOf(written)
  );
});
