import { professorReview } from '../support/reviews.js';
import { upload } from './importing.js';

/** A moderator and a student, with short ways to fill, list and review the catalogue. */
export async function moderating(server) {
  const admin = await server.signUpAdmin();
  const student = await server.signUp();

  const importAt = (university, ...lines) =>
    upload(
      admin.ok,
      ['professor,department,course_code', ...lines].join('\n'),
      {
        university,
      }
    );
  const list = async (path, universityId) =>
    (await admin.ok.get(`/${path}?universityId=${universityId}`)).items;
  const review = (professor, course) =>
    student.put(`/professors/${professor.id}/review`, professorReview(course));
  async function auditedFor(targetId) {
    const rows = await server.context.db
      .selectFrom('auditLog')
      .select('action')
      .where('targetId', '=', targetId)
      .execute();
    return rows.map(({ action }) => action).sort();
  }

  return { admin, student, importAt, list, review, auditedFor };
}
