import { departmentKey } from '#domain/catalog.js';
import { insertRows } from '#server/db/insertRows.js';
import { findNamesakes } from '../../professors/namesakeQueries.js';
import { updateProfessor } from '../../professors/queries.js';
import { departmentFrom, matchName } from '../matchName.js';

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
      plan.skipped.push({ places: mention.places, reason, value: group.name });
      continue;
    }
    const isFilled = fillDepartment(mention, person);
    if (isFilled && !isNew) plan.filled.add(person);
    if (isNew) person.place ??= mention.places[0];
    plan[isNew ? 'added' : 'matched'].add(person);
    plan.taught.push({ professorId: person.id, courses: mention.courses });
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
      taught: [],
      skipped: [],
    };
    for (const group of batch) {
      planName(plan, group, namesakes.get(group.key) ?? [], run.nextId);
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
    for (const { places, reason, value } of skipped) {
      for (const place of places)
        run.report.skipped.push({ ...place, reason, value });
    }
    for (const { professorId, courses } of taught) {
      for (const { key, place } of courses) {
        const courseId = run.courseIds.get(`${universityId} ${key}`);
        const id = professorId + courseId;
        if (!run.links.has(id))
          run.links.set(id, { professorId, courseId, place });
      }
    }
  },
});
