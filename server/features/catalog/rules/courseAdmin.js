import { audit } from '#server/features/moderation/rules/audit.js';
import { fieldError, found } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import { newId } from '#server/support/ids.js';
import { courseColumns } from '../queries/columns.js';
import {
  findCourse,
  findCoursesByKey,
  findCurrentCourse,
  insertCourse,
  listRedirects,
  updateCourse,
} from '../queries/courses.js';
import { redirectEntry } from '../queries/entries.js';
import { moveLinks } from '../queries/links.js';
import { moveQueueItems } from '../queries/queue.js';
import { changeEntries } from './change.js';
import { requireMergeable } from './merging.js';

export async function describeCourse(db, id) {
  const course = found(await findCurrentCourse(db, id));
  const redirects = await listRedirects(db, course.id);
  return { ...course, aliases: redirects.map(({ code }) => code) };
}

const moderateCourse = (context, moderator, id, action, work, otherIds = []) =>
  changeEntries(context, [id, ...otherIds], async (tx, revision) => {
    const course = found(await findCurrentCourse(tx.db, id));
    await audit(tx, moderator, action, {
      type: 'course',
      id: course.id,
      name: course.code,
      ...(await work(tx, course, revision)),
    });
    return describeCourse(tx.db, course.id);
  });

/** The old code stays as a redirect, so that an import does not add it again. */
async function changeCode(db, course, columns, revision) {
  const { id, universityId } = course;
  const [holder] = await findCoursesByKey(db, universityId, [columns.codeKey]);
  if (holder && holder.mergedInto !== id) {
    throw fieldError(
      409,
      'code',
      'code_taken',
      'Another course has this code. Merge the two instead.'
    );
  }
  // A course may take back an earlier code, whose redirect must first let go of it.
  if (holder) await updateCourse(db, holder.id, { codeKey: '' });
  await updateCourse(db, id, { ...columns, revision });

  const redirect = { ...courseColumns(course), mergedInto: id, revision };
  if (holder) await updateCourse(db, holder.id, redirect);
  else await insertCourse(db, { id: newId(), universityId, ...redirect });
}

export const editCourse = (context, moderator, id, changes) =>
  moderateCourse(
    context,
    moderator,
    id,
    'course.edited',
    async ({ db }, course, revision) => {
      const { code, title } = { ...course, ...changes };
      // A course without a title must not take its old code for one.
      const columns = courseColumns({
        code,
        title: title === course.code ? '' : title,
      });
      if (columns.codeKey === course.codeKey) {
        await updateCourse(db, course.id, { ...columns, revision });
      } else {
        await changeCode(db, course, columns, revision);
      }
      return { changes };
    }
  );

export const mergeCourses = (context, moderator, id, intoId) =>
  moderateCourse(
    context,
    moderator,
    id,
    'course.merged',
    async (tx, from, revision) => {
      const { db } = tx;
      const into = requireMergeable(from, await findCourse(db, intoId));
      const merge = { fromId: from.id, intoId };
      await redirectEntry(db, 'courses', merge, { revision });
      await updateCourse(db, intoId, { revision });
      // Before the links: a review that is being written holds its lock and may want one.
      await runHook(tx, 'course.merging', merge);
      await moveLinks(db, 'courseId', merge);
      await moveQueueItems(db, merge);
      return { intoId, intoName: into.code };
    },
    [intoId]
  );
