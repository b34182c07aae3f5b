import { toPage } from '#server/support/paging.js';
import { listCountedUniversities } from '../queries/universities.js';
import { countOnce } from './counts.js';

const keysOf = ({ professorCount, courseCount, id }) => [
  professorCount,
  courseCount,
  id,
];

const compare = (a, b) =>
  a[0] - b[0] || a[1] - b[1] || (a[2] > b[2]) - (a[2] < b[2]);

const measure = async (db) =>
  (await listCountedUniversities(db)).sort((a, b) =>
    compare(keysOf(a), keysOf(b))
  );

/** Each university's share of the catalogue, emptiest first, with the totals. */
export async function listCoverage(context, { cursor, limit }) {
  const all = await countOnce(context, 'coverage', () => measure(context.db));
  const sum = (field) => all.reduce((total, row) => total + row[field], 0);
  const rest = cursor
    ? all.filter((row) => compare(keysOf(row), cursor) > 0)
    : all;
  return {
    ...toPage(rest, limit, keysOf),
    totals: {
      universities: all.length,
      covered: all.filter(({ professorCount }) => professorCount > 0).length,
      professors: sum('professorCount'),
      courses: sum('courseCount'),
    },
  };
}
