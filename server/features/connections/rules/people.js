import { toPage } from '#server/support/paging.js';
import { listMutuals } from '../queries/connections.js';
import { listClassmates, listCoursesOf } from '../queries/people.js';
import { requirePerson } from './pairs.js';

const MUTUALS_SHOWN = 5;

export async function readPerson(context, viewerId, id) {
  const { db } = context;
  const person = await requirePerson(context, viewerId, id);
  const bare = { ...person, courses: [], mutuals: [], mutualCount: 0 };
  // Enough to recognise whom one blocked, and to undo it.
  if (person.blocked) return { ...bare, bio: null, isTutor: false };

  const courses = person.findable
    ? await listCoursesOf(db, { viewerId, id })
    : [];
  if (id === viewerId) return { ...bare, courses };

  const mutuals = await listMutuals(db, { viewerId, id, limit: MUTUALS_SHOWN });
  return { ...bare, courses, mutuals, mutualCount: mutuals[0]?.total ?? 0 };
}

export async function readClassmates({ db }, viewerId, courseId, query) {
  const rows = await listClassmates(db, { ...query, viewerId, courseId });
  return toPage(rows, query.limit, ({ id }) => [id]);
}
