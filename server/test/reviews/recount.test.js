import { test } from 'node:test';
import * as fc from 'fast-check';
import { rebuildTotals } from '#server/features/reviews/rules/totals.js';
import { addCourse, addProfessor } from '../support/catalog.js';
import { PASSWORD, signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import {
  CIVIL_TEXT,
  merge,
  professorReview,
  reportBy,
  rule,
  universityReview,
} from '../support/reviews.js';
import { useServer } from '../support/useServer.js';
import { assertAllShown } from './assertAllShown.js';
import { Model } from './model.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const admin = await server.signUpAdmin();
const universityIds = idsOf(await readAll(admin, '/universities'));

const at = (items, index) => items[index % items.length];
const reviewAt = ({ model }, index, accept) =>
  at(model.reviews.filter(accept), index);
const isLive = ({ deleted, superseded }) => !deleted && !superseded;

async function submit(world, { a, stars, flag }, kind, targetId, courseId) {
  const author = at(world.students, a);
  const text = `${CIVIL_TEXT} ${flag}`;
  const body = courseId
    ? professorReview({ id: courseId }, { stars, text, wouldTakeAgain: flag })
    : universityReview({ stars, text });
  const { id } = await author.ok.put(
    `/${courseId ? 'professors' : 'universities'}/${targetId}/review`,
    body
  );
  world.model.submit({
    id,
    kind,
    author,
    targetId,
    courseId,
    stars,
    text,
    again: flag,
  });
}

async function mergeLast(world, entries, field) {
  if (world[entries].length < 2) return;
  const from = world[entries].pop();
  await merge(admin, entries, from, world[entries][0]);
  world.model.merge(field, from.id, world[entries][0].id);
}

const STEPS = {
  // Writing in a place already taken is an edit.
  rateProfessor: (world, step) =>
    submit(
      world,
      step,
      'professor',
      at(world.professors, step.b).id,
      at(world.courses, step.c).id
    ),
  rateUniversity: (world, step) =>
    submit(world, step, 'university', world.universityId),
  async remove(world, { a }) {
    const review = reviewAt(
      world,
      a,
      ({ deleted, author }) => !deleted && world.students.includes(author)
    );
    if (!review) return;
    await review.author.ok.delete(`/reviews/${review.id}`);
    world.model.remove(review);
  },
  async report(world, { a, b }) {
    const review = reviewAt(world, a, isLive);
    if (!review) return;
    const reporters = world.students
      .filter((student) => student !== review.author)
      .slice(b % 3);
    await reportBy(reporters, review);
    for (const reporter of reporters) world.model.report(review, reporter);
  },
  async vote(world, { a, b, flag }) {
    const voter = at(world.students, b);
    const review = reviewAt(
      world,
      a,
      (one) => isLive(one) && one.status === 'visible' && one.author !== voter
    );
    if (!review) return;
    await voter.ok[flag ? 'put' : 'delete'](`/reviews/${review.id}/helpful`);
    review.votes[flag ? 'add' : 'delete'](voter);
  },
  async rule(world, { a, b, flag }) {
    const review = reviewAt(world, a, ({ reports }) => reports.length > 0);
    if (!review) return;
    const decision = flag ? 'approve' : 'hide';
    const { id } = await rule(admin, decision, review);
    if (b % 4 === 0) await admin.ok.delete(`/admin/review-rulings/${id}`);
    else world.model.rule(review, decision);
  },
  mergeProfessors: (world) => mergeLast(world, 'professors', 'targetId'),
  mergeCourses: (world) => mergeLast(world, 'courses', 'courseId'),
  async deleteAccount(world, { a, flag }) {
    const [student] = world.students.splice(
      a % world.students.length,
      1,
      await server.signUp()
    );
    await student.ok.delete('/me', { password: PASSWORD, deleteReviews: flag });
    world.model.deleteAccount(student, flag);
  },
};

const WEIGHTS = {
  rateProfessor: 24,
  rateUniversity: 6,
  remove: 5,
  report: 5,
  vote: 4,
  rule: 5,
};

const anyStep = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    }))
  ),
  a: fc.nat(59),
  b: fc.nat(59),
  c: fc.nat(59),
  stars: fc.array(fc.integer({ min: 1, max: 5 }), {
    minLength: 5,
    maxLength: 5,
  }),
  flag: fc.boolean(),
});

async function playOut(steps) {
  const universityId = universityIds.pop();
  const world = {
    model: new Model(),
    universityId,
    students: await signUpMany(server, 5),
    professors: [
      await addProfessor(server, { universityId, name: 'Amal Onefold' }),
      await addProfessor(server, { universityId, name: 'Badr Twofold' }),
    ],
    courses: [
      await addCourse(server, { universityId }),
      await addCourse(server, { universityId }),
    ],
  };
  for (const step of steps) {
    server.clock.advance(1);
    await STEPS[step.name](world, step);
    await assertAllShown(admin, world);
  }
  await rebuildTotals(server.context);
  await assertAllShown(admin, world);
}

test('after any steps, every number shown equals a recount', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 50, maxLength: 50 }),
      playOut
    ),
    {
      seed: 2027,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 4),
      endOnFailure: true,
    }
  ));
