import { departmentKey } from '#domain/catalog.js';
import { insertRows } from '#server/db/insertRows.js';
import { findNamesakes } from '../../../queries/namesakes.js';
import { updateProfessor } from '../../../queries/professors.js';
import { departmentFrom, matchName } from '../matchName.js';

// Enough new names for a preview to show that the right column was read.
const MAX_EXAMPLES = 5;

const departmentColumns = (person) => ({
  department: person.department,
  departmentKey: person.departmentKey,
  departmentOrigin: person.departmentOrigin,
});

function fillDepartment(mention, person) {
  const found = departmentFrom(mention, person);
  if (!found) return false;
  Object.assign(person, found);
  person.departmentKey =
    mention.departmentKey || departmentKey(found.department);
  if (mention.departmentKey) person.ownDepartments.push(mention.departmentKey);
  return true;
}

function planName(plan, group, people, nextId) {
  const create = () => ({
    id: nextId(),
    group,
    department: null,
    departmentKey: '',
    departmentOrigin: 'own',
    ownDepartments: [],
  });
  // Another department must not bring a withdrawn page back.
  const hasWithdrawn = people.some(({ status }) => status === 'withdrawn');

  for (const { mention, person } of matchName(group.mentions, people, create)) {
    const isNew = Boolean(person?.group);
    if (!person || person.status === 'withdrawn' || (isNew && hasWithdrawn)) {
      const reason = person ? 'withdrawn' : 'namesakes';
      plan.skipped.push({ rows: mention.rows, reason, value: group.name });
      continue;
    }
    const isFilled = fillDepartment(mention, person);
    if (isFilled && !isNew) plan.filled.add(person);
    if (isNew) person.place ??= mention.rows[0][0];
    plan[isNew ? 'added' : 'matched'].add(person);
    const earlier = plan.taught.get(person.id);
    plan.taught.set(person.id, earlier?.concat(mention.rows) ?? mention.rows);
  }
}

/** Adds professors, fills in empty departments, and notes who teaches what. */
export const professorStep = (run) => ({
  async plan(db, batch) {
    const { universityId } = batch[0];
    const keys = batch.map(({ key }) => key);
    const namesakes = await findNamesakes(db, universityId, keys);
    const plan = {
      universityId,
      added: new Set(),
      matched: new Set(),
      filled: new Set(),
      taught: new Map(),
      skipped: [],
    };
    for (const group of batch) {
      planName(
        plan,
        group,
        namesakes.get(group.key) ?? [],
        run.nextProfessorId
      );
    }
    return plan;
  },

  hasChanges: ({ added, filled }) => added.size + filled.size > 0,

  async write(db, { universityId, added, filled }, revision) {
    const rows = [...added].map((person) => ({
      id: person.id,
      universityId,
      name: person.group.name,
      nameKey: person.group.key,
      ...departmentColumns(person),
      source: run.sourceOf(person.place),
      revision,
    }));
    await insertRows(db, 'professors', rows);
    for (const person of filled) {
      await updateProfessor(db, person.id, {
        ...departmentColumns(person),
        revision,
      });
    }
  },

  record({ universityId, added, matched, filled, taught, skipped }) {
    run.count('professors', added.size, matched.size);
    run.report.filledIn += filled.size;
    const { examples } = run.report;
    for (const { group } of added) {
      if (examples.length === MAX_EXAMPLES) break;
      examples.push(group.name);
    }
    for (const { rows, reason, value } of skipped) {
      // A row of several courses is there once for each.
      const places = new Map(
        rows.map(([place]) => [run.sourceOf(place), place])
      );
      for (const place of places.values())
        run.report.skipped.push({ ...place, reason, value });
    }
    const courseIds = run.courseIds.get(universityId);
    const addedIds = new Set([...added].map(({ id }) => id));
    for (const [professorId, rows] of taught) {
      const isNew = addedIds.has(professorId);
      const linked = new Set();
      for (const [place, key] of rows) {
        const courseId = key && courseIds.get(key);
        if (!courseId || linked.has(courseId)) continue;
        linked.add(courseId);
        run.links.push({ professorId, courseId, place, isNew });
      }
    }
  },
});
