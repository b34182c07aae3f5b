import { briefRating, fullRating } from '#domain/ratings.js';
import { findCurrentCourse } from '#server/features/catalog/queries/courses.js';
import { listCoursesOf } from '#server/features/catalog/queries/links.js';
import { findListedProfessor } from '#server/features/catalog/queries/professors.js';
import {
  countEntries,
  findUniversity,
} from '#server/features/catalog/queries/universities.js';
import { countOnce } from '#server/features/catalog/rules/counts.js';
import { found } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  findEnrolments,
  listCourseProfessors,
  listEnrolled,
  listUnrated,
} from '../queries/courses.js';
import { isSaved } from '../queries/saved.js';
import { listTotals, WHOLE } from '../queries/totals.js';
import { ANYONE, listReviews } from './reading.js';

const universityOf = (entry) => ({
  ...entry,
  id: entry.universityId,
  name: entry.universityName,
  nameAr: entry.universityNameAr,
});

async function totalsByCourse(db, targetId) {
  const rows = await listTotals(db, { targetId });
  return new Map(rows.map((row) => [row.courseId, row]));
}

export async function readProfessorPage(context, viewer, id, query) {
  const { db } = context;
  const professor = found(await findListedProfessor(db, id));
  const courses = await listCoursesOf(db, professor.id);
  const totals = await totalsByCourse(db, professor.id);
  for (const course of courses) {
    Object.assign(course, briefRating('professor', totals.get(course.id)));
  }
  return Object.assign(
    professor,
    fullRating('professor', totals.get(query.courseId ?? WHOLE)),
    {
      university: universityOf(professor),
      locked: professor.status === 'locked',
      saved: viewer !== ANYONE && (await isSaved(db, viewer.id, professor.id)),
      courses,
      courseIds: courses.map((course) => course.id),
      courseId: query.courseId ?? null,
      reviews: await listReviews(context, viewer, professor, query),
    }
  );
}

export async function readUniversityPage(context, viewer, id, query) {
  const { db } = context;
  const university = found(await findUniversity(db, id));
  const totals = await totalsByCourse(db, id);
  return {
    ...university,
    ...(await countOnce(context, ['entries', id], () => countEntries(db, id))),
    ...fullRating('university', totals.get(WHOLE)),
    reviews: await listReviews(context, viewer, university, query),
  };
}

async function rankProfessorsOf(db, course) {
  const rows = await listCourseProfessors(db, course);
  return rows.map((row) => Object.assign(row, fullRating('professor', row)));
}

export async function readCoursePage({ db }, user, id) {
  const course = found(await findCurrentCourse(db, id));
  const professors = await rankProfessorsOf(db, course);
  const enrolments = await findEnrolments(db, {
    userId: user.id,
    courseId: course.id,
  });
  return {
    ...course,
    university: universityOf(course),
    saved: await isSaved(db, user.id, course.id),
    enrolled: enrolments.length > 0,
    professors,
    professorIds: professors.map((professor) => professor.id),
  };
}

export async function listMyCourses({ db }, user, query) {
  const rows = await listEnrolled(db, user.id, query);
  const page = toPage(rows, query.limit, (course) => [course.codeKey]);
  for (const course of page.items)
    course.professors = await rankProfessorsOf(db, course);
  return page;
}

export const listSuggestions = async ({ db }, user, query) =>
  toPage(
    await listUnrated(db, user.id, query),
    query.limit,
    (row) => [row.codeKey, row.id],
    (row) => ({ professor: row, course: { ...row, id: row.courseId } })
  );
