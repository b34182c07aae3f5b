import { requireCourseAt } from '../courses/requireCourse.js';
import { moderateProfessor } from '../professors/moderation.js';
import { removeLink, restoreLink } from './queries.js';

const changeLink =
  (action, change) =>
  (context, moderator, { id, courseId }) =>
    moderateProfessor(
      context,
      moderator,
      id,
      action,
      async ({ db }, professor) => {
        const course = await requireCourseAt(
          db,
          professor.universityId,
          courseId
        );
        await change(db, { professorId: professor.id, courseId: course.id });
        return { course: course.code };
      }
    );

export const linkCourse = changeLink('professor.linked', restoreLink);

export const unlinkCourse = changeLink('professor.unlinked', removeLink);
