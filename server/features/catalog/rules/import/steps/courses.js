import { insertRows } from '#server/db/insertRows.js';
import { findCoursesByKey, updateCourse } from '../../../queries/courses.js';

/** Adds courses, gives a title to those without one, and notes every id. */
export const courseStep = (run) => ({
  async plan(db, batch) {
    const { universityId } = batch[0];
    const keys = batch.map(({ key }) => key);
    const rows = await findCoursesByKey(db, universityId, keys);
    const stored = new Map(rows.map((row) => [row.codeKey, row]));

    const plan = { universityId, added: [], titled: [], ids: [] };
    for (const { key, code, title, place } of batch) {
      const row = stored.get(key);
      const id = row ? (row.mergedInto ?? row.id) : run.nextCourseId();
      plan.ids.push([key, id]);
      if (!row) {
        const source = run.sourceOf(place);
        plan.added.push({
          id,
          universityId,
          code,
          codeKey: key,
          title: title || code,
          source,
        });
      } else if (
        title &&
        title !== row.code &&
        row.title === row.code &&
        !row.mergedInto
      ) {
        plan.titled.push({ id, title });
      }
    }
    return plan;
  },

  hasChanges: ({ added, titled }) => added.length + titled.length > 0,

  async write(db, { added, titled }, revision) {
    await insertRows(
      db,
      'courses',
      added.map((row) => ({ ...row, revision }))
    );
    for (const { id, title } of titled) {
      await updateCourse(db, id, { title, revision });
    }
  },

  record({ universityId, added, titled, ids }) {
    const known = run.courseIds.get(universityId) ?? new Map();
    for (const [key, id] of ids) known.set(key, id);
    run.courseIds.set(universityId, known);
    run.count('courses', added.length, ids.length - added.length);
    run.report.filledIn += titled.length;
  },
});
