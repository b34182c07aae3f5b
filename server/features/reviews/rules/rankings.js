import { CRITERIA, fullRating, rankingScore } from '#domain/ratings.js';
import { toPage } from '#server/support/paging.js';
import {
  listRankedProfessors,
  listRankedUniversities,
} from '../queries/rankings.js';

/** A cursor holds the last row's score, id and rank. */
const positionIn = (cursor) =>
  cursor && { score: cursor[0], id: cursor[1], rank: cursor[2] };

function toRanking(kind, rows, after, limit) {
  rows.forEach((row, index) => {
    Object.assign(row, fullRating(kind, row), {
      rank: (after?.rank ?? 0) + index + 1,
    });
  });
  return toPage(rows, limit, ({ score, id, rank }) => [score, id, rank]);
}

export async function rankProfessors({ db }, { cursor, ...filter }) {
  const after = positionIn(cursor);
  const rows = await listRankedProfessors(db, {
    ...filter,
    cursor: after && [after.score, after.id],
  });
  return toRanking('professor', rows, after, filter.limit);
}

const bestFirst = (a, b) =>
  b.score - a.score || Number(a.id > b.id) - Number(a.id < b.id);

// Sorted here: a country has about a hundred, and any criterion may lead.
export async function rankUniversities(
  { db },
  { emirate, criterion, cursor, limit }
) {
  const after = positionIn(cursor);
  const rows = await listRankedUniversities(db, emirate);
  if (criterion !== 'overall') {
    const sum = `sum${CRITERIA.university.indexOf(criterion) + 1}`;
    for (const row of rows) row.score = rankingScore(row[sum], row.reviewCount);
  }
  const following = rows
    .filter((row) => !after || bestFirst(after, row) < 0)
    .sort(bestFirst)
    .slice(0, limit + 1);
  const page = toRanking('university', following, after, limit);
  for (const row of page.items)
    row.value = row.averages[criterion] ?? row.overall;
  return page;
}
