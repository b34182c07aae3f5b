import { removeLink, restoreLink } from '../queries/links.js';
import { moderateProfessor } from './professorAdmin.js';
import { requireCourseAt } from './requireCourse.js';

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
