import assert from 'node:assert/strict';
import { idsOf, readAll } from '../support/lists.js';
import { recount } from './model.js';

function assertNumbers(shown, kind, reviews) {
  const expected = recount(kind, reviews);
  const names = Object.keys(expected).filter((name) => name in shown);
  assert.deepEqual(
    names.map((name) => shown[name]),
    names.map((name) => expected[name])
  );
  assert.equal(shown.reviewCount, reviews.length);
}

async function assertPage(reader, path, kind, reviews) {
  const page = await reader.ok.get(path);
  assertNumbers(page, kind, reviews);
  assert.deepEqual(
    page.reviews.items.map(({ id, helpfulCount }) => [id, helpfulCount]),
    reviews
      .toSorted((a, b) => b.time - a.time)
      .map(({ id, votes }) => [id, votes.size])
  );
  return page;
}

/** Every page, list and ranking of a world agrees with its model. */
export async function assertAllShown(
  reader,
  { model, universityId, professors, courses }
) {
  await assertPage(
    reader,
    `/universities/${universityId}`,
    'university',
    model.shown(universityId)
  );
  const reviewedIn = (courseId) => (id) => model.shown(id, courseId).length > 0;
  for (const { id } of professors) {
    const page = await assertPage(
      reader,
      `/professors/${id}`,
      'professor',
      model.shown(id)
    );
    assert.deepEqual(
      page.courseIds,
      idsOf(courses).filter((courseId) => reviewedIn(courseId)(id))
    );
    for (const course of page.courses) {
      assertNumbers(course, 'professor', model.shown(id, course.id));
      await assertPage(
        reader,
        `/professors/${id}?courseId=${course.id}`,
        'professor',
        model.shown(id, course.id)
      );
    }
  }
  for (const { id } of courses) {
    const page = await reader.ok.get(`/courses/${id}`);
    assert.deepEqual(
      page.professorIds.toSorted(),
      idsOf(professors).filter(reviewedIn(id)).sort()
    );
    for (const row of page.professors)
      assertNumbers(row, 'professor', model.shown(row.id, id));
  }
  const ranked = await readAll(
    reader,
    `/rankings/professors?universityId=${universityId}`
  );
  const hasThreeReviewers = (id) =>
    new Set(model.shown(id).map(({ author }) => author)).size >= 3;
  assert.deepEqual(
    idsOf(ranked).sort(),
    idsOf(professors).filter(hasThreeReviewers).sort()
  );
  for (const row of [
    ...ranked,
    ...(await readAll(reader, `/professors?universityId=${universityId}`)),
  ]) {
    assertNumbers(row, 'professor', model.shown(row.id));
  }
}
