import { withoutStragglers } from '#domain/search/ranking.js';
import { splitWords, withoutTitles } from '#domain/search/words.js';
import { toPage } from '#server/support/paging.js';
import { listEstranged } from '../queries/blocks.js';
import { listMembers } from '../queries/nameKeys.js';
import { listPeople } from '../queries/people.js';
import { findByName, findByNameAt } from './byName.js';

const MAX_WORDS = 8;
const LEAST_CANDIDATES = 50;
const MAX_UNIVERSITIES = 4;
const NAMES_A_UNIVERSITY = 0.85;
const CONVINCING = 0.97;
const AS_CLOSE = 0.05;
// "Sara Zayed" is rather Sara Zayed than a Sara at Zayed University.
const NARROWED_PENALTY = 0.17;

async function universitiesCalled({ search }, words, prefer) {
  const q = words.join(' ');
  if (q.length < 2) return [];
  const hits = await search.find({
    q,
    type: 'university',
    prefer,
    limit: MAX_UNIVERSITIES,
  });
  const floor = Math.max(NAMES_A_UNIVERSITY, hits[0]?.closeness - AS_CLOSE);
  return hits.filter((hit) => hit.closeness >= floor);
}

/** Reads the query's end as a university, as in "sara aus". */
async function findNarrowed(context, words, search) {
  for (let cut = 1; cut < Math.min(words.length, 4); cut++) {
    const [name, place] = [words.slice(0, cut), words.slice(cut)];
    if (place.join('').length < 2) break;
    const hits = [];
    const places = await universitiesCalled(
      context,
      place,
      search.universityId
    );
    for (const { id: universityId } of places) {
      hits.push(
        ...(await findByNameAt(context, name, { ...search, universityId }))
      );
    }
    if (hits.length === 0) continue;
    return hits.map(({ id, score, closeness }) => ({
      id,
      score: score - NARROWED_PENALTY,
      closeness: closeness - AS_CLOSE,
    }));
  }
  return [];
}

const hasConvincing = (hits) => hits.some((hit) => hit.closeness >= CONVINCING);

/** `isStrict` tries no loose reading, for a query that plainly names a university. */
async function rankedIds(context, viewer, words, { limit, isStrict }) {
  await context.nameWords.ready();
  const estranged = await listEstranged(context.db, { userId: viewer.id });
  const search = {
    viewerId: viewer.id,
    universityId: viewer.universityId,
    hidden: new Set([viewer.id, ...estranged.map(({ id }) => id)]),
    enough: Math.max(LEAST_CANDIDATES, limit + 1),
    isStrict,
  };
  const hits = await findByName(context, withoutTitles(words), search);
  if (!isStrict && !hasConvincing(hits)) {
    hits.push(...(await findNarrowed(context, words, search)));
  }
  return [...new Set(withoutStragglers(hits).map(({ id }) => id))];
}

/**
 * The best matches by name, and after them the students of each university that the
 * query names. A cursor is `[place, name, id]`: a place in those two lists together,
 * and within a university the last student shown.
 */
export async function searchPeople(context, viewer, { q, cursor, limit }) {
  const { db } = context;
  const words = splitWords(q).slice(0, MAX_WORDS);
  if (words.length === 0) return toPage([], limit);
  const [start, lastName, lastId] = cursor ?? [0, '', ''];

  const universities = await universitiesCalled(
    context,
    words,
    viewer.universityId
  );
  const isStrict = hasConvincing(universities);
  const ids = await rankedIds(context, viewer, words, { limit, isStrict });
  const named = ids.slice(start, start + limit + 1);
  const rows = (await listPeople(db, named, { viewerId: viewer.id })).map(
    (row) => ({
      ...row,
      next: [ids.indexOf(row.id) + 1, '', ''],
    })
  );

  for (const [index, { id: universityId }] of universities.entries()) {
    const place = ids.length + index;
    if (place < start || rows.length > limit) continue;
    const members = await listMembers(db, {
      viewerId: viewer.id,
      universityId,
      name: place === start ? lastName : '',
      id: place === start ? lastId : '',
      limit: limit + 1 + ids.length,
    });
    for (const member of members.filter(({ id }) => !ids.includes(id))) {
      rows.push({ ...member, next: [place, member.sortKey, member.id] });
    }
  }
  return toPage(rows, limit, (row) => row.next);
}
