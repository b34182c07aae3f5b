import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { formWith } from '../support/client.js';

export const fixturePath = (name) =>
  fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));

export const fixture = (name) => readFile(fixturePath(name));

/** Imports over HTTP. Give `admin.ok` to assert success and get the report. */
export const upload = (admin, bytes, query = {}) =>
  admin.post(`/admin/imports?${new URLSearchParams(query)}`, formWith(bytes));

/** Each professor of a university as "Name (Department): CODE, CODE". */
export async function rosterOf({ context: { db } }, universityId) {
  const rows = await db
    .selectFrom('professors')
    .leftJoin('professorCourses', 'professorId', 'professors.id')
    .leftJoin('courses', 'courses.id', 'courseId')
    .select(['professors.id', 'name', 'department', 'code'])
    .where('professors.universityId', '=', universityId)
    .where('status', '!=', 'merged')
    .orderBy('codeKey')
    .execute();
  const lines = new Map();
  for (const { id, name, department, code } of rows) {
    const person = department ? `${name} (${department})` : name;
    const earlier = lines.get(id);
    lines.set(
      id,
      earlier ? `${earlier}, ${code}` : code ? `${person}: ${code}` : person
    );
  }
  return [...lines.values()].sort();
}

/** A report's added professors, courses and links. */
export const addedBy = ({ professors, courses, links }) => [
  professors.added,
  courses.added,
  links.added,
];

export const skipsOf = ({ skipped }) =>
  skipped.map(({ line, record, reason }) => [line ?? record, reason]);
