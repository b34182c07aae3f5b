import {
  REASON_WEIGHTS as WEIGHTS,
  suggestionScore,
} from '#domain/connections.js';
import { findUser } from '#server/features/accounts/queries/users.js';
import { found } from '#server/support/errors.js';
import {
  listOwnCourseIds,
  listWithReasons,
  strangersInCohort,
  strangersInCourse,
  strangersTwoStepsAway,
} from '../queries/suggestions.js';

// These bound the work, however large a course or a circle of friends grows.
const COURSES = 10;
const PER_GROUP = 15;
const NEAR_CONNECTIONS = 15;
const PATHS = 150;
const SHORTLIST = 24;
const SUGGESTIONS = 20;

async function shortlist(db, viewer) {
  const { viewerId } = viewer;
  const scores = new Map();
  const add = (rows, weight) =>
    rows.forEach(({ id }) => scores.set(id, (scores.get(id) ?? 0) + weight));

  const courses = await listOwnCourseIds(db, { viewerId, limit: COURSES });
  for (const { courseId } of courses) {
    const values = { viewerId, courseId, limit: PER_GROUP };
    add(await strangersInCourse(db, values), WEIGHTS.sharedCourses);
  }
  if (viewer.major && viewer.year) {
    const values = { ...viewer, limit: PER_GROUP };
    add(await strangersInCohort(db, values), WEIGHTS.sameMajorAndYear);
  }
  const values = { viewerId, through: NEAR_CONNECTIONS, limit: PATHS };
  add(await strangersTwoStepsAway(db, values), WEIGHTS.mutualCount);

  return [...scores.keys()]
    .sort((a, b) => scores.get(b) - scores.get(a))
    .slice(0, SHORTLIST);
}

/** One short page of people whom the user may know, each with the reasons. */
export async function suggestPeople({ db }, userId) {
  const { universityId, major, year } = found(await findUser(db, userId));
  const viewer = { viewerId: userId, universityId, major, year };
  const ids = await shortlist(db, viewer);
  const people = await listWithReasons(db, ids, viewer);
  const items = people
    .filter((person) => suggestionScore(person) > 0)
    .sort((a, b) => suggestionScore(b) - suggestionScore(a))
    .slice(0, SUGGESTIONS);
  return { items, nextCursor: null };
}
