import {
  assignTopics,
  examDateRange,
  layOutWeeks,
} from '#domain/studyPlans.js';
import { DAY } from '#domain/time.js';
import { requireCourse } from '#server/features/catalog/rules/requireCourse.js';
import { fieldError, found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import {
  deletePlan,
  deleteUnsavedBefore,
  findPlan,
  insertPlan,
  listPlansOf,
  listSavedPlans,
  markSaved,
} from '../queries/plans.js';
import { consultModel } from './model/consult.js';
import { dated, presentPlan } from './present.js';
import { suggestTopics } from './topics.js';

const OWN_PLANS = { name: 'plan', max: 100, window: DAY };
const UNSAVED_LIFE = 7 * DAY;

export const readPlan = async ({ db }, userId, id) =>
  presentPlan(found(await findPlan(db, userId, id)));

export async function makePlan(
  context,
  user,
  { courseId, examDate, hoursPerWeek, topics = [] }
) {
  const now = context.clock.now();
  const { min, max } = examDateRange(now);
  if (examDate < min || examDate > max) {
    throw fieldError(
      400,
      'examDate',
      'exam_date_range',
      'Choose a date from tomorrow to a year ahead.'
    );
  }
  const course = await requireCourse(context.db, courseId);
  const weeks = layOutWeeks({ examDate, hoursPerWeek }, now);

  async function storeWith(chosen) {
    const id = newId();
    await insertPlan(context.db, {
      id,
      userId: user.id,
      courseId: course.id,
      examDate,
      hoursPerWeek,
      weeks: JSON.stringify(assignTopics(weeks, chosen)),
      createdAt: now,
    });
    return readPlan(context, user.id, id);
  }

  if (topics.length > 0) {
    await spend(context, OWN_PLANS, user.id);
    return storeWith(topics);
  }
  return consultModel(context, user, async (ask) =>
    storeWith(
      await suggestTopics(
        context,
        { userId: user.id, course, weekCount: weeks.length },
        ask
      )
    )
  );
}

export async function savePlan(context, userId, id) {
  await markSaved(context.db, userId, id);
  return readPlan(context, userId, id);
}

export const pagePlans = async ({ db }, userId, query) =>
  toPage(
    await listSavedPlans(db, { ...query, userId }),
    query.limit,
    ({ createdAt, id }) => [createdAt, id],
    dated
  );

export const removePlan = async ({ db }, userId, id) =>
  found(await deletePlan(db, userId, id));

export const exportPlans = async ({ db }, userId) =>
  (await listPlansOf(db, userId)).map(presentPlan);

export const dropUnsavedPlans = ({ db, clock }) =>
  deleteUnsavedBefore(db, clock.now() - UNSAVED_LIFE);
