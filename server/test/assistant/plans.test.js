import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  assignTopics,
  gulfDate,
  layOutWeeks,
  MAX_PLAN_DAYS,
  MAX_TOPICS,
} from '#domain/studyPlans.js';
import { DAY } from '#domain/time.js';
import { dropUnsavedPlans } from '#server/features/assistant/rules/plans.js';
import { addCourse } from '../support/catalog.js';
import { assertRefused, PASSWORD } from '../support/client.js';
import { SAMPLE_TOPICS, sendAnswer } from '../support/model.js';
import { openThread, remainingOf, useHakeem } from './support.js';

const { server, model } = await useHakeem();
const course = await addCourse(server, { title: 'Calculus I' });
// Already 10 March in the Gulf.
server.clock.freeze('2027-03-09T21:00:00Z');

const plan = (student, input) =>
  student.post('/ai/plans', {
    courseId: course.id,
    examDate: '2027-03-27',
    hoursPerWeek: 7,
    ...input,
  });

test('my own topics need no model and no message', async () => {
  const student = await server.signUp();
  const { body } = await plan(student, { topics: ['a', 'b', 'c', 'd', 'e'] });
  assert.deepEqual(body.weeks, [
    { week: 1, startsOn: '2027-03-10', topics: ['a', 'b'], hours: 7 },
    { week: 2, startsOn: '2027-03-17', topics: ['c', 'd'], hours: 7 },
    { week: 3, startsOn: '2027-03-24', topics: ['e'], hours: 3 },
  ]);
  assert.deepEqual([model.calls.length, await remainingOf(student)], [0, 10]);
});

test('the model’s topics follow a schema and cost one message', async () => {
  const student = await server.signUp({ language: 'ar' });
  const { body } = await plan(student);
  assert.deepEqual(
    body.weeks.flatMap(({ topics }) => topics),
    SAMPLE_TOPICS
  );
  const call = model.calls.at(-1);
  assert.deepEqual(call.response_format.json_schema.schema.required, [
    'topics',
  ]);
  assert.match(call.messages[1].content, /Calculus I.*Arabic/);
  assert.equal(await remainingOf(student), 9);

  const thread = await openThread(student);
  await Promise.all(Array.from({ length: 9 }, () => thread.ask()));
  assertRefused(await plan(student), 402, 'allowance_spent');
  assert.equal((await plan(student, { topics: ['Limits'] })).status, 200);
});

test('topics that break the schema are refunded', async () => {
  const student = await server.signUp();
  for (const content of [
    'Sure!',
    '{"topics":[" "]}',
    '{"topics":[1]}',
    'null',
  ]) {
    model.next((response) => sendAnswer(response, content));
    assertRefused(await plan(student), 502, 'assistant_failed');
  }
  assert.equal(await remainingOf(student), 10);
});

test('the date and hours are checked', async () => {
  const student = await server.signUp();
  for (const examDate of ['2027-03-10', '2028-03-09']) {
    assertRefused(
      await plan(student, { examDate }),
      400,
      'exam_date_range',
      'examDate'
    );
  }
  assertRefused(
    await plan(student, { examDate: '2027-04-31' }),
    400,
    'invalid_input',
    'examDate'
  );
  for (const hoursPerWeek of [0, 41, 2.5]) {
    assertRefused(
      await plan(student, { hoursPerWeek }),
      400,
      'invalid_input',
      'hoursPerWeek'
    );
  }
});

test('a plan is private, listed once saved, and dropped otherwise', async () => {
  const [student, other] = [await server.signUp(), await server.signUp()];
  const [kept, draft] = [
    (await plan(student)).body,
    (await plan(student)).body,
  ];
  const path = `/ai/plans/${kept.id}`;
  for (const answer of [
    await other.get(path),
    await other.put(`${path}/saved`),
    await other.delete(path),
  ]) {
    assertRefused(answer, 404, 'not_found');
  }
  assert.deepEqual((await student.ok.get('/ai/plans')).items, []);

  await student.ok.put(`${path}/saved`);
  server.clock.advance(8 * DAY);
  await dropUnsavedPlans(server.context);
  assertRefused(await student.get(`/ai/plans/${draft.id}`), 404, 'not_found');
  assert.deepEqual(
    (await student.ok.get('/ai/plans')).items.map(({ id }) => id),
    [kept.id]
  );
  assert.deepEqual(
    (await student.ok.get('/me/export')).data.studyPlans[0].weeks,
    kept.weeks
  );

  await student.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual(
    await server.context.db
      .selectFrom('studyPlans')
      .select('id')
      .where('id', '=', kept.id)
      .execute(),
    []
  );
});

test('any plan covers every topic in order, before the exam, within the hours', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      upTo(MAX_PLAN_DAYS),
      upTo(40),
      upTo(MAX_TOPICS),
      upTo(DAY),
      (days, hoursPerWeek, count, time) => {
        const now = Date.parse('2027-01-01') + time;
        const examDate = gulfDate(now, days);
        const topics = Array.from(
          { length: count },
          (_, index) => `Topic ${index}`
        );
        const weeks = assignTopics(
          layOutWeeks({ examDate, hoursPerWeek }, now),
          topics
        );

        assert.equal(weeks.length, Math.ceil(days / 7));
        assert.deepEqual(
          [...new Set(weeks.flatMap((week) => week.topics))],
          topics
        );
        for (const week of weeks) {
          assert.ok(week.topics.length > 0 && week.startsOn < examDate);
          assert.ok(week.hours >= 1 && week.hours <= hoursPerWeek);
        }
      }
    ),
    { seed: 2027 }
  );
});
